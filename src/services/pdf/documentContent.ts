import type {
	DocumentChanges,
	DocumentContent,
	NewDocument,
	Page,
	PageSource,
	UndoHandle,
} from "@/services/library/types";
import { THUMBNAIL_OPTIONS } from "@/utils/limits";
import type { OutputPage, PdfContent, PdfJob } from "./types";
import { writePdf } from "./writePdf";

export type NewContent = DocumentContent & Pick<NewDocument, "kind" | "pageCount">;

export function describePdfFile(sourcePath: string): PageSource {
	return { sourcePath, mimeType: "application/pdf", width: 0, height: 0 };
}

/** A document without a thumbnail shows an icon, so a failure is not reported. */
async function tryWriteThumbnail(
	{ device, workspace }: PdfJob,
	{ kind, filePath }: { kind: OutputPage["kind"]; filePath: string },
): Promise<string | null> {
	const targetPath = workspace.createPath("jpg");
	try {
		if (kind === "pdf") await device.writePdfThumbnail(filePath, targetPath);
		else await device.convertImage({ sourcePath: filePath, targetPath, ...THUMBNAIL_OPTIONS });
		return targetPath;
	} catch {
		return null;
	}
}

/** Returns a document of existing pages, whose files the library copies or takes over. */
export async function createImageContent(job: PdfJob, pages: Page[]): Promise<NewContent> {
	const [{ index, filePath }] = pages;
	return {
		kind: "images",
		pageCount: pages.length,
		pages: pages.map(({ id }) => ({ pageId: id })),
		// The library reuses the thumbnail of a first page.
		thumbnailSourcePath:
			index === 0 ? null : await tryWriteThumbnail(job, { kind: "image", filePath }),
	};
}

/** `fallback` takes the place of the new file if a power cut destroys that. */
export async function createPdfContent(
	job: PdfJob,
	content: PdfContent,
	fallback?: PageSource,
): Promise<NewContent> {
	const { device, text } = job;
	const path = await writePdf(job, content);
	const [firstPage] = content.pages;
	const startsWithImage = firstPage.kind === "image" && !firstPage.quarterTurns;
	const [sha256, thumbnailSourcePath] = await Promise.all([
		device.fileSystem.hashFile(path, "sha256"),
		tryWriteThumbnail(job, startsWithImage ? firstPage : { kind: "pdf", filePath: path }),
	]);
	const textSources = content.pages.map((page) => ({
		sha256: page.sha256,
		pageIndex: page.kind === "pdf" ? page.pageIndex : 0,
	}));
	await text.reusePageTexts(sha256, textSources);
	const pages = [{ ...describePdfFile(path), fallback }];
	return { kind: "pdf", pageCount: content.pages.length, pages, thumbnailSourcePath };
}

export function commitChanges(job: PdfJob, changes: DocumentChanges): Promise<UndoHandle> {
	const { library, task } = job;
	task.startPhase("saving", 1);
	return library.writer.applyChanges(changes, {
		adoptSources: true,
		signal: task.signal,
		onProgress: (completedUnits, totalUnits) => task.updateProgress(completedUnits, totalUnits),
	});
}
