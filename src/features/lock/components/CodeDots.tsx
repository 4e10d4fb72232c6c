import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { COLORS, RADIUS, SPACING } from "@/theme/tokens";

interface CodeDotsProps {
	dotCount: number;
	filledCount: number;
}

export function CodeDots({ dotCount, filledCount }: CodeDotsProps): ReactElement {
	const { t } = useTranslation();
	const positions = Array.from({ length: dotCount }, (_, index) => index + 1);
	return (
		<View
			accessible
			role="img"
			aria-label={t("lock.enteredDigits", { count: filledCount })}
			style={styles.row}
		>
			{positions.map((position) => (
				<View key={position} style={[styles.dot, position <= filledCount && styles.filledDot]} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: SPACING.md, paddingVertical: SPACING.sm },
	dot: {
		width: 14,
		height: 14,
		borderWidth: 2,
		borderColor: COLORS.outline,
		borderRadius: RADIUS.circle,
	},
	filledDot: { borderColor: COLORS.text, backgroundColor: COLORS.text },
});
