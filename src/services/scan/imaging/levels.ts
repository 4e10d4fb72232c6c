import type { RgbaImage } from "../detection/planes";

/** The fractions of the paper's brightness that become pure black and pure white. */
interface Levels {
	black: number;
	white: number;
}

/** A prime, so that the samples do not line up with columns of text. */
const SAMPLE_STRIDE = 17;
const BLACK_RANGE = { min: 0.33, max: 0.78 };
const WHITE_RANGE = { min: 0.91, max: 0.97 };
/** Strokes are thinner than the small copy's pixels, and darker by about this factor. */
const STROKE_CONTRAST_FACTOR = 2.6;

function clampToRange(value: number, { min, max }: { min: number; max: number }): number {
	return Math.min(max, Math.max(min, value));
}

function getQuantile(sortedValues: Float32Array, fraction: number): number {
	return sortedValues[Math.floor(sortedValues.length * fraction)] ?? 0;
}

/**
 * Sets the white level just below the paper's noise, and raises the black level on pages whose
 * strokes are faint. `background` is `page`, a small copy, without its strokes.
 */
export function measureLevels(page: RgbaImage, background: RgbaImage): Levels {
	const contrasts = new Float32Array(Math.ceil((page.width * page.height) / SAMPLE_STRIDE));
	for (let index = 0; index < contrasts.length; index++) {
		const greenOffset = index * SAMPLE_STRIDE * 4 + 1;
		contrasts[index] = 1 - (page.data[greenOffset] + 1) / (background.data[greenOffset] + 1);
	}
	contrasts.sort();
	const noiseContrast = getQuantile(contrasts, 0.3);
	const white = clampToRange(WHITE_RANGE.max - 2 * noiseContrast, WHITE_RANGE);
	const strokeContrasts = contrasts.filter((contrast) => contrast > 1 - white);
	const inkContrast = STROKE_CONTRAST_FACTOR * getQuantile(strokeContrasts, 0.75);
	return { black: clampToRange(1 - inkContrast, BLACK_RANGE), white };
}
