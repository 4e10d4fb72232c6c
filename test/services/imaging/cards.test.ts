import sharp from "sharp";
import { beforeAll, describe, expect, test } from "vitest";
import { getRectangleCorners } from "@/services/scan/geometry";
import { writeJpegDensity } from "@/services/scan/imaging/jpegDensity";
import { renderCardPage } from "@/services/scan/imaging/renderCardPage";
import { renderPage } from "@/services/scan/imaging/renderPage";
import type { RenderedPage } from "@/services/scan/imaging/types";
import { getPaperSize } from "@/services/share/paperSize";
import { limitSize, type Size, scaleSize } from "@/utils/size";
import { A4_MILLIMETERS, drawTextLines } from "../../support/photographPage";
import {
	type Area,
	createPlainImage,
	drawRectangle,
	getScenePhoto,
	measureArea,
	SENTENCES,
	scanScene,
	skia,
	UNEDITED,
} from "./pagePixels";

const ID_CARD = { width: 85.6, height: 54 };
const PASSPORT_PAGE = { width: 125, height: 88 };
const LEGAL_SHEET = { width: 216, height: 356 };
/** In millimetres of A4, to which `measureArea` stretches any page. */
const FACE: Area = [38, 125, 16, 40];
const BARE_CARD: Area = [120, 240, 70, 30];

function createCardScene(paperSize: Size, color: string, lightColor = [220, 216, 208]) {
	const shapes = [
		drawRectangle([0, 0, 100, 64], color),
		drawRectangle([8, 15, 28, 35], "#f4f4f4"),
		'<ellipse cx="22" cy="28" rx="9" ry="11" fill="#432"/>',
		'<ellipse cx="22" cy="31" rx="8" ry="10" fill="#eabfa4"/>',
		drawRectangle([12, 42, 20, 8], "#622"),
		drawTextLines(["Sample Reader", "No. 0000 0000", "Valid to 2030"], {
			x: 42,
			y: 22,
			fontSize: 4.5,
		}),
	];
	const content = `<g transform="scale(${paperSize.width / 100} ${paperSize.height / 64})">${shapes.join("")}</g>`;
	return { content, paperSize, lightColor, photoSize: { width: 640, height: 480 } };
}

function getMillimeters(page: RenderedPage) {
	return scaleSize(getPaperSize(page, page.bytes), 25.4 / 72);
}

const blueCard = createCardScene(ID_CARD, "#c4daf4");
const greenPass = createCardScene(PASSPORT_PAGE, "#c0e0cc");

describe.each([
	["a blue card", blueCard],
	["a blue card in warm light", createCardScene(ID_CARD, "#c4daf4", [215, 200, 175])],
	["a green pass", greenPass],
	["a pink pass", createCardScene(PASSPORT_PAGE, "#f4d4dc")],
])("%s", (_name, scene) => {
	test("keeps its tint in the color look", async () => {
		const { color } = await measureArea(await scanScene(scene, "color"), BARE_CARD);
		expect(Math.max(...color) - Math.min(...color)).toBeGreaterThan(25);
	});

	test.each(["color", "blackWhite"] as const)("keeps its face in the %s look", async (look) => {
		const { color } = await measureArea(await scanScene(scene, look), FACE);
		expect(Math.max(...color)).toBeLessThan(245);
	});
});

test("a face on white paper is not white in the blackWhite look", async () => {
	const page = await scanScene(createCardScene(ID_CARD, "white"), "blackWhite");
	expect((await measureArea(page, FACE)).color[1]).toBeLessThan(230);
});

describe("the paper size", () => {
	const content = drawTextLines(SENTENCES, { x: 5, y: 30 });
	const items = drawTextLines(Array(12).fill("2 OAT MILK 1L 3.98"), { x: 5, y: 30, fontSize: 4 });

	test.each([
		["an ID card", blueCard],
		["a passport page", greenPass],
		["a legal sheet", { content, paperSize: LEGAL_SHEET, tilt: { x: -20, y: 10 } }],
		["A4 in landscape", { content, paperSize: { width: 297, height: 210 } }],
		["a long receipt", { content, paperSize: { width: 80, height: 600 } }],
		["a short receipt", { content: items, paperSize: { width: 80, height: 130 } }],
	])("of %s is within 1% of the true one", async (_name, scene) => {
		const { width, height } = getMillimeters(await scanScene(scene, "color"));
		const errors = [width / scene.paperSize.width - 1, height / scene.paperSize.height - 1];
		expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.01);
	});

	test("survives the rotation of a saved page", async () => {
		const { bytes } = await scanScene(greenPass, "color");
		const page = await renderPage(skia, bytes, { ...UNEDITED, rotation: 90 }, "source");
		expect(getMillimeters(page)).toEqual({ width: 88, height: 125 });
	});

	test("of a passport page is the same in the original look", async () => {
		const page = await scanScene(greenPass, "original");
		expect(getMillimeters(page)).toEqual(PASSPORT_PAGE);
	});

	test("of a saved sheet that is cropped to the shape of a card is not that of a card", async () => {
		const photo = await createPlainImage(210, 297).jpeg().toBuffer();
		const { bytes } = await renderPage(skia, photo, UNEDITED, "standard");
		const corners = getRectangleCorners({ width: 210, height: 132 });
		const page = await renderPage(skia, bytes, { ...UNEDITED, corners }, "source");
		expect(getMillimeters(page).width).toBeGreaterThanOrEqual(210);
	});

	test("ignores a density of the photo that happens to fit the crop", async () => {
		const { bytes } = await renderPage(
			skia,
			await createPlainImage(500, 400).jpeg().toBuffer(),
			UNEDITED,
			"source",
		);
		const photo = bytes.slice();
		writeJpegDensity(photo, 72);
		const corners = getRectangleCorners(scaleSize(PASSPORT_PAGE, 72 / 25.4));
		const page = await renderPage(skia, photo, { ...UNEDITED, corners }, "standard");
		expect(getMillimeters(page)).toEqual({ width: 297, height: 210 });
	});

	test("of a very long image stays within the limit of PDF readers", () => {
		expect(getPaperSize({ width: 100, height: 20_000 })).toEqual({ width: 72, height: 14_400 });
	});
});

describe("a card page", () => {
	let page: RenderedPage;

	beforeAll(async () => {
		const { bytes: photoBytes, corners } = await getScenePhoto(blueCard);
		const side = { photoBytes, edit: { ...UNEDITED, corners } };
		page = await renderCardPage(skia, [side, side], "small");
	});

	test("is A4", () => {
		expect(getMillimeters(page)).toEqual(A4_MILLIMETERS);
	});

	test.each([0, 1])("has a side at true size in half %d", async (index) => {
		const height = Math.floor(page.height / 2);
		const half = sharp(page.bytes).extract({
			left: 0,
			top: index * height,
			width: page.width,
			height,
		});
		const { info } = await sharp(await half.png().toBuffer())
			.trim({ threshold: 30 })
			.toBuffer({ resolveWithObject: true });
		expect(scaleSize(info, A4_MILLIMETERS.width / page.width)).toEqual({ width: 86, height: 54 });
	});
});

test("a long ticket on a card page stays within its half", async () => {
	const photoBytes = await createPlainImage(50, 250, "black").jpeg().toBuffer();
	const page = await renderCardPage(skia, [{ photoBytes, edit: UNEDITED }], "thumbnail");
	expect((await measureArea(page, [0, 148, 210, 148])).minLevel).toBeGreaterThan(240);
});

test("a long screenshot keeps a legible width", async () => {
	const { width, height } = limitSize(
		{ width: 1080, height: 12_000 },
		{ maxPixelCount: 4_000_000 },
	);
	const screenshot = await createPlainImage(width, height).jpeg().toBuffer();
	expect((await renderPage(skia, screenshot, UNEDITED, "standard")).width).toBe(590);
});
