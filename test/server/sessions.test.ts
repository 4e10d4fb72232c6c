import { describe, expect } from "vitest";
import { REPLACEMENT_CLIENT } from "../../dev/google/testAccounts";
import {
	completeBrowserFlow,
	createConnectRequest,
	getRedirectUrl,
	obtainConnectCode,
	requestSession,
	submitConsent,
} from "../support/backendConnect";
import { alice, expectError, startSecondInstance, test } from "./fixtures";
import { connectPhone, Phone } from "./phone";
import { ResumableUpload } from "./resumableUpload";

test("each authenticated route refuses an unknown token", async ({ backend }) => {
	const phone = new Phone(backend.serverUrl, "unknown");
	const upload = new ResumableUpload(phone);
	const requests = [
		phone.requestList(),
		phone.requestUpload(),
		phone.requestBackup("id"),
		phone.requestBackup("id", "DELETE"),
		phone.requestFlags("id", { isKept: true }),
		upload.requestProgress(),
		upload.requestChunk(0),
		upload.requestCancellation(),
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

describe("after the operator changes the OAuth client", () => {
	const environment = {
		GOOGLE_CLIENT_ID: REPLACEMENT_CLIENT.id,
		GOOGLE_CLIENT_SECRET: REPLACEMENT_CLIENT.secret,
	};

	test("unauthorized_client asks to reconnect", async ({ backend, google, phone }) => {
		const { serverUrl } = await startSecondInstance(backend, environment);
		google.tokens.expireAccessTokens();
		await expectError(new Phone(serverUrl, phone.token).requestList(), 401, "reconnect_required");
	});

	test("connecting replaces the grant of the old client", async ({ backend, google, phone }) => {
		const { backup } = await phone.uploadArchive();
		const { serverUrl } = await startSecondInstance(backend, environment);
		const { connectUrl, codeVerifier } = createConnectRequest(serverUrl);
		const callbackUrl = await submitConsent(await getRedirectUrl(connectUrl));
		const returnUrl = await getRedirectUrl(callbackUrl.replace(backend.serverUrl, serverUrl));
		const code = new URL(returnUrl).searchParams.get("code") ?? "";
		const { token } = await (await requestSession(serverUrl, { code, codeVerifier })).json();
		google.tokens.expireAccessTokens();
		expect(await new Phone(serverUrl, token).listBackups()).toEqual([backup]);
	});

	test("invalid_client deletes neither the grant nor the session", async ({
		backend,
		google,
		phone,
	}) => {
		const { serverUrl } = await startSecondInstance(backend, { GOOGLE_CLIENT_SECRET: "mistyped" });
		google.tokens.expireAccessTokens();
		await expectError(new Phone(serverUrl, phone.token).requestList(), 502, "drive_unavailable");
		expect((await phone.requestList()).status).toBe(200);
	});
});

describe("an administrator's policy", () => {
	test("blocks a refresh and keeps the session", async ({ google, phone }) => {
		google.tokens.expireAccessTokens();
		google.faults.injectFault({ operation: "token", count: 1, error: "adminPolicy" });
		await expectError(phone.requestList(), 423, "blocked_by_admin");
		expect((await phone.requestList()).status).toBe(200);
	});

	test("blocks a Drive request", async ({ google, phone }) => {
		google.faults.injectFault({ operation: "list", error: "domainPolicy" });
		await expectError(phone.requestList(), 423, "blocked_by_admin");
	});

	test("blocks connecting", async ({ backend, google }) => {
		google.faults.injectFault({ operation: "token", error: "adminPolicy" });
		const returnUrl = await completeBrowserFlow(createConnectRequest(backend.serverUrl).connectUrl);
		expect(new URL(returnUrl).searchParams.get("error")).toBe("blocked_by_admin");
	});
});
