import fc from "fast-check";
import { describe, expect, vi } from "vitest";
import { UPLOAD_CHUNK_BYTES } from "@/services/backup/apiContract";
import type { Fault } from "../../dev/google/faults";
import { expectError, getDriveArchives, startSecondInstance, test } from "./fixtures";
import { getMd5, LARGE_ARCHIVE, Phone } from "./phone";

// The smallest chunk that Drive accepts.
vi.mock("@/services/backup/apiContract", async (importOriginal) => ({
	...(await importOriginal<object>()),
	UPLOAD_CHUNK_BYTES: 256 * 1024,
}));

describe("a lasting Drive failure", () => {
	test.for([
		["driveFull", 507, "drive_full"],
		["rateLimit", 429, "rate_limited"],
		["userRateLimit", 429, "rate_limited"],
		["dailyLimit", 429, "rate_limited"],
		["tooManyRequests", 429, "rate_limited"],
		["unavailable", 502, "drive_unavailable"],
		["apiDisabled", 502, "drive_unavailable"],
		["notFound", 502, "drive_unavailable"],
		["missingScope", 401, "reconnect_required"],
	] as const)("%s in mid-upload gives %i %s", async ([error, status, code], { google, phone }) => {
		google.faults.injectFault({ operation: "uploadChunk", skipCount: 1, error });
		await expectError(phone.requestUpload(LARGE_ARCHIVE), status, code);
		expect(getDriveArchives(google)).toEqual([]);
	});

	test("a full Drive is reported before the body is sent", async ({ google, phone }) => {
		google.faults.injectFault({ operation: "startUpload", error: "driveFull" });
		const { request, result } = phone.openUpload(LARGE_ARCHIVE);
		request.flushHeaders();
		expect(await result).toMatchObject({ status: 507, body: { code: "drive_full" } });
		request.destroy();
	});

	test("dropped connections give drive_unavailable", async ({ google, phone }) => {
		google.faults.injectFault({ dropResponse: true });
		await expectError(phone.requestList(), 502, "drive_unavailable");
	});

	test("responses slower than the timeout give drive_unavailable", async ({
		backend,
		google,
		phone,
	}) => {
		const { serverUrl } = await startSecondInstance(backend, { GOOGLE_TIMEOUT_MS: "1" });
		// Each timeout takes about a second, so only the last attempt waits for one.
		google.faults.injectFault({ count: 4, error: "rateLimit" });
		google.faults.injectFault({ skipCount: 4, delayMs: 600_000 });
		await expectError(new Phone(serverUrl, phone.token).requestList(), 502, "drive_unavailable");
	});

	test("a download that cannot start gives an error response", async ({ google, phone }) => {
		const { backup } = await phone.uploadArchive();
		google.faults.injectFault({ operation: "download", error: "rateLimit" });
		await expectError(phone.requestBackup(backup.id), 429, "rate_limited");
	});

	test("a download that cannot resume fails and does not end short", async ({ google, phone }) => {
		const { backup } = await phone.uploadArchive(LARGE_ARCHIVE);
		google.faults.injectFault({
			operation: "download",
			disconnectAfterBytes: UPLOAD_CHUNK_BYTES / 4,
		});
		google.faults.injectFault({ operation: "download", skipCount: 1, error: "unavailable" });
		await expect(phone.getDownloadMd5(backup.id)).rejects.toThrow("terminated");
	});
});

describe("a transient Drive failure", () => {
	test.for<[string, Fault]>([
		["a rate-limited start", { operation: "startUpload", count: 4, error: "rateLimit" }],
		["a refused first chunk", { error: "unavailable" }],
		["a rate-limited later chunk", { skipCount: 1, count: 3, error: "userRateLimit" }],
		["a slow chunk", { delayMs: 100 }],
		["a chunk that is cut off", { skipCount: 1, disconnectAfterBytes: 100_001 }],
		["a lost response to a chunk", { dropResponse: true }],
		["a lost response to the last chunk", { skipCount: 2, dropResponse: true }],
	])("an upload completes once after %s", async ([, fault], { google, phone }) => {
		google.faults.injectFault({ operation: "uploadChunk", count: 1, ...fault });
		await phone.uploadArchive(LARGE_ARCHIVE);
		expect(getDriveArchives(google)).toMatchObject([{ md5Checksum: getMd5(LARGE_ARCHIVE) }]);
	});

	test("an upload outlasts its access token", async ({ google, phone }) => {
		const beforeRequest = () => google.tokens.expireAccessTokens();
		google.faults.injectFault({ operation: "uploadChunk", skipCount: 1, count: 1, beforeRequest });
		expect((await phone.requestUpload(LARGE_ARCHIVE)).status).toBe(201);
	});

	test("a delete whose response is lost succeeds", async ({ google, phone }) => {
		const { backup } = await phone.uploadArchive();
		google.faults.injectFault({ operation: "delete", count: 1, dropResponse: true });
		expect((await phone.requestBackup(backup.id, "DELETE")).status).toBe(204);
	});

	test("an archive is unchanged wherever its transfers are cut off", async ({ google, phone }) => {
		const sizeArbitrary = fc.integer({ min: UPLOAD_CHUNK_BYTES / 4, max: LARGE_ARCHIVE.length });
		const cutsArbitrary = fc.array(fc.nat(UPLOAD_CHUNK_BYTES), { minLength: 1, maxLength: 3 });
		const property = fc.asyncProperty(sizeArbitrary, cutsArbitrary, async (sizeBytes, cuts) => {
			google.faults.clearFaults();
			for (const [skipCount, disconnectAfterBytes] of cuts.entries()) {
				for (const operation of ["uploadChunk", "download"] as const) {
					google.faults.injectFault({ operation, skipCount, count: 1, disconnectAfterBytes });
				}
			}
			const archive = LARGE_ARCHIVE.subarray(0, sizeBytes);
			const { backup } = await phone.uploadArchive(archive);
			expect(await phone.getDownloadMd5(backup.id)).toBe(getMd5(archive));
		});
		await fc.assert(property, {
			seed: 5,
			numRuns: 15,
			examples: [[UPLOAD_CHUNK_BYTES / 4, [0, 1, 0]]],
		});
	});
});
