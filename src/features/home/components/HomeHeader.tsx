import { useNavigation } from "@react-navigation/native";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SearchButton } from "@/components/library/SearchButton";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { ICON_BUTTON_MARGIN, SPACING } from "@/theme/tokens";

export function HomeHeader(): ReactElement {
	const { t } = useTranslation();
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
			<SearchButton label={t("library.search.label")} />
		</View>
	);
}

const styles = StyleSheet.create({
	header: { gap: SPACING.sm, paddingVertical: SPACING.sm },
	titleRow: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		paddingLeft: SPACING.lg,
		paddingRight: ICON_BUTTON_MARGIN,
	},
});
