import { createDecipheriv, hkdfSync, randomBytes } from "node:crypto";
import JSZip from "jszip";
import { expect, test } from "vitest";
import { compareBackup, restoreBackup } from "@/services/backup/archive";
import { DecryptedSource } from "@/services/backup/encryption/DecryptedSource";
import { createRecoveryKey } from "@/services/backup/encryption/recoveryKey";
import { addDocument } from "../../support/library";
import { openTestContext } from "../testContext";
import { createArchive, createMemorySource, listDocumentPaths, REPLACE } from "./chains";
import { addSampleDocuments, loadWithJszip, readVerifiedTables } from "./support";

const SEGMENT_BYTES = 128 * 1024 + 16;
const recoveryKey = createRecoveryKey(randomBytes(16));
const WITH_KEY = { recoveryKeys: [recoveryKey] };

async function setUpArchive() {
	const context = await openTestContext();
	await addDocument(context, "Thesis", { pageBytes: 1_500_000 });
	const documents = await addSampleDocuments(context);
	const archive = await createArchive(context, [], { recoveryKey });
	const { manifest } = await loadWithJszip(archive.bytes);
	const { offset, length } = manifest.encryption;
	const ciphertext = archive.bytes.subarray(offset, offset + length);
	const segments = Array.from({ length: Math.ceil(length / SEGMENT_BYTES) }, (_value, index) =>
		ciphertext.subarray(index * SEGMENT_BYTES, (index + 1) * SEGMENT_BYTES),
	);
	return { context, ...documents, archive, manifest, segments };
}

test("an encrypted full archive and its encrypted changes restore the library", async () => {
	const { context, archive } = await setUpArchive();
	await addDocument(context, "Will");
	const changes = await createArchive(context, [archive], { recoveryKey });
	const target = await openTestContext();
	await restoreBackup(target, [archive, changes], REPLACE, WITH_KEY);
	expect(await readVerifiedTables(target)).toEqual(await readVerifiedTables(context));
});

test("the documented format decrypts with node:crypto alone", async () => {
	const { manifest, segments } = await setUpArchive();
	const salt = Buffer.from(manifest.encryption.salt, "hex");
	const key = Buffer.from(hkdfSync("sha256", recoveryKey.bytes, salt, "leafkeep archive key", 32));
	const parts = segments.flatMap((segment, index) => {
		const nonce = Buffer.alloc(12);
		nonce.writeUInt32BE(index, 7);
		nonce[11] = index === segments.length - 1 ? 1 : 0;
		const decipher = createDecipheriv("aes-256-gcm", key, nonce).setAuthTag(segment.subarray(-16));
		return [decipher.update(segment.subarray(0, -16)), decipher.final()];
	});
	expect((await loadWithJszip(Buffer.concat(parts))).manifest.documents).toHaveLength(3);
});

// Release 1.0.0 checks the signature, finds the manifest, and refuses a version above 1.
test("the outside is a valid zip whose manifest has only the version and the parameters", async () => {
	const { archive, manifest } = await setUpArchive();
	expect(Buffer.from(archive.bytes).toString("latin1", 0, 4)).toBe("PK\x03\x04");
	expect(Object.keys((await JSZip.loadAsync(archive.bytes)).files)).toEqual([
		"README.txt",
		"manifest.json",
	]);
	expect(manifest).toEqual({ schemaVersion: 2, encryption: expect.any(Object) });
});

test("no pair of key and nonce repeats, within an archive or across two", async () => {
	const { context } = await setUpArchive();
	const pairs: string[] = [];
	async function importAesKey(keyBytes) {
		const key = await context.device.importAesKey(keyBytes);
		function encrypt(nonce, plaintext) {
			pairs.push(`${keyBytes} ${nonce}`);
			return key.encrypt(nonce, plaintext);
		}
		return { ...key, encrypt };
	}
	const recordingContext = { ...context, device: { ...context.device, importAesKey } };
	await createArchive(recordingContext, [], { recoveryKey });
	await createArchive(recordingContext, [], { recoveryKey });
	expect(pairs).toHaveLength(24);
	expect(new Set(pairs).size).toBe(24);
});

const TAMPERINGS = {
	"an altered bit": (segments) => segments.with(3, segments[3].with(7, segments[3][7] ^ 1)),
	"swapped segments": (segments) => segments.with(2, segments[3]).with(3, segments[2]),
	"a repeated segment": (segments) => segments.with(3, segments[2]),
	"a dropped segment": (segments) => segments.toSpliced(3, 1),
	"truncation at the end of a segment": (segments) => segments.slice(0, -1),
	"a segment of another archive": (segments, otherSegments) => segments.with(3, otherSegments[3]),
};

test.each(Object.entries(TAMPERINGS))("decryption detects %s", async (_title, tamper) => {
	const { context, manifest, segments } = await setUpArchive();
	const ciphertext = Buffer.concat(tamper(segments, (await setUpArchive()).segments));
	const envelope = { ...manifest.encryption, offset: 0, length: ciphertext.length };
	const source = await DecryptedSource.open(
		context.device,
		createMemorySource(ciphertext),
		envelope,
		[recoveryKey],
	);
	await expect(source.readRange(0, source.sizeBytes)).rejects.toThrow("is not authentic");
});

test("a restore reports an altered ciphertext as damage, and changes nothing", async () => {
	const { archive, segments } = await setUpArchive();
	segments[3][7] ^= 1;
	const target = await openTestContext();
	await expect(restoreBackup(target, [archive], REPLACE, WITH_KEY)).rejects.toMatchObject({
		code: "archive.errors.damaged",
	});
	expect(await listDocumentPaths(target)).toEqual([]);
});

test("with another key, the archive asks for its own and is not reported as damaged", async () => {
	const { context, archive } = await setUpArchive();
	const recoveryKeys = [createRecoveryKey(randomBytes(16))];
	await expect(compareBackup(context, [archive], { recoveryKeys })).rejects.toMatchObject({
		code: "archive.errors.keyRequired",
		values: { keyId: recoveryKey.id },
	});
});

test("restoring one document reads no segment of the others", async () => {
	const { archive, receipt } = await setUpArchive();
	const target = await openTestContext();
	await restoreBackup(target, [archive], { mode: "add", documentIds: [receipt.id] }, WITH_KEY);
	expect(await listDocumentPaths(target)).toEqual(["Garden/Receipt"]);
	expect(Math.min(...archive.readRanges.map(({ offset }) => offset))).toBeGreaterThan(
		10 * SEGMENT_BYTES,
	);
});
