import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { fitToFrame } from "@/services/scan/detection/fitToFrame";
import { measureOverlap, type Polygon } from "@/services/scan/detection/polygons";
import { isConvexQuad } from "@/services/scan/geometry";
import { createPageBox } from "../../support/scenes/documents";
import { createPlacement, getBoxCorners } from "../../support/scenes/drawing";
import { getCornerError, PAGE_CORNERS, PHOTO_SIZE } from "./drawPhoto";

/** Pages at any rotation, most of them with corners out of frame. */
const pageArbitrary = fc
	.record({
		x: fc.integer({ min: 60, max: 230 }),
		y: fc.integer({ min: 80, max: 300 }),
		degrees: fc.integer({ min: 0, max: 359 }),
		width: fc.integer({ min: 100, max: 320 }),
	})
	.map(({ x, y, degrees, width }) =>
		getBoxCorners(createPageBox(Math.SQRT2)).map(
			createPlacement({ x, y }, (degrees * Math.PI) / 180, width),
		),
	);

function assertForAllPages(predicate: (page: Polygon) => boolean) {
	fc.assert(fc.property(pageArbitrary, predicate), { seed: 1, numRuns: 500 });
}

describe("fitToFrame", () => {
	it("starts at the top left corner", () => {
		const rotated = [...PAGE_CORNERS.slice(2), ...PAGE_CORNERS.slice(0, 2)];
		expect(getCornerError(fitToFrame(rotated, PHOTO_SIZE), PAGE_CORNERS)).toBeCloseTo(0);
	});

	it("returns corners within the image", () => {
		const { width, height } = PHOTO_SIZE;
		assertForAllPages((page) =>
			fitToFrame(page, PHOTO_SIZE).every(
				({ x, y }) => x >= 0 && x <= width && y >= 0 && y <= height,
			),
		);
	});

	it("returns a strictly convex clockwise outline", () => {
		assertForAllPages((page) => isConvexQuad(fitToFrame(page, PHOTO_SIZE)));
	});

	it("keeps the visible part of the page", () => {
		assertForAllPages(
			(page) =>
				measureOverlap(fitToFrame(page, PHOTO_SIZE), page, PHOTO_SIZE).retainedFraction > 0.96,
		);
	});
});
