import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Dialog } from "@/components/ui/Dialog";
import { Text } from "@/components/ui/Text";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import { type OwnChain, summarizeChain } from "@/services/backup/chains";
import type { PruningQuestion } from "@/services/backup/pruning";
import { useAnswerPruningQuestion, usePrunePlainBackups } from "../hooks/useBackupQuestions";
import { BackupCard } from "./BackupCard";

interface KeepOrDeleteDialogProps extends OverlayProps {
	title: string;
	message: string;
	consequence: string;
	chains: OwnChain[];
	isKeeping?: boolean;
	isDeleting: boolean;
	onKeep(): void;
	onDelete(): void;
}

function KeepOrDeleteDialog({
	consequence,
	chains,
	isKeeping,
	isDeleting,
	onKeep,
	onDelete,
	...dialogProps
}: KeepOrDeleteDialogProps): ReactElement {
	const { t } = useTranslation();
	return (
		<Dialog
			{...dialogProps}
			buttons={
				<ButtonRow>
					<Button
						label={t("backup.pruning.keep")}
						isBusy={isKeeping}
						disabled={isDeleting}
						onPress={() => onKeep()}
					/>
					<Button
						label={t("common.delete")}
						variant="destructive"
						isBusy={isDeleting}
						disabled={isKeeping}
						onPress={() => onDelete()}
					/>
				</ButtonRow>
			}
		>
			<BackupCard backups={chains.map(summarizeChain)} />
			<Text variant="caption" tone="muted">
				{consequence}
			</Text>
		</Dialog>
	);
}

/** Closing it deletes nothing, and the next backup asks again. */
export function PruningDialog({
	question,
	onClose,
}: OverlayProps & { question: PruningQuestion }): ReactElement {
	const { t } = useTranslation();
	const answer = useAnswerPruningQuestion(question);
	const { chains, reason } = question;
	const count = chains.length;
	return (
		<KeepOrDeleteDialog
			title={t("backup.pruning.title", { count })}
			message={t(`backup.pruning.${reason}`, { count })}
			consequence={t("backup.pruning.consequence")}
			chains={chains}
			isKeeping={answer.isPending && answer.variables === "keep"}
			isDeleting={answer.isPending && answer.variables === "trash"}
			onKeep={() => answer.mutate("keep")}
			onDelete={() => answer.mutate("trash")}
			onClose={onClose}
		/>
	);
}

export function PlainBackupsDialog({
	chains,
	onClose,
}: OverlayProps & { chains: OwnChain[] }): ReactElement {
	const { t } = useTranslation();
	const pruning = usePrunePlainBackups();
	const count = chains.length;
	return (
		<KeepOrDeleteDialog
			title={t("backup.plain.title", { count })}
			message={t("backup.plain.message", { count })}
			consequence={t("backup.plain.consequence")}
			chains={chains}
			isDeleting={pruning.isPending}
			onKeep={onClose}
			onDelete={() => pruning.mutate()}
			onClose={onClose}
		/>
	);
}
