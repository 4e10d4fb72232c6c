import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/navigation/routes";
import { DocumentToolScreen } from "./components/DocumentToolScreen";
import { PdfEditor } from "./components/PdfEditor";

export function EditPdfScreen({ route }: ScreenProps<"EditPdf">): ReactElement {
	const { t } = useTranslation();
	return <DocumentToolScreen {...route.params} title={t("pdf.edit.title")} Tool={PdfEditor} />;
}
