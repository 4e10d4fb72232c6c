import { createHash, randomBytes } from "node:crypto";
import {
	API_ROUTES,
	type SessionRequest,
	sessionResponseSchema,
} from "@/services/backup/apiContract";
import { APP_RETURN_URL } from "@/utils/urls";
import { TEST_ACCOUNTS, type TestAccount } from "../../dev/google/testAccounts";

export interface ConsentChoice {
	account?: TestAccount;
	decision?: "allow" | "cancel";
	isDriveChecked?: boolean;
}

export async function getRedirectUrl(url: string, init?: RequestInit) {
	const response = await fetch(url, { ...init, redirect: "manual" });
	const body = await response.text();
	const location = response.headers.get("location");
	if (!location) throw new Error(`Expected a redirect, got ${response.status}: ${body}`);
	return location;
}

export function createConnectRequest(serverUrl: string, returnUrl = APP_RETURN_URL) {
	const codeVerifier = randomBytes(32).toString("base64url");
	const codeChallenge = createHash("sha256").update(codeVerifier).digest("base64url");
	const query = new URLSearchParams({ returnUrl, codeChallenge });
	return { connectUrl: `${serverUrl}${API_ROUTES.connect}?${query}`, codeVerifier };
}

/** Submits the stand-in's consent form and returns the server's callback URL. */
export function submitConsent(consentUrl: string, choice: ConsentChoice = {}) {
	const { account = TEST_ACCOUNTS.alice, decision = "allow", isDriveChecked = true } = choice;
	const body = new URLSearchParams({ sub: account.sub, decision });
	if (isDriveChecked) body.set("drive", "on");
	return getRedirectUrl(consentUrl, { method: "POST", body });
}

/** Acts as the system browser from `connectUrl` on, and returns the URL that reopens the app. */
export async function completeBrowserFlow(connectUrl: string, choice?: ConsentChoice) {
	const consentUrl = await getRedirectUrl(connectUrl);
	return getRedirectUrl(await submitConsent(consentUrl, choice));
}

export async function obtainConnectCode(serverUrl: string, account?: TestAccount) {
	const { connectUrl, codeVerifier } = createConnectRequest(serverUrl);
	const returnUrl = await completeBrowserFlow(connectUrl, { account });
	const code = new URL(returnUrl).searchParams.get("code");
	if (!code) throw new Error(`Expected a code in ${returnUrl}`);
	return { code, codeVerifier };
}

export function requestSession(serverUrl: string, body: SessionRequest) {
	return fetch(serverUrl + API_ROUTES.session, {
		method: "POST",
		headers: { "content-type": "application/json" },
		body: JSON.stringify(body),
	});
}

/** Runs the whole connect flow and returns the bearer token and the email address. */
export async function connectAccount(serverUrl: string, account?: TestAccount) {
	const response = await requestSession(serverUrl, await obtainConnectCode(serverUrl, account));
	return sessionResponseSchema.parse(await response.json());
}
