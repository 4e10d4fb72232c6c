import type { Page } from "@playwright/test";
import { createPdf } from "../support/generatedFiles";
import {
	getButton,
	getNameField,
	listStoredFiles,
	openApp,
	openItems,
	pressButtons,
} from "./support/app";
import { backUpNow, test } from "./support/backup";
import { expect } from "./support/fixtures";
import {
	CODE,
	confirmReset,
	enterCode,
	enterNewCode,
	openUnlockedApp,
	simulateBackground,
} from "./support/lock";
import { captureViewerPage, importFiles, shareFiles } from "./support/media";
import { unloadApp } from "./support/pageReuse";
import { openScanner, scanDocument, scanPages } from "./support/scan";

/** From Home, adds "Lease" and "Referral" to Business. Ends in Business. */
async function scanAndImport(page: Page) {
	await openItems(page, "Business");
	await scanDocument(page, { name: "Lease" });
	await importFiles(page, [{ name: "Referral.pdf", buffer: await createPdf(1) }]);
}

test("scanning, importing, searching and sharing send nothing", async ({
	page,
	context,
	appUrl,
}) => {
	await unloadApp(page);
	const requests = new Set<string>();
	context.on("request", (request) => {
		const { protocol, origin } = new URL(request.url());
		if (protocol !== "data:") requests.add(`${request.method()} ${origin}`);
	});
	page.on("websocket", (socket) => requests.add(socket.url()));

	await openApp(page, "camera=samples");
	await scanAndImport(page);
	await pressButtons(page, "Back", "Search documents");
	for (const name of ["Lease", "Referral"]) {
		await page.getByRole("textbox", { name: "Search documents" }).fill(name);
		await openItems(page, name);
		await captureViewerPage(page);
		await shareFiles(page);
		await pressButtons(page, "Back");
	}
	expect([...requests]).toEqual([`GET ${new URL(appUrl).origin}`]);
});

test("deleted documents leave no file in the drafts or the caches", async ({ page }) => {
	await openApp(page, "camera=samples");
	await scanAndImport(page);
	for (const name of ["Lease", "Referral"]) {
		await pressButtons(page, `More actions for ${name}`, "Delete");
		await pressButtons(page.getByRole("dialog", { name: `Delete “${name}”?` }), "Delete");
	}
	await expect.poll(() => listStoredFiles(page, "data")).toEqual([]);
	await expect.poll(() => listStoredFiles(page, "cache")).toEqual([]);
});

test("a scan in progress survives the lock", async ({ page }) => {
	await openUnlockedApp(page, "camera=samples");
	await openScanner(page);
	await pressButtons(page, "Take photo", "Add page");
	await simulateBackground(page, 60);
	await enterCode(page);
	await scanPages(page, 1);
	await getNameField(page).fill("Lease");
	await simulateBackground(page, 60);
	await enterCode(page);
	await pressButtons(page, "Save");
	await expect(getButton(page, /^Lease, 2 pages/)).toBeVisible();
});

test("Restore after a reset needs a new sign-in", async ({ connectedPage: page }) => {
	await backUpNow(page);
	await pressButtons(page, "Privacy code", "Set code");
	await enterNewCode(page, CODE);
	await pressButtons(page, "Lock now", "Forgot your code?");
	await confirmReset(page);
	await pressButtons(page, "Restore a backup");
	await expect(getButton(page, "Connect Google Drive")).toBeVisible();
	expect(await page.evaluate(() => localStorage.getItem("secret.backupToken"))).toBeNull();
});

test("crash reports stay off after a relaunch", async ({ page }) => {
	const reportSwitch = page.getByRole("switch", { name: "Crash reports" });
	await openApp(page);
	await pressButtons(page, "Settings");
	await reportSwitch.uncheck();
	await page.reload();
	await pressButtons(page, "Settings");
	await expect(reportSwitch).not.toBeChecked();
});
