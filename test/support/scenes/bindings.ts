import { BLACK, type Color, pickColor, pickGray, scaleColor } from "./colors";
import {
	type Box,
	createBox,
	type Drawing,
	expandBox,
	getBoxOutline,
	getEllipseOutline,
} from "./drawing";
import type { Random } from "./random";

// Each function draws the binding on the page's left. The caller mirrors the drawing for the right.

/** The cover and the edges of the pages below the top one. */
export function drawBookBlock(random: Random, drawing: Drawing, page: Box, paper: Color): void {
	if (random.getBoolean(0.7)) {
		const cover = expandBox(page, random.getFloat(0.015, 0.14), random.getFloat(0.01, 0.06));
		const color = random.getBoolean(0.5) ? pickColor(random) : pickGray(random, 20, 190);
		drawing.fillBox(cover, color, { opacity: random.pickItem([0.4, 0.7, 1]) });
		drawing.strokePaths([getBoxOutline(cover)], pickGray(random, 10, 240), 0.005, {
			opacity: random.getFloat(),
		});
	}
	const step = { x: random.getFloat(0, 0.01), y: random.getDeviation(0.006) };
	for (let layer = 3; layer > 0; layer--) {
		const box = createBox(
			page.left + layer * step.x,
			page.top + layer * step.y,
			2 * page.right,
			2 * page.bottom,
		);
		drawing.fillBox(box, scaleColor(paper, random.getFloat(0.72, 0.98)));
	}
}

/** A view for the opposite page, which is hinged at the binding, raised and so foreshortened. */
export function getFacingDrawing(
	random: Random,
	drawing: Drawing,
	page: Box,
	gap: number,
): Drawing {
	const compression = random.getFloat(0.7, 1);
	const shear = random.getDeviation(0.35);
	const spread = random.getFloat(0, 0.25);
	return drawing.createTransformedView(({ x, y }) => {
		const distance = x - page.left;
		return { x: page.left - gap - distance * compression, y: y + distance * (shear + y * spread) };
	});
}

export function drawSpiral(random: Random, drawing: Drawing, page: Box, width: number): void {
	const pitch = random.getFloat(0.028, 0.06);
	const radius = width / 2;
	const holeRadius = pitch * random.getFloat(0.12, 0.26);
	// The page proper ends at the holes, so that a right crop leaves the wire out.
	const centerX = page.left - radius;
	const gapBox = expandBox(
		{ ...page, left: centerX, right: centerX },
		radius * random.getFloat(0.2, 0.8),
		0,
	);
	drawing.fillBox(gapBox, BLACK, {
		opacity: random.getFloat(0.05, 0.7),
		blur: random.getFloat(0.002, 0.012),
	});
	const rings = [];
	for (let y = page.top + pitch / 2; y < page.bottom; y += pitch) {
		drawing.fillPolygon(getEllipseOutline({ x: centerX + radius, y }, holeRadius), BLACK, {
			opacity: 0.7,
		});
		rings.push(getEllipseOutline({ x: centerX, y }, radius, pitch / 3));
	}
	const visiblePointCount = random.pickItem([11, 15, 21]);
	const wire = random.getBoolean(0.75) ? pickGray(random, 10, 70) : pickGray(random, 110, 220);
	drawing.strokePaths(
		rings.map((ring) => ring.slice(0, visiblePointCount)),
		wire,
		random.getFloat(0.004, 0.01),
	);
}

export function drawGutter(random: Random, drawing: Drawing, page: Box): void {
	const fold = { ...page, right: page.left };
	const width = random.getFloat(0.006, 0.035);
	drawing.fillBox(expandBox(fold, width, 0), BLACK, {
		opacity: random.getFloat(0.08, 0.4),
		blur: width,
	});
	drawing.fillBox(expandBox(fold, 0.002, 0), BLACK, { opacity: random.getFloat(0.08, 0.5) });
}
