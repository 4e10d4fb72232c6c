import type { Size } from "@/utils/size";
import { findComponents, getGridBounds } from "../../detection/grid";
import { getQuantile } from "../../detection/statistics";
import type { ColorGrid } from "./colorGrid";

const MIN_PICTURE_CELL_COUNT = 40;
/** A fill has one color throughout. A picture's dark and light parts differ by this much. */
const MIN_PICTURE_CONTRAST = Math.log(1.25);
/** The paper's mask leaves out this many cells of bare paper around a picture. */
const PAPER_MARGIN = 2;

/** Returns the cells of each area outside `paperMask` that has tones, unlike a flat fill. */
export function findPictures({ width, lightness }: ColorGrid, paperMask: Uint8Array): number[][] {
	const coveredMask = paperMask.map((isPaper) => 1 - isPaper);
	const isInterior = (cell: number): boolean =>
		[-1, 1, -width, width].every((step) => !paperMask[cell + PAPER_MARGIN * step]);
	return findComponents(coveredMask, width)
		.map((cells) => cells.filter(isInterior))
		.filter((cells) => {
			if (cells.length < MIN_PICTURE_CELL_COUNT) return false;
			const values = cells.map((cell) => lightness[cell]);
			return getQuantile(values, 0.85) - getQuantile(values, 0.05) > MIN_PICTURE_CONTRAST;
		});
}

/** Whether `picture` has the shape and position of the portrait on a passport's data page. */
export function isPassportPortrait(picture: number[], page: Size): boolean {
	const { left, top, right, bottom } = getGridBounds(picture, page.width);
	const height = bottom - top;
	const isUpright = height > right - left && height < 1.6 * (right - left);
	const isHalfHeight = height > 0.35 * page.height && height < 0.7 * page.height;
	return isUpright && isHalfHeight && right < 0.45 * page.width;
}
