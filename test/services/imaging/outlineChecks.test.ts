import { expect, test, vi } from "vitest";
import * as detection from "@/services/scan/detection/detectOutline";
import { findPage } from "@/services/scan/detection/findPage";
import { findPageByText, isPrintedBox } from "@/services/scan/detection/partial/findPageByText";
import { getSideLines } from "@/services/scan/detection/polygons";
import { withDecodedPhoto } from "@/services/scan/imaging/analyzePhoto";
import { samplePrint } from "@/services/scan/imaging/samplePrint";
import { drawTextLines } from "../../support/photographPage";
import { createPolygon, drawPhoto, PHOTO_SIZE } from "../detection/drawPhoto";
import { SENTENCES, skia } from "./pagePixels";

const ABOVE_TEXT = createPolygon([40, 20], [250, 20], [250, 130], [40, 130]);
const ASKEW_ABOVE_TEXT = createPolygon([55, 10], [250, 45], [235, 135], [40, 100]);
const AROUND_TEXT = createPolygon([4, 150], [284, 150], [284, 340], [4, 340]);

function createOutline(corners, probability = 0.8) {
	return { corners, edges: getSideLines(corners), probability, isTentative: true };
}

async function withTextSample(backgroundColor, color, readSample) {
	const text = drawTextLines(SENTENCES, { x: 12, y: 170, fontSize: 9, color });
	const bytes = await drawPhoto(backgroundColor, text).resize(576).png().toBuffer();
	return withDecodedPhoto(skia, bytes, (scope, photo) => readSample(samplePrint(scope, photo)));
}

test.each([
	["a box parallel to the text around it is", ABOVE_TEXT, true],
	["a paper that lies askew on text is not", ASKEW_ABOVE_TEXT, false],
	["an outline around all text is not", AROUND_TEXT, false],
])("%s taken for part of the page", async (_name, corners, expected) => {
	const isBox = await withTextSample("white", "black", (sample) =>
		isPrintedBox(createOutline(corners), PHOTO_SIZE, sample),
	);
	expect(isBox).toBe(expected);
});

test.each([
	["confirms the tentative outline of a dark card", createOutline(AROUND_TEXT), true],
	["does not confirm a contested outline", createOutline(AROUND_TEXT, 0.3), false],
	["does not confirm an outline that leaves it out", createOutline(ABOVE_TEXT), false],
])("light text %s", async (_name, outline, expected) => {
	const page = await withTextSample("#223", "white", (sample) =>
		findPageByText({ outline, borders: [] }, PHOTO_SIZE, sample),
	);
	expect(page.outline !== null).toBe(expected);
});

test.each([
	["tentative", true],
	["likely", false],
])("a %s outline that leaves out the text is dropped as doubtful", async (_name, isTentative) => {
	const outline = { ...createOutline(ABOVE_TEXT), noPageProbability: 0.1, isTentative };
	vi.spyOn(detection, "detectOutline").mockReturnValueOnce({ outline, borders: [] });
	const page = await withTextSample("white", "black", (sample) =>
		findPage(PHOTO_SIZE, () => sample),
	);
	expect(page).toMatchObject({ corners: null, certainty: "doubtful" });
});
