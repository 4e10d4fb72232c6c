// The native modules that reach the network, and the backup server that answers them.
import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { DeviceEventEmitter } from "react-native";
import {
	API_ERROR_STATUS,
	API_ROUTES,
	ARCHIVE_CONTENT_TYPE,
	type ArchiveDeclaration,
	archiveDeclarationSchema,
	type BackupSummary,
	connectQuerySchema,
	getBackupPath,
	getUploadPath,
	sessionRequestSchema,
} from "@/services/backup/apiContract";
import { expo as appConfig } from "../../../app.json";
import { createPhoneState, defineAsync, defineSystemScreen, IS_IOS, parseFileUri } from "./phone";

export const SERVER_URL = "https://backup.invalid";
const TOKEN = "session-token";

export const server = createPhoneState(() => ({
	isTokenValid: true,
	uploads: new Map<string, { declaration: ArchiveDeclaration; content: Buffer }>(),
	backups: [] as BackupSummary[],
	/** While true, transfers stay pending until they are cancelled. */
	isStalled: false,
	pendingTransferCount: 0,
}));

function getProgress(uploadId: string) {
	const backup = server.backups.find(({ id }) => id === uploadId);
	return {
		status: 200,
		json: { storedBytes: server.uploads.get(uploadId).content.length, backup },
	};
}

function startUpload(uploadId: string, body: string) {
	const declaration = archiveDeclarationSchema.parse(JSON.parse(body));
	if (!server.uploads.has(uploadId))
		server.uploads.set(uploadId, { declaration, content: Buffer.alloc(0) });
	return getProgress(uploadId);
}

function storeChunk(
	uploadId: string,
	offset: number,
	headers: Record<string, string>,
	chunk: Buffer,
) {
	const upload = server.uploads.get(uploadId);
	assert.equal(headers["content-type"], ARCHIVE_CONTENT_TYPE);
	assert.equal(offset, upload.content.length);
	upload.content = Buffer.concat([upload.content, chunk]);
	const { declaration, content } = upload;
	if (content.length === declaration.sizeBytes) {
		assert.equal(declaration.md5, createHash("md5").update(content).digest("hex"));
		server.backups.unshift({
			...declaration,
			id: uploadId,
			uploadId,
			createdAt: new Date().toISOString(),
		});
	}
	return getProgress(uploadId);
}

function readRange(id: string, range: string) {
	const [first, last] = /^bytes=(\d+)-(\d+)$/.exec(range).slice(1).map(Number);
	return { status: 206, content: server.uploads.get(id).content.subarray(first, last + 1) };
}

function handleRequest(url: string, { method, headers, body }) {
	const { pathname, searchParams } = new URL(url);
	const route = `${method} ${pathname}`;
	if (route === "GET /health") return { status: 200 };
	if (route === `POST ${API_ROUTES.session}`) {
		sessionRequestSchema.parse(JSON.parse(body));
		return { status: 201, json: { token: TOKEN, email: "alice@example.com" } };
	}
	if (!server.isTokenValid || headers.authorization !== `Bearer ${TOKEN}`) {
		return { status: API_ERROR_STATUS.reconnect_required };
	}
	const id = pathname.split("/").pop();
	switch (route) {
		case `PUT ${getUploadPath(id)}`:
			return startUpload(id, body);
		case `POST ${getUploadPath(id)}`:
			return storeChunk(id, Number(searchParams.get("offset")), headers, body);
		case `GET ${API_ROUTES.list}`:
			return { status: 200, json: { backups: server.backups } };
		case `GET ${getBackupPath(id)}`:
			return readRange(id, headers.range);
		default:
			return { status: API_ERROR_STATUS.not_found };
	}
}

export const fetch = defineAsync((url, request) => {
	const { status, json = {} } = handleRequest(url, request);
	return { status, text: async () => JSON.stringify(json) };
});

class TransferTask extends globalThis.expo.SharedObject {
	private rejectPending: (() => void) | undefined;

	cancel() {
		this.rejectPending?.();
	}

	protected async waitForServer() {
		if (!server.isStalled) return;
		server.pendingTransferCount++;
		await new Promise((_resolve, reject) => {
			this.rejectPending = () => reject(new Error("Canceled"));
		}).finally(() => server.pendingTransferCount--);
	}
}

export class UploadTask extends TransferTask {
	start = defineAsync(async (url, file, { httpMethod, headers }) => {
		const body = readFileSync(parseFileUri(file.uri));
		await this.waitForServer();
		const { status, json = {} } = handleRequest(url, { method: httpMethod, headers, body });
		return { status, body: JSON.stringify(json) };
	});
}

export class DownloadTask extends TransferTask {
	start = defineAsync(async (url, file, { headers }) => {
		await this.waitForServer();
		const { status, content } = handleRequest(url, { method: "GET", headers, body: null });
		if (status >= 300) throw new Error(`${IS_IOS ? "server returned " : ""}HTTP ${status}`);
		writeFileSync(parseFileUri(file.uri), content);
		return file.uri;
	});
}

/** Returns the URL to which the server redirects after the user has consented. */
function grantConsent(connectUrl: string) {
	const query = Object.fromEntries(new URL(connectUrl).searchParams);
	const { returnUrl } = connectQuerySchema.parse(query);
	assert(returnUrl.startsWith(`${appConfig.scheme}://`), `No app handles ${returnUrl}`);
	return `${returnUrl}?code=one-time-code`;
}

const showCustomTab = defineSystemScreen((url) =>
	DeviceEventEmitter.emit("url", { url: grantConsent(url) }),
);

// Android has no auth session: the library opens a Custom Tab and waits for a deep link.
export const ExpoWebBrowser = IS_IOS
	? { openAuthSessionAsync: defineAsync((url) => ({ type: "success", url: grantConsent(url) })) }
	: {
			openBrowserAsync: defineAsync((url) => {
				void showCustomTab(url);
				return { type: "opened" };
			}),
		};

export const ExpoDevice = { modelName: IS_IOS ? "iPhone 16" : "Pixel 8" };

export const RNCNetInfo = {
	// Without `isInternetReachable`, as on iOS, the library's default is to poll a Google address.
	getCurrentState: defineAsync(() => ({
		type: "wifi",
		isConnected: true,
		...(!IS_IOS && { isInternetReachable: true }),
	})),
	configure: jest.fn(),
	addListener: jest.fn(),
	removeListeners: jest.fn(),
};
