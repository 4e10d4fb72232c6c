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

/** A `minOutput` of 0 makes the units rectified linear. */
export function applyLayer(layer: Layer, inputs: number[], minOutput: number): number[] {
	const inputCount = inputs.length;
	const outputs: number[] = [];
	for (let unit = 0; unit < layer.length; unit++) {
		const weights = layer[unit];
		let sum = weights[inputCount];
		for (let index = 0; index < inputCount; index++) sum += weights[index] * inputs[index];
		outputs.push(Math.max(minOutput, sum));
	}
	return outputs;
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
