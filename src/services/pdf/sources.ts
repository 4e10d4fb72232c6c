import { isFileIntact } from "@/services/library/isFileIntact";
import { AppError } from "@/utils/AppError";
import { MAX_PDF_BYTES, MEGABYTE } from "@/utils/limits";
import { mapConcurrently } from "@/utils/mapConcurrently";
import type { SourcePdf } from "./reading/types";
import type { OutputPage, PdfJob, SourceDocument } from "./types";

const BYTES_PER_READ = 2 * MEGABYTE;

export function assertWithinPdfLimit(sizeBytes: number): void {
	if (sizeBytes <= MAX_PDF_BYTES) return;
	throw new AppError("pdf.errors.tooLarge", `sizeBytes ${sizeBytes} exceeds MAX_PDF_BYTES`, {
		values: { megabytes: Math.ceil(sizeBytes / MEGABYTE), maxMegabytes: MAX_PDF_BYTES / MEGABYTE },
	});
}

/** Returns the documents that exist, in the order of `ids`. */
export async function findDocuments(job: PdfJob, ids: string[]): Promise<SourceDocument[]> {
	const { queries } = job.library;
	const documents: SourceDocument[] = [];
	for (const id of ids) {
		// Both reads enter the database queue together, so no edit or restore commits between them.
		const [document, storedFiles] = await Promise.all([
			queries.getDocument(id),
			queries.listStoredFiles(id),
		]);
		await job.task.runCheckpoint();
		if (!document || storedFiles.length === 0) continue;
		const filesByPath = new Map(storedFiles.map((file) => [file.path, file]));
		const files = document.pages.flatMap(({ filePath }) => filesByPath.get(filePath) ?? []);
		documents.push({ ...document, files });
	}
	return documents;
}

export async function readDocuments(job: PdfJob, ids: string[]): Promise<SourceDocument[]> {
	const documents = await findDocuments(job, ids);
	if (documents.length === ids.length) return documents;
	throw new AppError("library.errors.documentNotFound", "One of ids has no document");
}

export function isDocumentIntact(job: PdfJob, { files }: SourceDocument): Promise<boolean> {
	return job.workspace.memoize(`intact ${files.map(({ path }) => path)}`, async () => {
		const results = await mapConcurrently(files, async (file) => {
			await job.task.runCheckpoint();
			return isFileIntact(job.device.fileSystem, [file], file.path);
		});
		return !results.includes(false);
	});
}

export async function assertDocumentIntact(job: PdfJob, document: SourceDocument): Promise<void> {
	if (await isDocumentIntact(job, document)) return;
	throw new AppError("pdf.errors.damaged", "A page file is missing or differs from its checksum", {
		values: { name: document.name },
	});
}

async function readPdfBytes(job: PdfJob, { files: [file] }: SourceDocument): Promise<Uint8Array> {
	const bytes = new Uint8Array(file.sizeBytes);
	// Android would hold a whole file in the small Java heap.
	for (let offset = 0; offset < bytes.length; offset += BYTES_PER_READ) {
		bytes.set(await job.device.fileSystem.readRange(file.path, offset, BYTES_PER_READ), offset);
		await job.task.runCheckpoint();
	}
	return bytes;
}

async function parseDocument(job: PdfJob, document: SourceDocument): Promise<SourcePdf> {
	const values = { name: document.name, documentId: document.id };

	function rejectAsUnreadable(cause: unknown): never {
		if (cause instanceof AppError) throw cause;
		throw new AppError("pdf.errors.unreadable", "Cannot parse the PDF", { cause, values });
	}

	const { parsePdf } = await import("./engine");
	const bytes = await readPdfBytes(job, document);
	const password = job.workspace.passwords.get(document.id) ?? "";
	const pdf = await parsePdf(bytes, password, job.task).catch(rejectAsUnreadable);
	if (!pdf) {
		throw new AppError("pdf.errors.passwordRequired", "password is missing or wrong", { values });
	}
	// The system's reader has repaired the file, and rewriting it would lose pages.
	if (pdf.pages.length < document.pageCount) {
		rejectAsUnreadable(new Error(`Found ${pdf.pages.length} of ${document.pageCount} pages`));
	}
	return pdf;
}

/** Rejects with `pdf.errors.passwordRequired` until the workspace has the right password. */
export function openPdf(job: PdfJob, document: SourceDocument): Promise<SourcePdf> {
	return job.workspace.memoize(`pdf ${document.files[0].path}`, async () => {
		job.task.startPhase("opening", document.sizeBytes);
		// A native thread hashes the file during the parsing. Damage is reported before a parse error.
		const verification = assertDocumentIntact(job, document);
		const parsing = parseDocument(job, document);
		await Promise.allSettled([verification, parsing]);
		await verification;
		return parsing;
	});
}

export async function listPages(job: PdfJob, document: SourceDocument): Promise<OutputPage[]> {
	const { kind, pages, files } = document;
	if (kind === "pdf") {
		const pdf = await openPdf(job, document);
		return pdf.pages.map((_, pageIndex) => ({ kind, pdf, pageIndex, sha256: files[0].sha256 }));
	}
	await assertDocumentIntact(job, document);
	return pages.map(({ filePath, mimeType }, index) => ({
		kind: "image",
		filePath,
		mimeType,
		sha256: files[index].sha256,
	}));
}
