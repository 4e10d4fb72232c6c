import type { SkImage } from "@shopify/react-native-skia";
import { scaleSize } from "@/utils/size";
import { drawStretched } from "./resampling";
import { getImageSize, type SkiaScope } from "./SkiaScope";

/** Skia decodes at full size, and a larger photo would exhaust a phone's memory. */
const MAX_PHOTO_PIXEL_COUNT = 110_000_000;

/** The photo is damaged, too large, or not in a format that Skia decodes (JPEG, PNG, WebP). */
export class UnreadablePhotoError extends Error {
	override name = "UnreadablePhotoError";
}

/** Returns the image in `photoBytes`. Skia applies the EXIF orientation to its size and pixels. */
export function openPhoto(scope: SkiaScope, photoBytes: Uint8Array): SkImage {
	const photo = scope.api.Skia.Image.MakeImageFromEncoded(scope.createData(photoBytes));
	if (!photo)
		throw new UnreadablePhotoError(`photoBytes (${photoBytes.length} bytes) is not an image`);
	const { width, height } = getImageSize(scope.trackObject(photo));
	if (width * height > MAX_PHOTO_PIXEL_COUNT) {
		throw new UnreadablePhotoError(
			`A ${width}x${height} photo exceeds ${MAX_PHOTO_PIXEL_COUNT} pixels`,
		);
	}
	return photo;
}

/**
 * Returns the pixels of `photo` at `scale` over white, and releases `photo`. On phones it is
 * decoded lazily and is larger than Skia's cache, so a second draw would decode it again.
 */
export function decodePhoto(scope: SkiaScope, photo: SkImage, scale: number): SkImage {
	const { Skia, AlphaType, BlendMode } = scope.api;
	const size = scaleSize(getImageSize(photo), scale);
	const image = scope.drawImage(size, (canvas) => {
		if (photo.getImageInfo().alphaType !== AlphaType.Opaque) canvas.clear(Skia.Color("white"));
		drawStretched(scope, canvas, photo, size, BlendMode.SrcOver);
	});
	scope.releaseObject(photo);
	// A failed lazy decode reports no error and leaves the surface transparent.
	const [, , , alpha] = scope.readPixels(image, { width: 1, height: 1 }).data;
	if (alpha === 0) throw new UnreadablePhotoError("Cannot decode the pixels of the photo");
	return image;
}
