import { describe, expect, test } from "vitest";
import { FAULT_MODES, runWithEachFault } from "../../support/faults";
import {
	addDocument,
	assertFilesMatchRows,
	createNewDocument,
	getLocation,
	openContext,
	readTables,
} from "../../support/library";
import { openTestContext } from "../testContext";
import {
	cloneDevice,
	launchLibrary,
	listDocumentPaths,
	listPageSequences,
	readSortedTables,
} from "./support";

async function createLibrary() {
	const context = await openTestContext();
	const lease = await addDocument(context, "Lease", { pageCount: 2 });
	const vetLease = await addDocument(context, "Lease", { path: "Pets/Vet" });
	const bill = await addDocument(context, "Bill", { path: "Pets" });
	await getLocation(context, "Pets/Empty");
	await context.library.documents.setDocumentDate(vetLease.id, "2020-05-17");
	const changes = [];
	context.library.subscribe((change) => changes.push(change));
	return { ...context, lease, vetLease, bill, changes };
}

async function hasPageFile({ library, device }, document) {
	await library.files.waitForDeletions();
	return (await device.fileSystem.getFileSize(document.pages[0].filePath)) !== null;
}

const OPERATIONS = {
	deleteDocuments: ({ library, lease, vetLease }) =>
		library.documents.deleteDocuments([lease.id, vetLease.id]),
	deleteFolder: ({ library, vetLease }) => library.folders.deleteFolder(vetLease.folderId),
	deleteCategory: ({ library, bill }) => library.categories.deleteCategory(bill.categoryId),
	moveDocuments: ({ library, lease, vetLease, bill }) =>
		library.documents.moveDocuments([lease.id, vetLease.id, bill.id], lease),
	async applyChanges(context) {
		const { library, lease, bill } = context;
		const newDocument = await createNewDocument(context, "Bill", { path: "Pets" });
		return library.writer.applyChanges({
			additions: [{ ...newDocument, pages: [{ pageId: lease.pages[0].id }] }],
			replacements: [{ ...newDocument, id: lease.id }],
			deletedIds: [bill.id],
		});
	},
};

test.each(Object.keys(OPERATIONS))(
	"undoing %s restores every row and file, after a sweep",
	async (name) => {
		const context = await createLibrary();
		const originalTables = await readSortedTables(context);
		const handle = await OPERATIONS[name](context);
		expect(await readSortedTables(context)).not.toEqual(originalTables);
		context.library.files.scheduleSweep();
		await context.library.files.waitForDeletions();

		await handle.undo();

		expect(await readSortedTables(context)).toEqual(originalTables);
		await assertFilesMatchRows(context);
	},
);

describe("the files of a deleted document", () => {
	test("are deleted when its offer ends, while a later offer is open", async () => {
		const context = await createLibrary();
		const { library, lease, bill } = context;
		const handle = await library.documents.deleteDocuments([lease.id]);
		await library.documents.deleteDocuments([bill.id]);
		handle.finalize();
		expect([await hasPageFile(context, lease), await hasPageFile(context, bill)]).toEqual([
			false,
			true,
		]);
	});

	test("are deleted at the next launch, and not recovered", async () => {
		const { library, device, lease } = await createLibrary();
		await library.documents.deleteDocuments([lease.id]);
		const relaunched = await launchLibrary(cloneDevice(device));
		expect(await hasPageFile(relaunched, lease)).toBe(false);
		expect(await listDocumentPaths(relaunched)).toEqual(["Pets//Bill:1", "Pets/Vet/Lease:1"]);
	});

	test.each(FAULT_MODES)("are in a document after a fault of mode %s in the undo", async (mode) => {
		const template = await createLibrary();
		const expectedSequences = await listPageSequences(template);
		await runWithEachFault(mode, {
			template: template.device,
			async setUp(device) {
				const { library } = await openContext(device);
				return library.documents.deleteDocuments([template.lease.id]);
			},
			runOperation: (handle) => handle.undo(),
			async verify(device, _handle, hasSucceeded) {
				// A kill at the first call precedes every trace of the undo.
				const hasStarted = device.keyValueStore
					.getString("commitWatermark:library-1.db")
					.includes('"unfinishedUndoCount":1');
				const sequences = await listPageSequences(await launchLibrary(device));
				if (hasSucceeded || hasStarted) expect(sequences).toEqual(expectedSequences);
				else expect([mode, sequences.length]).toEqual(["kill", 2]);
			},
		});
	});
});

test("a document is reported as purged only when its offer ends", async () => {
	const { library, lease, changes } = await createLibrary();
	const listPurgedIds = async () => {
		library.files.scheduleSweep();
		await library.files.waitForDeletions();
		return changes.flatMap((change) => change.purgedDocumentIds);
	};
	const handle = await library.documents.deleteDocuments([lease.id]);
	expect(await listPurgedIds()).toEqual([]);
	handle.finalize();
	expect(await listPurgedIds()).toEqual([lease.id]);
});

test("a move reports the moved documents, their sources and their target", async () => {
	const { library, lease, vetLease, changes } = await createLibrary();
	const { documentCount } = await library.documents.moveDocuments([lease.id, vetLease.id], lease);
	expect(documentCount).toBe(1);
	expect(changes).toMatchObject([
		{
			resources: ["documents"],
			documentIds: [vetLease.id],
			parentIds: [vetLease.folderId, lease.categoryId],
		},
	]);
});

test("an undo keeps a document that has taken the name meanwhile", async () => {
	const context = await createLibrary();
	const handle = await OPERATIONS.deleteCategory(context);
	await addDocument(context, "Bill", { path: "Pets", pageCount: 3 });
	await handle.undo();
	expect(await listDocumentPaths(context)).toEqual([
		"Business//Lease:2",
		"Pets//Bill (2):1",
		"Pets//Bill:3",
		"Pets/Vet/Lease:1",
	]);
});

test.each([
	["an undo", (_context, handle) => handle.undo()],
	["finalize", (_context, handle) => handle.finalize()],
	[
		"a restore",
		async (context) => {
			const tables = { ...(await readTables(context)), documents: [], pages: [], files: [] };
			await context.library.snapshots.replaceLibrary(async () => tables);
		},
	],
])("an undo after %s is rejected", async (_title, endOffer) => {
	const context = await createLibrary();
	const handle = await OPERATIONS.deleteDocuments(context);
	await endOffer(context, handle);
	await expect(handle.undo()).rejects.toMatchObject({ code: "library.errors.undoExpired" });
});
