import { describe, expect, test } from "vitest";
import { library as french } from "@/i18n/fr/library";
import { Library } from "@/services/library/Library";
import {
	addDocument,
	assertFilesMatchRows,
	getLocation,
	openContext,
	readTables,
} from "../../support/library";
import { openTestContext } from "../testContext";

const PREDEFINED_NAMES = [
	"Education",
	"Business",
	"Payments",
	"Financial",
	"Medical",
	"Travel",
	"Identity",
	"Other",
];

async function listNames({ library }) {
	return (await library.categories.listCategories()).map(({ name }) => name);
}

async function reopenInFrench({ device }) {
	const library = new Library(device, (key) => french.predefined[key]);
	await library.open();
	await library.categories.translatePredefinedNames();
	return { library };
}

describe("predefined categories", () => {
	test("a new library has the eight in order", async () => {
		expect(await listNames(await openTestContext())).toEqual(PREDEFINED_NAMES);
	});

	test("they are not seeded again after all are deleted", async () => {
		const { library, device } = await openTestContext();
		for (const { id } of await library.categories.listCategories())
			await library.categories.deleteCategory(id);
		expect(await listNames(await openContext(device))).toEqual([]);
	});

	test("one that holds a document in a folder cannot be deleted", async () => {
		const context = await openTestContext();
		const { categoryId } = await addDocument(context, "Lease", { path: "Business/Office" });
		await expect(context.library.categories.deleteCategory(categoryId)).rejects.toMatchObject({
			code: "library.errors.predefinedCategoryInUse",
		});
	});

	test("a deleted one can be added back", async () => {
		const context = await openTestContext();
		const { categories } = context.library;
		await categories.deleteCategory((await getLocation(context, "Travel")).categoryId);
		await categories.restorePredefinedCategory("travel");
		expect((await categories.listCategories()).at(-1)).toMatchObject({
			name: "Travel",
			icon: "plane",
			predefinedKey: "travel",
		});
	});

	test("a change of language translates all but the renamed ones", async () => {
		const context = await openTestContext();
		const [education, business] = await context.library.categories.listCategories();
		await context.library.categories.updateCategory(education.id, { name: "School", icon: "star" });
		await context.library.categories.updateCategory(business.id, {
			name: "Business",
			icon: "star",
		});
		expect((await listNames(await reopenInFrench(context))).slice(0, 3)).toEqual([
			"School",
			"Travail",
			"Paiements",
		]);
	});

	test("a translation that a custom category uses gets a suffix", async () => {
		const context = await openTestContext();
		await getLocation(context, "voyages");
		expect(await listNames(await reopenInFrench(context))).toEqual(
			expect.arrayContaining(["Voyages (2)", "voyages"]),
		);
	});
});

describe("categories", () => {
	test("a duplicate name is rejected regardless of case", async () => {
		const { library } = await openTestContext();
		await expect(
			library.categories.createCategory({ name: " business", icon: "star" }),
		).rejects.toMatchObject({ code: "library.errors.categoryNameTaken" });
	});

	test("a rename may change only the case", async () => {
		const context = await openTestContext();
		const { categoryId } = await getLocation(context, "Other");
		await context.library.categories.updateCategory(categoryId, { name: "OTHER", icon: "star" });
		expect(await listNames(context)).toContain("OTHER");
	});

	test("reorderCategories stores the order", async () => {
		const context = await openTestContext();
		const ids = (await context.library.categories.listCategories()).map(({ id }) => id);
		await context.library.categories.reorderCategories(ids.toReversed());
		expect(await listNames(context)).toEqual(PREDEFINED_NAMES.toReversed());
	});

	test("deleting a custom one deletes its folders, documents and files", async () => {
		const context = await openTestContext();
		const { categoryId } = await addDocument(context, "Vaccines", { path: "Pets/Vet" });
		await context.library.categories.deleteCategory(categoryId);
		expect(await readTables(context)).toMatchObject({
			folders: [],
			documents: [],
			pages: [],
			files: [],
		});
		await assertFilesMatchRows(context);
	});
});
