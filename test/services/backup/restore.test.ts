import { expect, test } from "vitest";
import { MIN_FREE_BYTES } from "@/utils/limits";
import { addDocument, assertFilesMatchRows } from "../../support/library";
import {
	createPhone,
	listDocumentNames,
	listStagedFiles,
	recordProgress,
	restoreFromDrive,
} from "./fixtures";

// Larger than what is downloaded with the manifest.
const LARGE_PAGE_BYTES = 500_000;

/** A phone that holds "Receipt", whose Drive has a backup of "Lease" and "Passport". */
async function createPhoneWithBackup() {
	const oldPhone = await createPhone(["Lease"]);
	const { backup, drive } = oldPhone;
	await addDocument(oldPhone, "Passport", { pageBytes: LARGE_PAGE_BYTES });
	await backup.drive.backUpLibrary();
	const phone = await createPhone(["Receipt"], { drive });
	const [latest] = drive.listBackups();
	return { ...phone, latest, restoreLatest: () => restoreFromDrive(phone, latest) };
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

test("refuses a save during the download of the pages", async () => {
	const phone = await createPhoneWithBackup();
	const downloadStarted = new Promise<() => void>((resolve) => {
		const unsubscribe = phone.backup.jobs.state.subscribe(({ job }) => {
			if (job?.phase !== "downloading") return;
			unsubscribe();
			resolve(phone.drive.delayNextCall("download"));
		});
	});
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

test("reports a disk that fills during the download as lack of storage", async () => {
	const { device, drive, restoreLatest } = await createPhoneWithBackup();
	drive.failCalls("download", "noConnection");
	device.fileSystem.getFreeBytes = async () => (drive.calledMethods.includes("download") ? 0 : 1e9);
	await expect(restoreLatest()).rejects.toHaveProperty("code", "library.errors.notEnoughStorage");
});

test("a failed download sets the status to failed", async () => {
	const { backup, drive, restoreLatest } = await createPhoneWithBackup();
	drive.failCalls("download", "noConnection");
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
