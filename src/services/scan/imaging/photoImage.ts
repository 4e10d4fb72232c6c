import type { SkImage } from "@shopify/react-native-skia";
import { getImageSize, type SkiaScope } from "./SkiaScope";

/** The bytes are not an image that Skia decodes (JPEG, PNG, WebP or GIF). */
export class UnreadablePhotoError extends Error {
	override name = "UnreadablePhotoError";
}

/** Decodes `photoBytes` to upright, opaque pixels. Skia's decoder applies the EXIF orientation. */
export function decodePhoto(scope: SkiaScope, photoBytes: Uint8Array): SkImage {
	const { Skia } = scope.api;
	const encodedImage = Skia.Image.MakeImageFromEncoded(scope.createData(photoBytes));
	if (!encodedImage) {
		throw new UnreadablePhotoError(`Cannot decode photoBytes (${photoBytes.length} bytes)`);
	}
	scope.track(encodedImage);
	// The native image is lazy and larger than Skia's cache, so each draw would decode it again.
	const photo = scope.drawImage(getImageSize(encodedImage), (canvas) => {
		canvas.clear(Skia.Color("white"));
		canvas.drawImage(encodedImage, 0, 0);
	});
	scope.release(encodedImage);
	return photo;
}
