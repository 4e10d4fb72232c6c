import { readFile } from "node:fs/promises";
import JSZip from "jszip";
import { createImage, createPdf } from "../support/generatedFiles";
import { getButton, openApp, openItems, pressButtons, submitName } from "./support/app";
import {
	backUpNow,
	connectDrive,
	getBackupRows,
	grantDriveAccess,
	hashStoredFiles,
	pickBackupFile,
	test,
} from "./support/backup";
import { expect } from "./support/fixtures";
import { importFiles, shareFiles } from "./support/media";

test("Check 11: Backup and restore", async ({ page, freshPage, backendQuery }) => {
	const lease = { name: "Lease.pdf", buffer: await createPdf(3) };
	await openApp(page, backendQuery);
	await importFiles(page, [{ name: "Receipt.jpg", buffer: await createImage("jpeg") }]);
	await pressButtons(page, "Back", "Add", "New category");
	await submitName(page, "Flat");
	await openItems(page, "Flat");
	await pressButtons(page, "Add", "New folder");
	await submitName(page, "Contracts");
	await openItems(page, "Contracts");
	await importFiles(page, [lease]);
	await pressButtons(page, "Back", "Back", "Settings");
	await connectDrive(page);
	await backUpNow(page);
	await expect(page.getByText("Backup complete")).toBeVisible();

	await openApp(freshPage, backendQuery);
	await pressButtons(freshPage, "Restore a backup");
	await connectDrive(freshPage);
	await pressButtons(freshPage, /^Today, [\d:]+, 2 documents · \d+ KB$/, "Replace all data");

	await expect(freshPage.getByText("Restore complete")).toBeVisible();
	await expect(getButton(freshPage, "Other, 1 document")).toBeVisible();
	expect(await hashStoredFiles(freshPage)).toEqual(await hashStoredFiles(page));
	await openItems(freshPage, "Flat", "Contracts", "Lease");
	expect(await shareFiles(freshPage)).toEqual([lease]);
});

test("says that documents exist only on this phone before a backup", async ({ page }) => {
	await openApp(page, "seed=2");
	await pressButtons(page, "Settings");
	await expect(page.getByText("Your documents exist only on this phone.")).toBeVisible();
});

test("Back up now explains the connection first, then backs up", async ({ page, backendQuery }) => {
	await openApp(page, `seed=2&${backendQuery}`);
	await pressButtons(page, "Settings", "Back up now");
	await expect(page.getByRole("dialog")).toContainText("passes through our server, unsaved");
	await grantDriveAccess(page);
	await expect(page.getByText("Backup complete")).toBeVisible();
});

test("says when the library has changed since the backup", async ({ connectedPage: page }) => {
	await backUpNow(page);
	await pressButtons(page, "Back", "Add", "New category");
	await submitName(page, "Flat");
	await pressButtons(page, "Settings");
	await expect(page.getByText("Changes since the last backup")).toBeVisible();
});

test("disconnects the account", async ({ connectedPage: page }) => {
	await expect(getButton(page, "Google Drive")).toContainText("alice@example.com");
	await pressButtons(page, "Google Drive", "Disconnect");
	await expect(getButton(page, "Connect Google Drive")).toBeVisible();
});

test.describe("a second phone with one document", () => {
	test.beforeEach(async ({ connectedPage, freshPage, backendQuery }) => {
		await backUpNow(connectedPage);
		await openApp(freshPage, `seed=1&${backendQuery}`);
		await pressButtons(freshPage, "Settings");
		await connectDrive(freshPage);
	});

	test("is offered a restore that says what it replaces", async ({ freshPage }) => {
		await pressButtons(freshPage.getByRole("dialog"), "Restore");
		await getBackupRows(freshPage).click();
		await expect(freshPage.getByRole("dialog")).toContainText("It replaces the 1 document and all");
	});

	test("is told that the backup brings no privacy code", async ({ freshPage }) => {
		await pressButtons(freshPage.getByRole("dialog"), "Restore");
		await getBackupRows(freshPage).click();
		await expect(freshPage.getByRole("dialog")).toContainText("A backup holds no privacy code");
	});

	test("asks before pruning the larger backup, and lists it when kept", async ({ freshPage }) => {
		await pressButtons(freshPage, "Not now");
		for (let index = 0; index < 3; index++) await backUpNow(freshPage);
		await pressButtons(freshPage, "Keep", "Restore");
		await expect(getBackupRows(freshPage)).toHaveCount(4);
		await expect(getBackupRows(freshPage).last()).toContainText("3 documents");
	});
});

test("a build without a server says that Drive backup is not set up", async ({ page }) => {
	await openApp(page, "backupPort=0");
	await pressButtons(page, "Settings");
	await expect(page.getByText("Drive backup is not set up")).toBeVisible();
	await expect(getButton(page, "Back up now")).toBeHidden();
});

test("a backup file moves every byte to a new phone", async ({ page, freshPage }) => {
	await openApp(page, "seed=5&backupPort=0");
	const download = page.waitForEvent("download");
	await pressButtons(page, "Settings", "Save a backup file");

	await openApp(freshPage, "backupPort=0");
	await pressButtons(freshPage, "Restore a backup");
	await pickBackupFile(freshPage, await readFile(await (await download).path()));
	await expect(freshPage.getByRole("dialog")).toContainText("5 documents");
	await pressButtons(freshPage, "Replace all data");

	await expect(freshPage.getByText("Restore complete")).toBeVisible();
	expect(await hashStoredFiles(freshPage)).toEqual(await hashStoredFiles(page));
});

test("refuses a backup file from a newer app", async ({ page }) => {
	const zip = new JSZip().file("manifest.json", JSON.stringify({ schemaVersion: 999 }));
	await openApp(page);
	await pressButtons(page, "Restore a backup");
	await pickBackupFile(page, await zip.generateAsync({ type: "nodebuffer" }));
	await expect(page.getByText("Update the app to restore this backup.")).toBeVisible();
});
