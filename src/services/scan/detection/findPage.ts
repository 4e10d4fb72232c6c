import { yieldToEventLoop } from "@/utils/yieldToEventLoop";
import { getRectangleCorners, type Quad } from "../geometry";
import type { OutlineCertainty, Rotation } from "../imaging/types";
import {
	type Detection,
	detectOutline,
	MIN_CERTAIN_PROBABILITY,
	type PageOutline,
} from "./detectOutline";
import { createLine, getTurnCosine, getTurnSine, type Line } from "./lineGeometry";
import { findPageByText, isPrintedBox } from "./partial/findPageByText";
import type { RgbaImage } from "./planes";
import { measureOverlap } from "./polygons";
import { type PrintSample, readPrint } from "./print/readPrint";

export interface FoundPage {
	corners: Quad | null;
	certainty: OutlineCertainty;
	rotation: Rotation;
}

/** Above this probability of no page, the text around an outline is worth reading. */
const MAX_UNCHECKED_PROBABILITY = 0.025;
/** A crop that keeps this much of a photo of text is not worth a warning. */
const MIN_CLOSE_UP_FRACTION = 0.75;
const ROTATIONS: Rotation[] = [0, 90, 180, 270];
const HORIZONTAL: Line = { x: 0, y: 0, directionX: 1, directionY: 0 };

/** Returns the rotation that turns `readingDirection` to run along the page's `topSide`. */
function getRotation(readingDirection: Line | null, topSide: Line): Rotation {
	if (!readingDirection) return 0;
	const angle = Math.atan2(
		getTurnSine(readingDirection, topSide),
		getTurnCosine(readingDirection, topSide),
	);
	return ROTATIONS[Math.round(4 + angle / (Math.PI / 2)) % 4];
}

/** Returns the rotation that makes the text in `sample` upright, or 0 in doubt. */
export function findUprightRotation(sample: PrintSample): Rotation {
	return getRotation(readPrint(sample, () => true).readingDirection, HORIZONTAL);
}

function getCertainty({ probability, isTentative }: PageOutline): OutlineCertainty {
	return isTentative || probability < MIN_CERTAIN_PROBABILITY ? "doubtful" : "certain";
}

/** `samplePrint` samples the part of the photo inside corners that are in the pixels of `image`. */
export async function findPage(
	image: RgbaImage,
	samplePrint: (corners: Quad | null) => PrintSample,
): Promise<FoundPage> {
	const { outline, borders } = detectOutline(image);
	await yieldToEventLoop();
	if (!outline || outline.edges.length < 4 || outline.isTentative) {
		return findUnclearPage({ outline, borders }, image, samplePrint(null));
	}
	if (outline.noPageProbability > MAX_UNCHECKED_PROBABILITY) {
		const sample = samplePrint(null);
		if (isPrintedBox(outline, image, sample)) {
			const page = await findUnclearPage({ outline: null, borders }, image, sample);
			return { ...page, certainty: "doubtful" };
		}
	}
	const rotation = findUprightRotation(samplePrint(outline.corners));
	return { corners: outline.corners, certainty: getCertainty(outline), rotation };
}

/** `sample` shows the whole photo. */
async function findUnclearPage(
	detection: Detection,
	image: RgbaImage,
	sample: PrintSample,
): Promise<FoundPage> {
	const { corners, outline, hasText, readingDirection } = await findPageByText(
		detection,
		image,
		sample,
	);
	const { retainedFraction } = measureOverlap(corners, getRectangleCorners(image), image);
	const isCloseUp = hasText && retainedFraction > MIN_CLOSE_UP_FRACTION;
	const isOutlineRejected = detection.outline !== null && outline === null;
	const certaintyWithText = isOutlineRejected ? "doubtful" : "certain";
	const certaintyByText = hasText ? certaintyWithText : "notFound";
	return {
		corners,
		certainty: outline && !isCloseUp ? getCertainty(outline) : certaintyByText,
		rotation: getRotation(
			readingDirection,
			corners ? createLine(corners[0], corners[1]) : HORIZONTAL,
		),
	};
}
