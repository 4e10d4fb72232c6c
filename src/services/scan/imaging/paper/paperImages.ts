import type { SkImage } from "@shopify/react-native-skia";
import type { RgbaImage } from "../../detection/planes";
import { getLuma, IDENTITY_MIX, LUMA_WEIGHTS, setColorMatrix } from "../colorMatrix";
import { BLOCK_SIZE } from "../marks/blockGrid";
import { drawStretched, scaleImage } from "../resampling";
import { getImageSize, type SkiaScope } from "../SkiaScope";
import type { Paper } from "./analyzePaper";
import type { Tint } from "./tint";

interface ReducedSample {
	/** One pixel for each block. */
	page: SkImage;
	/** `page` without its strokes. */
	background: SkImage;
	/** `background` with one pixel for each cell of the paper's grid. */
	cells: RgbaImage;
}

/** In blocks. */
const CELL_SIZE = 3;
/** Blending an image with itself at each of these offsets in turn spans a 6x6 window. */
const WINDOW_OFFSETS = [2, -3].flatMap((distance) => [
	{ x: distance, y: 0 },
	{ x: 0, y: distance },
]);

/**
 * A morphological closing: it erases thin, dark strokes and leaves a shadow's edge in position.
 * Skia's dilate and erode image filters take several times as long on a raster surface.
 */
function eraseStrokes(scope: SkiaScope, page: SkImage): SkImage {
	const { Darken, Lighten, Src } = scope.api.BlendMode;
	const surface = scope.createSurface(getImageSize(page));
	const canvas = surface.getCanvas();
	canvas.drawImage(page, 0, 0, scope.createPaint(Src));
	for (const [mode, sign] of [
		[Lighten, 1],
		[Darken, -1],
	]) {
		const paint = scope.createPaint(mode);
		for (const { x, y } of WINDOW_OFFSETS) {
			const snapshot = scope.trackObject(surface.makeImageSnapshot());
			canvas.drawImage(snapshot, sign * x, sign * y, paint);
			scope.releaseObject(snapshot);
		}
	}
	return scope.finishSurface(surface);
}

export function reduceSample(scope: SkiaScope, sample: SkImage): ReducedSample {
	const page = scaleImage(scope, sample, 1 / BLOCK_SIZE);
	const background = eraseStrokes(scope, page);
	return {
		page,
		background,
		cells: scope.readPixels(scaleImage(scope, background, 1 / CELL_SIZE)),
	};
}

/** Draws the page as the camera would have seen it blank. `background` has no strokes. */
export function drawBlankPage(scope: SkiaScope, background: SkImage, paper: Paper): SkImage {
	const { Lighten, Src, SrcOver } = scope.api.BlendMode;
	const { blankCells, mask, tint } = paper;
	const data = blankCells.data.slice();
	for (let cell = 0; cell < mask.length; cell++) data[4 * cell + 3] = mask[cell] ? 0 : 255;
	const coveredPaper = scope.createImage({ ...blankCells, data });
	const size = getImageSize(background);
	return scope.drawImage(size, (canvas) => {
		canvas.drawImage(background, 0, 0, scope.createPaint(Src));
		// On white paper, a divisor that is nowhere darker than the background overexposes no stroke.
		drawStretched(scope, canvas, coveredPaper, size, tint ? SrcOver : Lighten);
	});
}

/** Color dodge computes `page / (1 - source)`, so the source is 1 minus the color of white. */
export function drawDodgeSource(scope: SkiaScope, blankPage: SkImage, tint: Tint | null): SkImage {
	// On tinted paper only the brightness is evened out, which keeps each hue.
	const mix = tint?.whiteColor.map((level) =>
		LUMA_WEIGHTS.map((weight) => (weight * level) / getLuma(tint.paperColor)),
	);
	const paint = scope.createPaint(scope.api.BlendMode.Src);
	setColorMatrix(scope, paint, { mix: mix ?? IDENTITY_MIX, gain: -1, offset: 1 });
	return scope.drawImage(getImageSize(blankPage), (canvas) =>
		canvas.drawImage(blankPage, 0, 0, paint),
	);
}
