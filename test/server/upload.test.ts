import { once } from "node:events";
import { describe, expect, vi } from "vitest";
import { MAX_ARCHIVE_BYTES, UPLOAD_CHUNK_BYTES } from "@/services/backup/apiContract";
import {
	alice,
	expectError,
	getDriveArchives,
	getDriveFolders,
	startSecondInstance,
	test,
	waitForOperation,
} from "./fixtures";
import { connectPhone, getMd5, LARGE_ARCHIVE, MEBIBYTE, Phone, SMALL_ARCHIVE } from "./phone";

// The smallest chunk that Drive accepts.
vi.mock("@/services/backup/apiContract", async (importOriginal) => ({
	...(await importOriginal<object>()),
	UPLOAD_CHUNK_BYTES: 256 * 1024,
}));

describe("an upload", () => {
	test.for([
		1,
		UPLOAD_CHUNK_BYTES - 1,
		UPLOAD_CHUNK_BYTES,
		UPLOAD_CHUNK_BYTES + 1,
		LARGE_ARCHIVE.length,
	])("of %i bytes downloads unchanged", async (sizeBytes, { phone }) => {
		const archive = LARGE_ARCHIVE.subarray(0, sizeBytes);
		const { backup } = await phone.uploadArchive(archive);
		expect(backup).toMatchObject({ sizeBytes, documentCount: 7 });
		expect(await phone.getDownloadMd5(backup.id)).toBe(getMd5(archive));
	});

	test("reaches Drive while the phone is still sending", async ({ google, phone }) => {
		const { request, result } = phone.openUpload(LARGE_ARCHIVE);
		request.write(LARGE_ARCHIVE.subarray(0, 1.25 * UPLOAD_CHUNK_BYTES));
		await waitForOperation(google, "uploadChunk");
		request.end(LARGE_ARCHIVE.subarray(1.25 * UPLOAD_CHUNK_BYTES));
		expect(await result).toMatchObject({ status: 201 });
	});

	test("is stored under its name in a folder named Leafkeep", async ({ google, phone }) => {
		await phone.uploadArchive(SMALL_ARCHIVE, { "x-backup-name": "docs-backup-1.zip" });
		const [folder] = getDriveFolders(google);
		expect(folder).toMatchObject({
			name: "Leafkeep",
			mimeType: "application/vnd.google-apps.folder",
		});
		expect(getDriveArchives(google)).toMatchObject([
			{ name: "docs-backup-1.zip", parents: [folder.id] },
		]);
	});

	test("goes to a new folder after the user trashed the old one", async ({ google, phone }) => {
		await phone.uploadArchive();
		google.files.trashFile(alice.sub, getDriveFolders(google)[0].id);
		await phone.uploadArchive();
		expect(getDriveArchives(google)[1].parents).toEqual([getDriveFolders(google)[1].id]);
	});

	test("from two phones at once gives two intact backups in one folder", async ({
		backend,
		google,
		phone,
	}) => {
		const otherPhone = await connectPhone(backend.serverUrl);
		const otherArchive = LARGE_ARCHIVE.subarray(1);
		google.faults.injectFault({ operation: "create", delayMs: 50 });
		const [upload, otherUpload] = await Promise.all([
			phone.uploadArchive(LARGE_ARCHIVE),
			otherPhone.uploadArchive(otherArchive),
		]);
		expect(await otherPhone.getDownloadMd5(upload.backup.id)).toBe(getMd5(LARGE_ARCHIVE));
		expect(await phone.getDownloadMd5(otherUpload.backup.id)).toBe(getMd5(otherArchive));
		expect(getDriveFolders(google)).toHaveLength(1);
	});
});

test("more first uploads than database connections can wait for Drive at once", async ({
	backend,
	google,
}) => {
	const accounts = Array.from({ length: 15 }, (_, index) => ({
		sub: `${index}`,
		email: `user${index}@example.com`,
	}));
	google.accounts.push(...accounts);
	const phones = await Promise.all(
		accounts.map((account) => connectPhone(backend.serverUrl, account)),
	);
	const resumeCallbacks: (() => void)[] = [];
	const beforeRequest = () => new Promise<void>((resolve) => resumeCallbacks.push(resolve));
	google.faults.injectFault({ operation: "create", beforeRequest });

	const uploads = phones.map((phone) => phone.uploadArchive());
	await expect.poll(() => resumeCallbacks.length).toBe(accounts.length);
	for (const resumeRequest of resumeCallbacks) resumeRequest();
	await expect(Promise.all(uploads)).resolves.toHaveLength(accounts.length);
});

describe("the upload response", () => {
	test("names every backup beyond the latest three", async ({ phone }) => {
		const earlierBackups = await phone.uploadArchives(4);
		const { backup, retained, prunable } = await phone.uploadArchive();
		expect(retained).toEqual([backup, ...earlierBackups.slice(0, 2)]);
		expect(prunable).toEqual(earlierBackups.slice(2));
	});

	test("succeeds with nothing to prune when the list fails", async ({ google, phone }) => {
		await phone.uploadArchives(3);
		google.faults.injectFault({
			operation: "uploadChunk",
			beforeRequest: () => google.faults.injectFault({ operation: "list", error: "unavailable" }),
		});
		expect((await phone.uploadArchive()).prunable).toEqual([]);
	});
});

describe("a failed upload", () => {
	test.for([
		["a wrong MD5", { "x-backup-md5": "0".repeat(32) }],
		["a body under the declared size", { "x-backup-size": "1001" }],
		["a body over the declared size", { "x-backup-size": "999" }],
	] as const)("with %s leaves no file", async ([, headers], { google, phone }) => {
		await expectError(phone.requestUpload(SMALL_ARCHIVE, headers), 422, "archive_mismatch");
		expect(getDriveArchives(google)).toEqual([]);
	});

	test("that Drive corrupted leaves no file", async ({ google, phone }) => {
		google.faults.injectFault({ operation: "uploadChunk", skipCount: 1, corruptContent: true });
		await expectError(phone.requestUpload(LARGE_ARCHIVE), 422, "archive_mismatch");
		expect(getDriveArchives(google)).toEqual([]);
	});

	test("that cannot be deleted is not listed", async ({ google, phone }) => {
		google.faults.injectFault({ operation: "uploadChunk", corruptContent: true });
		google.faults.injectFault({ operation: "delete", error: "unavailable" });
		await expectError(phone.requestUpload(), 502, "drive_unavailable");
		expect(getDriveArchives(google)).toHaveLength(1);
		expect(await phone.listBackups("?all=true")).toEqual([]);
	});

	test("that the phone aborted leaves no file", async ({ google, phone }) => {
		const { request } = phone.openUpload(LARGE_ARCHIVE);
		request.write(LARGE_ARCHIVE.subarray(0, -1));
		await waitForOperation(google, "uploadChunk");
		request.destroy();
		const { backup } = await phone.uploadArchive(LARGE_ARCHIVE);
		expect(getDriveArchives(google)).toMatchObject([{ id: backup.id }]);
	});

	test("that stalls is closed after the idle timeout", async ({ backend, phone }) => {
		const { serverUrl } = await startSecondInstance(backend, { CLIENT_IDLE_TIMEOUT_MS: "300" });
		const { request, result } = new Phone(serverUrl, phone.token).openUpload(SMALL_ARCHIVE);
		request.write(SMALL_ARCHIVE.subarray(0, -1));
		expect(await result).toMatchObject({ error: { code: "ECONNRESET" } });
	});

	test("lets the phone finish sending, so that it can read the error", async ({
		google,
		phone,
	}) => {
		google.faults.injectFault({ operation: "uploadChunk", error: "driveFull" });
		const archive = Buffer.alloc(48 * MEBIBYTE);
		const { request, result } = phone.openUpload(archive);
		await once(request.end(archive), "finish");
		expect(await result).toMatchObject({ status: 507, body: { code: "drive_full" } });
	});
});

describe("upload headers", () => {
	test("a size over 15 GB is refused", async ({ phone }) => {
		const headers = { "x-backup-size": String(MAX_ARCHIVE_BYTES + 1) };
		await expectError(phone.requestUpload(SMALL_ARCHIVE, headers), 413, "archive_too_large");
	});

	test.for([
		["x-backup-name", "../notes.zip"],
		["x-backup-size", "0"],
		["x-backup-size", "1e3"],
		["x-backup-md5", "abc"],
		["x-backup-document-count", "-1"],
		["content-type", "application/octet-stream"],
		["content-type", "text/plain"],
	])("%s: %s is refused", async ([name, value], { phone }) => {
		const request = phone.requestUpload(Buffer.from("archive"), { [name]: value });
		await expectError(request, 400, "invalid_request");
	});
});
