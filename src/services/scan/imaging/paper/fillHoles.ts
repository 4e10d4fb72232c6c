import type { RgbaImage } from "../../detection/planes";

/** Halves `image`, averaging only the pixels that `mask` marks. */
function halveImage(image: RgbaImage, mask: Uint8Array): { half: RgbaImage; counts: Uint8Array } {
	const width = Math.ceil(image.width / 2);
	const height = Math.ceil(image.height / 2);
	const sums = new Uint16Array(width * height * 4);
	const counts = new Uint8Array(width * height);
	for (let y = 0; y < image.height; y++) {
		for (let x = 0; x < image.width; x++) {
			const pixel = y * image.width + x;
			if (!mask[pixel]) continue;
			const halfPixel = (y >> 1) * width + (x >> 1);
			counts[halfPixel]++;
			for (let channel = 0; channel < 3; channel++) {
				sums[halfPixel * 4 + channel] += image.data[pixel * 4 + channel];
			}
		}
	}
	const data = new Uint8Array(sums.length);
	for (let offset = 0; offset < data.length; offset++) {
		if (sums[offset] > 0) data[offset] = Math.round(sums[offset] / counts[offset >> 2]);
	}
	return { half: { data, width, height }, counts };
}

/**
 * Returns `image` with the pixels where `mask` is 0 interpolated from the others, by way of ever
 * smaller copies (the push-pull method).
 */
export function fillHoles(image: RgbaImage, mask: Uint8Array): RgbaImage {
	if (mask.length === 1 || !mask.includes(0)) return image;
	const { half, counts } = halveImage(image, mask);
	const coarse = fillHoles(half, counts).data;
	const data = image.data.slice();
	for (let y = 0; y < image.height; y++) {
		const nearRow = (y >> 1) * half.width;
		const farRow = getSecondNearestIndex(y, half.height) * half.width;
		for (let x = 0; x < image.width; x++) {
			const pixel = y * image.width + x;
			if (mask[pixel]) continue;
			const nearColumn = x >> 1;
			const farColumn = getSecondNearestIndex(x, half.width);
			for (let channel = 0; channel < 3; channel++) {
				const bilinearSum =
					9 * coarse[(nearRow + nearColumn) * 4 + channel] +
					3 * coarse[(nearRow + farColumn) * 4 + channel] +
					3 * coarse[(farRow + nearColumn) * 4 + channel] +
					coarse[(farRow + farColumn) * 4 + channel];
				data[pixel * 4 + channel] = Math.round(bilinearSum / 16);
			}
		}
	}
	return { ...image, data };
}

/** Returns the row or column of the half-size image that is second nearest to `index`. */
function getSecondNearestIndex(index: number, halfLength: number): number {
	const direction = index % 2 === 0 ? -1 : 1;
	return Math.min(halfLength - 1, Math.max(0, (index >> 1) + direction));
}
