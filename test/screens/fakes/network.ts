// The native modules that reach the network, and the backup server that answers them.
import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { DeviceEventEmitter } from "react-native";
import {
	API_ERROR_STATUS,
	API_ROUTES,
	ARCHIVE_CONTENT_TYPE,
	type BackupSummary,
	connectQuerySchema,
	getBackupPath,
	sessionRequestSchema,
	uploadHeadersSchema,
} from "@/services/backup/apiContract";
import { expo as appConfig } from "../../../app.json";
import { createPhoneState, defineAsync, defineSystemScreen, IS_IOS, parseFileUri } from "./phone";

export const SERVER_URL = "https://backup.invalid";
const TOKEN = "session-token";
const BACKUP_ID = "backup-1";

export const server = createPhoneState(() => ({
	isTokenValid: true,
	archive: Buffer.alloc(0),
	backups: [] as BackupSummary[],
}));

function storeBackup(headers: Record<string, string>, archive: Buffer) {
	const declared = uploadHeadersSchema.parse(headers);
	assert.equal(headers["content-type"], ARCHIVE_CONTENT_TYPE);
	assert.equal(declared["x-backup-md5"], createHash("md5").update(archive).digest("hex"));
	const backup = {
		id: BACKUP_ID,
		createdAt: new Date().toISOString(),
		sizeBytes: archive.length,
		documentCount: declared["x-backup-document-count"],
	};
	Object.assign(server, { archive, backups: [backup] });
	return { backup, retained: [backup], prunable: [] };
}

function handleRequest(url: string, { method, headers, body }) {
	const route = `${method} ${url.replace(SERVER_URL, "").split("?")[0]}`;
	if (route === "GET /health") return { status: 200 };
	if (route === `POST ${API_ROUTES.session}`) {
		sessionRequestSchema.parse(JSON.parse(body));
		return { status: 201, json: { token: TOKEN, email: "alice@example.com" } };
	}
	if (!server.isTokenValid || headers.authorization !== `Bearer ${TOKEN}`) {
		return { status: API_ERROR_STATUS.reconnect_required };
	}
	switch (route) {
		case `POST ${API_ROUTES.upload}`:
			return { status: 201, json: storeBackup(headers, body) };
		case `GET ${API_ROUTES.list}`:
			return { status: 200, json: { backups: server.backups } };
		case `GET ${getBackupPath(BACKUP_ID)}`:
			return { status: 200 };
		default:
			return { status: API_ERROR_STATUS.not_found };
	}
}

export const fetch = defineAsync((url, request) => {
	const { status, json = {} } = handleRequest(url, request);
	return { status, text: async () => JSON.stringify(json) };
});

export class UploadTask extends globalThis.expo.SharedObject {
	start = defineAsync((url, file, { httpMethod, headers }) => {
		const body = readFileSync(parseFileUri(file.uri));
		const { status, json = {} } = handleRequest(url, { method: httpMethod, headers, body });
		return { status, body: JSON.stringify(json) };
	});
}

export class DownloadTask extends globalThis.expo.SharedObject {
	start = defineAsync((url, file, { headers }) => {
		const { status } = handleRequest(url, { method: "GET", headers, body: null });
		if (status !== 200) throw new Error(`${IS_IOS ? "server returned " : ""}HTTP ${status}`);
		writeFileSync(parseFileUri(file.uri), server.archive);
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
