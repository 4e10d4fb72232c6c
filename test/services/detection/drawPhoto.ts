import sharp from "sharp";
import { detectOutline } from "@/services/scan/detection/detectOutline";
import type { RgbaImage } from "@/services/scan/detection/planes";
import type { Polygon } from "@/services/scan/detection/polygons";
import { createBox, Drawing } from "../../support/scenes/drawing";
import { Random } from "../../support/scenes/random";
import { drawText } from "../../support/scenes/text";

export const PHOTO_SIZE = { width: 288, height: 384 };
export const PAPER_COLOR = "#ececee";
export const DESK_COLOR = "#7a5233";

export function createPolygon(...pairs: [x: number, y: number][]) {
	return pairs.map(([x, y]) => ({ x, y }));
}

export const PAGE_CORNERS = createPolygon([52, 48], [238, 60], [256, 338], [30, 326]);

export function drawPaper(outline: Polygon) {
	return `<polygon points="${outline.map(({ x, y }) => `${x},${y}`).join(" ")}" fill="${PAPER_COLOR}"/>`;
}

export function drawParagraph(left: number, top: number, width: number, height: number) {
	const drawing = new Drawing((point) => point);
	drawText(new Random(1), drawing, createBox(left, top, width, height), {
		lineHeight: 9,
		glyphHeightFraction: 0.55,
		weight: 0.15,
		color: [20, 20, 20],
		opacity: 1,
		isHandwritten: false,
		shortLineProbability: 0.2,
	});
	return drawing.elements.join("");
}

export const PRINTED_PAGE = drawPaper(PAGE_CORNERS) + drawParagraph(68, 85, 152, 215);

/** Returns a sharp pipeline for SVG `shapes` on a plain background. */
export function drawPhoto(backgroundColor: string, ...shapes: string[]) {
	const size = `width="${PHOTO_SIZE.width}" height="${PHOTO_SIZE.height}"`;
	return sharp(
		Buffer.from(`<svg ${size}><rect ${size} fill="${backgroundColor}"/>${shapes.join("")}</svg>`),
	);
}

/** The largest distance between corresponding corners. */
export function getCornerError(actual: Polygon | null, expected: Polygon) {
	if (!actual) return Infinity;
	return Math.max(
		...expected.map(({ x, y }, index) => Math.hypot(actual[index].x - x, actual[index].y - y)),
	);
}

/** Returns the corners that the detector finds without the help of text. */
export function detectCorners(image: RgbaImage) {
	const { outline } = detectOutline(image);
	return outline && !outline.isTentative ? outline.corners : null;
}
