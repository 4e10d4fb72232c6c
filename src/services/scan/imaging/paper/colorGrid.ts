import type { Size } from "@/utils/size";
import type { RgbaImage } from "../../detection/planes";

/** A colour in logarithms, in which a change of the light's intensity alters only `lightness`. */
export interface LogColor {
	lightness: number;
	/** Red over blue: the axis along which lamps and daylight differ. */
	warmth: number;
	/** Green over the mean of red and blue. */
	tint: number;
}

/** One `LogColor` a cell, as planes in row-major order. */
export type ColorGrid = Size & Record<keyof LogColor, Float32Array>;

/** The offset keeps noise in near-black cells from becoming large ratios. */
const LOG_LEVELS = Float32Array.from({ length: 256 }, (_, level) => Math.log((level + 8) / 263));

export function createColorGrid({ data, width, height }: RgbaImage): ColorGrid {
	const lightness = new Float32Array(width * height);
	const warmth = new Float32Array(width * height);
	const tint = new Float32Array(width * height);
	for (let cell = 0; cell < lightness.length; cell++) {
		const red = LOG_LEVELS[data[cell * 4]];
		const green = LOG_LEVELS[data[cell * 4 + 1]];
		const blue = LOG_LEVELS[data[cell * 4 + 2]];
		lightness[cell] = (red + green + blue) / 3;
		warmth[cell] = red - blue;
		tint[cell] = green - (red + blue) / 2;
	}
	return { width, height, lightness, warmth, tint };
}

export function getMeanColor(grid: ColorGrid, cells: readonly number[]): LogColor {
	const getMean = (plane: Float32Array) =>
		cells.reduce((sum, cell) => sum + plane[cell], 0) / cells.length;
	return {
		lightness: getMean(grid.lightness),
		warmth: getMean(grid.warmth),
		tint: getMean(grid.tint),
	};
}
