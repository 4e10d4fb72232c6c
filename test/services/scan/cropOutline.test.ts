import fc from "fast-check";
import { expect, test } from "vitest";
import { moveCorner } from "@/services/scan/cropOutline";
import { getRectangleCorners } from "@/services/scan/geometry";
import { INVERSE_ROTATIONS, rotateQuad, rotateSize } from "@/services/scan/rotation";

const PHOTO_BOUNDS = { x: 0, y: 0, width: 300, height: 400 };
const WHOLE_PHOTO = getRectangleCorners(PHOTO_BOUNDS);

function isConvexAndClockwise(quad) {
	return quad.every((start, index) => {
		const [middle, end] = [quad[(index + 1) % 4], quad[(index + 2) % 4]];
		return (middle.x - start.x) * (end.y - middle.y) > (middle.y - start.y) * (end.x - middle.x);
	});
}

test("a corner moves to a valid target", () => {
	const target = { x: 40, y: 50 };
	expect(moveCorner(WHOLE_PHOTO, 0, target, PHOTO_BOUNDS)).toEqual([
		target,
		...WHOLE_PHOTO.slice(1),
	]);
});

test("a corner stops at the edge of the photo", () => {
	expect(moveCorner(WHOLE_PHOTO, 1, { x: 999, y: 50 }, PHOTO_BOUNDS)[1]).toEqual({ x: 300, y: 50 });
});

test("no sequence of moves makes the outline concave or self-crossing", () => {
	const coordinate = fc.integer({ min: -100, max: 500 });
	const move = fc.tuple(fc.nat(3), fc.record({ x: coordinate, y: coordinate }));
	const property = fc.property(fc.array(move, { minLength: 1, maxLength: 30 }), (moves) => {
		let quad = WHOLE_PHOTO;
		for (const [cornerIndex, target] of moves)
			quad = moveCorner(quad, cornerIndex, target, PHOTO_BOUNDS);
		expect(isConvexAndClockwise(quad)).toBe(true);
	});
	fc.assert(property, { seed: 1, numRuns: 500 });
});

test("after a quarter turn, the bottom left corner is the top left one", () => {
	const quad = moveCorner(WHOLE_PHOTO, 3, { x: 20, y: 390 }, PHOTO_BOUNDS);
	expect(rotateQuad(quad, PHOTO_BOUNDS, 90)[0]).toEqual({ x: 10, y: 20 });
});

test.each([0, 90, 180, 270])(
	"the inverse of a rotation by %i degrees restores the outline",
	(rotation) => {
		const quad = moveCorner(WHOLE_PHOTO, 0, { x: 40, y: 50 }, PHOTO_BOUNDS);
		const rotatedQuad = rotateQuad(quad, PHOTO_BOUNDS, rotation);
		const rotatedSize = rotateSize(PHOTO_BOUNDS, rotation);
		expect(rotateQuad(rotatedQuad, rotatedSize, INVERSE_ROTATIONS[rotation])).toEqual(quad);
	},
);
