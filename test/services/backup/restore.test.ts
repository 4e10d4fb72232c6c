import { expect, test } from "vitest";
import { MIN_FREE_BYTES } from "@/utils/limits";
import { addDocument, assertFilesMatchRows } from "../../support/library";
import {
	createPhone,
	enableEncryption,
	listDocumentNames,
	listRestoredNames,
	listStagedFiles,
	recordProgress,
	restoreFromDrive,
} from "./fixtures";

// Larger than what is downloaded with the manifest.
const LARGE_PAGE_BYTES = 500_000;

/** A phone that holds "Receipt", whose Drive has a backup of "Lease" and "Passport". */
async function createPhoneWithBackup(passportOptions: object = { pageBytes: LARGE_PAGE_BYTES }) {
	const oldPhone = await createPhone(["Lease"]);
	const { backup, drive } = oldPhone;
	await addDocument(oldPhone, "Passport", passportOptions);
	await backup.drive.backUpLibrary();
	const phone = await createPhone(["Receipt"], { drive });
	const [latest] = drive.listBackups();
	return { ...phone, latest, restoreLatest: () => restoreFromDrive(phone, latest) };
}

/** Resolves when the first page is requested, with the function that lets that request continue. */
function delayPageDownload({ backup, drive }) {
	return new Promise<() => void>((resolve) => {
		const unsubscribe = backup.jobs.state.subscribe(({ job }) => {
			if (job?.phase !== "downloading") return;
			unsubscribe();
			resolve(drive.delayNextCall("download"));
		});
	});
}

test("replaces the library and leaves no other file", async () => {
	const phone = await createPhoneWithBackup();
	await phone.restoreLatest();
	expect(await listDocumentNames(phone)).toEqual(["Lease", "Passport"]);
	expect(await listStagedFiles(phone)).toEqual([]);
	await assertFilesMatchRows(phone);
});

test("the restored library counts as backed up", async () => {
	const { backup, latest, restoreLatest } = await createPhoneWithBackup();
	await restoreLatest();
	expect(backup.status.getState()).toMatchObject({
		lastBackupStatus: "ok",
		lastBackupAt: Date.parse(latest.createdAt),
	});
	expect(await backup.coverage.getCoverage()).toMatchObject({ hasChangesSinceDrive: false });
});

test("publishes each phase", async () => {
	const phone = await createPhoneWithBackup();
	const progress = recordProgress(phone);
	await phone.restoreLatest();
	expect([...progress.keys()]).toEqual(["preparing", "downloading", "unpacking"]);
});

test("a download is not shown as complete while a request is pending", async () => {
	// All but the first few of these pages arrive with the manifest.
	const phone = await createPhoneWithBackup({ pageCount: 30, pageBytes: 1420 });
	const downloadStarted = delayPageDownload(phone);
	const restore = phone.restoreLatest();
	const resumeDownload = await downloadStarted;
	const { processedBytes, totalBytes } = phone.backup.jobs.state.getState().job;
	resumeDownload();
	await restore;
	expect(processedBytes).toBeLessThan(totalBytes);
});

test("an encrypted backup of many small files needs space for each segment once", async () => {
	const phone = await createPhone([]);
	await addDocument(phone, "Receipts", { pageCount: 100, pageBytes: 2000 });
	await enableEncryption(phone);
	await phone.backup.drive.backUpLibrary();
	await addDocument(phone, "Ticket");
	phone.device.fileSystem.getFreeBytes = async () => MIN_FREE_BYTES + 3_000_000;
	await restoreFromDrive(phone, phone.drive.listBackups()[0]);
	expect(await listDocumentNames(phone)).toEqual(["Receipts"]);
});

test("refuses a save during the download of the pages", async () => {
	const phone = await createPhoneWithBackup();
	const downloadStarted = delayPageDownload(phone);
	const restore = phone.restoreLatest();
	const resumeDownload = await downloadStarted;
	await expect(addDocument(phone, "Ticket")).rejects.toHaveProperty(
		"code",
		"library.errors.restoreInProgress",
	);
	resumeDownload();
	await restore;
});

test("a cancel during the download keeps the library", async () => {
	const phone = await createPhoneWithBackup();
	void phone.drive.delayNextCall("download").then(() => phone.backup.jobs.cancelJob());
	await expect(phone.restoreLatest()).rejects.toHaveProperty("code", "backup.errors.cancelled");
	expect(await listDocumentNames(phone)).toEqual(["Receipt"]);
	await assertFilesMatchRows(phone);
});

test("a cancel during unpacking keeps the library", async () => {
	const phone = await createPhoneWithBackup();
	const { jobs } = phone.backup;
	jobs.state.subscribe(({ job }) => job?.phase === "unpacking" && jobs.cancelJob());
	await expect(phone.restoreLatest()).rejects.toHaveProperty("code", "backup.errors.cancelled");
	expect(await listDocumentNames(phone)).toEqual(["Receipt"]);
	await assertFilesMatchRows(phone);
});

test("downloads no page without space for the archive and its files", async () => {
	const { device, drive, latest, restoreLatest } = await createPhoneWithBackup();
	device.fileSystem.getFreeBytes = async () => MIN_FREE_BYTES + 1.5 * latest.sizeBytes;
	await expect(restoreLatest()).rejects.toHaveProperty("code", "archive.errors.notEnoughStorage");
	expect(drive.downloadedBytes).toBeLessThan(LARGE_PAGE_BYTES / 2);
});

/** It is offline from its first download on, so it does not wait for a retry. */
async function createPhoneThatLosesConnection() {
	const phone = await createPhoneWithBackup();
	phone.drive.failCalls("download", "noConnection");
	phone.device.isOnline = async () => !phone.drive.calledMethods.includes("download");
	return phone;
}

test("reports a disk that fills during the download as lack of storage", async () => {
	const { device, drive, restoreLatest } = await createPhoneThatLosesConnection();
	device.fileSystem.getFreeBytes = async () => (drive.calledMethods.includes("download") ? 0 : 1e9);
	await expect(restoreLatest()).rejects.toHaveProperty("code", "library.errors.notEnoughStorage");
});

test("a failed download sets the status to failed", async () => {
	const { backup, restoreLatest } = await createPhoneThatLosesConnection();
	await expect(restoreLatest()).rejects.toHaveProperty("code", "backup.errors.noConnection");
	expect(backup.status.getState()).toMatchObject({
		lastBackupStatus: "failed",
		lastOperation: "restore",
	});
});

test("a download that is not an archive keeps the library", async () => {
	const phone = await createPhone(["Receipt"]);
	const foreignBackup = phone.drive.addBackup(1, new Uint8Array(5000));
	await expect(restoreFromDrive(phone, foreignBackup)).rejects.toHaveProperty(
		"code",
		"archive.errors.notABackup",
	);
	expect(await listDocumentNames(phone)).toEqual(["Receipt"]);
	await assertFilesMatchRows(phone);
});

test("a full archive in which a restore finds damage is replaced by the next backup", async () => {
	const phone = await createPhone();
	const { backup: damaged } = await phone.backup.drive.backUpLibrary();
	phone.drive.getBytes(damaged.id).fill(0, 100, 200);
	await expect(listRestoredNames(phone.drive)).rejects.toHaveProperty(
		"code",
		"archive.errors.damaged",
	);
	await phone.backup.drive.backUpLibrary();
	expect(await listRestoredNames(phone.drive)).toEqual(["Lease"]);
});

/** Drive has a full archive with "Lease", and change archives that add "Visa" and "Will". */
async function createPhoneWithChain() {
	const phone = await createPhone([]);
	for (const name of ["Lease", "Visa", "Will"]) {
		await addDocument(phone, name);
		await phone.backup.drive.backUpChanges();
	}
	const [latest, visaArchive] = phone.drive.listBackups();
	return { ...phone, latest, visaArchive };
}

test("the files of a change archive that a comparison cannot read are sent again", async () => {
	const { backup, drive, latest, visaArchive } = await createPhoneWithChain();
	drive.getBytes(visaArchive.id).fill(0, -100);
	await backup.restores.compareBackup(latest);
	await backup.drive.backUpChanges();
	expect(await listRestoredNames(drive)).toEqual(["Lease", "Visa", "Will"]);
});

test("a change archive that left Drive after the list fails only the first attempt", async () => {
	const { backup, drive, latest, visaArchive } = await createPhoneWithChain();
	drive.removeArchive(visaArchive.id);
	await expect(backup.restores.compareBackup(latest)).rejects.toHaveProperty(
		"code",
		"backup.errors.backupNotFound",
	);
	const { omissions } = await backup.restores.compareBackup(latest);
	expect(omissions).toMatchObject([{ documentName: "Visa" }]);
});
