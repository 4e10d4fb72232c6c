import { readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { expect, test } from "vitest";
import { addDocument, createContext, openContext } from "../../support/library";
import { openTestContext } from "../testContext";

async function createClosedLibrary() {
	const context = await openTestContext();
	const { pages } = await addDocument(context, "Lease", { pageBytes: 1000 });
	await context.library.close();
	const databasePath = path.join(context.device.rootDirectory, "data/database/library-1.db");
	return { device: context.device, databasePath, pagePath: pages[0].filePath };
}

test("a database from a newer release is rejected and not modified", async () => {
	const { device, databasePath } = await createClosedLibrary();
	new Database(databasePath).exec("PRAGMA user_version = 999").close();
	const originalBytes = readFileSync(databasePath);
	await expect(openContext(device)).rejects.toMatchObject({
		code: "library.errors.databaseTooNew",
	});
	expect(readFileSync(databasePath).equals(originalBytes)).toBe(true);
});

test("a corrupt database is rejected and not modified", async () => {
	const { device, databasePath } = await createClosedLibrary();
	writeFileSync(databasePath, "not a database");
	await expect(openContext(device)).rejects.toMatchObject({
		code: "library.errors.databaseUnavailable",
	});
	expect(readFileSync(databasePath, "utf8")).toBe("not a database");
});

test("a missing database is an error while page files exist", async () => {
	const { device, databasePath } = await createClosedLibrary();
	rmSync(databasePath);
	await expect(openContext(device)).rejects.toMatchObject({
		code: "library.errors.databaseUnavailable",
	});
});

test("the latest generation opens after a loss of the settings", async () => {
	const { device } = await createClosedLibrary();
	const context = createContext(device);
	await context.library.openNewGeneration();
	const { id } = await addDocument(context, "Passport");
	await context.library.close();
	device.keyValueStore.remove("databaseGeneration");

	const { library } = await openContext(device);
	expect(await library.queries.getDocument(id)).toMatchObject({ name: "Passport" });
});

test("deleteAllData deletes every generation", async () => {
	const { device } = await createClosedLibrary();
	const { library } = createContext(device);
	await library.openNewGeneration();
	await library.deleteAllData();
	expect(await device.fileSystem.listDirectory("data/database")).toEqual([]);
	expect(await library.hasStoredData()).toBe(false);
});
