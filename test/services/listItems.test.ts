import { expect, test } from "vitest";
import { getListItems } from "@/features/library/components/listItems";

const NEW_YEAR = new Date(2026, 0, 1).getTime();
const documents = [NEW_YEAR - 1, NEW_YEAR, NEW_YEAR + 1, NEW_YEAR + 2].map((updatedAt, index) => ({
	id: "abcd"[index],
	updatedAt,
}));

function listIds(field: string, gridColumnCount?: number) {
	const items = getListItems([], { documents, sort: { field } }, gridColumnCount);
	return items.map((item) => item.documents?.map(({ id }) => id) ?? item.id);
}

test("a month starts at local midnight", () => {
	expect(listIds("date")).toEqual(["documents", "2025-12", "a", "2026-01", "b", "c", "d"]);
});

test("the name order has no month headings", () => {
	expect(listIds("name")).toEqual(["documents", "a", "b", "c", "d"]);
});

test("each month starts a new row of the grid", () => {
	expect(listIds("date", 2)).toEqual(["documents", "2025-12", ["a"], "2026-01", ["b", "c"], ["d"]]);
});
