import type { Point } from "../geometry";
import { type EdgeMap, locateEdgePixel } from "./edges";
import { createLine, fitLine, getPosition, type Line } from "./lineGeometry";

/** A straight run of edge pixels. */
export interface Segment {
	line: Line;
	points: Point[];
	length: number;
}

/** Shorter chains are mostly letters and surface texture. */
const MIN_CHAIN_LENGTH = 7;
/** A pixel extends a chain if its gradient is within 28 degrees of the chain's mean gradient. */
const MIN_SQUARED_COSINE = Math.cos((28 * Math.PI) / 180) ** 2;
/** A chain is split where it leaves its chord by this many pixels plus this fraction of its length. */
const SPLIT_DISTANCE = 0.8;
const SPLIT_DISTANCE_PER_PIXEL = 0.008;

/** Follows the edge from `seed` in steps of `forwardStride`, and clears it from `isUnvisited`. */
function followEdge(
	{ gradientX, gradientY, energy }: EdgeMap,
	isUnvisited: Uint8Array,
	seed: number,
	forwardStride: number,
	lateralStride: number,
	chain: number[],
): void {
	let sumX = gradientX[seed];
	let sumY = gradientY[seed];
	for (let current = seed; ;) {
		let next = current + forwardStride;
		if (!isUnvisited[next]) {
			next += isUnvisited[next - lateralStride] ? -lateralStride : lateralStride;
			if (!isUnvisited[next]) return;
		}
		const dotProduct = sumX * gradientX[next] + sumY * gradientY[next];
		const minSquaredDotProduct = MIN_SQUARED_COSINE * (sumX * sumX + sumY * sumY) * energy[next];
		if (dotProduct * dotProduct < minSquaredDotProduct) return;
		// The gradient reverses where the background changes, or where chroma takes over from luma.
		const sign = dotProduct < 0 ? -1 : 1;
		sumX += sign * gradientX[next];
		sumY += sign * gradientY[next];
		isUnvisited[next] = 0;
		chain.push(next);
		current = next;
	}
}

function splitIntoSegments(points: Point[], scale: number, segments: Segment[]): void {
	const count = points.length;
	if (count < MIN_CHAIN_LENGTH) return;
	const chord = createLine(points[0], points[count - 1]);
	const { x, y, directionX, directionY } = chord;
	let maxSquaredOffset = 0;
	let splitIndex = 0;
	for (let index = 1; index < count - 1; index++) {
		const offset = (points[index].y - y) * directionX - (points[index].x - x) * directionY;
		if (offset * offset > maxSquaredOffset) {
			maxSquaredOffset = offset * offset;
			splitIndex = index;
		}
	}
	const length = getPosition(chord, points[count - 1]);
	if (Math.sqrt(maxSquaredOffset) <= SPLIT_DISTANCE * scale + SPLIT_DISTANCE_PER_PIXEL * length) {
		segments.push({ line: fitLine(points), points, length });
		return;
	}
	splitIntoSegments(points.slice(0, splitIndex), scale, segments);
	splitIntoSegments(points.slice(splitIndex), scale, segments);
}

/** Links edge pixels into straight segments, with coordinates multiplied by `scale`. */
export function traceSegments(edges: EdgeMap, scale: number): Segment[] {
	const { width, gradientX, energy } = edges;
	const isUnvisited = edges.isEdge.slice();
	const segments: Segment[] = [];
	for (const seed of edges.edgeIndices) {
		if (!isUnvisited[seed]) continue;
		isUnvisited[seed] = 0;
		const isVertical = 2 * gradientX[seed] * gradientX[seed] > energy[seed];
		const forwardStride = isVertical ? width : 1;
		const lateralStride = isVertical ? 1 : width;
		const chain = [seed];
		// Seeds come in row-major order, so a vertical edge has no unvisited pixels above its seed.
		if (!isVertical) {
			followEdge(edges, isUnvisited, seed, -forwardStride, lateralStride, chain);
			chain.reverse();
		}
		followEdge(edges, isUnvisited, seed, forwardStride, lateralStride, chain);
		if (chain.length >= MIN_CHAIN_LENGTH) {
			const points = chain.map((index) => locateEdgePixel(edges, index, isVertical, scale));
			splitIntoSegments(points, scale, segments);
		}
	}
	return segments;
}
