import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useStore } from "zustand";
import { hasUnsavedPages } from "@/services/scan/draftPages";
import type { Draft } from "@/services/scan/types";
import { useServices } from "./useServices";

export function useUnsavedDrafts(): Draft[] {
	return useStore(useServices().scan.drafts.store).drafts.filter(hasUnsavedPages);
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

/** Keeps the preview of the page current while the screen has the focus. */
export function useVisiblePage(
	pageId: string | undefined,
	{ isEditing }: { isEditing: boolean },
): void {
	const { renderQueue } = useServices().scan;
	useFocusEffect(
		useCallback(
			() => (pageId === undefined ? undefined : renderQueue.showPage({ pageId, isEditing })),
			[renderQueue, pageId, isEditing],
		),
	);
}
