import { describe, expect, test, vi } from "vitest";
import { CODE } from "../lock/launchApp";
import {
	findNames,
	launchTextApp,
	saveAndRead,
	saveDocument,
	waitForText,
	writeSource,
} from "./textContext";

/** Makes the next recognition hang, and resolves when it has started. */
function hangNextRecognition({ device }) {
	return new Promise((resolve) => {
		device.recognizeText.mockImplementationOnce(() => new Promise(() => resolve()));
	});
}

describe("the reading queue", () => {
	test("reads a saved document", async () => {
		const app = await launchTextApp();
		await saveAndRead(app, "Business/Scan", ["Residential Lease Agreement"]);
		expect(await findNames(app, "lease")).toEqual(["Scan"]);
	});

	test("reads a page once, across its suggestion, a copy and a relaunch", async () => {
		const app = await launchTextApp();
		await app.text.suggestDetails(await writeSource(app, "# Acme Water"));
		await saveAndRead(app, "Business/First", ["# Acme Water"]);
		await saveAndRead(app, "Business/Copy", ["# Acme Water"]);
		const relaunched = await launchTextApp(app.device);
		await waitForText(relaunched);
		expect(await findNames(relaunched, "acme")).toHaveLength(2);
		expect(app.device.recognizeText).toHaveBeenCalledOnce();
	});

	test("reads the newest document first", async () => {
		const app = await launchTextApp();
		app.device.setForeground(false);
		vi.spyOn(Date, "now").mockReturnValue(1000);
		await saveDocument(app, "Business/Old", ["older page"]).finally(() =>
			vi.mocked(Date.now).mockRestore(),
		);
		await saveDocument(app, "Business/New", ["newer page"]);
		app.device.setForeground(true);
		await waitForText(app);
		const results = app.device.recognizeText.mock.settledResults;
		expect(results.map(({ value }) => value[0][0].text)).toEqual(["newer", "older"]);
	});

	test("does not delay a save while a page is being read", async () => {
		const app = await launchTextApp();
		await Promise.all([hangNextRecognition(app), saveDocument(app, "Business/First", ["one"])]);
		const id = await saveDocument(app, "Business/Second", ["two"]);
		expect(await app.library.queries.getDocument(id)).toMatchObject({ name: "Second" });
	});

	test("continues after a kill", async () => {
		const app = await launchTextApp();
		await Promise.all([hangNextRecognition(app), saveDocument(app, "Business/Scan", ["lease"])]);
		const relaunched = await launchTextApp(app.device);
		await waitForText(relaunched);
		expect(await findNames(relaunched, "lease")).toEqual(["Scan"]);
		expect(await app.device.fileSystem.listDirectory("cache/text")).toEqual([]);
	});

	test("gives up on a page that fails three times, and reads the next", async () => {
		const app = await launchTextApp();
		for (let attempt = 0; attempt < 3; attempt++) {
			app.device.recognizeText.mockRejectedValueOnce(new Error("RECOGNITION_FAILED"));
		}
		await saveAndRead(app, "Business/Scan", ["one", "two"]);
		expect(await app.text.queue.getProgress("all")).toEqual({
			readCount: 2,
			failedCount: 1,
			totalCount: 2,
		});
		expect(app.device.recognizeText).toHaveBeenCalledTimes(4);
	});

	test("gives up on a page that ends the process three times", async () => {
		let app = await launchTextApp();
		await Promise.all([hangNextRecognition(app), saveDocument(app, "Business/Scan", ["one"])]);
		await Promise.all([hangNextRecognition(app), launchTextApp(app.device)]);
		await Promise.all([hangNextRecognition(app), launchTextApp(app.device)]);
		app = await launchTextApp(app.device);
		await waitForText(app);
		expect(await app.text.queue.getProgress("all")).toMatchObject({ failedCount: 1 });
	});

	test("spends no attempt on a full disk", async () => {
		const app = await launchTextApp();
		app.device.setForeground(false);
		await saveDocument(app, "Business/Scan", ["lease"]);
		vi.spyOn(app.device.fileSystem, "getFreeBytes").mockResolvedValue(0);
		app.device.setForeground(true);
		await waitForText(app);
		expect(await app.text.queue.findNextPage("all")).toMatchObject({ attemptCount: 0 });
	});

	test("pauses after a touch until its timer ends", async () => {
		const app = await launchTextApp();
		const startTimer = vi.spyOn(app.device, "startTimer");
		app.text.background.pauseForInteraction();
		await saveAndRead(app, "Business/Scan", ["lease"]);
		expect(app.device.recognizeText).not.toHaveBeenCalled();
		startTimer.mock.calls[0][0]();
		await waitForText(app);
		expect(app.device.recognizeText).toHaveBeenCalledOnce();
	});

	test("waits for the unlock", async () => {
		const { lock, device } = await launchTextApp();
		await lock.setCode(CODE);
		const app = await launchTextApp(device);
		await saveAndRead(app, "Business/Scan", ["lease"]);
		expect(device.recognizeText).not.toHaveBeenCalled();
		await app.lock.unlockApp(CODE);
		await waitForText(app);
		expect(device.recognizeText).toHaveBeenCalledOnce();
	});
});

describe("reading a document on demand", () => {
	test("reads only that document, with progress", async () => {
		const app = await launchTextApp();
		app.device.setForeground(false);
		const id = await saveDocument(app, "Business/Shared", ["page one", "page two"]);
		await saveDocument(app, "Business/Other", ["page three"]);
		const onProgress = vi.fn();
		await app.text.readDocument(id, { onProgress });
		expect(onProgress.mock.calls).toEqual([
			[0, 2],
			[1, 2],
		]);
		expect(await findNames(app, "page")).toEqual(["Shared"]);
	});

	test("ends at once when it is skipped", async () => {
		const app = await launchTextApp();
		app.device.setForeground(false);
		const id = await saveDocument(app, "Business/Shared", ["one"]);
		const controller = new AbortController();
		void hangNextRecognition(app).then(() => controller.abort());
		await app.text.readDocument(id, { signal: controller.signal });
		expect(await app.search.getDocumentText(id)).toBe("");
	});
});
