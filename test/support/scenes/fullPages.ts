import type { Size } from "@/utils/size";
import { type Color, pickColor, pickGray } from "./colors";
import { createPageBox } from "./documents";
import { createBox, createPlacement, type Drawing, expandBox, getBoxOutline } from "./drawing";
import { drawBoxedContent, drawHandwrittenContent, drawPrintedContent } from "./pageContent";
import type { Random } from "./random";
import { drawText, pickTextStyle } from "./text";

/** Paper that fills the image. A `zoom` above 1 is a handheld close-up, with tilt and rotation. */
export function drawFullPage(
	random: Random,
	photo: Drawing,
	{ width, height }: Size,
	paper: Color,
	zoom: number,
): void {
	const skew = zoom > 1 ? 0.15 : 0.01;
	const tilt = random.getDeviation(skew);
	const drawing = photo
		.createTransformedView(
			createPlacement({ x: width / 2, y: height / 2 }, random.getDeviation(skew), width * zoom),
		)
		.createTransformedView(({ x, y }) => ({ x: x / (1 + tilt * y), y: y / (1 + tilt * y) }));
	photo.fillBox(createBox(0, 0, width, height), paper);
	const page = expandBox(createPageBox(height / width), -random.getFloat(0, (zoom - 1) / 2), 0);
	random.pickItem([
		drawPrintedContent,
		drawPrintedContent,
		drawPrintedContent,
		drawHandwrittenContent,
		drawBoxedContent,
	])(random, drawing, page);
}

/** An app's screen: a toolbar, then headings and panels on a slightly darker background. */
export function drawScreenshot(random: Random, photo: Drawing, { width, height }: Size): void {
	const drawing = photo.createTransformedView(createPlacement({ x: 0, y: 0 }, 0, width));
	const screenHeight = height / width;
	const style = pickTextStyle(random, random.getFloat(0.025, 0.06));
	const isDark = random.getBoolean(0.25);
	if (isDark) style.color = pickGray(random, 200, 255);
	const toolbar = createBox(0, 0, 1, screenHeight * random.getFloat(0.06, 0.14));
	const background = isDark ? pickGray(random, 0, 25) : pickGray(random, 220, 260);
	const panelColor = isDark ? pickGray(random, 30, 60) : pickGray(random, 252, 265);
	drawing.fillBox(createBox(0, 0, 1, screenHeight), background);
	drawing.fillBox(toolbar, random.pickItem([background, pickColor(random)]));
	drawText(random, drawing, expandBox(toolbar, -0.05, -0.015), style);
	const margin = random.getFloat(0.03, 0.1);
	for (let top = toolbar.bottom + margin; top < screenHeight - 0.1;) {
		const panel = createBox(margin, top, 1 - 2 * margin, screenHeight * random.getFloat(0.1, 0.7));
		if (random.getBoolean(0.7)) drawing.fillPolygon(getBoxOutline(panel, 0.012), panelColor);
		drawText(random, drawing, expandBox(panel, -0.04), style);
		top = panel.bottom + margin;
	}
}
