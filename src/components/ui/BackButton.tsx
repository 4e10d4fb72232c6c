import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "./IconButton";

export function BackButton(): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<IconButton label={t("common.back")} Icon={ArrowLeft} onPress={() => navigation.goBack()} />
	);
}
