import { describe, expect, test } from "vitest";
import { splitByMatches } from "@/services/library/searchTerms";
import { addDocument } from "../../support/library";
import { openTestContext } from "../testContext";

async function searchNames(names: string[], query: string, limit = 50) {
	const context = await openTestContext();
	for (const name of names) await addDocument(context, name);
	const { documents, totalCount } = await context.library.queries.searchDocuments(query, limit);
	return { names: documents.map(({ name }) => name), totalCount };
}

describe("searchDocuments", () => {
	test.each([
		["decathlon", "Décathlon"],
		["DÉCATHLON", "decathlon"],
		["2023 tax", "Tax return 2023"],
		["ελλαδα", "ΕΛΛΆΔΑ"],
		["ОТЧЕТ", "Отчёт"],
		["istanbul", "İSTANBUL"],
		["lodz", "Łódź"],
		["hoa don", "Hóa đơn"],
		["oeuvre", "Œuvre"],
		["l'eau", "Facture de l’eau"],
		["احمد", "أَحْمَد"],
		["שלום", "שָׁלוֹם"],
		["契約", "賃貸契約書"],
		["%", "100% refund"],
		["_", "IMG_0001"],
	])("%s finds only %s", async (query, name) => {
		expect((await searchNames([name, "Unrelated"], query)).names).toEqual([name]);
	});

	test("requires every word", async () => {
		expect((await searchNames(["Tax 2022", "Tax 2023"], "tax 2024")).names).toEqual([]);
	});

	test("keeps Devanagari vowel signs significant", async () => {
		expect((await searchNames(["किराया", "कर"], "कर")).names).toEqual(["कर"]);
	});

	test("counts the matches beyond the limit", async () => {
		const { names, totalCount } = await searchNames(["Bill 1", "Bill 2", "Bill 3"], "bill", 2);
		expect([names.length, totalCount]).toEqual([2, 3]);
	});

	test("lists the most recent documents for an empty query", async () => {
		expect((await searchNames(["A", "B", "C"], " ", 2)).names).toEqual(["C", "B"]);
	});
});

describe("splitByMatches", () => {
	test.each([
		["Dry cleaning", "lea", "Dry c[lea]ning"],
		["De\u0301cathlon", "deca", "[De\u0301ca]thlon"],
		["Straße 5", "5 strasse", "[Straße] [5]"],
		["👨‍👩‍👧 visa", "visa", "👨‍👩‍👧 [visa]"],
	])("marks %s for the query %s", (name, query, expected) => {
		const markedSegments = splitByMatches(name, query).map(({ text, isMatch }) =>
			isMatch ? `[${text}]` : text,
		);
		expect(markedSegments.join("")).toBe(expected);
	});
});
