import type { Route } from "@playwright/test";
import { API_ERROR_STATUS } from "@/services/backup/apiContract";
import { createImage, createPdf } from "../../support/generatedFiles";
import { deleteStoredFile, listStoredFiles, openItems, pressButtons } from "../support/app";
import { getBackupRows } from "../support/backup";
import { unloadApp } from "../support/pageReuse";
import { grantDriveAccess, reportSettings } from "./backupSection";
import { LONG_NAMES, type Tour } from "./Tour";

const DOWNLOAD_URL_PATTERN = /\/backup\/(?!list)/;

async function visitPhotoFailures(tour: Tour) {
	const { page } = tour;
	const photo = {
		name: "IMG_2041.jpg",
		buffer: await createImage("jpeg", { width: 100, height: 140 }),
	};
	// Without Skia, each page fails to render.
	await unloadApp(page);
	await page.route("**/canvaskit.wasm", (route) => route.abort());
	await tour.openApp("camera=denied");
	await tour.pressButtons("library.add.scan");
	await tour.pickFiles("scan.camera.fromPhotos", [photo]);
	await tour.waitForText("scan.review.failedTitle");
	await tour.reportState("page not prepared");
	await tour.pressButtons("scan.review.keep");
	await tour.getButton("scan.pages.removePage", { number: 1 }).click();
	await tour.reportState("no pages");

	await tour.pressButtons("common.undo", "scan.addPage");
	await page.evaluate(() => {
		window.createImageBitmap = () => new Promise(() => {});
	});
	await tour.pickFiles("scan.camera.fromPhotos", [photo, { ...photo, name: "IMG_2042.jpg" }]);
	await tour.waitForText("scan.photos.adding");
	await tour.reportState("adding photos");
	await tour.openApp();
	await page.getByText(tour.t("scan.photos.interrupted")).scrollIntoViewIfNeeded();
	await tour.reportState("interrupted photos");
	await tour.pressButtons("common.ok", "scan.drafts.discard");
	await pressButtons(page.getByRole("dialog"), tour.t("scan.drafts.discard"));
}

async function visitPdfFailures(tour: Tour) {
	const { page } = tour;
	await tour.pickFiles("library.add.import", [
		{ name: `${LONG_NAMES.document}.pdf`, buffer: await createPdf(2) },
	]);
	await tour.getButton("common.save").waitFor();
	await tour.openApp();
	await tour.waitForText("importing.inbox.title");
	await tour.reportState("unsaved import");
	await tour.visitDialog("importing.inbox.discard", "discard import");
	await tour.pressButtons("importing.inbox.resume", "common.save");
	await tour.getButton("library.sort.title").waitFor();

	await deleteStoredFile(
		page,
		(await listStoredFiles(page)).find((path) => path.endsWith(".pdf")),
	);
	await openItems(page, LONG_NAMES.document);
	await tour.waitForText("viewer.damagedFile");
	await tour.reportState("damaged PDF");
	await tour.pressButtons("viewer.menu.title", "viewer.menu.split");
	await tour.waitForText("pdf.cannotOpen");
	await tour.reportState("pages do not open");
}

export async function visitFailures(tour: Tour) {
	await visitPhotoFailures(tour);
	await visitPdfFailures(tour);
}

async function visitPlainBackups(tour: Tour) {
	const { page } = tour;
	await tour.openApp("seed=12");
	await tour.pressButtons("settings.title", "backup.backUpNow");
	await page.getByRole("switch", { name: tour.t("backup.automatic.label") }).click();
	await grantDriveAccess(tour);
	await tour.waitForText("backup.status.complete.backup");
	await page.getByRole("switch", { name: tour.t("archive.encryption.switch") }).click();
	await page.getByRole("checkbox", { name: tour.t("archive.encryption.saved") }).click();
	await tour.pressButtons("archive.encryption.turnOn");
	await tour.waitForText("backup.plain.consequence");
	await tour.reportState("delete plain backups");
	await tour.pressButtons("backup.pruning.keep");
}

async function visitFailedRestore(tour: Tour) {
	const { page } = tour;
	// A restore downloads only the files that the phone lacks.
	for (const filePath of await listStoredFiles(page)) await deleteStoredFile(page, filePath);
	await page.route("**/backup/list*", (route) => route.abort());
	await tour.pressButtons("common.restore");
	await tour.getButton("common.retry").scrollIntoViewIfNeeded();
	await tour.reportState("list failed");
	await page.unroute("**/backup/list*");
	await tour.pressButtons("common.retry");

	await getBackupRows(page).first().click();
	await tour.pressButtons("archive.compare.replace");
	const download = new Promise<Route>((resolve) =>
		page.route(DOWNLOAD_URL_PATTERN, resolve, { times: 1 }),
	);
	await pressButtons(page.getByRole("dialog"), tour.t("archive.compare.replace"));
	const blockedDownload = await download;
	await tour.reportState("restore running");
	await blockedDownload.fulfill({ status: API_ERROR_STATUS.not_found });
	await tour.waitForText("backup.errors.backupNotFound");
	await tour.reportState("restore failed");
	await tour.pressButtons("common.back", "common.back", "common.back");
	await tour.waitForText("backup.status.failed.restore");
	await tour.reportState("Home after a failed restore");
	await tour.pressButtons("backup.reminder.dismiss");
}

async function visitLostAccess(tour: Tour) {
	await tour.updateStore("backupStatus", { isReconnectRequired: true });
	await tour.openApp();
	await tour.waitForText("backup.errors.reconnectRequired");
	await tour.reportState("Home without access");
	await tour.pressButtons("settings.title");
	await reportSettings(tour, "no access");
	await tour.visitDialog("backup.drive.reconnect", "reconnect Drive");
}

export async function visitDriveFailures(tour: Tour) {
	await visitPlainBackups(tour);
	await visitFailedRestore(tour);
	await visitLostAccess(tour);
}
