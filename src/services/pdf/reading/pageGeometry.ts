import type { PDFDict } from "leafkeep-libraries/pdf";
import type { Size } from "@/utils/size";
import { getNumberEntry, listNumbers } from "../objects";

/** Readers assume it for a page without a valid box. */
const US_LETTER_BOX = [0, 0, 612, 792];

/** A box gives any two opposite corners. `axis` is 0 for x and 1 for y. */
function measureOverlap(boxes: number[][], axis: 0 | 1): number {
	const starts = boxes.map((box) => Math.min(box[axis], box[axis + 2]));
	const ends = boxes.map((box) => Math.max(box[axis], box[axis + 2]));
	return Math.min(...ends) - Math.max(...starts);
}

function hasOverlap(boxes: number[][]): boolean {
	return measureOverlap(boxes, 0) > 0 && measureOverlap(boxes, 1) > 0;
}

/** Returns the size in points in which readers show the page. */
export function getPageSize(page: PDFDict): Size {
	const mediaBox = listNumbers(page, "MediaBox");
	const cropBox = listNumbers(page, "CropBox");
	const boxes = [[mediaBox, cropBox], [mediaBox], [cropBox]].find(hasOverlap) ?? [US_LETTER_BOX];
	const width = measureOverlap(boxes, 0);
	const height = measureOverlap(boxes, 1);
	const isSideways = (getNumberEntry(page, "Rotate") ?? 0) % 180 !== 0;
	return isSideways ? { width: height, height: width } : { width, height };
}
