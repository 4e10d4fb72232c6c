import fc from "fast-check";
import { expect, test } from "vitest";
import { getParentId } from "@/services/library/locations";
import { createSynchronousDevice } from "../../support/devices/core";
import {
	assertFilesMatchRows,
	createContent,
	openContext,
	readTables,
} from "../../support/library";
import { createTestDevice } from "../testContext";

// The model is three plain arrays. Each step applies one operation to the library and the model.

function pickItem(items, index: number) {
	return items[index % items.length];
}

function hasName(items, name: string) {
	return items.some((item) => item.name.toLowerCase() === name.toLowerCase());
}

function listLocations({ categories, folders }) {
	return [
		...categories.map(({ id }) => ({ categoryId: id, folderId: null })),
		...folders.map(({ id, categoryId }) => ({ categoryId, folderId: id })),
	];
}

function listSiblings(model, location, ownId?: string) {
	return model.documents.filter(
		(document) => getParentId(document) === getParentId(location) && document.id !== ownId,
	);
}

function getUniqueName(siblings, name: string) {
	let candidate = name;
	for (let copyNumber = 2; hasName(siblings, candidate); copyNumber++)
		candidate = `${name} (${copyNumber})`;
	return candidate;
}

async function addDocument(context, model, { name, index }, source: "scan" | "import") {
	const location = pickItem(listLocations(model), index);
	if (!location) return;
	const id = context.device.createUuid();
	const pageCount = source === "scan" ? 2 : 1;
	const content = await createContent(context, pageCount);
	await context.library.writer.addDocument({
		...content,
		id,
		name,
		location,
		source,
		kind: "images",
		pageCount,
	});
	model.documents.push({
		id,
		...location,
		name: getUniqueName(listSiblings(model, location), name),
	});
}

const OPERATIONS = {
	scanDocument: (context, model, step) => addDocument(context, model, step, "scan"),
	importDocument: (context, model, step) => addDocument(context, model, step, "import"),
	async createCategory({ library }, model, { name }) {
		const creation = library.categories.createCategory({ name, icon: "star" });
		if (hasName(model.categories, name)) await expect(creation).rejects.toThrow("Duplicate");
		else model.categories.push({ id: (await creation).id, name });
	},
	async createFolder({ library }, model, { name, index }) {
		const categoryId = pickItem(model.categories, index)?.id;
		if (!categoryId) return;
		const creation = library.folders.createFolder(categoryId, name);
		const siblings = model.folders.filter((folder) => folder.categoryId === categoryId);
		if (hasName(siblings, name)) await expect(creation).rejects.toThrow("Duplicate");
		else model.folders.push({ id: (await creation).id, categoryId, name });
	},
	async renameFolder({ library }, model, { name, index }) {
		const folder = pickItem(model.folders, index);
		if (!folder) return;
		const renaming = library.folders.renameFolder(folder, name);
		const siblings = model.folders.filter(
			(other) => other.categoryId === folder.categoryId && other !== folder,
		);
		if (hasName(siblings, name)) return expect(renaming).rejects.toThrow("Duplicate");
		await renaming;
		folder.name = name;
	},
	async renameDocument({ library }, model, { name, index }) {
		const document = pickItem(model.documents, index);
		if (!document) return;
		await library.documents.renameDocument(document.id, name);
		document.name = getUniqueName(listSiblings(model, document, document.id), name);
	},
	async moveDocument({ library }, model, { index, targetIndex }) {
		const document = pickItem(model.documents, index);
		if (!document) return;
		const target = pickItem(listLocations(model), targetIndex);
		await library.documents.moveDocuments([document.id], target);
		Object.assign(document, target, {
			name: getUniqueName(listSiblings(model, target, document.id), document.name),
		});
	},
	async deleteItem({ library }, model, { index }) {
		const item = pickItem([...model.documents, ...model.folders, ...model.categories], index);
		if (!item) return;
		if (model.documents.includes(item)) await library.documents.deleteDocuments([item.id]);
		else if (model.folders.includes(item)) await library.folders.deleteFolder(item.id);
		else await library.categories.deleteCategory(item.id);
		for (const table of ["documents", "folders", "categories"]) {
			model[table] = model[table].filter(
				(row) => ![row.id, row.categoryId, row.folderId].includes(item.id),
			);
		}
	},
};

function sortById(rows) {
	return rows.toSorted((left, right) => left.id.localeCompare(right.id));
}

async function assertLibraryMatchesModel(context, model) {
	const addDocumentCount = (row) => ({
		...row,
		documentCount: model.documents.filter(({ categoryId, folderId }) =>
			[categoryId, folderId].includes(row.id),
		).length,
	});
	const { categories, folders } = context.library;
	expect(await categories.listCategories()).toMatchObject(model.categories.map(addDocumentCount));
	expect(sortById(await folders.listFolders())).toMatchObject(
		sortById(model.folders.map(addDocumentCount)),
	);
	expect(sortById((await readTables(context)).documents)).toMatchObject(sortById(model.documents));
	await assertFilesMatchRows(context);
}

test("counts, names and files match the model after each random step", async () => {
	const step = fc.record({
		operation: fc.constantFrom(...Object.keys(OPERATIONS)),
		name: fc.constantFrom("Lease", "lease", "Lease (2)", "Été 100%", "a/b_'c'", "📄"),
		index: fc.nat(1000),
		targetIndex: fc.nat(1000),
	});
	await fc.assert(
		fc.asyncProperty(fc.array(step, { minLength: 60, maxLength: 60 }), async (steps) => {
			const context = await openContext(createTestDevice(createSynchronousDevice()));
			const { categories } = context.library;
			for (const { id } of await categories.listCategories()) await categories.deleteCategory(id);
			const model = { categories: [], folders: [], documents: [] };
			for (const currentStep of steps) {
				await OPERATIONS[currentStep.operation](context, model, currentStep);
				await assertLibraryMatchesModel(context, model);
			}
		}),
		{ seed: 20270108, numRuns: 6 },
	);
});
