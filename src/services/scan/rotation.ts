import type { Size } from "@/utils/size";
import type { Point, Quad } from "./geometry";
import type { Rotation } from "./imaging/types";

export const NEXT_ROTATIONS = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;
export const INVERSE_ROTATIONS = { 0: 0, 90: 270, 180: 180, 270: 90 } as const;

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
	return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Converts `quad` from an image of `size` to that image rotated clockwise by `rotation`. */
export function rotateQuad(quad: Quad, { width, height }: Size, rotation: Rotation): Quad {
	function getCorner(index: number): Point {
		const { x, y } = quad[(index + 4 - rotation / 90) % 4];
		return {
			0: { x, y },
			90: { x: height - y, y: x },
			180: { x: width - x, y: height - y },
			270: { x: y, y: width - x },
		}[rotation];
	}
	return [getCorner(0), getCorner(1), getCorner(2), getCorner(3)];
}
