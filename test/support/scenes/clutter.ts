import type { Point } from "@/services/scan/geometry";
import { BLACK, type Color, pickBrown, pickColor, pickGray, scaleColor, tintColor } from "./colors";
import { createPageBox, drawSheet } from "./documents";
import {
	type Box,
	createBox,
	createPlacement,
	type Drawing,
	expandBox,
	getBoxOutline,
	getEllipseOutline,
	subdivideSegment,
} from "./drawing";
import { getGridRules } from "./pageContent";
import type { Random } from "./random";

type DrawObject = (random: Random, drawing: Drawing) => void;

const ORIGIN: Point = { x: 0, y: 0 };

const drawPen: DrawObject = (random, drawing) => {
	const width = random.getFloat(0.035, 0.1);
	drawing.fillPolygon(getBoxOutline(createBox(-0.3, 0, 0.6, width), 0.012), pickColor(random));
	drawing.fillBox(createBox(0.1, 0, 0.22, width), pickGray(random, 10, 50));
};

const drawCable: DrawObject = (random, drawing) => {
	const amplitude = random.getFloat(0.05, 0.3);
	const frequency = random.getFloat(1, 4);
	const path = [-2, 0]
		.flatMap((x) => subdivideSegment({ x, y: 0 }, { x: x + 2, y: 0 }))
		.map(({ x }) => ({ x: 0.7 * x, y: amplitude * Math.sin(0.7 * frequency * x) }));
	drawing.strokePaths([path], pickGray(random, 5, 60), random.getFloat(0.012, 0.035));
};

const drawCup: DrawObject = (random, drawing) => {
	const radius = random.getFloat(0.1, 0.24);
	drawing.fillPolygon(getEllipseOutline({ x: 0.04, y: 0 }, radius), BLACK, { opacity: 0.25 });
	drawing.fillPolygon(getEllipseOutline(ORIGIN, radius), pickGray(random, 20, 245));
	drawing.fillPolygon(getEllipseOutline(ORIGIN, 0.8 * radius), pickBrown(random));
};

/** A phone, a wallet or a charger. */
const drawDevice: DrawObject = (random, drawing) => {
	const box = expandBox(
		createBox(0, 0, 0, 0),
		random.getFloat(0.1, 0.3),
		random.getFloat(0.15, 0.45),
	);
	drawing.fillPolygon(
		getBoxOutline(box, 0.03),
		random.getBoolean(0.6) ? pickGray(random, 10, 190) : pickColor(random),
	);
	if (random.getBoolean(0.6)) drawing.fillBox(expandBox(box, -0.025), pickGray(random, 5, 60));
};

export const drawKeyboard: DrawObject = (random, drawing) => {
	const isDark = random.getBoolean(0.8);
	const keyColor = isDark ? pickGray(random, 30, 85) : pickGray(random, 200, 240);
	const labelColor = isDark ? pickGray(random, 150, 230) : pickGray(random, 60, 140);
	const pitch = random.getFloat(0.09, 0.16);
	drawing.fillBox(
		expandBox(createBox(-7 * pitch, -3 * pitch, 14 * pitch, 6 * pitch), 0.05),
		scaleColor(keyColor, random.getFloat(0.3, 0.8)),
	);
	for (let row = -3; row < 3; row++) {
		const stagger = random.getDeviation(0.3);
		for (let column = -7; column < 7; column++) {
			const key = createBox((column + stagger) * pitch, row * pitch, 0.82 * pitch, 0.82 * pitch);
			drawing.fillBox(key, keyColor);
			drawing.fillBox(expandBox(key, -0.34 * pitch, -0.3 * pitch), labelColor);
		}
	}
};

const drawOtherSheet: DrawObject = (random, drawing) => {
	const paper = random.getBoolean(0.6) ? pickGray(random, 200, 240) : pickColor(random);
	drawSheet(random, drawing, createPageBox(Math.SQRT2), paper);
};

/** A view at a random rotation, centered on the outline of `box`. */
function createOutlineView(random: Random, desk: Drawing, box: Box): Drawing {
	return desk.createTransformedView(
		createPlacement(random.pickItem(getBoxOutline(box)), random.getFloat(0, 2 * Math.PI)),
	);
}

/** Long straight edges that are not the page's: floor tiles, the end of the desk, a mat or a clipboard. */
export function drawFurniture(random: Random, desk: Drawing, page: Box): void {
	const drawing = desk.createTransformedView(createPlacement(ORIGIN, random.getDeviation(0.3)));
	const surroundings = expandBox(page, 1.3);
	if (random.getBoolean(0.12)) {
		const rules = getGridRules(surroundings, random.getInteger(1, 9), random.getInteger(1, 9));
		drawing.strokePaths(rules, pickGray(random, 10, 200), random.getFloat(0.004, 0.025), {
			opacity: 0.6,
		});
	}
	const deskTop = expandBox(page, random.getFloat(0.1, 0.8), random.getFloat(0.05, 0.6));
	for (const floor of [
		{ ...surroundings, top: deskTop.bottom },
		{ ...surroundings, bottom: deskTop.top },
		{ ...surroundings, left: deskTop.right },
		{ ...surroundings, right: deskTop.left },
	]) {
		if (!random.getBoolean(0.25)) continue;
		for (const maxRimWidth of [0.14, 0.06]) {
			drawing.fillBox(expandBox(floor, random.getFloat(0, maxRimWidth)), BLACK, {
				opacity: random.getFloat(0, 0.4),
			});
		}
		drawing.fillBox(
			floor,
			random.pickItem([pickGray(random, 5, 50), pickGray(random, 50, 230), pickBrown(random)]),
		);
	}
	if (random.getBoolean(0.18)) {
		const pickMargin = () => random.getFloat(0.2, 0.85) ** 2;
		const mat = {
			left: page.left - pickMargin(),
			top: page.top - pickMargin(),
			right: page.right + pickMargin(),
			bottom: page.bottom + pickMargin(),
		};
		drawing.fillPolygon(
			getBoxOutline(mat, 0.02),
			random.pickItem([
				pickGray(random, 10, 70),
				pickGray(random, 10, 170),
				pickColor(random, 10, 180),
			]),
		);
	}
}

const DESK_OBJECTS = [drawPen, drawCable, drawCup, drawDevice, drawDevice, drawKeyboard];

export function drawDeskObjects(random: Random, desk: Drawing, page: Box): void {
	for (let count = random.pickItem([0, 0, 1, 2, 4, 8]); count > 0; count--) {
		random.pickItem(DESK_OBJECTS)(
			random,
			createOutlineView(random, desk, expandBox(page, random.getFloat(0.1, 0.5 + count / 8))),
		);
	}
}

export function drawCentralObject(random: Random, desk: Drawing): void {
	random.pickItem([drawKeyboard, drawDevice, drawCup])(random, desk);
}

export function drawNeighboringSheet(random: Random, desk: Drawing, page: Box): void {
	drawOtherSheet(
		random,
		createOutlineView(random, desk, expandBox(page, random.getFloat(0.5, 1.3))),
	);
}

export function drawOccluders(random: Random, desk: Drawing, page: Box): void {
	for (let count = random.getInteger(1, 5); count > 0; count--) {
		random.pickItem([drawPen, drawPen, drawCable])(
			random,
			createOutlineView(random, desk, expandBox(page, -random.getFloat(0, 0.25))),
		);
	}
}

/** A larger sheet or an open notebook under the page. */
export function drawUnderlyingWriting(
	random: Random,
	desk: Drawing,
	page: Box,
	paper: Color,
): void {
	const scale = Math.max(1, 1.5 * page.bottom) * random.getFloat(1.6, 3);
	const origin = { x: random.getDeviation(0.3 * scale), y: random.getDeviation(0.4 * scale) };
	const angle = random.getDeviation(random.pickItem([0.1, 0.4, 1.5]));
	drawSheet(
		random,
		desk.createTransformedView(createPlacement(origin, angle, scale)),
		createPageBox(Math.SQRT2),
		tintColor(random, scaleColor(paper, random.getFloat(0.84, 1.03)), 12),
	);
}
