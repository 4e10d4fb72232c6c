import type { Point } from "@/services/scan/geometry";
import { type Color, pickColor, pickGray } from "./colors";
import {
	type Box,
	createBox,
	type Drawing,
	expandBox,
	getBoxOutline,
	getEllipseOutline,
	subdivideSegment,
} from "./drawing";
import type { Random } from "./random";
import { drawText, pickTextStyle, type TextStyle } from "./text";

type DrawBlock = (random: Random, drawing: Drawing, box: Box, style: TextStyle) => void;

function getRowRules({ left, top, right, bottom }: Box, count: number): Point[][] {
	return Array.from({ length: count + 1 }, (_, index) => {
		const y = top + ((bottom - top) * index) / count;
		return subdivideSegment({ x: left, y }, { x: right, y });
	});
}

function getColumnRules({ left, top, right, bottom }: Box, count: number): Point[][] {
	const transposed = getRowRules({ left: top, top: left, right: bottom, bottom: right }, count);
	return transposed.map((rule) => rule.map(({ x, y }) => ({ x: y, y: x })));
}

export function getGridRules(box: Box, rowCount: number, columnCount: number): Point[][] {
	return [...getRowRules(box, rowCount), ...getColumnRules(box, columnCount)];
}

function drawPicture(random: Random, drawing: Drawing, box: Box): void {
	const pickPaint = random.pickItem([
		() => pickColor(random),
		() => pickColor(random, 140, 240),
		() => pickGray(random, 20, 210),
	]);
	drawing.fillBox(box, pickPaint());
	for (let count = random.getInteger(4, 24); count > 0; count--) {
		const radiusX = (box.right - box.left) * random.getFloat(0.1, 0.5) ** 2;
		const radiusY = (box.bottom - box.top) * random.getFloat(0.1, 0.55) ** 2;
		const { left, top, right, bottom } = expandBox(box, -radiusX, -radiusY);
		const center = { x: random.getFloat(left, right), y: random.getFloat(top, bottom) };
		drawing.fillPolygon(getEllipseOutline(center, radiusX, radiusY), pickPaint(), { opacity: 0.8 });
	}
}

const drawFigure: DrawBlock = (random, drawing, box, style) => {
	const split = box.left + (box.right - box.left) * random.pickItem([0.35, 0.5, 0.65]);
	const halves = [
		{ ...box, right: split - 0.01 },
		{ ...box, left: split + 0.01 },
	];
	if (random.getBoolean(0.5)) halves.reverse();
	drawPicture(random, drawing, halves[0]);
	drawText(random, drawing, halves[1], style);
};

const drawTable: DrawBlock = (random, drawing, box, style) => {
	const rowCount = Math.ceil((box.bottom - box.top) / (style.lineHeight * random.getFloat(1.3, 4)));
	const rowHeight = (box.bottom - box.top) / rowCount;
	if (random.getBoolean(0.4)) {
		const color = pickColor(random, 110, 220);
		for (let row = 0; row < rowCount; row += 2) {
			drawing.fillBox(
				createBox(box.left, box.top + row * rowHeight, box.right - box.left, rowHeight),
				color,
			);
		}
	}
	drawing.strokePaths(
		getGridRules(box, rowCount, random.getInteger(1, 7)),
		style.color,
		random.getFloat(0.0007, 0.003),
	);
	drawText(random, drawing, expandBox(box, -0.01), { ...style, shortLineProbability: 0.8 });
};

const drawPanel: DrawBlock = (random, drawing, box, style) => {
	if (random.getBoolean(0.5)) {
		drawing.fillBox(box, pickColor(random), { opacity: random.getFloat(0.1, 0.5) });
	} else {
		drawing.strokePaths([getBoxOutline(box)], style.color, random.getFloat(0.001, 0.006));
	}
	drawText(random, drawing, expandBox(box, -random.getFloat(0.01, 0.05)), style);
};

/** Rows of pictures with captions, as in a catalog or a schoolbook. */
const drawGallery: DrawBlock = (random, drawing, box, style) => {
	const columnCount = random.getInteger(2, 3);
	const rowCount = Math.ceil((box.bottom - box.top) / 0.3);
	const width = (box.right - box.left) / columnCount;
	const height = (box.bottom - box.top) / rowCount;
	const tint = pickColor(random, 170, 245);
	for (let index = 0; index < columnCount * rowCount; index++) {
		const left = box.left + (index % columnCount) * width;
		const top = box.top + Math.floor(index / columnCount) * height;
		const frame = createBox(left, top, 0.94 * width, 0.75 * height);
		drawPicture(random, drawing, frame);
		drawing.fillBox(frame, tint, { opacity: 0.5 });
		drawText(random, drawing, { ...frame, top: frame.bottom + 0.01, bottom: top + height }, style);
	}
};

const BLOCKS: DrawBlock[] = [
	drawText,
	drawText,
	drawText,
	drawFigure,
	drawPicture,
	drawTable,
	drawPanel,
	drawGallery,
];

/** A colored header or footer that reaches the edge of the paper. */
function drawBanner(random: Random, drawing: Drawing, page: Box): void {
	const height = random.getFloat(0.05, random.pickItem([0.2, 0.2, 0.7 * page.bottom]));
	const top = random.getBoolean(0.7) ? page.top : page.bottom - height;
	const banner = { ...page, top, bottom: top + height };
	if (height > 0.2) drawPicture(random, drawing, banner);
	else drawing.fillBox(banner, pickColor(random));
	const color = random.pickItem([pickGray(random, 220, 240), pickGray(random, 10, 40)]);
	drawText(random, drawing, expandBox(banner, -0.06, -height / 4), {
		...pickTextStyle(random, Math.min(0.1, height / 2)),
		color,
	});
}

export function drawPrintedContent(random: Random, drawing: Drawing, page: Box): void {
	const body = expandBox(page, -random.getFloat(0.03, 0.14), -random.getFloat(0.04, 0.15));
	const style = pickTextStyle(random, random.getFloat(0.017, 0.042));
	const isTintedForm = random.getBoolean(0.08);
	if (isTintedForm)
		drawing.fillBox(page, pickColor(random), { opacity: random.getFloat(0.1, 0.4) });
	if (random.getBoolean(0.1))
		drawing.strokePaths([getBoxOutline(expandBox(body, 0.015))], style.color, 0.003);
	if (random.getBoolean(0.25))
		drawing.strokePaths(getRowRules(expandBox(body, 0, 0.015), 1), style.color, 0.002);
	const end = body.bottom - (random.getBoolean(0.3) ? random.getFloat(0, body.bottom) : 0);
	const blocks = random.getBoolean(0.25) ? [drawText] : BLOCKS;
	let top = body.top;
	if (random.getBoolean(0.6)) {
		const heading = {
			...expandBox(body, -random.getFloat(0, 0.2), 0),
			bottom: top + random.getFloat(0.05, 0.14),
		};
		drawText(random, drawing, heading, pickTextStyle(random, random.getFloat(0.03, 0.06)));
		top = heading.bottom + 0.01;
	}
	while (top < end - 0.06) {
		const bottom = Math.min(end, top + random.getFloat(0.12, 0.8));
		if (isTintedForm && random.getBoolean(0.6)) {
			drawing.fillBox(expandBox({ ...body, top, bottom }, 0.02, 0.007), pickGray(random, 220, 240));
		}
		random.pickItem(blocks)(random, drawing, { ...body, top, bottom }, style);
		top = bottom + random.getFloat(0.015, 0.07);
	}
	if (random.getBoolean(0.14)) drawBanner(random, drawing, page);
}

export function drawHandwrittenContent(random: Random, drawing: Drawing, page: Box): void {
	const style = pickTextStyle(random, random.getFloat(0.032, 0.075), true);
	const ruledArea = expandBox(page, -random.pickItem([0, 0.05]), -random.getFloat(0.05, 0.16));
	if (random.getBoolean(0.65)) {
		const rowCount = Math.round((2 * ruledArea.bottom) / style.lineHeight);
		const rules = random.getBoolean(0.2)
			? getGridRules(ruledArea, rowCount, Math.round(1 / style.lineHeight))
			: getRowRules(ruledArea, rowCount);
		drawing.strokePaths(rules, [70, 90, 130], 0.002, { opacity: random.getFloat(0.15, 0.9) });
		if (random.getBoolean(0.4)) drawing.strokePaths(getRowRules(ruledArea, 1), [50, 55, 80], 0.003);
		if (random.getBoolean(0.4))
			drawing.fillBox(
				createBox(page.left + 0.14, page.top, 0.003, 2 * page.bottom),
				[210, 90, 100],
			);
	}
	const body = expandBox(ruledArea, -random.getFloat(0.02, 0.1), 0);
	if (random.getBoolean(0.4)) body.bottom = random.getFloat(body.top + 0.1, body.bottom);
	random.pickItem([drawText, drawText, drawText, drawText, drawTable, drawPanel])(
		random,
		drawing,
		body,
		style,
	);
}

/** A heading and one box on an otherwise blank page, which resembles a card on a white desk. */
export function drawBoxedContent(random: Random, drawing: Drawing, page: Box): void {
	const style = pickTextStyle(random, random.getFloat(0.025, 0.08), random.getBoolean(0.3));
	const body = expandBox(page, -0.08);
	const heading = { ...body, right: random.getFloat(0, body.right), bottom: body.top + 0.07 };
	const box = {
		left: body.left * random.getFloat(0.2, 1),
		top: Math.max(heading.bottom, body.top * random.getFloat(0.1, 0.8)),
		right: body.right * random.getFloat(0.4, 1),
		bottom: body.bottom * random.getFloat(0.3, 1),
	};
	drawText(random, drawing, heading, style);
	random.pickItem([drawText, drawPanel, drawTable, drawPicture])(random, drawing, box, style);
	if (random.getBoolean(0.6)) {
		drawing.strokePaths(
			[getBoxOutline(expandBox(box, random.getFloat(0, 0.05)))],
			style.color,
			random.getFloat(0.002, 0.012),
		);
	}
}

export function drawReceiptContent(random: Random, drawing: Drawing, page: Box): void {
	const body = expandBox(page, -random.getFloat(0.02, 0.1), -random.getFloat(0.06, 0.25));
	const style = {
		...pickTextStyle(random, random.getFloat(0.055, 0.11)),
		shortLineProbability: 0.7,
	};
	const barcode = createBox(-0.35, random.getFloat(0, body.bottom - 0.12), 0.7, 0.12);
	drawText(random, drawing, { ...body, bottom: barcode.top }, style);
	drawText(random, drawing, { ...body, top: barcode.bottom + 0.04 }, style);
	if (random.getBoolean(0.5))
		drawing.strokePaths(
			getColumnRules(barcode, 50).filter(() => random.getBoolean(0.7)),
			style.color,
			0.009,
		);
	if (random.getBoolean(0.6))
		drawing.strokePaths(getRowRules(body, random.getInteger(1, 4)), style.color, 0.005, {
			opacity: 0.6,
		});
}

/** The pale pattern behind the print of an identity card. */
function drawSecurityPattern(random: Random, drawing: Drawing, page: Box): void {
	for (let count = random.getInteger(2, 8); count > 0; count--) {
		const radius = random.getFloat(0.08, 0.28);
		const { left, top, right, bottom } = expandBox(page, -radius);
		const center = { x: random.getFloat(left, right), y: random.getFloat(top, bottom) };
		drawing.fillPolygon(getEllipseOutline(center, radius), pickColor(random, 90, 255), {
			opacity: random.getFloat(0.08, 0.3),
		});
	}
}

export function drawCardContent(random: Random, drawing: Drawing, page: Box, color: Color): void {
	if (random.getBoolean(0.5)) drawSecurityPattern(random, drawing, page);
	if (random.getBoolean(0.3)) drawBanner(random, drawing, page);
	const body = expandBox(page, -random.getFloat(0.03, 0.08));
	const style = { ...pickTextStyle(random, random.getFloat(0.045, 0.09)), color };
	const split = random.getFloat(0.05, body.bottom);
	random.pickItem([drawFigure, drawFigure, drawText])(
		random,
		drawing,
		{ ...body, top: body.top + random.getFloat(0, 0.1), bottom: split },
		style,
	);
	drawText(random, drawing, { ...body, top: split + 0.02 }, style);
}
