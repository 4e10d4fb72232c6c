import { createImage } from "../../support/generatedFiles";
import { deleteStoredFile, listStoredFiles, pressButtons, writeSetting } from "../support/app";
import { getBackupRows } from "../support/backup";
import { LONG_NAMES, type Tour } from "./Tour";

async function grantDriveAccess(tour: Tour) {
	const popup = tour.page.waitForEvent("popup");
	await tour.pressButtons("backup.drive.continue");
	await pressButtons(await popup, "Allow");
}

async function visitFirstBackup(tour: Tour) {
	const { page } = tour;
	await tour.openApp("seed=3");
	await tour.pressButtons("settings.title");
	await tour.getButton("common.restore").scrollIntoViewIfNeeded();
	await tour.reportState("no backup");
	await tour.pressButtons("common.restore");
	await tour.reportState("restore before connecting");
	await tour.pressButtons("backup.drive.connect");
	await tour.reportState("connect Drive");
	await grantDriveAccess(tour);
	await tour.waitForText("backup.restore.empty");
	await tour.reportState("empty Drive");

	const upload = new Promise((resolve) => page.route("**/backup/upload", resolve, { times: 1 }));
	await tour.pressButtons("common.back", "backup.backUpNow");
	const blockedUpload = await upload;
	await tour.reportState("backup running");
	await blockedUpload.abort("connectionreset");
	await tour.waitForText("backup.status.failed.backup");
	await tour.reportState("backup failed");
	await tour.pressButtons("backup.backUpNow");
	await tour.waitForText("backup.status.complete.backup");
	await tour.reportState("backup complete");
	await tour.visitSheet("backup.drive.title", "Drive account");
}

async function visitIncompleteBackups(tour: Tour) {
	const { page } = tour;
	await tour.pressButtons("common.back", "common.add");
	await tour.pickFiles("library.add.import", [
		{ name: `${LONG_NAMES.document}.png`, buffer: await createImage("png") },
	]);
	await tour.pressButtons("common.save");
	await tour.waitForText("library.list.select");
	const filePaths = await listStoredFiles(page);
	await deleteStoredFile(
		page,
		filePaths.find((filePath) => filePath.endsWith(".png")),
	);

	await tour.pressButtons("common.back", "settings.title", "backup.backUpNow");
	await tour.waitForText("backup.omissions.title");
	await tour.reportState("omitted pages");
	for (let index = 0; index < 2; index++) await tour.pressButtons("common.ok", "backup.backUpNow");
	await tour.pressButtons("common.ok");
	await tour.waitForText("backup.pruning.consequence");
	await tour.reportState("keep an older backup");
}

async function visitRestore(tour: Tour) {
	const { page } = tour;
	// Without its backup status, this profile is like a second phone.
	await writeSetting(page, "backupStatus", JSON.stringify({ state: {}, version: 1 }));
	await tour.openApp();
	await tour.pressButtons("settings.title", "backup.drive.connect");
	await grantDriveAccess(tour);
	await tour.waitForText("backup.offer.title");
	await tour.reportState("restore offer");
	await tour.pressButtons("common.restore");
	await getBackupRows(page).first().waitFor();
	await tour.reportState("backup list");
	await getBackupRows(page).first().click();
	await tour.reportState("confirm restore");
	await page.route("**/backup/*", () => {});
	await tour.pressButtons("backup.restore.confirm");
	await tour.waitForText("backup.restore.running.restore");
	await tour.reportState("restore running");
}

export async function visitBackup(tour: Tour) {
	await visitFirstBackup(tour);
	await visitIncompleteBackups(tour);
	await visitRestore(tour);
}
