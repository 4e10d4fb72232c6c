import { type CellGrid, summarizeCells } from "./cells";
import { type EdgeMap, findEdges } from "./edges";
import { downsamplePlanes, extractPlanes, type Planes, type RgbaImage } from "./planes";
import { type Segment, traceSegments } from "./segments";

/** At a quarter of the size, a spiral binding, a book's gutter or a torn edge is one straight edge. */
export const COARSE_SCALE = 4;

/** The results of all per-pixel passes. Later stages only sample them. */
export interface ImageAnalysis {
	planes: Planes;
	fineEdges: EdgeMap;
	coarseEdges: EdgeMap;
	segments: Segment[];
	cells: CellGrid;
}

export function analyzeImage(image: RgbaImage): ImageAnalysis {
	const planes = extractPlanes(image);
	const fineEdges = findEdges(planes);
	const coarseEdges = findEdges(downsamplePlanes(planes, COARSE_SCALE));
	const segments = [...traceSegments(fineEdges, 1), ...traceSegments(coarseEdges, COARSE_SCALE)];
	return { planes, fineEdges, coarseEdges, segments, cells: summarizeCells(planes) };
}
