import { setImmediate } from "node:timers/promises";
import { MutationObserver } from "@tanstack/react-query";
import { expect, test, vi } from "vitest";
import { createQueryClient } from "@/hooks/queryClient";
import { AppError } from "@/utils/AppError";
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

test.each([
	["an unexpected error", new Error("Write failed"), 1],
	["a refusal by a rule", new AppError("library.errors.nameEmpty", "Empty name"), 0],
])("a mutation that fails with %s", async (_name, error, expectedReportCount) => {
	const app = await startMonitoredApp({ isMonitoringEnabled: true });
	const observer = new MutationObserver(createQueryClient(app), {
		mutationFn: () => Promise.reject(error),
	});
	await expect(observer.mutate()).rejects.toBe(error);
	await setImmediate();
	expect(app.client.captureException).toHaveBeenCalledTimes(expectedReportCount);
});
