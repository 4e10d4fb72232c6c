import { expect, test, vi } from "vitest";
import {
	CODE,
	launchApp,
	launchLockedApp,
	NEW_CODE,
	submitWrongCodes,
	WRONG_CODE,
} from "./launchApp";

const DAY_MS = 86_400_000;

async function launchBlockedApp() {
	const app = await launchLockedApp();
	await submitWrongCodes(app, 5);
	return app;
}

test("the right code opens the app at the fifth attempt", async () => {
	const app = await launchLockedApp();
	await submitWrongCodes(app, 4);
	expect(await app.lock.unlockApp(CODE)).toBe(true);
});

test.each([
	[29_999, false],
	[30_000, true],
])("%i ms after five wrong codes, the right code is accepted: %s", async (durationMs, expected) => {
	const { lock, device } = await launchBlockedApp();
	device.clock.advanceTime(durationMs);
	expect(await lock.unlockApp(CODE)).toBe(expected);
});

test("each further five wrong codes double the block, up to an hour", async () => {
	const app = await launchLockedApp();
	const blockSeconds: number[] = [];
	for (let index = 0; index < 9; index++) {
		await submitWrongCodes(app, 5);
		const { remainingBlockMs } = app.lock.attempts.getSummary();
		blockSeconds.push(remainingBlockMs / 1000);
		app.device.clock.advanceTime(remainingBlockMs);
	}
	expect(blockSeconds).toEqual([30, 60, 120, 240, 480, 960, 1920, 3600, 3600]);
});

test("the right code resets the doubling", async () => {
	const app = await launchBlockedApp();
	app.device.clock.advanceTime(30_000);
	await app.lock.unlockApp(CODE);
	await submitWrongCodes(app, 5);
	expect(app.lock.attempts.getSummary().remainingBlockMs).toBe(30_000);
});

test("a relaunch after each wrong code gains no attempt", async () => {
	const { device } = await launchLockedApp();
	for (let index = 0; index < 5; index++) await submitWrongCodes(await launchApp(device), 1);
	expect(await (await launchApp(device)).lock.unlockApp(CODE)).toBe(false);
});

test("an attempt is persisted as failed before it is checked", async () => {
	const { lock, device } = await launchLockedApp();
	const setValue = vi.spyOn(device.keyValueStore, "set");
	await lock.unlockApp(CODE);
	const storedCounts = setValue.mock.calls.map(([, value]) => JSON.parse(value).state.failedCount);
	expect(storedCounts).toEqual([1, 0]);
});

test("an attempt that cannot be persisted does not unlock", async () => {
	const app = await launchLockedApp();
	vi.spyOn(app.device.keyValueStore, "set").mockImplementationOnce(() => {
		throw new Error("Write failed");
	});
	await expect(app.lock.unlockApp(CODE)).rejects.toThrow("Write failed");
	expect(app.getStatus()).toBe("locked");
});

test("concurrent submissions gain no attempt", async () => {
	const app = await launchLockedApp();
	const codes = ["0001", "0002", "0003", "0004", "0005", CODE];
	await Promise.all(codes.map((code) => app.lock.unlockApp(code)));
	expect(app.getStatus()).toBe("locked");
});

test("submissions during a block do not extend it", async () => {
	const app = await launchBlockedApp();
	await submitWrongCodes(app, 5);
	app.device.clock.advanceTime(30_000);
	expect(await app.lock.unlockApp(CODE)).toBe(true);
});

test("a clock set forwards does not end the block, even after a relaunch", async () => {
	const { lock, device } = await launchBlockedApp();
	device.clock.wallTime += DAY_MS;
	expect(await lock.unlockApp(CODE)).toBe(false);
	expect(await (await launchApp(device)).lock.unlockApp(CODE)).toBe(false);
});

test("a clock set backwards does not extend the block", async () => {
	const { device } = await launchBlockedApp();
	device.clock.wallTime -= DAY_MS;
	device.clock.advanceTime(30_000);
	expect(await (await launchApp(device)).lock.unlockApp(CODE)).toBe(true);
});

test("a reboot neither ends nor extends the block", async () => {
	const { lock, device } = await launchBlockedApp();
	device.clock.advanceTime(10_000);
	lock.attempts.updateBlock();
	device.clock.monotonicTime = 0;
	const relaunchedApp = await launchApp(device);
	device.clock.advanceTime(19_999);
	expect(await relaunchedApp.lock.unlockApp(CODE)).toBe(false);
	device.clock.advanceTime(1);
	expect(await relaunchedApp.lock.unlockApp(CODE)).toBe(true);
});

test("unlocking, changing and removing share the counter", async () => {
	const app = await launchLockedApp();
	await submitWrongCodes(app, 2);
	await app.lock.verifyCode(WRONG_CODE);
	await app.lock.changeCode(WRONG_CODE, NEW_CODE);
	await app.lock.removeCode(WRONG_CODE);
	expect(await app.lock.removeCode(CODE)).toBe(false);
});
