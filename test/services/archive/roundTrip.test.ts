import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { NAME_SCHEMAS, type NameKind } from "@/services/library/names";
import { getNameKey } from "@/services/library/textKeys";
import { MAX_NAME_LENGTH, MEGABYTE } from "@/utils/limits";
import { openTestContext } from "../testContext";
import {
	compressWithJszip,
	createArchiveBytes,
	loadWithJszip,
	readVerifiedTables,
	restoreOnNewDevice,
	type TestContext,
} from "./support";

const UNUSUAL_NAMES = [
	"../x",
	"manifest.json",
	"__proto__",
	'a"b\\c',
	"'); --",
	"👨‍👩‍👧",
	"عقد",
	"e\u0301",
];

function createNameArbitrary(kind: NameKind) {
	const textArbitrary = fc.oneof(
		fc.string({ unit: "grapheme", minLength: 1, maxLength: MAX_NAME_LENGTH[kind], size: "max" }),
		fc.string({ unit: "binary", minLength: 1 }),
		fc.constantFrom(...UNUSUAL_NAMES, "x".repeat(MAX_NAME_LENGTH[kind])),
	);
	return textArbitrary.map((text) => NAME_SCHEMAS[kind].safeParse(text).data).filter(Boolean);
}

function createUniqueNamesArbitrary(kind: NameKind) {
	return fc.uniqueArray(createNameArbitrary(kind), { maxLength: 4, selector: getNameKey });
}

const fileArbitrary = fc.record({
	pattern: fc.uint8Array({ minLength: 1, maxLength: 500, size: "max" }),
	sizeBytes: fc.oneof(
		{ weight: 15, arbitrary: fc.integer({ min: 1, max: 70_000 }) },
		{ weight: 1, arbitrary: fc.constantFrom(1, 32 * 1024, MEGABYTE, MEGABYTE + 1) },
	),
});

const imageArbitrary = fc.record({
	file: fileArbitrary,
	mimeType: fc.constantFrom("image/jpeg", "image/png", "image/heic", "image/webp"),
	width: fc.nat(9000),
	height: fc.nat(9000),
});

const contentArbitrary = fc.oneof(
	fc
		.array(imageArbitrary, { minLength: 1, maxLength: 12 })
		.map((pages) => ({ kind: "images", pageCount: pages.length, pages })),
	fc.tuple(fileArbitrary, fc.nat(900)).map(([file, pageCount]) => ({
		kind: "pdf",
		pageCount,
		pages: [{ file, mimeType: "application/pdf", width: 0, height: 0 }],
	})),
);

const libraryArbitrary = fc.record({
	deletedCategoryCount: fc.nat(7),
	categoryNames: createUniqueNamesArbitrary("category"),
	folderNames: createUniqueNamesArbitrary("folder"),
	documents: fc.array(
		fc.record({
			name: createNameArbitrary("document"),
			source: fc.constantFrom("scan", "import"),
			locationIndex: fc.nat(),
			content: contentArbitrary,
			thumbnail: fc.option(fileArbitrary),
		}),
		{ maxLength: 20, size: "max" },
	),
});

/** The first category name renames a predefined category. Returns all locations. */
async function createLocations({ library }: TestContext, model) {
	const predefined = await library.categories.listCategories();
	for (const { id } of predefined.slice(1, 1 + model.deletedCategoryCount)) {
		await library.categories.deleteCategory(id);
	}
	for (const [index, name] of model.categoryNames.entries()) {
		if (index === 0)
			await library.categories.updateCategory(predefined[0].id, { name, icon: "car" });
		else await library.categories.createCategory({ name, icon: "star" });
	}
	const categoryIds = (await library.categories.listCategories()).map(({ id }) => id).reverse();
	await library.categories.reorderCategories(categoryIds);
	const locations = categoryIds.map((categoryId) => ({ categoryId, folderId: null }));
	for (const categoryId of categoryIds.slice(0, 2)) {
		for (const name of model.folderNames) {
			const folder = await library.folders.createFolder(categoryId, name);
			locations.push({ categoryId, folderId: folder.id });
		}
	}
	return locations;
}

async function createLibrary(model) {
	const context = await openTestContext();
	const { fileSystem } = context.device;
	await fileSystem.createDirectory("cache");
	async function writeSource({ pattern, sizeBytes }) {
		const path = `cache/${randomUUID()}`;
		await fileSystem.writeFile(path, Buffer.alloc(sizeBytes, pattern));
		return path;
	}
	const locations = await createLocations(context, model);
	for (const { name, source, locationIndex, content, thumbnail } of model.documents) {
		const pages = await Promise.all(
			content.pages.map(async ({ file, ...page }) => ({
				...page,
				sourcePath: await writeSource(file),
			})),
		);
		await context.library.writer.addDocument({
			...content,
			id: randomUUID(),
			name,
			source,
			pages,
			location: locations[locationIndex % locations.length],
			thumbnailSourcePath: thumbnail && (await writeSource(thumbnail)),
		});
	}
	return context;
}

test("any library survives backup and restore unchanged, repacked or not", async () => {
	const property = fc.asyncProperty(libraryArbitrary, fc.boolean(), async (model, isRepacked) => {
		const source = await createLibrary(model);
		const bytes = await createArchiveBytes(source);
		const { zip } = await loadWithJszip(bytes);
		const target = await restoreOnNewDevice(isRepacked ? await compressWithJszip(zip) : bytes);
		expect(await readVerifiedTables(target)).toEqual(await readVerifiedTables(source));
	});
	await fc.assert(property, { seed: 20270108, numRuns: 12, endOnFailure: true });
});
