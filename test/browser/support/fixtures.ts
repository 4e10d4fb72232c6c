import { test as base, expect } from "@playwright/test";
import { startWebServer } from "../../support/webServer";
import { seedLocalStorage } from "./app";
import { createFakeWebcam } from "./fakeWebcam";
import { preventReuse, unloadApp } from "./pageReuse";
import { SharedProfile } from "./SharedProfile";

export { expect };

const SMALL_PHOTOS = { samplePhotoScale: "0.125" };
const SKIP_PRELOAD = { skipPreload: "true" };
const DISABLE_TEXT = {
	"settings\\text": JSON.stringify({ state: { isEnabled: false }, version: 1 }),
};

/** Each costs seconds of CPU time, so a test that needs one enables it with `test.use`. */
interface AppOptions {
	preloadsLibraries: boolean;
	readsText: boolean;
	/** Required by `page.clock` and by `locale`, which the shared profile cannot reset. */
	hasOwnContext: boolean;
}

interface WorkerFixtures {
	appUrl: string;
	sharedProfile: SharedProfile;
	webcamPermission: "allow" | "deny";
}

export const test = base.extend<AppOptions, WorkerFixtures>({
	preloadsLibraries: [false, { option: true }],
	readsText: [false, { option: true }],
	hasOwnContext: [false, { option: true }],
	webcamPermission: ["allow", { option: true, scope: "worker" }],
	appUrl: [
		// biome-ignore lint/correctness/noEmptyPattern: Playwright requires a destructuring pattern.
		async ({}, use) => {
			const server = await startWebServer();
			await use(server.url);
			server.close();
		},
		{ scope: "worker" },
	],
	sharedProfile: [
		async (
			{ appUrl, launchOptions, headless, webcamPermission },
			use,
			{ project, workerIndex },
		) => {
			const webcamArguments = await createFakeWebcam(`${project.outputDir}/${workerIndex}.mjpeg`);
			const profile = await SharedProfile.launch(appUrl, {
				...project.use.contextOptions,
				...launchOptions,
				headless,
				args: [
					...(launchOptions.args ?? []),
					...webcamArguments,
					`--use-fake-ui-for-media-stream=${webcamPermission}`,
				],
			});
			await use(profile);
			await profile.context.close();
		},
		{ scope: "worker" },
	],
	baseURL: ({ appUrl }, use) => use(appUrl),
	context: async ({ browser, sharedProfile, hasOwnContext, permissions, actionTimeout }, use) => {
		const context = hasOwnContext ? await browser.newContext() : sharedProfile.context;
		context.setDefaultTimeout(actionTimeout);
		if (permissions) await context.grantPermissions(permissions);
		await use(context);
		if (hasOwnContext) await context.close();
	},
	page: async (
		{ context, sharedProfile, hasOwnContext, preloadsLibraries, readsText },
		use,
		testInfo,
	) => {
		const page = await (hasOwnContext ? context.newPage() : sharedProfile.acquirePage());
		if (page.url() === "about:blank" || preloadsLibraries) await unloadApp(page);
		await seedLocalStorage(page, {
			...SMALL_PHOTOS,
			...(!preloadsLibraries && SKIP_PRELOAD),
			...(!readsText && DISABLE_TEXT),
		});
		// An uncaught exception or rejection in the app fails the test.
		const pageErrors: Error[] = [];
		page.on("pageerror", (error) => pageErrors.push(error));
		await use(page);
		if (testInfo.errors.length > 0) preventReuse(page);
		if (!hasOwnContext) await sharedProfile.releasePage(page);
		page.removeAllListeners("pageerror");
		expect(pageErrors).toEqual([]);
	},
});
