import { File } from "expo-file-system";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";
import { limitSize } from "@/utils/size";
import { fileSystem } from "../core/fileSystem";
import { getFileUri } from "../core/paths";
import { flattenPng } from "./flattenPng";
import type { ConvertedImage, ImageConversion } from "./types";

const FIRST_BYTES = { png: 0x89, webp: 0x52 };

// Android's JPEG encoder turns transparent pixels black, which hides dark text. iOS uses white.
async function needsFlattening(sourcePath: string): Promise<boolean> {
	if (Platform.OS !== "android") return false;
	const [firstByte] = await fileSystem.readRange(sourcePath, 0, 1);
	return firstByte === FIRST_BYTES.png || firstByte === FIRST_BYTES.webp;
}

async function writeJpeg(image: ImageRef, conversion: ImageConversion): Promise<void> {
	const { sourcePath, targetPath, quality } = conversion;
	const format = (await needsFlattening(sourcePath)) ? SaveFormat.PNG : SaveFormat.JPEG;
	const savedFile = new File((await image.saveAsync({ format, compress: quality })).uri);
	try {
		if (format === SaveFormat.JPEG) await fileSystem.copyExternalFile(savedFile.uri, targetPath);
		else await fileSystem.writeFile(targetPath, await flattenPng(await savedFile.bytes(), quality));
	} finally {
		savedFile.delete();
	}
}

export async function convertImage(conversion: ImageConversion): Promise<ConvertedImage> {
	const context = ImageManipulator.manipulate(getFileUri(conversion.sourcePath));
	let source: ImageRef | undefined;
	let resized: ImageRef | undefined;
	try {
		source = await context.renderAsync();
		const sourceSize = { width: source.width, height: source.height };
		resized = await context.resize(limitSize(sourceSize, conversion)).renderAsync();
		await writeJpeg(resized, conversion);
		return { width: resized.width, height: resized.height, sourceSize };
	} finally {
		// The garbage collector would free the native bitmaps too late for a batch of photos.
		resized?.release();
		source?.release();
		context.release();
	}
}

export async function convertImageToPng(sourcePath: string, targetPath: string): Promise<void> {
	const context = ImageManipulator.manipulate(getFileUri(sourcePath));
	let image: ImageRef | undefined;
	try {
		image = await context.renderAsync();
		const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
		await new File(uri).move(new File(getFileUri(targetPath)));
	} finally {
		image?.release();
		context.release();
	}
}
