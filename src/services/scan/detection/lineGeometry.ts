import type { Point } from "../geometry";

/** A directed line: an origin and a unit direction. Its right normal is (-directionY, directionX). */
export interface Line extends Point {
	directionX: number;
	directionY: number;
}

/** Total least squares fit. `points` needs at least two distinct entries. */
export function fitLine(points: readonly Point[]): Line {
	let sumX = 0;
	let sumY = 0;
	let sumXY = 0;
	let sumSquareDifference = 0;
	const count = points.length;
	for (let index = 0; index < count; index++) {
		const { x, y } = points[index];
		sumX += x;
		sumY += y;
		sumXY += x * y;
		sumSquareDifference += x * x - y * y;
	}
	const x = sumX / count;
	const y = sumY / count;
	const covariance = sumXY / count - x * y;
	const varianceDifference = sumSquareDifference / count - (x * x - y * y);
	const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
	return { x, y, directionX: Math.cos(angle), directionY: Math.sin(angle) };
}

export function createLine(start: Point, end: Point): Line {
	const length = Math.hypot(end.x - start.x, end.y - start.y);
	return {
		x: start.x,
		y: start.y,
		directionX: (end.x - start.x) / length,
		directionY: (end.y - start.y) / length,
	};
}

/** Signed distance of `point` from `line`, positive on its right. */
export function getOffset(line: Line, point: Point): number {
	return (point.y - line.y) * line.directionX - (point.x - line.x) * line.directionY;
}

/** Signed distance along `line` from its origin to the projection of `point`. */
export function getPosition(line: Line, point: Point): number {
	return (point.x - line.x) * line.directionX + (point.y - line.y) * line.directionY;
}

export function getPointAt(line: Line, position: number, offset = 0): Point {
	return {
		x: line.x + position * line.directionX - offset * line.directionY,
		y: line.y + position * line.directionY + offset * line.directionX,
	};
}

/** Sine of the clockwise turn from `first` to `second`. */
export function getTurnSine(first: Line, second: Line): number {
	return first.directionX * second.directionY - first.directionY * second.directionX;
}

/** The lines must not be parallel. */
export function intersectLines(first: Line, second: Line): Point {
	return getPointAt(first, getOffset(second, first) / getTurnSine(first, second));
}

export function getMidpoint(first: Point, second: Point): Point {
	return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

export function reverseLine({ x, y, directionX, directionY }: Line): Line {
	return { x, y, directionX: -directionX, directionY: -directionY };
}

export function getTurnCosine(first: Line, second: Line): number {
	return first.directionX * second.directionX + first.directionY * second.directionY;
}

/** Returns about the angle, in radians, between `line` and the nearer axis of the image. */
export function getTilt({ directionX, directionY }: Line): number {
	return Math.abs(directionX * directionY);
}

/** Returns `line` or its reverse, whichever points more like `reference`. */
export function alignLine(line: Line, reference: Line): Line {
	return getTurnCosine(line, reference) < 0 ? reverseLine(line) : line;
}

/** Turns `line` clockwise by a right angle. */
export function turnLine({ x, y, directionX, directionY }: Line): Line {
	return { x, y, directionX: -directionY, directionY: directionX };
}
