import type { Line } from "../lineGeometry";
import type { RgbaImage } from "../planes";

/** Sums over the pixels of a shape: of 1, x, y, and their products. */
export interface Moments {
	count: number;
	x: number;
	y: number;
	xx: number;
	xy: number;
	yy: number;
}

/** Connected ink: a letter, a word or a line. `axis` runs through its center, along its length. */
export interface Blob {
	moments: Moments;
	axis: Line;
	length: number;
	thickness: number;
}

/** Each tile of this side has its own threshold, so that shadows do not matter. */
const TILE_SIZE = 8;
/** Ink is darker than the paper beside it by this fraction and by this many levels. */
const MIN_INK_CONTRAST = 0.14;
const MIN_INK_DIFFERENCE = 10;
/** The threshold's position between a tile's darkest and brightest pixel. */
const THRESHOLD_FRACTION = 0.68;
const MIN_BLOB_PIXEL_COUNT = 4;

/** Returns 1 for each pixel that is darker than its surroundings, except in the outermost ones. */
function createInkMask({ data, width, height }: RgbaImage): Uint8Array {
	const mask = new Uint8Array(width * height);
	for (let top = 1; top < height - 1; top += TILE_SIZE) {
		const bottom = Math.min(top + TILE_SIZE, height - 1);
		for (let left = 1; left < width - 1; left += TILE_SIZE) {
			const right = Math.min(left + TILE_SIZE, width - 1);
			let min = 255;
			let max = 0;
			for (let y = top; y < bottom; y++) {
				const end = 4 * (y * width + right);
				// Sampling the green channel in a checkerboard still meets every stroke.
				for (let offset = 4 * (y * width + left + (y & 1)) + 1; offset < end; offset += 8) {
					const level = data[offset];
					if (level < min) min = level;
					if (level > max) max = level;
				}
			}
			if (max - min < MIN_INK_CONTRAST * max || max - min < MIN_INK_DIFFERENCE) continue;
			const threshold = min + THRESHOLD_FRACTION * (max - min);
			for (let y = top; y < bottom; y++) {
				for (let pixel = y * width + left, end = y * width + right; pixel < end; pixel++) {
					if (data[4 * pixel + 1] < threshold) mask[pixel] = 1;
				}
			}
		}
	}
	return mask;
}

/** Appends to `seeds` one pixel of each run of ink from `first` to `last`. */
function collectSeeds(mask: Uint8Array, first: number, last: number, seeds: number[]): void {
	for (let pixel = first, wasInk = 0; pixel <= last; pixel++) {
		const isInk = mask[pixel];
		if (isInk && !wasInk) seeds.push(pixel);
		wasInk = isInk;
	}
}

/** Clears the ink that is connected to `seed`, one horizontal run at a time, and measures it. */
function traceBlob(mask: Uint8Array, width: number, seed: number): Moments {
	const moments = { count: 0, x: 0, y: 0, xx: 0, xy: 0, yy: 0 };
	const seeds = [seed];
	for (let pixel = seeds.pop(); pixel !== undefined; pixel = seeds.pop()) {
		if (!mask[pixel]) continue;
		let start = pixel;
		let end = pixel;
		while (mask[start - 1]) mask[--start] = 0;
		while (mask[end]) mask[end++] = 0;
		collectSeeds(mask, start - 1 - width, end - width, seeds);
		collectSeeds(mask, start - 1 + width, end + width, seeds);
		const count = end - start;
		const x = (start % width) + count / 2;
		const y = Math.floor(start / width) + 0.5;
		moments.count += count;
		moments.x += count * x;
		moments.y += count * y;
		moments.xx += count * (x * x + (count * count) / 12);
		moments.xy += count * x * y;
		moments.yy += count * (y * y + 1 / 12);
	}
	return moments;
}

export function addMoments(first: Moments, second: Moments): Moments {
	return {
		count: first.count + second.count,
		x: first.x + second.x,
		y: first.y + second.y,
		xx: first.xx + second.xx,
		xy: first.xy + second.xy,
		yy: first.yy + second.yy,
	};
}

/** Returns the size, along a unit vector, of the rectangle that has the same `moments`. */
export function getExtent(moments: Moments, directionX: number, directionY: number): number {
	const { count, x, y, xx, xy, yy } = moments;
	const mean = (x * directionX + y * directionY) / count;
	const squareSum =
		xx * directionX * directionX + 2 * xy * directionX * directionY + yy * directionY * directionY;
	return Math.sqrt(12 * (squareSum / count - mean * mean));
}

export function createBlob(moments: Moments): Blob {
	const { count, x, y, xx, xy, yy } = moments;
	const angle = Math.atan2(2 * (xy * count - x * y), (xx - yy) * count - (x * x - y * y)) / 2;
	const directionX = Math.cos(angle);
	const directionY = Math.sin(angle);
	return {
		moments,
		axis: { x: x / count, y: y / count, directionX, directionY },
		length: getExtent(moments, directionX, directionY),
		thickness: getExtent(moments, -directionY, directionX),
	};
}

export function findBlobs(image: RgbaImage): Blob[] {
	const mask = createInkMask(image);
	const blobs: Blob[] = [];
	for (let seed = mask.indexOf(1); seed >= 0; seed = mask.indexOf(1, seed)) {
		const moments = traceBlob(mask, image.width, seed);
		if (moments.count >= MIN_BLOB_PIXEL_COUNT) blobs.push(createBlob(moments));
	}
	return blobs;
}
