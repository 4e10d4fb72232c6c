import { describe, expect } from "vitest";
import { obtainConnectCode } from "../support/backendConnect";
import { alice, expectError, test } from "./fixtures";
import { connectPhone, Phone } from "./phone";

test("each authenticated route refuses an unknown token", async ({ backend }) => {
	const phone = new Phone(backend.serverUrl, "unknown");
	const requests = [
		phone.requestList(),
		phone.requestUpload(),
		phone.requestBackup("id"),
		phone.requestBackup("id", "DELETE"),
		phone.requestDisconnect(),
	];
	for (const request of requests) await expectError(request, 401, "reconnect_required");
});

test("the database holds no token in plain text", async ({ backend, phone }) => {
	const { code } = await obtainConnectCode(backend.serverUrl);
	const rows = await backend.queryDatabase(`
		SELECT token_hash, encode(encrypted_grant, 'escape') FROM sessions JOIN accounts USING (sub)
		UNION ALL SELECT code_hash, encode(encrypted_grant, 'escape') FROM connect_codes`);
	expect(rows).toHaveLength(2);
	for (const secret of [phone.token, code, "dev-refresh-", "dev-access-"]) {
		expect(JSON.stringify(rows)).not.toContain(secret);
	}
});

describe("disconnecting", () => {
	test("ends that phone's token only", async ({ backend, phone }) => {
		const otherPhone = await connectPhone(backend.serverUrl);
		expect((await phone.requestDisconnect()).status).toBe(204);
		await expectError(phone.requestList(), 401, "reconnect_required");
		expect((await otherPhone.requestUpload()).status).toBe(201);
	});

	test("deletes the grant with the last token, also for concurrent requests", async ({
		backend,
		phone,
	}) => {
		const otherPhone = await connectPhone(backend.serverUrl);
		await Promise.all([phone.requestDisconnect(), otherPhone.requestDisconnect()]);
		expect(await backend.queryDatabase("SELECT sub FROM accounts")).toEqual([]);
	});

	test("leaves the backups for the next connection", async ({ backend, phone }) => {
		const { backup } = await phone.uploadArchive();
		await phone.requestDisconnect();
		const newPhone = await connectPhone(backend.serverUrl);
		expect(await newPhone.listBackups()).toEqual([backup]);
	});
});

describe("Google's tokens", () => {
	test("an expired access token is refreshed once and then reused", async ({ google, phone }) => {
		google.tokens.expireAccessTokens();
		google.faults.injectFault({ operation: "token", skipCount: 1, error: "apiDisabled" });
		expect((await phone.requestList()).status).toBe(200);
		expect((await phone.requestList()).status).toBe(200);
	});

	test("a failing token endpoint does not end the session", async ({ google, phone }) => {
		google.tokens.expireAccessTokens();
		google.faults.injectFault({ operation: "token", count: 1, error: "apiDisabled" });
		await expectError(phone.requestList(), 502, "drive_unavailable");
		expect((await phone.requestList()).status).toBe(200);
	});

	test("a revoked grant asks to reconnect and is deleted", async ({ backend, google, phone }) => {
		google.tokens.revokeGrant(alice.sub);
		await expectError(phone.requestList(), 401, "reconnect_required");
		expect(await backend.queryDatabase("SELECT sub FROM accounts")).toEqual([]);
	});

	test("a new grant does not restore a phone that was revoked", async ({
		backend,
		google,
		phone,
	}) => {
		google.tokens.revokeGrant(alice.sub);
		const newPhone = await connectPhone(backend.serverUrl);
		await expectError(phone.requestList(), 401, "reconnect_required");
		expect((await newPhone.requestList()).status).toBe(200);
	});

	test("reconnecting replaces a grant that does not decrypt", async ({ backend, phone }) => {
		await backend.queryDatabase("UPDATE accounts SET encrypted_grant = encrypted_grant || 'x'");
		await expectError(phone.requestList(), 401, "reconnect_required");
		const newPhone = await connectPhone(backend.serverUrl);
		expect((await newPhone.requestList()).status).toBe(200);
	});
});
