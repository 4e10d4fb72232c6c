import "@/i18n";
import { randomUUID } from "node:crypto";
import { afterAll, afterEach, beforeAll } from "vitest";
import type { BackupSummary } from "@/services/backup/apiContract";
import { DOWNLOAD_DIRECTORY } from "@/services/backup/DriveSource";
import { UPLOAD_DIRECTORY } from "@/services/backup/DriveUploader";
import type { Job } from "@/services/backup/JobRunner";
import { STAGING_DIRECTORY } from "@/services/backup/restore/BackupPicker";
import type { RestoreRequest } from "@/services/backup/restore/types";
import { startTestBackend, type TestBackend } from "../../support/backend";
import { completeBrowserFlow } from "../../support/backendConnect";
import { launchPhone, type Phone } from "../../support/backupPhone";
import type { NodeCoreDevice } from "../../support/devices/core";
import { addDocument } from "../../support/library";
import { MemoryDrive } from "../../support/MemoryDrive";
import { createTestDevice } from "../testContext";

interface MemoryPhoneOptions {
	drive?: MemoryDrive;
	core?: NodeCoreDevice;
}

/** A phone with one-page documents named `documentNames`, connected to an in-memory Drive. */
export async function createPhone(
	documentNames = ["Lease"],
	{ drive = new MemoryDrive(), core = createTestDevice() }: MemoryPhoneOptions = {},
) {
	const phone = await launchPhone(core, { store: drive.createStore(core.fileSystem) });
	phone.backup.status.setState({ backupAccountEmail: "alice@example.com" });
	for (const name of documentNames) await addDocument(phone, name);
	return { ...phone, drive };
}

/** Starts the real server for the tests of the calling file. */
export function setUpBackend() {
	let backend: TestBackend;
	beforeAll(async () => {
		backend = await startTestBackend();
	});
	afterEach(() => backend.google.faults.clearFaults());
	afterAll(() => backend.close());

	function createAccount() {
		const account = { sub: randomUUID(), email: `${randomUUID()}@example.com` };
		backend.google.accounts.push(account);
		return account;
	}

	/** A phone that is not connected yet, and whose browser consents as `account`. */
	async function createHttpPhone(account = createAccount()) {
		const phone = await launchPhone(createTestDevice(), {
			backupServerUrl: backend.serverUrl,
			openAuthSession: (url) => completeBrowserFlow(url, { account }),
		});
		return { ...phone, account, backend };
	}

	return { createAccount, createHttpPhone };
}

export async function listDocumentNames({ library }: Pick<Phone, "library">) {
	const { documents } = await library.queries.searchDocuments("", 100);
	return documents.map(({ name }) => name).sort();
}

/** The temporary files of backups and restores. */
export async function listStagedFiles({ device }: Phone) {
	const directories = [STAGING_DIRECTORY, UPLOAD_DIRECTORY, DOWNLOAD_DIRECTORY];
	return (
		await Promise.all(directories.map((path) => device.fileSystem.listDirectory(path)))
	).flat();
}

export function restoreFromDrive(
	phone: Phone,
	backup: BackupSummary,
	request: RestoreRequest = { mode: "replace" },
) {
	return phone.backup.restores.restoreBackup(backup, request);
}

/** Restores what the picker returns, then releases it as the screen does. */
export async function restoreFromFiles(
	{ backup: { restores } }: Phone,
	request: RestoreRequest = { mode: "replace" },
) {
	const files = await restores.picker.pickBackup();
	return restores.restoreBackup(files, request).finally(() => restores.releaseBackup(files));
}

/** Restores `backup` on a new phone, and returns the names of its documents. */
export async function listRestoredNames(drive: MemoryDrive, backup = drive.listBackups()[0]) {
	const phone = await createPhone([], { drive });
	await restoreFromDrive(phone, backup);
	return listDocumentNames(phone);
}

export function enableEncryption({ backup: { encryption } }: Phone) {
	return encryption.enableEncryption(encryption.generateKey());
}

/** Adds a two-page document whose first page file is missing. */
export async function addDamagedDocument(phone: Phone, name: string) {
	const { pages } = await addDocument(phone, name, { pageCount: 2 });
	await phone.device.fileSystem.deleteFile(pages[0].filePath);
}

/** Returns a map that receives the last progress of each phase, in the order of the phases. */
export function recordProgress({ backup }: Phone) {
	const jobsByPhase = new Map<Job["phase"], Job>();
	backup.jobs.state.subscribe(({ job }) => job && jobsByPhase.set(job.phase, job));
	return jobsByPhase;
}

/** Saves a backup file and returns its bytes. */
export async function shareArchive({ backup, device }: Phone) {
	await backup.files.shareBackupFile();
	const [[{ path }]] = device.shareSheets;
	return device.fileSystem.readFile(path);
}
