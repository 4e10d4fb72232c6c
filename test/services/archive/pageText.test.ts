import { expect, test } from "vitest";
import { restoreBackup } from "@/services/backup/archive";
import { openTestContext } from "../testContext";
import { ADD_MISSING, addPageText, createArchive, listDocumentPaths, REPLACE } from "./chains";
import { addSampleDocuments } from "./support";

async function setUpText() {
	const context = await openTestContext();
	const documents = await addSampleDocuments(context);
	return {
		context,
		...documents,
		text: await addPageText(context, documents.lease, "Résiliation"),
	};
}

test.each([ADD_MISSING, REPLACE])(
	"a restore in mode $mode brings the page text",
	async (request) => {
		const { context, text } = await setUpText();
		const target = await openTestContext();
		await restoreBackup(target, [await createArchive(context)], request);
		expect(await target.library.texts.exportTexts([text.sha256])).toEqual([text]);
	},
);

test("text that is read after the full archive arrives with the next changes", async () => {
	const { context, receipt } = await setUpText();
	const full = await createArchive(context);
	await addPageText(context, receipt, "Compost");
	const target = await openTestContext();
	await restoreBackup(target, [full, await createArchive(context, [full])], REPLACE);
	expect(await target.library.texts.listHashes()).toHaveLength(2);
});

test("an archive of changes does not repeat text", async () => {
	const { context } = await setUpText();
	const { bytes } = await createArchive(context, [await createArchive(context)]);
	expect(Buffer.from(bytes).includes("Résiliation")).toBe(false);
});

test("the text of a deleted document stays out while the deletion can be undone", async () => {
	const { context, lease } = await setUpText();
	await context.library.documents.deleteDocuments([lease.id]);
	expect(Buffer.from((await createArchive(context)).bytes).includes("Résiliation")).toBe(false);
});

test("damaged text costs no document", async () => {
	const archive = await createArchive((await setUpText()).context);
	archive.bytes[Buffer.from(archive.bytes).indexOf("siliation")] ^= 1;
	const target = await openTestContext();
	await restoreBackup(target, [archive], REPLACE);
	expect(await listDocumentPaths(target)).toHaveLength(2);
	expect(await target.library.texts.listHashes()).toEqual([]);
});
