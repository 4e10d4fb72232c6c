import fc from "fast-check";
import { expect, test } from "vitest";
import { getRectangleCorners } from "@/services/scan/geometry";
import { estimateAspectRatio } from "@/services/scan/imaging/perspective";
import { createCamera } from "../../support/photographPage";

const tilts = fc.record({
	x: fc.integer({ min: -40, max: 40 }),
	y: fc.integer({ min: -30, max: 30 }),
});

test.each([
	["A4", { width: 210, height: 297 }, 0.001],
	["US Letter", { width: 215.9, height: 279.4 }, 0.001],
	["a receipt", { width: 80, height: 240 }, 0.025],
	["a card", { width: 85.6, height: 54 }, 0.025],
])("recovers the proportions of %s at any tilt", (_name, paperSize, tolerance) => {
	const expected = paperSize.width / paperSize.height;
	const property = fc.property(tilts, (tilt) => {
		const { corners, photoSize } = createCamera({ paperSize, tilt });
		expect(Math.abs(estimateAspectRatio(corners, photoSize) / expected - 1)).toBeLessThan(
			tolerance,
		);
	});
	fc.assert(property, { seed: 7 });
});

test.each([0.35, 1.3])(
	"recovers the proportions at a focal length of %d diagonals",
	(focalLength) => {
		const paperSize = { width: 100, height: 200 };
		const { corners, photoSize } = createCamera({ paperSize, focalLength, tilt: { x: 30, y: 20 } });
		expect(estimateAspectRatio(corners, photoSize)).toBeCloseTo(0.5, 2);
	},
);

test("does not stretch a rectangular crop to a paper size", () => {
	const corners = getRectangleCorners({ width: 1000, height: 1400 });
	expect(estimateAspectRatio(corners, { width: 1500, height: 2000 })).toBeCloseTo(1000 / 1400, 6);
});
