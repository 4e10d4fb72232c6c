import { expect } from "vitest";
import {
	createConnectRequest,
	getRedirectUrl,
	obtainConnectCode,
	requestSession,
	submitConsent,
} from "../support/backendConnect";
import {
	alice,
	expectError,
	startCustomBackend,
	startSecondInstance,
	test,
	waitForOperation,
} from "./fixtures";
import { getMd5, LARGE_ARCHIVE, Phone } from "./phone";

test("one connect and one backup run across two instances", async ({ backend }) => {
	const firstUrl = backend.serverUrl;
	const secondUrl = (await startSecondInstance(backend)).serverUrl;

	const { connectUrl, codeVerifier } = createConnectRequest(firstUrl);
	const callbackUrl = await submitConsent(await getRedirectUrl(connectUrl));
	const returnUrl = new URL(await getRedirectUrl(callbackUrl.replace(firstUrl, secondUrl)));
	const code = returnUrl.searchParams.get("code") ?? "";
	const { token } = await (await requestSession(firstUrl, { code, codeVerifier })).json();
	const { backup } = await new Phone(secondUrl, token).uploadArchive(LARGE_ARCHIVE);

	expect(await new Phone(firstUrl, token).getDownloadMd5(backup.id)).toBe(getMd5(LARGE_ARCHIVE));
});

test("instances share one rate limit", async () => {
	const backend = await startCustomBackend({ environment: { RATE_LIMIT_PER_MINUTE: "1" } });
	const { serverUrl } = await startSecondInstance(backend);
	await new Phone(backend.serverUrl, "unknown").requestList();
	await expectError(new Phone(serverUrl, "unknown").requestList(), 429, "rate_limited");
});

test("an instance deletes the grant of an expired one-time code", async ({ backend }) => {
	await obtainConnectCode(backend.serverUrl);
	await backend.queryDatabase("UPDATE connect_codes SET expires_at = now()");
	await startSecondInstance(backend);
	const getCodes = () => backend.queryDatabase("SELECT sub FROM connect_codes");
	await expect.poll(getCodes).toEqual([]);
});

test("the expired lock of a crashed instance does not block an upload", async ({
	backend,
	phone,
}) => {
	await backend.queryDatabase(
		`INSERT INTO locks VALUES ('folder:${alice.sub}', gen_random_uuid(), now())`,
	);
	expect((await phone.requestUpload()).status).toBe(201);
	expect(await backend.queryDatabase("SELECT name FROM locks")).toEqual([]);
});

test.for([
	["finishes a running upload", "50000", { status: 201 }],
	["ends a running upload after its timeout", "0", { error: expect.any(Error) }],
] as const)("shutdown %s", async ([, timeoutMs, expectedResult], { backend, google, phone }) => {
	const instance = await startSecondInstance(backend, { SHUTDOWN_TIMEOUT_MS: timeoutMs });
	const { request, result } = new Phone(instance.serverUrl, phone.token).openUpload(LARGE_ARCHIVE);
	request.flushHeaders();
	await waitForOperation(google, "startUpload");
	const shutdown = instance.close();
	request.end(LARGE_ARCHIVE);
	await shutdown;
	expect(await result).toMatchObject(expectedResult);
});
