import type { Point } from "@/services/scan/geometry";
import { type Color, pickGray } from "./colors";
import type { Box, Drawing } from "./drawing";
import type { Random } from "./random";

export interface TextStyle {
	lineHeight: number;
	/** Glyph height as a fraction of `lineHeight`. */
	glyphHeightFraction: number;
	/** Stroke width as a fraction of the glyph height. */
	weight: number;
	color: Color;
	opacity: number;
	isHandwritten: boolean;
	shortLineProbability: number;
}

export function pickTextStyle(
	random: Random,
	lineHeight: number,
	isHandwritten = false,
): TextStyle {
	return {
		lineHeight,
		glyphHeightFraction: isHandwritten ? random.getFloat(0.3, 0.55) : random.getFloat(0.35, 0.7),
		weight: isHandwritten ? random.getFloat(0.06, 0.13) : random.getFloat(0.08, 0.18),
		color: isHandwritten && random.getBoolean(0.6) ? [30, 45, 150] : pickGray(random, 10, 60),
		opacity: random.getFloat(0.4, 1),
		isHandwritten,
		shortLineProbability: random.pickItem([0.1, 0.3, 0.9]),
	};
}

/** Glyphs are random strokes, so that a scene does not depend on the installed fonts. */
export function drawText(random: Random, drawing: Drawing, box: Box, style: TextStyle): void {
	const height = style.lineHeight * style.glyphHeightFraction;
	const advance = height * 0.8;
	const glyphs: Point[][] = [];
	for (let top = box.top; top + height <= box.bottom; top += style.lineHeight) {
		if (top > box.top && random.getBoolean(0.12)) continue;
		const lengthFraction = random.getBoolean(style.shortLineProbability)
			? random.getFloat(0.2, 1)
			: 1;
		const right = box.left + (box.right - box.left) * lengthFraction;
		const slope = style.isHandwritten ? random.getDeviation(0.03) : 0;
		for (let left = box.left; left + advance <= right; left += advance) {
			if (random.getBoolean(style.isHandwritten ? 0.25 : 0.15)) continue;
			const jitter = style.isHandwritten ? random.getDeviation(height / 2) : 0;
			const y = top + slope * (left - box.left) + jitter;
			glyphs.push(
				[1, 0, random.getFloat(), random.pickItem([0.5, 1])].map((fraction) => ({
					x: left + random.getFloat(0, 0.8 * advance),
					y: y + fraction * height,
				})),
			);
		}
	}
	drawing.strokePaths(glyphs, style.color, height * style.weight, { opacity: style.opacity });
}
