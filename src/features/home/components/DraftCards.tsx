import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatPhotoNames } from "@/components/scan/formatPhotoNames";
import { Button } from "@/components/ui/Button";
import { PromptCard } from "@/components/ui/PromptCard";
import { ResumeCard } from "@/components/ui/ResumeCard";
import {
	useDraftActions,
	useInterruptedPhotoBatches,
	useIsEditSuspended,
	useUnsavedDrafts,
} from "@/hooks/drafts";
import { listMissingNames, type PhotoBatch } from "@/services/scan/PhotoBatches";
import type { Draft } from "@/services/scan/types";

function DraftCard({ draft }: { draft: Draft }): ReactElement | null {
	const { id, name, isEdit, pages } = draft;
	const isSuspended = useIsEditSuspended(draft);
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { resumeDraft, discardDraft } = useDraftActions();
	const description = [name.trim(), t("common.pageCount", { count: pages.length })]
		.filter(Boolean)
		.join(" · ");

	function openSaveScreen(): void {
		resumeDraft(id);
		navigation.navigate("SaveScan", { draftId: id });
	}

	if (isSuspended) return null;
	return (
		<ResumeCard
			title={t(isEdit ? "scan.drafts.editTitle" : "scan.drafts.title")}
			detail={description}
			resumeLabel={t("scan.drafts.resume")}
			discardLabel={t("scan.drafts.discard")}
			confirmation={{
				title: t(isEdit ? "scan.drafts.discardEditTitle" : "scan.drafts.discardTitle"),
				message: description,
			}}
			onResume={openSaveScreen}
			onDiscard={() => discardDraft(id)}
		/>
	);
}

function InterruptedPhotosCard({ batch }: { batch: PhotoBatch }): ReactElement {
	const { t } = useTranslation();
	const { dismissPhotoBatch } = useDraftActions();
	const names = listMissingNames(batch);
	return (
		<PromptCard
			title={t("scan.photos.interrupted")}
			detail={t("scan.photos.missing", { count: names.length, names: formatPhotoNames(names) })}
		>
			<Button
				label={t("common.ok")}
				variant="secondary"
				onPress={() => dismissPhotoBatch(batch.id)}
			/>
		</PromptCard>
	);
}

/** Offers to resume each draft that has unsaved pages, and names photos that did not reach one. */
export function DraftCards(): ReactElement[] {
	const drafts = useUnsavedDrafts();
	const batches = useInterruptedPhotoBatches();
	return [
		...drafts.map((draft) => <DraftCard key={draft.id} draft={draft} />),
		...batches.map((batch) => <InterruptedPhotosCard key={batch.id} batch={batch} />),
	];
}
