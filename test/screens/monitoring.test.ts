import { MonitoringService } from "@/services/monitoring/MonitoringService";
import { createPreferencesStore } from "@/services/preferencesStore";
import { AppError } from "@/utils/AppError";

const MARK = "MarkedLease";
const BUNDLE_FRAME = `at saveDocument (address at /var/${MARK}/Leafkeep.app/main.jsbundle:1:4200)`;

// The SDK starts an interval on import, which would keep the test process alive.
jest.useFakeTimers({ advanceTimers: true });
// Each copy of the SDK's core uses the same global client and scope.
const Sentry = require("@sentry/core");
const { startSentry } = require("@/device/privacy/sentry");

// The real SDK and its transport run unchanged; their requests end here.
const sendRequest = jest.fn(async (_url, _request) => ({ status: 200, headers: new Map() }));
Object.assign(globalThis, { fetch: sendRequest });

const preferences = createPreferencesStore({
	getString: () => undefined,
	set: () => {},
	remove: () => {},
	getAllKeys: () => [],
});
const monitoring = new MonitoringService({
	device: { startMonitoringClient: async (filterEvent) => startSentry(filterEvent) },
	preferences,
});

async function readRequests() {
	await new Promise(setImmediate);
	await Sentry.flush();
	return sendRequest.mock.calls;
}

/** A request body has three lines: the envelope header, the item header and the event. */
async function readEvents() {
	return (await readRequests()).map(([, { body }]) => JSON.parse(body.split("\n")[2]));
}

function createError(properties: object) {
	return Object.assign(new Error("Failure"), properties);
}

beforeAll(async () => {
	process.env.EXPO_PUBLIC_SENTRY_DSN = "https://key@sentry.invalid/1";
	ErrorUtils.setGlobalHandler(() => {});
	monitoring.startReporting();
	await readRequests();
});

beforeEach(() => {
	sendRequest.mockClear();
	preferences.setState({ isMonitoringEnabled: true });
});

test.each([
	["a message", new Error(`Cannot open file:///data/${MARK}.pdf`)],
	["a message that looks like a frame", new Error(`Cannot open\n at ${MARK} (${MARK}.pdf:1:2)`)],
	[
		"a frame that names the bundle",
		new Error(`Cannot open\n at ${MARK} (${MARK}main.jsbundle:1:2)`),
	],
	["an error name", createError({ name: MARK })],
	["a property", createError({ code: MARK, path: MARK })],
	["a cause", new Error("Failure", { cause: new Error(MARK) })],
	["an AppError", new AppError("common.errors.unexpected", MARK, { values: { name: MARK } })],
	["a thrown string", MARK],
	["a thrown object", { [MARK]: MARK }],
])("a name in %s is not sent", async (_description, error) => {
	monitoring.reportError(error);
	const requests = await readRequests();
	expect(requests).toHaveLength(1);
	expect(JSON.stringify(requests)).not.toContain(MARK);
});

test("breadcrumbs, user, tags and contexts are not sent", async () => {
	Sentry.addBreadcrumb({ message: MARK });
	Sentry.setUser({ username: MARK });
	Sentry.setTag("document", MARK);
	Sentry.setContext("device", { name: MARK });
	monitoring.trackEvent("backup_failed");
	expect(await readEvents()).toEqual([
		{
			message: "backup_failed",
			level: "info",
			platform: "javascript",
			event_id: expect.any(String),
			timestamp: expect.any(Number),
			release: expect.stringMatching(/^leafkeep@/),
			dist: expect.stringMatching(/^(ios|android)$/),
			sdk: expect.objectContaining({ settings: { infer_ip: "never" } }),
		},
	]);
});

test("an uncaught error is sent as its type and its positions in the bundle", async () => {
	const error = Object.assign(new TypeError(MARK), {
		stack: `TypeError: ${MARK}\n ${BUNDLE_FRAME}`,
	});
	ErrorUtils.getGlobalHandler()(error, true);
	const [{ level, exception }] = await readEvents();
	expect(level).toBe("fatal");
	expect(exception.values).toEqual([
		{
			type: "TypeError",
			mechanism: { type: "generic", handled: false },
			stacktrace: {
				frames: [{ filename: "app:///main.jsbundle", lineno: 1, colno: 4201, in_app: true }],
			},
		},
	]);
});

test("a message outside the fixed list is not sent", async () => {
	Sentry.captureMessage(MARK);
	expect(await readRequests()).toEqual([]);
});

test("an uncaught error is not sent after reports are turned off", async () => {
	preferences.setState({ isMonitoringEnabled: false });
	ErrorUtils.getGlobalHandler()(new Error("Failure"), true);
	expect(await readRequests()).toEqual([]);
});

test("an event is dropped when Sentry is unreachable", async () => {
	sendRequest.mockRejectedValueOnce(new Error("Network request failed"));
	monitoring.trackEvent("backup_failed");
	monitoring.trackEvent("backup_completed");
	const messages = (await readEvents()).map((event) => event.message);
	expect(messages).toEqual(["backup_failed", "backup_completed"]);
});

test("the native layer is off", () => {
	expect(Sentry.getClient()?.getOptions()).toMatchObject({ enableNative: false });
});
