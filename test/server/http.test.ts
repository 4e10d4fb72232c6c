import { describe, expect } from "vitest";
import { API_ROUTES } from "@/services/backup/apiContract";
import { obtainConnectCode, requestSession } from "../support/backendConnect";
import { expectError, startCustomBackend, test } from "./fixtures";
import { Phone } from "./phone";

async function getListStatus(serverUrl: string, forwardedFor = "192.0.2.1") {
	const headers = { "x-forwarded-for": forwardedFor };
	return (await fetch(serverUrl + API_ROUTES.list, { headers })).status;
}

/** Starts a backend and uses up the rate limit of one client. */
async function startRateLimitedBackend(environment = {}) {
	const backend = await startCustomBackend({
		environment: { RATE_LIMIT_PER_MINUTE: "1", ...environment },
	});
	await getListStatus(backend.serverUrl);
	return backend;
}

describe("the rate limit", () => {
	test("resets after its window", async () => {
		const backend = await startRateLimitedBackend();
		expect(await getListStatus(backend.serverUrl)).toBe(429);
		await backend.queryDatabase("UPDATE rate_limits SET expires_at = now()");
		expect(await getListStatus(backend.serverUrl)).toBe(401);
	});

	test("does not apply to the health check", async () => {
		const { serverUrl } = await startRateLimitedBackend();
		expect((await fetch(`${serverUrl}/health`)).status).toBe(200);
	});

	test("ignores X-Forwarded-For by default", async () => {
		const { serverUrl } = await startRateLimitedBackend();
		expect(await getListStatus(serverUrl, "192.0.2.2")).toBe(429);
	});

	test("counts each client of a trusted proxy separately", async () => {
		const { serverUrl } = await startRateLimitedBackend({ TRUSTED_PROXIES: "127.0.0.0/8" });
		expect(await getListStatus(serverUrl, "192.0.2.2")).toBe(401);
	});
});

test.for([
	["http://localhost:8081", "http://localhost:8081"],
	["https://example.com", null],
])(
	"a CORS preflight from %s allows the origin %s",
	async ([origin, allowedOrigin], { backend }) => {
		const response = await fetch(backend.serverUrl + API_ROUTES.upload, {
			method: "OPTIONS",
			headers: { origin: String(origin), "access-control-request-method": "POST" },
		});
		expect(response.headers.get("access-control-allow-origin")).toBe(allowedOrigin);
	},
);

describe("the error shape is kept", () => {
	test("for an unknown route", async ({ backend }) => {
		await expectError(fetch(`${backend.serverUrl}/unknown`), 404, "not_found");
	});

	test("for a malformed URL", async ({ backend }) => {
		await expectError(fetch(`${backend.serverUrl}/backup/%E0%A4`), 400, "invalid_request");
	});

	test("for malformed JSON", async ({ backend }) => {
		const init = { method: "POST", headers: { "content-type": "application/json" }, body: "{" };
		await expectError(fetch(backend.serverUrl + API_ROUTES.session, init), 400, "invalid_request");
	});

	test("for an unexpected error", async () => {
		const backend = await startCustomBackend();
		const phone = new Phone(backend.serverUrl, "token");
		await backend.queryDatabase("DROP TABLE sessions");
		await expectError(phone.requestList(), 500, "internal_error");
	});
});

test("logs are JSON and hold no token, code or email address", async () => {
	const lines: string[] = [];
	const { serverUrl, google, queryDatabase } = await startCustomBackend({
		environment: { LOG_LEVEL: "info" },
		logStream: { write: (line) => lines.push(line) },
	});
	const sessionRequest = await obtainConnectCode(serverUrl);
	const { token } = await (await requestSession(serverUrl, sessionRequest)).json();
	const phone = new Phone(serverUrl, token);
	await phone.uploadArchive();
	await phone.requestPath(`/unknown?code=${sessionRequest.code}`);
	// PostgreSQL's error for a violated constraint quotes the row, with its email address.
	await queryDatabase("ALTER TABLE connect_codes ADD CHECK (false)");
	await expect(obtainConnectCode(serverUrl)).rejects.toThrow("connect_failed");
	google.tokens.expireAccessTokens();
	google.faults.injectFault({ operation: "token", error: "apiDisabled" });
	await phone.requestList();

	expect(lines.map((line) => JSON.parse(line).msg)).toEqual(
		expect.arrayContaining(["request completed", "Connecting failed", "Request failed"]),
	);
	const googleSecrets = ["dev-access-", "dev-refresh-", "dev-code-", "dev-client-secret"];
	for (const secret of [
		token,
		...Object.values(sessionRequest),
		...googleSecrets,
		"@example.com",
	]) {
		expect(lines.join("")).not.toContain(secret);
	}
});
