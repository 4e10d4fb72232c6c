import { Directory, File, Paths } from "expo-file-system";
import { deleteAsync } from "expo-file-system/legacy";
import { Platform } from "react-native";
import { fileSystem } from "../core/fileSystem";
import type { PickedFile } from "./types";

export async function releasePickedFiles(files: PickedFile[]): Promise<void> {
	// A `content://` URI is the user's original. A `file://` URI is a copy in the app's sandbox.
	for (const { uri } of files.filter((file) => file.uri.startsWith("file://"))) {
		try {
			// On iOS, `deleteAsync` fails its permission check for a file in tmp.
			new File(uri).delete();
		} catch {
			// `clearMediaCaches` repeats the deletion at the next launch.
		}
	}
}

export async function clearMediaCaches(): Promise<void> {
	await fileSystem.deleteDirectory("cache/ImagePicker");
	await fileSystem.deleteDirectory("cache/ImageManipulator");
	if (Platform.OS !== "ios") return;
	// The iOS document picker copies each selection to tmp/<bundle identifier>-Inbox.
	for (const entry of new Directory(Paths.document.parentDirectory, "tmp").list()) {
		if (entry.name.endsWith("-Inbox")) await deleteAsync(entry.uri, { idempotent: true });
	}
}
