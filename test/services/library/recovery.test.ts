import { randomUUID } from "node:crypto";
import { readFileSync, rmSync, utimesSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { createNodeDevice } from "../../support/devices";
import { FAULT_MODES, runWithEachFault } from "../../support/faults";
import { createImage } from "../../support/generatedFiles";
import {
	addDocument,
	assertFilesMatchRows,
	createContext,
	openContext,
	readTables,
} from "../../support/library";
import { loadPhoneFixture } from "../../support/releasedData";
import { launchApp } from "../lock/launchApp";
import { createTestDevice, openTestContext } from "../testContext";
import {
	cloneDevice,
	DATABASE_PATH,
	launchLibrary,
	listDocumentPaths,
	listPageSequences,
	rebuildLibrary,
	resolvePath,
} from "./support";

const CORRUPTION_ERROR = new Error("database disk image is malformed");

async function createClosedLibrary(pageCount = 1) {
	const context = await openTestContext();
	const lease = await addDocument(context, "Lease", { path: "Financial/Housing", pageCount });
	const snapshot = await context.library.snapshots.readSnapshot();
	await context.library.close();
	return { device: context.device, lease, snapshot };
}

/** Stands for a restore of a backup that was made at the time of `snapshot`. */
function restoreSnapshot({ library, device }, snapshot) {
	return library.snapshots.replaceLibrary(async (directory) => {
		for (const { path } of snapshot.tables.files) {
			await device.fileSystem.copyFile(`${snapshot.directory}/${path}`, `${directory}/${path}`);
		}
		return snapshot.tables;
	});
}

describe("Recover my documents", () => {
	test("needs no database to put the pages in order, with their thumbnail", async () => {
		const { device, lease } = await createClosedLibrary(12);
		rmSync(resolvePath(device, DATABASE_PATH));
		const { library } = await rebuildLibrary(device);
		const [{ id }] = await library.queries.listRecentDocuments(2);
		expect(await library.queries.getDocument(id)).toMatchObject({
			thumbnailPath: lease.thumbnailPath,
			pages: lease.pages.map(({ filePath }) => ({ filePath })),
		});
		expect(await listDocumentPaths({ library })).toEqual([
			expect.stringMatching(/^Other\/Recovered\/Recovered \d{4}-.*:12$/),
		]);
	});

	test("does not bring back a document whose files were waiting for the end of its offer", async () => {
		const context = await openTestContext();
		await addDocument(context, "Lease");
		await context.library.documents.deleteDocuments([(await addDocument(context, "Bill")).id]);
		const recovered = await rebuildLibrary(cloneDevice(context.device));
		expect(await listDocumentPaths(recovered)).toEqual(["Business//Lease:1"]);
		await assertFilesMatchRows(recovered);
	});

	test.each(FAULT_MODES)("loses nothing to a fault of mode %s at any storage call", async (mode) =>
		runWithEachFault(mode, {
			template: (await createClosedLibrary()).device,
			setUp: async (device) => device,
			runOperation: rebuildLibrary,
			async verify(device) {
				const context = await launchLibrary(device);
				expect(await listDocumentPaths(context)).toEqual(["Financial/Housing/Lease:1"]);
				expect(await context.library.databaseFiles.listDatabases()).toHaveLength(1);
				await assertFilesMatchRows(context);
			},
		}),
	);
});

describe("after corruption in a running app", () => {
	async function failApp() {
		const { device, snapshot } = await createClosedLibrary();
		const app = await launchApp(createNodeDevice(device));
		await addDocument(app, "Will");
		await app.library.database.runQuery(() => Promise.reject(CORRUPTION_ERROR)).catch(() => {});
		return { ...app, snapshot };
	}
	const ALL_PATHS = ["Business//Will:1", "Financial/Housing/Lease:1"];

	test("the launcher offers recovery", async () => {
		expect((await failApp()).launcher.state.getState()).toMatchObject({
			status: "failed",
			error: { code: "library.errors.databaseUnavailable" },
		});
	});

	test("two requests to recover run one recovery", async () => {
		const { launcher } = await failApp();
		const results = await Promise.all([launcher.recoverDocuments(), launcher.recoverDocuments()]);
		expect(results).toEqual([{ documentCount: 2, unfiledCount: 0 }, null]);
		expect(launcher.state.getState().status).toBe("open");
	});

	test("a restore that does not commit leaves the library as it was", async () => {
		const app = await failApp();
		await app.launcher.prepareRestore();
		await expect(restoreSnapshot(app, { ...app.snapshot, directory: "cache" })).rejects.toThrow();
		await app.launcher.runLaunch();
		expect(await listDocumentPaths(app)).toEqual(ALL_PATHS);
		await assertFilesMatchRows(app);
	});

	test("a restore that commits is joined by the documents that its backup lacks", async () => {
		const app = await failApp();
		await app.launcher.prepareRestore();
		await restoreSnapshot(app, app.snapshot);
		await app.launcher.runLaunch();
		await app.launcher.cleanUpAfterLaunch();
		expect(await listDocumentPaths(app)).toEqual(ALL_PATHS);
		await assertFilesMatchRows(app);
	});
});

test("a provisional library does not touch the database, and is gone after a kill", async () => {
	const { device } = await createClosedLibrary();
	const databaseBytes = readFileSync(resolvePath(device, DATABASE_PATH));
	await createContext(device).library.openNewGeneration();
	expect(readFileSync(resolvePath(device, DATABASE_PATH)).equals(databaseBytes)).toBe(true);
	expect(await listDocumentPaths(await openContext(cloneDevice(device)))).toEqual([
		"Financial/Housing/Lease:1",
	]);
});

test("a library that release 1.0.0 hid behind an empty one opens again", async () => {
	const { device } = await createClosedLibrary();
	await createContext(device).library.openNewGeneration();
	device.keyValueStore.set("databaseGeneration", "2");
	expect(await listDocumentPaths(await openContext(cloneDevice(device)))).toEqual([
		"Financial/Housing/Lease:1",
	]);
});

test("a library that release 1.0.0 set aside joins the one in use, with its names", async () => {
	const device = await loadPhoneFixture(createTestDevice());
	const abandonedPaths = await listDocumentPaths(await openContext(cloneDevice(device)));
	const context = createContext(device);
	await context.library.openNewGeneration();
	device.keyValueStore.set("databaseGeneration", "2");
	await addDocument(context, "Ticket", { path: "Travel" });

	const relaunched = await launchLibrary(cloneDevice(device));

	// A predefined category is matched by its key, whatever its name.
	const expectedPaths = abandonedPaths.map((path) => path.replace("Études", "Education"));
	expect(await listDocumentPaths(relaunched)).toEqual(
		[...expectedPaths, "Travel//Ticket:1"].sort(),
	);
	await assertFilesMatchRows(relaunched);
});

describe("unexplained files with the names of release 1.0.0", () => {
	const SIZES = { page: { width: 700, height: 20 }, thumbnail: { width: 350, height: 10 } };

	/** Recovers files of the given kinds and times, and returns the times of each document's pages. */
	async function recoverFiles(description) {
		const context = await openTestContext();
		const timesByName = new Map();
		for (const [kind, time] of description.split(" ").map((entry) => entry.split("@"))) {
			const name = `${randomUUID()}.${kind === "pdf" ? "pdf" : "jpg"}`;
			const path = `${context.library.database.directory}/${name}`;
			await context.device.fileSystem.writeFile(
				path,
				kind === "pdf" ? Buffer.from("%PDF-") : await createImage("jpeg", SIZES[kind]),
			);
			const seconds = 1_790_000_000 + Number(time);
			utimesSync(resolvePath(context.device, path), seconds, seconds);
			timesByName.set(name, Number(time));
		}
		await context.library.recovery.recoverUnexplainedFiles();
		await assertFilesMatchRows(context);
		expect((await readTables(context)).files).toHaveLength(timesByName.size);
		const sequences = (await listPageSequences(context)).map((names) =>
			names.map((name) => timesByName.get(name)),
		);
		return sequences.sort((left, right) => left[0] - right[0]);
	}

	test.each([
		["page@1 page@2 thumbnail@3 page@4 thumbnail@5", [[1, 2], [4]]],
		["thumbnail@1 page@1.01 page@1.02 thumbnail@9 page@9.01", [[1.01, 1.02], [9.01]]],
		["page@1 thumbnail@2 page@12 page@22 page@90 thumbnail@91", [[1, 12, 22], [90]]],
		["page@1 page@2 page@5000", [[1, 2], [5000]]],
		["pdf@1 pdf@2 thumbnail@3", [[1], [2]]],
		["thumbnail@1", [[1]]],
	])("%s become documents with the pages %j", async (description, expectedTimes) => {
		expect(await recoverFiles(description)).toEqual(expectedTimes);
	});
});
