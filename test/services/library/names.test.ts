import fc from "fast-check";
import { countGraphemes } from "unicode-segmenter/grapheme";
import { describe, expect, test, vi } from "vitest";
import { NameRegistry, parseName } from "@/services/library/names";
import { addDocument } from "../../support/library";
import { openTestContext } from "../testContext";

const FAMILY_EMOJI = "👨‍👩‍👧‍👦";

describe("parseName", () => {
	test("counts grapheme clusters, not code units", () => {
		expect(parseName(FAMILY_EMOJI.repeat(80), "document")).toBe(FAMILY_EMOJI.repeat(80));
	});

	test.each([
		["category", 41],
		["folder", 41],
		["document", 81],
	] as const)("rejects a %s name of %i characters", (kind, length) => {
		expect(() => parseName("a".repeat(length), kind)).toThrow(
			expect.objectContaining({ code: "library.errors.nameTooLong" }),
		);
	});

	test("rejects a name of only white space", () => {
		expect(() => parseName(" \t\n\u00a0", "folder")).toThrow(
			expect.objectContaining({ code: "library.errors.nameEmpty" }),
		);
	});

	test.each(["\u200b", "\u2060 \u200d", "\u3164", "\u2800", "\u00ad\ufe0f", "\u{e0041}", "\u202e"])(
		"rejects the invisible name %j",
		(name) => {
			expect(() => parseName(name, "document")).toThrow(
				expect.objectContaining({ code: "library.errors.nameEmpty" }),
			);
		},
	);

	test("keeps an invisible character inside a visible name", () => {
		expect(parseName("نامه\u200cها", "folder")).toBe("نامه\u200cها");
	});

	test("replaces control characters and unpaired surrogates", () => {
		expect(parseName("a\r\nb\0c\ud800d", "document")).toBe("a b c d");
	});
});

describe("NameRegistry", () => {
	test("uses the lowest free copy number", () => {
		expect(
			new NameRegistry(new Set(["lease", "lease (2)", "lease (4)"])).reserveName("Lease"),
		).toBe("Lease (3)");
	});

	test("does not increment a number that is part of the name", () => {
		expect(new NameRegistry(new Set(["tax (2023)"])).reserveName("Tax (2023)")).toBe(
			"Tax (2023) (2)",
		);
	});

	test.each([
		["one name", () => "Receipt"],
		[
			"long names with one truncated stem",
			(index) => "a".repeat(76) + (1000 + Math.floor(index / 2)),
		],
	])("makes a constant number of lookups for each copy of %s", (_title, getName) => {
		const usedKeys = new Set<string>();
		const lookup = vi.spyOn(usedKeys, "has");
		const registry = new NameRegistry(usedKeys);
		for (let index = 0; index < 500; index++) registry.reserveName(getName(index));
		expect(usedKeys.size).toBe(500);
		expect(lookup.mock.calls.length).toBeLessThanOrEqual(1000);
	});

	test("returns distinct names of at most 80 characters for any repeated name", () => {
		const character = fc.constantFrom("a", "É", "ß", "Σ", "한", "e\u0301", FAMILY_EMOJI);
		fc.assert(
			fc.property(fc.string({ unit: character, minLength: 70, maxLength: 80 }), (name) => {
				const registry = new NameRegistry();
				const names = Array.from({ length: 105 }, () => registry.reserveName(name));
				expect(new Set(names).size).toBe(105);
				expect(Math.max(...names.map(countGraphemes))).toBeLessThanOrEqual(80);
			}),
			{ seed: 1, numRuns: 20 },
		);
	});
});

describe("stored document names", () => {
	test.each([
		"Robert'); DROP TABLE documents;--",
		'../../a/b\\c "100%_" [x]',
		"عقد الإيجار",
		`契約書 ${FAMILY_EMOJI}`,
		"123",
		"null",
		'{"a": 1}',
	])("%s is stored as typed", async (name) => {
		const context = await openTestContext();
		expect((await addDocument(context, name)).name).toBe(name);
	});

	test.each([
		["Lease", " LEASE "],
		["Café", "Cafe\u0301"],
		["Straße", "STRASSE"],
		["οδος", "ΟΔΟΣ"],
	])("%s and %s are duplicates", async (firstName, secondName) => {
		const context = await openTestContext();
		await addDocument(context, firstName);
		expect((await addDocument(context, secondName)).name).toBe(`${secondName.trim()} (2)`);
	});

	test("the same name in another folder gets no suffix", async () => {
		const context = await openTestContext();
		await addDocument(context, "Lease", { path: "Business" });
		expect((await addDocument(context, "Lease", { path: "Business/Office" })).name).toBe("Lease");
	});

	test("the third copy of an 80-character name fits in 80 characters", async () => {
		const context = await openTestContext();
		await addDocument(context, "a".repeat(80));
		await addDocument(context, "a".repeat(80));
		expect((await addDocument(context, "a".repeat(80))).name).toBe(`${"a".repeat(76)} (3)`);
	});
});
