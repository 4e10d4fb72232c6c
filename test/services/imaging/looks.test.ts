import { describe, expect, test } from "vitest";
import { drawShadow } from "../../support/photographPage";
import { type Area, drawRectangle, getColorError, measureArea, scanScene } from "./pagePixels";

const WHOLE_PAGE: Area = [0, 0, 210, 297];
const INSIDE_MARGINS: Area = [5, 5, 200, 287];
const BOX: Area = [30, 40, 150, 90];
const INSIDE_BOX: Area = [40, 50, 130, 70];
const STROKE: Area = [30, 250, 60, 0.8];
const LOWER_HALF = "-20,140 230,200 230,320 -20,320";
const WHITE = [255, 255, 255];

/** Wide areas need few pixels, and the running time is proportional to those. */
function scanSmallPhoto(scene, look) {
	return scanScene({ ...scene, photoSize: { width: 420, height: 560 } }, look);
}

describe.each(["color", "gray", "blackWhite"] as const)("the %s look", (look) => {
	test("turns paper in dim, warm light white", async () => {
		const page = await scanSmallPhoto({ content: "", lightColor: [120, 100, 70] }, look);
		expect(await getColorError(page, INSIDE_MARGINS, WHITE)).toBeLessThan(1);
	});

	test.each([3, 20])("removes a shadow with an edge of %d mm", async (edgeWidth) => {
		const page = await scanSmallPhoto({ content: drawShadow(LOWER_HALF, edgeWidth) }, look);
		expect((await measureArea(page, INSIDE_MARGINS)).minLevel).toBeGreaterThan(235);
	});

	test("keeps the contrast of a faint stroke in shadow", async () => {
		const content = drawRectangle(STROKE, "rgb(220,220,220)") + drawShadow(LOWER_HALF, 10);
		const page = await scanScene({ content }, look);
		expect((await measureArea(page, STROKE)).color[1]).toBeLessThan(225);
	});

	test("keeps a wide black area solid", async () => {
		const page = await scanSmallPhoto({ content: drawRectangle(BOX, "#222") }, look);
		expect(await getColorError(page, INSIDE_BOX, [0, 0, 0])).toBeLessThan(35);
	});

	test("keeps white print on a gray area that reaches the border", async () => {
		const whiteLines = [220, 235, 250].map((y) => drawRectangle([30, y, 150, 3], "white"));
		const content = `<polygon points="${LOWER_HALF}" fill="#888"/>${whiteLines.join("")}`;
		const page = await scanSmallPhoto({ content }, look);
		expect((await measureArea(page, [30, 227, 150, 4])).color[1]).toBeLessThan(160);
	});

	test("keeps light print on a dark page", async () => {
		const content = drawRectangle(WHOLE_PAGE, "#333") + drawRectangle([30, 99, 150, 5], "#ccc");
		const page = await scanSmallPhoto({ content }, look);
		const print = await measureArea(page, [40, 100, 130, 3]);
		const background = await measureArea(page, [40, 150, 130, 50]);
		expect(print.color[1] - background.color[1]).toBeGreaterThan(100);
	});
});

describe("the color look", () => {
	test.each([
		["blue", [60, 110, 200]],
		["pale yellow", [255, 243, 192]],
		["light gray", [215, 215, 215]],
	])("keeps a wide %s area", async (_name, color) => {
		const page = await scanSmallPhoto({ content: drawRectangle(BOX, `rgb(${color})`) }, "color");
		expect(await getColorError(page, INSIDE_BOX, color)).toBeLessThan(25);
	});

	test("keeps a band that is printed to the border", async () => {
		const content = drawRectangle([0, 0, 210, 50], "rgb(150,165,185)");
		const page = await scanSmallPhoto({ content }, "color");
		expect(await getColorError(page, [10, 10, 190, 30], [150, 165, 185])).toBeLessThan(25);
	});

	test("does not take a gray picture on a coloured card for paper", async () => {
		const whiteLines = [180, 210, 240].map((y) => drawRectangle([20, y, 170, 8], "white"));
		const content =
			drawRectangle(WHOLE_PAGE, "rgb(60,130,70)") +
			drawRectangle(BOX, "#777") +
			whiteLines.join("");
		const page = await scanSmallPhoto({ content, lightColor: WHITE }, "color");
		expect(await getColorError(page, [20, 195, 170, 8], [60, 130, 70])).toBeLessThan(25);
	});

	test("keeps a stamp in shadow red", async () => {
		const content = drawRectangle([30, 249, 60, 3], "#d04050") + drawShadow(LOWER_HALF, 10);
		const [red, green] = (await measureArea(await scanSmallPhoto({ content }, "color"), STROKE))
			.color;
		expect(red - green).toBeGreaterThan(100);
	});

	test("keeps yellow paper yellow in shadow", async () => {
		const content = drawRectangle(WHOLE_PAGE, "rgb(255,240,144)") + drawShadow(LOWER_HALF, 10);
		const page = await scanSmallPhoto({ content, lightColor: [220, 220, 220] }, "color");
		expect(await getColorError(page, [20, 230, 170, 50], [255, 240, 144])).toBeLessThan(40);
	});

	test("looks the same in a thumbnail", async () => {
		const scene = { content: drawRectangle(BOX, "#6a9") + drawShadow(LOWER_HALF, 10) };
		const expected = await measureArea(await scanScene(scene, "color"), INSIDE_BOX);
		const page = await scanScene(scene, "color", "thumbnail");
		expect(await getColorError(page, INSIDE_BOX, expected.color)).toBeLessThan(5);
	});
});

test("the gray look has no colour", async () => {
	const page = await scanSmallPhoto({ content: drawRectangle(BOX, "#d04050") }, "gray");
	const { color } = await measureArea(page, INSIDE_BOX);
	expect(Math.max(...color) - Math.min(...color)).toBeLessThan(1);
});

test("the blackWhite look turns a gray stroke black", async () => {
	const page = await scanScene(
		{ content: drawRectangle([29, 249.4, 62, 2], "#999") },
		"blackWhite",
	);
	expect(await getColorError(page, STROKE, [0, 0, 0])).toBeLessThan(15);
});

test("the blackWhite look turns a pale area white", async () => {
	const page = await scanSmallPhoto({ content: drawRectangle(BOX, "#e0e8f0") }, "blackWhite");
	expect(await getColorError(page, INSIDE_BOX, WHITE)).toBeLessThan(1);
});

test("the original look keeps the light of the photo", async () => {
	const page = await scanSmallPhoto({ content: "", lightColor: [120, 100, 70] }, "original");
	expect(await getColorError(page, INSIDE_MARGINS, [120, 100, 70])).toBeLessThan(3);
});
