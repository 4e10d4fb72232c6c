import {
	clearSharedPayloads,
	getResolvedSharedPayloadsAsync,
	getSharedPayloads,
	type ResolvedSharePayload,
	type SharePayload,
} from "expo-sharing";
import { describeUri } from "./describeUri";
import type { ReceivedFile } from "./types";

function describePayload({ shareType, value = "" }: SharePayload): ReceivedFile | [] {
	if (shareType === "url") {
		return { uri: value, name: value, sizeBytes: null, refusalReason: "webAddress" };
	}
	// Any other value is a caption that the sender has added to the files.
	return /^(content|file):\//.test(value) ? describeUri(value) : [];
}

function describeResolvedPayload(payload: ResolvedSharePayload): ReceivedFile | [] {
	const { value = "", contentUri, originalName, contentSize } = payload;
	if (!contentUri) return [];
	return {
		...describeUri(value),
		// Android returns `file:/path`.
		uri: contentUri.replace(/^file:\/+/, "file:///"),
		name: originalName ?? "",
		sizeBytes: contentSize,
	};
}

async function listFiles(payloads: SharePayload[]): Promise<ReceivedFile[]> {
	const unresolvedFiles = payloads.flatMap(describePayload);
	// The library would resolve a web address with a request to it.
	if (payloads.some(({ shareType }) => shareType === "url")) return unresolvedFiles;
	try {
		return (await getResolvedSharedPayloadsAsync()).flatMap(describeResolvedPayload);
	} catch {
		// One unreadable file rejects the whole call. The importer reports each file that fails.
		return unresolvedFiles;
	}
}

/** Passes the files of the latest share, if any, to `copyFiles`, and then deletes their copies. */
export async function deliverSharedFiles(
	copyFiles: (files: ReceivedFile[]) => Promise<void>,
): Promise<void> {
	const payloads = getSharedPayloads();
	if (payloads.length === 0) return;
	try {
		await copyFiles(await listFiles(payloads));
	} finally {
		// The library holds one share. A newer one has its own call of this function.
		if (getSharedPayloads()[0]?.value === payloads[0].value) clearSharedPayloads();
	}
}
