import { describe, expect, test, vi } from "vitest";
import { MAX_ARCHIVE_BYTES } from "@/services/backup/apiContract";
import { MIN_FREE_BYTES } from "@/utils/limits";
import { launchPhone } from "../../support/backupPhone";
import { addDocument } from "../../support/library";
import { addDamagedDocument, createPhone, listStagedFiles, recordProgress } from "./fixtures";

/** Starts a backup and waits until its upload is blocked. */
async function startBlockedBackup() {
	const phone = await createPhone();
	const uploadStarted = phone.drive.delayNextCall("upload");
	const outcome = phone.backup.drive.backUpLibrary().catch((error) => error);
	return { ...phone, outcome, resumeUpload: await uploadStarted };
}

test("records the backup in the status", async () => {
	const { backup, drive } = await createPhone();
	await backup.drive.backUpLibrary();
	const [{ id, createdAt }] = drive.listBackups();
	expect(backup.status.getState()).toMatchObject({
		lastBackupStatus: "ok",
		lastBackupAt: Date.parse(createdAt),
		lastBackupFileId: id,
	});
});

test("publishes each phase with its bytes", async () => {
	const phone = await createPhone();
	const progress = recordProgress(phone);
	const { sizeBytes } = (await phone.backup.drive.backUpLibrary()).backup;
	expect([...progress.keys()]).toEqual(["preparing", "packing", "uploading", "pruning"]);
	expect(progress.get("uploading")).toMatchObject({
		processedBytes: sizeBytes,
		totalBytes: sizeBytes,
	});
});

test("keeps the screen awake until the backup ends", async () => {
	const { backup, device, drive } = await createPhone();
	const backupCounts: [boolean, number][] = [];
	device.setKeepAwake = async (isEnabled) =>
		void backupCounts.push([isEnabled, drive.listBackups().length]);
	await backup.drive.backUpLibrary();
	expect(backupCounts).toEqual([
		[true, 0],
		[false, 1],
	]);
});

test("backs up when the wake lock is refused", async () => {
	const { backup, device, drive } = await createPhone();
	device.setKeepAwake = () => Promise.reject(new Error("No current activity"));
	await backup.drive.backUpLibrary();
	expect(drive.listBackups()).toHaveLength(1);
});

test("a save during the upload counts as a change since the backup", async () => {
	const phone = await startBlockedBackup();
	await addDocument(phone, "Receipt");
	phone.resumeUpload();
	await phone.outcome;
	expect(await phone.backup.coverage.getCoverage()).toMatchObject({
		hasChangesSinceDrive: true,
		notInDriveCount: 1,
	});
});

test("uploads no empty library", async () => {
	const { backup, drive } = await createPhone([]);
	await expect(backup.drive.backUpLibrary()).rejects.toHaveProperty(
		"code",
		"backup.errors.emptyLibrary",
	);
	expect(drive.listBackups()).toEqual([]);
	expect(backup.status.getState().lastBackupStatus).toBe("none");
});

test("uploads no library whose pages are all missing", async () => {
	const phone = await createPhone([]);
	const { pages } = await addDocument(phone, "Lease");
	await phone.device.fileSystem.deleteFile(pages[0].filePath);
	await expect(phone.backup.drive.backUpLibrary()).rejects.toHaveProperty(
		"code",
		"backup.errors.nothingReadable",
	);
	expect(phone.drive.listBackups()).toEqual([]);
});

test("backs up the rest and names the document with a missing page", async () => {
	const phone = await createPhone();
	await addDamagedDocument(phone, "Passport");
	await phone.backup.drive.backUpLibrary();
	expect(phone.backup.review.getState().omissions).toMatchObject([{ documentName: "Passport" }]);
	expect(phone.backup.status.getState()).toMatchObject({
		lastBackupStatus: "ok",
		incompleteDocumentCount: 1,
	});
});

test("fails without a request while offline", async () => {
	const { backup, device, drive } = await createPhone();
	device.isOnline = async () => false;
	await expect(backup.drive.backUpLibrary()).rejects.toHaveProperty(
		"code",
		"backup.errors.noConnection",
	);
	expect(backup.status.getState().lastBackupStatus).toBe("failed");
	expect(drive.calledMethods).toEqual([]);
});

test.each(["rateLimited", "driveFull", "reconnectRequired"] as const)(
	"%s sets the status to failed and keeps the last backup's time",
	async (failure) => {
		const phone = await createPhone();
		const { backup, drive } = phone;
		await backup.drive.backUpLibrary();
		await addDocument(phone, "Receipt");
		const { lastBackupAt } = backup.status.getState();
		drive.failCalls("upload", failure);
		await expect(backup.drive.backUpLibrary()).rejects.toThrow();
		expect(backup.status.getState()).toMatchObject({
			lastBackupAt,
			lastBackupStatus: "failed",
			lastError: { code: `backup.errors.${failure}` },
		});
	},
);

test("a retry clears the failure", async () => {
	const { backup, drive } = await createPhone();
	drive.failCalls("upload", "driveFull");
	await expect(backup.drive.backUpLibrary()).rejects.toThrow();
	drive.clearFaults();
	await backup.drive.backUpLibrary();
	expect(backup.status.getState()).toMatchObject({ lastBackupStatus: "ok", lastError: null });
});

test("detects a refusal before it writes the archive", async () => {
	const { backup, device, drive } = await createPhone();
	const openWriter = vi.spyOn(device.fileSystem, "openWriter");
	drive.refuseCalls();
	await expect(backup.drive.backUpLibrary()).rejects.toThrow();
	expect(backup.status.getState().isReconnectRequired).toBe(true);
	expect(openWriter).not.toHaveBeenCalled();
});

test("states the required space when the phone has too little", async () => {
	const phone = await createPhone([]);
	await addDocument(phone, "Lease", { pageBytes: 2 * 1024 * 1024 });
	phone.device.fileSystem.getFreeBytes = async () => MIN_FREE_BYTES;
	await expect(phone.backup.drive.backUpLibrary()).rejects.toThrow();
	expect(phone.backup.status.getState()).toMatchObject({
		lastBackupStatus: "failed",
		lastError: { code: "archive.errors.notEnoughStorage", values: { required: "22 MB" } },
	});
});

test("a cancel restores the status and deletes the archive", async () => {
	const phone = await startBlockedBackup();
	await phone.backup.jobs.cancelJob();
	expect(await phone.outcome).toHaveProperty("code", "backup.errors.cancelled");
	expect(phone.backup.status.getState().lastBackupStatus).toBe("none");
	expect(await listStagedFiles(phone)).toEqual([]);
});

test("a failed upload keeps no archive on a phone that is nearly full", async () => {
	const phone = await createPhone();
	phone.device.fileSystem.getFreeBytes = async () => 2 * MIN_FREE_BYTES;
	phone.drive.failCalls("upload", "driveFull");
	await expect(phone.backup.drive.backUpLibrary()).rejects.toThrow();
	expect(await listStagedFiles(phone)).toEqual([]);
});

test("a double tap uploads once", async () => {
	const { backup, drive } = await createPhone();
	await Promise.allSettled([backup.drive.backUpLibrary(), backup.drive.backUpLibrary()]);
	expect(drive.listBackups()).toHaveLength(1);
	expect(backup.status.getState().lastBackupStatus).toBe("ok");
});

test("the launch cleanup leaves the archive of a running backup", async () => {
	const { backup, drive, outcome, resumeUpload } = await startBlockedBackup();
	await backup.cleanUpAfterLaunch();
	resumeUpload();
	await outcome;
	expect(drive.listBackups()).toHaveLength(1);
});

test("a running status left by a killed app becomes failed", async () => {
	const { backup, device } = await startBlockedBackup();
	const relaunched = await launchPhone(device);
	expect(relaunched.backup.status.getState()).toMatchObject({
		lastBackupStatus: "failed",
		lastError: { code: "backup.errors.interrupted" },
	});
	await backup.jobs.cancelJob();
});

test("a reset ends the running backup before it resolves", async () => {
	const phone = await startBlockedBackup();
	await phone.backup.stopForReset();
	expect(phone.backup.jobs.state.getState().job).toBeNull();
	expect(await listStagedFiles(phone)).toEqual([]);
	expect(phone.drive.listBackups()).toEqual([]);
});

test("a recreated database never counts as backed up", async () => {
	const phone = await createPhone();
	await phone.backup.drive.backUpLibrary();
	await phone.library.openNewGeneration();
	await addDocument(phone, "Receipt");
	expect(await phone.backup.coverage.getCoverage()).toMatchObject({
		hasChangesSinceDrive: true,
		notInDriveCount: 1,
	});
});

test("refuses a library over the size limit before it writes the archive", async () => {
	const { backup, device, library } = await createPhone();
	await library.database.runQuery((connection) =>
		connection.execute("UPDATE files SET sizeBytes = ?", [MAX_ARCHIVE_BYTES]),
	);
	const openWriter = vi.spyOn(device.fileSystem, "openWriter");
	await expect(backup.drive.backUpLibrary()).rejects.toHaveProperty(
		"code",
		"backup.errors.tooLarge",
	);
	expect(openWriter).not.toHaveBeenCalled();
});

test("a cancel after the last byte was sent leaves no backup", async () => {
	const { backup, drive } = await createPhone();
	backup.jobs.state.subscribe(({ job }) => {
		if (job?.phase === "uploading" && job.processedBytes === job.totalBytes)
			void backup.jobs.cancelJob();
	});
	await expect(backup.drive.backUpLibrary()).rejects.toHaveProperty(
		"code",
		"backup.errors.cancelled",
	);
	await expect.poll(() => drive.calledMethods).toContain("cancelUpload");
	expect(drive.listBackups()).toEqual([]);
});

test("a cancel leaves the listed backup of an attempt whose last answer was lost", async () => {
	const { backup, drive, outcome, resumeUpload } = await startBlockedBackup();
	const { pendingUpload } = backup.transfers.getState();
	resumeUpload();
	await outcome;
	backup.transfers.setState({ pendingUpload });
	void drive.delayNextCall("list").then(() => backup.jobs.cancelJob());
	await expect(backup.drive.backUpLibrary()).rejects.toHaveProperty(
		"code",
		"backup.errors.cancelled",
	);
	expect(await backup.drive.catalog.listBackups()).toHaveLength(1);
});

describe("an unchanged library", () => {
	test("makes no new backup", async () => {
		const { backup, drive } = await createPhone();
		const first = await backup.drive.backUpLibrary();
		expect(await backup.drive.backUpLibrary()).toMatchObject({ backup: null });
		expect(drive.listBackups()).toEqual([first.backup]);
	});

	test("makes a new backup when the last one has left Drive", async () => {
		const { backup, drive } = await createPhone();
		drive.removeArchive((await backup.drive.backUpLibrary()).backup.id);
		await backup.drive.backUpLibrary();
		expect(drive.listBackups()).toHaveLength(1);
	});

	test("makes no new backup while the same page is missing", async () => {
		const phone = await createPhone();
		await addDamagedDocument(phone, "Passport");
		await phone.backup.drive.backUpLibrary();
		expect(await phone.backup.drive.backUpLibrary()).toMatchObject({ backup: null });
	});

	test("makes a new backup once a missing page is readable again", async () => {
		const phone = await createPhone();
		const { fileSystem } = phone.device;
		const [{ filePath }] = (await addDocument(phone, "Passport")).pages;
		await fileSystem.moveFile(filePath, "cache/page");
		await phone.backup.drive.backUpLibrary();
		await fileSystem.moveFile("cache/page", filePath);
		expect((await phone.backup.drive.backUpLibrary()).backup).toMatchObject({ documentCount: 2 });
	});
});
