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

/** One visible edge could be anything, such as a toolbar or the end of a desk. */
const MAX_FRAME_SIDE_COUNT = 2;

export function findCandidates(analysis: ImageAnalysis): Candidate[] {
	const { planes, cells } = analysis;
	const regionIndex = indexRegions(cells);
	return findOutlines(buildCornerGraph(findBorders(analysis), planes))
		.filter(
			({ sides }) => sides.filter(({ border }) => border.isFrame).length <= MAX_FRAME_SIDE_COUNT,
		)
		.map((outline) => ({
			polygon: outline.sides.map(({ start }) => start.point),
			features: describeOutline(outline, regionIndex, planes),
		}));
}
