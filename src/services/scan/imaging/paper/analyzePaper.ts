import type { Size } from "@/utils/size";
import type { RgbaImage } from "../../detection/planes";
import { createColorGrid } from "./colorGrid";
import { fillHoles } from "./fillHoles";
import { findPaper } from "./findPaper";
import { findPictures } from "./pictures";
import { measureTint, type Tint } from "./tint";

/** The paper of a page, on a grid of cells. */
export interface Paper extends Size {
	/** 1 for each cell of bare paper, lit or in shadow; 0 for pictures and filled areas. */
	mask: Uint8Array;
	/** The paper's color in each cell, estimated where it is covered. */
	blankCells: RgbaImage;
	/** The cells of each picture. */
	pictures: number[][];
	tint: Tint | null;
}

/** `cells` is a small copy of the page without its strokes. Returns null if it shows no paper. */
export function analyzePaper(cells: RgbaImage, isCard: boolean): Paper | null {
	const grid = createColorGrid(cells);
	const paperCells = findPaper(grid);
	if (!paperCells) return null;
	const { mask, mainCells } = paperCells;
	const blankCells = fillHoles(cells, mask);
	return {
		width: cells.width,
		height: cells.height,
		mask,
		blankCells,
		pictures: findPictures(grid, mask),
		tint: measureTint({ cells, grid, blankCells, mask, mainCells, isCard }),
	};
}
