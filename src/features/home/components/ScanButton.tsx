import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MAX_CHROME_FONT_SCALE, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useStartScan } from "@/hooks/useStartScan";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import { ICON_SIZE, RADIUS, SPACING } from "@/theme/tokens";

/** The `mainAction` of Home's `AddButton`. */
export function ScanButton(): ReactElement {
	const { t } = useTranslation();
	const colors = useColors();
	const styles = useStyles();
	const startScan = useStartScan();
	const label = t("library.add.scan");
	return (
		<Touchable aria-label={label} onPress={() => startScan()} style={styles.button}>
			<ScanLine size={ICON_SIZE.regular} color={colors.onFill} />
			<Text variant="strong" tone="onFill" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
				{label}
			</Text>
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	button: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		borderRadius: RADIUS.circle,
		backgroundColor: colors.primary,
	},
}));
