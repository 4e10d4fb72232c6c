import { setImmediate } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { launchApp } from "../lock/launchApp";

async function startMonitoredApp({ isMonitoringEnabled }) {
	const app = await launchApp();
	const client = { captureException: vi.fn(), captureMessage: vi.fn() };
	const startClient = vi.fn(async () => client);
	app.device.startMonitoringClient = startClient;
	app.preferences.setState({ isMonitoringEnabled });
	await app.launcher.startApp();
	return { ...app, client, startClient };
}

test("a launch is tracked once", async () => {
	const { client } = await startMonitoredApp({ isMonitoringEnabled: true });
	await setImmediate();
	expect(client.captureMessage.mock.calls).toEqual([["app_launched"]]);
});

test("the client does not start while reports are off", async () => {
	const { monitoring, startClient } = await startMonitoredApp({ isMonitoringEnabled: false });
	monitoring.reportError(new Error("Failure"));
	expect(startClient).not.toHaveBeenCalled();
});

test("the client starts once when reports are turned on", async () => {
	const { preferences, startClient } = await startMonitoredApp({ isMonitoringEnabled: false });
	preferences.setState({ isMonitoringEnabled: true });
	preferences.setState({ language: "fr" });
	expect(startClient).toHaveBeenCalledOnce();
});
