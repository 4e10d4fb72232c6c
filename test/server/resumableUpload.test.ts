import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { MAX_ARCHIVE_BYTES, UPLOAD_CHUNK_BYTES } from "@/services/backup/apiContract";
import { bob, expectError, getDriveArchives, startSecondInstance, test } from "./fixtures";
import { connectPhone, getMd5, LARGE_ARCHIVE, Phone, SMALL_ARCHIVE } from "./phone";
import { ResumableUpload, readProgress } from "./resumableUpload";

async function sendFirstChunk(phone: Phone) {
	const upload = new ResumableUpload(phone, LARGE_ARCHIVE);
	await upload.requestProgress();
	await upload.requestChunk(0);
	return upload;
}

test("the declared attributes are listed", async ({ phone }) => {
	const attributes = {
		installationId: randomUUID(),
		deviceName: "Zoé’s 'phone'",
		isEncrypted: true,
		incompleteDocumentCount: 2,
	};
	const upload = new ResumableUpload(phone, SMALL_ARCHIVE, attributes);
	await upload.sendArchive();
	expect(await phone.listBackups()).toMatchObject([{ ...attributes, uploadId: upload.id }]);
});

test("an upload continues on another instance after its instance has ended", async ({
	backend,
	phone,
}) => {
	const instance = await startSecondInstance(backend);
	const upload = await sendFirstChunk(new Phone(instance.serverUrl, phone.token));
	await instance.close();
	upload.phone = phone;
	expect(await readProgress(upload.requestProgress())).toEqual({ storedBytes: UPLOAD_CHUNK_BYTES });
	expect(await phone.getDownloadMd5((await upload.sendArchive()).id)).toBe(getMd5(LARGE_ARCHIVE));
});

test("a chunk that Drive stored in part continues at the next byte", async ({ google, phone }) => {
	google.faults.injectFault({ operation: "uploadChunk", count: 1, disconnectAfterBytes: 300_000 });
	const backup = await new ResumableUpload(phone, LARGE_ARCHIVE).sendArchive();
	expect(await phone.getDownloadMd5(backup.id)).toBe(getMd5(LARGE_ARCHIVE));
});

test("repeating a completed upload returns the same backup", async ({ google, phone }) => {
	const upload = new ResumableUpload(phone);
	const backup = await upload.sendArchive();
	expect(await upload.sendArchive()).toEqual(backup);
	expect(getDriveArchives(google)).toHaveLength(1);
});

test("an upload whose Drive session expired starts again", async ({ google, phone }) => {
	const upload = await sendFirstChunk(phone);
	google.faults.injectFault({ operation: "uploadChunk", count: 1, error: "notFound" });
	expect(await readProgress(upload.requestProgress())).toEqual({ storedBytes: 0 });
	expect((await upload.sendArchive()).sizeBytes).toBe(LARGE_ARCHIVE.length);
});

test("a new backup is listed before Drive has indexed it", async ({ google, phone }) => {
	const backup = await new ResumableUpload(phone).sendArchive();
	google.faults.injectFault({ operation: "list", unindexedIds: [backup.id] });
	expect(await phone.listBackups()).toEqual([backup]);
});

test("chunks and ranges do not count toward the general rate limit", async ({ backend, phone }) => {
	const upload = new ResumableUpload(phone);
	await upload.requestProgress();
	const instance = await startSecondInstance(backend, { RATE_LIMIT_PER_MINUTE: "1" });
	upload.phone = new Phone(instance.serverUrl, phone.token);
	await expectError(upload.phone.requestList(), 429, "rate_limited");
	const { backup } = await readProgress(upload.requestChunk(0));
	expect((await upload.phone.requestRange(backup.id, "bytes=0-9")).status).toBe(206);
});

test("the database holds no session URL in plain text", async ({ backend, phone }) => {
	await new ResumableUpload(phone).requestProgress();
	const rows = await backend.queryDatabase(
		"SELECT encode(encrypted_session_url, 'escape') FROM uploads",
	);
	expect(rows).toHaveLength(1);
	expect(JSON.stringify(rows)).not.toContain("upload_id");
});

describe("cancelling adds no backup", () => {
	test("during the last chunk", async ({ google, phone }) => {
		const upload = new ResumableUpload(phone);
		await upload.requestProgress();
		const beforeRequest = () => upload.requestCancellation();
		google.faults.injectFault({ operation: "uploadChunk", count: 1, beforeRequest });
		await expectError(upload.requestChunk(0), 404, "not_found");
		expect(getDriveArchives(google)).toEqual([]);
	});

	test("just after the last chunk", async ({ google, phone }) => {
		const upload = new ResumableUpload(phone);
		await upload.sendArchive();
		await upload.requestCancellation();
		expect(getDriveArchives(google)).toEqual([]);
	});
});

describe("the server refuses", () => {
	test("an archive over the size limit before any chunk", async ({ phone }) => {
		const upload = new ResumableUpload(phone, SMALL_ARCHIVE, { sizeBytes: MAX_ARCHIVE_BYTES + 1 });
		await expectError(upload.requestProgress(), 413, "archive_too_large");
	});

	test("an archive with another MD5", async ({ google, phone }) => {
		const upload = new ResumableUpload(phone, SMALL_ARCHIVE, { md5: "0".repeat(32) });
		await upload.requestProgress();
		await expectError(upload.requestChunk(0), 422, "archive_mismatch");
		expect(getDriveArchives(google)).toEqual([]);
	});

	test("a short chunk, and keeps the earlier ones", async ({ phone }) => {
		const upload = await sendFirstChunk(phone);
		await expectError(upload.requestChunk(UPLOAD_CHUNK_BYTES, 1000), 422, "archive_mismatch");
		expect(await readProgress(upload.requestProgress())).toEqual({
			storedBytes: UPLOAD_CHUNK_BYTES,
		});
	});

	test("a chunk for another account's upload", async ({ backend, phone }) => {
		const upload = new ResumableUpload(phone);
		await upload.requestProgress();
		upload.phone = await connectPhone(backend.serverUrl, bob);
		await expectError(upload.requestChunk(0), 404, "not_found");
	});
});
