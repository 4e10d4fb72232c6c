import type { Quad } from "../geometry";
import { findCandidates } from "./candidates";
import { chooseCrop } from "./chooseCrop";
import { fitToFrame } from "./fitToFrame";
import { analyzeImage } from "./imageAnalysis";
import modelWeights from "./modelWeights.json";
import type { RgbaImage } from "./planes";
import { getArea } from "./polygons";
import { refineOutline } from "./refineOutline";

/** Length in pixels of the long side of the image that `detectCorners` expects. */
export const DETECTION_LONG_SIDE = 384;

/** A narrower image, such as a long screenshot, has no room for a page and its surroundings. */
const MIN_SHORT_SIDE = 48;
/** A crop that keeps more of the photo than this is no different from none. */
const MAX_CROP_FRACTION = 0.99;

/** Returns the page's corners within the bounds of `image`, or null to keep the whole photo. */
export function detectCorners(image: RgbaImage): Quad | null {
	if (Math.min(image.width, image.height) < MIN_SHORT_SIDE) return null;
	const analysis = analyzeImage(image);
	const page = chooseCrop(modelWeights, findCandidates(analysis), image);
	if (!page) return null;
	const crop = fitToFrame(refineOutline(analysis, page), image);
	return getArea(crop) > MAX_CROP_FRACTION * image.width * image.height ? null : crop;
}
