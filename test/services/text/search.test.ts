import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { findLocations } from "@/services/text/search/findLocations";
import { parseTextQuery } from "@/services/text/search/textQuery";
import { createSnippet } from "@/services/text/search/wordMatches";
import { generateLibrary } from "../../../dev/seed/generateLibrary";
import { getLocation, readTables } from "../../support/library";
import { findNames, launchTextApp, saveAndRead, searchText } from "./textContext";

function formatSnippet(text, query) {
	return createSnippet(text, query)
		.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
		.join("");
}

/** Searches a library whose one page is `markedText` without its brackets. Returns the snippets. */
async function searchPage(markedText, typedText) {
	const app = await launchTextApp();
	await saveAndRead(app, "Business/Z", [markedText.replace(/[[\]]/g, "")]);
	const { textMatches, filter } = await searchText(app, typedText);
	return textMatches.map(({ text }) => formatSnippet(text, filter.query));
}

test.each([
	["lease", "Residential [LEASE] Agreement"],
	["agreement resid", "[Residential] Lease [Agreement]"],
	["lease a", "the [lease] agreement"],
	["electricite", "facture [d’électricité]"],
	["ŒUVRE", "main [oeuvre]"],
	["email", "by [e-mail] only"],
	["remboursement", "le [rem- boursement] suit"],
	["дагавор", "[Дагевор] аренды"],
	["order", "your [0rder] ships"],
	["договор", "[Договор] аренды"],
	["東京", "住所 [日本国東京都]"],
	["1234.50", "due [$1,234.50] now"],
	["1,234.5", "soit [1 234,50] €"],
	["1234", "due [1,234.50] now"],
	["8.20", "Total [8€20]"],
	["8,20", "Total [RM8.20]"],
	["14/03/2026", "on [14 March 2026] at"],
	["2026-03-14", "on [March 14th, 2026] at"],
	["1 aout 2026", "le [01.08.26] à"],
	["3/14/26", "on [2026-03-14] at"],
	["mars 2026", "on [14/03/2026] at"],
	["14/03", "on [14/03/2026] at"],
	["inv20260042", "ref [INV-2026-0042] paid"],
	["INV-2026-0042", "ref [INV20260042] paid"],
	["0042", "ref [INV-2026-0042] paid"],
	["0612345678", "tél [06 12 34 56 78] fax"],
	["06 12 34", "tél [0612345678] fax"],
	["FR7630006000", "IBAN [FR76 3000 6000 0112]"],
	["insurence", "home [insurance] policy"],
	["insurance", "home [lnsurance] policy"],
	["contract", "the [c0ntract] ends"],
	["recieved", "was [received] today"],
	["agrement", "the [agreement] ends"],
	["landlordd", "the [landlord] pays"],
	["home insurance", "[home lnsurance] policy"],
	['"lease', "the [lease] ends"],
	["-lease*", "the [lease] ends"],
	["NEAR(the lease)", "[near the lease] ends"],
	["this OR that", "[this or that] one"],
])("%j finds and marks %j", async (typedText, markedText) => {
	expect(await searchPage(markedText, typedText)).toEqual([markedText]);
});

test.each([
	["lease OR rent", "the lease ends"],
	["rant", "the rent is due"],
	["insurenze", "home insurance policy"],
	["123457", "account 123456"],
	["8.20", "postcode 82000"],
	["14/03/2026", "on 15 March 2026"],
	["*", "the lease ends"],
	["terms:lease", "the lease ends"],
])("%j does not find %j", async (typedText, text) => {
	expect(await searchPage(text, typedText)).toEqual([]);
});

test("no typed text makes a search fail", async () => {
	const app = await launchTextApp();
	const id = await saveAndRead(app, "Business/Lease", ["the lease 14/03/2026"]);
	const syntax = fc.constantFrom(...`"'*-+^:(){}[]?\\.,/@ \0é1`, "NEAR", "AND", "lease", "\ud800");
	const typedTexts = fc.oneof(
		fc.string({ unit: "binary" }),
		fc.string({ unit: syntax, maxLength: 400 }),
	);
	await fc.assert(
		fc.asyncProperty(typedTexts, async (typedText) => {
			expect((await findNames(app, typedText)).length).toBeLessThanOrEqual(1);
			expect((await app.search.findInDocument(id, typedText)).length).toBeLessThanOrEqual(2);
		}),
		{ seed: 17, numRuns: 200 },
	);
});

async function launchWithGeneratedPages(documentCount, distinctPageCount) {
	const app = await launchTextApp();
	app.device.setForeground(false);
	const samplePages = [{ bytes: Buffer.of(1), thumbnailBytes: Buffer.of(2), width: 1, height: 1 }];
	await generateLibrary(app, { documentCount, seed: 1, samplePages, distinctPageCount });
	const texts = (await readTables(app)).files
		.filter(({ sizeBytes }) => sizeBytes > 1)
		.map(({ sha256 }, index) => ({
			sha256,
			pages: [{ text: `total${" x".repeat(index % 97)}`, boxes: "" }],
		}));
	await app.library.texts.importTexts(texts);
	return app;
}

describe("results", () => {
	test("rank a heading above a passing mention", async () => {
		const app = await launchTextApp();
		const filler = "word ".repeat(30);
		await saveAndRead(app, "Business/Heading", [`Lease ${filler}`]);
		await saveAndRead(app, "Business/Mention", [`${filler} lease`]);
		expect(await findNames(app, "lease")).toEqual(["Heading", "Mention"]);
	});

	test("list a document once, at its best page", async () => {
		const app = await launchTextApp();
		await saveAndRead(app, "Business/Scan", ["cover", "deposit rent", "deposit deposit"]);
		expect((await searchText(app, "deposit")).textMatches).toMatchObject([{ pageIndex: 2 }]);
	});

	test("with the words on different pages follow those with them on one", async () => {
		const app = await launchTextApp();
		await saveAndRead(app, "Business/Together", ["lease deposit"]);
		await saveAndRead(app, "Business/Apart", ["lease", "the lease", "deposit"]);
		await saveAndRead(app, "Business/Partial", ["a lease"]);
		expect((await searchText(app, "lease deposit")).textMatches).toMatchObject([
			{ document: { name: "Together" } },
			{ document: { name: "Apart" }, pageIndex: 2 },
		]);
	});

	test.each([
		["flat deposit", ["Old flat"]],
		["lat deposit", []],
	])("of %j, with a word in the name and another on a page, are %j", async (text, expected) => {
		const app = await launchTextApp();
		const pages = Array.from({ length: 6 }, (_, index) => `deposit ${index}`);
		await saveAndRead(app, "Business/Old flat", pages);
		await saveAndRead(app, "Business/Car", ["deposit"]);
		expect(await findNames(app, text)).toEqual(expected);
	});

	test("with frequent words on different pages stay within their scope", async () => {
		const app = await launchTextApp();
		const pages = Array.from(
			{ length: 20 },
			(_, index) => `${index % 2 ? "rent" : "flat"} ${index}`,
		);
		await saveAndRead(app, "Business/Outside", pages);
		await saveAndRead(app, "Medical/Inside", ["rent", "flat"]);
		const scope = await getLocation(app, "Medical");
		expect(await findNames(app, "flat rent", { scope })).toEqual(["Inside"]);
	});

	test("leave a document whose name matches to the name results", async () => {
		const app = await launchTextApp();
		const namedId = await saveAndRead(app, "Business/Lease", ["this lease"]);
		const otherId = await saveAndRead(app, "Business/Scan", ["that lease"]);
		const { textMatches, filter } = await searchText(app, "lease");
		expect(textMatches).toMatchObject([{ document: { id: otherId } }]);
		expect(await app.search.listResultIds(filter)).toEqual([namedId, otherId]);
	});

	test("tolerate no wrong letter while something matches exactly", async () => {
		const app = await launchTextApp();
		await saveAndRead(app, "Business/Exact", ["insurance"]);
		await saveAndRead(app, "Business/Misread", ["lnsurance"]);
		expect(await findNames(app, "insurance")).toEqual(["Exact"]);
	});

	test("tolerate a wrong letter in a name", async () => {
		const app = await launchTextApp();
		await saveAndRead(app, "Business/Car insurance", ["blank"]);
		const { similarNames } = await searchText(app, "car insurence");
		expect(similarNames.documents).toMatchObject([{ name: "Car insurance" }]);
	});

	test("correct a word by the name that has the other words", async () => {
		const app = await launchTextApp();
		await saveAndRead(app, "Business/Contrat auto", ["blank"]);
		await saveAndRead(app, "Business/Phone contract", ["blank"]);
		const { similarNames } = await searchText(app, "phone contrct");
		expect(similarNames.documents).toMatchObject([{ name: "Phone contract" }]);
	});

	test.each([
		["Financial", ["Direct", "Filed"]],
		["Financial/Housing", ["Filed"]],
	])("within %s are %j", async (path, expectedNames) => {
		const app = await launchTextApp();
		for (const documentPath of [
			"Business/Outside",
			"Financial/Direct",
			"Financial/Housing/Filed",
		]) {
			await saveAndRead(app, documentPath, ["the same lease"]);
		}
		const scope = await getLocation(app, path);
		expect((await findNames(app, "lease", { scope })).sort()).toEqual(expectedNames);
	});

	test("within a large category leave out the other categories", async () => {
		const app = await launchWithGeneratedPages(900, 1);
		const scope = await getLocation(app, "Payments");
		const { documents } = await app.library.queries.searchDocuments("", 1000, scope);
		const names = await findNames(app, "total", { scope, limit: 1000 });
		expect(names.sort()).toEqual(documents.map(({ name }) => name).sort());
	});

	test("keep their order and reach every match as the limit grows", async () => {
		const app = await launchWithGeneratedPages(60, 20);
		const allNames = await findNames(app, "total", { limit: 100 });
		expect(new Set(allNames).size).toBe(60);
		expect(await findNames(app, "total", { limit: 10 })).toEqual(allNames.slice(0, 10));
	});
});

test("folders and categories match by a part of their name", async () => {
	const app = await launchTextApp();
	const folder = await getLocation(app, "Payments/Frais médicaux");
	const lists = {
		categories: await app.library.categories.listCategories(),
		folders: await app.library.folders.listFolders(),
	};
	expect(findLocations("MEDICA", lists)).toEqual([folder, await getLocation(app, "Medical")]);
	const scope = await getLocation(app, "Payments");
	expect(findLocations("MEDICA", lists, { scope })).toEqual([folder]);
});

test.each([
	[false, []],
	[true, [{ categoryId: "payments", folderId: "receipts" }]],
])("with isApproximate %s, a misspelled folder name finds %j", (isApproximate, expected) => {
	const folders = [{ id: "receipts", categoryId: "payments", name: "Receipts" }];
	expect(findLocations("reciepts", { categories: [], folders }, { isApproximate })).toEqual(
		expected,
	);
});

test("a snippet shows the passage that has all the words", () => {
	const filler = "x ".repeat(20);
	const snippet = formatSnippet(
		`rent ${filler}rent is due ${filler}end`,
		parseTextQuery("due rent"),
	);
	expect(snippet).toMatch(/^…x x \[rent\] is \[due\][ x]+…$/);
});

describe("within a document", () => {
	test("matches come in reading order, with the boxes of their words", async () => {
		const app = await launchTextApp();
		const id = await saveAndRead(app, "Business/Scan", ["rent due\nthe rent", "none", "Rent"]);
		const matches = await app.search.findInDocument(id, "rent");
		expect(matches.map(({ pageIndex }) => pageIndex)).toEqual([0, 0, 2]);
		expect(matches[1].boxes).toMatchObject([
			{ x: expect.closeTo(6 / 140, 4), y: expect.closeTo(0.05, 4) },
		]);
	});

	test("words that share no page match each on its own", async () => {
		const app = await launchTextApp();
		const id = await saveAndRead(app, "Business/Scan", ["lease", "none", "deposit"]);
		const matches = await app.search.findInDocument(id, "deposit lease");
		expect(matches.map(({ pageIndex }) => pageIndex)).toEqual([0, 2]);
	});

	test("nothing matches when one of the words is missing", async () => {
		const app = await launchTextApp();
		const id = await saveAndRead(app, "Business/Scan", ["the lease"]);
		expect(await app.search.findInDocument(id, "the zebra")).toEqual([]);
	});

	test("the text has its lines and pages in order", async () => {
		const app = await launchTextApp();
		const id = await saveAndRead(app, "Business/Scan", ["Première ligne\nsecond line", " ", "end"]);
		expect(await app.search.getDocumentText(id)).toBe("Première ligne\nsecond line\n\nend");
	});
});
