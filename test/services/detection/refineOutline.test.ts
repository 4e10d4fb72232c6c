import { describe, expect, it } from "vitest";
import { analyzeImage } from "@/services/scan/detection/imageAnalysis";
import { getOrderedCorners, type Polygon } from "@/services/scan/detection/polygons";
import { refineOutline } from "@/services/scan/detection/refineOutline";
import {
	createPolygon,
	DESK_COLOR,
	drawPaper,
	drawParagraph,
	drawPhoto,
	getCornerError,
	PAGE_CORNERS,
	PHOTO_SIZE,
	PRINTED_PAGE,
} from "./drawPhoto";

const STRAIGHT_OUTLINE = createPolygon([80, 40], [200, 40], [200, 340], [80, 340]);
/** The lower half of its right edge bends 12 pixels past `STRAIGHT_OUTLINE`. */
const CURLED_PAPER = drawPaper(
	createPolygon([80, 40], [200, 40], [200, 190], [212, 340], [80, 340]),
);

async function refineInPhoto(outline: Polygon, ...shapes: string[]) {
	const data = await drawPhoto(DESK_COLOR, ...shapes)
		.raw()
		.toBuffer();
	return getOrderedCorners(refineOutline(analyzeImage({ data, ...PHOTO_SIZE }), outline));
}

describe("refineOutline", () => {
	it("moves a displaced outline onto the paper's edge", async () => {
		const displaced = PAGE_CORNERS.map(({ x, y }) => ({ x: x + 2, y: y - 2 }));
		expect(getCornerError(await refineInPhoto(displaced, PRINTED_PAGE), PAGE_CORNERS)).toBeLessThan(
			0.5,
		);
	});

	it("moves a side from a line of wood grain to the paper beside it", async () => {
		const grain = '<rect x="70" width="5" height="384" opacity="0.15"/>';
		const oversizedOutline = createPolygon([75, 40], [200, 40], [200, 340], [75, 340]);
		const refined = await refineInPhoto(oversizedOutline, grain, drawPaper(STRAIGHT_OUTLINE));
		expect(getCornerError(refined, STRAIGHT_OUTLINE)).toBeLessThan(0.5);
	});

	it("widens a side around a curl that has print in it", async () => {
		const [, , bottomRight] = await refineInPhoto(
			STRAIGHT_OUTLINE,
			CURLED_PAPER,
			drawParagraph(90, 290, 117, 45),
		);
		expect(bottomRight.x).toBeGreaterThan(210);
	});

	it("leaves out a curl that is blank", async () => {
		const [, , bottomRight] = await refineInPhoto(STRAIGHT_OUTLINE, CURLED_PAPER);
		expect(bottomRight.x).toBeLessThan(204);
	});
});
