// The native modules of expo-sharing and react-native-share.
import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import {
	createPhoneState,
	DIRECTORIES,
	defineAsync,
	defineSystemScreen,
	IS_IOS,
	parseFileUri,
} from "./phone";
import type { TestFile } from "./pickers";

const PROVIDER_URI = "content://app.leafkeep.rnshare.fileprovider/rnshare2";
const MAX_TRANSACTION_BYTES = 1024 * 1024;

export const shareSheet = createPhoneState(() => ({
	/** Makes the user close each sheet without choosing a recipient. */
	isDismissed: false,
	closedCount: 0,
	filePaths: [] as string[],
}));

/** Reads the files of the last share sheet as a recipient does: after the sheet has closed. */
export function readSharedFiles(): TestFile[] {
	return shareSheet.filePaths.map((filePath) => ({
		name: path.basename(filePath),
		bytes: readFileSync(filePath),
	}));
}

const showShareSheet = defineSystemScreen(() => undefined);

/** An intent holds each URI twice, in its clip data and in its extras, in UTF-16. */
function getIntentSize(filePaths: string[]) {
	const uris = filePaths.map((filePath) => filePath.replace(DIRECTORIES.cache, PROVIDER_URI));
	return 4 * encodeURI(uris.join("")).length;
}

/** Resolves to whether the user chose a recipient. */
async function shareFiles(uris: string[]) {
	const filePaths = uris.map(parseFileUri);
	for (const filePath of filePaths) {
		assert(filePath.startsWith(DIRECTORIES.cache), `No FileProvider root contains ${filePath}`);
		assert(existsSync(filePath), `${filePath} does not exist`);
	}
	assert(
		IS_IOS || getIntentSize(filePaths) < MAX_TRANSACTION_BYTES,
		"TransactionTooLargeException",
	);
	await showShareSheet();
	if (!shareSheet.isDismissed) shareSheet.filePaths = filePaths;
	shareSheet.closedCount++;
	return !shareSheet.isDismissed;
}

export const ExpoSharing = { shareAsync: async (uri: string) => void (await shareFiles([uri])) };

export const RNShare = {
	getConstants: () => ({}),
	isBase64File: defineAsync((uri) => uri.startsWith("data:")),
	async open({ url, urls }) {
		assert(urls || !IS_IOS, "iOS reads only urls");
		return { success: await shareFiles(urls ?? [url]), message: "" };
	},
};
