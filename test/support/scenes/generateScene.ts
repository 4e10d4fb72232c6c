import sharp from "sharp";
import type { RgbaImage } from "@/services/scan/detection/planes";
import { getRectangleCorners, type Quad } from "@/services/scan/geometry";
import type { Size } from "@/utils/size";
import { createCamera } from "./camera";
import {
	drawCentralObject,
	drawDeskObjects,
	drawFurniture,
	drawHand,
	drawNeighboringSheet,
	drawOccluders,
} from "./clutter";
import { type Color, pickBrown, pickGray } from "./colors";
import { createPageBox, DOCUMENT_TYPES } from "./documents";
import { type Box, Drawing, getBoxCorners } from "./drawing";
import { drawFullPage, drawScreenshot } from "./fullPages";
import { applyLighting } from "./lighting";
import { Random } from "./random";
import { renderSurface } from "./surfaces";

type DocumentKind = keyof typeof DOCUMENT_TYPES;
export type SceneKind =
	DocumentKind | "backdrop" | "emptyDesk" | "flatbedScan" | "closeUp" | "screenshot";

export interface Scene {
	kind: SceneKind;
	image: RgbaImage;
	/** Null where nothing may be cropped. Corners of a page that is partly out of frame lie outside. */
	corners: Quad | null;
}

/** A kind's frequency in this list is its frequency among the scenes. */
const SCENE_KINDS: SceneKind[] = [
	"sheet",
	"sheet",
	"sheet",
	"sheet",
	"stack",
	"stack",
	"receipt",
	"receipt",
	"card",
	"card",
	"notebook",
	"notebook",
	"book",
	"book",
	"spread",
	"emptyDesk",
	"emptyDesk",
	"emptyDesk",
	"flatbedScan",
	"closeUp",
	"closeUp",
	"screenshot",
];

const NOISELESS_KINDS: SceneKind[] = ["flatbedScan", "screenshot", "backdrop"];

/** One page of an open book is the subject only if the photo is framed closely on it. */
function isBoundPage(kind: SceneKind): boolean {
	return kind === "book" || kind === "notebook";
}

function pickSize(random: Random, longSide: number, isLandscape: boolean): Size {
	const shortSide = Math.round(longSide * random.pickItem([3 / 4, 3 / 4, 9 / 16, 9 / 16, 9 / 20]));
	return isLandscape
		? { width: longSide, height: shortSide }
		: { width: shortSide, height: longSide };
}

function projectCorners(desk: Drawing, page: Box): Quad {
	const [topLeft, topRight, bottomRight, bottomLeft] = getBoxCorners(page).map(desk.transform);
	return [topLeft, topRight, bottomRight, bottomLeft];
}

function drawDocumentScene(
	random: Random,
	photo: Drawing,
	size: Size,
	kind: DocumentKind,
	paper: Color,
): Quad {
	const page = createPageBox(random.pickItem(DOCUMENT_TYPES[kind].heights));
	const minFill = isBoundPage(kind) ? 0.65 : 0.42;
	const fill = random.getBoolean(0.1)
		? random.getFloat(1, 1.12)
		: random.getFloat(random.pickItem([minFill, 0.8]), 0.995);
	const desk = photo.createTransformedView(createCamera(random, size, page, fill));
	drawFurniture(random, desk, page);
	if (random.getBoolean(0.15)) drawNeighboringSheet(random, desk, page);
	drawDeskObjects(random, desk, page);
	DOCUMENT_TYPES[kind].draw(random, desk, page, paper);
	if (random.getBoolean(kind === "stack" ? 0.4 : 0.12)) drawOccluders(random, desk, page);
	if (random.getBoolean(0.18)) drawHand(random, desk, page);
	return projectCorners(desk, page);
}

/** An evenly lit page on a plain backdrop, which is as free of noise as a screenshot. */
function drawBackdropScene(random: Random, photo: Drawing, size: Size, paper: Color): Quad {
	const { heights, draw } = random.pickItem([
		DOCUMENT_TYPES.sheet,
		DOCUMENT_TYPES.sheet,
		DOCUMENT_TYPES.receipt,
	]);
	const page = createPageBox(random.pickItem(heights));
	const desk = photo.createTransformedView(
		createCamera(random, size, page, random.getFloat(0.55, 1.1)),
	);
	photo.fillPolygon(
		[...getRectangleCorners(size)],
		random.pickItem([pickBrown(random), pickGray(random, 10, 200), pickGray(random, 190, 230)]),
	);
	if (random.getBoolean(0.12)) desk.fillBox(page, paper);
	else draw(random, desk, page, paper);
	return projectCorners(desk, page);
}

function drawEmptyDesk(random: Random, photo: Drawing, size: Size): void {
	const area = createPageBox(1);
	const desk = photo.createTransformedView(
		createCamera(random, size, area, random.getFloat(0.4, 1)),
	);
	drawFurniture(random, desk, area);
	drawDeskObjects(random, desk, area);
	if (random.getBoolean(0.5)) drawCentralObject(random, desk);
}

/** Adds the halos of a phone's sharpening and the color noise of its compression. */
async function applyCameraProcessing(
	random: Random,
	{ data, width, height }: RgbaImage,
): Promise<RgbaImage> {
	const amount = random.pickItem([0, 0.3, 0.8]);
	const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
		.removeAlpha()
		.convolve({
			width: 3,
			height: 3,
			kernel: [-amount, 0, -amount, 0, 4 + 4 * amount, 0, -amount, 0, -amount],
			scale: 4,
		})
		.jpeg({
			quality: random.getInteger(88, 100),
			chromaSubsampling: random.pickItem(["4:4:4", "4:4:4", "4:2:0"]),
		})
		.toBuffer();
	return { data: await sharp(jpeg).ensureAlpha().raw().toBuffer(), width, height };
}

/** Renders the scene of `seed`. Its layout does not depend on `longSide`, which is in pixels. */
export async function generateScene(
	seed: number,
	longSide: number,
	kind: SceneKind = SCENE_KINDS[seed % SCENE_KINDS.length],
): Promise<Scene> {
	const random = new Random(seed);
	const isLandscape = !isBoundPage(kind) && random.getBoolean(kind === "spread" ? 0.7 : 0.25);
	const size = pickSize(random, longSide, isLandscape);
	const paper = pickGray(random, 205, 245);
	const photo = new Drawing((point) => point);
	let corners: Quad | null = null;
	if (kind === "emptyDesk") drawEmptyDesk(random, photo, size);
	else if (kind === "screenshot") drawScreenshot(random, photo, size);
	else if (kind === "flatbedScan") drawFullPage(random, photo, size, pickGray(random, 240, 265), 1);
	else if (kind === "closeUp") drawFullPage(random, photo, size, paper, random.getFloat(1, 1.35));
	else if (kind === "backdrop") corners = drawBackdropScene(random, photo, size, paper);
	else corners = drawDocumentScene(random, photo, size, kind, paper);

	const svg = `<svg width="${size.width}" height="${size.height}">${photo.elements.join("")}</svg>`;
	const data = await sharp(renderSurface(random, size, paper), { raw: { ...size, channels: 3 } })
		.composite([{ input: Buffer.from(svg) }])
		.raw()
		.toBuffer();
	if (NOISELESS_KINDS.includes(kind)) return { kind, image: { data, ...size }, corners };

	const lensBlur = Math.max(0.3, longSide * random.getFloat(0.0005, 0.002));
	const blurred = await sharp(data, { raw: { ...size, channels: 4 } })
		.blur({ sigma: lensBlur, minAmplitude: 0.02 })
		.raw()
		.toBuffer();
	const image = { data: blurred, ...size };
	if (random.getBoolean(0.95)) applyLighting(random, image);
	return { kind, image: await applyCameraProcessing(random, image), corners };
}
