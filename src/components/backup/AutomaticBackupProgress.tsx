import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useRunningJob } from "@/hooks/backups";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";

/** A thin bar while a backup runs. Its space is always reserved, so nothing moves under a finger. */
export function AutomaticBackupProgress(): ReactElement {
	const { t } = useTranslation();
	const styles = useStyles();
	const job = useRunningJob();
	if (job?.kind !== "backup") return <View style={styles.space} />;

	const isSending = job.phase === "uploading" || job.phase === "pruning";
	const percent = isSending ? Math.round((100 * job.processedBytes) / job.totalBytes) : 0;
	return (
		<View
			accessible
			role="progressbar"
			aria-label={t("backup.automatic.running")}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={[styles.space, styles.track]}
		>
			<View style={[styles.fill, { width: `${percent}%` }]} />
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	space: { height: 3, marginHorizontal: SPACING.lg },
	track: { overflow: "hidden", borderRadius: RADIUS.circle, backgroundColor: colors.control },
	fill: { height: "100%", minWidth: SPACING.md, backgroundColor: colors.link },
}));
