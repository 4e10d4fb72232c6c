import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import type { CoreDevice } from "@/device/core/types";
import { library as english } from "@/i18n/en/library";
import { Library } from "@/services/library/Library";
import { LIBRARIES_DIRECTORY } from "@/services/library/paths";
import type { NewPage } from "@/services/library/types";
import { createPreferencesStore } from "@/services/preferencesStore";
import type { ServiceContext } from "@/services/types";
import { resolveLocation } from "../../dev/seed/addNamedDocuments";

type Context = ServiceContext<CoreDevice>;

/** Creates the context with a closed library. A second call on one device simulates a relaunch. */
export function createContext<Device extends CoreDevice>(device: Device) {
	const library = new Library(device, (key) => english.predefined[key]);
	const reportedErrors: unknown[] = [];
	return {
		device,
		library,
		preferences: createPreferencesStore(device.keyValueStore),
		reportedErrors,
		reportError: (error: unknown) => void reportedErrors.push(error),
	};
}

export async function openContext<Device extends CoreDevice>(device: Device) {
	const context = createContext(device);
	await context.library.open();
	return context;
}

/** Resolves "Category" or "Category/Folder", and creates whatever does not exist. */
export function getLocation({ library }: Context, path: string) {
	return resolveLocation(library, path.split("/"));
}

/** Writes source files of random bytes to the cache. */
export async function createContent({ device }: Context, pageCount = 1, pageBytes = 1000) {
	async function writeSource(byteCount: number) {
		const sourcePath = `cache/sources/${randomUUID()}`;
		await device.fileSystem.writeFile(sourcePath, randomBytes(byteCount));
		return sourcePath;
	}
	await device.fileSystem.createDirectory("cache/sources");
	const pages: NewPage[] = [];
	for (let index = 0; index < pageCount; index++) {
		pages.push({
			sourcePath: await writeSource(pageBytes),
			mimeType: "image/jpeg",
			width: 1654,
			height: 2339,
		});
	}
	return { pages, thumbnailSourcePath: await writeSource(100) };
}

interface ScanOptions {
	/** "Category" or "Category/Folder". */
	path?: string;
	pageCount?: number;
	pageBytes?: number;
}

export async function createNewDocument(
	context: Context,
	name: string,
	{ path = "Business", pageCount = 1, pageBytes }: ScanOptions = {},
) {
	const location = await getLocation(context, path);
	const content = await createContent(context, pageCount, pageBytes);
	return {
		...content,
		id: randomUUID(),
		name,
		location,
		source: "scan",
		kind: "images",
		pageCount,
	} as const;
}

/** Saves a document whose pages are random bytes. */
export async function addDocument(context: Context, name: string, options?: ScanOptions) {
	const newDocument = await createNewDocument(context, name, options);
	await context.library.writer.addDocument(newDocument);
	const document = await context.library.queries.getDocument(newDocument.id);
	assert(document);
	return document;
}

export function readTables({ library }: Context) {
	return library.snapshots.runWithSnapshot(async ({ tables }) => tables);
}

/** Releases all retained files, then asserts that the files and their hashes match the rows. */
export async function assertFilesMatchRows({ library, device: { fileSystem } }: Context) {
	library.undoOffers.finalizeAll();
	await library.verifier.verifyRecentFiles(0);
	await library.files.waitForDeletions();
	const { tables, directory } = await library.snapshots.runWithSnapshot(
		async (snapshot) => snapshot,
	);
	const referencedPaths = [
		...tables.pages.map((page) => page.filePath),
		...tables.documents.flatMap((document) => document.thumbnailPath ?? []),
	].sort();

	assert.deepEqual(tables.files.map((file) => file.path).sort(), referencedPaths);
	assert.deepEqual((await fileSystem.listDirectory(directory)).sort(), referencedPaths);
	assert.equal((await fileSystem.listDirectory(LIBRARIES_DIRECTORY)).length, 1);
	for (const { path, sha256 } of tables.files) {
		assert.equal(await fileSystem.hashFile(`${directory}/${path}`, "sha256"), sha256);
	}
}

/** Opens the library again on `device`, sweeps it and asserts that its files match its rows. */
export async function reopenAndSweep<Device extends CoreDevice>(device: Device) {
	const context = await openContext(device);
	context.library.files.scheduleSweep();
	await assertFilesMatchRows(context);
	return context;
}
