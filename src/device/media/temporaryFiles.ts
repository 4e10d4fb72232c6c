import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { EXTENSION_PATTERN } from "@/utils/importableExtensions";
import { fileSystem } from "../core/fileSystem";
import type { PickedFile } from "./types";

/** Returns the copies that iOS has made for "Open with" and for the document picker. */
export function listSystemInboxFiles(): File[] {
	if (Platform.OS !== "ios") return [];
	const temporaryEntries = new Directory(Paths.document.parentDirectory, "tmp").list();
	return [new Directory(Paths.document, "Inbox"), ...temporaryEntries]
		.filter((entry) => entry instanceof Directory)
		.filter((directory) => directory.name.endsWith("Inbox") && directory.exists)
		.flatMap((directory) => directory.list())
		.filter((entry) => entry instanceof File);
}

export async function releasePickedFiles(files: PickedFile[]): Promise<void> {
	// A `content://` URI is the user's original. A `file://` URI is a copy in the app's sandbox.
	for (const { uri } of files.filter((file) => file.uri.startsWith("file://"))) {
		try {
			// On iOS, `deleteAsync` fails its permission check for a file in tmp.
			new File(uri).delete();
		} catch {
			// The next launch finds the file again.
		}
	}
}

export async function clearMediaCaches(): Promise<void> {
	await fileSystem.deleteDirectory("cache/ImagePicker");
	await fileSystem.deleteDirectory("cache/ImageManipulator");
	for (const file of listSystemInboxFiles()) {
		// A document stays until the importer has copied it.
		if (!EXTENSION_PATTERN.test(file.name)) file.delete();
	}
}
