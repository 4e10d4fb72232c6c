import type { Size } from "@/utils/size";
import { type Box, createPlacement, getBoxCorners, type Transform } from "./drawing";
import type { Random } from "./random";

/**
 * Projects the desk plane into a photo of `size`, seen from a random angle. The bounds of `box`
 * span the fraction `fill` of the photo's tighter dimension; above 1, part of it is out of frame.
 */
export function createCamera(random: Random, size: Size, box: Box, fill: number): Transform {
	const maxRotation = random.pickItem(fill > 0.85 ? [0.05, 0.12, 0.35] : [0.08, 0.25, 0.75]);
	const rotatePoint = createPlacement({ x: 0, y: 0 }, random.getDeviation(maxRotation));
	const pitch = random.getDeviation(0.45) + random.pickItem([0, 0.15, 0.35]);
	const yaw = random.getDeviation(0.4);
	const distance =
		(random.getFloat(1.6, 3.2) * Math.max(box.right, box.bottom)) / Math.min(fill, 1);
	const projectPoint: Transform = (point) => {
		const { x, y } = rotatePoint(point);
		const pitchedDepth = -y * Math.sin(pitch);
		const depth = distance + pitchedDepth * Math.cos(yaw) + x * Math.sin(yaw);
		return {
			x: (x * Math.cos(yaw) - pitchedDepth * Math.sin(yaw)) / depth,
			y: (y * Math.cos(pitch)) / depth,
		};
	};

	const corners = getBoxCorners(box).map(projectPoint);
	const [horizontal, vertical] = (["x", "y"] as const).map((axis) => {
		const values = corners.map((corner) => corner[axis]);
		return { min: Math.min(...values), span: Math.max(...values) - Math.min(...values) };
	});
	const scale = fill * Math.min(size.width / horizontal.span, size.height / vertical.span);
	const pickOffset = (limit: number, { min, span }: typeof horizontal) =>
		(limit - span * scale) * (0.5 + random.getDeviation(span * scale > limit ? 1.5 : 0.45)) -
		min * scale;
	const origin = { x: pickOffset(size.width, horizontal), y: pickOffset(size.height, vertical) };
	const convertToPixels = createPlacement(origin, 0, scale);
	return (point) => convertToPixels(projectPoint(point));
}

/** Bends the sides of `box`, which is centered on the origin, and leaves its corners fixed. */
export function createCurl(random: Random, box: Box, amount: number): Transform {
	const [left, right, top, bottom, ripple] = Array.from({ length: 5 }, () =>
		random.getDeviation(amount),
	);
	return ({ x, y }) => {
		const u = Math.max(0, Math.min(1, (x / box.right + 1) / 2));
		const v = Math.max(0, Math.min(1, (y / box.bottom + 1) / 2));
		return {
			x: x + 0.6 * Math.sin(Math.PI * v) * (left * (1 - u) + right * u),
			y:
				y +
				Math.sin(Math.PI * u) * (top * (1 - v) + bottom * v) +
				0.5 * ripple * Math.sin(2 * Math.PI * u),
		};
	};
}
