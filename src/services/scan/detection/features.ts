import type { Size } from "@/utils/size";
import { describeAlignment, type SegmentAxis } from "./alignment";
import { getAdjacentEvidence } from "./borders";
import { applySoftsign } from "./contrast";
import { getSideLength, type Side } from "./cornerGraph";
import { getMidpoint } from "./lineGeometry";
import type { Outline } from "./outlines";
import { SAMPLE_SPACING, type SurfaceSums } from "./profiles";
import { measureRegions, type Region, type RegionIndex } from "./regions";
import { describeShape } from "./shapeFeatures";

/**
 * The model's input. Values are roughly within -1 to 1 and do not depend on which way is up.
 * The model must be trained again after any change to their order or meaning.
 */
export interface OutlineFeatures {
	sides: number[][];
	overall: number[];
}

/** The differences that map to a feature value of 0.5. */
const HALF_LUMA_RATIO = 0.1;
const HALF_CHROMA_DIFFERENCE = 16;
const HALF_FRAME_DISTANCE = 12;
const HALF_SCORE_DEFICIT = 1;
/** Keeps ratios of nearly black surfaces stable. */
const LUMA_FLOOR = 16;
/** Keeps the fraction of print stable in a photo that has none. */
const PRINT_FLOOR = 0.001;
const QUARTER_STARTS = [0, 1 / 3, 2 / 3, 1];

function compareLuma(luma: number, reference: number): number {
	return applySoftsign((luma - reference) / (luma + reference + LUMA_FLOOR), HALF_LUMA_RATIO);
}

function scaleChroma(difference: number): number {
	return applySoftsign(Math.abs(difference), HALF_CHROMA_DIFFERENCE);
}

function describeSide(side: Side, inside: Region, { width, height }: Size): number[] {
	const { border, start, end } = side;
	const { profile, direction } = border;
	const signedSampleCount = end.incomingSample - start.outgoingSample;
	const getMean = (sums: Float32Array) =>
		(sums[end.incomingSample] - sums[start.outgoingSample]) / signedSampleCount;
	// A finger hides one part of an edge, and the edge of a sheet underneath shows in one part.
	const getQuarterMeans = (sums: Float32Array): number[] => {
		const step = Math.trunc(signedSampleCount / 4) || signedSampleCount;
		return QUARTER_STARTS.map((fraction) => {
			const first = start.outgoingSample + Math.round(fraction * (signedSampleCount - step));
			return (sums[first + step] - sums[first]) / step;
		});
	};
	const exactEdges = getQuarterMeans(profile.edge.exactEdge).sort((left, right) => left - right);
	const innerLumas = getQuarterMeans((direction > 0 ? profile.right : profile.left).luma);
	const describeSurface = (surface: SurfaceSums) => [
		compareLuma(getMean(surface.luma), inside.luma),
		compareLuma(getMean(surface.distantLuma), inside.luma),
		scaleChroma(getMean(surface.chroma) - inside.chroma),
		getMean(surface.roughness),
		getMean(surface.ink),
		getMean(surface.distantInk),
	];
	const startEvidence = getAdjacentEvidence(border, start.outgoingSample, 1);
	const endEvidence = getAdjacentEvidence(border, end.incomingSample, -1);
	const { x, y } = getMidpoint(start.point, end.point);
	return [
		Number(border.isFrame),
		applySoftsign(Math.min(x, y, width - x, height - y), HALF_FRAME_DISTANCE),
		getSideLength(side) / Math.max(width, height),
		Math.min(1, (direction * signedSampleCount * SAMPLE_SPACING) / getSideLength(side)),
		getMean(profile.edge.evidence),
		getMean(profile.edge.exactEdge),
		getMean(profile.edge.edgeStrength),
		getMean(profile.edge.coarseStrength),
		getMean(profile.edge.lumaStep) * direction,
		getMean(profile.edge.absoluteLumaStep),
		getMean(profile.edge.chromaStep),
		getMean(profile.edge.distantStep),
		getMean(profile.edge.centering),
		exactEdges[0],
		exactEdges[2],
		Math.min(...getQuarterMeans(profile.edge.absoluteLumaStep)),
		compareLuma(Math.max(...innerLumas), Math.min(...innerLumas)),
		Math.min(startEvidence, endEvidence),
		Math.max(startEvidence, endEvidence),
		Math.min(start.outgoingOvershoot, end.incomingOvershoot),
		Math.max(start.outgoingOvershoot, end.incomingOvershoot),
		// If both neighboring sides continue past this one, it is a fold or a rule within the page.
		Math.min(start.incomingOvershoot, end.outgoingOvershoot),
	].concat(
		describeSurface(direction > 0 ? profile.right : profile.left),
		describeSurface(direction > 0 ? profile.left : profile.right),
	);
}

function describeRegion(region: Region, whiteLevel: number): number[] {
	return [
		Math.sqrt(region.area),
		region.luma / whiteLevel,
		applySoftsign(region.lumaDeviation / (region.luma + LUMA_FLOOR), HALF_LUMA_RATIO),
		scaleChroma(region.chromaDeviation),
		Math.sqrt(Math.max(0, region.ink)),
		Math.sqrt(Math.max(0, region.print)),
		Math.sqrt(Math.max(0, region.lightInk)),
	];
}

export function describeOutline(
	{ sides, score }: Outline,
	bestScore: number,
	regionIndex: RegionIndex,
	segments: SegmentAxis[],
	size: Size,
): OutlineFeatures {
	const { whiteLevel } = regionIndex;
	const lines = sides.map(({ border }) => border.line);
	const { inside, outside } = measureRegions(regionIndex, lines);
	const insidePrint = inside.print * inside.area;
	return {
		sides: sides.map((side) => describeSide(side, inside, size)),
		overall: [
			insidePrint / (insidePrint + outside.print * outside.area + PRINT_FLOOR),
			compareLuma(outside.luma, inside.luma),
			scaleChroma(outside.chroma - inside.chroma),
			Math.abs(inside.chroma) / (inside.luma + LUMA_FLOOR),
			outside.luma / 255,
			applySoftsign(bestScore - score, HALF_SCORE_DEFICIT),
		].concat(
			describeShape(sides, size),
			describeAlignment(segments, lines),
			describeRegion(inside, whiteLevel),
			describeRegion(outside, whiteLevel),
		),
	};
}
