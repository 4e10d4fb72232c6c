import { isConvexQuad, type Quad } from "../geometry";
import { type Border, findBorders } from "./borders";
import { findCandidates } from "./candidates";
import { chooseCrop } from "./chooseCrop";
import { analyzeImage } from "./imageAnalysis";
import type { Line } from "./lineGeometry";
import modelWeights from "./modelWeights.json";
import type { RgbaImage } from "./planes";
import { getOrderedCorners, isCrop } from "./polygons";
import { refineOutline } from "./refineOutline";

export interface PageOutline {
	/** They can lie outside the image. The image's frame supplies a side that has no edge. */
	corners: Quad;
	/** The sides that are edges of the paper, with the page on their right. */
	edges: Line[];
	/** The model's probability that the page has about this outline. */
	probability: number;
	/** The model's probability that the photo has nothing to crop. */
	noPageProbability: number;
	/** Whether it may well be a keyboard, a phone or a box on a page that fills the photo. */
	isTentative: boolean;
}

export interface Detection {
	/** Null if there is nothing to crop. */
	outline: PageOutline | null;
	borders: Border[];
}

/** Length in pixels of the long side of the image that `detectOutline` expects. */
export const DETECTION_LONG_SIDE = 384;

/** A narrower image, such as a long screenshot, has no room for a page and its surroundings. */
const MIN_SHORT_SIDE = 48;
/** Below this probability, other outlines contest the chosen one. */
export const MIN_CERTAIN_PROBABILITY = 0.6;
/** The probabilities of no page above which an outline is tentative. */
const TENTATIVE_LIMITS = { uncontested: 0.15, contested: 0.05 };

/** Finds a page of which at least two edges show. */
export function detectOutline(image: RgbaImage): Detection {
	if (Math.min(image.width, image.height) < MIN_SHORT_SIDE) return { outline: null, borders: [] };
	const analysis = analyzeImage(image);
	const borders = findBorders(analysis);
	const crop = chooseCrop(modelWeights, findCandidates(analysis, borders), image);
	if (!crop) return { outline: null, borders };
	const { candidate, probability, noPageProbability } = crop;
	const sides = refineOutline(analysis, candidate.polygon);
	const corners = getOrderedCorners(sides);
	const edges = sides.filter((_, index) => !candidate.borders[index].isFrame);
	const isContested = probability < MIN_CERTAIN_PROBABILITY;
	const isTentative =
		noPageProbability > TENTATIVE_LIMITS[isContested ? "contested" : "uncontested"];
	const isUsable = isConvexQuad(corners) && isCrop(corners, image);
	const outline = isUsable ? { corners, edges, probability, noPageProbability, isTentative } : null;
	return { outline, borders };
}
