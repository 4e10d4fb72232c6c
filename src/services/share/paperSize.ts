import {
	estimatePaperSize,
	findRecordedPaperSize,
	MILLIMETERS_PER_INCH,
} from "@/services/scan/imaging/paperFormats";
import type { Size } from "@/utils/size";

const POINTS_PER_MILLIMETER = 72 / MILLIMETERS_PER_INCH;
/** PDF readers reject or clip a page with a longer side. */
const MAX_SIDE_POINTS = 14_400;

/**
 * Returns the size of the PDF page for `image`, in points. `jpegBytes`, the start of its file,
 * tells papers of one shape apart, such as a passport page and A4.
 */
export function getPaperSize(image: Size, jpegBytes?: Uint8Array): Size {
	const { width, height } =
		(jpegBytes && findRecordedPaperSize(image, jpegBytes)) ?? estimatePaperSize(image);
	const scale = Math.min(POINTS_PER_MILLIMETER, MAX_SIDE_POINTS / Math.max(width, height));
	return { width: width * scale, height: height * scale };
}
