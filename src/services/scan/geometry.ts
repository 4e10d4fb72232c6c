import type { Size } from "@/utils/size";

export interface Point {
	x: number;
	y: number;
}

/** Four corners, clockwise from the top left. */
export type Quad = readonly [Point, Point, Point, Point];

export function mapQuad(corners: readonly Point[], mapPoint: (point: Point) => Point): Quad {
	return [mapPoint(corners[0]), mapPoint(corners[1]), mapPoint(corners[2]), mapPoint(corners[3])];
}

/** Converts `quad` from the pixels of an image of `fromSize` to those of a copy of `toSize`. */
export function scaleQuad(quad: Quad, fromSize: Size, toSize: Size): Quad {
	return mapQuad(quad, ({ x, y }) => ({
		x: (x * toSize.width) / fromSize.width,
		y: (y * toSize.height) / fromSize.height,
	}));
}

export function getRectangleCorners({ width, height }: Size): Quad {
	return [
		{ x: 0, y: 0 },
		{ x: width, y: 0 },
		{ x: width, y: height },
		{ x: 0, y: height },
	];
}

/** Whether `quad` turns clockwise at every corner. False if a coordinate is NaN. */
export function isConvexQuad(quad: Quad): boolean {
	return quad.every((corner, index) => {
		const next = quad[(index + 1) % 4];
		const previous = quad[(index + 3) % 4];
		return (
			(next.x - corner.x) * (previous.y - corner.y) > (next.y - corner.y) * (previous.x - corner.x)
		);
	});
}

/** Returns the smallest upright rectangle that contains `points`. */
export function getBounds(points: readonly Point[]): Point & Size {
	const xValues = points.map(({ x }) => x);
	const yValues = points.map(({ y }) => y);
	const x = Math.min(...xValues);
	const y = Math.min(...yValues);
	return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}
