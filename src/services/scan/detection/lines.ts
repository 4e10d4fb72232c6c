import type { Size } from "@/utils/size";
import { getBandDifference, sampleBand } from "./bands";
import { applySoftsign } from "./contrast";
import { fitLine, getOffset, getPosition, type Line } from "./lineGeometry";
import type { Planes } from "./planes";
import type { Segment } from "./segments";

interface WeightedSegment extends Segment {
	weight: number;
}

/** These limits bound the running time on cluttered photos. */
const MAX_SEGMENT_COUNT = 260;
const MAX_LINE_COUNT = 44;
const SAMPLES_PER_SEGMENT = 3;
/** In levels. The minimum keeps white paper on a white desk, where only a thin shadow shows. */
const MIN_DIFFERENCE = 2;
const HALF_DIFFERENCE = 10;
/** Collinear segments differ by under 8 degrees, and by this offset plus a drift per pixel apart. */
const MAX_MERGE_SINE = Math.sin((8 * Math.PI) / 180);
const MAX_MERGE_OFFSET = 1.3;
const MAX_MERGE_DRIFT = 0.008;
/** The distance along a line from the center, in long sides, at which a segment has half weight. */
const HALF_WEIGHT_DISTANCE = 0.25;
const SECTOR_COUNT = 8;
/** Each stronger line in the same sector scales a line's priority by this factor. */
const SECTOR_DISCOUNT = 0.85;

/** Weights length by how much the segment resembles a page border: two surfaces, one of them plain. */
function weighSegment(planes: Planes, { line, points, length }: Segment): WeightedSegment {
	let resemblance = 0;
	for (let sample = 0.5; sample < SAMPLES_PER_SEGMENT; sample++) {
		const { x, y } = points[Math.floor((sample / SAMPLES_PER_SEGMENT) * points.length)];
		const right = sampleBand(planes, x, y, -line.directionY, line.directionX);
		const left = sampleBand(planes, x, y, line.directionY, -line.directionX);
		const roughness = Math.min(left.lumaRange, right.lumaRange);
		resemblance += applySoftsign(
			getBandDifference(left, right) + MIN_DIFFERENCE,
			HALF_DIFFERENCE + 2 * roughness,
		);
	}
	// A page's borders pass by the center of the photo; the edges of clutter often point toward it.
	const { width, height } = planes;
	const halfWeightDistance = HALF_WEIGHT_DISTANCE * Math.max(width, height);
	const centrality =
		1 / (1 + (getPosition(line, { x: width / 2, y: height / 2 }) / halfWeightDistance) ** 2);
	return { line, points, length, weight: length * resemblance * centrality };
}

function isOnLine(line: Line, segment: Segment): boolean {
	const tolerance = MAX_MERGE_OFFSET + MAX_MERGE_DRIFT * Math.abs(getPosition(line, segment.line));
	return (
		Math.abs(getOffset(line, segment.line)) < tolerance &&
		Math.abs(getOffset(line, segment.points[0])) < 2 * tolerance
	);
}

/** Rejoins the pieces of an edge that a finger, a pen or a loss of contrast interrupts. */
function mergeCollinearSegments(sortedSegments: WeightedSegment[]): WeightedSegment[] {
	const groups: WeightedSegment[] = [];
	for (const segment of sortedSegments) {
		const { directionX, directionY } = segment.line;
		const group = groups.find(({ line }) => {
			const sine = line.directionX * directionY - line.directionY * directionX;
			return sine < MAX_MERGE_SINE && sine > -MAX_MERGE_SINE && isOnLine(line, segment);
		});
		if (group) {
			group.points = group.points.concat(segment.points);
			group.line = fitLine(group.points);
			group.weight += segment.weight;
		} else {
			groups.push({ ...segment });
		}
	}
	return groups;
}

/** The direction in which `line` lies from the image's center, as an index below `SECTOR_COUNT`. */
function getSector(line: Line, { width, height }: Size): number {
	const sign = getOffset(line, { x: width / 2, y: height / 2 }) < 0 ? -1 : 1;
	const turns = Math.atan2(sign * line.directionY, sign * line.directionX) / (2 * Math.PI);
	return Math.round((turns + 1) * SECTOR_COUNT) % SECTOR_COUNT;
}

function sortByWeight<Item extends { weight: number }>(items: Item[]): Item[] {
	return items.sort((first, second) => second.weight - first.weight);
}

/**
 * Selects the lines that may be page borders. Lines compete mainly within their own sector, so
 * that many ruled lines cannot displace the one faint border on another side.
 */
export function selectLines(planes: Planes, segments: Segment[]): Line[] {
	const weighted = sortByWeight(segments.map((segment) => weighSegment(planes, segment)));
	const groups = sortByWeight(mergeCollinearSegments(weighted.slice(0, MAX_SEGMENT_COUNT)));
	const sectorCounts = new Uint16Array(SECTOR_COUNT);
	const discounted = groups.map(({ line, weight }) => {
		const rank = sectorCounts[getSector(line, planes)]++;
		return { line, weight: weight * SECTOR_DISCOUNT ** rank };
	});
	return sortByWeight(discounted)
		.slice(0, MAX_LINE_COUNT)
		.map(({ line }) => line);
}
