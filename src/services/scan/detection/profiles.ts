import type { Size } from "@/utils/size";
import { type Band, getBandDifference, sampleBand } from "./bands";
import { getCellIndex } from "./cells";
import { applySoftsign } from "./contrast";
import { getAlignedStep } from "./edges";
import { COARSE_SCALE, type ImageAnalysis } from "./imageAnalysis";
import { getPointAt, type Line } from "./lineGeometry";
import { getPixelIndex } from "./planes";

/** Pixels between samples along a line. */
export const SAMPLE_SPACING = 4;

const EDGE_CHANNELS = [
	// An edge at either scale, weighted by how much the two surfaces differ.
	"evidence",
	// How near the line a fine edge runs.
	"exactEdge",
	"edgeStrength",
	"coarseStrength",
	// Positive where the right side is brighter.
	"lumaStep",
	"absoluteLumaStep",
	"chromaStep",
	// The luma difference between the distant cells.
	"distantStep",
	// How much of the change of surface happens on the line itself.
	"centering",
] as const;
const SURFACE_CHANNELS = [
	"luma",
	"chroma",
	"roughness",
	"ink",
	"distantLuma",
	"distantInk",
] as const;

/** Entry `i` of each channel is the sum of its first `i` samples, so any range costs two reads. */
type PrefixSums<Channel extends string> = Record<Channel, Float32Array>;
export type SurfaceSums = PrefixSums<(typeof SURFACE_CHANNELS)[number]>;

/** Measurements along a line, whose origin is the point where it enters the image. */
export interface Profile {
	line: Line;
	sampleCount: number;
	edge: PrefixSums<(typeof EDGE_CHANNELS)[number]>;
	left: SurfaceSums;
	right: SurfaceSums;
}

/** Paper is rarely flat, so its edge may lie this far from the line. Nearest offsets come first. */
const EDGE_SEARCH_OFFSETS = [0, 1, -1, 2, -2];
const MAX_EDGE_OFFSET = Math.max(...EDGE_SEARCH_OFFSETS);
/** Distances of the sampled cells in pixels: within a typical margin, and past it. */
const NEAR_CELL_DISTANCE = 9;
const DISTANT_CELL_DISTANCE = 22;
/** The differences in levels that measure 0.5: about those of white paper on a light desk. */
const HALF_LEVELS = {
	fineEdge: 16,
	coarseEdge: 8,
	luma: 12,
	chroma: 10,
	distantLuma: 16,
	surface: 8,
	roughness: 12,
};
const NOISE_LEVEL = 2;
/** A coarse edge counts for less, because blocks of text and soft shadows have one too. */
const COARSE_EDGE_WEIGHT = 0.8;

function createPrefixSums<Channel extends string>(
	channels: readonly Channel[],
	sampleCount: number,
): PrefixSums<Channel> {
	const entries = channels.map((channel) => [channel, new Float32Array(sampleCount + 1)]);
	return Object.fromEntries(entries);
}

/** The range of positions on `line` that are inside the image. */
function clipLine(line: Line, { width, height }: Size): { start: number; end: number } {
	let start = -Infinity;
	let end = Infinity;
	for (const [origin, direction, limit] of [
		[line.x, line.directionX, width],
		[line.y, line.directionY, height],
	]) {
		if (direction === 0) continue;
		start = Math.max(start, ((direction > 0 ? 0 : limit) - origin) / direction);
		end = Math.min(end, ((direction > 0 ? limit : 0) - origin) / direction);
	}
	return { start, end };
}

function appendSurfaceSample(
	{ planes, cells }: ImageAnalysis,
	sums: SurfaceSums,
	sample: number,
	x: number,
	y: number,
	normalX: number,
	normalY: number,
): Band {
	const band = sampleBand(planes, x, y, normalX, normalY);
	const nearCell = getCellIndex(
		cells,
		x + normalX * NEAR_CELL_DISTANCE,
		y + normalY * NEAR_CELL_DISTANCE,
	);
	const distantCell = getCellIndex(
		cells,
		x + normalX * DISTANT_CELL_DISTANCE,
		y + normalY * DISTANT_CELL_DISTANCE,
	);
	const { luma, chroma, roughness, ink, distantLuma, distantInk } = sums;
	const next = sample + 1;
	luma[next] = luma[sample] + band.luma;
	chroma[next] = chroma[sample] + band.chroma;
	roughness[next] = roughness[sample] + applySoftsign(band.lumaRange, HALF_LEVELS.roughness);
	ink[next] = ink[sample] + cells.ink[nearCell];
	distantLuma[next] = distantLuma[sample] + cells.luma[distantCell];
	distantInk[next] = distantInk[sample] + cells.ink[distantCell];
	return band;
}

export function measureProfile(analysis: ImageAnalysis, unclippedLine: Line): Profile {
	const { planes, fineEdges, coarseEdges } = analysis;
	const { width, height, isEdge } = fineEdges;
	const { directionX, directionY } = unclippedLine;
	const { start, end } = clipLine(unclippedLine, planes);
	const origin = getPointAt(unclippedLine, start);
	const sampleCount = Math.max(0, Math.floor((end - start) / SAMPLE_SPACING));
	const edge = createPrefixSums(EDGE_CHANNELS, sampleCount);
	const left = createPrefixSums(SURFACE_CHANNELS, sampleCount);
	const right = createPrefixSums(SURFACE_CHANNELS, sampleCount);
	const normalX = -directionY;
	const normalY = directionX;

	for (let sample = 0, next = 1; sample < sampleCount; sample++, next++) {
		const x = origin.x + (sample + 0.5) * SAMPLE_SPACING * directionX;
		const y = origin.y + (sample + 0.5) * SAMPLE_SPACING * directionY;
		const rightBand = appendSurfaceSample(analysis, right, sample, x, y, normalX, normalY);
		const leftBand = appendSurfaceSample(analysis, left, sample, x, y, -normalX, -normalY);

		let fineStep = 0;
		let offset = 0;
		for (let attempt = 0; attempt < EDGE_SEARCH_OFFSETS.length && fineStep === 0; attempt++) {
			offset = EDGE_SEARCH_OFFSETS[attempt];
			const index = getPixelIndex(width, height, x + offset * normalX, y + offset * normalY);
			if (isEdge[index]) fineStep = Math.abs(getAlignedStep(fineEdges, index, normalX, normalY));
		}
		const proximity = fineStep === 0 ? 0 : 1 - 0.5 * (offset / MAX_EDGE_OFFSET) ** 2;
		const coarseIndex = getPixelIndex(
			coarseEdges.width,
			coarseEdges.height,
			x / COARSE_SCALE,
			y / COARSE_SCALE,
		);
		const coarseStrength = applySoftsign(
			Math.abs(getAlignedStep(coarseEdges, coarseIndex, normalX, normalY)),
			HALF_LEVELS.coarseEdge,
		);
		const lumaStep = applySoftsign(rightBand.luma - leftBand.luma, HALF_LEVELS.luma);
		const chromaStep = applySoftsign(
			Math.abs(rightBand.chroma - leftBand.chroma),
			HALF_LEVELS.chroma,
		);
		const rightDistantLuma = right.distantLuma[next] - right.distantLuma[sample];
		const leftDistantLuma = left.distantLuma[next] - left.distantLuma[sample];
		const distantStep = applySoftsign(
			Math.abs(rightDistantLuma - leftDistantLuma),
			HALF_LEVELS.distantLuma,
		);
		const bandDifference = getBandDifference(leftBand, rightBand);
		const surfaceChange = applySoftsign(bandDifference, HALF_LEVELS.surface);
		const evidence =
			Math.max(proximity, COARSE_EDGE_WEIGHT * coarseStrength) * (0.5 + 0.5 * surfaceChange);

		edge.evidence[next] = edge.evidence[sample] + evidence;
		edge.exactEdge[next] = edge.exactEdge[sample] + proximity;
		edge.edgeStrength[next] =
			edge.edgeStrength[sample] + applySoftsign(fineStep, HALF_LEVELS.fineEdge);
		edge.coarseStrength[next] = edge.coarseStrength[sample] + coarseStrength;
		edge.lumaStep[next] = edge.lumaStep[sample] + lumaStep;
		edge.absoluteLumaStep[next] = edge.absoluteLumaStep[sample] + Math.abs(lumaStep);
		edge.chromaStep[next] = edge.chromaStep[sample] + chromaStep;
		edge.distantStep[next] = edge.distantStep[sample] + distantStep;
		edge.centering[next] =
			edge.centering[sample] +
			applySoftsign(proximity * fineStep, bandDifference / 2 + NOISE_LEVEL);
	}
	return {
		line: { x: origin.x, y: origin.y, directionX, directionY },
		sampleCount,
		edge,
		left,
		right,
	};
}
