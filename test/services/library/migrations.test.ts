import { describe, expect, test } from "vitest";
import { MIGRATIONS } from "@/services/library/migrations";
import { prepareDatabase } from "@/services/library/prepareDatabase";
import { FAULT_MODES, runWithEachFault } from "../../support/faults";
import {
	addDocument,
	createContext,
	openContext,
	readTables,
	reopenAndSweep,
} from "../../support/library";
import { loadPhoneFixture, RELEASED_TABLES } from "../../support/releasedData";
import { createTestDevice, openTestContext } from "../testContext";
import {
	DATABASE_PAGE_BYTES,
	DATABASE_PATH,
	launchLibrary,
	listDocumentPaths,
	rebuildLibrary,
	zeroBytes,
} from "./support";

const COPY_NAME = "library-1.db.premigration";
const REBUILD_FOLDERS = `
	CREATE TABLE newFolders (id PRIMARY KEY, categoryId, name, nameKey, sortKey, createdAt, UNIQUE (categoryId, id));
	INSERT INTO newFolders SELECT * FROM folders;
	DROP TABLE folders;
	ALTER TABLE newFolders RENAME TO folders;`;

describe("a later migration", () => {
	async function createLibrary() {
		const context = await openTestContext();
		const lease = await addDocument(context, "Lease", { path: "Financial/Housing" });
		const runMigration = (step) =>
			context.library.database.runQuery((connection) =>
				prepareDatabase(connection, { async copyDatabase() {} }, [...MIGRATIONS, [step]]),
			);
		return { ...context, lease, runMigration };
	}

	test("rebuilds the folders table without deleting documents", async () => {
		const context = await createLibrary();
		await context.runMigration(REBUILD_FOLDERS);
		expect(await listDocumentPaths(context)).toEqual(["Financial/Housing/Lease:1"]);
	});

	test("leaves foreign keys on", async () => {
		const context = await createLibrary();
		await context.runMigration(REBUILD_FOLDERS);
		await context.library.folders.deleteFolder(context.lease.folderId);
		expect((await readTables(context)).pages).toEqual([]);
	});

	test("can be a function", async () => {
		const context = await createLibrary();
		await context.runMigration(async (connection) => {
			const [{ name }] = await connection.execute("SELECT name FROM documents");
			await connection.execute("UPDATE documents SET name = ?", [name.toUpperCase()]);
		});
		expect(await listDocumentPaths(context)).toEqual(["Financial/Housing/LEASE:1"]);
	});

	test.each([
		["DELETE FROM pages", "deleted 1 rows of pages"],
		["UPDATE folders SET id = 'other'", "broke a foreign key of documents"],
	])("is rolled back when it runs %s", async (statement, expectedMessage) => {
		const context = await createLibrary();
		await expect(context.runMigration(statement)).rejects.toThrow(expectedMessage);
		expect(await listDocumentPaths(context)).toEqual(["Financial/Housing/Lease:1"]);
	});
});

describe("the migration from release 1.0.0", () => {
	async function migrateFixture() {
		const context = await openContext(await loadPhoneFixture(createTestDevice()));
		const documentPaths = await listDocumentPaths(context);
		await context.library.close();
		return { device: context.device, documentPaths };
	}

	test.each(FAULT_MODES)("completes after a fault of mode %s at each storage call", (mode) =>
		runWithEachFault(mode, {
			setUp: async (device) => createContext(await loadPhoneFixture(device)),
			runOperation: ({ library }) => library.open(),
			async verify(device) {
				expect(await readTables(await reopenAndSweep(device))).toMatchObject(RELEASED_TABLES);
			},
		}),
	);

	test("keeps a copy of the database until the check after launch", async () => {
		const { device } = await migrateFixture();
		expect(await device.databaseStorage.listFileNames()).toContain(COPY_NAME);
		await launchLibrary(device);
		expect(await device.databaseStorage.listFileNames()).not.toContain(COPY_NAME);
	});

	test("is recovered from that copy when the migrated database is unreadable", async () => {
		const { device, documentPaths } = await migrateFixture();
		zeroBytes(device, DATABASE_PATH, 0, DATABASE_PAGE_BYTES);
		expect(await listDocumentPaths(await rebuildLibrary(device))).toEqual(documentPaths);
	});
});
