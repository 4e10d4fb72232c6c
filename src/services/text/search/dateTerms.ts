import type { Term } from "./terms";

/** The folded English and French names and abbreviations of each month. */
const MONTH_NAMES = [
	["january", "janvier", "janv", "jan"],
	["february", "fevrier", "fevr", "feb", "fev"],
	["march", "mars", "mar"],
	["april", "avril", "apr", "avr"],
	["may", "mai"],
	["june", "juin", "jun"],
	["july", "juillet", "juil", "jul"],
	["august", "aout", "aug"],
	["september", "septembre", "sept", "sep"],
	["october", "octobre", "oct"],
	["november", "novembre", "nov"],
	["december", "decembre", "dec"],
];

const NAME = `(?<![a-z])(${MONTH_NAMES.flat().join("|")})`;
const NUMBER = "(\\d\\d?)";
const DAY = `${NUMBER}(?:st|nd|rd|th|er)?`;
const YEAR = "(\\d{4}|\\d\\d)";
const GAP = "[\\n,./'-]{0,2}";

/** Each layout lists the orders of day, month and year in which its groups can be read. */
const LAYOUTS = [
	{ source: `${NUMBER}[./-]${NUMBER}[./-]${YEAR}`, orders: ["dmy", "mdy"] },
	{ source: `(\\d{4})[./-]${NUMBER}[./-]${NUMBER}`, orders: ["ymd"] },
	{ source: `${DAY}${GAP}(?:of\\n)?${NAME}${GAP}${YEAR}`, orders: ["dmy"] },
	{ source: `${NAME}${GAP}${DAY}[\\n,]{1,2}(\\d{4})`, orders: ["mdy"] },
	{ source: `${NAME}${GAP}(\\d{4})`, orders: ["my"] },
].map(({ source, orders }) => ({ pattern: new RegExp(`(?<!\\d)${source}(?!\\d)`, "g"), orders }));

function formatDateTerm(groups: string[], order: string): string | null {
	const [day = "", monthText, year] = [..."dmy"].map((field) => groups[order.indexOf(field)]);
	const month =
		Number(monthText) || MONTH_NAMES.findIndex((names) => names.includes(monthText)) + 1;
	if (month < 1 || month > 12 || Number(day) > 31) return null;
	return `@${year.slice(-2)}${String(month).padStart(2, "0")}${day ? day.padStart(2, "0") : ""}`;
}

/**
 * Returns `@yyMMdd` for each possible reading of each date, and `@yyMM` for a month with its year.
 * It runs on every indexed page, for which a natural-language parser is too slow.
 */
export function findDates(foldedText: string): Term[] {
	const terms: Term[] = [];
	for (const { pattern, orders } of LAYOUTS) {
		for (const match of foldedText.matchAll(pattern)) {
			const end = match.index + match[0].length;
			if (terms.some((term) => term.end === end)) continue;
			for (const order of orders) {
				const value = formatDateTerm(match.slice(1), order);
				if (value) terms.push({ value, start: match.index, end });
			}
		}
	}
	return terms;
}
