import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGoBack } from "@/hooks/ui/useGoBack";
import { IconButton } from "./IconButton";

export function BackButton(): ReactElement {
	const { t } = useTranslation();
	const goBack = useGoBack();
	return <IconButton label={t("common.back")} Icon={ArrowLeft} onPress={goBack} />;
}
