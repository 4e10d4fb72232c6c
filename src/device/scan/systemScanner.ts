import { Directory, File, Paths } from "expo-file-system";
import { Platform, TurboModuleRegistry } from "react-native";
import type { SystemScanner } from "./types";

const JPEG_QUALITY = 90;

async function scanPages(maxPageCount: number | null): Promise<string[]> {
	// The plugin throws at import when its native module is missing.
	const { default: scanner } = await import("react-native-document-scanner-plugin");
	const { scannedImages } = await scanner.scanDocument({
		// Android reads the key as an integer whenever it is present.
		...(maxPageCount !== null && { maxNumDocuments: maxPageCount }),
		croppedImageQuality: JPEG_QUALITY,
	});
	return scannedImages ?? [];
}

async function listOutputFiles(): Promise<string[]> {
	const [directory, namePattern] =
		Platform.OS === "ios"
			? [Paths.document, /^DOCUMENT_SCAN_.*\.jpg$/]
			: [new Directory(Paths.cache, "mlkit_docscan_ui_client"), /\.jpg$/];
	if (!directory.exists) return [];
	return directory
		.list()
		.filter((entry): entry is File => entry instanceof File && namePattern.test(entry.name))
		.sort((first, second) => (first.lastModified ?? 0) - (second.lastModified ?? 0))
		.map((file) => file.uri);
}

export const systemScanner: SystemScanner | null = TurboModuleRegistry.get("DocumentScanner")
	? { scanPages, listOutputFiles }
	: null;
