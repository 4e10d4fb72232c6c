import type { SkImage } from "@shopify/react-native-skia";
import { limitSize, type Size } from "@/utils/size";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";
import { DETECTION_LONG_SIDE } from "../detection/detectOutline";
import { findPage, findUprightRotation } from "../detection/findPage";
import type { RgbaImage } from "../detection/planes";
import { scaleQuad } from "../geometry";
import { decodePhoto, openPhoto } from "./photoImage";
import { scaleImage } from "./resampling";
import { getImageSize, SkiaScope } from "./SkiaScope";
import { samplePrint } from "./samplePrint";
import type { PhotoAnalysis, SkiaApi } from "./types";

/** A larger copy would cost memory and show the print no better. */
const MAX_PIXEL_COUNT = 13_000_000;

/** Calls `analyze` with the decoded photo, which may be smaller than `photoSize`. */
export async function withDecodedPhoto<Result>(
	api: SkiaApi,
	photoBytes: Uint8Array,
	analyze: (scope: SkiaScope, image: SkImage, photoSize: Size) => Result | Promise<Result>,
): Promise<Result> {
	await yieldToEventLoop();
	const scope = new SkiaScope(api);
	try {
		const photo = openPhoto(scope, photoBytes);
		const photoSize = getImageSize(photo);
		const scale = limitSize(photoSize, { maxPixelCount: MAX_PIXEL_COUNT }).width / photoSize.width;
		const image = decodePhoto(scope, photo, scale);
		await yieldToEventLoop();
		return await analyze(scope, image, photoSize);
	} finally {
		scope.releaseAll();
	}
}

/** Returns the small copy of `image` in which the page's edges are looked for. */
export function createDetectionImage(scope: SkiaScope, image: SkImage): RgbaImage {
	const scale = DETECTION_LONG_SIDE / Math.max(image.width(), image.height());
	return scope.readPixels(scaleImage(scope, image, scale));
}

/** Finds the page in `photoBytes`. Rejects with `UnreadablePhotoError` if it is not an image. */
export function analyzePhoto(api: SkiaApi, photoBytes: Uint8Array): Promise<PhotoAnalysis> {
	return withDecodedPhoto(api, photoBytes, async (scope, image, photoSize) => {
		const pixels = createDetectionImage(scope, image);
		const page = await findPage(pixels, (corners) => samplePrint(scope, image, corners, pixels));
		const corners = page.corners && scaleQuad(page.corners, pixels, photoSize);
		return { ...photoSize, ...page, corners };
	});
}

/** Analyzes an image that is already cropped to its page, such as the system scanner's. */
export function analyzeCroppedPage(api: SkiaApi, photoBytes: Uint8Array): Promise<PhotoAnalysis> {
	return withDecodedPhoto(api, photoBytes, (scope, image, photoSize) => ({
		...photoSize,
		corners: null,
		certainty: "certain",
		rotation: findUprightRotation(samplePrint(scope, image)),
	}));
}
