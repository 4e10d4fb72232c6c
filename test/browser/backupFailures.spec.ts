import type { Page, Route } from "@playwright/test";
import { TEST_ACCOUNTS } from "../../dev/google/testAccounts";
import { createPdf } from "../support/generatedFiles";
import {
	deleteStoredFile,
	getButton,
	listStoredFiles,
	openApp,
	pressButtons,
	submitName,
} from "./support/app";
import {
	backUpNow,
	CHUNK_URL_PATTERN,
	getBackupRows,
	grantDriveAccess,
	test,
} from "./support/backup";
import { expect } from "./support/fixtures";
import { doubleTapAt } from "./support/gestures";
import { importFiles } from "./support/media";

/** Starts a backup and returns its upload request, which waits until it is continued. */
async function startBlockedBackup(page: Page) {
	const routes: Route[] = [];
	await page.route(CHUNK_URL_PATTERN, (route) => void routes.push(route), { times: 1 });
	await pressButtons(page, "Back up now");
	await expect.poll(() => routes).toHaveLength(1);
	return routes[0];
}

test("shows the phase and bytes until Cancel", async ({ connectedPage: page }) => {
	await startBlockedBackup(page);
	await expect(page.getByRole("progressbar")).toHaveAccessibleName(/^Uploading \d+ KB of \d+ KB$/);
	await pressButtons(page, "Cancel");
	await expect(page.getByText("No backup yet")).toBeVisible();
});

test("the second tap of a double tap cannot cancel", async ({ connectedPage: page }) => {
	await doubleTapAt(getButton(page, "Back up now"));
	await expect(page.getByText("Backup complete")).toBeVisible();
});

test("the app stays usable during a backup", async ({ connectedPage: page }) => {
	const upload = await startBlockedBackup(page);
	await pressButtons(page, "Back", "Add", "New category");
	await submitName(page, "Flat");
	await upload.continue();
	await expect(page.getByRole("status")).toHaveText("Backup complete");
});

test("a backup that was running when the app closed has failed, and continues from Home", async ({
	connectedPage: page,
}) => {
	await startBlockedBackup(page);
	await page.reload();
	await pressButtons(page, /^Back up now, Backup failed/);
	await expect(page.getByRole("status")).toHaveText("Backup complete");
});

test("an unreachable server gives the no-connection message", async ({ connectedPage: page }) => {
	await page.route("**/backup/**", (route) => route.abort("connectionrefused"));
	await pressButtons(page, "Back up now");
	await expect(page.getByText("No connection, try again later")).toBeVisible();
});

test("a full Drive says so", async ({ connectedPage: page, backend }) => {
	backend.google.faults.injectFault({ operation: "startUpload", error: "driveFull" });
	await pressButtons(page, "Back up now");
	await expect(page.getByText("Your Google Drive is full.")).toBeVisible();
});

test("a full phone says how much space it needs", async ({ connectedPage: page, backendQuery }) => {
	await openApp(page, `free=5&${backendQuery}`);
	await pressButtons(page, "Settings", "Back up now");
	await expect(page.getByText(/This needs [\d.]+ MB of free space/)).toBeVisible();
});

test("a refusal asks to reconnect, then backs up", async ({ connectedPage: page, backend }) => {
	backend.google.tokens.revokeGrant(TEST_ACCOUNTS.alice.sub);
	await pressButtons(page, "Back up now");
	await expect(page.getByRole("dialog")).toContainText("Leafkeep no longer has access");
	await grantDriveAccess(page);
	await expect(page.getByText("Backup complete")).toBeVisible();
});

test("a revoked account can be disconnected", async ({ connectedPage: page, backend }) => {
	backend.google.tokens.revokeGrant(TEST_ACCOUNTS.alice.sub);
	await pressButtons(page, "Back", "Settings", "Disconnect");
	await expect(getButton(page, "Connect Google Drive")).toBeVisible();
});

test("names a document whose file is missing", async ({ connectedPage: page }) => {
	await pressButtons(page, "Back");
	await importFiles(page, [{ name: "Lease.pdf", buffer: await createPdf(1) }]);
	const [pdfPath] = (await listStoredFiles(page)).filter((path) => path.endsWith(".pdf"));
	await deleteStoredFile(page, pdfPath);
	await pressButtons(page, "Back", "Settings", "Back up now");
	await expect(page.getByRole("dialog")).toContainText("Lease");
	await pressButtons(page, "OK");
	await expect(page.getByText("Backed up, but 1 document is incomplete")).toBeVisible();
});

test("a failed download can be retried", async ({ connectedPage: page, backend }) => {
	await backUpNow(page);
	await pressButtons(page, "Restore");
	backend.google.faults.injectFault({ operation: "download", error: "unavailable" });
	await getBackupRows(page).click();
	await expect(page.getByText("Google Drive isn’t responding right now.")).toBeVisible();

	backend.google.faults.clearFaults();
	await pressButtons(page, "Retry", "Replace all data");
	await pressButtons(page.getByRole("dialog"), "Replace all data");
	await expect(page.getByRole("status")).toHaveText("Restore complete");
});
