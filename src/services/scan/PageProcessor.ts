import { hasErrorCode } from "@/utils/AppError";
import type { Size } from "@/utils/size";
import type { DraftRepository } from "./DraftRepository";
import {
	createPage,
	getCurrentImage,
	getPhoto,
	IDENTITY_EDIT,
	isIdentityEdit,
	isSavedPageCopy,
	listPageFiles,
	listPhotos,
	updatePhoto,
} from "./draftPages";
import { analyzeCroppedPage, analyzePhoto } from "./imaging/analyzePhoto";
import { type CardSide, renderCardPage } from "./imaging/renderCardPage";
import { renderPage } from "./imaging/renderPage";
import type { PageEdit, PageOutput, PhotoAnalysis, RenderedPage } from "./imaging/types";
import type { DraftPage, DraftPhoto, ImageKind, PageImage, ScanContext } from "./types";

const UNPROCESSED_CONVERSIONS = {
	full: { maxPixelCount: 3000 * 2250, quality: 0.8 },
	thumbnail: { maxSide: 386, quality: 0.8 },
};

export type PageTask = "analysis" | ImageKind;

type ImageFile = Omit<PageImage, "revision">;

/** A saved page changes only when the user changes it. */
function applyAnalysis(photo: DraftPhoto, { corners, rotation = 0 }: PhotoAnalysis): PageEdit {
	if (isSavedPageCopy(photo)) return photo.edit;
	return {
		...photo.edit,
		corners,
		rotation: photo.isRotatedByUser ? photo.edit.rotation : rotation,
	};
}

/** Does the pixel work for one page, and stores the result unless the page has changed since. */
export class PageProcessor {
	constructor(
		private readonly context: ScanContext,
		private readonly drafts: DraftRepository,
	) {}

	/** A failure sets `hasFailed` on the page, which keeps its photo. */
	async runTask(draftId: string, page: DraftPage, task: PageTask): Promise<void> {
		try {
			if (task === "analysis") await this.analyzeNextPhoto(draftId, page);
			else this.storeImage(draftId, page, task, await this.createImage(page, task));
		} catch (error) {
			const lacksStorage = hasErrorCode(error, "library.errors.notEnoughStorage");
			this.updateUnchangedPage(draftId, page, (currentPage) => {
				if (!lacksStorage) this.context.reportError(error);
				return { ...currentPage, hasFailed: true, lacksStorage };
			});
		}
	}

	/** Makes each whole photo of `page` a page, through the platform's decoder instead of Skia. */
	async keepUnprocessedPhoto(draftId: string, page: DraftPage): Promise<void> {
		const newPages = [await this.createUnprocessedPage(page.id, page, page.revision + 1)];
		if (page.cardBack) {
			newPages.push(
				await this.createUnprocessedPage(this.context.device.createUuid(), page.cardBack, 0),
			);
		}
		this.drafts.changePages(draftId, (pages) =>
			pages.flatMap((oldPage) => (oldPage.id === page.id ? newPages : oldPage)),
		);
		this.drafts.deleteUnreferencedFiles(newPages.flatMap(listPageFiles));
	}

	private async analyzeNextPhoto(draftId: string, page: DraftPage): Promise<void> {
		const side = page.analysis ? "back" : "front";
		const photo = getPhoto(page, side);
		const isCropped = photo.origin === "systemScanner" || photo.origin === "document";
		const analyze = isCropped ? analyzeCroppedPage : analyzePhoto;
		const skia = await this.context.device.loadSkia();
		const analysis = await analyze(skia, await this.readPhoto(photo));
		this.updateUnchangedPage(draftId, page, (currentPage) =>
			updatePhoto(currentPage, side, { analysis, edit: applyAnalysis(photo, analysis) }),
		);
	}

	private async createImage(page: DraftPage, kind: ImageKind): Promise<ImageFile> {
		const { device, preferences } = this.context;
		if (kind === "full") {
			if (!isSavedPageCopy(page))
				return this.renderPhotos(page, preferences.getState().pageQuality);
			if (!page.analysis || !isIdentityEdit(page.edit)) return this.renderPhotos(page, "source");
			// Encoding a saved page again would lower its quality.
			await this.assertPhotoIntact(page);
			return this.describeFile(page.photoPath, page.analysis);
		}
		// Scaling a finished image is several times faster than processing the photo again.
		const fullImage = getCurrentImage(page, "full");
		if (!fullImage) return this.renderPhotos(page, kind);
		const bytes = await device.fileSystem.readFile(fullImage.path);
		return this.writeImage(await renderPage(await device.loadSkia(), bytes, IDENTITY_EDIT, kind));
	}

	private async renderPhotos(page: DraftPage, output: PageOutput): Promise<ImageFile> {
		const skia = await this.context.device.loadSkia();
		if (!page.isCard) {
			return this.writeImage(await renderPage(skia, await this.readPhoto(page), page.edit, output));
		}
		const sides: CardSide[] = [];
		for (const photo of listPhotos(page)) {
			sides.push({ photoBytes: await this.readPhoto(photo), edit: photo.edit });
		}
		return this.writeImage(await renderCardPage(skia, sides, output));
	}

	private async readPhoto(photo: DraftPhoto): Promise<Uint8Array> {
		await this.assertPhotoIntact(photo);
		return this.context.device.fileSystem.readFile(photo.photoPath);
	}

	/** A truncated JPEG decodes without an error, as part of its picture. */
	private async assertPhotoIntact({ photoPath, photoChecksum }: DraftPhoto): Promise<void> {
		if (photoChecksum && !(await this.drafts.isFileIntact(photoPath, photoChecksum))) {
			throw new Error(`The photo ${photoPath} does not match its checksum`);
		}
	}

	private writeImage({ bytes, ...size }: RenderedPage): Promise<ImageFile> {
		return this.drafts.createFile("derived", async (path) => {
			await this.context.device.fileSystem.writeFile(path, bytes);
			return this.describeFile(path, size);
		});
	}

	private async createUnprocessedPage(
		id: string,
		photo: DraftPhoto,
		revision: number,
	): Promise<DraftPage> {
		const full = { ...(await this.convertPhoto(photo, "full")), revision };
		const thumbnail = { ...(await this.convertPhoto(photo, "thumbnail")), revision };
		const { path, width, height, sizeBytes, sha256 } = full;
		return createPage({
			id,
			revision,
			origin: photo.origin,
			photoPath: path,
			photoChecksum: { sizeBytes, sha256 },
			analysis: { width, height, corners: null },
			edit: IDENTITY_EDIT,
			images: { full, thumbnail },
		});
	}

	private convertPhoto(photo: DraftPhoto, kind: "full" | "thumbnail"): Promise<ImageFile> {
		const conversion = { ...UNPROCESSED_CONVERSIONS[kind], sourcePath: photo.photoPath };
		// The full-size image replaces the photo of the page.
		const role = kind === "full" ? photo.origin : "derived";
		return this.drafts.createFile(role, async (targetPath) => {
			const size = await this.context.device.convertImage({ ...conversion, targetPath });
			return this.describeFile(targetPath, size);
		});
	}

	private async describeFile(path: string, { width, height }: Size): Promise<ImageFile> {
		return { path, width, height, ...(await this.drafts.computeChecksum(path)) };
	}

	private storeImage(draftId: string, page: DraftPage, kind: ImageKind, file: ImageFile): void {
		this.updateUnchangedPage(draftId, page, (currentPage) => ({
			...currentPage,
			images: { ...currentPage.images, [kind]: { ...file, revision: page.revision } },
		}));
		this.drafts.deleteUnreferencedFiles([file.path]);
	}

	/** Does nothing when the page was edited or removed after `source` was read. */
	private updateUnchangedPage(
		draftId: string,
		source: DraftPage,
		getPage: (currentPage: DraftPage) => DraftPage,
	): void {
		this.drafts.updatePage(draftId, source.id, (page) =>
			page.revision === source.revision ? getPage(page) : page,
		);
	}
}
