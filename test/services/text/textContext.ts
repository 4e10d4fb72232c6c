import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { onTestFinished, vi } from "vitest";
import { layOutText } from "../../../dev/seed/generateText";
import { createNodeDevice } from "../../support/devices";
import { createSynchronousDevice } from "../../support/devices/core";
import { getLocation } from "../../support/library";
import { launchApp } from "../lock/launchApp";
import { createTestDevice } from "../testContext";

/** A device on which a page file holds its text in place of a picture. */
export function createTextFileDevice() {
	const device = createNodeDevice(createTestDevice(createSynchronousDevice()));
	const { fileSystem } = device;
	return {
		...device,
		async convertImage({ sourcePath, targetPath }) {
			await fileSystem.copyFile(sourcePath, targetPath);
			return { width: 1, height: 1 };
		},
		recognizeText: vi.fn(async (filePath) =>
			layOutText(new TextDecoder().decode(await fileSystem.readFile(filePath))),
		),
	};
}

export async function launchTextApp(device = createTextFileDevice()) {
	const app = await launchApp(device);
	onTestFinished(() => app.text.stopForReset());
	await app.text.cleanUpAfterLaunch();
	return app;
}

export async function writeSource({ device }, content, mimeType = "image/jpeg") {
	const sourcePath = `cache/sources/${randomUUID()}`;
	await device.fileSystem.createDirectory("cache/sources");
	await device.fileSystem.writeFile(sourcePath, Buffer.from(content));
	return { path: sourcePath, sourcePath, mimeType, width: 100, height: 100 };
}

/** Saves "Category/Name" or "Category/Folder/Name" with a file for each of `contents`. */
export async function saveDocument(
	app,
	documentPath,
	contents,
	mimeType = "image/jpeg",
	pageCount = contents.length,
) {
	const id = randomUUID();
	await app.library.writer.addDocument({
		id,
		name: path.basename(documentPath),
		location: await getLocation(app, path.dirname(documentPath)),
		source: "import",
		kind: mimeType === "application/pdf" ? "pdf" : "images",
		pageCount,
		pages: await Promise.all(contents.map((content) => writeSource(app, content, mimeType))),
		thumbnailSourcePath: null,
	});
	return id;
}

export async function waitForText(app) {
	await app.library.files.waitForDeletions();
	await app.text.waitForBackgroundWork();
}

export async function saveAndRead(app, documentPath, ...contentArguments) {
	const id = await saveDocument(app, documentPath, ...contentArguments);
	await waitForText(app);
	return id;
}

export function searchText(app, text, { scope, limit = 50, canApproximate = true } = {}) {
	return app.search.searchText({ searchText: text, scope, canApproximate }, limit);
}

export async function findNames(app, text, options?) {
	const { textMatches } = await searchText(app, text, options);
	return textMatches.map(({ document }) => document.name);
}

/** The bytes of the database and its log, as Latin-1. */
export function readDatabaseFiles({ device }) {
	const directory = path.join(device.rootDirectory, "data/database");
	return readdirSync(directory)
		.map((name) => readFileSync(path.join(directory, name), "latin1"))
		.join();
}
