import type { Size } from "@/utils/size";
import type { DraftRepository } from "./DraftRepository";
import { getScreenImage, IDENTITY_EDIT, isIdentityEdit } from "./draftPages";
import { analyzePhoto } from "./imaging/analyzePhoto";
import { openPhoto } from "./imaging/photoImage";
import { renderPage } from "./imaging/renderPage";
import { getImageSize, SkiaScope } from "./imaging/SkiaScope";
import type { PageEdit, PageOutput, PhotoAnalysis, SkiaApi } from "./imaging/types";
import type { DraftPage, ImageKind, PageImage, ScanContext } from "./types";

const UNPROCESSED_CONVERSIONS = {
	full: { maxSide: 3000, quality: 0.8 },
	thumbnail: { maxSide: 386, quality: 0.8 },
};

export type PageTask = "analysis" | ImageKind;

type ImageFile = Omit<PageImage, "revision">;

function measurePhoto(skia: SkiaApi, photoBytes: Uint8Array): PhotoAnalysis {
	const scope = new SkiaScope(skia);
	try {
		return { ...getImageSize(openPhoto(scope, photoBytes)), corners: null };
	} finally {
		scope.releaseAll();
	}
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
			if (task === "analysis") await this.analyzePage(draftId, page);
			else this.storeImage(draftId, page, task, await this.createImage(page, task));
		} catch {
			this.updatePage(draftId, page, () => ({ hasFailed: true }));
		}
	}

	/** Makes the whole photo the page, through the platform's decoder instead of Skia. */
	async keepUnprocessedPhoto(draftId: string, page: DraftPage): Promise<void> {
		const revision = page.revision + 1;
		const full = { ...(await this.convertPhoto(page, "full")), revision };
		const thumbnail = { ...(await this.convertPhoto(page, "thumbnail")), revision };
		this.updatePage(draftId, page, () => ({
			photoPath: full.path,
			analysis: { width: full.width, height: full.height, corners: null },
			edit: IDENTITY_EDIT,
			revision,
			images: { full, thumbnail },
			hasFailed: false,
		}));
		this.drafts.deleteUnreferencedFiles([full.path, thumbnail.path]);
	}

	private async analyzePage(draftId: string, page: DraftPage): Promise<void> {
		const { fileSystem, loadSkia } = this.context.device;
		const analyze = page.origin === "photo" ? analyzePhoto : measurePhoto;
		const analysis = await analyze(await loadSkia(), await fileSystem.readFile(page.photoPath));
		this.updatePage(draftId, page, ({ edit }) => ({
			analysis,
			edit: { ...edit, corners: analysis.corners },
		}));
	}

	private createImage(page: DraftPage, kind: ImageKind): Promise<ImageFile> {
		const { origin, photoPath, edit, analysis } = page;
		if (kind === "full") {
			// Encoding a saved page again would lower its quality.
			return origin === "document" && analysis && isIdentityEdit(edit)
				? this.describeFile(photoPath, analysis)
				: this.renderFile(photoPath, edit, this.context.preferences.getState().pageQuality);
		}
		// Scaling a finished image is several times faster than processing the photo again.
		const screenImage = getScreenImage(page);
		return screenImage
			? this.renderFile(screenImage.path, IDENTITY_EDIT, kind)
			: this.renderFile(photoPath, edit, kind);
	}

	private async renderFile(
		sourcePath: string,
		edit: PageEdit,
		output: PageOutput,
	): Promise<ImageFile> {
		const { fileSystem, loadSkia } = this.context.device;
		const sourceBytes = await fileSystem.readFile(sourcePath);
		const { bytes, width, height } = await renderPage(await loadSkia(), sourceBytes, edit, output);
		return this.drafts.createFile("derived", async (path) => {
			await fileSystem.writeFile(path, bytes);
			return { path, width, height, sizeBytes: bytes.length };
		});
	}

	private convertPhoto(page: DraftPage, kind: "full" | "thumbnail"): Promise<ImageFile> {
		const conversion = { ...UNPROCESSED_CONVERSIONS[kind], sourcePath: page.photoPath };
		// The full-size image replaces the photo of the page.
		const role = kind === "full" ? page.origin : "derived";
		return this.drafts.createFile(role, async (targetPath) => {
			const size = await this.context.device.convertImage({ ...conversion, targetPath });
			return this.describeFile(targetPath, size);
		});
	}

	private async describeFile(path: string, { width, height }: Size): Promise<ImageFile> {
		const sizeBytes = await this.context.device.fileSystem.getFileSize(path);
		if (sizeBytes === null) throw new Error(`The draft file ${path} does not exist`);
		return { path, width, height, sizeBytes };
	}

	private storeImage(draftId: string, page: DraftPage, kind: ImageKind, file: ImageFile): void {
		this.updatePage(draftId, page, ({ images, revision }) => ({
			images: { ...images, [kind]: { ...file, revision } },
		}));
		this.drafts.deleteUnreferencedFiles([file.path]);
	}

	/** Does nothing when the page was edited or removed after `source` was read. */
	private updatePage(
		draftId: string,
		source: DraftPage,
		getChanges: (page: DraftPage) => Partial<DraftPage>,
	): void {
		this.drafts.updateDraft(draftId, ({ pages }) => ({
			pages: pages.map((page) =>
				page.id === source.id && page.revision === source.revision
					? { ...page, ...getChanges(page) }
					: page,
			),
		}));
	}
}
