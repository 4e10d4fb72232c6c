import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useRunningJob } from "@/hooks/backups";
import { formatBytes } from "@/utils/format";

/** The phase and bytes of the running job. Only this component renders on each progress event. */
export function JobProgressBar(): ReactElement | null {
	const { t } = useTranslation();
	const job = useRunningJob();
	if (!job) return null;

	const { phase, processedBytes, totalBytes } = job;
	if (totalBytes === 0) return <ProgressBar label={t("backup.progress.preparing")} fraction={0} />;
	const sizes = { processed: formatBytes(processedBytes), total: formatBytes(totalBytes) };
	return (
		<ProgressBar
			label={t(`backup.progress.${phase}`, sizes)}
			fraction={processedBytes / totalBytes}
		/>
	);
}
