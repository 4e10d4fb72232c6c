import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { compareBackup, restoreBackup } from "@/services/backup/archive";
import { addDocument, createContent, createNewDocument, getLocation } from "../../support/library";
import { openTestContext } from "../testContext";
import { ADD_MISSING, createArchive, damagePage, listDocumentPaths } from "./chains";
import { addSampleDocuments, readVerifiedTables } from "./support";

async function setUpBackup() {
	const context = await openTestContext();
	const documents = await addSampleDocuments(context);
	await getLocation(context, "Medical/Referrals");
	return { context, ...context, ...documents, sources: [await createArchive(context)] };
}

describe("adding missing documents", () => {
	test("brings back a deleted document with its rows and files", async () => {
		const { context, library, lease, sources } = await setUpBackup();
		const tablesBefore = await readVerifiedTables(context);
		await library.documents.deleteDocuments([lease.id]);
		await readVerifiedTables(context);
		expect(await restoreBackup(context, sources, ADD_MISSING)).toMatchObject({ restoredCount: 1 });
		expect(await readVerifiedTables(context)).toEqual(tablesBefore);
	});

	test("keeps newer documents, names and locations", async () => {
		const { context, library, lease, receipt, sources } = await setUpBackup();
		await addDocument(context, "Will");
		await library.documents.renameDocument(receipt.id, "Spade");
		await library.documents.deleteDocuments([lease.id]);
		await restoreBackup(context, sources, ADD_MISSING);
		expect(await listDocumentPaths(context)).toEqual([
			"Business/Will",
			"Financial/Housing/Lease",
			"Garden/Spade",
		]);
	});

	test("matches a predefined category by key, and other locations by name", async () => {
		const { sources } = await setUpBackup();
		const target = await openTestContext();
		const { categoryId } = await getLocation(target, "Financial/HOUSING");
		await target.library.categories.updateCategory(categoryId, { name: "Money", icon: "star" });
		await getLocation(target, "Financial");
		await getLocation(target, "garden");
		await restoreBackup(target, sources, ADD_MISSING);
		expect(await listDocumentPaths(target)).toEqual(["Money/HOUSING/Lease", "garden/Receipt"]);
	});

	test("matches a renamed folder by id before another by name", async () => {
		const { context, library, lease, sources } = await setUpBackup();
		await library.folders.renameFolder(
			{ id: lease.folderId, categoryId: lease.categoryId },
			"Home",
		);
		await getLocation(context, "Financial/Housing");
		await library.documents.deleteDocuments([lease.id]);
		await restoreBackup(context, sources, ADD_MISSING);
		expect(await listDocumentPaths(context)).toContain("Financial/Home/Lease");
	});

	test("gives a new phone the empty folders too", async () => {
		const target = await openTestContext();
		await restoreBackup(target, (await setUpBackup()).sources, ADD_MISSING);
		const folders = await target.library.folders.listFolders();
		expect(folders.map(({ name }) => name).sort()).toEqual(["Housing", "Referrals"]);
	});

	test("numbers a document whose name another document has taken", async () => {
		const target = await openTestContext();
		await addDocument(target, "Receipt", { path: "Garden" });
		await restoreBackup(target, (await setUpBackup()).sources, ADD_MISSING);
		expect(await listDocumentPaths(target)).toEqual([
			"Financial/Housing/Lease",
			"Garden/Receipt",
			"Garden/Receipt (2)",
		]);
	});

	test("keeps both versions of a document whose pages differ", async () => {
		const { context, library, lease, sources } = await setUpBackup();
		const pages = [{ pageId: lease.pages[0].id }];
		await library.writer.replacePages(lease.id, { pages, thumbnailSourcePath: null });
		await restoreBackup(context, sources, ADD_MISSING);
		const { documents } = await readVerifiedTables(context);
		expect(documents.map(({ name, pageCount }) => `${name}: ${pageCount}`).sort()).toEqual([
			"Lease (2): 3",
			"Lease: 1",
			"Receipt: 1",
		]);
	});

	test.each([
		["is missing", ({ device }, path) => device.fileSystem.deleteFile(path)],
		[
			"failed the check of a later backup",
			(context, path) =>
				context.device.fileSystem
					.writeFile(path, new Uint8Array(1000))
					.then(() => createArchive(context)),
		],
	])("brings back, once, a document whose page %s on the phone", async (_title, damageFile) => {
		const { context, lease, sources } = await setUpBackup();
		await damageFile(context, lease.pages[1].filePath);
		expect((await compareBackup(context, sources)).different).toMatchObject([{ kind: "damage" }]);
		expect(await restoreBackup(context, sources, ADD_MISSING)).toMatchObject({ restoredCount: 1 });
		expect(await restoreBackup(context, sources, ADD_MISSING)).toMatchObject({ restoredCount: 0 });
	});

	test("a second run changes neither the rows nor the revision", async () => {
		const { context, library, lease, receipt, sources } = await setUpBackup();
		await library.writer.replacePages(lease.id, await createContent(context));
		await library.documents.deleteDocuments([receipt.id]);
		await restoreBackup(context, sources, ADD_MISSING);
		const copy = (await readVerifiedTables(context)).documents.find(
			({ name }) => name === "Lease (2)",
		);
		await library.documents.renameDocument(copy.id, "First lease");
		const snapshot = await library.snapshots.readSnapshot();
		expect(await restoreBackup(context, sources, ADD_MISSING)).toMatchObject({ restoredCount: 0 });
		expect(await library.snapshots.readSnapshot()).toEqual(snapshot);
	});

	test.each([
		["Passport", 0],
		["Will", 1],
	])(
		"beside an unrelated document %s with the same pages, adds %d",
		async (name, restoredCount) => {
			const context = await openTestContext();
			const passport = await createNewDocument(context, "Passport");
			await context.library.writer.addDocument(passport);
			const sources = [await createArchive(context)];
			await context.library.documents.deleteDocuments([passport.id]);
			await context.library.writer.addDocument({ ...passport, id: randomUUID(), name });
			expect(await restoreBackup(context, sources, ADD_MISSING)).toMatchObject({ restoredCount });
		},
	);

	test("a deletion that is undone afterwards leaves one intact document", async () => {
		const { context, library, lease, sources } = await setUpBackup();
		const deletion = await library.documents.deleteDocuments([lease.id]);
		await restoreBackup(context, sources, ADD_MISSING);
		await deletion.undo();
		expect(await listDocumentPaths(context)).toEqual(["Financial/Housing/Lease", "Garden/Receipt"]);
	});

	test("adds nothing when a needed page of the full archive is damaged", async () => {
		const { context, receipt, sources } = await setUpBackup();
		await damagePage(context, sources[0], receipt);
		const target = await openTestContext();
		const tablesBefore = await readVerifiedTables(target);
		await expect(restoreBackup(target, sources, ADD_MISSING)).rejects.toMatchObject({
			code: "archive.errors.damaged",
		});
		expect(await readVerifiedTables(target)).toEqual(tablesBefore);
	});
});

describe("choosing documents", () => {
	test("adds only them and their locations", async () => {
		const { receipt, sources } = await setUpBackup();
		const target = await openTestContext();
		await restoreBackup(target, sources, { mode: "add", documentIds: [receipt.id] });
		expect(await listDocumentPaths(target)).toEqual(["Garden/Receipt"]);
		expect(await target.library.folders.listFolders()).toEqual([]);
	});

	test("downloads only their files", async () => {
		const { receipt, sources } = await setUpBackup();
		let downloadedBytes = 0;
		async function prefetch(ranges) {
			for (const { length } of ranges) downloadedBytes += length;
		}
		const request = { mode: "add", documentIds: [receipt.id] } as const;
		await restoreBackup(await openTestContext(), [{ ...sources[0], prefetch }], request);
		expect(downloadedBytes).toBeGreaterThan(receipt.sizeBytes);
		expect(downloadedBytes).toBeLessThan(1.5 * receipt.sizeBytes);
	});
});

test("a replacement is refused when the library has changed since the comparison", async () => {
	const { context, sources } = await setUpBackup();
	const { stateKey } = await compareBackup(context, sources);
	await addDocument(context, "Will");
	await expect(
		restoreBackup(context, sources, { mode: "replace", stateKey }),
	).rejects.toMatchObject({ code: "archive.errors.libraryChanged" });
	expect(await listDocumentPaths(context)).toContain("Business/Will");
});
