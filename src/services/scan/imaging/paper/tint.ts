import { findComponents, getGridBounds } from "../../detection/grid";
import type { RgbaImage } from "../../detection/planes";
import { getQuantile } from "../../detection/statistics";
import { type ColorGrid, getMeanColor, type LogColor } from "./colorGrid";

/** Red, green and blue, from 0 to 255. */
type Rgb = number[];

/** The colors in which the camera records a tinted paper and, in the same light, white. */
export interface Tint {
	paperColor: Rgb;
	whiteColor: Rgb;
}

interface TintInput {
	cells: RgbaImage;
	grid: ColorGrid;
	/** `cells` with paper in place of pictures and filled areas. */
	blankCells: RgbaImage;
	mask: Uint8Array;
	mainCells: number[];
	isCard: boolean;
}

const CHANNELS = [0, 1, 2];
/** Nothing that is printed on white paper exceeds it by this factor in any channel. */
const MIN_LIGHTER_RATIO = 1.08;
const MIN_LIGHTER_AREA = 0.01;
/** Skin is warmer than this. */
const MAX_WHITE_WARMTH = 0.27;
/** Keeps the lightest color from being clipped. */
const HEADROOM = 1.05;

/** Whether lamps and daylight rarely give `color` to white paper. Warm light is also greener. */
function isTinted({ warmth, tint }: LogColor): boolean {
	const excessTint = tint - 0.12 * Math.max(0, warmth);
	return warmth > 0.8 || warmth < -0.3 || excessTint > 0.07 || tint < -0.25;
}

/** Most cards are tinted, so a weaker color counts. */
function isTintedCard({ warmth, tint }: LogColor): boolean {
	return warmth > 0.3 || warmth < -0.06 || Math.abs(tint) > 0.04;
}

/** Returns the cells of pictures and filled areas that do not reach the border, as a desk does. */
function listPrintedCells({ grid, mask }: TintInput): number[] {
	const { width, height } = grid;
	const coveredMask = mask.map((isPaper) => 1 - isPaper);
	const areas = findComponents(coveredMask, width).filter((cells) => {
		const { left, top, right, bottom } = getGridBounds(cells, width);
		return left > 0 && top > 0 && right < width - 1 && bottom < height - 1;
	});
	return areas.flat();
}

/** Returns null for white paper. A tinted one is colored, or has something lighter printed on it. */
export function measureTint(input: TintInput): Tint | null {
	const { cells, grid, blankCells, mask, mainCells, isCard } = input;
	const getRatios = (cell: number): Rgb =>
		CHANNELS.map((channel) => {
			const offset = 4 * cell + channel;
			return cells.data[offset] / (blankCells.data[offset] + 1);
		});
	const minCellCount = MIN_LIGHTER_AREA * mask.length;
	const hasColor = (isCard ? isTintedCard : isTinted)(getMeanColor(grid, mainCells));
	const printedCells =
		hasColor || isCard ? [...mask.keys()].filter((cell) => !mask[cell]) : listPrintedCells(input);
	const lighterCells = printedCells.filter(
		(cell) => Math.max(...getRatios(cell)) > MIN_LIGHTER_RATIO,
	);
	if (!hasColor && lighterCells.length < minCellCount) return null;

	const paperColor = CHANNELS.map((channel) =>
		Math.max(
			1,
			getQuantile(
				mainCells.map((cell) => cells.data[4 * cell + channel]),
				0.5,
			),
		),
	);
	const getColor = (area: number[], fraction: number): Rgb => {
		const ratios = area.map(getRatios);
		return paperColor.map(
			(level, channel) =>
				level *
				getQuantile(
					ratios.map((ratio) => ratio[channel]),
					fraction,
				),
		);
	};
	// A white area gives the color of the light. Without one, the camera's white balance stands.
	const whiteCells = lighterCells.filter((cell) => Math.min(...getRatios(cell)) > 0.97);
	const whiteHue = getMeanColor(grid, whiteCells);
	const hasWhite =
		whiteCells.length >= minCellCount && !isTinted(whiteHue) && whiteHue.warmth < MAX_WHITE_WARMTH;
	const lightColor = hasWhite ? getColor(whiteCells, 0.5) : [255, 255, 255];
	const exposures = [paperColor, getColor(lighterCells, 0.95)].flatMap((color) =>
		color.map((level, channel) => level / lightColor[channel]),
	);
	const exposure = HEADROOM * Math.max(...exposures);
	return { paperColor, whiteColor: lightColor.map((level) => level * exposure) };
}

/** Returns the paper's color in white light, in channels from 0 to 1. */
export function getPaperRatios({ paperColor, whiteColor }: Tint): number[] {
	return paperColor.map((level, channel) => level / whiteColor[channel]);
}
