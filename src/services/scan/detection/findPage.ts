import { yieldToEventLoop } from "@/utils/yieldToEventLoop";
import { getRectangleCorners, type Quad } from "../geometry";
import type { OutlineCertainty, Rotation } from "../imaging/types";
import { detectOutline, type PageOutline } from "./detectOutline";
import { createLine, getTurnCosine, getTurnSine, type Line } from "./lineGeometry";
import { findPageByText } from "./partial/findPageByText";
import type { RgbaImage } from "./planes";
import { measureOverlap } from "./polygons";
import { type PrintSample, readPrint } from "./print/readPrint";

export interface FoundPage {
	corners: Quad | null;
	certainty: OutlineCertainty;
	rotation: Rotation;
}

const MIN_CERTAIN_PROBABILITY = 0.6;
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
	const detection = detectOutline(image);
	await yieldToEventLoop();
	if (detection.outline?.edges.length === 4 && !detection.outline.isTentative) {
		const { corners } = detection.outline;
		const rotation = findUprightRotation(samplePrint(corners));
		return { corners, certainty: getCertainty(detection.outline), rotation };
	}
	const { corners, outline, hasText, readingDirection } = await findPageByText(
		detection,
		image,
		samplePrint(null),
	);
	const { retainedFraction } = measureOverlap(corners, getRectangleCorners(image), image);
	const isCloseUp = hasText && retainedFraction > MIN_CLOSE_UP_FRACTION;
	const certaintyByText = hasText ? "certain" : "notFound";
	return {
		corners,
		certainty: outline && !isCloseUp ? getCertainty(outline) : certaintyByText,
		rotation: getRotation(
			readingDirection,
			corners ? createLine(corners[0], corners[1]) : HORIZONTAL,
		),
	};
}
