import sharp from "sharp";
import { renderPage } from "@/services/scan/imaging/renderPage";
import type { PageLook, PageOutput, RenderedPage } from "@/services/scan/imaging/types";
import { loadNodeSkia } from "../../../dev/scripts/loadNodeSkia";
import { A4_MILLIMETERS, type PageScene, photographPage } from "../../support/photographPage";

/** A rectangle in millimetres on an A4 page. */
export type Area = [x: number, y: number, width: number, height: number];

export const skia = await loadNodeSkia();

export const UNEDITED = { corners: null, rotation: 0, look: "original" } as const;

export const SENTENCES = Array.from({ length: 3 }, () => [
	"The tenant shall pay the rent before the first day of each month.",
	"Repairs to the roof and the heating are the duty of the owner.",
	"Either party may end this lease by giving notice in writing.",
	"Keys are returned to the office at 14 Bridge Street.",
]).flat();

export function drawRectangle([x, y, width, height]: Area, color: string) {
	return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${color}"/>`;
}

export function createPlainImage(width: number, height: number, background = "white") {
	return sharp({ create: { width, height, channels: 4, background } });
}

// Photos and pages are slow to make, and several tests share each.
const resultsByKey = new Map();

function getCachedResult<Result>(inputs: unknown[], createResult: () => Result): Result {
	const key = JSON.stringify(inputs);
	if (!resultsByKey.has(key)) resultsByKey.set(key, createResult());
	return resultsByKey.get(key);
}

export function getScenePhoto(scene: PageScene) {
	return getCachedResult([scene], () => photographPage(scene));
}

export function scanScene(scene: PageScene, look: PageLook, output: PageOutput = "standard") {
	return getCachedResult([scene, look, output], async () => {
		const { bytes, corners } = await getScenePhoto(scene);
		return renderPage(skia, bytes, { corners, rotation: 0, look }, output);
	});
}

/** Returns the mean of each channel in `area`, and the values of the green channel. */
export async function measureArea(page: RenderedPage, [x, y, width, height]: Area) {
	const scaleX = page.width / A4_MILLIMETERS.width;
	const scaleY = page.height / A4_MILLIMETERS.height;
	const crop = sharp(page.bytes).extract({
		left: Math.round(x * scaleX),
		top: Math.round(y * scaleY),
		width: Math.ceil(width * scaleX),
		height: Math.ceil(height * scaleY),
	});
	const pixels = await crop.raw().toBuffer();
	const sums = [0, 0, 0];
	const levels = new Uint8Array(pixels.length / 3);
	let minLevel = 255;
	for (let pixel = 0; pixel < levels.length; pixel++) {
		for (let channel = 0; channel < 3; channel++) sums[channel] += pixels[3 * pixel + channel];
		levels[pixel] = pixels[3 * pixel + 1];
		minLevel = Math.min(minLevel, levels[pixel]);
	}
	return { color: sums.map((sum) => sum / levels.length), levels, minLevel };
}

/** Returns the largest channel difference between the mean colour of `area` and `expected`. */
export async function getColorError(page: RenderedPage, area: Area, expected: number[]) {
	const { color } = await measureArea(page, area);
	return Math.max(...color.map((level, channel) => Math.abs(level - expected[channel])));
}
