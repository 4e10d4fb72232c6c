import { TEST_ACCOUNTS } from "../../dev/google/testAccounts";
import { createImage, createPdf } from "../support/generatedFiles";
import { getButton, openApp, openItems, pressButtons, submitName } from "./support/app";
import {
	backUpNow,
	CHUNK_URL_PATTERN,
	connectDrive,
	getBackupRows,
	grantDriveAccess,
	hashStoredFiles,
	openConnectedApp,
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
	await pressButtons(freshPage, /^Today, [\d:]+, 2 documents · \d+ KB, /, "Replace all data");
	await pressButtons(freshPage.getByRole("dialog"), "Replace all data");

	await expect(freshPage.getByText("Restore complete")).toBeVisible();
	await expect(getButton(freshPage, "Other, 1 document")).toBeVisible();
	expect(await hashStoredFiles(freshPage)).toEqual(await hashStoredFiles(page));
	await openItems(freshPage, "Flat", "Contracts", "Lease");
	expect(await shareFiles(freshPage)).toEqual([lease]);
});

test("Back up now explains the connection first, then backs up", async ({ page, backendQuery }) => {
	await openApp(page, `seed=2&${backendQuery}`);
	await pressButtons(page, "Settings", "Back up now");
	await expect(page.getByRole("dialog")).toContainText("pass through our server, unsaved");
	await grantDriveAccess(page);
	await expect(page.getByText("Backup complete")).toBeVisible();
	await expect(page.getByRole("switch", { name: "Back up automatically" })).toBeChecked();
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
		await pressButtons(freshPage, "Settings", "Back up now");
		await freshPage.getByRole("switch", { name: "Back up automatically" }).click();
		await grantDriveAccess(freshPage);
	});

	test("is offered a restore, and sees whose backup it is", async ({ freshPage }) => {
		await pressButtons(freshPage.getByRole("dialog"), "Restore");
		await expect(getBackupRows(freshPage)).toHaveAccessibleName(/, 3 documents · .+, Browser$/);
	});

	test("backs up after Not now, beside the first phone's backup", async ({ freshPage }) => {
		await pressButtons(freshPage, "Not now");
		await expect(freshPage.getByText("Backup complete")).toBeVisible();
		await pressButtons(freshPage, "Restore");
		await expect(getBackupRows(freshPage)).toContainText(["Browser (this phone)", "3 documents"]);
	});
});

test("a backup can be kept and deleted, and Settings then reports none", async ({
	connectedPage: page,
}) => {
	await backUpNow(page);
	await pressButtons(page, "Restore", /^More actions for Today/, "Keep");
	await expect(getBackupRows(page)).toContainText("Kept");
	await pressButtons(page, /^More actions for Today/, "Delete");
	await pressButtons(page.getByRole("dialog").filter({ hasText: "Delete this backup?" }), "Delete");
	await expect(getBackupRows(page)).toHaveCount(0);
	await pressButtons(page, "Back");
	await expect(page.getByText("No backup yet")).toBeVisible();
});

test("Settings notices that the Leafkeep folder is in the bin", async ({
	connectedPage: page,
	backend,
}) => {
	const { files } = backend.google;
	const { sub } = TEST_ACCOUNTS.alice;
	await backUpNow(page);
	files.trashFile(sub, files.listFiles(sub)[0].id);
	await pressButtons(page, "Back", "Settings");
	await expect(page.getByText("3 documents are in no backup.")).toBeVisible();
});

test("Back up now says when nothing has changed", async ({ connectedPage: page }) => {
	await backUpNow(page);
	await pressButtons(page, "Back up now");
	await expect(page.getByRole("status")).toContainText("Your last backup is still in Drive.");
});

test("someone who connected earlier is asked once, and then backed up automatically", async ({
	page,
	backend,
}) => {
	await openConnectedApp(page, backend, {});
	const upload = page.waitForResponse(CHUNK_URL_PATTERN);
	await pressButtons(page, "Turn on");
	await expect(page.getByText("Back up automatically?")).toBeHidden();
	expect((await (await upload).json()).backup).toMatchObject({ documentCount: 3 });
});

test.describe("with a fake clock", () => {
	test.use({ hasOwnContext: true });

	test("Home warns of documents without a backup for a week, until dismissed", async ({ page }) => {
		await openApp(page, "seed=2");
		await page.clock.setSystemTime(Date.now() + 8 * 24 * 60 * 60 * 1000);
		await openApp(page);
		await pressButtons(page, "Set up backup, 2 documents are in no backup.");
		await expect(page.getByText("Your documents exist only on this phone.")).toBeVisible();
		await pressButtons(page, "Back", "Dismiss");
		await expect(page.getByText("2 documents are in no backup.")).toBeHidden();
	});
});

test("a build without a server says that Drive backup is not set up", async ({ page }) => {
	await openApp(page, "backupPort=0");
	await pressButtons(page, "Settings");
	await expect(page.getByText("Drive backup is not set up")).toBeVisible();
	await expect(getButton(page, "Back up now")).toBeHidden();
});
