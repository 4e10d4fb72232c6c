import { drawBookBlock, drawGutter, drawSpiral, getFacingDrawing } from "./bindings";
import { createCurl } from "./camera";
import { BLACK, type Color, pickColor, pickGray, scaleColor, tintColor } from "./colors";
import { type Box, createBox, createPlacement, type Drawing, getBoxOutline } from "./drawing";
import {
	drawCardContent,
	drawHandwrittenContent,
	drawPrintedContent,
	drawReceiptContent,
} from "./pageContent";
import type { Random } from "./random";

const FLAT_CURL = 0.003;

/** A page is one unit wide and centered on the origin. */
export function createPageBox(height: number): Box {
	return createBox(-0.5, -height / 2, 1, height);
}

interface DocumentType {
	/** Page heights, in page widths. */
	heights: number[];
	draw: (random: Random, drawing: Drawing, page: Box, paper: Color) => void;
}

/** Draws blank paper with its contact shadow, and returns a view that follows its curl. */
function drawPaper(
	random: Random,
	desk: Drawing,
	page: Box,
	paper: Color,
	curl: number,
	chamfer = 0,
): Drawing {
	const outline = getBoxOutline(page, chamfer);
	// Flat paper lies so close to the desk that it often casts no shadow.
	if (random.getBoolean(curl > FLAT_CURL ? 0.85 : 0.4)) {
		const offset = { x: random.getDeviation(0.014), y: random.getDeviation(0.014) };
		desk.createTransformedView(createPlacement(offset)).fillPolygon(outline, BLACK, {
			opacity: random.getFloat(0.1, 0.5),
			blur: random.getFloat(0.002, 0.012),
		});
	}
	const drawing = desk.createTransformedView(createCurl(random, page, curl));
	drawing.fillPolygon(outline, paper);
	return drawing;
}

/** Paper that was folded reflects a different amount of light from each panel. */
function drawFolds(random: Random, drawing: Drawing, page: Box): void {
	const panelCount = random.getInteger(2, 3);
	const height = (2 * page.bottom) / panelCount;
	for (let panel = 0; panel < panelCount; panel++) {
		drawing.fillBox(createBox(page.left, page.top + panel * height, 1, height), BLACK, {
			opacity: random.getFloat(0, 0.14),
		});
	}
	if (random.getBoolean(0.3))
		drawing.fillBox({ ...page, left: 0 }, BLACK, { opacity: random.getFloat(0, 0.1) });
}

export const drawSheet: DocumentType["draw"] = (random, desk, page, paper) => {
	const drawing = drawPaper(
		random,
		desk,
		page,
		paper,
		random.pickItem([FLAT_CURL, FLAT_CURL, 0.01, 0.025]),
	);
	const drawContent = random.getBoolean(0.7) ? drawPrintedContent : drawHandwrittenContent;
	if (random.getBoolean(0.96)) drawContent(random, drawing, page);
	if (random.getBoolean(0.2)) drawFolds(random, drawing, page);
};

const drawStack: DocumentType["draw"] = (random, desk, page, paper) => {
	const maxOffset = random.pickItem([0.1, 0.2, 0.35]);
	for (let count = random.getInteger(1, 4); count > 0; count--) {
		const offset = { x: random.getDeviation(maxOffset), y: random.getDeviation(maxOffset) };
		const color = tintColor(random, scaleColor(paper, random.getFloat(0.94, 1.01)), 3);
		drawSheet(
			random,
			desk.createTransformedView(createPlacement(offset, random.getDeviation(0.35))),
			page,
			color,
		);
	}
	drawSheet(random, desk, page, paper);
};

const drawReceipt: DocumentType["draw"] = (random, desk, page, paper) => {
	const drawing = drawPaper(random, desk, page, paper, random.pickItem([0.015, 0.05]));
	drawReceiptContent(random, drawing, page);
	if (random.getBoolean(0.25)) drawFolds(random, drawing, page);
};

const drawCard: DocumentType["draw"] = (random, desk, page, paper) => {
	const isDark = random.getBoolean(0.2);
	const color = isDark
		? pickColor(random, 15, 170)
		: random.pickItem([
				tintColor(random, scaleColor(paper, random.getFloat(0.85, 1.02)), 20),
				tintColor(random, scaleColor(paper, random.getFloat(0.72, 1)), 60),
				pickColor(random, 150, 235),
			]);
	const ink = isDark ? paper : pickGray(random, 10, 60);
	const drawing = drawPaper(random, desk, page, color, 0, random.pickItem([0, 0.02, 0.025]));
	drawCardContent(random, drawing, page, ink);
};

function createRandomMirrorView(random: Random, drawing: Drawing): Drawing {
	const sign = random.pickItem([1, -1]);
	return drawing.createTransformedView(({ x, y }) => ({ x: sign * x, y }));
}

const drawNotebook: DocumentType["draw"] = (random, desk, page, paper) => {
	const drawing = createRandomMirrorView(random, desk);
	const gap = random.getFloat(0.05, 0.11);
	drawBookBlock(random, drawing, page, paper);
	if (random.getBoolean(0.75)) {
		const facing = getFacingDrawing(random, drawing, page, gap);
		facing.fillBox(page, scaleColor(paper, random.getFloat(0.75, 1.04)));
		drawHandwrittenContent(random, facing, page);
	}
	drawHandwrittenContent(random, drawPaper(random, drawing, page, paper, 0.02), page);
	drawing.fillBox(
		{ ...page, left: page.left - gap * random.getFloat(0.3, 1), right: page.left + 0.015 },
		paper,
	);
	drawSpiral(random, drawing, page, gap);
};

const drawBook: DocumentType["draw"] = (random, desk, page, paper) => {
	const drawing = createRandomMirrorView(random, desk).createTransformedView(
		createCurl(random, page, 0.04),
	);
	const drawContent = random.getBoolean(0.75) ? drawPrintedContent : drawHandwrittenContent;
	for (const leaf of [getFacingDrawing(random, drawing, page, 0), drawing]) {
		const clipped = leaf.createTransformedView(({ x, y }) => ({ x: Math.max(x, page.left), y }));
		drawBookBlock(random, clipped, page, paper);
		leaf.fillBox(page, scaleColor(paper, random.getFloat(0.9, 1.02)));
		drawContent(random, leaf, page);
	}
	drawGutter(random, drawing, page);
};

/** Both pages of an open book. With both in frame, a crop to one would cut off the other's text. */
const drawSpread: DocumentType["draw"] = (random, desk, spread, paper) => {
	const drawing = drawPaper(random, desk, spread, paper, 0.015);
	const page = createPageBox(4 * spread.bottom);
	const [left, right] = [-0.25, 0.25].map((x) =>
		drawing.createTransformedView(createPlacement({ x, y: 0 }, 0, 0.5)),
	);
	const drawContent = random.pickItem([drawPrintedContent, drawHandwrittenContent]);
	drawContent(random, left, page);
	drawContent(random, right, page);
	if (random.getBoolean(0.3)) drawSpiral(random, right, page, 0.06);
	else drawGutter(random, right, page);
};

export const DOCUMENT_TYPES = {
	sheet: { heights: [Math.SQRT2, Math.SQRT2, 11 / 8.5, Math.SQRT1_2], draw: drawSheet },
	stack: { heights: [Math.SQRT2, 11 / 8.5], draw: drawStack },
	receipt: { heights: [1.1, 1.4, 1.7, 2, 2.5, 3, 4, 6], draw: drawReceipt },
	card: { heights: [0.57, 0.63, 0.63, 0.63, 0.704, 1.586], draw: drawCard },
	notebook: { heights: [1.25, 1.4, 1.5], draw: drawNotebook },
	book: { heights: [1.3, 1.4, 1.55], draw: drawBook },
	spread: { heights: [0.65, 0.7, 0.77], draw: drawSpread },
} satisfies Record<string, DocumentType>;
