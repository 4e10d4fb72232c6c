import fc from "fast-check";
import { expect, test } from "vitest";
import { compareBackup, restoreBackup, sortSources } from "@/services/backup/archive";
import { hasGaps } from "@/services/backup/restore/selectors";
import { addDocument, createContent, getLocation, readTables } from "../../support/library";
import { openTestContext } from "../testContext";
import {
	ADD_MISSING,
	createArchive,
	createMemorySource,
	damagePage,
	listDocumentPaths,
	REPLACE,
} from "./chains";
import { addSampleDocuments, loadWithJszip, readVerifiedTables } from "./support";

/** A full archive of the sample library, one archive that adds "Visa" and one that adds "Will". */
async function setUpChain() {
	const context = await openTestContext();
	await addSampleDocuments(context);
	const full = await createArchive(context);
	const visa = await addDocument(context, "Visa", { pageCount: 2 });
	const first = await createArchive(context, [full]);
	await addDocument(context, "Will");
	return { context, visa, full, first, second: await createArchive(context, [full, first]) };
}

async function restoreOnNewPhone(sources) {
	const target = await openTestContext();
	const result = await restoreBackup(target, sources, REPLACE);
	const names = (await listDocumentPaths(target)).map((path) => path.split("/").pop()).sort();
	return { target, result, names };
}

test("an archive of changes stores only the new files", async () => {
	const { zip, manifest } = await loadWithJszip((await setUpChain()).second.bytes);
	const willId = manifest.documents.find(({ name }) => name === "Will").id;
	const willFiles = manifest.files.filter(({ documentId }) => documentId === willId);
	expect(Object.keys(zip.files)).toEqual([...willFiles.map(({ path }) => path), "manifest.json"]);
});

test("its manifest has only the documents that differ from the full archive", async () => {
	const { manifest } = await loadWithJszip((await setUpChain()).second.bytes);
	expect(manifest).toMatchObject({
		schemaVersion: 2,
		documents: [{ name: "Visa" }, { name: "Will" }],
	});
});

const OPERATIONS = [
	(context) => addDocument(context, "Scan", { path: "Travel/Tickets" }),
	({ library }, { id }) => library.documents.deleteDocuments([id]),
	({ library }, { id }) => library.documents.renameDocument(id, "Scan"),
	({ library }, { id }) => library.documents.setDocumentDate(id, "2020-01-02"),
	({ library }, { folderId }) => folderId && library.folders.deleteFolder(folderId),
	async (context, { id }) => context.library.writer.replacePages(id, await createContent(context)),
	async (context, { id }) =>
		context.library.documents.moveDocuments([id], await getLocation(context, "Attic/Box")),
];

test("each archive of a chain restores the library of its time", async () => {
	const stepArbitrary = fc.tuple(fc.constantFrom(...OPERATIONS), fc.nat());
	const property = fc.asyncProperty(
		fc.array(stepArbitrary, { minLength: 5, maxLength: 5 }),
		async (steps) => {
			const [context, target] = [await openTestContext(), await openTestContext()];
			await addSampleDocuments(context);
			const chain = [await createArchive(context)];
			for (const [runOperation, index] of steps) {
				const { documents } = await readTables(context);
				await runOperation(
					context,
					documents[index % documents.length] ?? (await addDocument(context, "New")),
				);
				chain.push(await createArchive(context, chain));
				await restoreBackup(target, chain, REPLACE);
				expect(await readVerifiedTables(target)).toEqual(await readVerifiedTables(context));
			}
		},
	);
	await fc.assert(property, { seed: 20270109, numRuns: 6, endOnFailure: true });
});

test("a missing archive costs only its own files, which the restore names", async () => {
	const { full, second } = await setUpChain();
	const { result, names } = await restoreOnNewPhone([full, second]);
	expect(names).toEqual(["Lease", "Receipt", "Will"]);
	expect(result.omissions).toMatchObject([{ documentName: "Visa", isWholeDocument: true }]);
});

test("a replacement is refused when an archive was lost after the comparison", async () => {
	const { context, full, first, second } = await setUpChain();
	const { stateKey } = await compareBackup(context, [full, first, second]);
	const restore = restoreBackup(context, [full, second], { mode: "replace", stateKey });
	await expect(restore).rejects.toMatchObject({ code: "archive.errors.libraryChanged" });
});

test("an unreadable archive counts as missing, and is reported", async () => {
	const { full, first, second } = await setUpChain();
	first.bytes.fill(0, -100);
	const { result, names } = await restoreOnNewPhone([full, first, second]);
	expect(names).toEqual(["Lease", "Receipt", "Will"]);
	expect(result.damagedSourceIds).toEqual([first.id]);
});

test("a damaged page in an archive of changes costs only that page", async () => {
	const { context, visa, full, first, second } = await setUpChain();
	await damagePage(context, first, visa);
	const { result, names } = await restoreOnNewPhone([full, first, second]);
	expect(names).toEqual(["Lease", "Receipt", "Visa", "Will"]);
	expect(result).toMatchObject({
		omissions: [{ documentName: "Visa", omittedPageCount: 1, isWholeDocument: false }],
		damagedSourceIds: [first.id],
	});
});

test("a replacement keeps the phone's copy of a page that is damaged in the archive", async () => {
	const { context, visa, full, first, second } = await setUpChain();
	await damagePage(context, first, visa);
	const tablesBefore = await readVerifiedTables(context);
	await restoreBackup(context, [full, first, second], REPLACE);
	expect(await readVerifiedTables(context)).toEqual(tablesBefore);
});

test.each([1, 2])("adding twice from an archive with %d damaged pages adds once", async (count) => {
	const { context, visa, full, first } = await setUpChain();
	for (let index = 0; index < count; index++) await damagePage(context, first, visa, index);
	const target = await openTestContext();
	await restoreBackup(target, [full, first], ADD_MISSING);
	const tablesBefore = await readVerifiedTables(target);
	await restoreBackup(target, [full, first], ADD_MISSING);
	expect(await readVerifiedTables(target)).toEqual(tablesBefore);
});

test("the files of a damaged archive are read from the one that sent them again", async () => {
	const { context, visa, full, first, second } = await setUpChain();
	await damagePage(context, first, visa);
	const third = await createArchive(context, [full, second]);
	const { target } = await restoreOnNewPhone([full, first, second, third]);
	expect(await readVerifiedTables(target)).toEqual(await readVerifiedTables(context));
});

test("when the newest archive is unreadable, the previous time is restored", async () => {
	const { full, first, second } = await setUpChain();
	second.bytes[Buffer.from(second.bytes).lastIndexOf('"Will"')] ^= 1;
	const { result, names } = await restoreOnNewPhone([full, first, second]);
	expect(names).toEqual(["Lease", "Receipt", "Visa"]);
	expect(result).toMatchObject({ isEarlierPoint: true, createdAt: first.summary.createdAt });
});

test("changes are not applied to another full archive than their own", async () => {
	const { first, second } = await setUpChain();
	const { result, names } = await restoreOnNewPhone([(await setUpChain()).full, first, second]);
	expect(names).toEqual(["Visa", "Will"]);
	expect(result.isFullArchiveMissing).toBe(true);
});

test("picked archives are ordered by their time", async () => {
	const { context, full, first, second } = await setUpChain();
	expect(await sortSources(context.device, [first, second, full], {})).toEqual([
		full,
		first,
		second,
	]);
});

test("a picked archive that is truncated is reported as a gap", async () => {
	const { context, full, first, second } = await setUpChain();
	const truncated = createMemorySource(second.bytes.slice(0, -100));
	const sources = await sortSources(context.device, [truncated, full, first], {});
	const { result, names } = await restoreOnNewPhone(sources);
	expect(names).toEqual(["Lease", "Receipt", "Visa"]);
	expect(hasGaps(result)).toBe(true);
});
