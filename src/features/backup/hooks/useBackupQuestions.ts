import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { t } from "i18next";
import { useStore } from "zustand";
import { useDismissRestoreOffer } from "@/hooks/backups";
import { useServices } from "@/hooks/useServices";
import type { BackupSummary } from "@/services/backup/apiContract";
import type { OwnChain } from "@/services/backup/chains";
import type { PruningQuestion } from "@/services/backup/pruning";
import type { BackupReview } from "@/services/backup/reviewStore";
import { showToast } from "@/utils/toastStore";

interface BackupQuestions extends BackupReview {
	restoreOffer: BackupSummary | null;
	/** This phone's unencrypted backups, while their deletion is on offer. */
	plainChains: OwnChain[];
	dismissOmissions(): void;
	dismissPruningQuestion(): void;
	dismissRestoreOffer(): void;
	dismissPlainChains(): void;
}

/** What the user has yet to see or decide about Drive. */
export function useBackupQuestions(): BackupQuestions {
	const { drive, review, status } = useServices().backup;
	const { restoreOffer, hasPlainBackupOffer } = useStore(status);
	const { backups } = useStore(drive.catalog.state);
	return {
		...useStore(review),
		restoreOffer: restoreOffer === "unlisted" ? null : restoreOffer,
		plainChains:
			hasPlainBackupOffer && backups ? drive.pruner.listReplacedPlainChains(backups) : [],
		dismissOmissions: () => review.setState({ omissions: [] }),
		dismissPruningQuestion: () => review.setState({ pruningQuestion: null }),
		dismissRestoreOffer: useDismissRestoreOffer(),
		dismissPlainChains: () => status.setState({ hasPlainBackupOffer: false }),
	};
}

export function useAnswerPruningQuestion(
	question: PruningQuestion,
): UseMutationResult<void, Error, "keep" | "trash"> {
	const { pruner } = useServices().backup.drive;
	return useMutation({ mutationFn: (answer) => pruner.answerQuestion(question, answer) });
}

export function usePrunePlainBackups(): UseMutationResult<number, Error, void> {
	const { pruner } = useServices().backup.drive;
	return useMutation({
		mutationFn: () => pruner.prunePlainChains(),
		onSuccess: (count) =>
			showToast(count > 0 ? t("backup.plain.trashed", { count }) : t("backup.plain.deleted")),
	});
}
