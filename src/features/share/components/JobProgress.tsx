import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { LinkButton } from "@/components/ui/LinkButton";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { SPACING, TOUCH_SIZE } from "@/theme/tokens";
import type { JobMutation, ProgressStore } from "../hooks/jobs";

export function JobProgress({ store }: { store: ProgressStore }): ReactElement {
	const { t } = useTranslation();
	const progress = useStore(store, (state) => state.progress);
	const fraction = progress?.totalUnits ? progress.completedUnits / progress.totalUnits : 0;
	return (
		<View style={styles.row}>
			<View style={styles.bar}>
				<ProgressBar
					label={t(`pdf.phases.${progress?.phase ?? "preparing"}`)}
					fraction={Math.min(1, fraction)}
				/>
			</View>
			{progress?.skip && <LinkButton label={t("sharing.skip")} onPress={progress.skip} />}
		</View>
	);
}

interface JobDialogProps {
	title: string;
	job: JobMutation<never>;
}

/** Covers the screen while `job` runs. */
export function JobDialog({ title, job }: JobDialogProps): ReactElement | null {
	const { t } = useTranslation();
	if (!job.isRunning) return null;
	return (
		<Dialog
			title={title}
			buttons={<Button label={t("common.cancel")} variant="secondary" onPress={job.cancel} />}
			onClose={job.cancel}
		>
			<JobProgress store={job.progressStore} />
		</Dialog>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: SPACING.md },
	bar: { flex: 1 },
});
