import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";
import { Text } from "./Text";

interface ProgressBarProps {
	label: string;
	/** From 0 to 1. */
	fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const percent = Math.round(fraction * 100);
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.container}
		>
			<View style={styles.labels}>
				<Text variant="caption" style={styles.label}>
					{label}
				</Text>
				<Text variant="caption" tone="muted">
					{t("common.percent", { percent })}
				</Text>
			</View>
			<View style={styles.track}>
				<View style={[styles.fill, { width: `${percent}%` }]} />
			</View>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	container: { gap: SPACING.xs },
	labels: { flexDirection: "row", gap: SPACING.sm },
	label: { flex: 1 },
	track: {
		height: 6,
		overflow: "hidden",
		borderRadius: RADIUS.circle,
		backgroundColor: colors.control,
	},
	fill: { height: "100%", backgroundColor: colors.link },
}));
