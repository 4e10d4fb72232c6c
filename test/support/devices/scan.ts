import fs from "node:fs/promises";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import type { ScanDevice, SkiaModule, SystemScanner } from "@/device/scan/types";
import type { NodeCoreDevice } from "./core";

export const CAPTURE_DIRECTORIES = { camera: "cache/camera", scanner: "cache/scanner" };

interface NodeScanDevice extends ScanDevice {
	/** Its `scanPages` returns the files in the scanner's directory. */
	systemScanner: SystemScanner;
	/** Writes a file as the camera or the system scanner does, and returns its URI. */
	writeCapturedFile(source: keyof typeof CAPTURE_DIRECTORIES, bytes: Uint8Array): Promise<string>;
}

async function loadSkia() {
	const { loadNodeSkia } = await import("../../../dev/scripts/loadNodeSkia");
	return (await loadNodeSkia()) as SkiaModule;
}

export function createScanDevice({ rootDirectory, fileSystem }: NodeCoreDevice): NodeScanDevice {
	const getUrl = (...segments: string[]) => pathToFileURL(path.join(rootDirectory, ...segments));
	let fileCount = 0;

	async function listScannerFiles() {
		const names = await fileSystem.listDirectory(CAPTURE_DIRECTORIES.scanner);
		return names.sort().map((name) => getUrl(CAPTURE_DIRECTORIES.scanner, name).href);
	}

	return {
		async writeCapturedFile(source, bytes) {
			const directory = CAPTURE_DIRECTORIES[source];
			const url = getUrl(directory, `${String(fileCount++).padStart(4, "0")}.jpg`);
			await fs.mkdir(getUrl(directory), { recursive: true });
			await fs.writeFile(url, bytes);
			return url.href;
		},
		loadSkia,
		systemScanner: { scanPages: listScannerFiles, listOutputFiles: listScannerFiles },
		Viewfinder: () => null,
		hasCameraPermission: async () => true,
		requestCameraPermission: async () => true,
		openAppSettings: () => Promise.resolve(),
		deleteCapturedFile: (uri) =>
			fileSystem.deleteFile(path.relative(rootDirectory, fileURLToPath(uri))),
		clearCameraCache: () => fileSystem.deleteDirectory(CAPTURE_DIRECTORIES.camera),
	};
}
