import type { Point } from "@/services/scan/geometry";
import { BLACK, type Color, pickBrown, scaleColor } from "./colors";
import {
	type Box,
	createPlacement,
	type Drawing,
	getBoxOutline,
	getEllipseOutline,
} from "./drawing";
import type { Random } from "./random";

/** A view whose origin is `grip` and whose x axis points away from the page's center. */
function createGripView(random: Random, desk: Drawing, grip: Point, scale: number): Drawing {
	const angle = Math.atan2(grip.y, grip.x) + random.getDeviation(0.6);
	return desk.createTransformedView(createPlacement(grip, angle, scale));
}

function drawFinger(random: Random, drawing: Drawing, center: Point, skin: Color): void {
	const shadowCenter = { x: center.x, y: center.y + 0.01 };
	drawing.fillPolygon(getEllipseOutline(shadowCenter, 0.175, 0.06), BLACK, {
		opacity: random.getFloat(0, 0.3),
	});
	drawing.fillPolygon(
		getEllipseOutline(center, 0.17, 0.055),
		scaleColor(skin, random.getFloat(0.88, 1.08)),
	);
}

/** A thumb over the page's edge, with the rest of the hand outside it. */
export function drawThumb(random: Random, desk: Drawing, page: Box): void {
	const grip = random.pickItem(getBoxOutline(page));
	const drawing = createGripView(random, desk, grip, random.getFloat(0.7, 1.7));
	const skin = pickBrown(random);
	drawing.fillPolygon(getEllipseOutline({ x: 0.42, y: 0.06 }, 0.36, 0.17), scaleColor(skin, 0.85));
	drawFinger(random, drawing, { x: 0.05, y: 0 }, skin);
}

/** A palm behind the small document that `drawDocument` draws, and fingertips over its edges. */
export function drawHoldingHand(
	random: Random,
	desk: Drawing,
	page: Box,
	drawDocument: () => void,
): void {
	const outline = getBoxOutline(page);
	const gripIndex = random.getInteger(0, outline.length - 1);
	const scale = random.getFloat(1.5, 2.3);
	const hand = createGripView(random, desk, outline[gripIndex], scale);
	const skin = pickBrown(random);
	const palm = { x: random.getFloat(-0.15, 0.25), y: random.getDeviation(0.1) };
	hand.fillPolygon(getEllipseOutline({ x: 0.8, y: 0.05 }, 0.8, 0.17), scaleColor(skin, 0.8));
	hand.fillPolygon(getEllipseOutline(palm, 0.27, 0.23), scaleColor(skin, 0.88));
	for (const offset of [-0.16, -0.055, 0.055, 0.16]) {
		drawFinger(random, hand, { x: palm.x - 0.3, y: palm.y + offset }, skin);
	}
	drawDocument();
	drawFinger(random, hand, { x: random.getFloat(0.04, 0.16), y: 0 }, skin);
	for (let count = random.pickItem([0, 0, 1, 3, 4]); count > 0; count--) {
		const tip = outline[(gripIndex + outline.length / 2 + 3 * count - 6) % outline.length];
		const center = { x: random.getFloat(0.13, 0.17), y: 0 };
		drawFinger(random, createGripView(random, desk, tip, scale), center, skin);
	}
}
