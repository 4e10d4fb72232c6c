import { describe, expect, onTestFinished } from "vitest";
import type { GoogleStandIn } from "../../dev/google/startGoogleStandIn";
import { DRIVE_SCOPE } from "../../dev/google/testAccounts";
import { startDevBackend } from "../../dev/server/startDevBackend";
import { createConnectRequest, getRedirectUrl } from "../support/backendConnect";
import { alice, test } from "./fixtures";
import { getMd5, Phone, SMALL_ARCHIVE } from "./phone";

const CHUNK_BYTES = 256 * 1024;
const UPLOAD_BYTES = 3 * CHUNK_BYTES;

function requestDrive(google: GoogleStandIn, url: string, init: RequestInit = {}) {
	const token = google.tokens.issueAccessToken({ sub: alice.sub, scopes: [DRIVE_SCOPE] });
	const headers = { ...init.headers, authorization: `Bearer ${token}` };
	return fetch(new URL(url, google.endpoints.driveOrigin), {
		...init,
		headers,
		redirect: "manual",
	});
}

async function getDriveJson(google: GoogleStandIn, url: string) {
	return (await requestDrive(google, url)).json();
}

/** Returns a function that sends `byteCount` bytes as `byteRange` of a new upload session. */
async function startUploadSession(google: GoogleStandIn) {
	const { headers } = await requestDrive(google, "/upload/drive/v3/files?uploadType=resumable", {
		method: "POST",
		headers: { "x-upload-content-length": String(UPLOAD_BYTES) },
	});
	return (byteRange: string, byteCount = 0) =>
		requestDrive(google, String(headers.get("location")), {
			method: "PUT",
			headers: { "content-range": `bytes ${byteRange}/${UPLOAD_BYTES}` },
			body: Buffer.alloc(byteCount),
		});
}

describe("a resumable upload", () => {
	test("answers 308, with Range once it holds bytes", async ({ google }) => {
		const putRange = await startUploadSession(google);
		const responses = [await putRange("*"), await putRange(`0-${CHUNK_BYTES - 1}`, CHUNK_BYTES)];
		expect(responses.map(({ status, headers }) => [status, headers.get("range")])).toEqual([
			[308, null],
			[308, "bytes=0-262143"],
		]);
	});

	test("refuses a chunk that is not a multiple of 256 KiB", async ({ google }) => {
		const putRange = await startUploadSession(google);
		expect((await putRange(`0-${CHUNK_BYTES}`, CHUNK_BYTES + 1)).status).toBe(400);
	});

	test("refuses a chunk at the wrong offset", async ({ google }) => {
		const putRange = await startUploadSession(google);
		expect((await putRange(`1-${CHUNK_BYTES}`, CHUNK_BYTES)).status).toBe(400);
	});
});

describe("a file resource", () => {
	test("has no size or date unless fields names them", async ({ google, phone }) => {
		const { backup } = await phone.uploadArchive();
		const file = await getDriveJson(google, `/drive/v3/files/${backup.id}`);
		expect(Object.keys(file)).toEqual(["kind", "id", "name", "mimeType"]);
	});

	test("refuses an unknown field", async ({ google, phone }) => {
		const { backup } = await phone.uploadArchive();
		const response = await requestDrive(google, `/drive/v3/files/${backup.id}?fields=createdAt`);
		expect(response.status).toBe(400);
	});
});

test("a file list starts with an empty page and includes trashed files", async ({
	google,
	phone,
}) => {
	const { backup } = await phone.uploadArchive();
	google.files.trashFile(alice.sub, backup.id);
	const { files, nextPageToken } = await getDriveJson(google, "/drive/v3/files");
	const nextPage = await getDriveJson(google, `/drive/v3/files?pageToken=${nextPageToken}`);
	expect(files).toEqual([]);
	expect(nextPage.files).toContainEqual(expect.objectContaining({ id: backup.id }));
});

test("the consent page refuses an unregistered redirect_uri", async ({ backend }) => {
	const consentUrl = new URL(
		await getRedirectUrl(createConnectRequest(backend.serverUrl).connectUrl),
	);
	expect((await fetch(consentUrl)).status).toBe(200);
	consentUrl.searchParams.set("redirect_uri", `${backend.serverUrl}/other`);
	expect((await fetch(consentUrl)).status).toBe(400);
});

test("files and grants survive a restart", async ({ backend, phone }) => {
	const { backup } = await phone.uploadArchive();
	const { dataDirectory, environment } = backend;
	const restartedBackend = await startDevBackend({
		port: 0,
		schema: environment.DATABASE_SCHEMA,
		dataDirectory,
	});
	onTestFinished(restartedBackend.close);
	const restartedPhone = new Phone(restartedBackend.serverUrl, phone.token);
	expect(await restartedPhone.getDownloadMd5(backup.id)).toBe(getMd5(SMALL_ARCHIVE));
});
