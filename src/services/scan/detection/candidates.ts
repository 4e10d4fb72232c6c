import { findBorders } from "./borders";
import { buildCornerGraph } from "./cornerGraph";
import { describeOutline, type OutlineFeatures } from "./features";
import type { ImageAnalysis } from "./imageAnalysis";
import { findOutlines } from "./outlines";
import type { Polygon } from "./polygons";
import { indexRegions } from "./regions";

/** An outline that may be the page. Its corners can lie outside the image. */
export interface Candidate {
	polygon: Polygon;
	features: OutlineFeatures;
}

export function findCandidates(analysis: ImageAnalysis): Candidate[] {
	const { planes, cells } = analysis;
	const regionIndex = indexRegions(cells);
	return findOutlines(buildCornerGraph(findBorders(analysis), planes)).map((outline) => ({
		polygon: outline.sides.map(({ start }) => start.point),
		features: describeOutline(outline, regionIndex, planes),
	}));
}
