import { type BrowserContextOptions, chromium, type Page } from "@playwright/test";
import { startTestBackend, type TestBackend } from "../../support/backend";
import { getLaunchOptions } from "../../support/chromium";
import { startWebServer } from "../../support/webServer";

/** Outside the test runner, serves the web build and a backend to a page in an empty profile. */
export async function runInBrowser(
	contextOptions: BrowserContextOptions,
	run: (page: Page, backend: TestBackend) => Promise<void>,
) {
	const server = await startWebServer();
	const backend = await startTestBackend({ appOrigins: [server.url] });
	const browser = await chromium.launch(getLaunchOptions());
	try {
		const page = await browser.newPage({ baseURL: server.url, hasTouch: true, ...contextOptions });
		await run(page, backend);
		await page.unrouteAll({ behavior: "ignoreErrors" });
	} finally {
		await browser.close();
		await backend.close();
		server.close();
	}
}

/** Sets the insets of the status bar, the notch and the home indicator. */
export async function setSafeAreaInsets(page: Page, insets: Record<string, number>) {
	const session = await page.context().newCDPSession(page);
	await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
}
