import { yieldToEventLoop } from "@/utils/yieldToEventLoop";
import { DETECTION_LONG_SIDE, detectCorners } from "../detection/detectCorners";
import { scaleQuad } from "../geometry";
import { decodePhoto, openPhoto } from "./photoImage";
import { getImageSize, SkiaScope } from "./SkiaScope";
import type { PhotoAnalysis, SkiaApi } from "./types";

/** Finds the page in `photoBytes`. Rejects with `UnreadablePhotoError` for other data. */
export async function analyzePhoto(api: SkiaApi, photoBytes: Uint8Array): Promise<PhotoAnalysis> {
	const scope = new SkiaScope(api);
	try {
		const photo = openPhoto(scope, photoBytes);
		const photoSize = getImageSize(photo);
		const scale = DETECTION_LONG_SIDE / Math.max(photoSize.width, photoSize.height);
		const pixels = scope.readPixels(decodePhoto(scope, photo, scale));
		await yieldToEventLoop();
		const corners = detectCorners(pixels);
		return { ...photoSize, corners: corners && scaleQuad(corners, pixels, photoSize) };
	} finally {
		scope.releaseAll();
	}
}
