import { describe, expect, test } from "vitest";
import { createStore } from "zustand/vanilla";
import { AUTOMATIC_BACKUP_DELAY_MS } from "@/services/backup/AutomaticBackups";
import { addDocument } from "../../support/library";
import { createPhone, listRestoredNames, restoreFromDrive } from "./fixtures";

/** A phone with automatic backups, whose delay ends only in `runTimers`. */
async function createAutomaticPhone(documentNames = ["Lease"], options = {}) {
	const phone = await createPhone(documentNames, options);
	const callbacks: (() => unknown)[] = [];
	phone.device.startTimer = (callback, delayMs) => {
		if (delayMs === AUTOMATIC_BACKUP_DELAY_MS) callbacks.push(callback);
	};
	const lockState = createStore(() => ({ status: "unlocked", isInForeground: true }));
	phone.backup.settings.setState({ isAutomatic: true });
	phone.backup.automatic.startScheduling(lockState);

	/** Runs timers until none is left. Fails when they keep starting each other. */
	async function runTimers() {
		for (let round = 0; callbacks.length > 0; round++) {
			expect(round).toBeLessThan(5);
			for (const callback of callbacks.splice(0)) await callback();
		}
	}
	const countCalls = (method: string) =>
		phone.drive.calledMethods.filter((name) => name === method).length;
	return { ...phone, lockState, runTimers, countCalls };
}

async function startBlockedBackup() {
	const phone = await createAutomaticPhone();
	const uploadStarted = phone.drive.delayNextCall("upload");
	const timers = phone.runTimers();
	return { ...phone, timers, resumeUpload: await uploadStarted };
}

test("changes that follow each other go into one change archive", async () => {
	const phone = await createAutomaticPhone();
	await phone.runTimers();
	for (const name of ["Receipt", "Ticket"]) await addDocument(phone, name);
	await phone.runTimers();
	expect(phone.drive.listBackups()).toMatchObject([
		{ documentCount: 3, baseId: expect.any(String) },
		{ documentCount: 1 },
	]);
});

test("a change during a backup goes into the next one", async () => {
	const phone = await startBlockedBackup();
	await addDocument(phone, "Receipt");
	phone.resumeUpload();
	await phone.timers;
	expect(await listRestoredNames(phone.drive)).toEqual(["Lease", "Receipt"]);
});

test("an unlock without changes sends no request", async () => {
	const { drive, lockState, runTimers } = await createAutomaticPhone();
	await runTimers();
	drive.calledMethods.length = 0;
	for (const status of ["locked", "unlocked"]) lockState.setState({ status });
	await runTimers();
	expect(drive.calledMethods).toEqual([]);
});

test("an unlock after a day replaces a backup that has left Drive", async () => {
	const { backup, drive, lockState, runTimers } = await createAutomaticPhone();
	await runTimers();
	drive.removeArchive(drive.listBackups()[0].id);
	backup.status.setState({ lastListedAt: Date.now() - 25 * 60 * 60 * 1000 });
	for (const status of ["locked", "unlocked"]) lockState.setState({ status });
	await runTimers();
	expect(drive.listBackups()).toHaveLength(1);
});

test("an empty library sends no request", async () => {
	const { drive, runTimers } = await createAutomaticPhone([]);
	await runTimers();
	expect(drive.calledMethods).toEqual([]);
});

const OBSTACLES = {
	"the user has not been asked": ({ backup }, isSet) =>
		backup.settings.setState({ isAutomatic: isSet ? null : true }),
	"the switch is off": ({ backup }, isSet) => backup.settings.setState({ isAutomatic: !isSet }),
	"the app is locked": ({ lockState }, isSet) =>
		lockState.setState({ status: isSet ? "locked" : "unlocked" }),
	"the app is in the background": ({ lockState }, isSet) =>
		lockState.setState({ isInForeground: !isSet }),
	"the phone is offline": ({ device }, isSet) =>
		device.setConnectionType(isSet ? "none" : "unmetered"),
	"the phone is on mobile data": ({ device }, isSet) =>
		device.setConnectionType(isSet ? "metered" : "unmetered"),
	"a restore offer is open": ({ backup }, isSet) =>
		backup.status.setState({ restoreOffer: isSet ? { id: "offered" } : null }),
};

test.each(Object.entries(OBSTACLES))("waits while %s", async (_description, setObstacle) => {
	const phone = await createAutomaticPhone();
	setObstacle(phone, true);
	await phone.runTimers();
	expect(phone.drive.calledMethods).toEqual([]);
	setObstacle(phone, false);
	await phone.runTimers();
	expect(phone.drive.listBackups()).toHaveLength(1);
});

test("makes the restore offer first when the list after connecting had failed", async () => {
	const { backup, drive, runTimers, countCalls } = await createAutomaticPhone();
	const otherBackup = drive.addBackup(40);
	backup.status.setState({ restoreOffer: "unlisted" });
	await runTimers();
	expect(backup.status.getState().restoreOffer).toEqual(otherBackup);
	expect(countCalls("upload")).toBe(0);
});

test("uses mobile data when the user allows it", async () => {
	const { backup, device, drive, runTimers } = await createAutomaticPhone();
	device.setConnectionType("metered");
	backup.settings.setState({ allowsMobileData: true });
	await runTimers();
	expect(drive.listBackups()).toHaveLength(1);
});

describe("a running backup", () => {
	test("stops without a failure when Wi-Fi ends, and continues the same upload later", async () => {
		const { backup, device, drive, timers, runTimers } = await startBlockedBackup();
		const { uploadId } = backup.transfers.getState().pendingUpload;
		device.setConnectionType("metered");
		await timers;
		expect(backup.status.getState().lastBackupStatus).toBe("none");
		device.setConnectionType("unmetered");
		await runTimers();
		expect(drive.listBackups()).toMatchObject([{ uploadId }]);
	});

	test("gives way to Back up now", async () => {
		const { backup, drive, timers } = await startBlockedBackup();
		const result = await backup.drive.backUpLibrary();
		await timers;
		expect(drive.listBackups()).toEqual([result.backup]);
	});

	test("gives way to a restore, and continues after it", async () => {
		const phone = await startBlockedBackup();
		const otherPhone = await createPhone(["Passport"], { drive: phone.drive });
		const { backup } = await otherPhone.backup.drive.backUpLibrary();
		await restoreFromDrive(phone, backup, { mode: "add" });
		await phone.timers;
		await phone.runTimers();
		expect(await listRestoredNames(phone.drive)).toEqual(["Lease", "Passport"]);
	});

	test("is not a failure after a kill", async () => {
		const { backup, device, drive } = await startBlockedBackup();
		const relaunched = await createPhone([], { core: device, drive });
		expect(relaunched.backup.status.getState().lastError).toBeNull();
		await backup.jobs.cancelJob();
	});
});

test("a backup leaves the message of a failed restore", async () => {
	const phone = await createAutomaticPhone();
	await expect(restoreFromDrive(phone, phone.drive.addBackup(1))).rejects.toThrow();
	await phone.runTimers();
	expect(phone.backup.status.getState()).toMatchObject({
		lastBackupAt: expect.any(Number),
		lastBackupStatus: "failed",
		lastOperation: "restore",
	});
});

test("waiting changes are backed up when the library opens long after the unlock", async () => {
	const { backup, drive, library, runTimers } = await createAutomaticPhone();
	await library.close();
	await runTimers();
	await library.open();
	backup.start();
	await runTimers();
	expect(drive.listBackups()).toHaveLength(1);
});

test("cancelling Back up now starts no automatic backup", async () => {
	const { backup, drive, runTimers } = await createAutomaticPhone();
	void drive.delayNextCall("upload").then(() => backup.jobs.cancelJob());
	await expect(backup.drive.backUpLibrary()).rejects.toThrow();
	await runTimers();
	expect(drive.listBackups()).toEqual([]);
});

describe("a failure", () => {
	async function createFailedPhone() {
		const phone = await createAutomaticPhone();
		phone.drive.failCalls("upload", "driveFull");
		await phone.runTimers();
		phone.drive.clearFaults();
		return phone;
	}

	test("is recorded and not repeated", async () => {
		const { backup, device, runTimers, countCalls } = await createFailedPhone();
		device.setConnectionType("unmetered");
		await runTimers();
		expect(backup.status.getState().lastError).toMatchObject({ code: "backup.errors.driveFull" });
		expect(countCalls("upload")).toBe(1);
	});

	test("is retried after the next unlock", async () => {
		const { backup, lockState, runTimers } = await createFailedPhone();
		for (const status of ["locked", "unlocked"]) lockState.setState({ status });
		await runTimers();
		expect(backup.status.getState().lastBackupStatus).toBe("ok");
	});

	test("is retried after the next change", async () => {
		const phone = await createFailedPhone();
		await addDocument(phone, "Receipt");
		await phone.runTimers();
		expect(await listRestoredNames(phone.drive)).toEqual(["Lease", "Receipt"]);
	});
});
