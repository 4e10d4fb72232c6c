// Starts index.ts on fakes of the native modules. The flows share this one test file, because each
// test file loads the whole app again.
import "@testing-library/react-native/dont-cleanup-after-each";
import "./fakes/install";
import "./flows/scan";
import "./flows/import";
import "./flows/receive";
import "./flows/lists";
import "./flows/viewer";
import "./flows/text";
import "./flows/share";
import "./flows/lock";
import "./flows/backup";
import "./flows/restore";
import "./flows/hardwareBack";
import "./flows/recovery";
import { rmSync } from "node:fs";
import { ROOT_DIRECTORY, resetPhone } from "./fakes/phone";
import { loadCanvasKit } from "./fakes/skia";
import { killApp, launchApp } from "./support/app";

let consoleSpies: jest.SpyInstance[];

beforeAll(async () => {
	// Native results arrive at any time, as on a phone, and not inside `act`.
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
	consoleSpies = ["error", "warn"].map((level) => jest.spyOn(console, level).mockImplementation());
	await loadCanvasKit();
});

beforeEach(() => {
	jest.clearAllMocks();
	resetPhone();
	launchApp();
});

afterEach(() => {
	killApp();
	expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

afterAll(() => rmSync(ROOT_DIRECTORY, { recursive: true, maxRetries: 3 }));
