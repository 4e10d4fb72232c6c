import type { Point } from "@/services/scan/geometry";
import { TOUCH_SIZE } from "@/theme/tokens";
import type { Size } from "@/utils/size";

/** Keeps the touch target of a handle on the edge of the photo inside the view. */
export const PHOTO_MARGIN = TOUCH_SIZE / 2;

/** The position of a photo that is centred in a view. */
export interface PhotoLayout {
	photoSize: Size;
	viewSize: Size;
	/** View points per photo pixel. */
	scale: number;
}

export function getPhotoLayout(photoSize: Size, { width, height }: Size): PhotoLayout {
	const scale = Math.min(
		(width - 2 * PHOTO_MARGIN) / photoSize.width,
		(height - 2 * PHOTO_MARGIN) / photoSize.height,
	);
	return { photoSize, viewSize: { width, height }, scale };
}

export function getViewPoint({ x, y }: Point, { photoSize, viewSize, scale }: PhotoLayout): Point {
	"worklet";
	return {
		x: viewSize.width / 2 + (x - photoSize.width / 2) * scale,
		y: viewSize.height / 2 + (y - photoSize.height / 2) * scale,
	};
}
