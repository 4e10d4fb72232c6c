import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";

interface CodeDotsProps {
	dotCount: number;
	filledCount: number;
}

export function CodeDots({ dotCount, filledCount }: CodeDotsProps): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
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

const useStyles = createThemedStyles((colors) => ({
	row: { flexDirection: "row", gap: SPACING.md, paddingVertical: SPACING.sm },
	dot: {
		width: 14,
		height: 14,
		borderWidth: 2,
		borderColor: colors.outline,
		borderRadius: RADIUS.circle,
	},
	filledDot: { borderColor: colors.text, backgroundColor: colors.text },
}));
