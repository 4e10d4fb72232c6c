import { expect, test, vi } from "vitest";
import { DRAFTS_DIRECTORY } from "@/services/scan/DraftRepository";
import { addDocument } from "../../support/library";
import {
	addScannerPages,
	createPageImage,
	listDraftPageCounts,
	writeScannerFiles,
} from "../scan/scanContext";
import { launchApp, resetApp } from "./launchApp";

/** Starts a reset in the next call of `target[methodName]`, and resolves when the reset has ended. */
function resetDuringCall(app, target, methodName) {
	const originalMethod = target[methodName];
	return new Promise((resolve) => {
		vi.spyOn(target, methodName).mockImplementationOnce((...args) => {
			resolve(resetApp(app));
			return originalMethod(...args);
		});
	});
}

test("picked photos that are being added leave no draft", async () => {
	const app = await launchApp();
	const photoBytes = await createPageImage(30);
	for (let index = 0; index < 3; index++) await app.device.addPickedFile("photo.jpg", photoBytes);
	// The picked files stay readable for as long as the deletion of a large library takes.
	vi.spyOn(app.device, "clearMediaCaches").mockResolvedValue();

	await Promise.all([
		resetDuringCall(app, app.device, "convertImage"),
		app.scan.capture.addPickedPhotos(app.scan.startDraft(null)),
	]);
	expect(listDraftPageCounts(app)).toEqual([]);
});

test("a scanner result that arrives after the reset is deleted", async () => {
	const app = await launchApp();
	const { systemScanner } = app.device;
	vi.spyOn(systemScanner, "scanPages").mockImplementation(async () => {
		await resetApp(app);
		await writeScannerFiles(app, [30]);
		return systemScanner.listOutputFiles();
	});

	await app.scan.capture.addScannerPages(app.scan.startDraft(null));
	expect(listDraftPageCounts(app)).toEqual([]);
	expect(await systemScanner.listOutputFiles()).toEqual([]);
});

test("a scan that starts after the reset keeps its pages", async () => {
	const app = await launchApp();
	await resetApp(app);
	await addScannerPages(app, app.scan.startDraft(null), [30]);
	await app.scan.renderQueue.waitForIdle();
	expect(listDraftPageCounts(app)).toEqual([1]);
});

test("a document that is being copied for an edit leaves no draft and no file", async () => {
	const app = await launchApp();
	const { id } = await addDocument(app, "Lease", { pageCount: 40 });

	await Promise.allSettled([
		resetDuringCall(app, app.device.fileSystem, "copyFile"),
		app.scan.startEditDraft(id),
	]);
	expect(listDraftPageCounts(app)).toEqual([]);
	expect(await app.device.fileSystem.listDirectory(DRAFTS_DIRECTORY)).toEqual([]);
});

test("a share that is being prepared ends without naming a document", async () => {
	const app = await launchApp();
	const { id } = await addDocument(app, "Lease");
	// A damaged document would otherwise be named in the error.
	vi.spyOn(app.device.fileSystem, "hashFile").mockResolvedValue("");

	const runningReset = resetDuringCall(app, app.device.fileSystem, "getFileSize");
	await expect(app.documentSharing.shareDocuments([id])).rejects.toMatchObject({
		code: "library.errors.cancelled",
	});
	await runningReset;
});
