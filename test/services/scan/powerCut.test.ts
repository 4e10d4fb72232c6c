import { describe, expect, test } from "vitest";
import {
	createRenderedDraft,
	createSavedScan,
	getPages,
	launchScan,
	readSavedWidths,
	relaunchAndCleanUp,
	waitForBackgroundWork,
} from "./scanContext";

describe.each([
	["emptied", () => new Uint8Array()],
	["cut short", (bytes) => bytes.slice(0, -20)],
	["zeroed the end of", (bytes) => bytes.fill(0, bytes.length - 20)],
])("after a power cut that %s", (_damage, damageBytes) => {
	async function damageFile({ device: { fileSystem } }, path) {
		await fileSystem.writeFile(path, damageBytes(await fileSystem.readFile(path)));
	}

	test("a rendered page, it is rendered again from its photo", async () => {
		const context = await launchScan();
		const { draftId } = await createRenderedDraft(context, [30]);
		const { path, sha256 } = getPages(context, draftId)[0].images.full;
		await damageFile(context, path);

		const { scan, library, device } = await relaunchAndCleanUp(context.core);
		await scan.saver.saveDraft(draftId, context.details);
		const [{ filePath }] = (await library.queries.getDocument(draftId)).pages;
		expect(await device.fileSystem.hashFile(filePath, "sha256")).toBe(sha256);
	});

	test("a page and its photo, the save names the page", async () => {
		const context = await launchScan();
		const { draftId } = await createRenderedDraft(context, [30]);
		const [{ photoPath, images }] = getPages(context, draftId);
		await damageFile(context, photoPath);
		await damageFile(context, images.full.path);

		const { scan } = await relaunchAndCleanUp(context.core);
		await expect(scan.saver.saveDraft(draftId, context.details)).rejects.toMatchObject({
			code: "scan.errors.pageFailed",
			values: { number: 1 },
		});
	});

	test("an edit's copy of a saved page, it is copied again", async () => {
		const context = await launchScan();
		const id = await createSavedScan(context, [30, 31]);
		await context.scan.startEditDraft(id);
		const [page] = getPages(context, id);
		context.scan.editor.movePage(id, page.id, 1);
		await waitForBackgroundWork(context);
		await damageFile(context, page.photoPath);

		const relaunched = await relaunchAndCleanUp(context.core);
		await relaunched.scan.saver.saveDraft(id, context.details);
		expect(await readSavedWidths(relaunched, id)).toEqual([31, 30]);
	});
});
