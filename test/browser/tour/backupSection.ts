import type { Route } from "@playwright/test";
import { API_ERROR_STATUS } from "@/services/backup/apiContract";
import { createImage } from "../../support/generatedFiles";
import { deleteStoredFile, listStoredFiles, pressButtons, writeSetting } from "../support/app";
import { CHUNK_URL_PATTERN } from "../support/backup";
import { LONG_NAMES, type Tour } from "./Tour";

export async function reportSettings(tour: Tour, stateName: string) {
	const heading = tour.page.getByRole("heading", { name: tour.t("backup.title"), exact: true });
	await heading.evaluate((element) => element.scrollIntoView());
	await tour.reportState(stateName);
}

export async function grantDriveAccess(tour: Tour) {
	const popup = tour.page.waitForEvent("popup");
	await tour.pressButtons("backup.drive.continue");
	await pressButtons(await popup, "Allow");
}

async function visitFirstBackup(tour: Tour) {
	const { page } = tour;
	await tour.openApp("seed=3");
	await tour.pressButtons("settings.title");
	await reportSettings(tour, "no backup");
	await tour.pressButtons("common.restore");
	await tour.reportState("restore before connecting");
	await tour.pressButtons("backup.drive.connect");
	await tour.reportState("connect Drive");
	await page.getByRole("switch", { name: tour.t("backup.automatic.label") }).click();
	await grantDriveAccess(tour);
	await tour.waitForText("backup.restore.empty");
	await tour.reportState("empty Drive");

	await tour.pressButtons("common.back");
	const chunk = new Promise<Route>((resolve) =>
		page.route(CHUNK_URL_PATTERN, resolve, { times: 1 }),
	);
	await page.getByRole("switch", { name: tour.t("backup.automatic.label") }).click();
	const blockedChunk = await chunk;
	await reportSettings(tour, "automatic backup running");
	await tour.pressButtons("common.back");
	await tour.reportState("Home during a backup");
	await blockedChunk.fulfill({ status: API_ERROR_STATUS.drive_full });
	await tour.waitForText("backup.status.failed.backup");
	await tour.reportState("Home after a failed backup");
	await tour.pressButtons("settings.title");
	await reportSettings(tour, "backup failed");
	await tour.pressButtons("backup.backUpNow");
	await tour.waitForText("backup.status.complete.backup");
	await reportSettings(tour, "backup complete");
	await tour.visitSheet("backup.drive.title", "Drive account");
}

/** Starts and ends on Settings. */
async function addCategory(tour: Tour, name: string) {
	await tour.pressButtons("common.back", "common.add", "library.add.newCategory");
	await tour.submitName(name);
	await tour.pressButtons("settings.title");
}

async function visitIncompleteBackups(tour: Tour) {
	const { page } = tour;
	await tour.pressButtons("common.back", "common.add");
	await tour.pickFiles("library.add.import", [
		{ name: `${LONG_NAMES.document}.png`, buffer: await createImage("png") },
	]);
	const changeUpload = page.waitForResponse(CHUNK_URL_PATTERN);
	await tour.pressButtons("common.save");
	await changeUpload;
	await tour.pressButtons("common.back", "settings.title");
	await page.getByRole("switch", { name: tour.t("backup.automatic.label") }).click();
	await deleteStoredFile(
		page,
		(await listStoredFiles(page)).find((path) => path.endsWith(".png")),
	);
	for (const name of ["Car", "Pets", "Garden"]) {
		await addCategory(tour, name);
		await tour.pressButtons("backup.backUpNow");
		await tour.waitForText("backup.omissions.title");
		if (name === "Car") await tour.reportState("omitted pages");
		await tour.pressButtons("common.ok");
	}
	await tour.waitForText("backup.pruning.consequence");
	await tour.reportState("keep an older backup");
	await tour.pressButtons("backup.pruning.keep");
}

async function visitBackupList(tour: Tour) {
	const { page } = tour;
	await tour.pressButtons("common.restore");
	await tour.getButton("backup.list.showEarlier", { count: 1 }).click();
	await tour.reportState("backup list");
	await page
		.getByRole("button", { name: tour.t("backup.list.moreActions", { time: "" }) })
		.last()
		.click();
	await tour.reportState("backup menu");
	await tour.visitDialog("common.delete", "delete a backup");
}

async function visitQuestions(tour: Tour) {
	const { page } = tour;
	await writeSetting(page, "backupSettings", JSON.stringify({ state: {} }));
	await tour.openApp();
	await tour.reportState("automatic backup question");
	await tour.pressButtons(
		"backup.automatic.decline",
		"settings.title",
		"backup.drive.title",
		"backup.drive.disconnect",
	);
	const backup = {
		id: "other",
		createdAt: new Date().toISOString(),
		sizeBytes: 52_000_000,
		documentCount: 40,
		deviceName: "Pixel 8",
	};
	await page.route("**/backup/list*", (route) => route.fulfill({ json: { backups: [backup] } }));
	await tour.pressButtons("backup.drive.connect");
	await grantDriveAccess(tour);
	await tour.waitForText("backup.offer.title");
	await tour.reportState("restore offer");
	await tour.openApp();
	await tour.waitForText("backup.reminder.offer");
	await tour.reportState("Home with a restore offer");
}

export async function visitBackup(tour: Tour) {
	await visitFirstBackup(tour);
	await visitIncompleteBackups(tour);
	await visitBackupList(tour);
	await visitQuestions(tour);
}
