import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { crc32, deflateRawSync } from "node:zlib";
import fc from "fast-check";
import JSZip from "jszip";
import { describe, expect, test, vi } from "vitest";
import { SlicedJsonParser } from "@/services/backup/archive/SlicedJsonParser";
import { TaskMonitor } from "@/services/backup/archive/TaskMonitor";
import { createInflater } from "@/services/backup/zip/createInflater";
import { ZipFile } from "@/services/backup/zip/ZipFile";
import { ZipWriter } from "@/services/backup/zip/ZipWriter";
import { updateCrc32 } from "@/utils/updateCrc32";
import { createMemorySource } from "./chains";

test("updateCrc32 agrees with zlib, wherever the bytes are split", () => {
	const property = fc.property(
		fc.uint8Array({ maxLength: 300, size: "max" }),
		fc.nat(300),
		(bytes, index) => {
			const firstCrc32 = updateCrc32(bytes.subarray(0, index));
			expect(updateCrc32(bytes.subarray(index), firstCrc32)).toBe(crc32(bytes));
		},
	);
	fc.assert(property, { seed: 20270109, numRuns: 300 });
});

describe("SlicedJsonParser", () => {
	const NAMES = ['},{"id":"', "},{", "\\", '"}]}', "🧾"];
	const rows = Array.from({ length: 6000 }, (_value, id) => ({
		id,
		name: NAMES[id % 5],
		note: "x",
	}));

	function parseInSlices(text: string, chunkLength = 1000) {
		const parser = new SlicedJsonParser();
		for (let offset = 0; offset < text.length; offset += chunkLength) {
			parser.appendText(text.slice(offset, offset + chunkLength));
		}
		return parser.getResult();
	}

	test.each([37, 1000, 100_000])(
		"equals JSON.parse with chunks of %d characters",
		(chunkLength) => {
			const value = { version: 1, first: rows, empty: [], ids: ["a"], second: rows, last: null };
			expect(JSON.stringify(parseInSlices(JSON.stringify(value), chunkLength))).toBe(
				JSON.stringify(value),
			);
		},
	);

	test("never parses a large table in one call", () => {
		const parse = vi.spyOn(JSON, "parse");
		parseInSlices(JSON.stringify({ first: rows, second: rows }));
		const lengths = parse.mock.calls.map(([text]) => text.length);
		parse.mockRestore();
		expect(Math.max(...lengths)).toBeLessThan(70_000);
	});

	test("accepts tables at any depth", () => {
		const text = JSON.stringify({ first: rows, nested: { second: rows } });
		expect(JSON.stringify(parseInSlices(text))).toBe(text);
	});

	test("refuses truncated text", () => {
		expect(() => parseInSlices(JSON.stringify({ rows }).slice(0, -2))).toThrow(SyntaxError);
	});
});

describe("ZipWriter", () => {
	test("an entry past 4 GB is readable", async () => {
		const gapBytes = 5 * 2 ** 30;
		const chunks: Uint8Array[] = [];
		const writer = new ZipWriter(async (chunk) => void chunks.push(chunk));
		writer.sizeBytes = gapBytes;
		await writer.startEntry({ name: "last.txt", sizeBytes: 4, crc32: crc32("last") });
		await writer.writeBytes(Buffer.from("last"));
		await writer.close();
		const tail = Buffer.concat([Buffer.alloc(100_000), ...chunks]);
		async function readRange(offset: number, length: number) {
			const start = offset - (writer.sizeBytes - tail.length);
			return new Uint8Array(start < 0 ? length : tail.subarray(start, start + length));
		}
		const zipFile = new ZipFile(
			{ id: "", sizeBytes: writer.sizeBytes, readRange },
			new TaskMonitor({}),
		);
		const contents: string[] = [];
		for (const entry of await zipFile.listEntries()) {
			await zipFile.readEntry(
				entry,
				async (chunk) => void contents.push(Buffer.from(chunk).toString()),
			);
		}
		expect(contents).toEqual(["last"]);
	});

	test("jszip counts more than 65,535 entries", async () => {
		const chunks: Uint8Array[] = [];
		const writer = new ZipWriter(async (chunk) => void chunks.push(chunk));
		for (let index = 0; index < 65_540; index++) {
			await writer.startEntry({ name: `entry${index}`, sizeBytes: 0, crc32: 0 });
		}
		await writer.close();
		expect(Object.keys((await JSZip.loadAsync(Buffer.concat(chunks))).files)).toHaveLength(65_540);
	});
});

test("ZipFile reads a Deflate64 entry with distances over 32 KB", async () => {
	const source = createMemorySource(readFileSync("test/fixtures/deflate64.zip"));
	const zipFile = new ZipFile(source, new TaskMonitor({}));
	const [entry] = await zipFile.listEntries();
	const chunks: Uint8Array[] = [];
	await zipFile.readEntry(entry, async (chunk) => void chunks.push(chunk));

	const block = createHash("shake256", { outputLength: 500 }).update("0").digest();
	const expected = Buffer.concat([block, Buffer.alloc(40_000), block, Buffer.alloc(60_000), block]);
	expect(Buffer.concat(chunks).equals(expected)).toBe(true);
});

test("createInflater reads what zlib deflates, at any level and in chunks of any size", async () => {
	const runArbitrary = fc
		.tuple(fc.constantFrom(1, 300, 32_000, 70_000), fc.nat(80_000))
		.map(([outputLength, length]) =>
			Buffer.alloc(length, createHash("shake256", { outputLength }).digest()),
		);
	const property = fc.asyncProperty(
		fc.array(runArbitrary, { maxLength: 4 }),
		fc.nat(9),
		fc.integer({ min: 100, max: 20_000 }),
		async (runs, level, chunkBytes) => {
			const content = Buffer.concat(runs);
			const deflated = deflateRawSync(content, { level });
			const chunks: Uint8Array[] = [];
			const inflateChunk = createInflater(content.length, async (chunk) => void chunks.push(chunk));
			for (let offset = 0; offset < deflated.length; offset += chunkBytes) {
				await inflateChunk(deflated.subarray(offset, offset + chunkBytes));
			}
			expect(Buffer.concat(chunks).equals(content)).toBe(true);
		},
	);
	await fc.assert(property, { seed: 1, numRuns: 200 });
});
