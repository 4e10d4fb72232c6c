import type { Page } from "@playwright/test";
import type { BackupSettings } from "@/services/backup/backupSettingsStore";
import { startTestBackend, type TestBackend } from "../../support/backend";
import { connectAccount } from "../../support/backendConnect";
import { getButton, listStoredFiles, openApp, pressButtons, seedLocalStorage } from "./app";
import { test as base, expect } from "./fixtures";

export const CHUNK_URL_PATTERN = /\/backup\/uploads\/.+\?offset=/;

interface BackupFixtures {
	/** The real server, with an empty database and an empty Drive. */
	backend: TestBackend;
	/** The `openApp` query that selects `backend`. */
	backendQuery: string;
	/** `page` on Settings, with three documents, a connected account and automatic backups off. */
	connectedPage: Page;
	/** A page in a second browser profile. */
	freshPage: Page;
}

function getBackendQuery({ serverUrl }: TestBackend) {
	return `backupPort=${new URL(serverUrl).port}`;
}

/** Opens Home with three documents and a session of alice@example.com. */
export async function openConnectedApp(
	page: Page,
	backend: TestBackend,
	settings: Partial<BackupSettings>,
) {
	const { token, email } = await connectAccount(backend.serverUrl);
	const backupStatus = { backupAccountEmail: email, historyAccountEmail: email };
	await seedLocalStorage(page, {
		// Without this key, the launch takes the token for that of an earlier installation.
		"settings\\codeEnabled": "false",
		"secret.backupToken": token,
		"settings\\backupStatus": JSON.stringify({ state: backupStatus }),
		"settings\\backupSettings": JSON.stringify({ state: settings }),
	});
	await openApp(page, `seed=3&${getBackendQuery(backend)}`);
}

export const test = base.extend<BackupFixtures>({
	backend: async ({ appUrl }, use) => {
		const backend = await startTestBackend({ appOrigins: [appUrl] });
		await use(backend);
		await backend.close();
	},
	backendQuery: ({ backend }, use) => use(getBackendQuery(backend)),
	connectedPage: async ({ page, backend }, use) => {
		await openConnectedApp(page, backend, { isAutomatic: false });
		await pressButtons(page, "Settings");
		await use(page);
	},
	freshPage: async ({ browser }, use) => {
		const freshPage = await browser.newPage();
		await use(freshPage);
		expect(await freshPage.pageErrors()).toEqual([]);
		await freshPage.close();
	},
});

/** From the open connect dialog, allows access as alice@example.com. */
export async function grantDriveAccess(page: Page) {
	const popup = page.waitForEvent("popup");
	await pressButtons(page, "Continue");
	await pressButtons(await popup, "Allow");
	await getButton(page, "Continue").waitFor({ state: "detached" });
}

/** From Settings or Restore. */
export async function connectDrive(page: Page) {
	await pressButtons(page, "Connect Google Drive");
	await grantDriveAccess(page);
}

/** From Settings, backs up and waits until the job has ended. */
export async function backUpNow(page: Page) {
	await pressButtons(page, "Back up now");
	await page.getByText(/^Last backup: /).waitFor();
	await page.locator('[role="progressbar"]').first().waitFor({ state: "detached" });
}

/** The rows of the Restore screen, newest first. */
export function getBackupRows(page: Page) {
	return page.getByRole("button", { name: / documents? · / });
}

/** From the Restore screen, picks a file. */
export async function pickBackupFile(page: Page, buffer: Buffer) {
	const chooser = page.waitForEvent("filechooser");
	await pressButtons(page, "Choose a backup file");
	await (await chooser).setFiles({ name: "backup.zip", mimeType: "application/zip", buffer });
}

/** Returns the SHA-256 of each page file and thumbnail, by file name. */
export async function hashStoredFiles(page: Page) {
	return page.evaluate(
		async (filePaths) => {
			const hashes: Record<string, string> = {};
			for (const filePath of filePaths) {
				const segments = filePath.split("/");
				const [fileName] = segments.splice(-1);
				let directory = await navigator.storage.getDirectory();
				for (const segment of segments) directory = await directory.getDirectoryHandle(segment);
				const file = await (await directory.getFileHandle(fileName)).getFile();
				const digest = await crypto.subtle.digest("SHA-256", await file.arrayBuffer());
				hashes[fileName] = new Uint8Array(digest).join();
			}
			return hashes;
		},
		await listStoredFiles(page),
	);
}
