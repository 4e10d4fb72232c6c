import { appendFileSync, truncateSync } from "node:fs";
import { join } from "node:path";
import { TextReader, Uint8ArrayWriter, ZipWriter } from "@zip.js/zip.js/lib/zip-core-native.js";
import fc from "fast-check";
import JSZip from "jszip";
import { expect, test } from "vitest";
import { MEGABYTE } from "@/utils/limits";
import { restoreArchive } from "../../support/archives";
import { openTestContext } from "../testContext";
import {
	ARCHIVE_PATH,
	compressWithJszip,
	createSampleArchive,
	getRestoreErrorCode,
	overrideFileSystem,
	readVerifiedTables,
	restoreOnNewDevice,
	storeArchive,
} from "./support";

/** Overwrites the CRC-32 and the uncompressed size in both zip headers of the entry `path`. */
function overwriteHeaders(bytes: Buffer, { path, crc32, sizeBytes }) {
	const localCrc32Offset = bytes.indexOf(path) - 16;
	const centralCrc32Offset = bytes.lastIndexOf(path) - 30;
	for (const offset of [localCrc32Offset, centralCrc32Offset]) {
		bytes.writeUInt32LE(crc32, offset);
		bytes.writeUInt32LE(sizeBytes, offset + 8);
	}
}

test.each([
	["an empty file", () => new Uint8Array()],
	["a PDF", () => Buffer.from("%PDF-1.7\n".repeat(100))],
	["an empty zip", () => compressWithJszip(new JSZip())],
	["a zip of photos", () => compressWithJszip(new JSZip().file("IMG_0001.jpg", "pixels"))],
	[
		"the zip of a browser extension",
		() => compressWithJszip(new JSZip().file("manifest.json", '{"manifest_version":3}')),
	],
])("refuses %s as not a backup", async (_title, createBytes) => {
	expect(await getRestoreErrorCode(await createBytes())).toBe("archive.errors.notABackup");
});

test.each([0.01, 0.5, 0.95, 0.9999])(
	"refuses an archive truncated to %d of its size",
	async (ratio) => {
		const { bytes } = await createSampleArchive();
		const truncatedBytes = bytes.slice(0, Math.floor(bytes.length * ratio));
		expect(await getRestoreErrorCode(truncatedBytes)).toBe("archive.errors.damaged");
	},
);

test("refuses an archive in which one bit of a page is altered", async () => {
	const { bytes, zip, manifest } = await createSampleArchive();
	const page = await zip.files[manifest.pages[2].filePath].async("nodebuffer");
	bytes[Buffer.from(bytes).indexOf(page) + 500] ^= 1;
	expect(await getRestoreErrorCode(bytes)).toBe("archive.errors.damaged");
});

test("refuses an archive in which one bit of a document name is altered", async () => {
	const { bytes } = await createSampleArchive();
	bytes[Buffer.from(bytes).lastIndexOf("Lease")] ^= 1;
	expect(await getRestoreErrorCode(bytes)).toBe("archive.errors.damaged");
});

test("any altered byte is either refused or without effect on the restored library", async () => {
	const { bytes, tables } = await createSampleArchive();
	const target = await restoreOnNewDevice(bytes);
	const centralDirectoryOffset = Buffer.from(bytes).lastIndexOf("omissions");
	const offsetArbitrary = fc.oneof(
		fc.nat(bytes.length - 1),
		fc.integer({ min: centralDirectoryOffset, max: bytes.length - 1 }),
	);
	const maskArbitrary = fc.integer({ min: 1, max: 255 });
	const property = fc.asyncProperty(offsetArbitrary, maskArbitrary, async (offset, mask) => {
		await storeArchive(target, bytes.with(offset, bytes[offset] ^ mask));
		await restoreArchive(target, ARCHIVE_PATH).catch((error) =>
			expect(error.code).toMatch(/^archive\.errors\.(damaged|notABackup|unsupported)$/),
		);
		expect(await readVerifiedTables(target)).toEqual(tables);
	});
	await fc.assert(property, { seed: 20270108, numRuns: 100 });
});

test("refuses an archive that lacks a page", async () => {
	const { zip, manifest } = await createSampleArchive();
	zip.remove(manifest.pages[0].filePath);
	expect(await getRestoreErrorCode(await compressWithJszip(zip))).toBe("archive.errors.damaged");
});

test("refuses an unlisted entry whose path leaves the directory", async () => {
	const { zip } = await createSampleArchive();
	zip.file("../../database/library-1.db", "content");
	expect(await getRestoreErrorCode(await compressWithJszip(zip))).toBe("archive.errors.damaged");
});

test("stops at an entry that inflates past its declared size", async () => {
	const { zip, manifest } = await createSampleArchive();
	const [file] = manifest.files;
	const bytes = await compressWithJszip(zip.file(file.path, new Uint8Array(20 * MEGABYTE)));
	overwriteHeaders(bytes, file);
	const target = await openTestContext();
	await storeArchive(target, bytes);
	let writtenBytes = 0;
	const countingTarget = overrideFileSystem(target, {
		async openWriter(path) {
			const writer = await target.device.fileSystem.openWriter(path);
			function write(chunk: Uint8Array) {
				writtenBytes += chunk.length;
				return writer.write(chunk);
			}
			return { write, close: () => writer.close() };
		},
	});

	await expect(restoreArchive(countingTarget, ARCHIVE_PATH)).rejects.toMatchObject({
		code: "archive.errors.damaged",
		message: "An entry inflates past its sizeBytes",
	});
	expect(writtenBytes).toBeLessThan(100_000);
});

test("refuses a manifest that declares more than 256 MB, without inflating it", async () => {
	const { zip } = await createSampleArchive();
	const bytes = await compressWithJszip(zip);
	overwriteHeaders(bytes, { path: "manifest.json", crc32: 0, sizeBytes: 257 * MEGABYTE });
	await expect(restoreOnNewDevice(bytes)).rejects.toThrow("MAX_MANIFEST_BYTES");
});

test("refuses a central directory that declares more than 128 MB, without reading it", async () => {
	const endRecord = await compressWithJszip(new JSZip());
	const directorySizeOffset = 12;
	endRecord.writeUInt32LE(129 * MEGABYTE, directorySizeOffset);
	const target = await openTestContext();
	await storeArchive(target, Buffer.from("PK"));
	const sparseFilePath = join(target.device.rootDirectory, ARCHIVE_PATH);
	truncateSync(sparseFilePath, 129 * MEGABYTE);
	appendFileSync(sparseFilePath, endRecord);
	await expect(restoreArchive(target, ARCHIVE_PATH)).rejects.toThrow("MAX_READ_BYTES");
});

test("refuses a password-protected zip as unsupported", async () => {
	const writer = new ZipWriter(new Uint8ArrayWriter(), { password: "secret" });
	await writer.add("manifest.json", new TextReader("{}"));
	expect(await getRestoreErrorCode(await writer.close())).toBe("archive.errors.unsupported");
});
