import type { Size } from "@/utils/size";
import { getRectangleCorners } from "../geometry";
import type { Candidate } from "./candidates";
import { applySoftmax, evaluateModel, type Model } from "./model";
import { measureOverlap, type Polygon } from "./polygons";

/** The cost of losing page area, in addition to its effect on the intersection over union. */
const LOST_AREA_PENALTY = 2;
/** Nothing is cropped if the chance that the photo has no page outline is above this. */
const MAX_NO_PAGE_PROBABILITY = 0.15;
/** Less likely outlines are too improbable to change the decision. */
const MAX_HYPOTHESIS_COUNT = 8;

function getCropCost(crop: Polygon, page: Polygon, size: Size): number {
	const { intersectionOverUnion, retainedFraction } = measureOverlap(crop, page, size);
	return 1 - intersectionOverUnion + LOST_AREA_PENALTY * (1 - retainedFraction);
}

/**
 * Chooses the crop with the lowest expected cost under the model's probabilities. Doubt between
 * two outlines therefore resolves to the larger one, and doubt about all of them to null.
 */
export function chooseCrop(model: Model, candidates: Candidate[], size: Size): Polygon | null {
	const frame = getRectangleCorners(size);
	const polygons = [frame, ...candidates.map(({ polygon }) => polygon)];
	const logits = [0, ...candidates.map(({ features }) => evaluateModel(model, features).logit)];
	const probabilities = applySoftmax(logits);
	if (probabilities[0] > MAX_NO_PAGE_PROBABILITY) return null;
	const hypotheses = probabilities
		.map((probability, index) => ({ probability, polygon: polygons[index] }))
		.sort((first, second) => second.probability - first.probability)
		.slice(0, MAX_HYPOTHESIS_COUNT);
	const crops = [...new Set([frame, ...hypotheses.map(({ polygon }) => polygon)])];
	const costs = crops.map((crop) =>
		hypotheses.reduce(
			(sum, { probability, polygon }) => sum + probability * getCropCost(crop, polygon, size),
			0,
		),
	);
	const lowestCostCrop = crops[costs.indexOf(Math.min(...costs))];
	return lowestCostCrop === frame ? null : lowestCostCrop;
}
