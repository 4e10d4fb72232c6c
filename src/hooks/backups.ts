import { useNavigation } from "@react-navigation/native";
import {
	keepPreviousData,
	type UseMutationResult,
	useMutation,
	useQuery,
} from "@tanstack/react-query";
import { t } from "i18next";
import { AccessibilityInfo } from "react-native";
import { useStore } from "zustand";
import type { BackupSummary } from "@/services/backup/apiContract";
import type { Coverage } from "@/services/backup/BackupCoverage";
import type { ConnectOptions } from "@/services/backup/BackupService";
import type { BackupSettings } from "@/services/backup/backupSettingsStore";
import { type BackupStatus, clearFailure } from "@/services/backup/backupStatusStore";
import { isCancellation } from "@/services/backup/cancellation";
import type { BackupChain } from "@/services/backup/chains";
import type { BackupOptions, BackupResult } from "@/services/backup/DriveBackups";
import type { Job } from "@/services/backup/JobRunner";
import { isPreconditionError } from "@/services/backup/trackStatus";
import { hasErrorCode } from "@/utils/AppError";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { showToast, type Toast } from "@/utils/toastStore";
import { LIBRARY_QUERY_KEY } from "./invalidation";
import { useServices } from "./useServices";

type Mutation<Result = void, Variables = void> = UseMutationResult<Result, Error, Variables>;

interface DriveList {
	/** Null until this visit's list has arrived. */
	backups: BackupSummary[] | null;
	error: Error | null;
	refetch(): void;
}

export function useBackupStatus(): BackupStatus {
	return useStore(useServices().backup.status);
}

export function useBackupSettings(): [BackupSettings, (changes: Partial<BackupSettings>) => void] {
	const { settings } = useServices().backup;
	return [useStore(settings), (changes) => settings.setState(changes)];
}

export function useIsWaitingForWifi(): boolean {
	return useStore(useServices().backup.automatic.state, (state) => state.isWaitingForWifi);
}

/** Renders on each progress event. */
export function useRunningJob(): Job | null {
	return useStore(useServices().backup.jobs.state).job;
}

/** Undefined unless a job runs that the user started. Progress causes no render. */
export function useRunningJobKind(): Job["kind"] | undefined {
	return useStore(useServices().backup.jobs.state, ({ job }) =>
		job?.isAutomatic ? undefined : job?.kind,
	);
}

export function useIsAutomaticBackupRunning(): boolean {
	return useStore(useServices().backup.jobs.state, ({ job }) => job?.isAutomatic === true);
}

/** Undefined until it has been read. Without `isEnabled`, it keeps its last value. */
export function useBackupCoverage({ isEnabled = true } = {}): Coverage | undefined {
	const { backup, device } = useServices();
	const { version } = useStore(backup.coverage.state);
	return useQuery({
		queryKey: [LIBRARY_QUERY_KEY, "backupCoverage", version],
		// It reads every page row, so the screen's other queries go first.
		queryFn: () => device.waitForIdle().then(() => backup.coverage.getCoverage()),
		enabled: isEnabled,
		placeholderData: keepPreviousData,
	}).data;
}

/** Lists the connected Drive on each mount, which also reconciles the status with it. */
export function useDriveBackups(): DriveList {
	const { catalog } = useServices().backup.drive;
	const { backupAccountEmail, isReconnectRequired, lastListedAt } = useBackupStatus();
	const { backups } = useStore(catalog.state);
	const { error, errorUpdatedAt, isFetching, refetch } = useQuery({
		queryKey: ["driveBackups", backupAccountEmail],
		queryFn: () => catalog.listBackups(),
		enabled: backupAccountEmail !== null && !isReconnectRequired,
		staleTime: 0,
		gcTime: 0,
		refetchOnWindowFocus: false,
	});
	if (isFetching) return { backups: null, error: null, refetch };
	// A backup also lists Drive.
	return { backups, error: errorUpdatedAt > (lastListedAt ?? 0) ? error : null, refetch };
}

export function showFailure(error: Error): void {
	if (!isCancellation(error)) showToast(getErrorMessage(error), "error");
}

/** The screen that started a job shows its outcome itself, so only other screens get a toast. */
export function useReportOutcome(): (message: string, tone: Toast["tone"]) => void {
	const navigation = useNavigation();
	return (message, tone) => {
		if (navigation.isFocused()) AccessibilityInfo.announceForAccessibility(message);
		else showToast(message, tone);
	};
}

/** The result is the backup to offer for restore, if any. */
export function useConnectDrive(): Mutation<BackupSummary | null, ConnectOptions> {
	const { backup } = useServices();
	return useMutation({
		mutationFn: (options) => backup.connectDrive(options),
		onError: showFailure,
	});
}

export function useCancelConnect(): () => void {
	const { account } = useServices().backup;
	return () => account.cancelConnect();
}

export function useDismissRestoreOffer(): () => void {
	const { status } = useServices().backup;
	return () => status.setState({ restoreOffer: null });
}

export function useClearFailure(): () => void {
	const { status } = useServices().backup;
	return () => clearFailure(status);
}

export function useDisconnectDrive(): Mutation {
	const { backup } = useServices();
	return useMutation({
		mutationFn: () => backup.disconnectDrive(),
		onSuccess: () => showToast(t("backup.drive.disconnected")),
	});
}

/** Pass `showsStatus: false` on a screen that has no status line, to get the outcome as a toast. */
export function useBackUpToDrive({
	showsStatus = true,
} = {}): Mutation<BackupResult, BackupOptions> {
	const { backup, monitoring } = useServices();
	const reportOutcome = useReportOutcome();
	const report = showsStatus ? reportOutcome : showToast;
	return useMutation({
		mutationFn: (options) => backup.drive.backUpLibrary(options),
		onSuccess({ backup: newBackup, trashedCount }) {
			if (!newBackup) return showToast(t("backup.status.unchanged"));
			monitoring.trackEvent("backup_completed");
			const count = newBackup.incompleteDocumentCount;
			if (count) report(t("backup.status.incomplete", { count }), "error");
			else report(t("backup.status.complete.backup"), "success");
			if (trashedCount > 0) showToast(t("backup.pruning.trashed", { count: trashedCount }));
		},
		onError(error) {
			if (hasErrorCode(error, "backup.errors.emptyLibrary")) showFailure(error);
			if (isCancellation(error) || isPreconditionError(error)) return;
			monitoring.trackEvent("backup_failed");
			report(`${t("backup.status.failed.backup")}. ${getErrorMessage(error)}`, "error");
		},
	});
}

export function useCancelJob(): Mutation {
	const { jobs } = useServices().backup;
	return useMutation({ mutationFn: () => jobs.cancelJob() });
}

export function useKeepBackup(): Mutation<void, { id: string; isKept: boolean }> {
	const { catalog } = useServices().backup.drive;
	return useMutation({
		mutationFn: ({ id, isKept }) => catalog.setFlags(id, { isKept }),
		onSuccess: (_result, { isKept }) =>
			showToast(t(isKept ? "backup.list.nowKept" : "backup.list.noLongerKept")),
	});
}

export function useTrashBackup(): Mutation<void, BackupChain> {
	const { catalog } = useServices().backup.drive;
	return useMutation({
		mutationFn: (chain) => catalog.removeChain(chain, "trash"),
		onSuccess: () => showToast(t("backup.list.trashed")),
	});
}
