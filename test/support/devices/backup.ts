import { createReadStream, createWriteStream } from "node:fs";
import http from "node:http";
import path from "node:path";
import { text } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import type { BackupDevice, ConnectionType, HttpClient, HttpRequest } from "@/device/backup/types";
import { APP_RETURN_URL } from "@/utils/urls";
import { completeBrowserFlow } from "../backendConnect";
import type { NodeCoreDevice } from "./core";

async function* countBytes(chunks: AsyncIterable<Buffer>, onProgress: (bytes: number) => void) {
	let byteCount = 0;
	for await (const chunk of chunks) {
		byteCount += chunk.length;
		onProgress(byteCount);
		yield chunk;
	}
}

// `fetch` does not work under `node --jitless`.
function getResponse(
	{ url, method, headers, signal }: HttpRequest,
	body: string[] | AsyncIterable<Buffer> = [],
) {
	return new Promise<http.IncomingMessage>((resolve, reject) => {
		const request = http.request(url, { method, headers, signal }, resolve).on("error", reject);
		pipeline(body, request).catch(reject);
	});
}

async function readResponse(response: http.IncomingMessage) {
	return { status: Number(response.statusCode), body: await text(response) };
}

function createHttpClient(rootDirectory: string): HttpClient {
	return {
		sendRequest: async (request) =>
			readResponse(await getResponse(request, request.body ? [request.body] : [])),
		async uploadFile(transfer) {
			const file = createReadStream(path.join(rootDirectory, transfer.path));
			const body = countBytes(file, transfer.onProgress);
			return readResponse(await getResponse({ ...transfer, method: "POST" }, body));
		},
		async downloadFile(transfer) {
			const response = await getResponse({ ...transfer, method: "GET" });
			if (Number(response.statusCode) >= 300) return readResponse(response);
			const file = createWriteStream(path.join(rootDirectory, transfer.path));
			await pipeline(countBytes(response, transfer.onProgress), file);
			return { status: 200 };
		},
	};
}

interface NodeBackupDevice extends BackupDevice {
	setConnectionType(connectionType: ConnectionType): void;
}

/** To use Drive, set `backupServerUrl` to the address of a test backend. */
export function createBackupDevice(core: NodeCoreDevice): NodeBackupDevice {
	let currentType: ConnectionType = "unmetered";
	const listeners = new Set<(connectionType: ConnectionType) => void>();
	return {
		backupServerUrl: null,
		authReturnUrl: APP_RETURN_URL,
		deviceName: "Pixel 8",
		httpClient: createHttpClient(core.rootDirectory),
		openAuthSession: (url) => completeBrowserFlow(url),
		isOnline: async () => currentType !== "none",
		subscribeToConnection(listener) {
			listeners.add(listener);
			listener(currentType);
		},
		setConnectionType(connectionType) {
			currentType = connectionType;
			for (const listener of listeners) listener(connectionType);
		},
		setKeepAwake: async () => {},
	};
}
