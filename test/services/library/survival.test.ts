import { describe, expect, test } from "vitest";
import { FAULT_MODES, runWithEachFault } from "../../support/faults";
import {
	addDocument,
	createContent,
	createContext,
	createNewDocument,
	openContext,
	reopenAndSweep,
} from "../../support/library";
import { openTestContext } from "../testContext";
import { listDocumentPaths } from "./support";

const INITIAL_STATE = ["Business//Lease:2", "Pets/Vet/Bill:1", "Pets/Vet/Lease:1"];

async function createScenario() {
	const context = await openTestContext();
	const inputs = {
		lease: await addDocument(context, "Lease", { pageCount: 2 }),
		vetLease: await addDocument(context, "Lease", { path: "Pets/Vet" }),
		bill: await addDocument(context, "Bill", { path: "Pets/Vet" }),
		newDocument: await createNewDocument(context, "Lease", { pageCount: 2 }),
		newContent: await createContent(context, 1),
	};
	await context.library.close();
	return {
		template: context.device,
		setUp: async (device) => ({ ...inputs, ...(await openContext(device)) }),
	};
}

const OPERATIONS = [
	{
		name: "addDocument",
		runOperation: ({ library, newDocument }) => library.writer.addDocument(newDocument),
		finalState: ["Business//Lease (2):2", ...INITIAL_STATE],
	},
	{
		name: "replacePages",
		runOperation: ({ library, lease, newContent }) =>
			library.writer.replacePages(lease.id, newContent),
		finalState: ["Business//Lease:1", "Pets/Vet/Bill:1", "Pets/Vet/Lease:1"],
	},
	{
		name: "applyChanges",
		runOperation: ({ library, lease, bill, newDocument }) =>
			library.writer.applyChanges(
				{
					additions: [
						{
							...newDocument,
							pages: [newDocument.pages[0], { pageId: lease.pages[1].id }],
							thumbnailSourcePath: null,
						},
					],
					replacements: [
						{ id: lease.id, pages: [{ pageId: bill.pages[0].id }], thumbnailSourcePath: null },
					],
					deletedIds: [bill.id],
				},
				{ adoptSources: true },
			),
		finalState: ["Business//Lease (2):2", "Business//Lease:1", "Pets/Vet/Lease:1"],
	},
	{
		name: "renameDocument",
		runOperation: ({ library, lease }) => library.documents.renameDocument(lease.id, "Deed"),
		finalState: ["Business//Deed:2", "Pets/Vet/Bill:1", "Pets/Vet/Lease:1"],
	},
	{
		name: "moveDocuments",
		runOperation: ({ library, lease, vetLease, bill }) =>
			library.documents.moveDocuments([vetLease.id, bill.id], lease),
		finalState: ["Business//Bill:1", "Business//Lease (2):1", "Business//Lease:2"],
	},
	{
		name: "deleteDocuments",
		runOperation: async ({ library, lease, bill }) =>
			(await library.documents.deleteDocuments([lease.id, bill.id])).finalize(),
		finalState: ["Pets/Vet/Lease:1"],
	},
	{
		name: "deleteFolder",
		runOperation: ({ library, bill }) => library.folders.deleteFolder(bill.folderId),
		finalState: ["Business//Lease:2"],
	},
	{
		name: "deleteCategory",
		runOperation: ({ library, bill }) => library.categories.deleteCategory(bill.categoryId),
		finalState: ["Business//Lease:2"],
	},
];

describe.each(FAULT_MODES)("after a fault of mode %s at each storage call", (mode) => {
	test.each(OPERATIONS)(
		"$name is applied entirely or not at all",
		async ({ runOperation, finalState }) =>
			runWithEachFault(mode, {
				...(await createScenario()),
				runOperation: (fixture) =>
					runOperation(fixture).finally(() => fixture.library.files.waitForDeletions()),
				async verify(device, _fixture, hasSucceeded) {
					expect(await listDocumentPaths(await reopenAndSweep(device))).toEqual(
						hasSucceeded ? finalState : INITIAL_STATE,
					);
				},
			}),
	);

	test("the migration and the seeding of a new database complete at the next launch", () =>
		runWithEachFault(mode, {
			setUp: async (device) => createContext(device),
			runOperation: ({ library }) => library.open(),
			async verify(device) {
				const { library } = await reopenAndSweep(device);
				expect(await library.categories.listCategories()).toHaveLength(8);
			},
		}));
});
