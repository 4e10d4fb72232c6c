import type { ReactElement } from "react";
import { useBackupQuestions } from "../hooks/useBackupQuestions";
import { OmissionsDialog } from "./OmissionsDialog";
import { PlainBackupsDialog, PruningDialog } from "./PruningDialogs";
import { RestoreOfferDialog } from "./RestoreOfferDialog";

/** Shows the open questions about backups, one at a time. */
export function BackupReviewDialogs({
	onDeclineRestore,
}: {
	onDeclineRestore(): void;
}): ReactElement | null {
	const questions = useBackupQuestions();
	const { restoreOffer, omissions, plainChains, pruningQuestion } = questions;
	if (restoreOffer) {
		return (
			<RestoreOfferDialog
				backup={restoreOffer}
				onDecline={onDeclineRestore}
				onClose={questions.dismissRestoreOffer}
			/>
		);
	}
	if (omissions.length > 0)
		return <OmissionsDialog omissions={omissions} onClose={questions.dismissOmissions} />;
	if (pruningQuestion)
		return <PruningDialog question={pruningQuestion} onClose={questions.dismissPruningQuestion} />;
	if (plainChains.length > 0)
		return <PlainBackupsDialog chains={plainChains} onClose={questions.dismissPlainChains} />;
	return null;
}
