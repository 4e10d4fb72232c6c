import { expect, test } from "vitest";
import { MIN_FREE_BYTES } from "@/utils/limits";
import { launchPhone } from "../../support/backupPhone";
import { addDocument, assertFilesMatchRows, readTables } from "../../support/library";
import { createTestDevice } from "../testContext";
import { addDamagedDocument, listDocumentNames, listStagedFiles, shareArchive } from "./fixtures";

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
	const { backup } = await createPhoneWithPickedArchive();
	await expect(backup.drive.backUpLibrary()).rejects.toThrow();
	await backup.files.restoreBackupFile(await backup.files.pickBackupFile());
	expect(backup.status.getState()).toMatchObject({ lastBackupStatus: "none", lastError: null });
});

test("restores a picked file without a server or a connection", async () => {
	const phone = await createPhoneWithPickedArchive();
	await phone.backup.files.restoreBackupFile(await phone.backup.files.pickBackupFile());
	expect(await readTables(phone)).toEqual(await readTables(phone.oldPhone));
	expect(await listStagedFiles(phone)).toEqual([]);
	await assertFilesMatchRows(phone);
});

test("describes a picked file before anything is replaced", async () => {
	const phone = await createPhoneWithPickedArchive();
	expect(await phone.backup.files.pickBackupFile()).toMatchObject({ documentCount: 1 });
	expect(await listDocumentNames(phone)).toEqual(["Receipt"]);
});

test("leaves no copy of a discarded file", async () => {
	const phone = await createPhoneWithPickedArchive();
	await phone.backup.files.pickBackupFile();
	await phone.backup.files.discardBackupFile();
	expect(await listStagedFiles(phone)).toEqual([]);
	expect(await phone.device.fileSystem.listDirectory("cache/picker")).toEqual([]);
});

test("refuses a foreign file before the confirmation", async () => {
	const phone = await createOfflinePhone("Receipt");
	await phone.device.addPickedFile("notes.zip", new Uint8Array(5000));
	await expect(phone.backup.files.pickBackupFile()).rejects.toHaveProperty(
		"code",
		"archive.errors.notABackup",
	);
	expect(await listStagedFiles(phone)).toEqual([]);
});

test("refuses a file that the phone has no space for", async () => {
	const { backup, device } = await createPhoneWithPickedArchive();
	device.fileSystem.getFreeBytes = async () => MIN_FREE_BYTES;
	await expect(backup.files.pickBackupFile()).rejects.toHaveProperty(
		"code",
		"archive.errors.notEnoughStorage",
	);
});

test("reports a file that its provider cannot deliver", async () => {
	const { backup, device } = await createPhoneWithPickedArchive();
	device.fileSystem.copyExternalFile = () => Promise.reject(new Error("FileNotFoundException"));
	await expect(backup.files.pickBackupFile()).rejects.toHaveProperty(
		"code",
		"backup.errors.fileUnreadable",
	);
});

test("a cancel does not wait for a slow copy", async () => {
	const { backup, device } = await createPhoneWithPickedArchive();
	device.fileSystem.copyExternalFile = () => new Promise(() => {});
	backup.jobs.state.subscribe(({ job }) => job?.phase === "copying" && backup.jobs.cancelJob());
	await expect(backup.files.pickBackupFile()).rejects.toHaveProperty(
		"code",
		"backup.errors.cancelled",
	);
});
