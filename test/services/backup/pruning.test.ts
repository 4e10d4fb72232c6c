import fc from "fast-check";
import { expect, test } from "vitest";
import type { BackupSummary } from "@/services/backup/apiContract";
import { planPruning } from "@/services/backup/pruning";
import { addDocument } from "../../support/library";
import { addDamagedDocument, createPhone } from "./fixtures";

/** A phone with one document, whose Drive has backups of `documentCounts`, oldest first. */
async function createPhoneWithBackups(documentCounts: number[]) {
	const phone = await createPhone();
	const [oldest] = documentCounts.map((documentCount) => phone.drive.addBackup(documentCount));
	const getDocumentCounts = () =>
		phone.drive
			.listBackups()
			.map(({ documentCount }) => documentCount)
			.reverse();
	return { ...phone, oldest, getDocumentCounts };
}

test("keeps the latest three", async () => {
	const { backup, getDocumentCounts } = await createPhoneWithBackups([2, 3, 4, 5]);
	await backup.drive.backUpLibrary();
	expect(getDocumentCounts()).toEqual([4, 5, 1]);
});

test("prunes nothing when the upload fails", async () => {
	const { backup, drive, getDocumentCounts } = await createPhoneWithBackups([2, 3, 4, 5]);
	drive.failCalls("upload", "noConnection");
	await expect(backup.drive.backUpLibrary()).rejects.toThrow();
	expect(getDocumentCounts()).toEqual([2, 3, 4, 5]);
});

test("a failed deletion does not fail the backup", async () => {
	const { backup, drive } = await createPhoneWithBackups([1, 1, 1]);
	drive.failCalls("prune", "noConnection");
	await backup.drive.backUpLibrary();
	expect(backup.status.getState().lastBackupStatus).toBe("ok");
});

test("prunes a backup with exactly twice the documents of the largest that remains", async () => {
	const { backup, getDocumentCounts } = await createPhoneWithBackups([10, 5, 1]);
	await backup.drive.backUpLibrary();
	expect(getDocumentCounts()).toEqual([5, 1, 1]);
	expect(backup.review.getState().pruningQuestion).toBeNull();
});

test("asks before pruning a backup with over twice those documents", async () => {
	const { backup, oldest, getDocumentCounts } = await createPhoneWithBackups([11, 5, 1]);
	await backup.drive.backUpLibrary();
	expect(getDocumentCounts()).toEqual([11, 5, 1, 1]);
	expect(backup.review.getState().pruningQuestion).toEqual({
		backups: [oldest],
		reason: "moreDocuments",
	});
});

test("asks before any pruning when the new backup lacks a page", async () => {
	const phone = await createPhoneWithBackups([1, 1, 1]);
	await addDamagedDocument(phone, "Passport");
	await phone.backup.drive.backUpLibrary();
	expect(phone.getDocumentCounts()).toEqual([1, 1, 1, 2]);
	expect(phone.backup.review.getState().pruningQuestion).toEqual({
		backups: [phone.oldest],
		reason: "omissions",
	});
});

test("prunes a backup once the user agrees", async () => {
	const { backup, oldest, getDocumentCounts } = await createPhoneWithBackups([100, 1, 1]);
	await backup.drive.backUpLibrary();
	await backup.drive.pruneBackups([oldest]);
	expect(getDocumentCounts()).toEqual([1, 1, 1]);
	expect(backup.review.getState().pruningQuestion).toBeNull();
});

test("does not ask again about a spared backup", async () => {
	const { backup, oldest } = await createPhoneWithBackups([100, 1, 1]);
	await backup.drive.backUpLibrary();
	backup.drive.excludeFromPruning([oldest]);
	await backup.drive.backUpLibrary();
	expect(backup.review.getState().pruningQuestion).toBeNull();
});

test("still lists a spared backup after the library has outgrown it", async () => {
	const phone = await createPhoneWithBackups([3, 1, 1]);
	await phone.backup.drive.backUpLibrary();
	phone.backup.drive.excludeFromPruning([phone.oldest]);
	for (const name of ["Receipt", "Passport", "Ticket"]) await addDocument(phone, name);
	await phone.backup.drive.backUpLibrary();
	expect(await phone.backup.drive.listBackups()).toContainEqual(phone.oldest);
});

test("no series of small backups prunes the last large one", () => {
	const smallCounts = fc.array(fc.integer({ min: 1, max: 49 }), { maxLength: 20 });
	const largeCounts = fc.array(fc.integer({ min: 100, max: 500 }), { minLength: 1, maxLength: 3 });
	const property = fc.property(largeCounts, smallCounts, (large, small) => {
		let stored: BackupSummary[] = [];
		for (const [index, documentCount] of [...large, ...small].entries()) {
			const backup = { id: String(index), createdAt: "", sizeBytes: 1, documentCount };
			stored.unshift(backup);
			const upload = { backup, retained: stored.slice(0, 3), prunable: stored.slice(3) };
			const { backupsToPrune } = planPruning(upload, { hasOmissions: false, sparedBackupIds: [] });
			stored = stored.filter((candidate) => !backupsToPrune.includes(candidate));
		}
		return stored.some(({ documentCount }) => documentCount >= 100);
	});
	fc.assert(property, { seed: 1 });
});
