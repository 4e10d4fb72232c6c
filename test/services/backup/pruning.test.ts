import { describe, expect, test } from "vitest";
import type { Phone } from "../../support/backupPhone";
import { addDocument } from "../../support/library";
import { createPhone, restoreFromDrive } from "./fixtures";

/** Adds a document before each backup. Returns the backups, newest first. */
async function makeBackups(phone: Phone, backupCount: number) {
	const backups = [];
	while (backups.length < backupCount) {
		await addDocument(phone, "Receipt");
		backups.unshift((await phone.backup.drive.backUpLibrary()).backup);
	}
	return backups;
}

/** A phone with three backups, of which only the oldest holds `deletedCount` documents. */
async function createPhoneAfterDeletion(deletedCount: number) {
	const phone = await createPhone(Array(deletedCount).fill("Passport"));
	const deletedIds = await phone.library.queries.searchDocumentIds("Passport");
	const [oldest] = await makeBackups(phone, 1);
	await phone.library.documents.deleteDocuments(deletedIds);
	await makeBackups(phone, 2);
	return { ...phone, oldest };
}

function getQuestion({ backup }: Phone) {
	return backup.review.getState().pruningQuestion;
}

test("keeps the latest three, and deletes for good what they cover", async () => {
	const phone = await createPhone();
	const backups = await makeBackups(phone, 5);
	expect(phone.drive.listBackups()).toEqual(backups.slice(0, 3));
	expect(phone.drive.trashedIds).toEqual([]);
});

test("change archives take no slot, and go with their full archive", async () => {
	const phone = await createPhone();
	for (let index = 0; index < 4; index++) {
		await makeBackups(phone, 1);
		await addDocument(phone, "Ticket");
		await phone.backup.drive.backUpChanges();
	}
	expect(phone.drive.listBackups().map(({ documentCount }) => documentCount)).toEqual([
		9, 8, 7, 6, 5, 4,
	]);
});

test("moves a backup with the only copy of a deleted document to the bin", async () => {
	const phone = await createPhoneAfterDeletion(1);
	await addDocument(phone, "Ticket");
	expect(await phone.backup.drive.backUpLibrary()).toMatchObject({ trashedCount: 1 });
	expect(phone.drive.trashedIds).toEqual([phone.oldest.id]);
});

describe("never prunes", () => {
	test("another installation's backup", async () => {
		const firstPhone = await createPhone();
		const [backup] = await makeBackups(firstPhone, 1);
		await makeBackups(await createPhone([], { drive: firstPhone.drive }), 4);
		expect(firstPhone.drive.listBackups()).toContainEqual(backup);
	});

	test("a backup without an installation", async () => {
		const phone = await createPhone();
		const backup = phone.drive.addBackup(1);
		await makeBackups(phone, 4);
		expect(phone.drive.listBackups()).toContainEqual(backup);
	});

	test("a backup that another phone keeps during the upload", async () => {
		const phone = await createPhone();
		const [, , { id }] = await makeBackups(phone, 3);
		const otherPhone = await createPhone([], { drive: phone.drive });
		void phone.drive.delayNextCall("upload").then(async (resumeUpload) => {
			await otherPhone.backup.drive.catalog.setFlags(id, { isKept: true });
			resumeUpload();
		});
		await makeBackups(phone, 1);
		expect(phone.drive.listBackups()).toHaveLength(4);
	});

	test("when the upload fails", async () => {
		const phone = await createPhone();
		const backups = await makeBackups(phone, 3);
		phone.drive.failCalls("upload", "driveFull");
		await expect(makeBackups(phone, 1)).rejects.toThrow();
		expect(phone.drive.listBackups()).toEqual(backups);
	});

	test("in the backup before a restore", async () => {
		const phone = await createPhoneAfterDeletion(1);
		await addDocument(phone, "Ticket");
		await phone.backup.drive.backUpLibrary({ shouldPrune: false });
		expect(phone.drive.listBackups()).toContainEqual(phone.oldest);
	});
});

test("a failed deletion does not fail the backup", async () => {
	const phone = await createPhone();
	phone.drive.failCalls("prune", "noConnection");
	await makeBackups(phone, 4);
	expect(phone.backup.status.getState().lastBackupStatus).toBe("ok");
});

test("prunes a backup with exactly twice the documents of the largest that remains", async () => {
	const phone = await createPhoneAfterDeletion(7);
	await makeBackups(phone, 1);
	expect(getQuestion(phone)).toBeNull();
	expect(phone.drive.trashedIds).toEqual([phone.oldest.id]);
});

describe("asks before pruning a backup", () => {
	test("with over twice those documents", async () => {
		const phone = await createPhoneAfterDeletion(8);
		await makeBackups(phone, 1);
		expect(getQuestion(phone)).toMatchObject({
			chains: [{ full: phone.oldest }],
			reason: "moreDocuments",
		});
		expect(phone.drive.listBackups()).toContainEqual(phone.oldest);
	});

	test("with the only intact copy of a page", async () => {
		const phone = await createPhone();
		const { pages } = await addDocument(phone, "Passport");
		const [full] = await makeBackups(phone, 1);
		await phone.device.fileSystem.deleteFile(pages[0].filePath);
		await makeBackups(phone, 3);
		expect(getQuestion(phone)).toMatchObject({ chains: [{ full }], reason: "omissions" });
	});

	test("with a document that a restore removed", async () => {
		const phone = await createPhone(["Will"]);
		const [full] = await makeBackups(phone, 1);
		const [otherBackup] = await makeBackups(await createPhone([], { drive: phone.drive }), 1);
		await restoreFromDrive(phone, otherBackup);
		await makeBackups(phone, 3);
		expect(getQuestion(phone)).toMatchObject({ chains: [{ full }], reason: "otherLibrary" });
	});

	test("of a database that was lost", async () => {
		const phone = await createPhone();
		const [full] = await makeBackups(phone, 1);
		await phone.library.openNewGeneration();
		await makeBackups(phone, 3);
		expect(getQuestion(phone)).toMatchObject({ chains: [{ full }], reason: "otherLibrary" });
	});
});

describe("the user's answer", () => {
	async function answerQuestion(answer: "keep" | "trash") {
		const phone = await createPhoneAfterDeletion(8);
		await makeBackups(phone, 1);
		await phone.backup.drive.pruner.answerQuestion(getQuestion(phone), answer);
		return phone;
	}

	test("Delete moves the backup to the bin", async () => {
		const phone = await answerQuestion("trash");
		expect(phone.drive.trashedIds).toEqual([phone.oldest.id]);
		expect(getQuestion(phone)).toBeNull();
	});

	test("Keep is stored in Drive, and outlasts later backups without a question", async () => {
		const phone = await answerQuestion("keep");
		await makeBackups(phone, 2);
		expect(phone.drive.listBackups()).toContainEqual({ ...phone.oldest, isKept: true });
		expect(getQuestion(phone)).toBeNull();
	});
});
