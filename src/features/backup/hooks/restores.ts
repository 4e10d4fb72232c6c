import { StackActions, useNavigation } from "@react-navigation/native";
import {
	type UseMutationResult,
	type UseQueryResult,
	useMutation,
	useQuery,
	useQueryClient,
} from "@tanstack/react-query";
import { t } from "i18next";
import { useEffect } from "react";
import { showFailure, useBackUpToDrive, useBackupStatus, useReportOutcome } from "@/hooks/backups";
import { useServices } from "@/hooks/useServices";
import { isCancellation } from "@/services/backup/cancellation";
import { hasGaps } from "@/services/backup/restore/selectors";
import type {
	BackupChoice,
	Comparison,
	PickedBackup,
	RestoreRequest,
	RestoreResult,
} from "@/services/backup/restore/types";
import { hasErrorCode } from "@/utils/AppError";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { endUndoOffer, showToast } from "@/utils/toastStore";
import { useShareBackupFile } from "./useShareBackupFile";

const COMPARISON_QUERY_KEY = "backupComparison";

type Mutation<Result, Variables = void> = UseMutationResult<Result, Error, Variables>;

/** Null when the share sheet was dismissed. */
export type SafetyBackupOutcome = "backedUp" | "handedOver" | null;

/** Opens the comparison for the files that the user picks. */
export function usePickBackup(): Mutation<PickedBackup> {
	const { restores } = useServices().backup;
	const navigation = useNavigation();
	return useMutation({
		mutationFn: () => restores.picker.pickBackup(),
		async onSuccess(backup) {
			if (navigation.isFocused()) navigation.navigate("CompareBackup", { backup });
			else await restores.releaseBackup(backup);
		},
		onError: showFailure,
	});
}

/** Also releases `backup` when the screen closes. */
export function useComparison(backup: BackupChoice): UseQueryResult<Comparison> {
	const { restores } = useServices().backup;
	const navigation = useNavigation();
	useEffect(
		() => navigation.addListener("beforeRemove", () => void restores.releaseBackup(backup)),
		[navigation, restores, backup],
	);
	return useQuery({
		queryKey: [COMPARISON_QUERY_KEY, backup],
		queryFn: ({ signal }) => restores.compareBackup(backup, signal),
		gcTime: 0,
		refetchOnWindowFocus: false,
	});
}

/** Returns to Home after a complete restore. The screen shows what an incomplete one lacks. */
export function useRestoreBackup(backup: BackupChoice): Mutation<RestoreResult, RestoreRequest> {
	const { restores } = useServices().backup;
	const navigation = useNavigation();
	const queryClient = useQueryClient();
	const reportOutcome = useReportOutcome();
	return useMutation({
		onMutate: endUndoOffer,
		mutationFn: (request) => restores.restoreBackup(backup, request),
		onSuccess(result) {
			if (hasGaps(result)) return reportOutcome(t("archive.gaps.afterwardsTitle"), "error");
			showToast(t("backup.status.complete.restore"));
			if (navigation.isFocused()) navigation.dispatch(StackActions.popToTop());
		},
		onError(error) {
			if (isCancellation(error)) return;
			reportOutcome(`${t("backup.status.failed.restore")}. ${getErrorMessage(error)}`, "error");
			if (!hasErrorCode(error, "archive.errors.libraryChanged")) return;
			void queryClient.invalidateQueries({ queryKey: [COMPARISON_QUERY_KEY] });
		},
	});
}

/** Backs up before a replacement: to Drive where it is connected, otherwise to a file. */
export function useSafetyBackup(): Mutation<SafetyBackupOutcome> {
	const { backupAccountEmail, isReconnectRequired } = useBackupStatus();
	const driveBackup = useBackUpToDrive({ showsStatus: false });
	const fileBackup = useShareBackupFile();
	return useMutation({
		async mutationFn() {
			if (backupAccountEmail === null || isReconnectRequired) {
				return (await fileBackup.mutateAsync()) === "handedOver" ? "handedOver" : null;
			}
			// Pruning could delete the backup that is about to be restored.
			await driveBackup.mutateAsync({ shouldPrune: false });
			return "backedUp";
		},
		// Both backups show their own failures.
		onError: () => undefined,
	});
}
