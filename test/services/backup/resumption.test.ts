import { describe, expect, test } from "vitest";
import type { HttpClient } from "@/device/backup/types";
import { MEGABYTE } from "@/utils/limits";
import { startSecondInstance } from "../../server/fixtures";
import { launchPhone, type Phone } from "../../support/backupPhone";
import { addDocument, assertFilesMatchRows, readTables } from "../../support/library";
import { listDocumentNames, restoreFromDrive, setUpBackend } from "./fixtures";

const MAX_REPEATED_BYTES = 8_000_000;
// Past this, starting again would repeat more than the limit.
const INTERRUPTION_BYTES = 9 * MEGABYTE;

const { createHttpPhone } = setUpBackend();

type Interruption = () => Promise<unknown>;

/** Counts the bytes of all transfers, and calls `interrupt` once they pass `INTERRUPTION_BYTES`. */
class TransferMeter {
	transferredBytes = 0;
	private interruption: Promise<unknown> | undefined;

	observeClient(httpClient: HttpClient, interrupt?: Interruption) {
		this.interruption = undefined;
		for (const method of ["uploadFile", "downloadFile"] as const) {
			const runTransfer = httpClient[method];
			httpClient[method] = async (transfer) => {
				let byteCount = 0;
				const onProgress = (transferredBytes: number) => {
					this.transferredBytes += transferredBytes - byteCount;
					byteCount = transferredBytes;
					transfer.onProgress(transferredBytes);
				};
				const response = await runTransfer({ ...transfer, onProgress });
				if (interrupt && this.transferredBytes > INTERRUPTION_BYTES) {
					this.interruption ??= interrupt();
					await this.interruption;
				}
				return response;
			};
		}
	}
}

async function createConnectedPhone(account?: { sub: string; email: string }) {
	const phone = await createHttpPhone(account);
	await phone.backup.connectDrive();
	return phone;
}

async function createPhoneWithLargeLibrary(megabytes = 13) {
	const phone = await createConnectedPhone();
	await addDocument(phone, "Lease", { pageCount: 4, pageBytes: (megabytes * MEGABYTE) / 4 });
	return phone;
}

/** Abandons `operation` in mid-transfer, as a kill does, and returns the relaunched phone. */
async function killDuring(phone: Phone, meter: TransferMeter, operation: () => Promise<unknown>) {
	await new Promise((reportKill) => {
		meter.observeClient(phone.device.httpClient, () => new Promise(reportKill));
		// Its stall timeout rejects it after the test has ended.
		operation().catch(() => undefined);
	});
	phone.device.closeDatabases();
	const relaunched = await launchPhone(phone.device, {
		backupServerUrl: phone.device.backupServerUrl,
	});
	meter.observeClient(relaunched.device.httpClient);
	return relaunched;
}

/** Sends the phone's requests to a second instance, which ends in mid-transfer. */
async function endInstanceDuringTransfer({ device, backend }, meter: TransferMeter) {
	const instance = await startSecondInstance(backend);
	device.backupServerUrl = instance.serverUrl;
	meter.observeClient(device.httpClient, async () => {
		backend.google.faults.injectFault({
			count: 1,
			beforeRequest() {
				device.backupServerUrl = backend.serverUrl;
				return instance.close();
			},
		});
	});
}

describe("an upload repeats at most 8 MB", () => {
	test("after the app is killed", async () => {
		const phone = await createPhoneWithLargeLibrary();
		const meter = new TransferMeter();
		const relaunched = await killDuring(phone, meter, () => phone.backup.drive.backUpLibrary());
		const { backup } = await relaunched.backup.drive.backUpLibrary();
		expect(meter.transferredBytes - backup.sizeBytes).toBeLessThanOrEqual(MAX_REPEATED_BYTES);
		expect(await relaunched.backup.drive.catalog.listBackups()).toEqual([backup]);
	});

	test("after its server instance is killed", async () => {
		const phone = await createPhoneWithLargeLibrary();
		const meter = new TransferMeter();
		await endInstanceDuringTransfer(phone, meter);
		const { backup } = await phone.backup.drive.backUpLibrary();
		expect(phone.device.backupServerUrl).toBe(phone.backend.serverUrl);
		expect(meter.transferredBytes - backup.sizeBytes).toBeLessThanOrEqual(MAX_REPEATED_BYTES);
	});
});

async function uploadLargeBackup() {
	const oldPhone = await createPhoneWithLargeLibrary(20);
	const { backup: largeBackup } = await oldPhone.backup.drive.backUpLibrary();
	return { account: oldPhone.account, largeBackup, expectedTables: await readTables(oldPhone) };
}

let largeUpload: ReturnType<typeof uploadLargeBackup> | undefined;

async function createPhoneWithLargeBackup() {
	largeUpload ??= uploadLargeBackup();
	const upload = await largeUpload;
	return { ...(await createConnectedPhone(upload.account)), ...upload };
}

describe("a download repeats at most 8 MB", () => {
	test("after the app is killed", async () => {
		const phone = await createPhoneWithLargeBackup();
		const meter = new TransferMeter();
		const addMissing = (target: Phone) =>
			restoreFromDrive(target, phone.largeBackup, { mode: "add" });
		const relaunched = await killDuring(phone, meter, () => addMissing(phone));
		await relaunched.backup.cleanUpAfterLaunch();
		await addMissing(relaunched);
		expect(meter.transferredBytes - phone.largeBackup.sizeBytes).toBeLessThanOrEqual(
			MAX_REPEATED_BYTES,
		);
		expect(await listDocumentNames(relaunched)).toEqual(["Lease"]);
		await assertFilesMatchRows(relaunched);
	});

	test("after its server instance is killed", async () => {
		const phone = await createPhoneWithLargeBackup();
		const meter = new TransferMeter();
		await endInstanceDuringTransfer(phone, meter);
		await restoreFromDrive(phone, phone.largeBackup);
		expect(phone.device.backupServerUrl).toBe(phone.backend.serverUrl);
		expect(meter.transferredBytes - phone.largeBackup.sizeBytes).toBeLessThanOrEqual(
			MAX_REPEATED_BYTES,
		);
		expect(await readTables(phone)).toEqual(phone.expectedTables);
	});
});

describe("a download that is cut names the cause and keeps the library", () => {
	const CAUSES = {
		reconnectRequired: ({ tokens }, sub: string) => tokens.revokeGrant(sub),
		driveUnavailable: ({ faults }) => faults.injectFault({ error: "unavailable" }),
	};

	test.each(Object.entries(CAUSES))("for %s", async (errorName, causeFailure) => {
		const phone = await createConnectedPhone();
		const { google } = phone.backend;
		await addDocument(phone, "Lease");
		const { backup } = await phone.backup.drive.backUpLibrary();
		await addDocument(phone, "Will");
		google.faults.injectFault({ operation: "download", disconnectAfterBytes: 100 });
		google.faults.injectFault({
			operation: "download",
			skipCount: 1,
			count: 1,
			beforeRequest: () => causeFailure(google, phone.account.sub),
		});
		await expect(restoreFromDrive(phone, backup)).rejects.toHaveProperty(
			"code",
			`backup.errors.${errorName}`,
		);
		expect(await listDocumentNames(phone)).toEqual(["Lease", "Will"]);
	});
});
