import type { ConvertedImage, ImageConversion } from "@/device/media/types";
import { limitSize, type Size } from "@/utils/size";
import { writeBlob } from "../core/opfs";
import { readImageBlob } from "../core/readImageBlob";

function drawOnWhite(bitmap: ImageBitmap, { width, height }: Size): OffscreenCanvas {
	const canvas = new OffscreenCanvas(width, height);
	const context = canvas.getContext("2d");
	if (!context) throw new Error("The canvas has no 2d context");
	context.fillStyle = "white";
	context.fillRect(0, 0, width, height);
	context.imageSmoothingQuality = "medium";
	context.drawImage(bitmap, 0, 0, width, height);
	bitmap.close();
	return canvas;
}

export async function convertImage(conversion: ImageConversion): Promise<ConvertedImage> {
	const { sourcePath, targetPath, quality } = conversion;
	const bitmap = await createImageBitmap(await readImageBlob(sourcePath));
	const sourceSize = { width: bitmap.width, height: bitmap.height };
	const size = limitSize(sourceSize, conversion);
	const canvas = drawOnWhite(bitmap, size);
	await writeBlob(targetPath, await canvas.convertToBlob({ type: "image/jpeg", quality }));
	return { ...size, sourceSize };
}

export async function convertImageToPng(sourcePath: string, targetPath: string): Promise<void> {
	const bitmap = await createImageBitmap(await readImageBlob(sourcePath));
	await writeBlob(targetPath, await drawOnWhite(bitmap, bitmap).convertToBlob());
}
