import { expect, vi } from "vitest";
import { DRAFTS_DIRECTORY } from "@/services/scan/DraftRepository";
import { listPageFiles } from "@/services/scan/draftPages";
import { ScanService } from "@/services/scan/ScanService";
import { createMediaDevice } from "../../support/devices/media";
import { createScanDevice } from "../../support/devices/scan";
import { createImage } from "../../support/generatedFiles";
import { getLocation, openContext, readTables, reopenAndSweep } from "../../support/library";
import { createTestDevice } from "../testContext";

/** Starts the scan service on `core`. A second call on one device simulates a relaunch. */
export async function startScan(core, openLibrary = openContext) {
	const device = { ...core, ...createScanDevice(core), ...createMediaDevice(core) };
	const context = await openLibrary(device);
	const location = await getLocation(context, "Business");
	const scan = new ScanService(context);
	await scan.start();
	return { ...context, core, scan, details: { name: "Lease", location } };
}

/** Also sweeps the library, and asserts that its files match its rows. */
export function launchScan(core = createTestDevice()) {
	return startScan(core, reopenAndSweep);
}

export async function relaunchAndCleanUp(core) {
	const context = await launchScan(core);
	await context.scan.cleanUpAfterLaunch();
	return context;
}

const pageImagesByWidth = {};

/** A small page. The tests identify pages by their width. */
export function createPageImage(width) {
	pageImagesByWidth[width] ??= createImage("jpeg", { width, height: 40 });
	return pageImagesByWidth[width];
}

/** Prepares the next result of the system scanner. */
export async function writeScannerFiles({ device }, widths) {
	for (const width of widths)
		await device.writeCapturedFile("scanner", await createPageImage(width));
}

export async function addScannerPages(context, draftId, widths) {
	await writeScannerFiles(context, widths);
	return context.scan.capture.addScannerPages(draftId);
}

export function addCameraPhoto({ scan, device }, draftId, bytes) {
	const takePhoto = () => device.writeCapturedFile("camera", bytes);
	return scan.capture.addCameraPhoto(draftId, { takePhoto });
}

export async function waitForBackgroundWork({ scan }) {
	await scan.renderQueue.waitForIdle();
	await scan.drafts.waitForDeletions();
}

/** Creates a draft whose pages are rendered. */
export async function createRenderedDraft(context, widths) {
	const draftId = context.scan.startDraft(null);
	const { pageIds } = await addScannerPages(context, draftId, widths);
	await waitForBackgroundWork(context);
	return { draftId, pageIds };
}

/** Saves a scan and returns the id of its document. */
export async function createSavedScan(context, widths) {
	const { draftId } = await createRenderedDraft(context, widths);
	await context.scan.saver.saveDraft(draftId, context.details);
	await waitForBackgroundWork(context);
	return draftId;
}

export async function readWidthsByName(context) {
	const widthsByName = {};
	for (const { id, name } of (await readTables(context)).documents) {
		widthsByName[name] = await readSavedWidths(context, id);
	}
	return widthsByName;
}

/** Calls `action` at the start of the next call of `target[methodName]`. */
export function runBeforeNextCall(target, methodName, action) {
	const originalMethod = target[methodName];
	vi.spyOn(target, methodName).mockImplementationOnce(async (...args) => {
		await action();
		return originalMethod(...args);
	});
}

export function getPages({ scan }, draftId) {
	return scan.drafts.getDraft(draftId).pages;
}

export function listDraftPageCounts({ scan }) {
	return scan.drafts.listDrafts().map(({ pages }) => pages.length);
}

/** Returns null when the document does not exist. */
export async function readSavedWidths({ library }, documentId) {
	const document = await library.queries.getDocument(documentId);
	return document?.pages.map(({ width }) => width) ?? null;
}

/** Asserts that the draft files on disk are exactly those that the drafts refer to. */
export async function assertFilesMatchDrafts(context) {
	await waitForBackgroundWork(context);
	const pages = context.scan.drafts.listDrafts().flatMap((draft) => draft.pages);
	const names = await context.device.fileSystem.listDirectory(DRAFTS_DIRECTORY);
	expect(new Set(names.map((name) => `${DRAFTS_DIRECTORY}/${name}`))).toEqual(
		new Set(pages.flatMap(listPageFiles)),
	);
}
