import type { Size } from "@/utils/size";
import { getRectangleCorners, type Point } from "../../geometry";
import { type Border, getSampleIndex } from "../borders";
import { getOffset, getTilt, getTurnCosine, getTurnSine, type Line } from "../lineGeometry";
import { clipPolygon, getArea, type Polygon } from "../polygons";
import { getFamilyLine, type LineFamily } from "./convergence";

interface EdgeSearch {
	borders: Border[];
	knownEdges: Line[];
	/** The direction of the rows of print, and the less certain one across them. */
	directions: LineFamily[];
	/** The ends of the lines of print, none of which an edge may cut off. */
	printPoints: Point[];
	size: Size;
}

/** How far an edge may turn from each of the page's two estimated directions. */
const MAX_TURN_SINES = [0.1, 0.25];
/** A straighter line belongs to a screenshot or a flatbed scan. */
const MIN_TILT = 0.002;
/** A straighter line with no other edge beside it is as likely to be that of a printed band. */
const MIN_SOLE_EDGE_TILT = 0.02;
const MIN_SAMPLE_COUNT = 5;
/** An edge this short cuts off only a corner of the photo, so any desk will do. */
const MAX_CORNER_SAMPLE_COUNT = 12;
const MAX_CANDIDATE_COUNT = 7;
const MIN_VISIBLE_FRACTION = 0.5;
/** Limits on the means of the profile's channels along an edge. */
const MIN_EXACT_EDGE = 0.7;
const MIN_CENTERING = 0.48;
const MIN_LUMA_STEP = 0.4;
const MAX_DESK_INK = 0.45;

/** Whether `border`, where it bounds `page`, is a sharp step from paper to a darker, plain desk. */
function isPaperEdge({ line, profile, direction }: Border, page: Polygon): boolean {
	const samples = page
		.filter((vertex) => Math.abs(getOffset(line, vertex)) < 0.01)
		.map((vertex) => getSampleIndex(profile, vertex));
	const start = Math.min(...samples);
	const end = Math.max(...samples);
	if (end - start < MIN_SAMPLE_COUNT) return false;
	const getMean = (sums: Float32Array): number => (sums[end] - sums[start]) / (end - start);
	const desk = direction > 0 ? profile.left : profile.right;
	const { exactEdge, centering, lumaStep, absoluteLumaStep } = profile.edge;
	if (getMean(exactEdge) <= MIN_EXACT_EDGE || getMean(centering) <= MIN_CENTERING) return false;
	if (end - start <= MAX_CORNER_SAMPLE_COUNT) return getMean(absoluteLumaStep) > MIN_LUMA_STEP;
	return getMean(lumaStep) * direction > MIN_LUMA_STEP && getMean(desk.distantInk) < MAX_DESK_INK;
}

function isSameSide(first: Line, second: Line): boolean {
	return getTurnCosine(first, second) > Math.SQRT1_2;
}

function listCandidates({ borders, directions, printPoints }: EdgeSearch): Border[] {
	const getStrength = ({ profile, direction }: Border): number =>
		direction * profile.edge.lumaStep[profile.sampleCount];
	const followsPage = (line: Line): boolean =>
		directions.some(
			(family, index) =>
				Math.abs(getTurnSine(getFamilyLine(family, line), line)) < MAX_TURN_SINES[index],
		);
	return borders
		.filter(({ line }) => getTilt(line) > MIN_TILT)
		.filter(({ line }) => followsPage(line))
		.filter(({ line }) => printPoints.every((point) => getOffset(line, point) > 0))
		.sort((first, second) => getStrength(second) - getStrength(first))
		.slice(0, MAX_CANDIDATE_COUNT);
}

/** Adds to `knownEdges` the set of paper edges that leaves the least desk around the print. */
export function findVisibleEdges(search: EdgeSearch): Line[] {
	const { knownEdges, size } = search;
	const frame: Polygon = getRectangleCorners(size);
	const listEdges = (borders: Border[]): Line[] => [
		...knownEdges,
		...borders.map(({ line }) => line),
	];
	const combinations: Border[][] = [[]];
	for (const border of listCandidates(search)) {
		const openCombinations = combinations.filter(
			(borders) => !listEdges(borders).some((edge) => isSameSide(edge, border.line)),
		);
		combinations.push(...openCombinations.map((borders) => [...borders, border]));
	}
	let best = { edges: knownEdges, area: Number.POSITIVE_INFINITY };
	for (const borders of combinations) {
		const edges = listEdges(borders);
		if (edges.length === 1 && getTilt(edges[0]) < MIN_SOLE_EDGE_TILT) continue;
		const page = edges.reduce(clipPolygon, frame);
		const area = getArea(page);
		const isBetter = area < best.area && area > MIN_VISIBLE_FRACTION * getArea(frame);
		if (isBetter && borders.every((border) => isPaperEdge(border, page))) best = { edges, area };
	}
	return best.edges;
}
