import { useNavigation } from "@react-navigation/native";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFieldStyles } from "@/components/ui/Field";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { ICON_BUTTON_MARGIN, ICON_SIZE, SPACING } from "@/theme/tokens";

export function HomeHeader(): ReactElement {
	const { t } = useTranslation();
	const colors = useColors();
	const styles = useStyles();
	const fieldStyles = useFieldStyles();
	const navigation = useNavigation();
	return (
		<View style={styles.header}>
			<View style={styles.titleRow}>
				<Text role="heading" variant="title">
					{t("common.appName")}
				</Text>
				<IconButton
					label={t("settings.title")}
					Icon={Settings}
					onPress={() => navigation.navigate("Settings")}
				/>
			</View>
			<Touchable
				aria-label={t("library.search.label")}
				onPress={() => navigation.navigate("Search")}
				style={[fieldStyles.control, styles.search]}
			>
				<Search size={ICON_SIZE.small} color={colors.muted} />
				<Text tone="muted" numberOfLines={1} style={fieldStyles.value}>
					{t("library.search.label")}
				</Text>
			</Touchable>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
	search: { borderColor: colors.control },
	titleRow: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		marginRight: -ICON_BUTTON_MARGIN,
	},
}));
