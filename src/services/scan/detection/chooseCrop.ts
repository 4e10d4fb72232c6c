import type { Size } from "@/utils/size";
import type { Candidate } from "./candidates";
import { applySoftmax, evaluateModel, type Model } from "./model";
import { measureOverlap, type Overlap } from "./polygons";

interface Crop {
	candidate: Candidate;
	/** The total probability of the candidates that are nearly the same outline. */
	probability: number;
	/** The probability that the photo has nothing to crop. */
	noPageProbability: number;
}

/** The cost of losing page area, in addition to its effect on the intersection over union. */
const LOST_AREA_PENALTY = 2;
/** Nothing is cropped if the chance that the photo has no page outline is above this. */
const MAX_NO_PAGE_PROBABILITY = 0.55;
/** Less likely outlines are too improbable to change the decision. */
const MAX_HYPOTHESIS_COUNT = 12;
const MIN_AGREEING_OVERLAP = 0.9;

function getCropCost({ intersectionOverUnion, retainedFraction }: Overlap): number {
	return 1 - intersectionOverUnion + LOST_AREA_PENALTY * (1 - retainedFraction);
}

/**
 * Chooses the crop with the lowest expected cost under the model's probabilities. Doubt between
 * two outlines therefore resolves to the larger one, and doubt about all of them to null.
 */
export function chooseCrop(model: Model, candidates: Candidate[], size: Size): Crop | null {
	const logits = candidates.map(({ features }) => evaluateModel(model, features).logit);
	const [noPageProbability, ...probabilities] = applySoftmax([0, ...logits]);
	if (noPageProbability > MAX_NO_PAGE_PROBABILITY) return null;
	const hypotheses = candidates
		.map((candidate, index) => ({ candidate, probability: probabilities[index] }))
		.sort((first, second) => second.probability - first.probability)
		.slice(0, MAX_HYPOTHESIS_COUNT);
	const crops = hypotheses.map(({ candidate }) => {
		const crop = { candidate, noPageProbability, probability: 0, cost: 0 };
		for (const { candidate: page, probability } of hypotheses) {
			const overlap = measureOverlap(candidate.polygon, page.polygon, size);
			crop.cost += probability * getCropCost(overlap);
			if (overlap.intersectionOverUnion > MIN_AGREEING_OVERLAP) crop.probability += probability;
		}
		return crop;
	});
	return crops.sort((first, second) => first.cost - second.cost)[0];
}
