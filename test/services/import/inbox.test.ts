import { existsSync, rmSync } from "node:fs";
import { expect, test, vi } from "vitest";
import { createImage } from "../../support/generatedFiles";
import { getLocation } from "../../support/library";
import { launchApp, launchLockedApp, resetApp } from "../lock/launchApp";
import { listTemporaryCopies } from "./listTemporaryCopies";

async function createSourceFile({ device }, name = "Receipt.jpg") {
	return device.addPickedFile(name, await createImage());
}

function getFirstBatch({ importer }) {
	return importer.getBatch(importer.inbox.listBatches()[0].id);
}

/** Sends two files, and resolves when the copy of the second has stopped halfway. */
async function killDuringSecondCopy(app, files) {
	const { fileSystem } = app.device;
	const { copyExternalFile } = fileSystem;
	await new Promise((resolve) => {
		vi.spyOn(fileSystem, "copyExternalFile")
			.mockImplementationOnce(copyExternalFile)
			.mockImplementationOnce(async (_uri, path) => {
				resolve(await fileSystem.writeFile(path, new Uint8Array(3)));
				return new Promise(() => {});
			});
		void app.device.sendFiles(files);
	});
}

test("a file that arrives at a locked app survives a kill and the loss of its source", async () => {
	const app = await launchLockedApp();
	const file = await createSourceFile(app);
	await app.device.sendFiles([file]);
	rmSync(new URL(file.uri), { force: true });
	const { entries } = await getFirstBatch(await launchApp(app.device)).prepareFiles();
	expect(entries).toMatchObject([{ fileName: "Receipt.jpg", sizeBytes: file.sizeBytes }]);
});

test("an interrupted copy is completed while its source is readable", async () => {
	const app = await launchApp();
	const files = [await createSourceFile(app, "a.jpg"), await createSourceFile(app, "b.jpg")];
	await killDuringSecondCopy(app, files);
	const { entries } = await getFirstBatch(await launchApp(app.device)).prepareFiles();
	expect(entries.map(({ sizeBytes }) => sizeBytes)).toEqual(
		files.map(({ sizeBytes }) => sizeBytes),
	);
});

test("an interrupted import names the file that did not arrive", async () => {
	const app = await launchApp();
	const files = [await createSourceFile(app, "a.jpg"), await createSourceFile(app, "b.jpg")];
	await killDuringSecondCopy(app, files);
	await app.device.clearMediaCaches();
	expect(await getFirstBatch(await launchApp(app.device)).prepareFiles()).toMatchObject({
		entries: [{ fileName: "a.jpg" }],
		rejectedFiles: [{ fileName: "b.jpg", error: { code: "importing.errors.interrupted" } }],
	});
});

test("a file that is offered again during its copy arrives once", async () => {
	const app = await launchApp();
	const file = await createSourceFile(app);
	await Promise.all([app.device.sendFiles([file]), app.device.sendFiles([file])]);
	expect(app.importer.inbox.listBatches()).toHaveLength(1);
});

test("a file in the app's own storage is refused, and is neither read nor deleted", async () => {
	const app = await launchApp();
	const copyExternalFile = vi.spyOn(app.device.fileSystem, "copyExternalFile");
	const file = await createSourceFile(app);
	await app.device.sendFiles([{ ...file, refusalReason: "ownFile" }]);
	const { rejectedFiles } = await getFirstBatch(app).prepareFiles();
	expect(rejectedFiles[0].error.code).toBe("importing.errors.ownFile");
	expect(copyExternalFile).not.toHaveBeenCalled();
	expect(existsSync(new URL(file.uri))).toBe(true);
});

test.each([
	["../../database/library-1.db", "../../database/library-1.db"],
	["a\u0000b\u202efdp.jpg", "a bfdp"],
	[`${"x".repeat(100_000)}.jpg`, "x".repeat(80)],
	["", expect.stringMatching(/^Import /)],
	["\u200b.jpg", expect.stringMatching(/^Import /)],
])("the sender's name %# becomes a valid document name", async (name, expectedName) => {
	const app = await launchApp();
	await app.device.sendFiles([await createSourceFile(app, name)]);
	expect((await getFirstBatch(app).prepareFiles()).entries[0].defaultName).toEqual(expectedName);
});

test("a file that was saved just before a kill is not offered again", async () => {
	const app = await launchApp();
	await app.device.sendFiles([await createSourceFile(app)]);
	const batch = getFirstBatch(app);
	const { entries } = await batch.prepareFiles();
	vi.spyOn(app.importer.inbox, "removeFile").mockReturnValue();
	await batch.saveEntry(entries[0], { name: "Receipt", location: await getLocation(app, "Other") });
	const { importer } = await launchApp(app.device);
	await importer.cleanUpAfterLaunch();
	expect(importer.inbox.listBatches()).toEqual([]);
});

test.each(["copyExternalFile", "readRange"])(
	"a reset during %s leaves no file",
	async (methodName) => {
		const app = await launchApp();
		const { fileSystem } = app.device;
		const originalMethod = fileSystem[methodName];
		let runningReset: Promise<void>;
		vi.spyOn(fileSystem, methodName).mockImplementationOnce((...args) => {
			runningReset = resetApp(app);
			return originalMethod(...args);
		});
		await app.importer
			.createBatch([await createSourceFile(app), await createSourceFile(app)])
			.prepareFiles();
		await runningReset;
		expect(listTemporaryCopies(app.device)).toEqual([]);
		expect(app.importer.inbox.listBatches()).toEqual([]);
	},
);
