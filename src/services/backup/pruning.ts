import type { BackupSummary, UploadResponse } from "./apiContract";

interface PruningOptions {
	/** The new backup lacks pages, which an older one may still hold. */
	hasOmissions: boolean;
	sparedBackupIds: string[];
}

interface PruningPlan {
	backupsToPrune: BackupSummary[];
	/** Pruned only when the user agrees. */
	backupsToConfirm: BackupSummary[];
}

/** Decides on the backups beyond the latest three, after a verified upload. */
export function planPruning(
	{ backup, retained, prunable }: UploadResponse,
	{ hasOmissions, sparedBackupIds }: PruningOptions,
): PruningPlan {
	const largestRetainedCount = Math.max(...retained.map(({ documentCount }) => documentCount));
	const needsConfirmation = ({ documentCount }: BackupSummary): boolean =>
		hasOmissions || documentCount > 2 * largestRetainedCount;
	const candidates = prunable.filter(({ id }) => id !== backup.id && !sparedBackupIds.includes(id));
	return {
		backupsToPrune: candidates.filter((candidate) => !needsConfirmation(candidate)),
		backupsToConfirm: candidates.filter(needsConfirmation),
	};
}
