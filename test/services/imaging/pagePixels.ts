import sharp from "sharp";
import { renderPage } from "@/services/scan/imaging/renderPage";
import type { PageLook, PageOutput, RenderedPage } from "@/services/scan/imaging/types";
import { loadNodeSkia } from "../../../dev/scripts/loadNodeSkia";
import { A4_MILLIMETERS, type PageScene, photographPage } from "../../support/photographPage";

/** A rectangle in millimetres on an A4 page. */
export type Area = [x: number, y: number, width: number, height: number];

export const skia = await loadNodeSkia();

export const UNEDITED = { corners: null, rotation: 0, look: "original" } as const;

export function drawRectangle([x, y, width, height]: Area, color: string) {
	return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${color}"/>`;
}

export function createPlainImage(width: number, height: number, background = "white") {
	return sharp({ create: { width, height, channels: 4, background } });
}

// Generating a photo is slow, and the tests of each look share their scenes.
const photosBySceneJson = new Map();

async function getScenePhoto(scene: PageScene) {
	const sceneJson = JSON.stringify(scene);
	const photo = photosBySceneJson.get(sceneJson) ?? (await photographPage(scene));
	photosBySceneJson.set(sceneJson, photo);
	return photo;
}

export async function scanScene(scene: PageScene, look: PageLook, output: PageOutput = "standard") {
	const { bytes, corners } = await getScenePhoto(scene);
	return renderPage(skia, bytes, { corners, rotation: 0, look }, output);
}

/** Returns the mean of each channel in `area`, and the lowest value of the green channel. */
export async function measureArea(page: RenderedPage, [x, y, width, height]: Area) {
	const scaleX = page.width / A4_MILLIMETERS.width;
	const scaleY = page.height / A4_MILLIMETERS.height;
	const crop = sharp(page.bytes).extract({
		left: Math.round(x * scaleX),
		top: Math.round(y * scaleY),
		width: Math.ceil(width * scaleX),
		height: Math.ceil(height * scaleY),
	});
	const { channels } = await sharp(await crop.png().toBuffer()).stats();
	return { color: channels.map(({ mean }) => mean), minLevel: channels[1].min };
}

/** Returns the largest channel difference between the mean colour of `area` and `expected`. */
export async function getColorError(page: RenderedPage, area: Area, expected: number[]) {
	const { color } = await measureArea(page, area);
	return Math.max(...color.map((level, channel) => Math.abs(level - expected[channel])));
}
