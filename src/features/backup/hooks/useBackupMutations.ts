import { StackActions, useNavigation } from "@react-navigation/native";
import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { t } from "i18next";
import { showFailure, useReportOutcome } from "@/hooks/backups";
import { useServices } from "@/hooks/useServices";
import type { BackupSummary } from "@/services/backup/apiContract";
import type { BackupFile } from "@/services/backup/BackupFiles";
import { isCancellation } from "@/services/backup/cancellation";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { showToast } from "@/utils/toastStore";

export { isCancellation };

type Mutation<Result, Variables = void> = UseMutationResult<Result, Error, Variables>;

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
