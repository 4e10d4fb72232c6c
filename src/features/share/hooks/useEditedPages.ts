import { t } from "i18next";
import { useState } from "react";
import { useScannedPages } from "@/hooks/useScannedPages";
import type { EditedPage } from "@/services/pdf/editPdf";
import type { PagePreview } from "@/services/pdf/openDocuments";
import type { DraftPage } from "@/services/scan/types";
import { showUndoToast } from "@/utils/toastStore";

type PageContent = { preview: PagePreview } | { scannedPage: DraftPage };
export type EditorPage = PageContent & { id: string; quarterTurns: number };

export interface PageEditor {
	pages: EditorPage[];
	hasChanges: boolean;
	lastScannedId: string | undefined;
	movePage(page: EditorPage, targetIndex: number): void;
	rotatePage(page: EditorPage): void;
	removePage(page: EditorPage, index: number): void;
	openScanner(): void;
	listEditedPages(signal?: AbortSignal): Promise<EditedPage[]>;
	discardScannedPages(): void;
}

/** The unsaved order, rotations and removals of the pages of a PDF and of those scanned for it. */
export function useEditedPages(previews: PagePreview[]): PageEditor {
	const scanned = useScannedPages();
	const [order, setOrder] = useState(() => previews.map(({ id }) => id));
	const [removedIds, setRemovedIds] = useState<string[]>([]);
	const [turnsById, setTurnsById] = useState<Record<string, number>>({});

	const contentsById = new Map<string, PageContent>([
		...previews.map((preview) => [preview.id, { preview }] as const),
		...scanned.pages.map((scannedPage) => [scannedPage.id, { scannedPage }] as const),
	]);
	// A removed page keeps its position, to which Undo returns it.
	const allIds = [...new Set([...order, ...contentsById.keys()])];
	const pages = allIds.flatMap((id) => {
		const content = contentsById.get(id);
		if (!content || removedIds.includes(id)) return [];
		return { ...content, id, quarterTurns: turnsById[id] ?? 0 };
	});

	return {
		pages,
		hasChanges:
			pages.length !== previews.length ||
			pages.some(({ id, quarterTurns }, index) => id !== previews[index].id || quarterTurns !== 0),
		lastScannedId: scanned.pages[scanned.pages.length - 1]?.id,
		movePage({ id }, targetIndex) {
			const ids = allIds.filter((otherId) => otherId !== id);
			ids.splice(allIds.indexOf(pages[targetIndex].id), 0, id);
			setOrder(ids);
		},
		rotatePage: ({ id }) =>
			setTurnsById((turns) => ({ ...turns, [id]: ((turns[id] ?? 0) + 1) % 4 })),
		removePage({ id }, index) {
			setRemovedIds((ids) => [...ids, id]);
			showUndoToast(t("pdf.edit.pageRemoved", { number: index + 1 }), {
				onUndo: () => setRemovedIds((ids) => ids.filter((otherId) => otherId !== id)),
			});
		},
		openScanner: scanned.openScanner,
		async listEditedPages(signal) {
			const scans = await scanned.renderPages(
				pages.map(({ id }) => id),
				signal,
			);
			if (signal?.aborted) return [];
			return pages.map((page) => {
				const { quarterTurns } = page;
				if ("preview" in page) return { pageIndex: page.preview.pageIndex, quarterTurns };
				const scan = scans.find(({ pageId }) => pageId === page.id);
				if (!scan) throw new Error("renderPages omitted a scanned page");
				return { scan, quarterTurns };
			});
		},
		discardScannedPages: scanned.discardPages,
	};
}
