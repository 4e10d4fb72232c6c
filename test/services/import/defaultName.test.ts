import fc from "fast-check";
import { expect, test } from "vitest";
import { getDefaultName } from "@/services/import/getDefaultName";
import { parseName } from "@/services/library/names";

test.each([
	["Lease.pdf", "Lease"],
	["IMG_0001.HEIC", "IMG_0001"],
	["Invoice 2026.03", "Invoice 2026.03"],
	["Dr. Müller v1.2.jpeg", "Dr. Müller v1.2"],
	["契約書 100% [最終].png", "契約書 100% [最終]"],
	["two\nlines .pdf", "two lines"],
	[`${"👨‍👩‍👧".repeat(90)}.pdf`, "👨‍👩‍👧".repeat(80)],
])("derives the default name from file name %#", (fileName, expectedName) => {
	expect(getDefaultName(fileName)).toBe(expectedName);
});

test.each(["", ".pdf", "  "])("names the file %j after the time", (fileName) => {
	expect(getDefaultName(fileName)).toMatch(/^Import \d{4}-\d\d-\d\d \d\d\.\d\d$/);
});

test("any file name gives a valid document name", () => {
	const property = fc.property(
		fc.string({ unit: "binary", maxLength: 255, size: "max" }),
		(fileName) => {
			const name = getDefaultName(fileName);
			expect(parseName(name, "document")).toBe(name);
		},
	);
	fc.assert(property, { seed: 1 });
});
