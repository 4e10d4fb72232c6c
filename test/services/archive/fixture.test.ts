import { readFileSync } from "node:fs";
import { PDFDocument } from "@cantoo/pdf-lib";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { restoreBackup } from "@/services/backup/archive";
import { parseRecoveryKey } from "@/services/backup/encryption/recoveryKey";
import { openTestContext } from "../testContext";
import { createMemorySource, listDocumentPaths, REPLACE } from "./chains";
import { readVerifiedTables, restoreOnNewDevice } from "./support";

// Release 1.0.0 wrote this archive. Never regenerate it: each later release must restore it.
const FIXTURE_PATH = "test/fixtures/archive-v1.zip";

async function restoreFixture() {
	const context = await restoreOnNewDevice(readFileSync(FIXTURE_PATH));
	return { ...context, tables: await readVerifiedTables(context) };
}

async function readRestoredPages(documentName: string) {
	const { library, device, tables } = await restoreFixture();
	const { id } = tables.documents.find(({ name }) => name === documentName);
	const { pages } = await library.queries.getDocument(id);
	return Promise.all(pages.map(({ filePath }) => device.fileSystem.readFile(filePath)));
}

describe("the version 1 archive", () => {
	test("restores each document to its location", async () => {
		const { categories, folders, documents } = (await restoreFixture()).tables;
		const names = new Map([...categories, ...folders].map(({ id, name }) => [id, name]));
		const rows = documents.map(({ name, categoryId, folderId, pageCount }) => [
			name,
			names.get(categoryId),
			names.get(folderId),
			pageCount,
		]);
		expect(rows.sort()).toEqual([
			["Lease", "Financial", "Housing", 2],
			["Reçu 1/2 🧾", "Garden", undefined, 1],
			["Transcript", "Études", undefined, 3],
		]);
	});

	test("restores an empty folder", async () => {
		const { folders } = (await restoreFixture()).tables;
		expect(folders.map(({ name }) => name)).toContain("Referrals");
	});

	test.each([
		["Lease", "jpeg"],
		["Reçu 1/2 🧾", "png"],
	])("restores %s as a %s image", async (name, format) => {
		const [bytes] = await readRestoredPages(name);
		expect(await sharp(bytes).metadata()).toMatchObject({ format, width: 210, height: 297 });
	});

	test("restores a readable PDF", async () => {
		const [bytes] = await readRestoredPages("Transcript");
		expect((await PDFDocument.load(bytes)).getPageCount()).toBe(3);
	});
});

// Release 2.0.0 wrote these two. Never regenerate them either.
test("the encrypted version 2 archives restore their documents and text", async () => {
	const context = await openTestContext();
	const sources = ["full", "changes"].map((kind) =>
		createMemorySource(readFileSync(`test/fixtures/archive-v2-${kind}.zip`)),
	);
	const recoveryKeys = [parseRecoveryKey("0L8S-QYFZ-XDZ9-2ENH-3ZV6-4W7V-M54Y-P9HQ")];
	await restoreBackup(context, sources, REPLACE, { recoveryKeys });
	expect(await listDocumentPaths(context)).toEqual(["Business/Lease", "Business/Will"]);
	expect(await context.library.texts.listHashes()).toHaveLength(1);
});
