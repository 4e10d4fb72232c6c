import { describe, expect } from "vitest";
import { APP_RETURN_URL } from "@/utils/urls";
import {
	type ConsentChoice,
	completeBrowserFlow,
	connectAccount,
	createConnectRequest,
	getRedirectUrl,
	obtainConnectCode,
	requestSession,
	submitConsent,
} from "../support/backendConnect";
import { alice, bob, expectError, test } from "./fixtures";
import { connectPhone, Phone } from "./phone";

function getReturnUrl(serverUrl: string, choice?: ConsentChoice) {
	return completeBrowserFlow(createConnectRequest(serverUrl).connectUrl, choice);
}

function getConsentUrl(serverUrl: string) {
	return getRedirectUrl(createConnectRequest(serverUrl).connectUrl);
}

describe("the browser flow", () => {
	test("asks Google for offline access to the email and drive.file only", async ({ backend }) => {
		const { searchParams } = new URL(await getConsentUrl(backend.serverUrl));
		expect(Object.fromEntries(searchParams)).toMatchObject({
			scope: "openid email https://www.googleapis.com/auth/drive.file",
			access_type: "offline",
			state: expect.stringMatching(/^[\w-]{43}$/),
		});
	});

	test("returns to the app with a one-time code and nothing else", async ({ backend }) => {
		expect(await getReturnUrl(backend.serverUrl)).toMatch(
			/^leafkeep:\/\/drive-connected\?code=[\w-]{43}$/,
		);
	});

	test("reports refused consent", async ({ backend }) => {
		const returnUrl = await getReturnUrl(backend.serverUrl, { decision: "cancel" });
		expect(returnUrl).toBe(`${APP_RETURN_URL}?error=consent_denied`);
	});

	test("reports an unticked Drive box", async ({ backend }) => {
		const returnUrl = await getReturnUrl(backend.serverUrl, { isDriveChecked: false });
		expect(returnUrl).toBe(`${APP_RETURN_URL}?error=drive_scope_denied`);
	});

	test("reports a failed token exchange", async ({ backend, google }) => {
		google.faults.injectFault({ operation: "token", error: "apiDisabled" });
		expect(await getReturnUrl(backend.serverUrl)).toBe(`${APP_RETURN_URL}?error=connect_failed`);
	});

	test("reports an expired attempt", async ({ backend }) => {
		const callbackUrl = await submitConsent(await getConsentUrl(backend.serverUrl));
		await backend.queryDatabase("UPDATE connect_attempts SET expires_at = now()");
		expect(await getRedirectUrl(callbackUrl)).toBe(`${APP_RETURN_URL}?error=connect_failed`);
	});

	test("refuses a replayed state", async ({ backend }) => {
		const callbackUrl = await submitConsent(await getConsentUrl(backend.serverUrl));
		await getRedirectUrl(callbackUrl);
		await expect(getRedirectUrl(callbackUrl)).rejects.toThrow("400: This link has expired");
	});

	test("refuses a state that it did not issue", async ({ backend }) => {
		const callbackUrl = new URL(await submitConsent(await getConsentUrl(backend.serverUrl)));
		callbackUrl.searchParams.set("state", "unknown");
		await expect(getRedirectUrl(callbackUrl.href)).rejects.toThrow("400: This link has expired");
	});

	test.for([
		"https://example.com/drive-connected.html",
		"leafkeep://drive-connected.example.com",
		"http://localhost:8081/other.html",
	])("refuses the foreign return address %s", async (returnUrl, { backend }) => {
		const { connectUrl } = createConnectRequest(backend.serverUrl, returnUrl);
		await expectError(fetch(connectUrl, { redirect: "manual" }), 400, "invalid_request");
	});

	test("refuses a request without a PKCE challenge", async ({ backend }) => {
		const connectUrl = new URL(createConnectRequest(backend.serverUrl).connectUrl);
		connectUrl.searchParams.delete("codeChallenge");
		await expectError(fetch(connectUrl, { redirect: "manual" }), 400, "invalid_request");
	});
});

describe("the one-time code", () => {
	test("gives the email address of the chosen account", async ({ backend }) => {
		expect((await connectAccount(backend.serverUrl, bob)).email).toBe("bob@example.com");
	});

	test("is not a bearer token", async ({ backend }) => {
		const { code } = await obtainConnectCode(backend.serverUrl);
		await expectError(new Phone(backend.serverUrl, code).requestList(), 401, "reconnect_required");
	});

	test("is accepted once, also from concurrent requests", async ({ backend }) => {
		const body = await obtainConnectCode(backend.serverUrl);
		const responses = await Promise.all(
			[1, 2, 3].map(() => requestSession(backend.serverUrl, body)),
		);
		expect(responses.map(({ status }) => status).sort()).toEqual([201, 410, 410]);
	});

	test("is refused and consumed with a wrong verifier", async ({ backend }) => {
		const body = await obtainConnectCode(backend.serverUrl);
		const wrongBody = { ...body, codeVerifier: "x".repeat(43) };
		await expectError(requestSession(backend.serverUrl, wrongBody), 410, "invalid_connect_code");
		await expectError(requestSession(backend.serverUrl, body), 410, "invalid_connect_code");
	});

	test("expires", async ({ backend }) => {
		const body = await obtainConnectCode(backend.serverUrl);
		await backend.queryDatabase("UPDATE connect_codes SET expires_at = now()");
		await expectError(requestSession(backend.serverUrl, body), 410, "invalid_connect_code");
	});
});

test("an account whose email address changes stays one account", async ({ backend, google }) => {
	await connectAccount(backend.serverUrl);
	google.accounts[0].email = "alice.renamed@example.com";
	expect((await connectAccount(backend.serverUrl)).email).toBe("alice.renamed@example.com");
	expect(await backend.queryDatabase("SELECT sub FROM accounts")).toEqual([{ sub: alice.sub }]);
});

test("a second phone does not disconnect the first", async ({ backend, phone }) => {
	await connectPhone(backend.serverUrl);
	expect((await phone.requestList()).status).toBe(200);
});
