import { Semaphore } from "async-mutex";
import { assertFreeSpace } from "@/services/library/freeSpace";
import { mapConcurrently } from "@/utils/mapConcurrently";
import type { Size } from "@/utils/size";
import { sumSizes } from "@/utils/sumSizes";
import type { PdfJob } from "../types";
import { type FileChunk, getFileChunk } from "../writing/chunks";

/**
 * The limit is on the short side, so that a long receipt stays as legible as a sheet. The last level
 * is A4 at 100 dpi, below which small print cannot be read.
 */
export const QUALITY_LEVELS = [
	{ shortSide: 4000, quality: 0.85 },
	{ shortSide: 3000, quality: 0.8 },
	{ shortSide: 2480, quality: 0.75 },
	{ shortSide: 2200, quality: 0.7 },
	{ shortSide: 1900, quality: 0.65 },
	{ shortSide: 1654, quality: 0.6 },
	{ shortSide: 1520, quality: 0.55 },
	{ shortSide: 1380, quality: 0.52 },
	{ shortSide: 1240, quality: 0.5 },
	{ shortSide: 1130, quality: 0.47 },
	{ shortSide: 1030, quality: 0.44 },
	{ shortSide: 930, quality: 0.4 },
	{ shortSide: 827, quality: 0.35 },
];
const LAST_LEVEL = QUALITY_LEVELS.length - 1;
const MAX_SAMPLE_COUNT = 3;
const MIN_SAMPLE_STEP = 4;
/** Pictures are converted side by side up to the memory that one camera photo takes. */
const MAX_CONCURRENT_MEGAPIXELS = 12;
/** Above this share of the budget, the visible gain is not worth another conversion. */
const SUFFICIENT_BUDGET_SHARE = 0.93;
const MIN_SHRINKABLE_BYTES = 8 * 1024;

export interface ShrinkableImage {
	size: Size;
	sizeBytes: number;
	/** Returns a file that `convertImage` reads. */
	getSourcePath(): Promise<string>;
	/** Puts a smaller JPEG in the place of the image. */
	replaceWith(jpeg: FileChunk): Promise<void> | void;
}

function getScale({ width, height }: Size, level: number): number {
	return Math.min(1, QUALITY_LEVELS[level].shortSide / Math.min(width, height));
}

function countPixels({ size }: ShrinkableImage, level: number): number {
	return size.width * size.height * getScale(size, level) ** 2;
}

/** Returns undefined when the original is no larger, or the phone cannot decode it. */
async function shrinkImage(
	{ device, workspace, task }: PdfJob,
	image: ShrinkableImage,
	level: number,
): Promise<FileChunk | undefined> {
	const { size } = image;
	const maxSide = Math.round(Math.max(size.width, size.height) * getScale(size, level));
	await task.runCheckpoint();
	try {
		const sourcePath = await image.getSourcePath();
		const jpeg = await workspace.memoize(`level ${level} ${sourcePath}`, async () => {
			const targetPath = workspace.createPath("jpg");
			await device.convertImage({
				sourcePath,
				targetPath,
				maxSide,
				quality: QUALITY_LEVELS[level].quality,
			});
			return getFileChunk(device.fileSystem, targetPath);
		});
		return jpeg.sizeBytes < image.sizeBytes ? jpeg : undefined;
	} catch {
		await assertFreeSpace(device.fileSystem);
		return undefined;
	}
}

/** Returns the best level at which a sample of `images` predicts that all fit. */
async function estimateLevel(
	job: PdfJob,
	images: ShrinkableImage[],
	budgetBytes: number,
): Promise<number> {
	const step = Math.max(MIN_SAMPLE_STEP, Math.ceil(images.length / MAX_SAMPLE_COUNT));
	const samples = images.filter(
		(_, index) => index % step === Math.floor(Math.min(step, images.length) / 2),
	);
	let low = 0;
	let high = LAST_LEVEL;
	while (low < high) {
		const level = Math.floor((low + high) / 2);
		let sampleBytes = 0;
		let samplePixels = 0;
		for (const sample of samples) {
			sampleBytes += ((await shrinkImage(job, sample, level)) ?? sample).sizeBytes;
			samplePixels += countPixels(sample, level);
		}
		const pixelCount = images.reduce((total, image) => total + countPixels(image, level), 0);
		if ((pixelCount * sampleBytes) / samplePixels <= budgetBytes) high = level;
		else low = level + 1;
	}
	return low;
}

/**
 * Replaces images with JPEGs of the best quality that saves `excessBytes`, or with the smallest
 * legible ones when nothing does.
 */
export async function fitImages(
	job: PdfJob,
	allImages: ShrinkableImage[],
	excessBytes: number,
): Promise<void> {
	const images = allImages.filter(
		({ size, sizeBytes }) => sizeBytes >= MIN_SHRINKABLE_BYTES && size.width > 0 && size.height > 0,
	);
	const jpegs = new Map<ShrinkableImage, FileChunk | undefined>();
	let totalBytes = sumSizes(images);
	const budgetBytes = totalBytes - excessBytes;

	/** Returns false, and changes nothing, when the total would exceed `maxTotalBytes`. */
	async function applyLevel(
		image: ShrinkableImage,
		level: number,
		maxTotalBytes: number,
	): Promise<boolean> {
		const jpeg = await shrinkImage(job, image, level);
		const addedBytes = (jpeg ?? image).sizeBytes - (jpegs.get(image) ?? image).sizeBytes;
		if (totalBytes + addedBytes > maxTotalBytes) return false;
		jpegs.set(image, jpeg);
		totalBytes += addedBytes;
		return true;
	}

	async function lowerQuality(firstLevel: number): Promise<void> {
		for (let level = firstLevel; level <= LAST_LEVEL; level++) {
			for (const image of images) {
				if (totalBytes <= budgetBytes) return;
				await applyLevel(image, level, totalBytes);
			}
		}
	}

	async function raiseQuality(firstLevel: number): Promise<void> {
		for (let level = firstLevel; level >= 0; level--) {
			for (const image of images) {
				if (totalBytes >= budgetBytes * SUFFICIENT_BUDGET_SHARE) return;
				if (!(await applyLevel(image, level, budgetBytes))) return;
			}
		}
	}

	function restoreOriginals(): void {
		for (const [image, jpeg = image] of jpegs) {
			const addedBytes = image.sizeBytes - jpeg.sizeBytes;
			if (totalBytes + addedBytes > budgetBytes) continue;
			jpegs.delete(image);
			totalBytes += addedBytes;
		}
	}

	// The last unit stands for the correction of the estimate.
	job.task.startPhase("shrinking", images.length + 1);
	const level = await estimateLevel(job, images, budgetBytes);
	const semaphore = new Semaphore(MAX_CONCURRENT_MEGAPIXELS);
	await mapConcurrently(images, async (image) => {
		const megapixels = Math.ceil((image.size.width * image.size.height) / 1e6);
		const weight = Math.min(MAX_CONCURRENT_MEGAPIXELS, megapixels);
		await semaphore.runExclusive(() => applyLevel(image, level, Number.POSITIVE_INFINITY), weight);
		await job.task.runCheckpoint(1);
	});
	if (totalBytes > budgetBytes) await lowerQuality(level + 1);
	else await raiseQuality(level - 1);
	restoreOriginals();
	for (const [image, jpeg] of jpegs) {
		if (jpeg) await image.replaceWith(jpeg);
		await job.task.runCheckpoint();
	}
}
