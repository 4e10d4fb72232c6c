import "@/i18n";
import { closeSync, openSync, writeSync } from "node:fs";
import path from "node:path";
import { LibraryMaintenance } from "@/services/library/LibraryMaintenance";
import { createSynchronousDevice } from "../../support/devices/core";
import { copyStoredState } from "../../support/faults";
import { createContext, openContext, readTables } from "../../support/library";
import { createTestDevice } from "../testContext";

export const DATABASE_PATH = "data/database/library-1.db";
export const DATABASE_PAGE_BYTES = 4096;

export function resolvePath(device, relativePath) {
	return path.join(device.rootDirectory, relativePath);
}

/** A copy of `device` whose open databases were not closed, as after a kill. */
export function cloneDevice(device) {
	return copyStoredState(device, createTestDevice(createSynchronousDevice()));
}

export function zeroBytes(device, relativePath, offset, length) {
	const descriptor = openSync(resolvePath(device, relativePath), "r+");
	writeSync(descriptor, Buffer.alloc(length), 0, length, offset);
	closeSync(descriptor);
}

/** Opens the library and runs its cleanup after launch. */
export async function launchLibrary(device) {
	const context = await openContext({ ...device, startTimer() {} });
	await new LibraryMaintenance(context).cleanUpAfterLaunch();
	await context.library.files.waitForDeletions();
	return context;
}

/** Does what "Recover my documents" does. */
export async function rebuildLibrary(device) {
	const context = createContext(device);
	await context.library.openNewGeneration();
	return { ...context, result: await context.library.recovery.rebuildLibrary() };
}

/** Returns all rows, in an order that does not depend on when they were inserted. */
export async function readSortedTables(context) {
	const getKey = (row) => row.id ?? row.path;
	return Object.fromEntries(
		Object.entries(await readTables(context)).map(([table, rows]) => [
			table,
			rows.toSorted((left, right) => getKey(left).localeCompare(getKey(right))),
		]),
	);
}

/** Returns "category/folder/name:pageCount" for each document. */
export async function listDocumentPaths(context) {
	const { categories, folders, documents, pages } = await readTables(context);
	const names = new Map([...categories, ...folders].map(({ id, name }) => [id, name]));
	return documents
		.map(({ id, categoryId, folderId, name }) => {
			const pageCount = pages.filter((page) => page.documentId === id).length;
			return `${names.get(categoryId)}/${names.get(folderId) ?? ""}/${name}:${pageCount}`;
		})
		.sort();
}

/** Returns the page file names of each document, in page order. */
export async function listPageSequences(context) {
	const { documents, pages } = await readTables(context);
	const orderedPages = pages.toSorted((left, right) => left.index - right.index);
	return documents
		.map(({ id }) =>
			orderedPages.filter((page) => page.documentId === id).map((page) => page.filePath),
		)
		.sort();
}
