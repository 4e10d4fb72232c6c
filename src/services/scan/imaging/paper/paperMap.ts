import type { BlendMode, SkImage } from "@shopify/react-native-skia";
import type { Size } from "@/utils/size";
import type { RgbaImage } from "../../detection/planes";
import { scaleImage } from "../resampling";
import { getImageSize, type SkiaScope } from "../SkiaScope";
import { fillHoles } from "./fillHoles";
import { findPaper } from "./findPaper";

/** Small, opaque images that each cover the whole page. */
export interface PaperMap {
	/** The page without its strokes, with its shadows and colour cast. */
	background: SkImage;
	/** The paper's estimated colour under pictures and filled areas, and black elsewhere. */
	coveredPaper: SkImage;
	/** White on bare paper, and black on pictures and filled areas. */
	mask: SkImage;
	isColored: boolean;
}

/** Blending an image with itself at each of these offsets in turn covers an 8x8 window. */
const WINDOW_OFFSETS = [1, 2, -4].flatMap((distance) => [
	{ x: distance, y: 0 },
	{ x: 0, y: distance },
]);
const CELL_SIZE = 4;

/** Skia's dilate and erode image filters take five times as long on a raster surface. */
function blendWindow(scope: SkiaScope, image: SkImage, mode: BlendMode, sign: 1 | -1): SkImage {
	const paint = scope.createPaint(mode);
	let result = image;
	for (const { x, y } of WINDOW_OFFSETS) {
		const input = result;
		result = scope.drawImage(getImageSize(image), (canvas) => {
			canvas.drawImage(input, 0, 0);
			canvas.drawImage(input, sign * x, sign * y, paint);
		});
		if (input !== image) scope.releaseObject(input);
	}
	return result;
}

/** A morphological closing: it erases thin, dark strokes and leaves a shadow's edge in position. */
export function eraseStrokes(scope: SkiaScope, page: SkImage): SkImage {
	const { Lighten, Darken } = scope.api.BlendMode;
	return blendWindow(scope, blendWindow(scope, page, Lighten, 1), Darken, -1);
}

export function readCells(scope: SkiaScope, background: SkImage): RgbaImage {
	return scope.readPixels(scaleImage(scope, background, 1 / CELL_SIZE));
}

function createMaskImage(scope: SkiaScope, mask: Uint8Array, size: Size): SkImage {
	const data = new Uint8Array(mask.length * 4).fill(255);
	for (let cell = 0; cell < mask.length; cell++) {
		if (!mask[cell]) data.fill(0, cell * 4, cell * 4 + 3);
	}
	return scope.createImage({ ...size, data });
}

/** Estimates the light on `page`, a small flattened copy. Returns null if it shows no paper. */
export function createPaperMap(scope: SkiaScope, page: SkImage): PaperMap | null {
	const background = eraseStrokes(scope, page);
	const cells = readCells(scope, background);
	const paper = findPaper(cells);
	if (!paper) return null;

	const mask = createMaskImage(scope, paper.mask, cells);
	const coveredPaper = scope.drawImage(cells, (canvas) => {
		const { Skia, BlendMode } = scope.api;
		const filledCells = scope.createImage(fillHoles(cells, paper.mask));
		canvas.drawImage(mask, 0, 0);
		canvas.drawColor(Skia.Color("white"), BlendMode.Difference);
		canvas.drawImage(filledCells, 0, 0, scope.createPaint(BlendMode.Modulate));
	});
	return { background, coveredPaper, mask, isColored: paper.isColored };
}
