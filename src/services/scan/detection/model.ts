import type { OutlineFeatures } from "./features";

/** One row per unit: a weight for each input, then the bias. */
export type Layer = number[][];

/** A small neural network. `side` is applied to each of the four sides with the same weights. */
export interface Model {
	side: Layer;
	hidden: Layer;
	output: Layer;
}

interface Activations {
	sides: number[][];
	/** For each side unit, its mean over the sides; then its maximum; then the overall features. */
	pooled: number[];
	hidden: number[];
	/** Log odds that the outline is the page, against the photo having nothing to crop. */
	logit: number;
}

/**
 * A `minOutput` of 0 makes the units rectified linear. Four units share each read of an input,
 * because reads take most of the time without a JIT.
 */
export function applyLayer(layer: Layer, inputs: number[], minOutput: number): number[] {
	const inputCount = inputs.length;
	const sums: number[] = [];
	for (let unit = 0; unit < layer.length; unit += 4) {
		const first = layer[unit];
		const second = layer[unit + 1] ?? first;
		const third = layer[unit + 2] ?? first;
		const fourth = layer[unit + 3] ?? first;
		let firstSum = 0;
		let secondSum = 0;
		let thirdSum = 0;
		let fourthSum = 0;
		for (let index = 0; index < inputCount; index++) {
			const input = inputs[index];
			if (input === 0) continue;
			firstSum += first[index] * input;
			secondSum += second[index] * input;
			thirdSum += third[index] * input;
			fourthSum += fourth[index] * input;
		}
		sums.push(firstSum, secondSum, thirdSum, fourthSum);
	}
	return layer.map((weights, unit) => Math.max(minOutput, sums[unit] + weights[inputCount]));
}

export function evaluateModel(model: Model, features: OutlineFeatures): Activations {
	const sides = features.sides.map((side) => applyLayer(model.side, side, 0));
	const [first, second, third, fourth] = sides;
	const means = first.map((value, unit) => (value + second[unit] + third[unit] + fourth[unit]) / 4);
	const maxima = first.map((value, unit) =>
		Math.max(value, second[unit], third[unit], fourth[unit]),
	);
	const pooled = means.concat(maxima, features.overall);
	const hidden = applyLayer(model.hidden, pooled, 0);
	return { sides, pooled, hidden, logit: applyLayer(model.output, hidden, -Infinity)[0] };
}

export function applySoftmax(logits: number[]): number[] {
	const maxLogit = Math.max(...logits);
	const weights = logits.map((logit) => Math.exp(logit - maxLogit));
	const total = weights.reduce((sum, weight) => sum + weight);
	return weights.map((weight) => weight / total);
}
