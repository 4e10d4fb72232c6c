import { getLuma } from "./colorMatrix";
import type { Levels } from "./levels";
import { Content } from "./marks/contentMap";
import { getPaperRatios, type Tint } from "./paper/tint";
import type { PageLook } from "./types";

/** Low, to keep the dark tones of pictures and filled areas. */
const PICTURE_BLACK = 0.07;
const PALE_MARK_BLACK = 0.12;
const SHOW_THROUGH_WHITE = 0.86;
const BLACK_WHITE_MIN_BLACK = 0.55;
/** A ramp between these fractions, because a threshold would drop faint strokes and jag letters. */
const BLACK_WHITE_RAMP: Levels = { black: 0.29, white: 0.96 };
/** In black and white, filled areas above this fraction of the paper's brightness turn white. */
const BLACK_WHITE_FILL_LEVEL = 0.85;

/** Returns the levels that have the effect of `first` and then `second`. */
function chainLevels(first: Levels, second: Levels): Levels {
	const range = first.white - first.black;
	return { black: first.black + range * second.black, white: first.black + range * second.white };
}

/** Returns the levels of each kind of content, as fractions of white in the page's light. */
export function getContentLevels(
	levels: Levels,
	tint: Tint | null,
	look: PageLook,
): [Content, Levels][] {
	const isBlackWhite = look === "blackWhite";
	const paperLevel = tint ? getLuma(getPaperRatios(tint)) : 1;
	const createLevels = (black: number, white: number): Levels => ({ black: black * white, white });
	const createInkLevels = (black: number, white: number): Levels => {
		const inkLevels = createLevels(black, white * paperLevel);
		return isBlackWhite ? chainLevels(inkLevels, BLACK_WHITE_RAMP) : inkLevels;
	};
	const { white } = levels;
	const black = Math.max(levels.black, isBlackWhite ? BLACK_WHITE_MIN_BLACK : 0);
	const paleMarkWhite = white * paperLevel * (isBlackWhite ? BLACK_WHITE_RAMP.white : 1);
	return [
		[Content.Strokes, createInkLevels(black, white)],
		[
			Content.StrokesOverShowThrough,
			createInkLevels((black * white) / SHOW_THROUGH_WHITE, SHOW_THROUGH_WHITE),
		],
		[Content.PaleMark, createLevels(PALE_MARK_BLACK, paleMarkWhite)],
		[
			Content.Fill,
			createInkLevels(PICTURE_BLACK, white * (isBlackWhite ? BLACK_WHITE_FILL_LEVEL : 1)),
		],
		[Content.Picture, createLevels(PICTURE_BLACK, tint ? 1 : white)],
	];
}
