import { fitImages } from "@/services/pdf/shrinking/fitImages";
import { assertDocumentIntact } from "@/services/pdf/sources";
import type { PdfJob } from "@/services/pdf/types";
import { getChunksSize } from "@/services/pdf/writing/chunks";
import { hasErrorCode } from "@/utils/AppError";
import { type FilePlan, planFiles } from "./planFiles";
import { prepareOriginal } from "./preparePdf";
import type { PreparedFile, PreparedShare, ShareRequest, ShrinkableFile } from "./types";

/** The dictionary of a replaced image can be this much longer than that of its original. */
const DICTIONARY_RESERVE_BYTES = 64;
const REWRITE_ERROR_CODES = [
	"pdf.errors.passwordRequired",
	"pdf.errors.unreadable",
	"pdf.errors.malformedPage",
] as const;

interface ShareEntry {
	plan: FilePlan;
	fullSizeFile: PreparedFile;
	/** Undefined while the file is an import that goes out unchanged. */
	rewrite?: ShrinkableFile;
}

function getTotalSize(files: PreparedFile[]): number {
	return files.reduce((total, { chunks }) => total + getChunksSize(chunks), 0);
}

/** Several files report their count as progress, and a single one its own phases. */
async function mapFiles<Item, Result>(
	job: PdfJob,
	items: Item[],
	mapItem: (fileJob: PdfJob, item: Item) => Promise<Result>,
): Promise<Result[]> {
	const fileJob = items.length === 1 ? job : { ...job, task: job.task.createSubtask() };
	const results: Result[] = [];
	job.task.startPhase("preparing", items.length);
	for (const item of items) {
		results.push(await mapItem(fileJob, item));
		await job.task.runCheckpoint(1);
	}
	return results;
}

async function prepareEntry(job: PdfJob, plan: FilePlan): Promise<ShareEntry> {
	if (plan.original) {
		await assertDocumentIntact(job, plan.original);
		return { plan, fullSizeFile: prepareOriginal(plan.original) };
	}
	const rewrite = await plan.prepareFile(job);
	return { plan, fullSizeFile: rewrite.file, rewrite };
}

async function addRewrite(job: PdfJob, entry: ShareEntry): Promise<ShareEntry> {
	return { ...entry, rewrite: await entry.plan.prepareFile(job) };
}

/** Skips an import that has no pictures, has a signature or a password, or cannot be parsed. */
async function addHarmlessRewrite(job: PdfJob, entry: ShareEntry): Promise<ShareEntry> {
	if (entry.rewrite) return entry;
	try {
		const rewrite = await entry.plan.prepareFile(job);
		const { losesPassword, losesSignature } = rewrite.file;
		if (losesPassword || losesSignature || rewrite.listImages().length === 0) return entry;
		return { ...entry, rewrite };
	} catch (error) {
		if (REWRITE_ERROR_CODES.some((code) => hasErrorCode(error, code))) return entry;
		throw error;
	}
}

async function shrinkEntries(
	job: PdfJob,
	entries: ShareEntry[],
	limitBytes: number,
): Promise<PreparedFile[]> {
	const images = entries.flatMap(({ rewrite }) => rewrite?.listImages() ?? []);
	const unshrunkFiles = entries.map(({ rewrite, fullSizeFile }) => rewrite?.file ?? fullSizeFile);
	const reservedBytes = images.length * DICTIONARY_RESERVE_BYTES;
	await fitImages(job, images, getTotalSize(unshrunkFiles) + reservedBytes - limitBytes);

	const files: PreparedFile[] = [];
	for (const { rewrite, fullSizeFile } of entries) {
		const shrunkFile = (await rewrite?.getShrunkFile()) ?? fullSizeFile;
		const isSmaller = getChunksSize(shrunkFile.chunks) < getChunksSize(fullSizeFile.chunks);
		files.push(isSmaller ? shrunkFile : fullSizeFile);
	}
	return files;
}

async function fitFiles(
	job: PdfJob,
	plans: FilePlan[],
	limitBytes: number,
): Promise<PreparedFile[]> {
	const entries = await mapFiles(job, plans, prepareEntry);
	const fullSizeFiles = entries.map(({ fullSizeFile }) => fullSizeFile);
	if (getTotalSize(fullSizeFiles) < limitBytes) return fullSizeFiles;

	const harmlessEntries = await mapFiles(job, entries, addHarmlessRewrite);
	const keptFiles = harmlessEntries.flatMap((entry) => (entry.rewrite ? [] : entry.fullSizeFile));
	if (getTotalSize(keptFiles) < limitBytes) {
		const files = await shrinkEntries(job, harmlessEntries, limitBytes);
		if (keptFiles.length === 0 || getTotalSize(files) < limitBytes) return files;
	}
	return shrinkEntries(job, await mapFiles(job, entries, addRewrite), limitBytes);
}

/** Works out the files of a share and their exact size. It writes only the shrunk pictures. */
export async function prepareShare(job: PdfJob, request: ShareRequest): Promise<PreparedShare> {
	const { limitBytes = Number.POSITIVE_INFINITY } = request;
	const files = await fitFiles(job, await planFiles(job, request), limitBytes);
	const sizeBytes = getTotalSize(files);
	return { files, sizeBytes, isWithinLimit: sizeBytes < limitBytes };
}
