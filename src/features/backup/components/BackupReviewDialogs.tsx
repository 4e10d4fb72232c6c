import { useMutation } from "@tanstack/react-query";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Dialog } from "@/components/ui/Dialog";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/hooks/useServices";
import type { PruningQuestion } from "@/services/backup/pruning";
import type { BackupReview } from "@/services/backup/reviewStore";
import { BackupCard } from "./BackupCard";
import { Notice } from "./Notice";

// A lost directory would otherwise render thousands of rows in one dialog.
const MAX_NAMED_OMISSIONS = 100;

function OmissionsDialog({ omissions }: Pick<BackupReview, "omissions">): ReactElement {
	const { t } = useTranslation();
	const { review } = useServices().backup;
	const closeDialog = (): void => review.setState({ omissions: [] });
	const unnamedCount = omissions.length - MAX_NAMED_OMISSIONS;
	return (
		<Dialog
			title={t("backup.omissions.title")}
			message={t("backup.omissions.message")}
			buttons={<Button label={t("common.ok")} onPress={closeDialog} />}
			onClose={closeDialog}
		>
			<Section>
				{omissions.slice(0, MAX_NAMED_OMISSIONS).map((omission) => (
					<Notice
						key={omission.documentId}
						Icon={FileX}
						tone="warning"
						title={omission.documentName}
						details={[
							omission.isWholeDocument
								? t("backup.omissions.wholeDocument")
								: t("common.pageCount", { count: omission.omittedPageCount }),
						]}
					/>
				))}
			</Section>
			{unnamedCount > 0 && (
				<Text tone="muted">{t("backup.omissions.more", { count: unnamedCount })}</Text>
			)}
		</Dialog>
	);
}

function PruningDialog({ backups, reason }: PruningQuestion): ReactElement {
	const { t } = useTranslation();
	const { drive } = useServices().backup;
	const pruning = useMutation({ mutationFn: () => drive.pruneBackups(backups) });
	const excludeFromPruning = (): void => drive.excludeFromPruning(backups);
	const count = backups.length;
	return (
		<Dialog
			title={t("backup.pruning.title", { count })}
			message={t(`backup.pruning.${reason}`, { count })}
			buttons={
				<ButtonRow>
					<Button label={t("backup.pruning.keep")} onPress={excludeFromPruning} />
					<Button
						label={t("common.delete")}
						variant="destructive"
						isBusy={pruning.isPending}
						onPress={() => pruning.mutate()}
					/>
				</ButtonRow>
			}
			onClose={excludeFromPruning}
		>
			<BackupCard backups={backups} />
			<Text variant="caption" tone="muted">
				{t("backup.pruning.consequence")}
			</Text>
		</Dialog>
	);
}

/** After a backup, names what it left out, then asks about pruning. */
export function BackupReviewDialogs(): ReactElement | null {
	const { omissions, pruningQuestion } = useStore(useServices().backup.review);
	if (omissions.length > 0) return <OmissionsDialog omissions={omissions} />;
	return pruningQuestion && <PruningDialog {...pruningQuestion} />;
}
