import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { constants, deflateRawSync } from "node:zlib";
import fc from "fast-check";
import { expect, test } from "vitest";
import { TaskMonitor } from "@/services/backup/archive/TaskMonitor";
import type { DirectoryEntry } from "@/services/backup/zip/centralDirectory";
import { ZipFile } from "@/services/backup/zip/ZipFile";
import { LOCAL_HEADER_BYTES, METHODS } from "@/services/backup/zip/zipFormat";
import { MEGABYTE } from "@/utils/limits";
import { createMemorySource } from "./chains";

function generateBytes(outputLength: number, seed = 0) {
	return createHash("shake256", { outputLength }).update(String(seed)).digest();
}

function openZip(bytes: Uint8Array) {
	return new ZipFile(createMemorySource(bytes), new TaskMonitor({}));
}

async function readEntry(zipFile: ZipFile, entry: DirectoryEntry) {
	const chunks: Uint8Array[] = [];
	await zipFile.readEntry(entry, async (chunk) => void chunks.push(chunk));
	return Buffer.concat(chunks);
}

function inflateBytes(compressed: Uint8Array, sizeBytes: number) {
	const zipFile = openZip(Buffer.concat([Buffer.alloc(LOCAL_HEADER_BYTES), compressed]));
	const entry = { name: "", offset: 0, crc32: 0, method: METHODS.deflate };
	return readEntry(zipFile, { ...entry, sizeBytes, compressedBytes: compressed.length });
}

test("inflates what zlib deflates, at any level and with any strategy", async () => {
	const runArbitrary = fc
		.tuple(fc.constantFrom(1, 3, 300, 20_000, 32_000, 70_000), fc.nat(80_000), fc.nat(3))
		.map(([period, length, seed]) => Buffer.alloc(length, generateBytes(period, seed)));
	const textArbitrary = fc.lorem({ maxCount: 500, size: "max" }).map((text) => Buffer.from(text));
	const property = fc.asyncProperty(
		fc.array(fc.oneof(runArbitrary, textArbitrary), { maxLength: 6 }),
		fc.record({ level: fc.nat(9), strategy: fc.nat(constants.Z_FIXED) }),
		async (parts, options) => {
			const content = Buffer.concat(parts);
			const output = await inflateBytes(deflateRawSync(content, options), content.length);
			expect(output.equals(content)).toBe(true);
		},
	);
	await fc.assert(property, { seed: 20270109, numRuns: 60 });
});

test("inflates an entry that takes several reads", async () => {
	const content = Buffer.from(generateBytes(1.2e6).toString("base64"));
	const output = await inflateBytes(deflateRawSync(content), content.length);
	expect(output.equals(content)).toBe(true);
});

test("inflates a Deflate64 entry of 7-Zip with distances over 32 KB", async () => {
	const zipFile = openZip(readFileSync("test/fixtures/deflate64.zip"));
	const [entry] = await zipFile.listEntries();
	const block = generateBytes(500);
	const content = Buffer.concat([block, Buffer.alloc(40_000), block, Buffer.alloc(60_000), block]);
	expect(entry.method).toBe(METHODS.deflate64);
	expect((await readEntry(zipFile, entry)).equals(content)).toBe(true);
});

test("refuses truncated compressed data", async () => {
	const compressed = deflateRawSync(generateBytes(2000).toString("hex"));
	await expect(inflateBytes(compressed.subarray(0, 1000), MEGABYTE)).rejects.toMatchObject({
		code: "archive.errors.damaged",
	});
});

test("arbitrary data fails only as damage", async () => {
	const property = fc.asyncProperty(fc.uint8Array({ maxLength: 200, size: "max" }), (bytes) =>
		inflateBytes(bytes, 1000).then(
			({ length }) => length <= 1000,
			({ code }) => code === "archive.errors.damaged",
		),
	);
	await fc.assert(property, { seed: 20270109, numRuns: 200 });
});
