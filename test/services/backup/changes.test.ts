import { describe, expect, test } from "vitest";
import { hasLostSource } from "@/services/backup/chains";
import {
	isFullArchiveDue,
	MAX_CHANGE_ARCHIVES,
	MIN_CHANGE_ALLOWANCE_BYTES,
} from "@/services/backup/fullArchivePolicy";
import { MEGABYTE, MIN_FREE_BYTES } from "@/utils/limits";
import type { Phone } from "../../support/backupPhone";
import { addDocument } from "../../support/library";
import { createPhone, listRestoredNames, restoreFromDrive } from "./fixtures";

const PAGE_BYTES = 100_000;

async function addAndBackUp(phone: Phone, name: string, pageBytes = PAGE_BYTES) {
	await addDocument(phone, name, { pageBytes });
	return (await phone.backup.drive.backUpChanges()).backup;
}

/** A full archive with "Lease", and change archives with "Receipt" and "Ticket". */
async function createPhoneWithChain() {
	const phone = await createPhone([]);
	const full = await addAndBackUp(phone, "Lease");
	const firstChange = await addAndBackUp(phone, "Receipt");
	const secondChange = await addAndBackUp(phone, "Ticket");
	return { ...phone, full, firstChange, secondChange };
}

test("a change archive holds only the new files", async () => {
	const { full, secondChange } = await createPhoneWithChain();
	expect(secondChange).toMatchObject({ baseId: full.id, documentCount: 3 });
	expect(secondChange.sizeBytes).toBeLessThan(1.2 * PAGE_BYTES);
});

test("each change archive is a point to restore", async () => {
	const { drive, firstChange, secondChange } = await createPhoneWithChain();
	expect(await listRestoredNames(drive, firstChange)).toEqual(["Lease", "Receipt"]);
	expect(await listRestoredNames(drive, secondChange)).toEqual(["Lease", "Receipt", "Ticket"]);
});

test("an unchanged library gets no further change archive", async () => {
	const { backup } = await createPhoneWithChain();
	expect(await backup.drive.backUpChanges()).toMatchObject({ backup: null });
});

test("Back up now makes a full archive after change archives", async () => {
	const { backup, drive } = await createPhoneWithChain();
	await backup.drive.backUpLibrary();
	expect(drive.listBackups()[0]).not.toHaveProperty("baseId");
});

describe("a missing change archive", () => {
	async function createPhoneWithGap() {
		const phone = await createPhoneWithChain();
		phone.drive.removeArchive(phone.firstChange.id);
		return phone;
	}

	test("shows in the list", async () => {
		const { drive, full, secondChange } = await createPhoneWithGap();
		expect([full, secondChange].map((point) => hasLostSource(point, drive.listBackups()))).toEqual([
			false,
			true,
		]);
	});

	test("costs only its own files, which the restore names", async () => {
		const { drive, secondChange } = await createPhoneWithGap();
		const result = await restoreFromDrive(await createPhone([], { drive }), secondChange);
		expect(result).toMatchObject({ restoredCount: 2, omissions: [{ documentName: "Receipt" }] });
	});

	test("ends the coverage of a phone that had restored from it", async () => {
		const { drive, firstChange, secondChange } = await createPhoneWithChain();
		const phone = await createPhone([], { drive });
		await restoreFromDrive(phone, secondChange);
		drive.removeArchive(firstChange.id);
		await phone.backup.drive.catalog.listBackups();
		expect(await phone.backup.coverage.getCoverage()).toMatchObject({ hasChangesSinceDrive: true });
	});

	test("is sent again by the next backup, without any change", async () => {
		const { backup, drive } = await createPhoneWithGap();
		expect((await backup.drive.backUpChanges()).backup.sizeBytes).toBeLessThan(1.2 * PAGE_BYTES);
		expect(await listRestoredNames(drive)).toEqual(["Lease", "Receipt", "Ticket"]);
	});
});

test("the files of a change archive in which another phone found damage are sent again", async () => {
	const { backup, drive, firstChange } = await createPhoneWithChain();
	drive.getBytes(firstChange.id)[PAGE_BYTES / 2] ^= 0xff;
	expect(await listRestoredNames(drive)).toEqual(["Lease", "Ticket"]);
	await backup.drive.backUpChanges();
	expect(await listRestoredNames(drive)).toEqual(["Lease", "Receipt", "Ticket"]);
});

describe("a new full archive", () => {
	test("replaces one that has left Drive", async () => {
		const { backup, drive, full } = await createPhoneWithChain();
		drive.removeArchive(full.id);
		expect((await backup.drive.backUpChanges()).backup).not.toHaveProperty("baseId");
	});

	test("is made when the changes outgrow their allowance", async () => {
		const phone = await createPhoneWithChain();
		expect(await addAndBackUp(phone, "Manual", MIN_CHANGE_ALLOWANCE_BYTES)).not.toHaveProperty(
			"baseId",
		);
	});

	test("gives way to a change archive when only that fits on the phone", async () => {
		const phone = await createPhoneWithChain();
		await addDocument(phone, "Manual", { pageBytes: MIN_CHANGE_ALLOWANCE_BYTES });
		phone.device.fileSystem.getFreeBytes = async () =>
			MIN_FREE_BYTES + MIN_CHANGE_ALLOWANCE_BYTES + 2 * PAGE_BYTES;
		expect((await phone.backup.drive.backUpChanges()).backup).toMatchObject({
			baseId: phone.full.id,
		});
	});

	test.each([
		[500, 1, 249, false],
		[500, 1, 250, true],
		[1, 1, 19, false],
		[500, MAX_CHANGE_ARCHIVES - 1, 1, false],
		[500, MAX_CHANGE_ARCHIVES, 1, true],
	])(
		"after %i MB, %i changes of 1 MB and %i MB more is due: %s",
		(fullMegabytes, changeCount, addedMegabytes, isDue) => {
			const full = { sizeBytes: fullMegabytes * MEGABYTE };
			const changes = Array(changeCount).fill({ baseId: "full", sizeBytes: MEGABYTE });
			expect(
				isFullArchiveDue({ full, points: [...changes, full] }, addedMegabytes * MEGABYTE),
			).toBe(isDue);
		},
	);
});
