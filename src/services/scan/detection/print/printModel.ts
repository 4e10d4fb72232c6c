import { applyLayer, applySoftmax, type Layer } from "../model";
import type { RgbaImage } from "../planes";
import printWeights from "./printWeights.json";

/** The size in pixels of a window on a line of print: about one and a half letters. */
export const WINDOW_HEIGHT = 16;
export const WINDOW_WIDTH = 12;
const WINDOW_AREA = WINDOW_WIDTH * WINDOW_HEIGHT;

interface WindowRating {
	textProbability: number;
	/** The probability of text that reads along the line's axis, minus that of the reverse. */
	vote: number;
}

/** A window with a smaller standard deviation, relative to its mean, is a space. */
const MIN_CONTRAST = 0.03;
/** Responds to a letter in the middle of a window, with lighter columns on both sides. */
const LETTER_KERNEL = [2, 3, 1, -2, -2, -2, -2, -2, -2, 1, 3, 2];

/** Returns one window of `strips` in standard scores, or null if it is blank. */
function readWindow({ data, width }: RgbaImage, left: number, top: number): number[] | null {
	const levels: number[] = [];
	let sum = 0;
	let squareSum = 0;
	for (let y = top; y < top + WINDOW_HEIGHT; y++) {
		for (let x = left; x < left + WINDOW_WIDTH; x++) {
			const level = data[4 * (y * width + x) + 1];
			levels.push(level);
			sum += level;
			squareSum += level * level;
		}
	}
	const mean = sum / levels.length;
	const deviation = Math.sqrt(squareSum / levels.length - mean * mean);
	return deviation > MIN_CONTRAST * mean ? levels.map((level) => (mean - level) / deviation) : null;
}

/** Returns windows on the letters in the first `windowCount` window widths of `row`. */
export function readStripWindows(strips: RgbaImage, row: number, windowCount: number): number[][] {
	const { data, width } = strips;
	const top = row * WINDOW_HEIGHT;
	const columnSums = Array.from({ length: windowCount * WINDOW_WIDTH }, (_, x) => {
		let sum = 0;
		for (let y = top; y < top + WINDOW_HEIGHT; y++) sum += data[4 * (y * width + x) + 1];
		return sum;
	});
	const getResponse = (left: number): number =>
		LETTER_KERNEL.reduce((sum, weight, x) => sum + weight * columnSums[left + x], 0);
	return Array.from({ length: windowCount - 1 }, (_, index) => {
		const start = index * WINDOW_WIDTH;
		const responses = LETTER_KERNEL.map((_weight, shift) => getResponse(start + shift));
		return readWindow(strips, start + responses.indexOf(Math.max(...responses)), top);
	}).filter((window) => window !== null);
}

/**
 * Returns `window` and the output of each layer. The last is the log odds that the window shows
 * upright text, against its showing no text.
 */
export function evaluatePrintModel(layers: Layer[], window: number[]): number[][] {
	const activations = [window];
	layers.forEach((layer, index) => {
		const minOutput = index < layers.length - 1 ? 0 : Number.NEGATIVE_INFINITY;
		activations.push(applyLayer(layer, activations[index], minOutput));
	});
	return activations;
}

/** Returns the sums (`sign` 1) or differences (-1) of the pixels that a half turn exchanges. */
function foldWindow(window: number[], sign: number): number[] {
	const folded: number[] = [];
	for (let first = 0, last = WINDOW_AREA - 1; first < last; first++, last--) {
		folded.push(window[first] + sign * window[last]);
	}
	return folded;
}

/** Returns the even (`sign` 1) or odd (-1) part of `layer`. Their sums add up to those of `layer`. */
function foldLayer(layer: Layer, sign: number): Layer {
	return layer.map((weights) => [
		...foldWindow(weights, sign).map((weight) => weight / 2),
		sign > 0 ? weights[WINDOW_AREA] : 0,
	]);
}

const [INPUT_LAYER, ...UPPER_LAYERS] = printWeights;
const EVEN_LAYER = foldLayer(INPUT_LAYER, 1);
const ODD_LAYER = foldLayer(INPUT_LAYER, -1);

/**
 * Rates `window` as it is and upside down. A half turn only negates the odd part of the input
 * layer's sums, so one pass through that layer serves both.
 */
export function rateWindow(window: number[]): WindowRating {
	const evenSums = applyLayer(EVEN_LAYER, foldWindow(window, 1), Number.NEGATIVE_INFINITY);
	const oddSums = applyLayer(ODD_LAYER, foldWindow(window, -1), Number.NEGATIVE_INFINITY);
	const logits = [1, -1].map((sign) => {
		const hidden = evenSums.map((sum, unit) => Math.max(0, sum + sign * oddSums[unit]));
		return evaluatePrintModel(UPPER_LAYERS, hidden)[UPPER_LAYERS.length][0];
	});
	const [, forward, backward] = applySoftmax([0, ...logits]);
	return { textProbability: forward + backward, vote: forward - backward };
}
