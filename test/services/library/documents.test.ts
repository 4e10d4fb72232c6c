import { crc32 } from "node:zlib";
import { afterEach, describe, expect, test, vi } from "vitest";
import { MIN_FREE_BYTES } from "@/utils/limits";
import {
	addDocument,
	assertFilesMatchRows,
	createNewDocument,
	getLocation,
	readTables,
} from "../../support/library";
import { openTestContext } from "../testContext";

async function listNames(context, path: string, field = "name", direction = "ascending") {
	const location = await getLocation(context, path);
	const { documents } = await context.library.queries.listDocuments(
		location,
		{ field, direction },
		50,
	);
	return documents.map(({ name }) => name);
}

describe("addDocument", () => {
	test("stores a copy of each page, in order", async () => {
		const context = await openTestContext();
		const { readFile } = context.device.fileSystem;
		const newDocument = await createNewDocument(context, "Lease", { pageCount: 12 });
		await context.library.writer.addDocument(newDocument);
		const { pages } = await context.library.queries.getDocument(newDocument.id);
		expect(await Promise.all(pages.map((page) => readFile(page.filePath)))).toEqual(
			await Promise.all(newDocument.pages.map((page) => readFile(page.sourcePath))),
		);
	});

	test("writes nothing when less than 20 MB is free", async () => {
		const context = await openTestContext();
		context.device.fileSystem.getFreeBytes = async () => MIN_FREE_BYTES - 1;
		await expect(addDocument(context, "Lease")).rejects.toMatchObject({
			code: "library.errors.notEnoughStorage",
		});
		expect((await readTables(context)).documents).toEqual([]);
		await assertFilesMatchRows(context);
	});

	test("removes its copies when the target folder has been deleted", async () => {
		const context = await openTestContext();
		const newDocument = await createNewDocument(context, "Lease", { path: "Business/Office" });
		await context.library.folders.deleteFolder(newDocument.location.folderId);
		await expect(context.library.writer.addDocument(newDocument)).rejects.toMatchObject({
			code: "library.errors.locationNotFound",
		});
		await assertFilesMatchRows(context);
	});
});

describe("dates", () => {
	afterEach(() => vi.useRealTimers());

	async function addDecemberReceipt() {
		const context = await openTestContext();
		vi.setSystemTime(new Date("2026-12-31T23:59"));
		const receipt = await addDocument(context, "Receipt");
		vi.setSystemTime(new Date("2027-01-05T10:00"));
		const { id, createdAt, updatedAt, documentDate } = receipt;
		return { ...context, id, dates: { createdAt, updatedAt, documentDate } };
	}

	test("the document date defaults to the local day of the save", async () => {
		expect((await addDecemberReceipt()).dates.documentDate).toBe("2026-12-31");
	});

	test("renaming changes no date", async () => {
		const { library, id, dates } = await addDecemberReceipt();
		await library.documents.renameDocument(id, "Bakery");
		expect(await library.queries.getDocument(id)).toMatchObject({ ...dates, name: "Bakery" });
	});

	test("moving changes no date", async () => {
		const context = await addDecemberReceipt();
		const { library, id, dates } = context;
		const target = await getLocation(context, "Travel");
		await library.documents.moveDocuments([id], target);
		expect(await library.queries.getDocument(id)).toMatchObject({ ...dates, ...target });
	});

	test("setDocumentDate changes only the document date", async () => {
		const { library, id, dates } = await addDecemberReceipt();
		await library.documents.setDocumentDate(id, "1999-02-28");
		expect(await library.queries.getDocument(id)).toMatchObject({
			...dates,
			documentDate: "1999-02-28",
		});
	});

	test.each(["2027-02-29", "2027-1-5", ""])("setDocumentDate rejects '%s'", async (date) => {
		const { library, id } = await addDecemberReceipt();
		await expect(library.documents.setDocumentDate(id, date)).rejects.toThrow("Invalid date");
	});
});

describe("listDocuments", () => {
	test.each([
		["name", "ascending", ["Bill 2", "bill 010", "Écran", "Zoo"]],
		["name", "descending", ["Zoo", "Écran", "bill 010", "Bill 2"]],
		["date", "ascending", ["Zoo", "bill 010", "Écran", "Bill 2"]],
		["date", "descending", ["Bill 2", "Écran", "bill 010", "Zoo"]],
		["documentDate", "ascending", ["Écran", "Zoo", "bill 010", "Bill 2"]],
		["documentDate", "descending", ["Bill 2", "bill 010", "Zoo", "Écran"]],
	])("sorts by %s, %s", async (field, direction, expectedNames) => {
		const context = await openTestContext();
		for (const name of ["Zoo", "bill 010", "Écran", "Bill 2"]) {
			const documentDate = name === "Écran" ? "2001-09-30" : undefined;
			await context.library.writer.addDocument({
				...(await createNewDocument(context, name)),
				documentDate,
			});
		}
		expect(await listNames(context, "Business", field, direction)).toEqual(expectedNames);
	});
});

describe("moveDocuments", () => {
	test("renames only the documents whose name conflicts", async () => {
		const context = await openTestContext();
		const { documents, queries } = context.library;
		const target = await addDocument(context, "Lease", { path: "Financial/Housing" });
		const conflictingDocument = await addDocument(context, "Lease");
		const distinct = await addDocument(context, "Lease (2)");
		await documents.moveDocuments([conflictingDocument.id, distinct.id], target);
		expect((await queries.getDocument(conflictingDocument.id)).name).toBe("Lease (3)");
		expect((await queries.getDocument(distinct.id)).name).toBe("Lease (2)");
	});

	test("a move to the current location keeps the name", async () => {
		const context = await openTestContext();
		const document = await addDocument(context, "Lease");
		await context.library.documents.moveDocuments([document.id], document);
		expect(await listNames(context, "Business")).toEqual(["Lease"]);
	});
});

describe("fillMissingChecksums", () => {
	test("records the CRC-32 of a file that spans several slices", async () => {
		const context = await openTestContext();
		const { id } = await addDocument(context, "Lease", { pageBytes: 300_000 });
		await context.library.checksums.fillMissingChecksums(context.device.waitForIdle);
		const [file] = await context.library.queries.listStoredFiles(id);
		expect(file.crc32).toBe(crc32(await context.device.fileSystem.readFile(file.path)));
	});

	test("skips a missing file and records the others", async () => {
		const context = await openTestContext();
		const { id, pages } = await addDocument(context, "Lease", { pageCount: 2 });
		await context.device.fileSystem.deleteFile(pages[0].filePath);
		await context.library.checksums.fillMissingChecksums(context.device.waitForIdle);
		const files = await context.library.queries.listStoredFiles(id);
		expect(files.filter((file) => file.crc32 === null)).toMatchObject([
			{ path: pages[0].filePath },
		]);
	});
});
