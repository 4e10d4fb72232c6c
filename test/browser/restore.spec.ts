import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import JSZip from "jszip";
import { getButton, getItem, openApp, pressButtons } from "./support/app";
import { hashStoredFiles, pickBackupFile, test } from "./support/backup";
import { expect } from "./support/fixtures";
import { openLibrary } from "./support/library";
import { enterCode, openUnlockedApp } from "./support/lock";
import { captureBackupFile, getRecoveryKey } from "./support/restore";

// It holds "Lease", "Transcript" and "Reçu 1/2 🧾".
const RELEASED_ARCHIVE = readFileSync("test/fixtures/archive-v1.zip");

function getVisibleText(page: Page, text: string) {
	return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function expectDocuments(page: Page, ...names: string[]) {
	await expect(getVisibleText(page, "Restore complete")).toBeVisible();
	for (const name of ["Lease", "Transcript", "Will"]) {
		await expect(getItem(page, name)).toHaveCount(names.includes(name) ? 1 : 0);
	}
}

test.describe("an archive of release 1.0.0, on a phone with a newer document", () => {
	test.beforeEach(async ({ page }) => {
		await openLibrary(page, "Identity/Will");
		await pressButtons(page, "Settings", "Restore");
		await pickBackupFile(page, RELEASED_ARCHIVE);
	});

	test("is compared, and its missing documents are added", async ({ page }) => {
		await expect(page.getByRole("heading", { name: "Only in the backup (3)" })).toBeVisible();
		await expect(page.getByRole("heading", { name: "Only on this phone (1)" })).toBeVisible();
		await expect(getVisibleText(page, "Financial / Housing · 2 pages")).toBeVisible();
		await pressButtons(page, "Add missing documents");
		await expectDocuments(page, "Lease", "Transcript", "Will");
	});

	test("brings back only the chosen document", async ({ page }) => {
		await pressButtons(page, "Choose documents");
		await page.getByRole("checkbox", { name: "Lease" }).click();
		await pressButtons(page, "Add 1 document");
		await expectDocuments(page, "Lease", "Will");
	});

	test("replaces all data after naming the loss and backing up first", async ({ page }) => {
		const dialog = page.getByRole("dialog");
		await pressButtons(page, "Replace all data");
		await expect(dialog).toContainText(/deletes 1 document.*Will.*A backup holds no privacy code/);
		const file = await captureBackupFile(page, () => pressButtons(dialog, "Back up first"));
		expect(file.includes('"name":"Will"')).toBe(true);
		await expect(dialog).toContainText("The backup file was handed over");
		await pressButtons(dialog, "Replace all data");
		await expectDocuments(page, "Lease", "Transcript");
	});
});

test("an encrypted backup file moves every byte to a new phone", async ({ page, freshPage }) => {
	await openApp(page, "seed=3&backupPort=0");
	await pressButtons(page, "Settings");
	await page.getByRole("switch", { name: "Encrypt backups" }).click();
	const keyText = await getRecoveryKey(page).innerText();
	await expect(getButton(page, "Turn on")).toBeDisabled();
	await page.getByRole("checkbox", { name: /^I have saved this key/ }).click();
	const file = await captureBackupFile(page, () =>
		pressButtons(page, "Turn on", "Save a backup file"),
	);

	await openApp(freshPage, "backupPort=0");
	await pressButtons(freshPage, "Restore a backup");
	await pickBackupFile(freshPage, file);
	const field = freshPage.getByRole("textbox", { name: "Recovery key" });
	await field.fill("0L8S-QYFZ-XDZ9-2ENH-3ZV6-4W7V-M54Y-P9HQ");
	await field.press("Enter");
	await expect(freshPage.getByRole("alert")).toHaveText(
		"This is the wrong recovery key for this backup.",
	);
	await field.fill(keyText.toLowerCase().replace(/\W/g, " "));
	await pressButtons(freshPage, "Continue", "Add missing documents");
	await expect(getVisibleText(freshPage, "Restore complete")).toBeVisible();
	expect(await hashStoredFiles(freshPage)).toEqual(await hashStoredFiles(page));
});

test("seeing the recovery key again needs the privacy code", async ({ page }) => {
	await openUnlockedApp(page, "backupPort=0");
	await pressButtons(page, "Settings");
	await page.getByRole("switch", { name: "Encrypt backups" }).click();
	const keyText = await getRecoveryKey(page).innerText();
	await page.getByRole("checkbox", { name: /^I have saved this key/ }).click();
	await pressButtons(page, "Turn on", "Show recovery key");
	await expect(getButton(page, "0")).toBeVisible();
	await expect(getRecoveryKey(page)).toHaveCount(0);
	await enterCode(page);
	await expect(getRecoveryKey(page)).toHaveText(keyText);
});

test("refuses a backup file from a newer app", async ({ page }) => {
	const zip = new JSZip().file("manifest.json", JSON.stringify({ schemaVersion: 999 }));
	await openApp(page);
	await pressButtons(page, "Restore a backup");
	await pickBackupFile(page, await zip.generateAsync({ type: "nodebuffer" }));
	await expect(page.getByText("Update the app to restore this backup.")).toBeVisible();
});
