import type { Bytes } from "../core/types";

/** Returns a JPEG of `pngBytes` over white. `quality` is from 0 to 1. */
export async function flattenPng(pngBytes: Bytes, quality: number): Promise<Uint8Array> {
	const { Skia, ImageFormat } = await import("@shopify/react-native-skia");
	const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(pngBytes));
	const surface = image && Skia.Surface.Make(image.width(), image.height());
	if (!surface) throw new Error(`Cannot draw pngBytes (${pngBytes.length} bytes)`);
	const canvas = surface.getCanvas();
	canvas.clear(Skia.Color("white"));
	canvas.drawImage(image, 0, 0);
	const snapshot = surface.makeImageSnapshot();
	const jpegBytes = snapshot.encodeToBytes(ImageFormat.JPEG, Math.round(quality * 100));
	for (const object of [snapshot, surface, image]) object.dispose();
	return jpegBytes;
}
