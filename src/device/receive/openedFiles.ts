import { clearInitialURL, getLinkingURL } from "expo-linking";
import { Platform } from "react-native";
import { listSystemInboxFiles } from "@/device/media/temporaryFiles";
import { EXTENSION_PATTERN } from "@/utils/importableExtensions";
import { describeUri } from "./describeUri";
import type { ReceivedFile } from "./types";

function takeViewIntent(): ReceivedFile[] {
	const uri = getLinkingURL();
	if (!uri || !/^(content|file):/.test(uri)) return [];
	clearInitialURL();
	// No library reads the display name of such a file.
	return [describeUri(uri)];
}

/** Returns the files of "Open with". On iOS, each is returned until it is deleted. */
export function takeOpenedFiles(): ReceivedFile[] {
	if (Platform.OS === "android") return takeViewIntent();
	return listSystemInboxFiles()
		.filter(({ name }) => EXTENSION_PATTERN.test(name))
		.map(({ uri, name, size }) => ({ uri, name, sizeBytes: size }));
}

export function deleteOpenedFiles(): void {
	for (const file of listSystemInboxFiles()) file.delete();
}
