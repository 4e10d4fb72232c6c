import { afterEach, expect, test, vi } from "vitest";
import { addDocument, getLocation } from "../../support/library";
import { openTestContext } from "../testContext";

const DATE_FIELDS = ["date", "documentDate"] as const;

afterEach(() => vi.useRealTimers());

function addDocumentAt(context, localTime: string, path = "Payments") {
	vi.setSystemTime(new Date(localTime));
	return addDocument(context, localTime, { path });
}

test.each(DATE_FIELDS)("listMonthIds by %s spans the whole local month", async (field) => {
	const context = await openTestContext();
	await addDocumentAt(context, "2026-02-28T23:59:59.999");
	const first = await addDocumentAt(context, "2026-03-01T00:00");
	const last = await addDocumentAt(context, "2026-03-31T23:59:59.999");
	await addDocumentAt(context, "2026-04-01T00:00");

	const ids = await context.library.queries.listMonthIds(first, field, "2026-03");

	expect(ids.sort()).toEqual([first.id, last.id].sort());
});

test.each(DATE_FIELDS)("listMonthIds by %s ignores other locations", async (field) => {
	const context = await openTestContext();
	const document = await addDocumentAt(context, "2026-03-01T10:00");
	await addDocumentAt(context, "2026-03-02T10:00", "Payments/Receipts");

	expect(await context.library.queries.listMonthIds(document, field, "2026-03")).toEqual([
		document.id,
	]);
});

test("listRecentLocations lists each location once, the most recent first", async () => {
	const context = await openTestContext();
	const paths = ["Travel", "Education/Algebra", "Education", "Education/Algebra"];
	for (const [index, path] of paths.entries()) {
		await addDocumentAt(context, `2026-03-01T10:0${index}`, path);
	}

	expect(await context.library.queries.listRecentLocations(2)).toEqual([
		await getLocation(context, "Education/Algebra"),
		await getLocation(context, "Education"),
	]);
});

test("listRecentDocuments spans all locations, the most recent first", async () => {
	const context = await openTestContext();
	const second = await addDocumentAt(context, "2026-03-02T10:00", "Travel/Rome");
	await addDocumentAt(context, "2026-03-01T10:00");
	const third = await addDocumentAt(context, "2026-03-03T10:00");

	expect(await context.library.queries.listRecentDocuments(2)).toMatchObject([
		{ id: third.id },
		{ id: second.id },
	]);
});

test.each(DATE_FIELDS)(
	"listFolders by %s uses the latest document of each folder",
	async (field) => {
		const context = await openTestContext();
		await addDocumentAt(context, "2026-03-01T10:00", "Travel/Rome");
		await addDocumentAt(context, "2026-03-02T10:00", "Travel/Oslo");
		await addDocumentAt(context, "2026-03-04T10:00", "Travel/Rome");
		vi.setSystemTime(new Date("2026-03-03T10:00"));
		await getLocation(context, "Travel/Empty");

		const folders = await context.library.folders.listFolders({ field, direction: "descending" });

		expect(folders.map(({ name }) => name)).toEqual(["Rome", "Empty", "Oslo"]);
	},
);

test.each([
	["Travel", 2],
	["Travel/Rome", 1],
])("a search within %s finds %i documents", async (path, expectedCount) => {
	const context = await openTestContext();
	for (const documentPath of ["Travel", "Travel/Rome", "Payments"]) {
		await addDocument(context, "Ticket", { path: documentPath });
	}
	const scope = await getLocation(context, path);

	expect(await context.library.queries.searchDocumentIds("tick", scope)).toHaveLength(
		expectedCount,
	);
});

test("getTotalSize adds up the pages of the given documents", async () => {
	const context = await openTestContext();
	const lease = await addDocument(context, "Lease", { pageCount: 2, pageBytes: 300 });
	const bill = await addDocument(context, "Bill", { pageBytes: 50 });
	await addDocument(context, "Will");

	expect(await context.library.queries.getTotalSize([lease.id, bill.id])).toBe(650);
});

test("getStorageUsage counts thumbnails, and drops as soon as a document is deleted", async () => {
	const context = await openTestContext();
	await addDocument(context, "Lease", { pageBytes: 1000 });
	await context.library.documents.deleteDocuments([(await addDocument(context, "Bill")).id]);

	expect((await context.library.queries.getStorageUsage()).fileBytes).toBe(1100);
});
