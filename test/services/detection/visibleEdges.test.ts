import { expect, test } from "vitest";
import { detectOutline } from "@/services/scan/detection/detectOutline";
import { findPageEdges } from "@/services/scan/detection/partial/completeOutline";
import { drawPhoto, PHOTO_SIZE } from "./drawPhoto";

const TILTED_LINES = [100, 120, 140].map((y) => ({
	axis: { x: 144, y, directionX: 0.8, directionY: 0.6 },
	length: 150,
	thickness: 4,
}));

test.each([
	["darker", "#333"],
	["lighter", "#fff"],
])("a small wedge of %s desk in a corner gives an edge of the page", async (_name, color) => {
	const wedge = `<path d="M0 363L28 384H0Z" fill="${color}"/>`;
	const data = await drawPhoto("#bbb", wedge).raw().toBuffer();
	const detection = detectOutline({ data, ...PHOTO_SIZE });
	expect(findPageEdges(detection, TILTED_LINES, PHOTO_SIZE)).toHaveLength(1);
});
