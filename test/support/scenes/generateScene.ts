import sharp from "sharp";
import type { RgbaImage } from "@/services/scan/detection/planes";
import { getRectangleCorners, type Quad } from "@/services/scan/geometry";
import type { Size } from "@/utils/size";
import { createCamera } from "./camera";
import {
	drawCentralObject,
	drawDeskObjects,
	drawFurniture,
	drawKeyboard,
	drawNeighboringSheet,
	drawOccluders,
	drawUnderlyingWriting,
} from "./clutter";
import { type Color, pickBrown, pickGray } from "./colors";
import { createPageBox, DOCUMENT_TYPES } from "./documents";
import { type Box, createPlacement, Drawing, getBoxCorners } from "./drawing";
import { drawFullPage, drawScreenshot } from "./fullPages";
import { drawHoldingHand, drawThumb } from "./hands";
import { applyLighting } from "./lighting";
import { Random } from "./random";
import {
	type DocumentKind,
	isBoundPage,
	pickDocumentKind,
	SCENE_KINDS,
	type SceneKind,
	type Situation,
} from "./sceneKinds";
import { renderSurface } from "./surfaces";

export interface Scene {
	kind: SceneKind;
	image: RgbaImage;
	/** Null where nothing may be cropped. Corners of a page that is partly out of frame lie outside. */
	corners: Quad | null;
}

const NOISELESS_KINDS: SceneKind[] = ["flatbedScan", "screenshot", "backdrop"];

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

/** Returns the fraction of the photo's tighter dimension that the page spans. */
function pickFill(random: Random, kind: DocumentKind | Situation): number {
	if (kind === "outOfFrame") return random.getFloat(1.03, 1.4);
	if (kind === "inHand" || kind === "onWriting") return random.getFloat(0.45, 0.95);
	if (random.getBoolean(0.1)) return random.getFloat(1, 1.12);
	const minFill = isBoundPage(kind) ? 0.65 : 0.42;
	return random.getFloat(random.pickItem([minFill, minFill, 0.8]), 0.995);
}

function drawDocumentScene(
	random: Random,
	photo: Drawing,
	size: Size,
	kind: DocumentKind | Situation,
	paper: Color,
): Quad {
	const documentKind = pickDocumentKind(random, kind);
	const { heights, draw } = DOCUMENT_TYPES[documentKind];
	const stretch = random.getBoolean(0.25) ? 1 + random.getDeviation(0.2) : 1;
	const page = createPageBox(random.pickItem(heights) * stretch);
	const desk = photo.createTransformedView(
		createCamera(random, size, page, pickFill(random, kind)),
	);
	drawFurniture(random, desk, page);
	if (documentKind === "card" && kind !== "onLightDesk" && random.getBoolean(0.2)) {
		const origin = { x: random.getDeviation(1), y: random.getDeviation(1) };
		drawKeyboard(
			random,
			desk.createTransformedView(createPlacement(origin, random.getDeviation(0.5), 1.7)),
		);
	}
	if (kind === "onWriting") drawUnderlyingWriting(random, desk, page, paper);
	if (random.getBoolean(0.15)) drawNeighboringSheet(random, desk, page);
	drawDeskObjects(random, desk, page);
	if (kind === "inHand") {
		drawHoldingHand(random, desk, page, () => draw(random, desk, page, paper));
	} else {
		draw(random, desk, page, paper);
		if (random.getBoolean(kind === "stack" ? 0.4 : 0.1)) drawOccluders(random, desk, page);
		if (random.getBoolean(0.15)) drawThumb(random, desk, page);
	}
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

/**
 * Renders the scene of `seed`. Its layout does not depend on `longSide`, which is in pixels. With
 * `isDownscaled`, it resembles a small copy of a large photo, in which noise has averaged out.
 */
export async function generateScene(
	seed: number,
	longSide: number,
	kind: SceneKind = SCENE_KINDS[seed % SCENE_KINDS.length],
	isDownscaled = false,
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
	const surface = renderSurface(random, size, paper, kind === "onLightDesk");
	const data = await sharp(surface, { raw: { ...size, channels: 3 } })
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
	if (random.getBoolean(0.95)) applyLighting(random, image, isDownscaled ? 0.8 : 2.2);
	return {
		kind,
		image: isDownscaled ? image : await applyCameraProcessing(random, image),
		corners,
	};
}
