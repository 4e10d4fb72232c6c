import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_CHROME_FONT_SCALE, Text } from "@/components/ui/Text";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";

/** Shown above the pager, which still displays whatever can be read. */
export function DamageWarning({ message }: { message: string }): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View role="alert" style={styles.warning}>
			<Text variant="label" tone="error" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
				{message}
			</Text>
			<Text variant="caption" tone="muted" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
				{t("viewer.damageAdvice")}
			</Text>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	warning: {
		gap: SPACING.xs,
		marginHorizontal: SPACING.lg,
		marginBottom: SPACING.sm,
		padding: SPACING.md,
		borderRadius: RADIUS.control,
		backgroundColor: colors.card,
	},
}));
