import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import type { BackupSummary } from "@/services/backup/apiContract";
import type { BackupStatus } from "@/services/backup/backupStatusStore";
import type { Job } from "@/services/backup/JobRunner";
import { LIBRARY_QUERY_KEY } from "./documents";
import { useServices } from "./useServices";

export function useBackupStatus(): BackupStatus {
	return useStore(useServices().backup.status);
}

/** Undefined while no job runs. Progress causes no render. */
export function useRunningJobKind(): Job["kind"] | undefined {
	return useStore(useServices().backup.jobs.state, ({ job }) => job?.kind);
}

/** Whether the library differs from its last Drive backup. Undefined until that is known. */
export function useHasChangesSinceBackup(): boolean | undefined {
	const { library } = useServices();
	const { lastBackupRevision } = useBackupStatus();
	return useQuery({
		queryKey: [LIBRARY_QUERY_KEY, "revision"],
		queryFn: () => library.snapshots.getRevision(),
		select: (revision) => revision !== lastBackupRevision,
	}).data;
}

export function useDriveBackups(): UseQueryResult<BackupSummary[]> {
	const { drive } = useServices().backup;
	const { backupAccountEmail, lastBackupFileId } = useBackupStatus();
	return useQuery({
		queryKey: ["driveBackups", backupAccountEmail, lastBackupFileId],
		queryFn: ({ signal }) => drive.listBackups(signal),
		// Another phone can change the list, so each visit reads it again.
		gcTime: 0,
	});
}
