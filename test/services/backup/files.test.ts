import { expect, test } from "vitest";
import { MIN_FREE_BYTES } from "@/utils/limits";
import { launchPhone } from "../../support/backupPhone";
import { addDocument, assertFilesMatchRows, readTables } from "../../support/library";
import { createTestDevice } from "../testContext";
import {
	addDamagedDocument,
	enableEncryption,
	listDocumentNames,
	listStagedFiles,
	restoreFromFiles,
	shareArchive,
} from "./fixtures";

/** An offline phone of a build without a server address. */
async function createOfflinePhone(documentName: string) {
	const phone = await launchPhone(createTestDevice(), { isOnline: async () => false });
	await addDocument(phone, documentName, { path: "Home/Contracts" });
	return phone;
}

/** A phone that holds "Receipt", whose picker returns an archive of "Lease". */
async function createPhoneWithPickedArchive() {
	const oldPhone = await createOfflinePhone("Lease");
	const phone = await createOfflinePhone("Receipt");
	await phone.device.addPickedFile("backup.zip", await shareArchive(oldPhone));
	return { ...phone, oldPhone };
}

test("shares one zip with the backup's name", async () => {
	const { backup, device } = await createOfflinePhone("Lease");
	await backup.files.shareBackupFile();
	expect(device.shareSheets).toEqual([
		[{ path: expect.stringMatching(/\/docs-backup-[^/]+\.zip$/), mimeType: "application/zip" }],
	]);
});

test("names what the file leaves out", async () => {
	const phone = await createOfflinePhone("Lease");
	await addDamagedDocument(phone, "Passport");
	await phone.backup.files.shareBackupFile();
	expect(phone.backup.review.getState().omissions).toMatchObject([{ documentName: "Passport" }]);
});

test("opens no share sheet after a cancel", async () => {
	const { backup, device } = await createOfflinePhone("Lease");
	backup.jobs.state.subscribe(({ job }) => job?.phase === "packing" && backup.jobs.cancelJob());
	await expect(backup.files.shareBackupFile()).rejects.toHaveProperty(
		"code",
		"backup.errors.cancelled",
	);
	expect(device.shareSheets).toEqual([]);
});

test("opens no share sheet when the wait for the unlock fails", async () => {
	const { backup, device } = await createOfflinePhone("Lease");
	const share = backup.files.shareBackupFile(() => Promise.reject(new Error("A reset started")));
	await expect(share).rejects.toThrow("A reset started");
	expect(device.shareSheets).toEqual([]);
});

test("a restored file clears the status of a failed Drive attempt", async () => {
	const phone = await createPhoneWithPickedArchive();
	await expect(phone.backup.drive.backUpLibrary()).rejects.toThrow();
	await restoreFromFiles(phone);
	expect(phone.backup.status.getState()).toMatchObject({
		lastBackupStatus: "none",
		lastError: null,
	});
});

test("restores a picked file without a server or a connection", async () => {
	const phone = await createPhoneWithPickedArchive();
	await restoreFromFiles(phone);
	expect(await readTables(phone)).toEqual(await readTables(phone.oldPhone));
	expect(await listStagedFiles(phone)).toEqual([]);
	await assertFilesMatchRows(phone);
});

test("describes a picked file before anything is replaced", async () => {
	const phone = await createPhoneWithPickedArchive();
	const { restores } = phone.backup;
	expect(await restores.compareBackup(await restores.picker.pickBackup())).toMatchObject({
		documentCount: 1,
	});
	expect(await listDocumentNames(phone)).toEqual(["Receipt"]);
});

test("leaves no copy of a discarded file", async () => {
	const phone = await createPhoneWithPickedArchive();
	const { restores } = phone.backup;
	await restores.releaseBackup(await restores.picker.pickBackup());
	expect(await listStagedFiles(phone)).toEqual([]);
	expect(await phone.device.fileSystem.listDirectory("cache/picker")).toEqual([]);
});

test("refuses a foreign file before the confirmation", async () => {
	const phone = await createOfflinePhone("Receipt");
	await phone.device.addPickedFile("notes.zip", new Uint8Array(5000));
	const { restores } = phone.backup;
	const comparison = restores.compareBackup(await restores.picker.pickBackup());
	await expect(comparison).rejects.toHaveProperty("code", "archive.errors.notABackup");
});

test("leaving the screen does not delete the file under a running restore", async () => {
	const phone = await createPhoneWithPickedArchive();
	const { restores } = phone.backup;
	const files = await restores.picker.pickBackup();
	await Promise.all([
		restores.restoreBackup(files, { mode: "add" }),
		restores.releaseBackup(files),
	]);
	expect(await listDocumentNames(phone)).toEqual(["Lease", "Receipt"]);
	expect(await listStagedFiles(phone)).toEqual([]);
});

test("a restore that was killed leaves a message for the next launch", async () => {
	const phone = await createPhoneWithPickedArchive();
	await new Promise((resolve) => {
		phone.device.fileSystem.openWriter = () => new Promise(() => resolve(undefined));
		void restoreFromFiles(phone);
	});
	const { backup } = await launchPhone(phone.device);
	expect(backup.status.getState()).toMatchObject({
		lastBackupStatus: "failed",
		lastOperation: "restore",
		lastError: { code: "backup.errors.interrupted" },
	});
});

test("a dismissed share sheet records no backup file", async () => {
	const { backup, device } = await createOfflinePhone("Lease");
	device.openShareSheet = async () => "dismissed";
	await backup.files.shareBackupFile();
	expect(backup.status.getState().lastBackupFileAt).toBeNull();
	expect(await backup.coverage.getCoverage()).toMatchObject({ unprotectedCount: 1 });
});

test("a document added after the last file is in no backup", async () => {
	const phone = await createOfflinePhone("Lease");
	await phone.backup.files.shareBackupFile();
	await addDocument(phone, "Will");
	expect(await phone.backup.coverage.getCoverage()).toMatchObject({
		unprotectedCount: 1,
		hasChangesSinceFile: true,
	});
});

test("adding from an older file leaves the newer one the last file", async () => {
	const phone = await createPhoneWithPickedArchive();
	await phone.backup.files.shareBackupFile();
	const { lastBackupFileAt } = phone.backup.status.getState();
	await restoreFromFiles(phone, { mode: "add" });
	expect(phone.backup.status.getState()).toMatchObject({ lastBackupFileAt });
});

test("an encrypted file restores on a new phone after its key is entered", async () => {
	const oldPhone = await createOfflinePhone("Lease");
	await enableEncryption(oldPhone);
	const { id, text } = await oldPhone.backup.encryption.getCurrentKey();
	const phone = await createOfflinePhone("Receipt");
	await phone.device.addPickedFile("backup.zip", await shareArchive(oldPhone));
	const { restores, encryption } = phone.backup;
	const files = await restores.picker.pickBackup();
	await expect(restores.compareBackup(files)).rejects.toMatchObject({ values: { keyId: id } });
	await encryption.acceptKey(text, id);
	await restores.restoreBackup(files, { mode: "add" });
	expect(await listDocumentNames(phone)).toEqual(["Lease", "Receipt"]);
});

test("refuses a file that the phone has no space for", async () => {
	const { backup, device } = await createPhoneWithPickedArchive();
	device.fileSystem.getFreeBytes = async () => MIN_FREE_BYTES;
	await expect(backup.restores.picker.pickBackup()).rejects.toHaveProperty(
		"code",
		"archive.errors.notEnoughStorage",
	);
});

test("reports a file that its provider cannot deliver", async () => {
	const { backup, device } = await createPhoneWithPickedArchive();
	device.fileSystem.copyExternalFile = () => Promise.reject(new Error("FileNotFoundException"));
	await expect(backup.restores.picker.pickBackup()).rejects.toHaveProperty(
		"code",
		"backup.errors.fileUnreadable",
	);
});

test("a cancel does not wait for a slow copy", async () => {
	const { backup, device } = await createPhoneWithPickedArchive();
	device.fileSystem.copyExternalFile = () => new Promise(() => {});
	backup.jobs.state.subscribe(({ job }) => job?.phase === "copying" && backup.jobs.cancelJob());
	await expect(backup.restores.picker.pickBackup()).rejects.toHaveProperty(
		"code",
		"backup.errors.cancelled",
	);
});
