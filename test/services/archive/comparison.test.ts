import { expect, test } from "vitest";
import { compareBackup } from "@/services/backup/archive";
import { addDocument, createContent, getLocation } from "../../support/library";
import { openTestContext } from "../testContext";
import { createArchive } from "./chains";
import { addSampleDocuments } from "./support";

async function setUpBackup() {
	const context = await openTestContext();
	const documents = await addSampleDocuments(context);
	return { context, ...context, ...documents, sources: [await createArchive(context)] };
}

test("an unchanged library has only identical documents", async () => {
	const { context, sources } = await setUpBackup();
	expect(await compareBackup(context, sources)).toMatchObject({
		documentCount: 2,
		identicalCount: 2,
		onlyInBackup: [],
		onlyOnPhone: [],
		different: [],
	});
});

test("one added and one deleted document are not an even swap", async () => {
	const { context, library, lease, sources } = await setUpBackup();
	await addDocument(context, "Will");
	await library.documents.deleteDocuments([lease.id]);
	expect(await compareBackup(context, sources)).toMatchObject({
		onlyInBackup: [{ name: "Lease", locationNames: ["Financial", "Housing"], pageCount: 3 }],
		onlyOnPhone: [{ name: "Will", locationNames: ["Business"] }],
		identicalCount: 1,
	});
});

const EDITS = {
	pages: async (context, id) =>
		context.library.writer.replacePages(id, await createContent(context)),
	name: (context, id) => context.library.documents.renameDocument(id, "Old lease"),
	location: async (context, id) =>
		context.library.documents.moveDocuments([id], await getLocation(context, "Other")),
	date: (context, id) => context.library.documents.setDocumentDate(id, "2001-02-03"),
};

test.each(Object.entries(EDITS))("reports a difference of the %s", async (kind, editDocument) => {
	const { context, lease, sources } = await setUpBackup();
	await editDocument(context, lease.id);
	const { different } = await compareBackup(context, sources);
	expect(different).toMatchObject([
		{ kind, inBackup: { name: "Lease" }, onPhone: { id: lease.id } },
	]);
});

test("names are in natural order", async () => {
	const source = await openTestContext();
	for (const name of ["Scan 10", "été", "Scan 2", "Scan"]) await addDocument(source, name);
	const { onlyInBackup } = await compareBackup(await openTestContext(), [
		await createArchive(source),
	]);
	expect(onlyInBackup.map(({ name }) => name)).toEqual(["été", "Scan", "Scan 2", "Scan 10"]);
});

test("the bytes read do not depend on the size of the pages", async () => {
	async function countReadBytes(pageBytes: number) {
		const context = await openTestContext();
		await addDocument(context, "Thesis", { pageBytes });
		const archive = await createArchive(context);
		await compareBackup(context, [archive]);
		return archive.readRanges.reduce((total, { length }) => total + length, 0);
	}
	expect((await countReadBytes(2_000_000)) - (await countReadBytes(100_000))).toBeLessThan(100);
});

test("reports the pages that were left out when the backup was made", async () => {
	const { context, device, lease } = await setUpBackup();
	await device.fileSystem.deleteFile(lease.pages[1].filePath);
	const { omissions } = await compareBackup(context, [await createArchive(context)]);
	expect(omissions).toMatchObject([{ documentName: "Lease", omittedPageCount: 1 }]);
});
