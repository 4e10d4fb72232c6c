import type { Size } from "@/utils/size";
import { fitSize } from "@/utils/size";

// In PDF points.
const A4 = { width: 595.28, height: 841.89 };
const US_LETTER = { width: 612, height: 792 };

// A crop by hand or by edge detection misses the sheet's aspect ratio by a few percent.
const ASPECT_RATIO_TOLERANCE = 0.05;

/**
 * Returns A4 or US Letter, in the image's orientation, when the image has about that shape. Any
 * other shape, such as a receipt's, is kept and sized to print on A4.
 */
export function getPaperSize(image: Size): Size {
	const [a4, usLetter] = [A4, US_LETTER].map((paper) =>
		image.width > image.height ? { width: paper.height, height: paper.width } : paper,
	);
	const matchesImage = (paper: Size): boolean =>
		Math.abs(image.width / image.height / (paper.width / paper.height) - 1) <=
		ASPECT_RATIO_TOLERANCE;
	return [a4, usLetter].find(matchesImage) ?? fitSize(image, a4);
}
