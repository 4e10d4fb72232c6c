import { applyLayer, applySoftmax, type Layer } from "../model";
import type { RgbaImage } from "../planes";

/** The size in pixels of a window on a line of print: about one and a half letters. */
export const WINDOW_HEIGHT = 16;
export const WINDOW_WIDTH = 12;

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
	const columnSums = new Int32Array(windowCount * WINDOW_WIDTH);
	for (let y = top; y < top + WINDOW_HEIGHT; y++) {
		for (let x = 0; x < columnSums.length; x++) columnSums[x] += data[4 * (y * width + x) + 1];
	}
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

/** Rates `window` as it is and, by reversing its pixels, upside down. */
export function rateWindow(layers: Layer[], window: number[]): WindowRating {
	const logits = [window, [...window].reverse()].map(
		(input) => evaluatePrintModel(layers, input)[layers.length][0],
	);
	const [, forward, backward] = applySoftmax([0, ...logits]);
	return { textProbability: forward + backward, vote: forward - backward };
}
