import { createHash } from "node:crypto";
import { Socket } from "node:net";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import type { Phone } from "../../support/backupPhone";
import { addDocument, readTables } from "../../support/library";
import { addPageText } from "../archive/chains";
import { createPhone, enableEncryption, restoreFromDrive, setUpBackend } from "./fixtures";

const { createHttpPhone } = setUpBackend();

/** The phone, the server and the stand-in share this process, so this sees all that they receive. */
function recordSocketWrites() {
	const chunksBySocket = new Map<Socket, Buffer[]>();
	const { write } = Socket.prototype;
	const spy = vi.spyOn(Socket.prototype, "write").mockImplementation(function (chunk, ...rest) {
		chunksBySocket.set(this, [...(chunksBySocket.get(this) ?? []), Buffer.from(chunk)]);
		return write.call(this, chunk, ...rest);
	});
	onTestFinished(() => spy.mockRestore());
	return () => Buffer.concat([...chunksBySocket.values()].flat());
}

/** Adds a document with page text. Returns its private values by their description. */
async function addPrivateDocument(phone: Phone, name: string) {
	const [category, folder, word] = [`${name} category`, `${name} folder`, `${name}diagnosis`];
	const document = await addDocument(phone, `${name} report`, { path: `${category}/${folder}` });
	const page = Buffer.from(await phone.device.fileSystem.readFile(document.pages[0].filePath));
	const thumbnail = Buffer.from(await phone.device.fileSystem.readFile(document.thumbnailPath));
	await addPageText(phone, document, word);

	const values = {
		name: document.name,
		category,
		folder,
		word,
		id: document.id,
		page: page.subarray(0, 16),
		thumbnail: thumbnail.subarray(0, 16),
	};
	for (const algorithm of ["sha256", "md5"]) {
		const digest = createHash(algorithm).update(page).digest();
		values[`${algorithm} bytes`] = digest;
		for (const encoding of ["hex", "base64"] as const)
			values[`${algorithm} ${encoding}`] = digest.toString(encoding);
	}
	return values;
}

/** Uploads a full and a change archive and restores them. Returns what was readable on the network. */
async function listExposedValues({ isEncrypted }) {
	const getNetworkBytes = recordSocketWrites();
	const phone = await createHttpPhone();
	const { drive, encryption } = phone.backup;
	if (isEncrypted) await enableEncryption(phone);
	await phone.backup.connectDrive();
	const fullValues = await addPrivateDocument(phone, "Oncology");
	await drive.backUpLibrary();
	const changeValues = await addPrivateDocument(phone, "Divorce");
	const { backup } = await drive.backUpChanges();
	const tables = await readTables(phone);
	await restoreFromDrive(phone, backup);
	expect(await readTables(phone)).toEqual(tables);

	const keyValues = isEncrypted ? { key: (await encryption.getCurrentKey()).text } : {};
	const networkBytes = getNetworkBytes();
	return [fullValues, changeValues, keyValues].map((values) =>
		Object.keys(values).filter((description) => networkBytes.includes(values[description])),
	);
}

describe("the bytes that the server and Google receive", () => {
	test("hold no name, text, thumbnail, page, hash or key of an encrypted backup", async () => {
		expect(await listExposedValues({ isEncrypted: true })).toEqual([[], [], []]);
	});

	test("hold them for a plain backup, so the search finds what is there", async () => {
		const exposed = ["name", "category", "folder", "word", "id", "page", "thumbnail", "sha256 hex"];
		expect(await listExposedValues({ isEncrypted: false })).toEqual([exposed, exposed, []]);
	});
});

describe("turning encryption on", () => {
	async function createPhoneWithPlainBackup() {
		const phone = await createPhone(["Lease", "Passport"]);
		const { backup: plainBackup } = await phone.backup.drive.backUpLibrary();
		await enableEncryption(phone);
		return { ...phone, plainBackup };
	}

	test.each(["backUpLibrary", "backUpChanges"])(
		"makes %s upload a full archive without a change",
		async (method) => {
			const { backup } = await createPhoneWithPlainBackup();
			const result = await backup.drive[method]();
			expect(result.backup).toMatchObject({ isEncrypted: true });
			expect(result.backup).not.toHaveProperty("baseId");
		},
	);

	test("abandons an unfinished plain upload", async () => {
		const phone = await createPhone();
		phone.drive.failCalls("upload", "driveFull");
		await expect(phone.backup.drive.backUpLibrary()).rejects.toThrow();
		phone.drive.clearFaults();
		await enableEncryption(phone);
		await phone.backup.drive.backUpLibrary();
		expect(phone.drive.listBackups()).toMatchObject([{ isEncrypted: true }]);
	});

	test("offers to delete the plain backups once the encrypted one is in Drive", async () => {
		const { backup } = await createPhoneWithPlainBackup();
		expect(backup.status.getState().hasPlainBackupOffer).toBe(false);
		await backup.drive.backUpLibrary();
		expect(backup.status.getState().hasPlainBackupOffer).toBe(true);
	});

	test("deletes for good this phone's plain backups, and no other phone's", async () => {
		const { backup, drive } = await createPhoneWithPlainBackup();
		const other = await (await createPhone(["Ticket"], { drive })).backup.drive.backUpLibrary();
		const encrypted = await backup.drive.backUpLibrary();
		await backup.drive.pruner.prunePlainChains();
		expect(drive.listBackups()).toEqual([encrypted.backup, other.backup]);
		expect(drive.trashedIds).toEqual([]);
	});

	test("moves a plain backup with the only copy of a document to the bin", async () => {
		const { backup, drive, library, plainBackup } = await createPhoneWithPlainBackup();
		await library.documents.deleteDocuments(await library.queries.searchDocumentIds("Passport"));
		await backup.drive.backUpLibrary();
		await backup.drive.pruner.prunePlainChains();
		expect(drive.trashedIds).toEqual([plainBackup.id]);
	});

	test("deletes no plain backup when the encrypted one has left Drive", async () => {
		const { backup, drive, plainBackup } = await createPhoneWithPlainBackup();
		drive.removeArchive((await backup.drive.backUpLibrary()).backup.id);
		await expect(backup.drive.pruner.prunePlainChains()).rejects.toHaveProperty(
			"code",
			"backup.errors.encryptedBackupMissing",
		);
		expect(drive.listBackups()).toEqual([plainBackup]);
	});
});
