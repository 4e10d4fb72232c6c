import type { Size } from "@/utils/size";
import type { RgbaImage } from "../../detection/planes";

/** The side of a block in pixels of the page's sample: about 0.8 mm on A4. */
export const BLOCK_SIZE = 2;

/** The brightness of each block's darkest and brightest pixel, as fractions of the paper's. */
export interface BlockGrid extends Size {
	darkest: Float32Array;
	brightest: Float32Array;
	/** The blocks that contain more than bare paper. */
	markedBlocks: number[];
}

/** Returns the sum of the color channels of the pixel at `index`, which is never 0. */
export function getBrightness({ data }: RgbaImage, index: number): number {
	return data[4 * index] + data[4 * index + 1] + data[4 * index + 2] + 1;
}

/** `blankPage` has one pixel for each block of `sample`. Pixels below `white` are marks. */
export function measureBlocks(sample: RgbaImage, blankPage: RgbaImage, white: number): BlockGrid {
	const { width, height } = blankPage;
	const { data } = sample;
	const darkest = new Float32Array(width * height).fill(1);
	const brightest = darkest.slice();
	const markedBlocks: number[] = [];
	const rowLength = 4 * sample.width;
	for (let y = 0, block = 0; y < height; y++) {
		let top = BLOCK_SIZE * y * rowLength;
		// Calls for each of the four pixels would triple the time of this loop without a JIT.
		for (let x = 0; x < width; x++, block++, top += 4 * BLOCK_SIZE) {
			const bottom = top + rowLength;
			const first = data[top] + data[top + 1] + data[top + 2];
			const second = data[top + 4] + data[top + 5] + data[top + 6];
			const third = data[bottom] + data[bottom + 1] + data[bottom + 2];
			const fourth = data[bottom + 4] + data[bottom + 5] + data[bottom + 6];
			const paper = getBrightness(blankPage, block);
			const limit = white * paper;
			if (first > limit && second > limit && third > limit && fourth > limit) continue;
			darkest[block] = Math.min(first, second, third, fourth) / paper;
			brightest[block] = Math.max(first, second, third, fourth) / paper;
			markedBlocks.push(block);
		}
	}
	return { width, height, darkest, brightest, markedBlocks };
}
