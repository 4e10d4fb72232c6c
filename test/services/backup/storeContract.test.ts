import { randomBytes, randomUUID } from "node:crypto";
import { describe, expect, test, vi } from "vitest";
import type { FileSystem } from "@/device/core/types";
import { MAX_ARCHIVE_BYTES } from "@/services/backup/apiContract";
import type { BackupStore } from "@/services/backup/BackupStore";
import { HttpBackupStore } from "@/services/backup/HttpBackupStore";
import { MemoryDrive } from "../../support/MemoryDrive";
import { createTestDevice } from "../testContext";
import { setUpBackend } from "./fixtures";

interface StoreFixture {
	store: BackupStore;
	fileSystem: FileSystem;
	fillDrive(): void;
	failList(): void;
	revokeAccess(): void;
	/** Resolves when an upload has started. That upload does not continue. */
	blockUpload(): Promise<unknown>;
}

const { createHttpPhone } = setUpBackend();
const { signal } = new AbortController();
const OPTIONS = { signal, onProgress() {} };
const TARGET_PATH = "cache/downloaded.zip";

async function createMemoryFixture(): Promise<StoreFixture> {
	const drive = new MemoryDrive();
	const { fileSystem } = createTestDevice();
	return {
		fileSystem,
		store: drive.createStore(fileSystem),
		fillDrive: () => drive.failCalls("upload", "driveFull"),
		failList: () => drive.failCalls("list", "driveUnavailable"),
		revokeAccess: () => drive.refuseCalls(),
		blockUpload: () => drive.delayNextCall("upload"),
	};
}

async function createHttpFixture() {
	const { device, backup, account, backend } = await createHttpPhone();
	const { faults, tokens } = backend.google;
	await backup.connectDrive();
	return {
		device,
		fileSystem: device.fileSystem,
		store: new HttpBackupStore(device),
		fillDrive: () => faults.injectFault({ operation: "startUpload", error: "driveFull" }),
		failList: () => faults.injectFault({ operation: "list", error: "unavailable" }),
		revokeAccess: () => tokens.revokeGrant(account.sub),
		blockUpload: () =>
			new Promise((reportStart) => {
				faults.injectFault({
					operation: "startUpload",
					beforeRequest: () => new Promise(reportStart),
				});
			}),
	};
}

async function createArchive({ fileSystem }: StoreFixture, bytes = randomBytes(1000)) {
	const path = "cache/archive.zip";
	await fileSystem.createDirectory("cache");
	await fileSystem.writeFile(path, bytes);
	const md5 = await fileSystem.hashFile(path, "md5");
	const declaration = { name: "docs-backup-1.zip", sizeBytes: bytes.length, md5, documentCount: 7 };
	return { uploadId: randomUUID(), path, declaration };
}

function createDownload(id: string, offset = 0, length = 1000) {
	return { id, range: { offset, length }, path: TARGET_PATH };
}

async function uploadArchive(fixture: StoreFixture, bytes?: Buffer<ArrayBuffer>) {
	return fixture.store.upload(await createArchive(fixture, bytes), OPTIONS);
}

/** Returns the backups, newest first. */
async function uploadArchives(fixture: StoreFixture, archiveCount: number) {
	const backups = [];
	while (backups.length < archiveCount) backups.unshift(await uploadArchive(fixture));
	return backups;
}

describe.each([
	["in-memory store", createMemoryFixture],
	["HTTP store", createHttpFixture],
])("%s", (_name, createFixture) => {
	test("lists nothing for a new account", async () => {
		const { store } = await createFixture();
		expect(await store.list(signal)).toEqual([]);
	});

	test("lists an upload with its size and document count", async () => {
		const fixture = await createFixture();
		const backup = await uploadArchive(fixture);
		expect(await fixture.store.list(signal)).toEqual([
			{ ...backup, sizeBytes: 1000, documentCount: 7 },
		]);
	});

	test("downloads a range of the uploaded bytes", async () => {
		const fixture = await createFixture();
		const bytes = randomBytes(5_000_000);
		const backup = await uploadArchive(fixture, bytes);
		await fixture.store.download(createDownload(backup.id, 100, 4_999_800), OPTIONS);
		expect(bytes.subarray(100, -100).equals(await fixture.fileSystem.readFile(TARGET_PATH))).toBe(
			true,
		);
	});

	test("reports upload progress up to the size", async () => {
		const fixture = await createFixture();
		const onProgress = vi.fn();
		await fixture.store.upload(await createArchive(fixture), { signal, onProgress });
		expect(onProgress).toHaveBeenLastCalledWith(1000);
	});

	test("reports download progress up to the size", async () => {
		const fixture = await createFixture();
		const backup = await uploadArchive(fixture);
		const onProgress = vi.fn();
		await fixture.store.download(createDownload(backup.id), { signal, onProgress });
		expect(onProgress).toHaveBeenLastCalledWith(1000);
	});

	test("stores one backup for a repeated upload", async () => {
		const fixture = await createFixture();
		const archive = await createArchive(fixture);
		await fixture.store.upload(archive, OPTIONS);
		const backup = await fixture.store.upload(archive, OPTIONS);
		expect(await fixture.store.list(signal)).toEqual([backup]);
	});

	test("deletes the backup of a cancelled upload", async () => {
		const fixture = await createFixture();
		await fixture.store.cancelUpload((await uploadArchive(fixture)).uploadId, signal);
		expect(await fixture.store.list(signal)).toEqual([]);
	});

	test("lists the flags that were set", async () => {
		const fixture = await createFixture();
		const backup = await uploadArchive(fixture);
		await fixture.store.setFlags(backup.id, { isKept: true }, signal);
		expect(await fixture.store.list(signal)).toEqual([{ ...backup, isKept: true }]);
	});

	test("lists all backups, newest first, until they are pruned", async () => {
		const fixture = await createFixture();
		const backups = await uploadArchives(fixture, 5);
		expect(await fixture.store.list(signal)).toEqual(backups);
	});

	test.each(["delete", "trash"] as const)("prunes only the named backup with %s", async (mode) => {
		const fixture = await createFixture();
		const [second, first] = await uploadArchives(fixture, 2);
		await fixture.store.prune(first.id, mode, signal);
		expect(await fixture.store.list(signal)).toEqual([second]);
	});

	test("accepts pruning a backup that does not exist", async () => {
		const { store } = await createFixture();
		await expect(store.prune("unknown", "delete", signal)).resolves.toBeUndefined();
	});

	test("rejects downloading a backup that does not exist", async () => {
		const { store } = await createFixture();
		const download = store.download(createDownload("unknown"), OPTIONS);
		await expect(download).rejects.toHaveProperty("code", "backup.errors.backupNotFound");
	});

	test("stores no upload whose MD5 differs", async () => {
		const fixture = await createFixture();
		const archive = await createArchive(fixture);
		archive.declaration.md5 = "0".repeat(32);
		const upload = fixture.store.upload(archive, OPTIONS);
		await expect(upload).rejects.toHaveProperty("code", "backup.errors.uploadDamaged");
		expect(await fixture.store.list(signal)).toEqual([]);
	});

	test("rejects an upload when its signal aborts", async () => {
		const fixture = await createFixture();
		const controller = new AbortController();
		void fixture.blockUpload().then(() => controller.abort());
		const options = { ...OPTIONS, signal: controller.signal };
		await expect(fixture.store.upload(await createArchive(fixture), options)).rejects.toThrow();
	});

	test("reports a full Drive", async () => {
		const fixture = await createFixture();
		fixture.fillDrive();
		await expect(uploadArchive(fixture)).rejects.toHaveProperty("code", "backup.errors.driveFull");
	});

	test("reports an unreachable Drive", async () => {
		const { store, failList } = await createFixture();
		failList();
		await expect(store.list(signal)).rejects.toHaveProperty(
			"code",
			"backup.errors.driveUnavailable",
		);
	});

	test("refuses each method after access is revoked", async () => {
		const fixture = await createFixture();
		const { id } = await uploadArchive(fixture);
		fixture.revokeAccess();
		const refusal = { code: "backup.errors.reconnectRequired" };
		await expect(uploadArchive(fixture)).rejects.toMatchObject(refusal);
		await expect(fixture.store.list(signal)).rejects.toMatchObject(refusal);
		await expect(fixture.store.download(createDownload(id), OPTIONS)).rejects.toMatchObject(
			refusal,
		);
		await expect(fixture.store.prune(id, "delete", signal)).rejects.toMatchObject(refusal);
	});
});

describe("HTTP store only", () => {
	test("refuses an archive over the limit without sending it", async () => {
		const fixture = await createHttpFixture();
		const uploadFile = vi.spyOn(fixture.device.httpClient, "uploadFile");
		const archive = await createArchive(fixture);
		archive.declaration.sizeBytes = MAX_ARCHIVE_BYTES + 1;
		const upload = fixture.store.upload(archive, OPTIONS);
		await expect(upload).rejects.toHaveProperty("code", "backup.errors.tooLarge");
		expect(uploadFile).not.toHaveBeenCalled();
	});

	test.each([
		[200, "serverError"],
		[403, "reconnectRequired"],
		[429, "rateLimited"],
		[502, "serverError"],
		[504, "serverError"],
	])("reads a proxy's HTML page with status %i as %s", async (status, errorName) => {
		const { store, device } = await createHttpFixture();
		device.httpClient.sendRequest = async () => ({ status, body: "<html></html>" });
		await expect(store.list(signal)).rejects.toHaveProperty("code", `backup.errors.${errorName}`);
	});

	test("asks to reconnect when the key store has lost the token", async () => {
		const { store, device } = await createHttpFixture();
		await device.secretStore.deleteSecret("backupToken");
		await expect(store.list(signal)).rejects.toHaveProperty(
			"code",
			"backup.errors.reconnectRequired",
		);
	});
});
