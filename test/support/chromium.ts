import which from "which";

// The headless shell comes first, because it draws no browser window and so is faster.
const EXECUTABLE_NAMES = [
	"chromium-headless-shell",
	"chromium",
	"chromium-browser",
	"google-chrome",
];

function findChromium() {
	const executablePath =
		process.env.CHROMIUM_PATH ??
		EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
	if (!executablePath) throw new Error("Chromium is not on PATH, and CHROMIUM_PATH is not set");
	return executablePath;
}

/** Playwright launch options for the installed Chromium. */
export function getLaunchOptions(extraArguments: string[] = []) {
	return {
		executablePath: findChromium(),
		args: ["--disable-gpu", "--disable-quic", ...extraArguments],
	};
}
