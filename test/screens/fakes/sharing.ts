// The native modules of expo-sharing and react-native-share.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import {
	createPhoneState,
	DIRECTORIES,
	defineAsync,
	defineSystemScreen,
	parseFileUri,
} from "./phone";
import type { TestFile } from "./pickers";

const shareSheet = createPhoneState(() => ({ filePaths: [] as string[] }));

/** Reads the files of the last share sheet as a recipient does: after the sheet has closed. */
export function readSharedFiles(): TestFile[] {
	return shareSheet.filePaths.map((filePath) => ({
		name: path.basename(filePath),
		bytes: readFileSync(filePath),
	}));
}

const showShareSheet = defineSystemScreen(() => undefined);

async function shareFiles(uris: string[]) {
	const filePaths = uris.map(parseFileUri);
	for (const filePath of filePaths) {
		assert(filePath.startsWith(DIRECTORIES.cache), `No FileProvider root contains ${filePath}`);
	}
	await showShareSheet();
	shareSheet.filePaths = filePaths;
}

export const ExpoSharing = { shareAsync: (uri: string) => shareFiles([uri]) };

export const RNShare = {
	getConstants: () => ({}),
	isBase64File: defineAsync((uri) => uri.startsWith("data:")),
	open: ({ urls }) => shareFiles(urls).then(() => ({ success: true, message: "" })),
};
