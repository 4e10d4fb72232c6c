export interface Size {
	width: number;
	height: number;
}

/** Scales `size` to whole pixels, at least one each way. */
export function scaleSize({ width, height }: Size, scale: number): Size {
	return {
		width: Math.max(1, Math.round(width * scale)),
		height: Math.max(1, Math.round(height * scale)),
	};
}

/** Scales `size` up or down to the largest whole size of its aspect ratio inside `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
	return scaleSize(size, Math.min(bounds.width / size.width, bounds.height / size.height));
}

/** Scales `size` down until neither side exceeds `maxSide`. */
export function limitSize(size: Size, maxSide: number): Size {
	const side = Math.min(maxSide, Math.max(size.width, size.height));
	return fitSize(size, { width: side, height: side });
}
