import type { BlendMode, SkImage } from "@shopify/react-native-skia";
import type { RgbaImage } from "../../detection/planes";
import { drawStretched, scaleImage } from "../resampling";
import { getImageSize, type SkiaScope } from "../SkiaScope";
import { findPaper } from "./findPaper";

export interface PaperMap {
	/** The page as the camera would have seen it blank, with its shadows and colour cast. */
	image: SkImage;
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
		if (input !== image) scope.release(input);
	}
	return result;
}

/** A morphological closing: it erases thin, dark strokes and leaves a shadow's edge in position. */
function eraseStrokes(scope: SkiaScope, page: SkImage): SkImage {
	const { Lighten, Darken } = scope.api.BlendMode;
	return blendWindow(scope, blendWindow(scope, page, Lighten, 1), Darken, -1);
}

/** Fills the transparent parts of `image` from ever smaller copies of it (push-pull). */
function fillHoles(scope: SkiaScope, image: SkImage): SkImage {
	const size = getImageSize(image);
	if (size.width === 1 && size.height === 1) {
		const pixels = scope.readPixels(image);
		pixels.data[3] = 255;
		return scope.createImage(pixels);
	}
	// Drawing twice raises partial opacity, which gives more weight to the nearest paper.
	const denser = scope.drawImage(size, (canvas) => {
		canvas.drawImage(image, 0, 0);
		canvas.drawImage(image, 0, 0);
	});
	const filled = fillHoles(scope, scaleImage(scope, denser, 0.5));
	return scope.drawImage(size, (canvas) => {
		drawStretched(scope, canvas, filled, size, scope.api.BlendMode.Src);
		canvas.drawImage(denser, 0, 0);
	});
}

function applyMask(pixels: RgbaImage, mask: Uint8Array): RgbaImage {
	const data = pixels.data.slice();
	for (let cell = 0; cell < mask.length; cell++) data[cell * 4 + 3] = mask[cell] * 255;
	return { ...pixels, data };
}

/** Estimates the light on `page`, a small flattened copy. Returns null if it shows no paper. */
export function createPaperMap(scope: SkiaScope, page: SkImage): PaperMap | null {
	const { DstOut, Lighten } = scope.api.BlendMode;
	const background = eraseStrokes(scope, page);
	const cells = scope.readPixels(scaleImage(scope, background, 1 / CELL_SIZE));
	const paper = findPaper(cells);
	if (!paper) return null;

	const visiblePaper = scope.createImage(applyMask(cells, paper.mask));
	const coveredPaper = scope.drawImage(cells, (canvas) => {
		canvas.drawImage(fillHoles(scope, visiblePaper), 0, 0);
		canvas.drawImage(visiblePaper, 0, 0, scope.createPaint(DstOut));
	});
	const size = getImageSize(page);
	const image = scope.drawImage(size, (canvas) => {
		canvas.drawImage(background, 0, 0);
		// A map that is nowhere darker than the background cannot overexpose a stroke.
		drawStretched(scope, canvas, coveredPaper, size, Lighten);
	});
	return { image, isColored: paper.isColored };
}
