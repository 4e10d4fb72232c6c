import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { createLine } from "@/services/scan/detection/lineGeometry";
import { isCrop, measureOverlap } from "@/services/scan/detection/polygons";
import { getRectangleCorners } from "@/services/scan/geometry";
import { analyzeCroppedPage, analyzePhoto } from "@/services/scan/imaging/analyzePhoto";
import { getPageLayout } from "@/services/scan/imaging/pageLayout";
import { getFlatteningMatrix, transformPoint } from "@/services/scan/imaging/perspective";
import { renderPage } from "@/services/scan/imaging/renderPage";
import {
	createCamera,
	drawShadow,
	drawTextLines,
	type PageScene,
} from "../../support/photographPage";
import { drawRectangle, getScenePhoto, measureArea, SENTENCES, skia } from "./pagePixels";

const TEXT = drawTextLines(SENTENCES, { x: 50, y: 100, fontSize: 4 });
const CLOSE_UPS: [string, PageScene][] = [
	["its corners out of frame", { content: TEXT, tilt: { x: -15, y: 10 }, roll: 8, zoom: 1.3 }],
	["only slivers of desk", { content: TEXT, tilt: { x: -10, y: -8 }, roll: -14, zoom: 1.4 }],
	["no edge in frame", { content: TEXT, tilt: { x: -15, y: 12 }, roll: 6, zoom: 2 }],
];

const analysesByScene = new Map();

async function analyzeScene(scene: PageScene) {
	if (!analysesByScene.has(scene)) {
		analysesByScene.set(scene, await analyzePhoto(skia, (await getScenePhoto(scene)).bytes));
	}
	return analysesByScene.get(scene);
}

/** Returns how many degrees the sides of the block of text are tilted on the flattened page. */
async function measureTilt(scene: PageScene) {
	const analysis = await analyzeScene(scene);
	const { corners, fullSize } = getPageLayout(analysis, analysis);
	const matrix = getFlatteningMatrix(corners, fullSize);
	const { projectPoint } = createCamera(scene);
	const points = getRectangleCorners({ width: 110, height: 80 }).map(({ x, y }) =>
		transformPoint(matrix, projectPoint(50 + x, 100 + y)),
	);
	const sides = points.map((point, index) => createLine(point, points[(index + 1) % 4]));
	return (
		(Math.max(...sides.map((side) => Math.abs(side.directionX * side.directionY))) * 180) / Math.PI
	);
}

describe.each(CLOSE_UPS)("a close-up with %s", (_name, scene) => {
	test("is straightened to within a degree", async () => {
		expect(await measureTilt(scene)).toBeLessThan(1);
	});

	test("keeps the paper and leaves out the desk", async () => {
		const analysis = await analyzeScene(scene);
		const overlap = measureOverlap(analysis.corners, createCamera(scene).corners, analysis);
		expect(overlap.intersectionOverUnion).toBeGreaterThan(0.99);
	});
});

test("the part of a page that lies outside the photo is white", async () => {
	const { bytes } = await getScenePhoto({ content: "" });
	const [, topRight, bottomRight] = getRectangleCorners({ width: 900, height: 1200 });
	const corners = [{ x: -300, y: 0 }, topRight, bottomRight, { x: -300, y: 1200 }] as const;
	const page = await renderPage(
		skia,
		bytes,
		{ corners, rotation: 0, look: "original" },
		"thumbnail",
	);
	expect((await measureArea(page, [0, 0, 45, 295])).minLevel).toBeGreaterThan(250);
});

test.each([
	["a hard shadow", drawShadow("-20,205 230,205 230,320 -20,320", 3)],
	[
		"a dark band with light print",
		drawRectangle([0, 0, 210, 85], "#235") +
			drawTextLines(["Annual report of the garden club"], {
				x: 55,
				y: 78,
				fontSize: 6,
				color: "white",
			}),
	],
])("%s on a close-up is not taken for the desk", async (_name, shapes) => {
	const analysis = await analyzeScene({ content: TEXT + shapes, roll: 4, zoom: 1.7 });
	expect(isCrop(analysis.corners, analysis)).toBe(false);
});

test("a band without text on a nearly straight close-up is not taken for the desk", async () => {
	const content = TEXT + drawRectangle([0, 0, 210, 85], "#538");
	expect((await analyzeScene({ content, roll: 0.5, zoom: 1.7 })).corners).toBeNull();
});

test("a straight page that fills the photo is left as it is", async () => {
	const analysis = await analyzeScene({ content: TEXT, zoom: 1.5 });
	expect(analysis).toMatchObject({ corners: null, certainty: "certain", rotation: 0 });
});

describe("the upright rotation", () => {
	async function turnPhoto(scene: PageScene, angle: number) {
		return sharp((await getScenePhoto(scene)).bytes)
			.rotate(angle)
			.toBuffer();
	}

	test.each([0, 90, 180, 270])("undoes a turn of a sheet by %d degrees", async (angle) => {
		const photo = await turnPhoto({ content: TEXT, tilt: { x: -15, y: 5 } }, angle);
		expect((await analyzePhoto(skia, photo)).rotation).toBe((360 - angle) % 360);
	});

	test("undoes the turn of a close-up", async () => {
		expect((await analyzePhoto(skia, await turnPhoto(CLOSE_UPS[2][1], 90))).rotation).toBe(270);
	});

	test("undoes the turn of a page in capitals from the system scanner", async () => {
		const capitals = SENTENCES.map((sentence) => sentence.toUpperCase());
		const content = drawTextLines(capitals, { x: 35, y: 100, fontSize: 4 });
		const photo = await turnPhoto({ content, zoom: 1.3 }, 180);
		expect((await analyzeCroppedPage(skia, photo)).rotation).toBe(180);
	});

	test("is zero for a page of vertical dashes", async () => {
		const dashes = [60, 80, 100, 120, 140].map(
			(x) => `<path d="M${x} 40V250" stroke="#222" stroke-width="2" stroke-dasharray="3 1"/>`,
		);
		expect((await analyzeScene({ content: dashes.join("") })).rotation).toBe(0);
	});
});
