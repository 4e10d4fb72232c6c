import type { Size } from "@/utils/size";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";
import { DETECTION_LONG_SIDE, detectCorners } from "../detection/detectCorners";
import type { RgbaImage } from "../detection/planes";
import { scaleQuad } from "../geometry";
import { decodePhoto, openPhoto } from "./photoImage";
import { getImageSize, SkiaScope } from "./SkiaScope";
import type { PhotoAnalysis, SkiaApi } from "./types";

/** Returns the upright size of the photo, and the small, opaque copy that the detector reads. */
export async function createDetectionImage(
	api: SkiaApi,
	photoBytes: Uint8Array,
): Promise<{ photoSize: Size; pixels: RgbaImage }> {
	await yieldToEventLoop();
	const scope = new SkiaScope(api);
	try {
		const photo = openPhoto(scope, photoBytes);
		const photoSize = getImageSize(photo);
		const scale = DETECTION_LONG_SIDE / Math.max(photoSize.width, photoSize.height);
		return { photoSize, pixels: scope.readPixels(decodePhoto(scope, photo, scale)) };
	} finally {
		scope.releaseAll();
	}
}

/** Finds the page in `photoBytes`. Rejects with `UnreadablePhotoError` if it is not an image. */
export async function analyzePhoto(api: SkiaApi, photoBytes: Uint8Array): Promise<PhotoAnalysis> {
	const { photoSize, pixels } = await createDetectionImage(api, photoBytes);
	await yieldToEventLoop();
	const corners = detectCorners(pixels);
	return {
		...photoSize,
		corners: corners && scaleQuad(corners, pixels, photoSize),
		certainty: corners ? "certain" : "notFound",
	};
}

/** Analyzes an image that is already cropped to its page, such as the system scanner's. */
export async function analyzeCroppedPage(
	api: SkiaApi,
	photoBytes: Uint8Array,
): Promise<PhotoAnalysis> {
	const { photoSize } = await createDetectionImage(api, photoBytes);
	return { ...photoSize, corners: null, certainty: "certain" };
}
