import { getBounds, getRectangleCorners, type Point } from "@/services/scan/geometry";
import type { PhotoAnalysis, Rotation } from "@/services/scan/imaging/types";
import { rotateQuad, rotateSize } from "@/services/scan/rotation";
import { TOUCH_SIZE } from "@/theme/tokens";
import type { Size } from "@/utils/size";

/** Keeps the touch target of a handle on the edge of the photo inside the view. */
const PHOTO_MARGIN = TOUCH_SIZE / 2;

/** The position of a rotated photo in a view. */
export interface PhotoLayout {
	photoSize: Size;
	/** The photo and its detected outline, which may extend beyond it. Centred in the view. */
	bounds: Point & Size;
	viewSize: Size;
	/** View points per photo pixel. */
	scale: number;
}

export function getPhotoLayout(
	analysis: PhotoAnalysis,
	rotation: Rotation,
	{ width, height }: Size,
): PhotoLayout {
	const photoSize = rotateSize(analysis, rotation);
	const outline = analysis.corners ? rotateQuad(analysis.corners, analysis, rotation) : [];
	const bounds = getBounds([...getRectangleCorners(photoSize), ...outline]);
	const scale = Math.min(
		(width - 2 * PHOTO_MARGIN) / bounds.width,
		(height - 2 * PHOTO_MARGIN) / bounds.height,
	);
	return { photoSize, bounds, viewSize: { width, height }, scale };
}

export function getViewPoint({ x, y }: Point, { bounds, viewSize, scale }: PhotoLayout): Point {
	"worklet";
	return {
		x: viewSize.width / 2 + (x - bounds.x - bounds.width / 2) * scale,
		y: viewSize.height / 2 + (y - bounds.y - bounds.height / 2) * scale,
	};
}
