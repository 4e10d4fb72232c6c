import fc from "fast-check";
import { expect, test } from "vitest";
import { getDisplaySize, getMaxScale, getPdfLayout } from "@/utils/pageZoom";

const A4 = { width: 595, height: 842 };
const FRAMES = [
	{ width: 390, height: 600 },
	{ width: 720, height: 200 },
];

test("a page of any shape can be zoomed past the width and the height of the frame", () => {
	const side = fc.integer({ min: 1, max: 20_000 });
	const property = fc.property(side, side, fc.constantFrom(...FRAMES), (width, height, frame) => {
		const size = getDisplaySize({ width, height }, frame, 24);
		const maxScale = getMaxScale(size, frame);
		return size.width * maxScale > frame.width && size.height * maxScale > frame.height;
	});
	fc.assert(property, { seed: 1 });
});

test("a phone's screenshot is shown whole", () => {
	expect(getDisplaySize({ width: 1080, height: 2400 }, FRAMES[0], 24).height).toBe(600);
});

test("an A4 PDF keeps the layout that it was opened with", () => {
	expect(getPdfLayout([A4, { width: 842, height: 595 }])).toEqual(getPdfLayout([]));
});

test("a narrow receipt among A4 pages zooms to four times the screen's width", () => {
	const receipt = { width: 119, height: 1700 };
	expect(getPdfLayout([A4, receipt]).maxScale * (receipt.width / A4.width)).toBe(4);
});
