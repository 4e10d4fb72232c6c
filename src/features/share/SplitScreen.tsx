import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/navigation/routes";
import { DocumentToolScreen } from "./components/DocumentToolScreen";
import { SplitForm } from "./components/SplitForm";

export function SplitScreen({ route }: ScreenProps<"Split">): ReactElement {
	const { t } = useTranslation();
	return <DocumentToolScreen {...route.params} title={t("pdf.split.title")} Tool={SplitForm} />;
}
