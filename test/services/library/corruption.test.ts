import { statSync } from "node:fs";
import Database from "better-sqlite3";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { LibraryMaintenance } from "@/services/library/LibraryMaintenance";
import { createCoreDevice } from "../../support/devices/core";
import {
	addDocument,
	assertFilesMatchRows,
	getLocation,
	openContext,
	readTables,
} from "../../support/library";
import { createTestDevice, openTestContext } from "../testContext";
import {
	cloneDevice,
	DATABASE_PAGE_BYTES,
	DATABASE_PATH,
	launchLibrary,
	listDocumentPaths,
	listPageSequences,
	readSortedTables,
	rebuildLibrary,
	resolvePath,
	zeroBytes,
} from "./support";

const LOG_PATH = `${DATABASE_PATH}-wal`;
const SECTOR_BYTES = 512;

describe("a zeroed sector of the write-ahead log", () => {
	const getLogSize = ({ device }) => statSync(resolvePath(device, LOG_PATH)).size;

	function launchWithDamagedLog({ device }, offset) {
		const damagedDevice = cloneDevice(device);
		zeroBytes(damagedDevice, LOG_PATH, offset, SECTOR_BYTES);
		return launchLibrary(damagedDevice);
	}

	test("deletes no page, whichever commit of a save it hits", async () => {
		const context = await openTestContext();
		const startOffset = getLogSize(context);
		await addDocument(context, "Lease", { pageCount: 2 });
		const endOffset = getLogSize(context);
		await addDocument(context, "Will", { pageCount: 3 });
		const expectedSequences = await listPageSequences(context);

		for (let offset = startOffset; offset < endOffset; offset += 3 * DATABASE_PAGE_BYTES) {
			const relaunched = await launchWithDamagedLog(context, offset);
			expect(await listPageSequences(relaunched)).toEqual(expectedSequences);
			await assertFilesMatchRows(relaunched);
		}
	});

	test("costs no name after the checkpoint that follows a change", async () => {
		const callbacks = [];
		const context = await openContext({
			...createTestDevice(),
			startTimer: (callback) => callbacks.push(callback),
		});
		await new LibraryMaintenance(context).cleanUpAfterLaunch();
		const offset = getLogSize(context);
		await addDocument(context, "Lease");
		for (const callback of callbacks.splice(0)) callback();
		await assertFilesMatchRows(context);
		expect(await listDocumentPaths(await launchWithDamagedLog(context, offset))).toEqual([
			"Business//Lease:1",
		]);
	});

	test("does not bring back a document whose deletion it hides", async () => {
		const context = await openTestContext();
		await addDocument(context, "Lease");
		const { id } = await addDocument(context, "Bill");
		const offset = getLogSize(context);
		await context.library.documents.deleteDocuments([id]);
		await assertFilesMatchRows(context);
		expect(await listDocumentPaths(await launchWithDamagedLog(context, offset))).toEqual([
			"Business//Lease:1",
		]);
	});

	test("deletes no page of a document whose undo it hides", async () => {
		const context = await openTestContext();
		const { id } = await addDocument(context, "Lease");
		const handle = await context.library.documents.deleteDocuments([id]);
		const offset = getLogSize(context);
		await handle.undo();
		expect(await listPageSequences(await launchWithDamagedLog(context, offset))).toEqual(
			await listPageSequences(context),
		);
	});

	test("deletes no page of a library whose restore it hides", async () => {
		const context = await openTestContext();
		const tables = await readTables(context);
		let offset = 0;
		await context.library.snapshots.replaceLibrary(async () => {
			offset = getLogSize(context);
			return tables;
		});
		await addDocument(context, "Lease");
		await context.library.files.waitForDeletions();
		expect(await listPageSequences(await launchWithDamagedLog(context, offset))).toEqual(
			await listPageSequences(context),
		);
	});
});

describe("a zeroed page of the database", () => {
	const DOCUMENT_COUNT = 20;
	const device = createCoreDevice({ skipFsync: true });
	const original = {};

	beforeAll(async () => {
		const context = await openContext(device);
		// Long names spread the documents over several pages.
		for (let index = 0; index < DOCUMENT_COUNT; index++) {
			await addDocument(context, `${"Receipt ".repeat(9)}${index}`, {
				path: "Pets/Vet",
				pageCount: index % 10 ? 1 : 3,
			});
		}
		await getLocation(context, "Garden/Empty");
		original.tables = await readSortedTables(context);
		original.documentPaths = await listDocumentPaths(context);
		original.sequences = await listPageSequences(context);
		await context.library.close();
		const database = new Database(resolvePath(device, DATABASE_PATH));
		original.pages = database.prepare("SELECT name, pageno, pagetype, ncell FROM dbstat").all();
		database.close();
	});
	afterAll(() => device.dispose());

	function zeroPage({ pageno }) {
		const damagedDevice = cloneDevice(device);
		zeroBytes(
			damagedDevice,
			DATABASE_PATH,
			(pageno - 1) * DATABASE_PAGE_BYTES,
			DATABASE_PAGE_BYTES,
		);
		return damagedDevice;
	}

	function listLeaves(table) {
		return original.pages.filter(({ name, pagetype }) => name === table && pagetype === "leaf");
	}

	test("is detected at launch, and recovery keeps each document's pages in order", async () => {
		for (const page of original.pages) {
			const damagedDevice = zeroPage(page);
			await expect(launchLibrary(damagedDevice), page.name).rejects.toMatchObject({
				code: "library.errors.databaseUnavailable",
			});
			damagedDevice.closeDatabases();
			expect(await listPageSequences(await rebuildLibrary(damagedDevice)), page.name).toEqual(
				original.sequences,
			);
		}
	});

	test("is detected in a database that is too large for a full check", async () => {
		const damagedDevice = zeroPage(listLeaves("documentsBySortKey")[0]);
		const database = new Database(resolvePath(damagedDevice, DATABASE_PATH));
		database.exec("CREATE TABLE padding AS SELECT zeroblob(9e6)").close();
		await expect(launchLibrary(damagedDevice)).rejects.toThrow("The database is corrupt");
	});

	test("in an index costs no row", async () => {
		const recovered = await rebuildLibrary(zeroPage(listLeaves("documentsByNameKey")[0]));
		expect(await readSortedTables(recovered)).toEqual(original.tables);
		await assertFilesMatchRows(recovered);
	});

	test.each([0, 1, -1])("at leaf %i of the documents costs only the names on it", async (index) => {
		const page = listLeaves("documents").at(index);
		const { result } = await rebuildLibrary(zeroPage(page));
		expect(result).toEqual({ documentCount: DOCUMENT_COUNT, unfiledCount: page.ncell });
	});

	test.each([
		["categories", "Other/Vet/"],
		["folders", "Pets//"],
		["pages", "Pets/Vet/"],
		["files", "Pets/Vet/"],
	])("in the table %s leaves each document with its name in %s", async (table, location) => {
		const recovered = await rebuildLibrary(zeroPage(listLeaves(table)[0]));
		expect(await listDocumentPaths(recovered)).toEqual(
			original.documentPaths.map((path) => path.replace("Pets/Vet/", location)),
		);
		await assertFilesMatchRows(recovered);
	});
});
