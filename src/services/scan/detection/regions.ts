import { CELL_SIZE, type CellGrid } from "./cells";
import { applySoftsign } from "./contrast";
import type { Line } from "./lineGeometry";

/** Statistics of the cells in a region. */
export interface Region {
	/** Share of the image. */
	area: number;
	luma: number;
	lumaDeviation: number;
	chroma: number;
	chromaDeviation: number;
	ink: number;
	/** Ink on a bright, even surface, which excludes most wood grain, carpets and keyboards. */
	print: number;
	lightInk: number;
}

/** Prefix sums over the cells in row-major order, so that a run of cells costs two reads. */
export interface RegionIndex {
	cells: CellGrid;
	/** The luma of the brightest surfaces, which stands for the photo's exposure. */
	whiteLevel: number;
	sums: Float64Array[];
}

/** Ignores highlights, which are smaller than the smallest page. */
const WHITE_LEVEL_QUANTILE = 0.96;
/** The relative change in luma between neighboring cells at which a surface counts as half even. */
const HALF_EVEN_VARIATION = 0.12;
const CHANNEL_COUNT = 7;

export function indexRegions(cells: CellGrid): RegionIndex {
	const { luma, chroma, ink, lightInk, width } = cells;
	const cellCount = luma.length;
	const whiteLevel = luma.slice().sort()[Math.floor(WHITE_LEVEL_QUANTILE * cellCount)] + 1;
	const sums = Array.from({ length: CHANNEL_COUNT }, () => new Float64Array(cellCount + 1));
	const [lumaSums, lumaSquareSums, chromaSums, chromaSquareSums, inkSums, printSums, lightInkSums] =
		sums;
	for (let cell = 0; cell < cellCount; cell++) {
		const diagonalNeighbor = cell > width ? cell - width - 1 : cell;
		const variation = Math.abs(luma[cell] - luma[diagonalNeighbor]) / whiteLevel;
		const brightness = Math.min(1, luma[cell] / whiteLevel);
		const print =
			ink[cell] * brightness * brightness * (1 - applySoftsign(variation, HALF_EVEN_VARIATION));
		lumaSums[cell + 1] = lumaSums[cell] + luma[cell];
		lumaSquareSums[cell + 1] = lumaSquareSums[cell] + luma[cell] * luma[cell];
		chromaSums[cell + 1] = chromaSums[cell] + chroma[cell];
		chromaSquareSums[cell + 1] = chromaSquareSums[cell] + chroma[cell] * chroma[cell];
		inkSums[cell + 1] = inkSums[cell] + ink[cell];
		printSums[cell + 1] = printSums[cell] + print;
		lightInkSums[cell + 1] = lightInkSums[cell] + lightInk[cell];
	}
	return { cells, whiteLevel, sums };
}

function createRegion(totals: number[], cellCount: number, imageCellCount: number): Region {
	const [luma, lumaSquare, chroma, chromaSquare, ink, print, lightInk] = totals.map(
		(total) => total / Math.max(1, cellCount),
	);
	return {
		area: cellCount / imageCellCount,
		luma,
		lumaDeviation: Math.sqrt(Math.max(0, lumaSquare - luma * luma)),
		chroma,
		chromaDeviation: Math.sqrt(Math.max(0, chromaSquare - chroma * chroma)),
		ink,
		print,
		lightInk,
	};
}

/** Measures the cells that are on the right of all `lines`, and the rest of the image. */
export function measureRegions(
	{ cells, sums }: RegionIndex,
	lines: Line[],
): { inside: Region; outside: Region } {
	const { width, height } = cells;
	const totals = sums.map(() => 0);
	let insideCount = 0;
	for (let row = 0; row < height; row++) {
		let start = 0;
		let end = width;
		for (let index = 0; index < lines.length; index++) {
			const { x, y, directionX, directionY } = lines[index];
			const offsetAtLeft = (row + 0.5 - y / CELL_SIZE) * directionX + (x / CELL_SIZE) * directionY;
			const crossing = offsetAtLeft / directionY;
			if (directionY > 0 && crossing < end) end = crossing;
			else if (directionY < 0 && crossing > start) start = crossing;
			else if (directionY === 0 && offsetAtLeft < 0) end = 0;
		}
		if (end <= start) continue;
		const startCell = row * width + Math.round(start);
		const endCell = row * width + Math.round(end);
		insideCount += endCell - startCell;
		for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
			totals[channel] += sums[channel][endCell] - sums[channel][startCell];
		}
	}
	const cellCount = width * height;
	const outsideTotals = totals.map((total, channel) => sums[channel][cellCount] - total);
	return {
		inside: createRegion(totals, insideCount, cellCount),
		outside: createRegion(outsideTotals, cellCount - insideCount, cellCount),
	};
}
