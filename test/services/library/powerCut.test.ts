import { afterEach, expect, test, vi } from "vitest";
import { LibraryMaintenance } from "@/services/library/LibraryMaintenance";
import { VERIFICATION_DELAY_MS } from "@/services/library/PageVerifier";
import { SOURCES_DIRECTORY } from "@/services/library/paths";
import { runWithEachFault } from "../../support/faults";
import {
	addDocument,
	assertFilesMatchRows,
	createContent,
	createNewDocument,
	openContext,
} from "../../support/library";
import { createTestDevice, openTestContext } from "../testContext";
import { cloneDevice, launchLibrary, listPageSequences } from "./support";

afterEach(() => vi.useRealTimers());

/** Saves a one-page scan whose sources the library keeps. */
async function saveScan(context) {
	const { readFile } = context.device.fileSystem;
	const document = await createNewDocument(context, "Lease");
	const [page] = document.pages;
	[page.fallback] = (await createContent(context, 1, 4000)).pages;
	const [pageBytes, photoBytes] = [
		await readFile(page.sourcePath),
		await readFile(page.fallback.sourcePath),
	];
	await context.library.writer.addDocument(document, { adoptSources: true });
	const [{ filePath }] = (await context.library.queries.getDocument(document.id)).pages;
	const retainedPath = `${SOURCES_DIRECTORY}/${filePath.split("/").at(-1)}`;
	return { ...context, id: document.id, page, pageBytes, photoBytes, filePath, retainedPath };
}

async function readFirstPageAfterLaunch(device, id) {
	const context = await launchLibrary(device);
	await assertFilesMatchRows(context);
	return device.fileSystem.readFile(
		(await context.library.queries.getDocument(id)).pages[0].filePath,
	);
}

async function listSources({ library, device }) {
	await library.files.waitForDeletions();
	return device.fileSystem.listDirectory(SOURCES_DIRECTORY);
}

test.each([
	["empty", (fileSystem, path) => fileSystem.writeFile(path, new Uint8Array(0))],
	["filled with zeros", (fileSystem, path) => fileSystem.writeFile(path, new Uint8Array(1000))],
	["missing", (fileSystem, path) => fileSystem.deleteFile(path)],
])("a saved page that is %s is repaired from its source", async (_title, damageFile) => {
	const { device, id, filePath, pageBytes } = await saveScan(await openTestContext());
	await damageFile(device.fileSystem, filePath);
	expect(await readFirstPageAfterLaunch(cloneDevice(device), id)).toEqual(pageBytes);
});

test("a source whose move was lost is moved again before other services start", async () => {
	const { device, id, page, filePath, retainedPath, pageBytes } = await saveScan(
		await openTestContext(),
	);
	await device.fileSystem.deleteFile(filePath);
	await device.fileSystem.moveFile(retainedPath, page.sourcePath);
	const relaunched = await openContext({ ...cloneDevice(device), startTimer() {} });
	await new LibraryMaintenance(relaunched).start();
	await relaunched.device.fileSystem.deleteFile(page.sourcePath);
	expect(await readFirstPageAfterLaunch(cloneDevice(relaunched.device), id)).toEqual(pageBytes);
});

test("the fallback replaces a page whose source is damaged too", async () => {
	const { device, id, filePath, retainedPath, photoBytes } = await saveScan(
		await openTestContext(),
	);
	for (const path of [filePath, retainedPath])
		await device.fileSystem.writeFile(path, new Uint8Array(1));
	expect(await readFirstPageAfterLaunch(cloneDevice(device), id)).toEqual(photoBytes);
});

test("a copied page is repaired from its original, which was deleted since", async () => {
	const context = await openTestContext();
	const { library, device } = context;
	const original = await addDocument(context, "Lease");
	const pageBytes = await device.fileSystem.readFile(original.pages[0].filePath);
	const copy = {
		...(await createNewDocument(context, "Copy")),
		pages: [{ pageId: original.pages[0].id }],
	};
	await library.writer.addDocument(copy);
	(await library.documents.deleteDocuments([original.id])).finalize();
	await library.files.waitForDeletions();
	await device.fileSystem.deleteFile(
		(await library.queries.getDocument(copy.id)).pages[0].filePath,
	);
	expect(await readFirstPageAfterLaunch(cloneDevice(device), copy.id)).toEqual(pageBytes);
});

test("the originals of a combined PDF are recovered when it cannot be repaired", async () => {
	const context = await openTestContext();
	const { library, device } = context;
	const original = await addDocument(context, "Lease", { pageCount: 2 });
	const [originalSequence] = await listPageSequences(context);
	const combined = { ...(await createNewDocument(context, "Combined")), kind: "pdf" };
	combined.pages[0].mimeType = "application/pdf";
	const changes = { additions: [combined], deletedIds: [original.id] };
	(await library.writer.applyChanges(changes, { adoptSources: true })).finalize();
	await library.files.waitForDeletions();
	await device.fileSystem.deleteFile(
		(await library.queries.getDocument(combined.id)).pages[0].filePath,
	);
	await device.fileSystem.deleteDirectory(SOURCES_DIRECTORY);

	expect(await listPageSequences(await launchLibrary(cloneDevice(device)))).toContainEqual(
		originalSequence,
	);
});

test("a repair that is killed at any storage call completes at the next launch", async () => {
	const { device: template, id, filePath, pageBytes } = await saveScan(await openTestContext());
	await template.fileSystem.writeFile(filePath, new Uint8Array(1));
	await runWithEachFault("kill", {
		template,
		setUp: openContext,
		runOperation: ({ library }) => library.verifier.verifyRecentFiles(0),
		verify: async (device) => expect(await readFirstPageAfterLaunch(device, id)).toEqual(pageBytes),
	});
});

test.each([
	[VERIFICATION_DELAY_MS - 1, 3],
	[VERIFICATION_DELAY_MS, 0],
])("a launch %i ms after a save leaves %i sources", async (delayMs, expectedCount) => {
	vi.setSystemTime(Date.now());
	const { device } = await saveScan(await openTestContext());
	vi.setSystemTime(Date.now() + delayMs);
	expect(await listSources(await launchLibrary(cloneDevice(device)))).toHaveLength(expectedCount);
});

test("sources are released without a relaunch once the delay has passed", async () => {
	const callbacksByDelay = new Map();
	const startTimer = (callback, delayMs) => callbacksByDelay.set(delayMs, callback);
	const context = await openContext({ ...createTestDevice(), startTimer });
	await new LibraryMaintenance(context).cleanUpAfterLaunch();
	await saveScan(context);
	vi.setSystemTime(Date.now() + VERIFICATION_DELAY_MS);
	callbacksByDelay.get(VERIFICATION_DELAY_MS)();
	await expect.poll(() => listSources(context)).toEqual([]);
});

test("deleting a document deletes its sources", async () => {
	const context = await saveScan(await openTestContext());
	(await context.library.documents.deleteDocuments([context.id])).finalize();
	expect(await listSources(context)).toEqual([]);
});

test("storage used includes the sources", async () => {
	const { library } = await saveScan(await openTestContext());
	expect((await library.queries.getStorageUsage()).fileBytes).toBe(2 * 1100 + 4000);
});
