import { Chrono, configuration } from "chrono-node/en";
import { strict as frenchParser } from "chrono-node/fr";
import { formatDocumentDate } from "../../library/documentDates";
import { findDates } from "../search/dateTerms";
import { foldText, WORD_SEPARATOR } from "../search/terms";
import { createWordPattern, type Segment } from "./segments";

/** The regions that write 3/14/2026. */
const MONTH_FIRST_REGIONS = "US AS FM GU MH MP PA PH PR PW UM VI".split(" ");
const DAY_MS = 24 * 60 * 60 * 1000;
// Bounds the time for a statement with hundreds of dated rows.
const MAX_DATE_COUNT = 40;
const LABEL_WORD_COUNT = 5;
const MIN_SENTENCE_WORD_COUNT = 7;

const OTHER_DATE_PATTERN = new RegExp(
	`${
		createWordPattern(`
			appointment arriv\\w+ avant before birth\\w* born check.?(in|out) compter ddn deadline debut delivery
			depart\\w* depuis d.?o.?b due echeances? effective effet embauche end(s|ing)? entree exigib\\w+ exp
			expir\\w* fin hired? joined jusqu last limite livraison naiss\\w* next partir payable payer periode?
			precedente? prelev\\w+ previous prochaine? rdv recouvrement regler rendez.vous renew\\w* since
			start(s|ing)? tard until valable valid\\w*`).source
	}|\\b(code|by|from|to|through|au|nee?(\\(e\\))? le)\\W*$`,
);
const ISSUE_DATE_PATTERN = createWordPattern(`
	dated delivr\\w+ edit\\w+ emis\\w* entered.into etabli\\w* fait iss(ued?)? sign(ed|ee?)
	(bill|invoice|receipt|statement)\\Wdate
	date\\W(de\\W(la\\W)?factur\\w+|du\\Wreleve) facture.*du`);
/** Includes the town, and any weekday, before the date of a letter. */
const DATE_LABEL_PATTERN = /\bdate\b|\ble\W*$|^[a-z -]+,( [a-z]+)?$/;
const SALUTATION_PATTERN = /^(dear|hello|bonjour|chere?s?|madame|monsieur)\b.*[,:]$|^dear /;
const TIME_PATTERN = /\d[:h]\d\d/;

interface DateMention {
	date: Date;
	segment: Segment;
	/** The folded words before and after the date, up to the neighbouring dates. */
	before: string;
	after: string;
}

function parseDate(text: string, parsers: Chrono[]): Date | null {
	// The parsers expect a space on each side of a month's name.
	const spacedText = /[a-z]{3}/.test(text)
		? text.replace(/[./-]?([a-z]{3,})['./-]?/, " $1 ").replace(/ +/g, " ")
		: text;
	for (const parser of parsers) {
		const start = parser.parse(spacedText)[0]?.start;
		if (start?.isCertain("day") && start.isCertain("year")) return start.date();
	}
	return null;
}

function findMentions(segment: Segment, parsers: Chrono[]): DateMention[] {
	const foldedText = foldText(segment.text);
	const text = foldedText.replaceAll(WORD_SEPARATOR, " ");
	const endsByStart = new Map(findDates(foldedText).map(({ start, end }) => [start, end]));
	const ranges = [...endsByStart].sort(([first], [second]) => first - second);
	return ranges.flatMap(([start, end], index) => {
		const date = parseDate(text.slice(start, end), parsers);
		const before = text.slice(ranges[index - 1]?.[1], start).trim();
		const after = text.slice(end, ranges[index + 1]?.[0]).trim();
		const isInRange =
			(index + 1 < ranges.length && /^(-|to|au|through|and|et)$/.test(after)) ||
			(index > 0 && /^(-|and|et)$/.test(before));
		const isInReference =
			/\d[./-]$/.test(text.slice(0, start)) || /^[./-]\d\d(?![:h])/.test(text.slice(end));
		return date && !isInRange && !isInReference ? [{ date, segment, before, after }] : [];
	});
}

/** Returns the words before the date, or else those of the cell to its left or above it. */
function findLabel({ segment, before }: DateMention, segments: Segment[]): string {
	const { left, right, top, bottom } = segment;
	const middle = (top + bottom) / 2;
	const labels = segments.filter(({ key }) => /^\D+$/.test(key));
	const [leftCell] = labels
		.filter((label) => label.right <= left && label.top < middle && label.bottom > middle)
		.sort((first, second) => second.right - first.right);
	const upperCell = labels
		.filter((label) => label.left < right && label.right > left)
		.findLast((label) => label.bottom < middle && label.bottom > top - 1.5 * (bottom - top));
	const texts = /[a-z]{2}/.test(before) ? [before] : [leftCell?.key ?? "", upperCell?.key ?? ""];
	const patterns = [OTHER_DATE_PATTERN, ISSUE_DATE_PATTERN, DATE_LABEL_PATTERN];
	const endings = texts.map((text) => text.split(" ").slice(-LABEL_WORD_COUNT).join(" "));
	return endings.find((text) => patterns.some((pattern) => pattern.test(text))) ?? "";
}

/** Higher is more likely the document's own date, and 0 means that it is not. */
function scoreMention(mention: DateMention, segments: Segment[]): number {
	const label = findLabel(mention, segments);
	if (OTHER_DATE_PATTERN.test(label)) return 0;
	if (ISSUE_DATE_PATTERN.test(label)) return 4;
	const context = `${mention.before} ${mention.after}`;
	if ((context.match(/[a-z]{2,}/g) ?? []).length >= MIN_SENTENCE_WORD_COUNT) return 0;
	// A letter has its own date above the salutation, and those that it speaks of below.
	const salutation = segments.find(({ key }) => SALUTATION_PATTERN.test(key));
	if (salutation && mention.segment.top < salutation.top) return 3;
	if (DATE_LABEL_PATTERN.test(label) || TIME_PATTERN.test(context)) return 2;
	// The date ends a sentence that began on the previous line.
	return /^[\w ,]+\.$/.test(mention.segment.key) && mention.after === "." ? 0 : 1;
}

/** Returns the date of issue as `yyyy-MM-dd`, or null when none or several are likely. */
export function findDocumentDate(segments: Segment[], regionCode: string | null): string | null {
	const isDayFirst = !MONTH_FIRST_REGIONS.includes(regionCode ?? "");
	const parsers = [new Chrono(configuration.createConfiguration(true, isDayFirst)), frenchParser];
	const mentions: DateMention[] = [];
	for (const segment of segments.filter(({ key }) => /\d\d/.test(key))) {
		if (mentions.length < MAX_DATE_COUNT) mentions.push(...findMentions(segment, parsers));
	}
	const candidates = mentions
		.filter(({ date }) => date.getFullYear() >= 1900 && date.getTime() < Date.now() + DAY_MS)
		.map((mention) => ({ date: mention.date, score: scoreMention(mention, segments) }));
	const bestScore = Math.max(1, ...candidates.map(({ score }) => score));
	const [bestDate = null, ...otherDates] = new Set(
		candidates
			.filter(({ score }) => score === bestScore)
			.map(({ date }) => formatDocumentDate(date)),
	);
	return otherDates.length === 0 ? bestDate : null;
}
