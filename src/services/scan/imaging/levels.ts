import type { RgbaImage } from "../detection/planes";
import { getQuantile } from "../detection/statistics";

/** The fractions of the paper's brightness that become pure black and pure white. */
export interface Levels {
	black: number;
	white: number;
}

/** A prime, so that the samples do not line up with columns of text. */
const SAMPLE_STRIDE = 11;
const BLACK_RANGE = { min: 0.33, max: 0.78 };
const WHITE_RANGE = { min: 0.91, max: 0.97 };
/** Strokes are thinner than the small copy's pixels, and darker by about this factor. */
const STROKE_CONTRAST_FACTOR = 2.9;

function clampToRange(value: number, { min, max }: { min: number; max: number }): number {
	return Math.min(max, Math.max(min, value));
}

/**
 * Sets the white level just below the paper's noise, and raises the black level on pages whose
 * strokes are faint. `page` is a small copy. Pixels where `coveredMask` is nonzero are not paper.
 */
export function measureLevels(
	page: RgbaImage,
	blankPage: RgbaImage,
	coveredMask: Uint8Array,
): Levels {
	const contrasts: number[] = [];
	for (let pixel = 0; pixel < coveredMask.length; pixel += SAMPLE_STRIDE) {
		if (coveredMask[pixel]) continue;
		const greenOffset = 4 * pixel + 1;
		contrasts.push(1 - (page.data[greenOffset] + 1) / (blankPage.data[greenOffset] + 1));
	}
	const noiseContrast = getQuantile(contrasts, 0.3);
	const white = clampToRange(WHITE_RANGE.max - 2 * noiseContrast, WHITE_RANGE);
	const strokeContrasts = contrasts.filter((contrast) => contrast > 1 - white);
	const inkContrast = STROKE_CONTRAST_FACTOR * getQuantile(strokeContrasts, 0.75);
	return { black: clampToRange(1 - inkContrast, BLACK_RANGE), white };
}
