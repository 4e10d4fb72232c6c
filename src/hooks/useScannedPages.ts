import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import type { DraftPage, PageImage } from "@/services/scan/types";
import { useServices } from "./useServices";

interface ScannedPages {
	pages: DraftPage[];
	/** The scanner returns to the calling screen. */
	openScanner(): void;
	/**
	 * Resolves to the verified JPEG of each scanned page in `pageIds`, or to none when `signal`
	 * aborts. An error numbers its page by the index in `pageIds`.
	 */
	renderPages(pageIds: string[], signal?: AbortSignal): Promise<(PageImage & { pageId: string })[]>;
	discardPages(): void;
}

const NO_PAGES: DraftPage[] = [];

/** Scans pages for a screen that stores them itself. Until their discard, they are an unsaved scan. */
export function useScannedPages(): ScannedPages {
	const navigation = useNavigation();
	const { scan } = useServices();
	const [draftId, setDraftId] = useState<string | null>(null);
	const draft = useStore(scan.drafts.store, ({ drafts }) =>
		drafts.find(({ id }) => id === draftId),
	);

	useEffect(() => {
		if (draftId !== null) return () => scan.closeDraft(draftId);
	}, [scan, draftId]);

	return {
		pages: draft?.pages ?? NO_PAGES,
		openScanner() {
			const id = draft?.id ?? scan.startDraft(null);
			setDraftId(id);
			navigation.navigate("Scanner", { draftId: id, returnsToCaller: true });
		},
		renderPages: async (pageIds, signal) =>
			draft ? scan.saver.renderPages(draft.id, pageIds, signal) : [],
		discardPages() {
			if (draft) scan.discardDraft(draft.id);
		},
	};
}
