import { describe, expect } from "vitest";
import { alice, bob, expectError, getDriveArchives, getDriveFolders, test } from "./fixtures";
import { connectPhone, SMALL_ARCHIVE } from "./phone";

describe("the list", () => {
	test("holds the latest three", async ({ phone }) => {
		const backups = await phone.uploadArchives(5);
		expect(await phone.listBackups()).toEqual(backups.slice(0, 3));
	});

	test("holds the spared backups too with all=true", async ({ phone }) => {
		const backups = await phone.uploadArchives(5);
		expect(await phone.listBackups("?all=true")).toEqual(backups);
	});

	test("is dated and ordered by Drive's clock", async ({ google, phone }) => {
		await phone.uploadArchive(SMALL_ARCHIVE, { "x-backup-name": "docs-backup-2099-01-01.zip" });
		await phone.uploadArchive(SMALL_ARCHIVE, { "x-backup-name": "docs-backup-1999-01-01.zip" });
		const [first, second] = getDriveArchives(google);
		expect(await phone.listBackups()).toMatchObject([
			{ id: second.id, createdAt: second.createdTime },
			{ id: first.id, createdAt: first.createdTime },
		]);
	});

	test("omits a trashed backup", async ({ google, phone }) => {
		const [newer, older] = await phone.uploadArchives(2);
		google.files.trashFile(alice.sub, newer.id);
		expect(await phone.listBackups()).toEqual([older]);
	});

	test("omits a backup that another account shared", async ({ backend, google, phone }) => {
		const { backup } = await (await connectPhone(backend.serverUrl, bob)).uploadArchive();
		google.files.shareFile(bob.sub, backup.id, alice.sub);
		expect(await phone.listBackups()).toEqual([]);
	});
});

test("a download states its type and length and is not cached", async ({ phone }) => {
	const { backup } = await phone.uploadArchive();
	const { headers } = await phone.requestBackup(backup.id);
	expect(Object.fromEntries(headers)).toMatchObject({
		"content-type": "application/zip",
		"content-length": "1000",
		"cache-control": "no-store",
	});
});

test("deleting removes that backup only", async ({ google, phone }) => {
	const [newer, older] = await phone.uploadArchives(2);
	expect((await phone.requestBackup(older.id, "DELETE")).status).toBe(204);
	expect(getDriveArchives(google)).toMatchObject([{ id: newer.id }]);
});

describe.for(["GET", "DELETE"])("%s answers not_found", (method) => {
	test("for another account's backup", async ({ backend, phone }) => {
		const otherPhone = await connectPhone(backend.serverUrl, bob);
		const { backup } = await otherPhone.uploadArchive();
		await expectError(phone.requestBackup(backup.id, method), 404, "not_found");
		expect(await otherPhone.listBackups()).toEqual([backup]);
	});

	test("for a Drive file that is not a backup", async ({ google, phone }) => {
		await phone.uploadArchive();
		await expectError(phone.requestBackup(getDriveFolders(google)[0].id, method), 404, "not_found");
		expect(getDriveArchives(google)).toHaveLength(1);
	});

	test("for a trashed backup", async ({ google, phone }) => {
		const { backup } = await phone.uploadArchive();
		google.files.trashFile(alice.sub, backup.id);
		await expectError(phone.requestBackup(backup.id, method), 404, "not_found");
	});

	test("for an id with URL syntax", async ({ phone }) => {
		const { backup } = await phone.uploadArchive();
		for (const id of [`../files/${backup.id}`, `${backup.id}?alt=media`, ""]) {
			await expectError(phone.requestBackup(id, method), 404, "not_found");
		}
	});
});
