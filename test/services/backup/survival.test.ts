import { describe, expect, test } from "vitest";
import { launchPhone, type Phone } from "../../support/backupPhone";
import type { NodeCoreDevice } from "../../support/devices/core";
import { FAULT_MODES, runWithEachFault } from "../../support/faults";
import { addDocument, assertFilesMatchRows } from "../../support/library";
import { MemoryDrive } from "../../support/MemoryDrive";
import {
	createPhone,
	listDocumentNames,
	listRestoredNames,
	listStagedFiles,
	restoreFromDrive,
	restoreFromFiles,
	shareArchive,
} from "./fixtures";

/** Relaunches, and asserts that the library is whole and that nothing else remains. */
async function relaunchAndVerify(core: NodeCoreDevice) {
	const phone = await launchPhone(core);
	// An interrupted transfer keeps its files until it expires.
	phone.backup.transfers.setState(phone.backup.transfers.getInitialState());
	await phone.backup.cleanUpAfterLaunch();
	phone.library.files.scheduleSweep();
	await assertFilesMatchRows(phone);
	expect(await listStagedFiles(phone)).toEqual([]);
	expect(phone.backup.status.getState().lastBackupStatus).not.toBe("running");
	return phone;
}

async function verifyOldOrNewLibrary(core: NodeCoreDevice, _phone: unknown, hasSucceeded: boolean) {
	const names = await listDocumentNames(await relaunchAndVerify(core));
	expect(hasSucceeded ? [["New"]] : [["Old"], ["New"]]).toContainEqual(names);
}

/** Returns the storage of `phone`, from which each run starts. */
async function closePhone(phone: Phone) {
	await assertFilesMatchRows(phone);
	await phone.library.close();
	return phone.device;
}

describe.each(FAULT_MODES)("%s at each storage call", (mode) => {
	test("a backup keeps the library, and prunes only after a restorable upload", async () =>
		runWithEachFault(mode, {
			template: await closePhone(await createPhone(["Lease"])),
			async setUp(core) {
				const phone = await createPhone([], { core });
				for (let index = 0; index < 3; index++) phone.drive.addBackup(1);
				return { ...phone, earlierBackups: phone.drive.listBackups() };
			},
			runOperation: ({ backup }) => backup.drive.backUpLibrary(),
			async verify(core, { drive, earlierBackups }, hasSucceeded) {
				const phone = await relaunchAndVerify(core);
				expect(await listDocumentNames(phone)).toEqual(["Lease"]);
				if (!hasSucceeded) {
					expect(drive.listBackups()).toEqual(expect.arrayContaining(earlierBackups));
					expect(phone.backup.status.getState().lastBackupStatus).not.toBe("ok");
					return;
				}
				expect(await listRestoredNames(drive)).toEqual(["Lease"]);
			},
		}));
});

// `archive/faults.test.ts` stops the restores themselves in each mode.
describe("a kill at each storage call", () => {
	test("a restore from Drive leaves the old library or the new one", async () => {
		const { backup, drive } = await createPhone(["New"]);
		await backup.drive.backUpLibrary();
		await runWithEachFault("kill", {
			template: await closePhone(await createPhone(["Old"])),
			setUp: (core) => createPhone([], { core, drive }),
			runOperation: (phone) => restoreFromDrive(phone, drive.listBackups()[0]),
			verify: verifyOldOrNewLibrary,
		});
	});

	test("a restore from a file leaves the old library or the new one", async () => {
		const archiveBytes = await shareArchive(await createPhone(["New"]));
		await runWithEachFault("kill", {
			template: await closePhone(await createPhone(["Old"])),
			async setUp(core) {
				const phone = await createPhone([], { core });
				await phone.device.addPickedFile("backup.zip", archiveBytes);
				return phone;
			},
			runOperation: (phone) => restoreFromFiles(phone),
			verify: verifyOldOrNewLibrary,
		});
	});
});

test("after a kill at any step of a change archive, the next attempt completes it", async () => {
	const phone = await createPhone(["Lease"]);
	const { backup: full } = await phone.backup.drive.backUpLibrary();
	await addDocument(phone, "Receipt");
	await runWithEachFault("kill", {
		template: await closePhone(phone),
		setUp(core) {
			const drive = new MemoryDrive();
			drive.addBackup(1, phone.drive.getBytes(full.id), full);
			return createPhone([], { core, drive });
		},
		runOperation: ({ backup }) => backup.drive.backUpChanges(),
		async verify(core, { drive }) {
			const { backup } = await createPhone([], { core, drive });
			await backup.drive.backUpChanges();
			expect(drive.listBackups()).toHaveLength(2);
			expect(await listRestoredNames(drive)).toEqual(["Lease", "Receipt"]);
		},
	});
});
