import type { ByteRange } from "./archive/types";

export function getEnd({ offset, length }: ByteRange): number {
	return offset + length;
}

export function sumLengths(ranges: readonly ByteRange[]): number {
	return ranges.reduce((total, { length }) => total + length, 0);
}

function sortByOffset(ranges: readonly ByteRange[]): ByteRange[] {
	return [...ranges].sort((left, right) => left.offset - right.offset);
}

/** Joins ranges that overlap or are at most `maxGapBytes` apart. */
export function mergeRanges(ranges: readonly ByteRange[], maxGapBytes: number): ByteRange[] {
	const merged: ByteRange[] = [];
	for (const range of sortByOffset(ranges)) {
		const previous = merged[merged.length - 1];
		if (previous && range.offset - getEnd(previous) <= maxGapBytes) {
			previous.length = Math.max(getEnd(previous), getEnd(range)) - previous.offset;
		} else {
			merged.push({ offset: range.offset, length: range.length });
		}
	}
	return merged;
}

/** Splits `range` at each multiple of `blockBytes`. */
export function splitRange(range: ByteRange, blockBytes: number): ByteRange[] {
	const parts: ByteRange[] = [];
	for (let offset = range.offset; offset < getEnd(range);) {
		const length = Math.min(blockBytes - (offset % blockBytes), getEnd(range) - offset);
		parts.push({ offset, length });
		offset += length;
	}
	return parts;
}

/** Returns the parts of `range` that none of `coveredRanges` includes. */
export function subtractRanges(range: ByteRange, coveredRanges: readonly ByteRange[]): ByteRange[] {
	const gaps: ByteRange[] = [];
	let offset = range.offset;
	for (const covered of [...sortByOffset(coveredRanges), { offset: getEnd(range), length: 0 }]) {
		const length = Math.min(covered.offset, getEnd(range)) - offset;
		if (length > 0) gaps.push({ offset, length });
		offset = Math.max(offset, getEnd(covered));
	}
	return gaps;
}
