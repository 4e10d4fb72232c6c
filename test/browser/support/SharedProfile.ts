import assert from "node:assert/strict";
import {
	type BrowserContext,
	type BrowserContextOptions,
	chromium,
	type LaunchOptions,
	type Page,
	type ViewportSize,
} from "@playwright/test";
import { tryResetPage, unloadApp } from "./pageReuse";

const WASM_URLS = [
	"/vendor/@sqlite.org/sqlite-wasm/dist/sqlite3.wasm",
	"/vendor/canvaskit-wasm/bin/full/canvaskit.wasm",
];

/** A page load discards optimized code, so V8 optimizes only the hottest functions. */
const V8_FLAGS = [
	"--invocation-count-for-maglev=10000",
	"--invocation-count-for-turbofan=100000",
	"--no-flush-bytecode",
];

/** While one page refers to a module, the other pages of its process use its optimized code. */
function retainWasmModules(page: Page) {
	return page.evaluateHandle(
		(urls) => Promise.all(urls.map((url) => WebAssembly.compileStreaming(fetch(url)))),
		WASM_URLS,
	);
}

/**
 * A browser profile that the tests of one worker use in turn. Its renderer process and its code
 * cache outlive each test, so the app launches in less than half the time of a new context.
 */
export class SharedProfile {
	/** Has loaded the app's code, and has empty storage. */
	private reusablePage: Page | undefined;

	private constructor(
		readonly context: BrowserContext,
		/** Stays open on the app's origin without running the app, and so retains the process. */
		private readonly idlePage: Page,
		private readonly viewport: ViewportSize,
	) {}

	static async launch(appUrl: string, options: LaunchOptions & BrowserContextOptions) {
		assert(options.viewport, "options.viewport is required");
		const context = await chromium.launchPersistentContext("", {
			...options,
			baseURL: appUrl,
			args: [...(options.args ?? []), "--process-per-site", `--js-flags=${V8_FLAGS.join(" ")}`],
		});
		const [idlePage] = context.pages();
		await unloadApp(idlePage);
		await retainWasmModules(idlePage);
		return new SharedProfile(context, idlePage, options.viewport);
	}

	/** Returns a page with empty storage, on which the app is not running. */
	async acquirePage() {
		return this.reusablePage ?? this.context.newPage();
	}

	/** Undoes what a test has done. Keeps its `page` for the next test if that can be reset. */
	async releasePage(page: Page) {
		const { context, idlePage } = this;
		this.reusablePage = (await tryResetPage(page)) ? page : undefined;
		for (const openPage of context.pages())
			if (openPage !== idlePage && openPage !== this.reusablePage) await openPage.close();
		const hasRealClock = await idlePage.evaluate(() => String(Date).includes("[native code]"));
		assert(hasRealClock, "page.clock cannot be reset; set hasOwnContext with test.use");
		await context.setOffline(false);
		await context.clearPermissions();
		if (this.reusablePage) await page.setViewportSize(this.viewport);
		else await this.clearStorage();
	}

	private async clearStorage() {
		const { context, idlePage } = this;
		// The SQLite worker holds this lock until it has ended.
		await idlePage.evaluate(() => navigator.locks.request("sqlite", () => {}));
		const session = await context.newCDPSession(idlePage);
		await session.send("Storage.clearDataForOrigin", {
			origin: new URL(idlePage.url()).origin,
			storageTypes: "local_storage,file_systems,indexeddb,cookies",
		});
		await session.detach();
	}
}
