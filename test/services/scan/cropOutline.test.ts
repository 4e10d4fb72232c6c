import fc from "fast-check";
import { expect, test } from "vitest";
import { moveCorner } from "@/services/scan/cropOutline";
import { getRectangleCorners } from "@/services/scan/geometry";

const PHOTO_SIZE = { width: 300, height: 400 };
const WHOLE_PHOTO = getRectangleCorners(PHOTO_SIZE);

function isConvexAndClockwise(quad) {
	return quad.every((start, index) => {
		const [middle, end] = [quad[(index + 1) % 4], quad[(index + 2) % 4]];
		return (middle.x - start.x) * (end.y - middle.y) > (middle.y - start.y) * (end.x - middle.x);
	});
}

test("a corner moves to a valid target", () => {
	const target = { x: 40, y: 50 };
	expect(moveCorner(WHOLE_PHOTO, 0, target, PHOTO_SIZE)).toEqual([target, ...WHOLE_PHOTO.slice(1)]);
});

test("a corner stops at the edge of the photo", () => {
	expect(moveCorner(WHOLE_PHOTO, 1, { x: 999, y: 50 }, PHOTO_SIZE)[1]).toEqual({ x: 300, y: 50 });
});

test("no sequence of moves makes the outline concave or self-crossing", () => {
	const coordinate = fc.integer({ min: -100, max: 500 });
	const move = fc.tuple(fc.nat(3), fc.record({ x: coordinate, y: coordinate }));
	const property = fc.property(fc.array(move, { minLength: 1, maxLength: 30 }), (moves) => {
		let quad = WHOLE_PHOTO;
		for (const [cornerIndex, target] of moves)
			quad = moveCorner(quad, cornerIndex, target, PHOTO_SIZE);
		expect(isConvexAndClockwise(quad)).toBe(true);
	});
	fc.assert(property, { seed: 1, numRuns: 500 });
});
