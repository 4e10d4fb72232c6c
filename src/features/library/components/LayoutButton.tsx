import LayoutGrid from "lucide-react-native/icons/layout-grid";
import List from "lucide-react-native/icons/list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { usePreference } from "@/hooks/preferences";
import { ICON_BUTTON_MARGIN, ICON_SIZE } from "@/theme/tokens";

const ICONS = { list: List, grid: LayoutGrid };

export function LayoutButton(): ReactElement {
	const { t } = useTranslation();
	const [layout, setLayout] = usePreference("documentLayout");
	const otherLayout = layout === "list" ? "grid" : "list";
	return (
		<IconButton
			label={t(`library.list.showAs.${otherLayout}`)}
			Icon={ICONS[otherLayout]}
			iconSize={ICON_SIZE.small}
			tone="link"
			onPress={() => setLayout(otherLayout)}
			style={styles.button}
		/>
	);
}

const styles = StyleSheet.create({
	button: { marginRight: -ICON_BUTTON_MARGIN },
});
