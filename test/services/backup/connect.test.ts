import { expect, test, vi } from "vitest";
import { API_ROUTES } from "@/services/backup/apiContract";
import { completeBrowserFlow, obtainConnectCode } from "../../support/backendConnect";
import { addDocument, assertFilesMatchRows, readTables } from "../../support/library";
import { restoreFromDrive, setUpBackend } from "./fixtures";

const { createAccount, createHttpPhone } = setUpBackend();

async function createBackedUpPhone() {
	const phone = await createHttpPhone();
	await addDocument(phone, "Lease", { path: "Home/Contracts", pageCount: 3 });
	await phone.backup.connectDrive();
	await phone.backup.drive.backUpLibrary();
	return phone;
}

test("a new phone restores every row and file through the server", async () => {
	const oldPhone = await createBackedUpPhone();
	const newPhone = await createHttpPhone(oldPhone.account);
	await newPhone.backup.connectDrive();
	const [latest] = await newPhone.backup.drive.catalog.listBackups();
	await restoreFromDrive(newPhone, latest);
	expect(await readTables(newPhone)).toEqual(await readTables(oldPhone));
	await assertFilesMatchRows(newPhone);
});

test("sends no request before the user connects", async () => {
	const phone = await createHttpPhone();
	const sendRequest = vi.spyOn(phone.device.httpClient, "sendRequest");
	await addDocument(phone, "Lease");
	await phone.backup.cleanUpAfterLaunch();
	await expect(phone.backup.drive.backUpLibrary()).rejects.toHaveProperty(
		"code",
		"backup.errors.notConnected",
	);
	expect(sendRequest).not.toHaveBeenCalled();
});

test("keeps the account in the settings and the token in the key store only", async () => {
	const { backup, device, account } = await createHttpPhone();
	await backup.connectDrive();
	const token = await device.secretStore.getSecret("backupToken");
	const settings = device.keyValueStore.getAllKeys().map(device.keyValueStore.getString).join();
	expect(token).not.toBeNull();
	expect(settings).toContain(account.email);
	expect(settings).not.toContain(token);
});

test("offers the latest backup to a new phone", async () => {
	const oldPhone = await createBackedUpPhone();
	const newPhone = await createHttpPhone(oldPhone.account);
	const offeredBackup = await newPhone.backup.connectDrive();
	expect(offeredBackup?.id).toBe(oldPhone.backup.status.getState().lastBackupFileId);
});

test("does not offer a phone its own last backup", async () => {
	const { backup } = await createBackedUpPhone();
	await backup.disconnectDrive();
	expect(await backup.connectDrive()).toBeNull();
});

test.each([
	["closes the browser", "cancelled", async () => null],
	[
		"refuses consent",
		"cancelled",
		(url: string) => completeBrowserFlow(url, { decision: "cancel" }),
	],
	[
		"unticks Drive",
		"driveScopeDenied",
		(url: string) => completeBrowserFlow(url, { isDriveChecked: false }),
	],
])("stays disconnected when the user %s", async (_action, errorName, openAuthSession) => {
	const { backup, device } = await createHttpPhone();
	device.openAuthSession = openAuthSession;
	await expect(backup.connectDrive()).rejects.toHaveProperty("code", `backup.errors.${errorName}`);
	expect(backup.status.getState().backupAccountEmail).toBeNull();
});

test("rejects a code from another connect attempt", async () => {
	const { backup, device, backend } = await createHttpPhone();
	const { code } = await obtainConnectCode(backend.serverUrl);
	device.openAuthSession = async () => `${device.authReturnUrl}?code=${code}`;
	await expect(backup.connectDrive()).rejects.toHaveProperty("code", "backup.errors.connectFailed");
});

test("opens no browser when the server is unreachable", async () => {
	const { backup, device } = await createHttpPhone();
	const openAuthSession = vi.spyOn(device, "openAuthSession");
	device.httpClient.sendRequest = () => Promise.reject(new Error("ECONNREFUSED"));
	await expect(backup.connectDrive()).rejects.toHaveProperty("code", "backup.errors.noConnection");
	expect(openAuthSession).not.toHaveBeenCalled();
});

test("opens no browser after a cancel while the server is slow", async () => {
	const { backup, device } = await createHttpPhone();
	const openAuthSession = vi.spyOn(device, "openAuthSession");
	device.httpClient.sendRequest = () => new Promise(() => backup.account.cancelConnect());
	await expect(backup.connectDrive()).rejects.toHaveProperty("code", "backup.errors.cancelled");
	expect(openAuthSession).not.toHaveBeenCalled();
});

test("reconnecting clears a refusal", async () => {
	const { backup, backend, account } = await createBackedUpPhone();
	const statusBefore = backup.status.getState();
	backend.google.tokens.revokeGrant(account.sub);
	await expect(backup.drive.backUpLibrary()).rejects.toThrow();
	expect(backup.status.getState().isReconnectRequired).toBe(true);
	await backup.connectDrive();
	expect(backup.status.getState()).toEqual({ ...statusBefore, lastListedAt: expect.any(Number) });
});

test("connecting another account clears the last backup", async () => {
	const { backup, device } = await createBackedUpPhone();
	device.openAuthSession = (url) => completeBrowserFlow(url, { account: createAccount() });
	await backup.connectDrive();
	expect(backup.status.getState()).toMatchObject({ lastBackupStatus: "none", lastBackupAt: null });
});

test("switching to another account and back finds the last backup again", async () => {
	const { backup, device, account } = await createBackedUpPhone();
	const { lastBackupAt } = backup.status.getState();
	for (const nextAccount of [createAccount(), account]) {
		device.openAuthSession = (url) => completeBrowserFlow(url, { account: nextAccount });
		await backup.connectDrive();
	}
	expect(backup.status.getState()).toMatchObject({ lastBackupStatus: "ok", lastBackupAt });
	expect(await backup.coverage.getCoverage()).toMatchObject({
		hasChangesSinceDrive: false,
		notInDriveCount: 0,
	});
});

test("connecting another account deletes the first one's grant from the server", async () => {
	const { backup, device, backend, account } = await createBackedUpPhone();
	device.openAuthSession = (url) => completeBrowserFlow(url, { account: createAccount() });
	await backup.connectDrive();
	const sql = `SELECT sub FROM accounts WHERE sub = '${account.sub}'`;
	await expect.poll(() => backend.queryDatabase(sql)).toEqual([]);
});

test("connecting succeeds when the list fails after consent", async () => {
	const { backup, backend, account } = await createHttpPhone();
	backend.google.faults.injectFault({ operation: "list", error: "unavailable" });
	expect(await backup.connectDrive()).toBeNull();
	expect(backup.status.getState().backupAccountEmail).toBe(account.email);
});

test("another account that cannot be listed does not inherit the last backup", async () => {
	const { backup, device, backend } = await createBackedUpPhone();
	backend.google.faults.injectFault({ operation: "list", error: "unavailable" });
	device.openAuthSession = (url) => completeBrowserFlow(url, { account: createAccount() });
	await backup.connectDrive();
	expect(backup.status.getState().lastBackupAt).toBeNull();
	expect(await backup.coverage.getCoverage()).toMatchObject({ notInDriveCount: 1 });
});

test("names an administrator's policy that blocks connecting", async () => {
	const { backup, backend } = await createHttpPhone();
	backend.google.faults.injectFault({ operation: "token", error: "adminPolicy" });
	await expect(backup.connectDrive()).rejects.toHaveProperty(
		"code",
		"backup.errors.blockedByAdmin",
	);
});

test("disconnecting ends the session on the server", async () => {
	const { backup, device, backend } = await createBackedUpPhone();
	const headers = { authorization: `Bearer ${await device.secretStore.getSecret("backupToken")}` };
	await backup.disconnectDrive();
	await expect
		.poll(() => fetch(backend.serverUrl + API_ROUTES.list, { headers }))
		.toHaveProperty("status", 401);
});

test("a reset deletes the token and the status without waiting for the server", async () => {
	const { backup, device } = await createBackedUpPhone();
	device.httpClient.sendRequest = () => new Promise(() => {});
	await backup.stopForReset();
	expect(await device.secretStore.getSecret("backupToken")).toBeNull();
	expect(backup.status.getState()).toMatchObject({
		backupAccountEmail: null,
		historyAccountEmail: null,
		lastBackupAt: null,
	});
});

test("a connect attempt that ends after a reset stores no token", async () => {
	const { backup, device, account } = await createHttpPhone();
	device.openAuthSession = async (url) => {
		await backup.stopForReset();
		return completeBrowserFlow(url, { account });
	};
	await expect(backup.connectDrive()).rejects.toHaveProperty("code", "backup.errors.cancelled");
	expect(await device.secretStore.getSecret("backupToken")).toBeNull();
});
