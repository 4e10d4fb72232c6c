import type { BackupSummary, UploadResponse } from "./apiContract";

interface PruningOptions {
	/** The new backup lacks pages, which an older one may still hold. */
	hasOmissions: boolean;
	sparedBackupIds: string[];
}

/** Older backups that are pruned only when the user agrees. */
export interface PruningQuestion {
	backups: BackupSummary[];
	reason: "omissions" | "moreDocuments";
}

interface PruningPlan {
	backupsToPrune: BackupSummary[];
	pruningQuestion: PruningQuestion | null;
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
	const backups = candidates.filter(needsConfirmation);
	const reason = hasOmissions ? "omissions" : "moreDocuments";
	return {
		backupsToPrune: candidates.filter((candidate) => !needsConfirmation(candidate)),
		pruningQuestion: backups.length > 0 ? { backups, reason } : null,
	};
}
