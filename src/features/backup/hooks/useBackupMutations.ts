import { StackActions, useNavigation } from "@react-navigation/native";
import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { t } from "i18next";
import { AccessibilityInfo } from "react-native";
import { useServices } from "@/hooks/useServices";
import type { BackupSummary } from "@/services/backup/apiContract";
import type { ArchiveSummary } from "@/services/backup/archive/types";
import type { BackupFile } from "@/services/backup/BackupFiles";
import { isPreconditionError } from "@/services/backup/trackStatus";
import { hasErrorCode } from "@/utils/AppError";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { showToast, type Toast } from "@/utils/toastStore";

type Mutation<Result, Variables = void> = UseMutationResult<Result, Error, Variables>;

export function isCancellation(error: unknown): boolean {
	return hasErrorCode(error, "backup.errors.cancelled");
}

function showFailure(error: Error): void {
	if (!isCancellation(error)) showToast(getErrorMessage(error), "error");
}

/** The screen that started a job shows its outcome itself, so only other screens get a toast. */
function useReportOutcome(): (message: string, tone: Toast["tone"]) => void {
	const navigation = useNavigation();
	return (message, tone) => {
		if (navigation.isFocused()) AccessibilityInfo.announceForAccessibility(message);
		else showToast(message, tone);
	};
}

/** The result is the backup to offer for restore, if any. */
export function useConnectDrive(): Mutation<BackupSummary | null> {
	const { backup } = useServices();
	return useMutation({ mutationFn: () => backup.connectDrive(), onError: showFailure });
}

export function useBackUpToDrive(): Mutation<ArchiveSummary> {
	const { backup, monitoring } = useServices();
	const reportOutcome = useReportOutcome();
	return useMutation({
		mutationFn: () => backup.drive.backUpLibrary(),
		onSuccess({ omissions }) {
			monitoring.trackEvent("backup_completed");
			if (omissions.length === 0) reportOutcome(t("backup.status.complete.backup"), "success");
			else reportOutcome(t("backup.status.incomplete", { count: omissions.length }), "error");
		},
		onError(error) {
			if (hasErrorCode(error, "backup.errors.emptyLibrary")) showFailure(error);
			if (isCancellation(error) || isPreconditionError(error)) return;
			monitoring.trackEvent("backup_failed");
			reportOutcome(`${t("backup.status.failed.backup")}. ${getErrorMessage(error)}`, "error");
		},
	});
}

export function useShareBackupFile(): Mutation<void> {
	const { backup, lock } = useServices();
	return useMutation({
		// The app can lock during packing, and the lock screen cannot cover the share sheet.
		mutationFn: () => backup.files.shareBackupFile(() => lock.waitUntilUnlocked()),
		onError: showFailure,
	});
}

export function usePickBackupFile(): Mutation<BackupFile> {
	const { files } = useServices().backup;
	const navigation = useNavigation();
	return useMutation({
		mutationFn: () => files.pickBackupFile(),
		async onSuccess() {
			// The screen that would ask for confirmation has been closed.
			if (!navigation.isFocused()) await files.discardBackupFile();
		},
		onError: showFailure,
	});
}

/** Returns to Home after a success. */
export function useRestoreBackup(): Mutation<void, BackupSummary | BackupFile> {
	const { drive, files } = useServices().backup;
	const navigation = useNavigation();
	const reportOutcome = useReportOutcome();
	return useMutation({
		mutationFn: (source) =>
			"id" in source ? drive.restoreBackup(source) : files.restoreBackupFile(source),
		onSuccess() {
			showToast(t("backup.status.complete.restore"));
			if (navigation.isFocused()) navigation.dispatch(StackActions.popToTop());
		},
		onError(error) {
			if (isCancellation(error)) return;
			reportOutcome(`${t("backup.status.failed.restore")}. ${getErrorMessage(error)}`, "error");
		},
	});
}
