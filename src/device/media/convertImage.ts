import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import { limitSize } from "@/utils/fitSize";
import { getFileUri } from "../core/paths";
import { moveTemporaryFile } from "./temporaryFiles";
import type { ConvertedImage, ImageConversion } from "./types";

export async function convertImage(conversion: ImageConversion): Promise<ConvertedImage> {
	const { sourcePath, targetPath, maxSide, quality } = conversion;
	const context = ImageManipulator.manipulate(getFileUri(sourcePath));
	let source: ImageRef | undefined;
	let resized: ImageRef | undefined;
	try {
		source = await context.renderAsync();
		const sourceSize = { width: source.width, height: source.height };
		resized = await context.resize(limitSize(sourceSize, maxSide)).renderAsync();
		const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
		await moveTemporaryFile(saved.uri, targetPath);
		return { width: saved.width, height: saved.height, sourceSize };
	} finally {
		// The garbage collector would free the native bitmaps too late for a batch of photos.
		resized?.release();
		source?.release();
		context.release();
	}
}
