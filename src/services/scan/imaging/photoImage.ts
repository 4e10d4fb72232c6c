import type { SkImage } from "@shopify/react-native-skia";
import { getImageSize, type SkiaScope } from "./SkiaScope";

/** The bytes are not an image that Skia decodes (JPEG, PNG, WebP or GIF). */
export class UnreadablePhotoError extends Error {
	override name = "UnreadablePhotoError";
}

/** Decodes `photoBytes` to upright, opaque pixels. Skia's decoder applies the EXIF orientation. */
export function decodePhoto(scope: SkiaScope, photoBytes: Uint8Array): SkImage {
	const { Skia } = scope.api;
	// The native fromBytes reads the whole ArrayBuffer of a view, so it gets an exact copy.
	const data = scope.track(Skia.Data.fromBytes(new Uint8Array(photoBytes)));
	const encodedImage = Skia.Image.MakeImageFromEncoded(data);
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

/** Scales `image` down by `scale` with area averaging. A `scale` of 1 or more returns `image`. */
export function downscaleImage(scope: SkiaScope, image: SkImage, scale: number): SkImage {
	if (scale >= 1) return image;
	const { BlendMode, FilterMode, MipmapMode } = scope.api;
	const width = Math.max(1, Math.round(image.width() * scale));
	const height = Math.max(1, Math.round(image.height() * scale));
	const paint = scope.createPaint(BlendMode.Src);
	return scope.drawImage({ width, height }, (canvas) => {
		canvas.scale(width / image.width(), height / image.height());
		canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest, paint);
	});
}
