import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "./IconButton";

export function BackButton(): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();

	function goBack(): void {
		// The second tap of a double tap would also close the screen below.
		if (navigation.isFocused()) navigation.goBack();
	}

	return <IconButton label={t("common.back")} Icon={ArrowLeft} onPress={goBack} />;
}
