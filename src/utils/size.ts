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

export interface SizeLimits {
	maxSide?: number;
	/** Unlike `maxSide`, this leaves a long, narrow image legible. */
	maxPixelCount?: number;
}

/** Scales `size` down, if necessary, until it is within `limits`. */
export function limitSize(size: Size, limits: SizeLimits): Size {
	const { maxSide = Number.POSITIVE_INFINITY, maxPixelCount = Number.POSITIVE_INFINITY } = limits;
	const sideScale = maxSide / Math.max(size.width, size.height);
	const pixelScale = Math.sqrt(maxPixelCount / (size.width * size.height));
	return scaleSize(size, Math.min(1, sideScale, pixelScale));
}
