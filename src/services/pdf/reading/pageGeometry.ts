import type { PDFDict } from "leafkeep-pdf-core";
import type { Size } from "@/utils/size";
import { getNumberEntry, listNumbers } from "../objects";

/** Readers assume it for a page without a valid box. */
const US_LETTER_BOX = [0, 0, 612, 792];

/** Returns the size in points in which readers show the page. */
export function getPageSize(page: PDFDict): Size {
	const boxes = [listNumbers(page, "CropBox"), listNumbers(page, "MediaBox")];
	const [left, bottom, right, top] =
		boxes.find((box) => box.length === 4 && box[0] !== box[2] && box[1] !== box[3]) ??
		US_LETTER_BOX;
	const width = Math.abs(right - left);
	const height = Math.abs(top - bottom);
	const isSideways = (getNumberEntry(page, "Rotate") ?? 0) % 180 !== 0;
	return isSideways ? { width: height, height: width } : { width, height };
}
