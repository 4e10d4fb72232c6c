import { type CellGrid, summarizeCells } from "./cells";
import { type EdgeMap, findEdges } from "./edges";
import { downsamplePlanes, extractPlanes, type Planes, type RgbaImage } from "./planes";

/** At a quarter of the size, a spiral binding, a book's gutter or a torn edge is one straight edge. */
export const COARSE_SCALE = 4;

/** The results of all per-pixel passes. Later stages only sample them. */
export interface ImageAnalysis {
	planes: Planes;
	fineEdges: EdgeMap;
	coarseEdges: EdgeMap;
	cells: CellGrid;
}

export function analyzeImage(image: RgbaImage): ImageAnalysis {
	const planes = extractPlanes(image);
	return {
		planes,
		fineEdges: findEdges(planes),
		coarseEdges: findEdges(downsamplePlanes(planes, COARSE_SCALE)),
		cells: summarizeCells(planes),
	};
}
