import type { Size } from "@/utils/size";

export interface RgbaImage extends Size {
	data: Uint8Array;
}

/** The two channels that detection reads, one value per pixel in row-major order. */
export interface Planes extends Size {
	luma: Int16Array;
	/** Blue minus red. It separates paper from wood, skin and off-white desks of equal luma. */
	chroma: Int16Array;
}

export function extractPlanes({ data, width, height }: RgbaImage): Planes {
	const pixelCount = width * height;
	const luma = new Int16Array(pixelCount);
	const chroma = new Int16Array(pixelCount);
	for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
		const red = data[offset];
		const blue = data[offset + 2];
		luma[index] = (red + 2 * data[offset + 1] + blue) >> 2;
		chroma[index] = blue - red;
	}
	return { width, height, luma, chroma };
}

/** Averages blocks of `factor` x `factor` pixels and drops incomplete blocks. */
export function downsamplePlanes(source: Planes, factor: number): Planes {
	const { luma: sourceLuma, chroma: sourceChroma, width: sourceWidth } = source;
	const width = Math.floor(sourceWidth / factor);
	const height = Math.floor(source.height / factor);
	const luma = new Int16Array(width * height);
	const chroma = new Int16Array(width * height);
	const blockArea = factor * factor;
	for (let y = 0; y < height; y++) {
		for (let x = 0; x < width; x++) {
			let lumaSum = 0;
			let chromaSum = 0;
			for (let row = 0; row < factor; row++) {
				const start = (y * factor + row) * sourceWidth + x * factor;
				for (let index = start, end = start + factor; index < end; index++) {
					lumaSum += sourceLuma[index];
					chromaSum += sourceChroma[index];
				}
			}
			luma[y * width + x] = lumaSum / blockArea;
			chroma[y * width + x] = chromaSum / blockArea;
		}
	}
	return { width, height, luma, chroma };
}

/** Index of the pixel that contains (x, y), or of the nearest pixel for a point outside. */
export function getPixelIndex(width: number, height: number, x: number, y: number): number {
	let column = x | 0;
	let row = y | 0;
	if (column < 0) column = 0;
	else if (column >= width) column = width - 1;
	if (row < 0) row = 0;
	else if (row >= height) row = height - 1;
	return row * width + column;
}
