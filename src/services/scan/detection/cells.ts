import type { Size } from "@/utils/size";
import { applySoftsign } from "./contrast";
import { getPixelIndex, type Planes } from "./planes";

/** Side of a cell in pixels: a cell within text nearly always includes some bare paper. */
export const CELL_SIZE = 6;

/** A summary of the image with one value per cell. `width` and `height` count cells. */
export interface CellGrid extends Size {
	/** Color of the brightest pixel, which is the surface under any print. */
	luma: Float32Array;
	chroma: Float32Array;
	/** From 0 to 1: the amount of thin dark strokes, as in print and handwriting. */
	ink: Float32Array;
	/** The same for light strokes, as on a dark card, where they outweigh the dark ones. */
	lightInk: Float32Array;
}

/** A stroke pixel is darker than the pixels this far away on both sides. */
const STROKE_RADIUS = 2;
/** Smaller differences in luma are sensor noise. */
const MIN_STROKE_DEPTH = 5;
/** The stroke depth per cell, relative to the surface's luma, at which `ink` is 0.5. */
const HALF_INK_DEPTH = 0.5;

export function summarizeCells(planes: Planes): CellGrid {
	const { luma, chroma, width: imageWidth } = planes;
	const width = Math.floor(imageWidth / CELL_SIZE);
	const height = Math.floor(planes.height / CELL_SIZE);
	const cellCount = width * height;
	const cells: CellGrid = {
		width,
		height,
		luma: new Float32Array(cellCount),
		chroma: new Float32Array(cellCount),
		ink: new Float32Array(cellCount),
		lightInk: new Float32Array(cellCount),
	};
	// One diagonal comparison crosses both horizontal and vertical strokes.
	const strokeStride = STROKE_RADIUS * (imageWidth + 1);
	for (let cell = 0; cell < cellCount; cell++) {
		const left = (cell % width) * CELL_SIZE;
		const top = Math.floor(cell / width) * CELL_SIZE;
		const bottom = Math.min(top + CELL_SIZE, planes.height - STROKE_RADIUS - 1);
		let maxLuma = -1;
		let brightest = 0;
		let depthSum = 0;
		let heightSum = 0;
		for (let y = Math.max(top, STROKE_RADIUS + 1); y < bottom; y++) {
			const start = y * imageWidth + left;
			// Sampling in a checkerboard halves the work and still meets every stroke.
			for (let index = start + (y & 1), end = start + CELL_SIZE; index < end; index += 2) {
				const value = luma[index];
				if (value > maxLuma) {
					maxLuma = value;
					brightest = index;
				}
				const depthBefore = luma[index - strokeStride] - value;
				if (depthBefore < MIN_STROKE_DEPTH && depthBefore > -MIN_STROKE_DEPTH) continue;
				const depthAfter = luma[index + strokeStride] - value;
				if (depthBefore > 0 && depthAfter >= MIN_STROKE_DEPTH) {
					depthSum += Math.min(depthBefore, depthAfter);
				} else if (depthBefore < 0 && depthAfter <= -MIN_STROKE_DEPTH) {
					heightSum -= Math.max(depthBefore, depthAfter);
				}
			}
		}
		cells.luma[cell] = maxLuma;
		cells.chroma[cell] = chroma[brightest];
		const halfDepth = HALF_INK_DEPTH * (maxLuma + 1);
		cells.ink[cell] = applySoftsign(depthSum, halfDepth);
		cells.lightInk[cell] =
			heightSum > depthSum ? applySoftsign(heightSum - depthSum, halfDepth) : 0;
	}
	return cells;
}

/** Index of the cell that contains the pixel (x, y), or of the nearest cell. */
export function getCellIndex(cells: CellGrid, x: number, y: number): number {
	return getPixelIndex(cells.width, cells.height, x / CELL_SIZE, y / CELL_SIZE);
}
