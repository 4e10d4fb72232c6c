import { expect, test } from "vitest";
import { CODE, launchApp } from "./launchApp";

async function launchUnlockedApp() {
	const app = await launchApp();
	await app.lock.setCode(CODE);
	return app;
}

function simulateBackground({ device }, wallMs: number, monotonicMs = wallMs) {
	device.setForeground(false);
	device.clock.wallTime += wallMs;
	device.clock.monotonicTime += monotonicMs;
	device.setForeground(true);
}

test.each([
	["just under 60 s", "unlocked", 59_999, 59_999],
	["60 s", "locked", 60_000, 60_000],
	["a short sleep", "unlocked", 30_000, 100],
	["60 s of sleep", "locked", 60_000, 100],
	["a clock set to before the background event", "locked", -1, 100],
	["a clock set back to just after the background event", "locked", 5000, 20_000],
	["a small automatic time correction", "unlocked", 19_700, 20_000],
])("%s in the background leaves the app %s", async (_name, expected, wallMs, monotonicMs) => {
	const app = await launchUnlockedApp();
	simulateBackground(app, wallMs, monotonicMs);
	expect(app.getStatus()).toBe(expected);
});

test("short background periods do not accumulate", async () => {
	const app = await launchUnlockedApp();
	simulateBackground(app, 40_000);
	simulateBackground(app, 40_000);
	expect(app.getStatus()).toBe("unlocked");
});

test("a second background event does not restart the timeout", async () => {
	const app = await launchUnlockedApp();
	app.device.setForeground(false);
	app.device.clock.advanceTime(60_000);
	simulateBackground(app, 0);
	expect(app.getStatus()).toBe("locked");
});

test("the app locks before it reports its return to the foreground", async () => {
	const app = await launchUnlockedApp();
	const foregroundStatuses: string[] = [];
	app.lock.state.subscribe(({ status, isInForeground }) => {
		if (isInForeground) foregroundStatuses.push(status);
	});
	simulateBackground(app, 60_000);
	expect(foregroundStatuses).toEqual(["locked"]);
});

test("work that ends in the background waits for the code after the timeout", async () => {
	const app = await launchUnlockedApp();
	app.device.setForeground(false);
	const statusAtResolution = app.lock.waitUntilUnlocked().then(app.getStatus);
	simulateBackground(app, 60_000);
	await app.lock.unlockApp(CODE);
	expect(await statusAtResolution).toBe("unlocked");
});

test("an app without a code never locks", async () => {
	const app = await launchApp();
	simulateBackground(app, 600_000);
	expect(app.getStatus()).toBe("unlocked");
});
