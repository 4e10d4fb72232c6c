import { pbkdf2Sync } from "node:crypto";
import { describe, expect, test, vi } from "vitest";
import { createNodeDevice } from "../../support/devices";
import { runWithEachFault } from "../../support/faults";
import { CODE, launchApp, launchLockedApp, NEW_CODE, WRONG_CODE } from "./launchApp";

async function readStoredHash({ device }) {
	return JSON.parse(await device.secretStore.getSecret("privacyCode"));
}

function computeDigest(code, salt, iterationCount) {
	return pbkdf2Sync(code, Buffer.from(salt, "hex"), iterationCount, 32, "sha256").toString("hex");
}

describe("the code", () => {
	test("an app without a code starts unlocked", async () => {
		expect((await launchApp()).getStatus()).toBe("unlocked");
	});

	test.each([
		[CODE, "unlocked"],
		[WRONG_CODE, "locked"],
		[`${CODE}0`, "locked"],
		["", "locked"],
	])("entering %j leaves the app %s", async (code, expectedStatus) => {
		const app = await launchLockedApp();
		await app.lock.unlockApp(code);
		expect(app.getStatus()).toBe(expectedStatus);
	});

	test.each(["123", "1234567", "12a4", "1234\n", "١٢٣٤"])("setCode rejects %j", async (code) => {
		const { lock, device } = await launchApp();
		await expect(lock.setCode(code)).rejects.toThrow();
		expect(await device.secretStore.getSecret("privacyCode")).toBeNull();
	});

	test("setCode does not replace an existing code", async () => {
		const { lock } = await launchLockedApp();
		await expect(lock.setCode(NEW_CODE)).rejects.toThrow("already set");
	});

	test("changeCode replaces the code", async () => {
		const { lock } = await launchLockedApp();
		await lock.changeCode(CODE, NEW_CODE);
		expect([await lock.verifyCode(CODE), await lock.verifyCode(NEW_CODE)]).toEqual([false, true]);
	});

	test("removeCode opens the next launch", async () => {
		const { lock, device } = await launchLockedApp();
		await lock.removeCode(CODE);
		expect((await launchApp(device)).getStatus()).toBe("unlocked");
	});

	test.each(["changeCode", "removeCode"])("%s needs the current code", async (method) => {
		const { lock } = await launchLockedApp();
		expect(await lock[method](WRONG_CODE, NEW_CODE)).toBe(false);
		expect(await lock.verifyCode(CODE)).toBe(true);
	});

	test("a removal that overlaps a change leaves no flag without a hash", async () => {
		const { lock, device } = await launchLockedApp();
		await Promise.allSettled([lock.removeCode(CODE), lock.changeCode(CODE, NEW_CODE)]);
		expect((await launchApp(device)).getStatus()).toBe("unlocked");
	});
});

describe("the stored hash", () => {
	test("equals PBKDF2-SHA256 of the code with the stored parameters", async () => {
		const { salt, iterationCount, digest } = await readStoredHash(await launchLockedApp());
		expect(digest).toBe(computeDigest(CODE, salt, iterationCount));
	});

	test("differs between two installations with the same code", async () => {
		const first = await readStoredHash(await launchLockedApp());
		const second = await readStoredHash(await launchLockedApp());
		expect(first.digest).not.toBe(second.digest);
	});

	test("is verified with its own iteration count", async () => {
		const app = await launchLockedApp();
		const hash = await readStoredHash(app);
		const olderHash = { ...hash, iterationCount: 7, digest: computeDigest(CODE, hash.salt, 7) };
		await app.device.secretStore.setSecret("privacyCode", JSON.stringify(olderHash));
		expect(await app.lock.unlockApp(CODE)).toBe(true);
	});

	test("is read back before the code is enabled", async () => {
		const { lock, device } = await launchApp();
		vi.spyOn(device.secretStore, "setSecret").mockResolvedValue();
		await expect(lock.setCode(CODE)).rejects.toMatchObject({ code: "lock.errors.codeNotSaved" });
		expect((await launchApp(device)).getStatus()).toBe("unlocked");
	});
});

/** Returns the code that opens the app, or null when it opens without one. */
async function findWorkingCode({ lock, getStatus }) {
	if (getStatus() === "unlocked") return null;
	for (const code of [CODE, NEW_CODE]) if (await lock.unlockApp(code)) return code;
	throw new Error("Neither code opens the app");
}

describe.each([
	{ method: "setCode", codes: [NEW_CODE], oldCode: null, newCode: NEW_CODE },
	{ method: "changeCode", codes: [CODE, NEW_CODE], oldCode: CODE, newCode: NEW_CODE },
	{ method: "removeCode", codes: [CODE], oldCode: CODE, newCode: null },
])("$method", ({ method, codes, oldCode, newCode }) => {
	test.each([
		{ mode: "error", codesAfterFailure: [oldCode] },
		{ mode: "kill", codesAfterFailure: [oldCode, newCode] },
	] as const)("never locks the owner out: $mode at each step", ({ mode, codesAfterFailure }) =>
		runWithEachFault(mode, {
			async setUp(core) {
				const { lock } = await launchApp(createNodeDevice(core));
				if (oldCode) await lock.setCode(oldCode);
				return lock;
			},
			runOperation: (lock) => lock[method](...codes),
			async verify(core, _lock, hasSucceeded) {
				const workingCode = await findWorkingCode(await launchApp(createNodeDevice(core)));
				expect(workingCode).toBeOneOf(hasSucceeded ? [newCode] : [...codesAfterFailure]);
			},
		}),
	);
});
