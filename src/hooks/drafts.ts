import { useFocusEffect } from "@react-navigation/native";
import { type UseMutationResult, useMutation, useQuery } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { DraftEditor } from "@/services/scan/DraftEditor";
import { hasUnsavedPages } from "@/services/scan/draftPages";
import { findRunningBatch, type PhotoBatch } from "@/services/scan/PhotoBatches";
import type { ScanService } from "@/services/scan/ScanService";
import type { DocumentDetails, Draft, DraftPage, SaveResult } from "@/services/scan/types";
import { hasErrorCode } from "@/utils/AppError";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { endUndoOffer, hideToast, showToast, showUndoToast } from "@/utils/toastStore";
import { dependOnDocument, LIBRARY_QUERY_KEY } from "./invalidation";
import { useServices } from "./useServices";

// These queries measure the disk, so each screen that mounts runs them again.
const DISK_QUERY_OPTIONS = { gcTime: 0, staleTime: 0 };

export function useUnsavedDrafts(): Draft[] {
	return useStore(useServices().scan.drafts.store).drafts.filter(hasUnsavedPages);
}

/** Whether the draft edits a deleted document that Undo can still bring back. */
export function useIsEditSuspended({ id, isEdit }: Draft): boolean {
	const { files, queries } = useServices().library;
	const { data = false } = useQuery({
		queryKey: [LIBRARY_QUERY_KEY, "isEditSuspended", id],
		queryFn: async () => files.hasRetainedFiles(id) && (await queries.getDocument(id)) === null,
		enabled: isEdit,
		meta: dependOnDocument(id),
	});
	return data;
}

/** After a save or a discard, returns the last state of the draft while its screen closes. */
export function useDraft(draftId: string): Draft {
	const { store } = useServices().scan.drafts;
	const storedDraft = useStore(store, ({ drafts }) => drafts.find(({ id }) => id === draftId));
	const [lastDraft, setLastDraft] = useState(storedDraft);
	if (storedDraft && storedDraft !== lastDraft) setLastDraft(storedDraft);
	const draft = storedDraft ?? lastDraft;
	if (!draft) throw new Error(`No draft has id ${draftId}`);
	return draft;
}

/** Renders the page ahead of the others while the screen has the focus. */
export function useVisiblePage(pageId: string | undefined): void {
	const { renderQueue } = useServices().scan;
	useFocusEffect(
		useCallback(
			() => (pageId === undefined ? undefined : renderQueue.showPage(pageId)),
			[renderQueue, pageId],
		),
	);
}

/** Returns the bytes that all drafts take on disk, or 0 until they are measured. */
export function useDraftsSize(): number {
	const { drafts } = useServices().scan;
	const { data = 0 } = useQuery({
		...DISK_QUERY_OPTIONS,
		queryKey: ["drafts", "sizeBytes"],
		queryFn: () => drafts.getSizeBytes(),
	});
	return data;
}

/** Returns undefined until it is measured, and infinity when it cannot be. */
export function useFreeBytes(): number | undefined {
	const { fileSystem } = useServices().device;
	const { data, isError } = useQuery({
		...DISK_QUERY_OPTIONS,
		queryKey: ["drafts", "freeBytes"],
		queryFn: () => fileSystem.getFreeBytes(),
	});
	return isError ? Number.POSITIVE_INFINITY : data;
}

function usePhotoBatches(): PhotoBatch[] {
	return useStore(useServices().scan.capture.photoBatches.store).batches;
}

/** Returns the picked photos that are being added to the draft, if any. */
export function useRunningPhotoBatch(draftId: string): PhotoBatch | undefined {
	return findRunningBatch(usePhotoBatches(), draftId);
}

export function useInterruptedPhotoBatches(): PhotoBatch[] {
	return usePhotoBatches().filter((batch) => batch.isInterrupted);
}

/** The synchronous changes of a draft's pages and details. */
export function useDraftEditor(): Omit<DraftEditor, "removePage"> {
	return useServices().scan.editor;
}

interface DraftActions
	extends Pick<ScanService, "startDraft" | "resumeDraft" | "closeDraft" | "discardDraft"> {
	cancelCaptures(draftId: string): void;
	dismissPhotoBatch(batchId: string): void;
}

export function useDraftActions(): DraftActions {
	const { scan } = useServices();
	return {
		startDraft: (location) => scan.startDraft(location),
		resumeDraft: (draftId) => scan.resumeDraft(draftId),
		closeDraft: (draftId) => scan.closeDraft(draftId),
		discardDraft: (draftId) => scan.discardDraft(draftId),
		cancelCaptures: (draftId) => scan.capture.cancelCaptures(draftId),
		dismissPhotoBatch: (batchId) => scan.capture.photoBatches.deleteBatch(batchId),
	};
}

/** Returns a function that removes the page at `index` and offers Undo while the draft exists. */
export function useRemovePage(): (draft: Draft, index: number) => void {
	const { t } = useTranslation();
	const { editor, drafts } = useServices().scan;
	return ({ id, pages }, index) => {
		const removal = editor.removePage(id, pages[index].id);
		if (!removal) return;
		const unsubscribe = drafts.store.subscribe(() => !drafts.getDraft(id) && endUndoOffer());
		showUndoToast(t("scan.pages.removed", { number: index + 1 }), {
			onUndo() {
				unsubscribe();
				removal.undo();
			},
			onExpire() {
				unsubscribe();
				removal.finalize();
			},
		});
	};
}

export function useStartEditDraft(): UseMutationResult<{ isResumed: boolean }, Error, string> {
	const { t } = useTranslation();
	const { scan } = useServices();
	return useMutation({
		mutationFn: (documentId) => scan.startEditDraft(documentId),
		onMutate: () => showToast(t("scan.save.preparing"), "progress"),
		onSuccess: () => hideToast(),
	});
}

export function useKeepUnprocessedPhoto(
	draftId: string,
): UseMutationResult<void, Error, DraftPage> {
	const { processor } = useServices().scan;
	return useMutation({ mutationFn: (page) => processor.keepUnprocessedPhoto(draftId, page) });
}

/** The details of one document, or of each separate document. */
export type SaveRequest = DocumentDetails | DocumentDetails[];

/** `missingBytes` is the storage to free after a save that lacked it. Other errors show a toast. */
export function useSaveDraft(draftId: string): {
	save: UseMutationResult<SaveResult, Error, SaveRequest>;
	missingBytes: number | null;
} {
	const { saver } = useServices().scan;
	const [missingBytes, setMissingBytes] = useState<number | null>(null);
	const save = useMutation({
		mutationFn: (request: SaveRequest) =>
			Array.isArray(request)
				? saver.saveSeparateDocuments(draftId, request)
				: saver.saveDraft(draftId, request),
		onMutate() {
			// A page that Undo brought back during the commit would be deleted with the draft.
			endUndoOffer();
			setMissingBytes(null);
		},
		async onError(error) {
			if (hasErrorCode(error, "library.errors.notEnoughStorage")) {
				setMissingBytes(await saver.getMissingBytes(draftId));
			} else {
				showToast(getErrorMessage(error), "error");
			}
		},
	});
	return { save, missingBytes };
}
