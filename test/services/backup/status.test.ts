import { afterEach, describe, expect, test, vi } from "vitest";
import { addDocument } from "../../support/library";
import { createPhone, restoreFromDrive } from "./fixtures";

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

afterEach(() => void vi.useRealTimers());

async function createBackedUpPhone() {
	const phone = await createPhone(["Lease", "Passport"]);
	const { backup: lastBackup } = await phone.backup.drive.backUpLibrary();
	return { ...phone, lastBackup };
}

describe("a list of Drive", () => {
	test("clears a last backup that is gone, also for the next launch", async () => {
		const { backup, device, drive, lastBackup } = await createBackedUpPhone();
		drive.removeArchive(lastBackup.id, "trash");
		await backup.drive.catalog.listBackups();
		const relaunched = await createPhone([], { core: device, drive });
		expect(relaunched.backup.status.getState()).toMatchObject({
			lastBackupStatus: "none",
			lastBackupAt: null,
		});
		expect(await relaunched.backup.coverage.getCoverage()).toMatchObject({ unprotectedCount: 2 });
	});

	test("falls back to the previous backup, and counts what that lacks", async () => {
		const phone = await createBackedUpPhone();
		await addDocument(phone, "Will");
		phone.drive.removeArchive((await phone.backup.drive.backUpLibrary()).backup.id);
		await phone.backup.drive.catalog.listBackups();
		expect(phone.backup.status.getState().lastBackupFileId).toBe(phone.lastBackup.id);
		expect(await phone.backup.coverage.getCoverage()).toMatchObject({ unprotectedCount: 1 });
	});

	test("does not count another phone's backup", async () => {
		const { drive } = await createBackedUpPhone();
		const { backup } = await createPhone(["Ticket"], { drive });
		await backup.drive.catalog.listBackups();
		expect(backup.status.getState().lastBackupAt).toBeNull();
	});
});

test("a renamed document is a change, but is still in a backup", async () => {
	const { backup, library } = await createBackedUpPhone();
	const [id] = await library.queries.searchDocumentIds("Lease");
	await library.documents.renameDocument(id, "Old lease");
	expect(await backup.coverage.getCoverage()).toMatchObject({
		hasChangesSinceDrive: true,
		unprotectedCount: 0,
	});
});

test("added documents count as backed up, and the phone's own do not", async () => {
	const { drive, lastBackup } = await createBackedUpPhone();
	const phone = await createPhone(["Ticket"], { drive });
	await restoreFromDrive(phone, lastBackup, { mode: "add" });
	expect(await phone.backup.coverage.getCoverage()).toMatchObject({
		documentCount: 3,
		unprotectedCount: 1,
	});
});

test.each([
	[WEEK_MS - 60_000, false],
	[WEEK_MS, true],
])("after %i ms in no backup, isOverdue is %s", async (elapsedMs, isOverdue) => {
	const phone = await createBackedUpPhone();
	const { updatedAt } = await addDocument(phone, "Will");
	vi.setSystemTime(updatedAt + elapsedMs);
	expect(await phone.backup.coverage.getCoverage()).toMatchObject({ isOverdue });
});

describe("version 1 of the status store", () => {
	/** Relaunches with a last backup that has no installation, and that the user chose to keep. */
	async function createUpgradedPhone() {
		const { backup, device, drive, library, lastBackup } = await createBackedUpPhone();
		const { id, createdAt } = drive.addBackup(2, drive.getBytes(lastBackup.id));
		drive.removeArchive(lastBackup.id);
		await backup.drive.catalog.listBackups();
		const state = {
			lastBackupAt: Date.parse(createdAt),
			lastBackupFileId: id,
			lastBackupRevision: await library.snapshots.getRevision(),
			lastBackupStatus: "ok",
			sparedBackupIds: [id],
		};
		device.keyValueStore.set("backupStatus", JSON.stringify({ state, version: 1 }));
		return createPhone([], { core: device, drive });
	}

	test("counts an unchanged library as backed up before any request", async () => {
		const { backup } = await createUpgradedPhone();
		expect(await backup.coverage.getCoverage()).toMatchObject({
			hasChangesSinceDrive: false,
			unprotectedCount: 0,
		});
	});

	test("gives no count for a changed library until the backup has been read", async () => {
		const phone = await createUpgradedPhone();
		await addDocument(phone, "Will");
		expect(await phone.backup.coverage.getCoverage()).toMatchObject({ unprotectedCount: null });
		await phone.backup.drive.catalog.listBackups();
		expect(await phone.backup.coverage.getCoverage()).toMatchObject({ unprotectedCount: 1 });
	});

	test("makes no new backup of an unchanged library", async () => {
		const { backup } = await createUpgradedPhone();
		expect(await backup.drive.backUpLibrary()).toMatchObject({ backup: null });
	});

	test("moves Keep to Drive, after a failed attempt too", async () => {
		const { backup, drive } = await createUpgradedPhone();
		drive.failCalls("setFlags", "driveUnavailable");
		await backup.drive.catalog.listBackups();
		drive.clearFaults();
		await backup.drive.catalog.listBackups();
		expect(drive.listBackups()).toMatchObject([{ isKept: true }]);
	});
});
