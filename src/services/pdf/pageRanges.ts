export function selectPages<Page>(pages: Page[], pageIndexes: number[]): Page[] {
	if (pageIndexes.length === 0 || pageIndexes.some((index) => pages[index] === undefined)) {
		throw new RangeError(`pageIndexes must have at least one index, each below ${pages.length}`);
	}
	return pageIndexes.map((index) => pages[index]);
}

export function sortIndexes(indexes: ReadonlySet<number>): number[] {
	return [...indexes].sort((left, right) => left - right);
}

/** Returns the page indexes of each part. A cut follows each page in `cutIndexes`. */
export function cutIntoParts(pageCount: number, cutIndexes: ReadonlySet<number>): number[][] {
	const parts: number[][] = [];
	for (let index = 0; index < pageCount; index++) {
		if (index === 0 || cutIndexes.has(index - 1)) parts.push([]);
		parts[parts.length - 1].push(index);
	}
	return parts;
}

/** For example "1–3, 7" for the ascending indexes 0, 1, 2 and 6. */
export function formatPageRanges(pageIndexes: number[]): string {
	const starts = pageIndexes.filter((index, position) => pageIndexes[position - 1] !== index - 1);
	const ends = pageIndexes.filter((index, position) => pageIndexes[position + 1] !== index + 1);
	return starts
		.map((start, rangeIndex) =>
			start === ends[rangeIndex] ? `${start + 1}` : `${start + 1}–${ends[rangeIndex] + 1}`,
		)
		.join(", ");
}
