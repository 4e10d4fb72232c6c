import {
	clearSharedPayloads,
	getResolvedSharedPayloadsAsync,
	getSharedPayloads,
} from "expo-sharing";
import { isOwnUri } from "./isOwnUri";
import type { ReceivedFile } from "./types";

/** Passes the files of the latest share, if any, to `copyFiles`, and then deletes their copies. */
export async function deliverSharedFiles(
	copyFiles: (files: ReceivedFile[]) => Promise<void>,
): Promise<void> {
	const payloads = getSharedPayloads();
	if (payloads.length === 0) return;
	try {
		// The library resolves a web address with a request to it.
		if (payloads.some(({ shareType }) => shareType === "url")) return;
		const resolvedPayloads = await getResolvedSharedPayloadsAsync();
		await copyFiles(
			resolvedPayloads.flatMap(({ value, contentUri, originalName, contentSize }) =>
				contentUri
					? {
							// Android returns `file:/path`.
							uri: contentUri.replace(/^file:\/+/, "file:///"),
							name: originalName ?? "",
							sizeBytes: contentSize,
							isOwnFile: isOwnUri(value),
						}
					: [],
			),
		);
	} finally {
		// The library holds one share. A newer one has its own call of this function.
		if (getSharedPayloads()[0]?.value === payloads[0].value) clearSharedPayloads();
	}
}
