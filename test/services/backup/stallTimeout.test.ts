import { afterEach, beforeEach, expect, test, vi } from "vitest";
import type { BackupStore, TransferOptions } from "@/services/backup/BackupStore";
import { launchPhone } from "../../support/backupPhone";
import { addDocument } from "../../support/library";
import { MemoryDrive } from "../../support/MemoryDrive";
import { createTestDevice } from "../testContext";
import { createPhone, restoreFromDrive } from "./fixtures";

// Packing yields through `setTimeout`, so the fake clock must also advance by itself.
beforeEach(
	() =>
		void vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] }).setTimerTickMode("interval"),
);
afterEach(() => void vi.useRealTimers());

/** Starts a backup whose upload ignores its signal and never settles, then stops the clock. */
async function startStalledUpload() {
	const core = createTestDevice();
	const store: BackupStore = new MemoryDrive().createStore(core.fileSystem);
	const uploadStarted = new Promise<TransferOptions>((reportStart) => {
		store.upload = (_archive, options) => new Promise(() => reportStart(options));
	});
	const phone = await launchPhone(core, { store });
	phone.backup.status.setState({ backupAccountEmail: "alice@example.com" });
	await addDocument(phone, "Lease");
	const outcome = phone.backup.drive.backUpLibrary().catch((error) => error);
	const upload = await uploadStarted;
	vi.setTimerTickMode("manual");
	return { backup: phone.backup, outcome, upload };
}

test("an upload fails after 60 s without progress", async () => {
	const { backup, outcome, upload } = await startStalledUpload();
	vi.advanceTimersByTime(60_000);
	expect(upload.signal.aborted).toBe(true);
	expect(await outcome).toHaveProperty("code", "backup.errors.timeout");
	expect(backup.status.getState().lastBackupStatus).toBe("failed");
});

test("a slow upload continues for as long as it makes progress", async () => {
	const { backup, upload } = await startStalledUpload();
	for (let sentBytes = 1; sentBytes <= 100; sentBytes++) {
		vi.advanceTimersByTime(59_999);
		upload.onProgress(sentBytes);
	}
	expect(upload.signal.aborted).toBe(false);
	await backup.jobs.cancelJob();
});

test("progress that arrives after a cancel publishes no job", async () => {
	const { backup, upload } = await startStalledUpload();
	await backup.jobs.cancelJob();
	upload.onProgress(1);
	expect(backup.jobs.state.getState().job).toBeNull();
});

test("a download fails after 60 s without progress", async () => {
	const phone = await createPhone();
	const { drive } = phone;
	void drive.delayNextCall("download").then(() => vi.advanceTimersByTime(60_000));
	await expect(restoreFromDrive(phone, drive.addBackup(1))).rejects.toHaveProperty(
		"code",
		"backup.errors.timeout",
	);
});

test("a list fails after 60 s without a response", async () => {
	const { backup, drive } = await createPhone();
	void drive.delayNextCall("list").then(() => vi.advanceTimersByTime(60_000));
	await expect(backup.drive.catalog.listBackups()).rejects.toHaveProperty(
		"code",
		"backup.errors.timeout",
	);
});
