import { test as baseTest, expect, onTestFinished } from "vitest";
import { type ApiErrorCode, errorResponseSchema } from "@/services/backup/apiContract";
import type { Operation } from "../../dev/google/faults";
import type { GoogleStandIn } from "../../dev/google/startGoogleStandIn";
import { TEST_ACCOUNTS } from "../../dev/google/testAccounts";
import type { DevBackendOptions } from "../../dev/server/startDevBackend";
import { type Environment, parseConfig } from "../../server/src/config";
import { startServer } from "../../server/src/startServer";
import { startTestBackend, type TestBackend } from "../support/backend";
import { connectPhone, type Phone } from "./phone";

export const { alice, bob } = TEST_ACCOUNTS;

interface Fixtures {
	fileBackend: TestBackend;
	backend: TestBackend;
	google: GoogleStandIn;
	phone: Phone;
}

async function resetBackend({ google, queryDatabase }: TestBackend) {
	google.faults.clearFaults();
	for (const { sub } of google.accounts.splice(
		0,
		Number.POSITIVE_INFINITY,
		{ ...alice },
		{ ...bob },
	)) {
		while (google.files.listFiles(sub).length > 0)
			await google.files.deleteFile(sub, google.files.listFiles(sub)[0].id);
	}
	const tables = ["accounts", "connect_attempts", "connect_codes", "locks", "rate_limits"];
	await queryDatabase(tables.map((table) => `DELETE FROM ${table}`).join(";"));
}

/** Gives each test an empty database and Drive. `phone` is connected as alice. */
export const test = baseTest.extend<Fixtures>({
	fileBackend: [
		// biome-ignore lint/correctness/noEmptyPattern: Vitest reads a fixture's dependencies from this pattern.
		async ({}, provide) => {
			const backend = await startTestBackend();
			await provide(backend);
			await backend.close();
		},
		{ scope: "file" },
	],
	backend: async ({ fileBackend }, provide) => {
		await provide(fileBackend);
		await resetBackend(fileBackend);
	},
	google: ({ backend }, provide) => provide(backend.google),
	phone: async ({ backend }, provide) => provide(await connectPhone(backend.serverUrl)),
});

/** For a test that changes the schema, or needs other options than the `backend` fixture has. */
export async function startCustomBackend(options: DevBackendOptions = {}) {
	const backend = await startTestBackend(options);
	onTestFinished(backend.close);
	return backend;
}

export async function expectError(request: Promise<Response>, status: number, code: ApiErrorCode) {
	const response = await request;
	const body = errorResponseSchema.parse(await response.json());
	expect({ status: response.status, ...body }).toMatchObject({ status, code });
}

/** Resolves when the stand-in next receives a request for `operation`. */
export function waitForOperation(google: GoogleStandIn, operation: Operation) {
	return new Promise<void>((resolve) => {
		google.faults.injectFault({ operation, count: 1, beforeRequest: resolve });
	});
}

/** Every archive in alice's Drive, whether or not the server lists it. */
export function getDriveArchives(google: GoogleStandIn) {
	return google.files.listFiles(alice.sub).filter((file) => file.size !== undefined);
}

export function getDriveFolders(google: GoogleStandIn) {
	return google.files.listFiles(alice.sub).filter((file) => file.size === undefined);
}

/** Starts another server on the database and the Google stand-in of `backend`. */
export async function startSecondInstance(backend: TestBackend, environment: Environment = {}) {
	const config = parseConfig({ ...backend.environment, PORT: "0", ...environment });
	const { port, close } = await startServer({ config, googleEndpoints: backend.google.endpoints });
	onTestFinished(close);
	return { serverUrl: `http://127.0.0.1:${port}`, close };
}
