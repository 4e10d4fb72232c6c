import { randomUUID } from "node:crypto";
import JSZip from "jszip";
import { deleteStoredFile, listStoredFiles } from "../support/app";
import { captureBackupFile } from "../support/restore";
import { LONG_NAMES, type Tour } from "./Tour";

function saveBackupFile(tour: Tour) {
	return captureBackupFile(tour.page, () => tour.pressButtons("backup.file.save"));
}

function pickBackupFile(tour: Tour, buffer: Buffer) {
	return tour.pickFiles("archive.restore.pickFile", [{ name: "backup.zip", buffer }]);
}

/** Makes "Will" another document and renames "Passport", so that each kind of difference shows. */
async function alterManifest(archive: Buffer) {
	const zip = await JSZip.loadAsync(archive);
	const text = await zip.files["manifest.json"].async("string");
	const { id } = JSON.parse(text).documents.find(({ name }) => name === "Will");
	const alteredText = text
		.replaceAll(`"${id}"`, `"${randomUUID()}"`)
		.replace("Will", LONG_NAMES.document)
		.replace("Passport", "Old passport");
	return zip.file("manifest.json", alteredText).generateAsync({ type: "nodebuffer" });
}

async function visitComparison(tour: Tour) {
	const { page } = tour;
	const documents = [
		{ path: "Home/Contracts/Lease", pageCount: 2 },
		{ path: "Home/Passport" },
		{ path: "Home/Will" },
	];
	await tour.openApp(`documents=${encodeURIComponent(JSON.stringify(documents))}`);
	await deleteStoredFile(
		page,
		(await listStoredFiles(page)).find((path) => path.includes("_1_")),
	);
	await tour.pressButtons("settings.title");
	const archive = await alterManifest(await saveBackupFile(tour));
	await tour.pressButtons("common.ok", "common.restore");
	await pickBackupFile(tour, archive.subarray(0, 1000));
	await tour.waitForText("archive.errors.damaged");
	await tour.reportState("damaged backup");
	await tour.pressButtons("common.back");
	await pickBackupFile(tour, archive);
	await tour.waitForText("archive.gaps.title");
	await tour.reportState("comparison");
	await tour.visitDialog("archive.compare.replace", "confirm replacing");
	await tour.pressButtons("archive.compare.choose");
	await page.getByRole("checkbox", { name: "Lease" }).click();
	await tour.reportState("choose documents");
	await tour.getButton("archive.choose.add", { count: 1 }).click();
	await tour.waitForText("archive.gaps.afterwardsTitle");
	await tour.reportState("incomplete restore");
	await tour.pressButtons("common.done");
}

async function visitEncryption(tour: Tour) {
	const { page } = tour;
	const encryptionSwitch = page.getByRole("switch", { name: tour.t("archive.encryption.switch") });
	await tour.pressButtons("settings.title");
	await encryptionSwitch.click();
	await tour.reportState("new recovery key");
	await page.getByRole("checkbox", { name: tour.t("archive.encryption.saved") }).click();
	await tour.pressButtons("archive.encryption.turnOn", "archive.encryption.showKey");
	await tour.getButton("archive.encryption.copy").waitFor();
	await tour.reportState("recovery key");
	await tour.pressButtons("common.back");
	const archive = await saveBackupFile(tour);
	await tour.pressButtons("common.ok");
	await tour.reportState("encryption on");
	await encryptionSwitch.click();
	await tour.reportState("turn encryption off");
	await tour.pressButtons("archive.encryption.turnOff", "common.restore");

	await page.evaluate(() => localStorage.removeItem("secret.recoveryKeys"));
	await pickBackupFile(tour, archive);
	await tour.getField("archive.encryption.key").fill("0L8S-QYFZ-XDZ9-2ENH-3ZV6-4W7V-M54Y-P9HH");
	await tour.pressButtons("archive.encryption.open");
	await tour.waitForText("archive.errors.keyMistyped");
	await tour.reportState("key prompt");
}

export async function visitRestore(tour: Tour) {
	await visitComparison(tour);
	await visitEncryption(tour);
}
