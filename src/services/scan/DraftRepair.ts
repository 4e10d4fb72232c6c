import { mapConcurrently } from "@/utils/mapConcurrently";
import type { DocumentEdits } from "./DocumentEdits";
import type { DraftRepository } from "./DraftRepository";
import { isSavedPageCopy } from "./draftPages";
import type { DraftPage, PageImage } from "./types";

/** Replaces the draft files that a power cut has truncated or zeroed. */
export class DraftRepair {
	constructor(
		private readonly drafts: DraftRepository,
		private readonly edits: DocumentEdits,
	) {}

	/** Drops each damaged image, so that it is rendered again, and copies saved pages again. */
	async repairDraft(draftId: string): Promise<void> {
		await mapConcurrently(this.drafts.getDraft(draftId)?.pages ?? [], async (page) => {
			if (isSavedPageCopy(page)) await this.repairCopy(draftId, page);
			for (const image of Object.values(page.images)) {
				if (!(await this.drafts.isFileIntact(image.path, image)))
					this.dropImage(draftId, page.id, image);
			}
		});
	}

	private async repairCopy(
		draftId: string,
		{ id, photoPath, photoChecksum }: DraftPage,
	): Promise<void> {
		if (!photoChecksum || (await this.drafts.isFileIntact(photoPath, photoChecksum))) return;
		const copy = await this.edits.copySavedPageAgain(draftId, id);
		if (!copy?.photoChecksum) return;
		const photo = { photoPath: copy.photoPath, photoChecksum: copy.photoChecksum };
		this.drafts.updatePage(draftId, id, (page) => ({ ...page, ...photo, hasFailed: false }));
		this.drafts.deleteUnreferencedFiles([copy.photoPath]);
	}

	private dropImage(draftId: string, pageId: string, { path, sizeBytes, sha256 }: PageImage): void {
		this.drafts.updatePage(draftId, pageId, (page) => ({
			...page,
			images: Object.fromEntries(
				Object.entries(page.images).filter(([, image]) => image.path !== path),
			),
			// An image that is also the photo must not be accepted as the source of the next image.
			photoChecksum: path === page.photoPath ? { sizeBytes, sha256 } : page.photoChecksum,
			hasFailed: false,
		}));
	}
}
