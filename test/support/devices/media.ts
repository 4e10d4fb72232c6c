import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import sharp from "sharp";
import type { MediaDevice, PickedFile, SharedFile } from "@/device/media/types";
import { limitSize } from "@/utils/size";
import { readPdf } from "../readPdf";
import type { NodeCoreDevice } from "./core";

const PICKER_DIRECTORY = "cache/picker";

/** Under Node, pdf.js draws on an @napi-rs/canvas. */
interface NodeCanvasFactory {
	create(
		width: number,
		height: number,
	): { canvas: HTMLCanvasElement & { encode(format: "jpeg"): Promise<Buffer> } };
}

interface NodeMediaDevice extends MediaDevice {
	/** Writes a file to the picker's cache and adds it to the next picker call's result. */
	addPickedFile(name: string, bytes: Uint8Array): Promise<PickedFile>;
	/** The files of each share sheet that was opened. */
	shareSheets: SharedFile[][];
}

export function createMediaDevice({ rootDirectory }: NodeCoreDevice): NodeMediaDevice {
	const resolvePath = (relativePath: string) => path.join(rootDirectory, relativePath);
	const pickedFiles: PickedFile[] = [];
	const shareSheets: SharedFile[][] = [];
	return {
		shareSheets,
		hasFullHeicSupport: false,
		async countPdfPages(filePath) {
			const bytes = await fs.readFile(resolvePath(filePath));
			return readPdf(bytes, async (document) => document.numPages).catch((error) => {
				if (error.name === "PasswordException") return null;
				throw error;
			});
		},
		writePdfThumbnail: () => Promise.reject(new Error("The Node device has no PDF renderer")),
		async writePdfPageImage({ sourcePath, pageIndex, targetPath, size }) {
			const jpeg = await readPdf(await fs.readFile(resolvePath(sourcePath)), async (document) => {
				const page = await document.getPage(pageIndex + 1);
				const { canvas } = (document.canvasFactory as NodeCanvasFactory).create(
					size.width,
					size.height,
				);
				const scale = size.width / page.getViewport({ scale: 1 }).width;
				await page.render({ canvas, viewport: page.getViewport({ scale }) }).promise;
				return canvas.encode("jpeg");
			});
			await fs.writeFile(resolvePath(targetPath), jpeg);
		},
		PdfThumbnailHost: () => null,
		DatePicker: () => null,
		isDatePickerModal: false,
		PdfPager: () => null,
		PdfPagePreview: () => null,
		async addPickedFile(name, bytes) {
			const filePath = resolvePath(`${PICKER_DIRECTORY}/${randomUUID()}`);
			await fs.mkdir(path.dirname(filePath), { recursive: true });
			await fs.writeFile(filePath, bytes);
			const file = { uri: pathToFileURL(filePath).href, name, sizeBytes: bytes.length };
			pickedFiles.push(file);
			return file;
		},
		pickDocuments: async () => pickedFiles.splice(0),
		pickPhotos: async () => pickedFiles.splice(0),
		async releasePickedFiles(files) {
			for (const { uri } of files) {
				const filePath = fileURLToPath(uri);
				if (filePath.startsWith(resolvePath(PICKER_DIRECTORY)))
					await fs.rm(filePath, { force: true });
			}
		},
		clearMediaCaches: () => fs.rm(resolvePath(PICKER_DIRECTORY), { recursive: true, force: true }),
		async convertImage({ sourcePath, targetPath, quality, ...limits }) {
			const image = sharp(await fs.readFile(resolvePath(sourcePath)));
			const { autoOrient: sourceSize } = await image.metadata();
			const { width, height } = await image
				.autoOrient()
				.resize({ ...limitSize(sourceSize, limits), fit: "fill" })
				.flatten({ background: "white" })
				.jpeg({ quality: Math.round(quality * 100) })
				.toFile(resolvePath(targetPath));
			return { width, height, sourceSize };
		},
		async convertImageToPng(sourcePath, targetPath) {
			const image = sharp(await fs.readFile(resolvePath(sourcePath)));
			await image.autoOrient().png().toFile(resolvePath(targetPath));
		},
		async openShareSheet(files) {
			shareSheets.push(files);
			return "handedOver";
		},
		startTimer: (callback, delayMs) => void setTimeout(callback, delayMs).unref(),
	};
}
