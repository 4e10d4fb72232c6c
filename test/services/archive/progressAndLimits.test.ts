import { sumSizes } from "@/utils/sumSizes";
import "@/i18n";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { writeArchive } from "@/services/backup/archive";
import { TaskMonitor } from "@/services/backup/archive/TaskMonitor";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { MEGABYTE } from "@/utils/limits";
import { restoreArchive } from "../../support/archives";
import { addDocument } from "../../support/library";
import { openTestContext } from "../testContext";
import { ARCHIVE_PATH, overrideFileSystem, readVerifiedTables } from "./support";

const NEW_ARCHIVE_PATH = "cache/backup/new.zip";

/** A library with one 3 MB page, an archive of it, and a category that the archive lacks. */
async function setUpLibrary() {
	const context = await openTestContext();
	await addDocument(context, "Thesis", { pageBytes: 3 * MEGABYTE });
	await writeArchive(context, ARCHIVE_PATH);
	await context.library.categories.createCategory({ name: "Garden", icon: "star" });
	return { context, tables: await readVerifiedTables(context) };
}

describe.each([
	{ name: "writeArchive", runOperation: writeArchive, path: NEW_ARCHIVE_PATH, phase: "packing" },
	{ name: "restoreArchive", runOperation: restoreArchive, path: ARCHIVE_PATH, phase: "unpacking" },
])("$name", ({ runOperation, path, phase }) => {
	test("reports progress from 0 to the size of all files", async () => {
		const { context, tables } = await setUpLibrary();
		const totalBytes = sumSizes(tables.files);
		const onProgress = vi.fn();
		await runOperation(context, path, { onProgress });
		expect(onProgress).toHaveBeenNthCalledWith(1, { phase, processedBytes: 0, totalBytes });
		expect(onProgress).toHaveBeenLastCalledWith({ phase, processedBytes: totalBytes, totalBytes });
	});

	test("reads at most 1 MB at a time", async () => {
		const { context } = await setUpLibrary();
		const readRange = vi.fn(context.device.fileSystem.readRange);
		await runOperation(overrideFileSystem(context, { readRange }), path);
		expect(Math.max(...readRange.mock.calls.map(([, , length]) => length))).toBe(MEGABYTE);
	});

	test("an abort within a file changes nothing and leaves no file", async () => {
		const { context, tables } = await setUpLibrary();
		const { fileSystem } = context.device;
		const controller = new AbortController();
		const abortingContext = overrideFileSystem(context, {
			readRange(filePath, offset, length) {
				if (length === MEGABYTE) controller.abort();
				return fileSystem.readRange(filePath, offset, length);
			},
		});
		const result = runOperation(abortingContext, path, { signal: controller.signal });
		await expect(result).rejects.toMatchObject({ code: "archive.errors.cancelled" });
		expect(await readVerifiedTables(context)).toEqual(tables);
		expect(await fileSystem.getFileSize(NEW_ARCHIVE_PATH)).toBeNull();
	});

	test("states the required space before it writes", async () => {
		const { context } = await setUpLibrary();
		const openWriter = vi.fn();
		const getFreeBytes = async () => 21 * MEGABYTE;
		const result = runOperation(overrideFileSystem(context, { getFreeBytes, openWriter }), path);
		expect(await result.catch(getErrorMessage)).toMatch(
			/^Not enough storage\. This needs 23\sMB of free space\. Free up 2\sMB and try again\.$/,
		);
		expect(openWriter).not.toHaveBeenCalled();
	});
});

test("an archive one byte above maxBytes is refused before any file is read", async () => {
	const { context } = await setUpLibrary();
	const maxBytes = (await context.device.fileSystem.getFileSize(ARCHIVE_PATH)) - 1;
	const hashFile = vi.fn();
	const result = writeArchive(overrideFileSystem(context, { hashFile }), NEW_ARCHIVE_PATH, {
		maxBytes,
	});
	await expect(result).rejects.toMatchObject({ code: "backup.errors.tooLarge" });
	expect(hashFile).not.toHaveBeenCalled();
});

describe("a checkpoint", () => {
	function createMonitor() {
		vi.useFakeTimers();
		onTestFinished(() => void vi.useRealTimers());
		return new TaskMonitor({});
	}

	test("starts no timer within the time slice", async () => {
		const monitor = createMonitor();
		vi.advanceTimersByTime(10);
		await monitor.runCheckpoint();
		expect(vi.getTimerCount()).toBe(0);
	});

	test("suspends all concurrent callers on one timer after the time slice", async () => {
		const monitor = createMonitor();
		vi.advanceTimersByTime(40);
		const checkpoints = [monitor.runCheckpoint(), monitor.runCheckpoint()];
		expect(vi.getTimerCount()).toBe(1);
		vi.runAllTimers();
		await Promise.all(checkpoints);
	});
});
