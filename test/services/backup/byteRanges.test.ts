import fc from "fast-check";
import { expect, test } from "vitest";
import type { ByteRange } from "@/services/backup/archive/types";
import { mergeRanges, splitRange, subtractRanges } from "@/services/backup/byteRanges";

const range = fc.record({ offset: fc.nat(100), length: fc.integer({ min: 1, max: 30 }) });

function listOffsets(ranges: ByteRange[]) {
	return ranges.flatMap(({ offset, length }) =>
		Array.from({ length }, (_, index) => offset + index),
	);
}

test("merging covers each byte once, in order", () => {
	const property = fc.property(fc.array(range), (ranges) => {
		const expected = [...new Set(listOffsets(ranges))].sort((left, right) => left - right);
		expect(listOffsets(mergeRanges(ranges, 0))).toEqual(expected);
	});
	fc.assert(property, { seed: 1 });
});

test("merging spans only the gaps within the limit", () => {
	const ranges = [0, 15, 31].map((offset) => ({ offset, length: 10 }));
	expect(mergeRanges(ranges, 5)).toEqual([{ offset: 0, length: 25 }, ranges[2]]);
});

test("splitting cuts at block boundaries", () => {
	expect(splitRange({ offset: 7, length: 15 }, 10)).toEqual([
		{ offset: 7, length: 3 },
		{ offset: 10, length: 10 },
		{ offset: 20, length: 2 },
	]);
});

test("subtracting leaves exactly the uncovered bytes", () => {
	const property = fc.property(range, fc.array(range), (whole, covered) => {
		const coveredOffsets = new Set(listOffsets(covered));
		const expected = listOffsets([whole]).filter((offset) => !coveredOffsets.has(offset));
		expect(listOffsets(subtractRanges(whole, covered))).toEqual(expected);
	});
	fc.assert(property, { seed: 1 });
});
