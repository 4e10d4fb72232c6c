import fc from "fast-check";
import { expect, test } from "vitest";
import { NameRegistry } from "@/services/library/names";
import { reserveFileName } from "@/services/share/fileNames";

const PDF = "application/pdf";

test.each([
	["Lease", "Lease.pdf"],
	["Lease.PDF", "Lease.pdf"],
	["Bail d’été 契約 🏠 [100%] #1", "Bail d’été 契約 🏠 [100%] #1.pdf"],
	["Rent 01/2027: paid?", "Rent 01-2027- paid-.pdf"],
	["../../data", "..-..-data.pdf"],
	["Con. Edison", "Con. Edison.pdf"],
	["Acme Inc.", "Acme Inc..pdf"],
])("shares %s as %s", (documentName, expectedName) => {
	expect(reserveFileName(documentName, PDF, new NameRegistry())).toBe(expectedName);
});

test("numbers names that are equal after sanitizing", () => {
	const registry = new NameRegistry();
	const fileNames = ["a/b", "A:B"].map((name) => reserveFileName(name, PDF, registry));
	expect(fileNames).toEqual(["a-b.pdf", "A-B (2).pdf"]);
});

test("any name gives one path segment of at most 255 bytes with its extension", () => {
	const names = fc.string({ unit: "grapheme", minLength: 1, maxLength: 80, size: "max" });
	const property = fc.property(names, (name) => {
		const registry = new NameRegistry();
		for (const fileName of [1, 2].map(() => reserveFileName(name, "image/heic", registry))) {
			expect(fileName).toMatch(/^[^/\\]+\.heic$/);
			expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
			expect(fileName.isWellFormed()).toBe(true);
		}
	});
	fc.assert(property, { seed: 1 });
});
