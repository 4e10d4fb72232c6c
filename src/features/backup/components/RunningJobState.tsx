import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { Text } from "@/components/ui/Text";
import type { Job } from "@/services/backup/JobRunner";
import { SPACING } from "@/theme/tokens";
import { CancelJobButton } from "./CancelJobButton";
import { JobProgressBar } from "./JobProgressBar";

/** Takes the position of the Restore screen's choices while a job runs. */
export function RunningJobState({ kind }: Pick<Job, "kind">): ReactElement {
	const { t } = useTranslation();
	const isBackup = kind === "backup";
	return (
		<EmptyState
			Icon={isBackup ? CloudUpload : ArchiveRestore}
			title={t(`archive.restore.running.${kind}`)}
		>
			<View style={styles.controls}>
				<JobProgressBar />
				<CancelJobButton />
				<Text tone="muted" isCentered>
					{t(isBackup ? "archive.restore.waitForBackup" : "archive.restore.runningDetail")}
				</Text>
			</View>
		</EmptyState>
	);
}

const styles = StyleSheet.create({
	controls: { gap: SPACING.lg },
});
