import type { RgbaImage } from "../detection/planes";

/** The fractions of the paper's brightness that become pure black and pure white. */
export interface Levels {
	black: number;
	white: number;
}

/** A prime, so that the samples do not line up with columns of text. */
const SAMPLE_STRIDE = 13;

function clampValue(value: number, min: number, max: number): number {
	return Math.min(max, Math.max(min, value));
}

/**
 * Sets the white level just below the paper's noise, and raises the black level on pages whose
 * darkest strokes are faint. `page` and `paperMap` have the same size.
 */
export function measureLevels(page: RgbaImage, paperMap: RgbaImage): Levels {
	const contrasts = new Float32Array(Math.ceil((page.width * page.height) / SAMPLE_STRIDE));
	for (let index = 0; index < contrasts.length; index++) {
		const greenOffset = index * SAMPLE_STRIDE * 4 + 1;
		contrasts[index] = 1 - (page.data[greenOffset] + 1) / (paperMap.data[greenOffset] + 1);
	}
	contrasts.sort();
	const noiseContrast = contrasts[Math.floor(contrasts.length * 0.3)];
	const inkContrast = contrasts[Math.floor(contrasts.length * 0.997)];
	return {
		black: clampValue(1 - 1.6 * inkContrast, 0.12, 0.55),
		white: clampValue(0.965 - 2 * noiseContrast, 0.9, 0.965),
	};
}
