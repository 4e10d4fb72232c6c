import { describe, expect } from "vitest";
import { getBackupPath } from "@/services/backup/apiContract";
import { alice, bob, expectError, getDriveArchives, getDriveFolders, test } from "./fixtures";
import { connectPhone, type Phone, SMALL_ARCHIVE } from "./phone";
import { ResumableUpload } from "./resumableUpload";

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

describe("a download by range", () => {
	test.for([
		["bytes=10-19", 10, 20],
		["bytes=990-", 990, 1000],
		["bytes=990-5000", 990, 1000],
	] as const)("%s returns those bytes", async ([range, start, end], { phone }) => {
		const response = await phone.requestRange((await phone.uploadArchive()).backup.id, range);
		expect(response.status).toBe(206);
		expect(response.headers.get("content-range")).toBe(`bytes ${start}-${end - 1}/1000`);
		expect(Buffer.from(await response.arrayBuffer())).toEqual(SMALL_ARCHIVE.subarray(start, end));
	});

	test("is refused past the end", async ({ phone }) => {
		const { backup } = await phone.uploadArchive();
		await expectError(phone.requestRange(backup.id, "bytes=1000-"), 400, "invalid_request");
	});
});

describe("POST /backup/upload does not offer for pruning", () => {
	test("a backup that has an installation", async ({ phone }) => {
		await new ResumableUpload(phone).sendArchive();
		const backups = await phone.uploadArchives(3);
		expect((await phone.uploadArchive()).prunable).toEqual([backups[2]]);
	});

	test("a kept backup", async ({ phone }) => {
		const backups = await phone.uploadArchives(3);
		await phone.requestFlags(backups[2].id, { isKept: true });
		expect((await phone.uploadArchive()).prunable).toEqual([]);
	});
});

test("another phone sees that a backup is kept", async ({ backend, phone }) => {
	const { backup } = await phone.uploadArchive();
	await phone.requestFlags(backup.id, { isKept: true });
	const otherPhone = await connectPhone(backend.serverUrl);
	expect(await otherPhone.listBackups()).toEqual([{ ...backup, isKept: true }]);
});

describe("a change archive", () => {
	async function uploadChain(phone: Phone) {
		const full = await new ResumableUpload(phone).sendArchive();
		const change = await new ResumableUpload(phone, SMALL_ARCHIVE, {
			baseId: full.id,
		}).sendArchive();
		return { full, change };
	}

	test("is listed only with changes=true", async ({ phone }) => {
		const { full, change } = await uploadChain(phone);
		expect(await phone.listBackups("?all=true")).toEqual([full]);
		expect(await phone.listBackups("?all=true&changes=true")).toEqual([change, full]);
	});

	test("is deleted with its full archive only", async ({ google, phone }) => {
		const deleted = await uploadChain(phone);
		const { full, change } = await uploadChain(phone);
		await phone.requestBackup(deleted.full.id, "DELETE");
		expect(getDriveArchives(google)).toMatchObject([{ id: full.id }, { id: change.id }]);
	});

	test("is trashed with its full archive", async ({ google, phone }) => {
		const { full } = await uploadChain(phone);
		await phone.requestPath(`${getBackupPath(full.id)}?trash=true`, "DELETE");
		expect(getDriveArchives(google)).toMatchObject([{ trashed: true }, { trashed: true }]);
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
