import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import type { TouchableProps } from "@/components/ui/Touchable";
import { useGoBack } from "@/hooks/ui/useGoBack";

export function CloseButton({ style }: Pick<TouchableProps, "style">): ReactElement {
	const { t } = useTranslation();
	const goBack = useGoBack();
	return <IconButton label={t("common.close")} Icon={X} onPress={goBack} style={style} />;
}
