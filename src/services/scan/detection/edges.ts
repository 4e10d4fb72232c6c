import type { Size } from "@/utils/size";
import type { Point } from "../geometry";
import type { Planes } from "./planes";

export interface EdgeMap extends Size {
	gradientX: Int16Array;
	gradientY: Int16Array;
	/** Squared gradient magnitude; 0 where it is below the noise threshold. */
	energy: Int32Array;
	/** 1 where `energy` is a local maximum across the edge. */
	isEdge: Uint8Array;
	edgeIndices: number[];
}

/** The Sobel response to a step of one level. */
const SOBEL_GAIN = 4;
/** White paper on a white desk can differ from it by as little as two or three levels. */
const MIN_ENERGY = (2 * SOBEL_GAIN) ** 2;
/** An edge supports a line if their directions are within 22 degrees. */
const MIN_SQUARED_COSINE = Math.cos((22 * Math.PI) / 180) ** 2;

/** Writes the Sobel gradient of `plane` wherever it is stronger than the one already in `edges`. */
function accumulateGradient(edges: EdgeMap, plane: Int16Array): void {
	const { width, height, gradientX, gradientY, energy } = edges;
	const minEnergy = MIN_ENERGY;
	for (let y = 1; y < height - 1; y++) {
		const rowStart = y * width;
		const rowAbove = plane.subarray(rowStart - width);
		const row = plane.subarray(rowStart);
		const rowBelow = plane.subarray(rowStart + width);
		// The kernel is separable, so each column is read once and reused for three pixels.
		let leftSum = rowAbove[0] + 2 * row[0] + rowBelow[0];
		let leftDifference = rowBelow[0] - rowAbove[0];
		let centerSum = rowAbove[1] + 2 * row[1] + rowBelow[1];
		let centerDifference = rowBelow[1] - rowAbove[1];
		for (let rightX = 2; rightX < width; rightX++) {
			const above = rowAbove[rightX];
			const below = rowBelow[rightX];
			const rightSum = above + 2 * row[rightX] + below;
			const rightDifference = below - above;
			const deltaX = rightSum - leftSum;
			const deltaY = leftDifference + 2 * centerDifference + rightDifference;
			const pixelEnergy = deltaX * deltaX + deltaY * deltaY;
			if (pixelEnergy >= minEnergy) {
				const index = rowStart + rightX - 1;
				if (pixelEnergy > energy[index]) {
					energy[index] = pixelEnergy;
					gradientX[index] = deltaX;
					gradientY[index] = deltaY;
				}
			}
			leftSum = centerSum;
			leftDifference = centerDifference;
			centerSum = rightSum;
			centerDifference = rightDifference;
		}
	}
}

function markLocalMaxima(edges: EdgeMap): void {
	const { width, gradientX, gradientY, energy, isEdge, edgeIndices } = edges;
	for (let index = width, end = energy.length - width; index < end; index++) {
		const pixelEnergy = energy[index];
		if (pixelEnergy === 0) continue;
		const deltaX = gradientX[index];
		const deltaY = gradientY[index];
		const stride = deltaX * deltaX > deltaY * deltaY ? 1 : width;
		if (pixelEnergy > energy[index - stride] && pixelEnergy >= energy[index + stride]) {
			isEdge[index] = 1;
			edgeIndices.push(index);
		}
	}
}

/** Finds edges one pixel wide in whichever of luma and chroma changes more. */
export function findEdges({ width, height, luma, chroma }: Planes): EdgeMap {
	const pixelCount = width * height;
	const edges: EdgeMap = {
		width,
		height,
		gradientX: new Int16Array(pixelCount),
		gradientY: new Int16Array(pixelCount),
		energy: new Int32Array(pixelCount),
		isEdge: new Uint8Array(pixelCount),
		edgeIndices: [],
	};
	accumulateGradient(edges, luma);
	accumulateGradient(edges, chroma);
	markLocalMaxima(edges);
	return edges;
}

/** The signed step in levels along the given normal, or 0 if the gradient points elsewhere. */
export function getAlignedStep(
	edges: EdgeMap,
	index: number,
	normalX: number,
	normalY: number,
): number {
	const projection = edges.gradientX[index] * normalX + edges.gradientY[index] * normalY;
	if (projection * projection < MIN_SQUARED_COSINE * edges.energy[index]) return 0;
	return projection / SOBEL_GAIN;
}

/** Locates an edge pixel at the vertex of a parabola through the energy across the edge. */
export function locateEdgePixel(
	{ width, energy }: EdgeMap,
	index: number,
	isVertical: boolean,
	scale: number,
): Point {
	const stride = isVertical ? 1 : width;
	const before = energy[index - stride];
	const after = energy[index + stride];
	const peak = energy[index];
	const isPeak = peak > before && peak >= after;
	const shift = isPeak ? (after - before) / (2 * (2 * peak - before - after)) : 0;
	const column = index % width;
	const row = (index - column) / width;
	return {
		x: (column + 0.5 + (isVertical ? shift : 0)) * scale,
		y: (row + 0.5 + (isVertical ? 0 : shift)) * scale,
	};
}
