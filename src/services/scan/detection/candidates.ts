import { selectLongSegments } from "./alignment";
import type { Border } from "./borders";
import { buildCornerGraph } from "./cornerGraph";
import { describeOutline, type OutlineFeatures } from "./features";
import type { ImageAnalysis } from "./imageAnalysis";
import { findOutlines } from "./outlines";
import type { Polygon } from "./polygons";
import { indexRegions } from "./regions";

/** An outline that may be the page. Its corners can lie outside the image. */
export interface Candidate {
	polygon: Polygon;
	/** The border that starts at each vertex. */
	borders: Border[];
	features: OutlineFeatures;
}

export function findCandidates(
	{ planes, cells, segments }: ImageAnalysis,
	borders: Border[],
): Candidate[] {
	const regionIndex = indexRegions(cells);
	const longSegments = selectLongSegments(segments);
	const outlines = findOutlines(buildCornerGraph(borders, planes));
	return outlines.map((outline) => ({
		polygon: outline.sides.map(({ start }) => start.point),
		borders: outline.sides.map(({ border }) => border),
		features: describeOutline(outline, outlines[0].score, regionIndex, longSegments, planes),
	}));
}
