import { afterEach, expect, test, vi } from "vitest";
import { addDocument, getLocation } from "../../support/library";
import { openTestContext } from "../testContext";

afterEach(() => vi.useRealTimers());

function addDocumentAt(context, localTime: string, path = "Payments") {
	vi.setSystemTime(new Date(localTime));
	return addDocument(context, localTime, { path });
}

test("listSameMonthIds spans the first to the last instant of the local month", async () => {
	const context = await openTestContext();
	await addDocumentAt(context, "2026-02-28T23:59:59.999");
	const first = await addDocumentAt(context, "2026-03-01T00:00");
	const last = await addDocumentAt(context, "2026-03-31T23:59:59.999");
	await addDocumentAt(context, "2026-04-01T00:00");

	const ids = await context.library.queries.listSameMonthIds(first);

	expect(ids.sort()).toEqual([first.id, last.id].sort());
});

test("listSameMonthIds ignores other locations", async () => {
	const context = await openTestContext();
	const document = await addDocumentAt(context, "2026-03-01T10:00");
	await addDocumentAt(context, "2026-03-02T10:00", "Payments/Receipts");

	expect(await context.library.queries.listSameMonthIds(document)).toEqual([document.id]);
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
