import sharp from "sharp";
import { expect, test } from "vitest";
import { analyzePhoto } from "@/services/scan/imaging/analyzePhoto";
import { photographPage } from "../../support/photographPage";
import { createPlainImage, drawRectangle, skia } from "./pagePixels";

test("returns the corners in upright pixels for a photo that is stored sideways", async () => {
	const lines = Array.from({ length: 20 }, (_, row) =>
		drawRectangle([25, 30 + row * 12, 160, 1], "#333"),
	);
	const { bytes, corners } = await photographPage({
		content: lines.join(""),
		tilt: { x: -20, y: 10 },
	});
	const sideways = await sharp(bytes).rotate(270).withMetadata({ orientation: 6 }).toBuffer();
	const analysis = await analyzePhoto(skia, sideways);
	const errors = analysis.corners.map(({ x, y }, index) =>
		Math.hypot(x - corners[index].x, y - corners[index].y),
	);
	expect(analysis).toMatchObject({ width: 900, height: 1200 });
	expect(Math.max(...errors)).toBeLessThan(15);
});

test("returns no corners for a photo without a page", async () => {
	const photo = await createPlainImage(200, 150, "gray").jpeg().toBuffer();
	expect(await analyzePhoto(skia, photo)).toMatchObject({
		width: 200,
		height: 150,
		corners: null,
		certainty: "notFound",
	});
});
