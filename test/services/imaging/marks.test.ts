import { describe, expect, test } from "vitest";
import { mapQuad } from "@/services/scan/geometry";
import { renderPage } from "@/services/scan/imaging/renderPage";
import { drawTextLines } from "../../support/photographPage";
import {
	type Area,
	drawRectangle,
	getScenePhoto,
	measureArea,
	SENTENCES,
	scanScene,
	skia,
} from "./pagePixels";

const PRINT = drawTextLines(SENTENCES, { x: 30, y: 30, fontSize: 4.5 });
const LOWER_TEXT: Area = [30, 150, 150, 80];

function drawLowerText(color: string, fontSize = 5) {
	return drawTextLines(SENTENCES, { x: 30, y: 150, fontSize, color });
}

describe("the blackWhite look", () => {
	const HIGHLIGHTERS = ["#ff9ccf", "#9cdcff", "#ffb86b"];
	const strokes = HIGHLIGHTERS.map((color, row) =>
		drawRectangle([28, 27.2 + row * 13.5, 150, 3], color),
	);
	const scene = { content: strokes.join("") + drawRectangle([165, 70, 2.5, 60], "#ccc") + PRINT };

	test.each(HIGHLIGHTERS)("does not darken a 3 mm stroke of highlighter %s", async (color) => {
		const area: Area = [30, 27.8 + HIGHLIGHTERS.indexOf(color) * 13.5, 100, 1.8];
		const { levels } = await measureArea(await scanScene(scene, "blackWhite"), area);
		expect(levels.sort()[Math.floor(0.8 * levels.length)]).toBeGreaterThan(160);
	});

	test("keeps highlighted words dark", async () => {
		const page = await scanScene(scene, "blackWhite");
		expect((await measureArea(page, [30, 27.8, 100, 1.8])).minLevel).toBeLessThan(60);
	});

	test("does not darken the stroke of a pale watermark", async () => {
		const page = await scanScene(scene, "blackWhite");
		expect((await measureArea(page, [165.5, 75, 1.5, 50])).color[1]).toBeGreaterThan(160);
	});
});

describe.each(["color", "blackWhite"] as const)("in the %s look", (look) => {
	const back = `<g transform="translate(210 0) scale(-1 1)">${drawLowerText("#e6e6e6")}</g>`;
	const pencil =
		'<path d="M40 262q20-15 40 0t40 0" fill="none" stroke="#aaa" stroke-width="0.35"/>';
	const twoSidedScene = { content: back + PRINT + pencil };

	test("the print on the back of a sheet turns white", async () => {
		const page = await scanScene(twoSidedScene, look);
		expect((await measureArea(page, LOWER_TEXT)).minLevel).toBeGreaterThan(250);
	});

	test("pencil on a two-sided sheet survives", async () => {
		const page = await scanScene(twoSidedScene, look);
		expect((await measureArea(page, [55, 250, 10, 20])).minLevel).toBeLessThan(200);
	});

	test("faded print below dark print survives", async () => {
		const page = await scanScene({ content: PRINT + drawLowerText("#c8c8c8", 7) }, look);
		expect((await measureArea(page, LOWER_TEXT)).color[1]).toBeLessThan(250);
	});

	test("print as faint as show-through survives on a page without dark print", async () => {
		const page = await scanScene({ content: drawLowerText("#e6e6e6") }, look);
		expect((await measureArea(page, LOWER_TEXT)).minLevel).toBeLessThan(200);
	});
});

describe("along the edges of a crop", () => {
	async function scanShiftedCrop(content: string, shift: number) {
		const photo = await getScenePhoto({ content });
		const corners = mapQuad(photo.corners, ({ x, y }) => ({ x: x + shift, y: y + shift }));
		return renderPage(skia, photo.bytes, { corners, rotation: 0, look: "color" }, "standard");
	}

	test("a sliver of desk turns white", async () => {
		const page = await scanShiftedCrop("", 9);
		expect((await measureArea(page, [0, 0, 209.9, 296.9])).minLevel).toBeGreaterThan(250);
	});

	test("a narrow band with print on it stays", async () => {
		const heading = drawTextLines([SENTENCES[0]], { x: 20, y: 4.2, fontSize: 5, color: "white" });
		const page = await scanShiftedCrop(drawRectangle([15, 0, 150, 6], "#235") + heading, 0);
		expect((await measureArea(page, [20, 1, 140, 4])).color[1]).toBeLessThan(140);
	});

	test("print that touches the edge stays", async () => {
		const page = await scanShiftedCrop(drawTextLines(SENTENCES, { x: 30, y: 2, fontSize: 4.5 }), 0);
		expect((await measureArea(page, [30, 0.3, 100, 1.7])).color[1]).toBeLessThan(210);
	});
});
