import type { Size } from "@/utils/size";
import { createMask, findComponents, getGridBounds } from "../../detection/grid";
import type { RgbaImage } from "../../detection/planes";
import { getQuantile } from "../../detection/statistics";
import { type Levels, measureLevels } from "../levels";
import type { Paper } from "../paper/analyzePaper";
import { measureBlocks } from "./blockGrid";
import { findPaleMarks } from "./paleMarks";
import { findShowThrough } from "./showThrough";
import { findSlivers } from "./slivers";

/** What a block of the page shows. Each kind is drawn with its own levels. */
export enum Content {
	Blank,
	Strokes,
	StrokesOverShowThrough,
	PaleMark,
	Fill,
	Picture,
}

/** One `Content` for each block, in row-major order. */
export interface ContentGrid extends Size {
	contents: Uint8Array;
}

export interface ContentMap extends ContentGrid {
	levels: Levels;
	/** The height of typical print over the page's short side, or 0 without print. */
	printHeight: number;
}

export interface ContentInput {
	sample: RgbaImage;
	/** The sample with one pixel for each block. */
	page: RgbaImage;
	/** `page` as the camera would have seen it blank. */
	blankPage: RgbaImage;
	paper: Paper;
	isCropped: boolean;
	/** Whether bare paper is drawn instead of being left blank. */
	keepsPaper: boolean;
}

/** Strokes darker than this fraction of the paper are certainly on the front. */
const MAX_DARK_LEVEL = 0.72;
/** Noise makes a block's darkest pixel this much darker than its mean. */
const NOISE_MARGIN = 0.01;
const MIN_WORD_BLOCK_COUNT = 8;

function measurePrintHeight(size: Size, darkBlocks: number[]): number {
	const heights = findComponents(createMask(size, darkBlocks), size.width)
		.filter((word) => word.length >= MIN_WORD_BLOCK_COUNT)
		.map((word) => {
			const { left, top, right, bottom } = getGridBounds(word, size.width);
			// On a page that lies sideways, the height of a word is its length.
			return Math.min(bottom - top, 1.5 * (right - left));
		});
	return getQuantile(heights, 0.5) / Math.min(size.width, size.height);
}

/** Returns `Fill` or `Picture` for the blocks that are not paper, and `Blank` for the others. */
function mapCoveredBlocks({ width, height }: Size, paper: Paper): Uint8Array {
	const contents = new Uint8Array(width * height);
	const pictureMask = createMask(paper, paper.pictures.flat());
	const getColumn = (cellX: number): number => Math.round((cellX * width) / paper.width);
	const getRow = (cellY: number): number => Math.round((cellY * height) / paper.height);
	for (let cell = paper.mask.indexOf(0); cell >= 0; cell = paper.mask.indexOf(0, cell + 1)) {
		const content = pictureMask[cell] ? Content.Picture : Content.Fill;
		const x = cell % paper.width;
		const y = (cell - x) / paper.width;
		for (let row = getRow(y); row < getRow(y + 1); row++) {
			contents.fill(content, row * width + getColumn(x), row * width + getColumn(x + 1));
		}
	}
	return contents;
}

export function mapContent(input: ContentInput): ContentMap {
	const { sample, page, blankPage, paper } = input;
	const contents = mapCoveredBlocks(page, paper);
	const levels = measureLevels(page, blankPage, contents);
	const grid = measureBlocks(sample, blankPage, levels.white - NOISE_MARGIN);
	const strokeBlocks = grid.markedBlocks.filter((block) => contents[block] === Content.Blank);
	const darkBlocks = strokeBlocks.filter((block) => grid.darkest[block] < MAX_DARK_LEVEL);
	if (input.keepsPaper) {
		contents.fill(Content.Picture);
	} else {
		const paleMask = findPaleMarks(grid, page, blankPage);
		const nearDarkMask = createMask(grid, darkBlocks, 1);
		const faintBlocks = strokeBlocks.filter((block) => !nearDarkMask[block]);
		const showThrough = findShowThrough(grid, faintBlocks, darkBlocks.length);
		const darkContent = showThrough.length > 0 ? Content.StrokesOverShowThrough : Content.Strokes;
		for (const block of strokeBlocks) {
			if (paleMask[block]) contents[block] = Content.PaleMark;
			else contents[block] = nearDarkMask[block] ? darkContent : Content.Strokes;
		}
		for (const block of showThrough) contents[block] = Content.Blank;
	}
	if (input.isCropped) {
		for (const block of findSlivers(grid, sample, blankPage)) contents[block] = Content.Blank;
	}
	const { width, height } = grid;
	return { width, height, contents, levels, printHeight: measurePrintHeight(grid, darkBlocks) };
}
