import type { TextLine } from "@/device/text/types";
import { getSearchKey } from "../../library/textKeys";
import { findDates } from "../search/dateTerms";
import { foldText } from "../search/terms";
import { formatTitle, LEGAL_FORM_PATTERN, SUBJECT_PATTERN } from "./formatTitle";
import { createWordPattern, type Segment } from "./segments";

// A letterhead or a title is among this many segments from the top.
const HEADER_SEGMENT_COUNT = 20;
const MAX_TITLE_WORD_COUNT = 9;
const MIN_SCORE = 0.3;
const MIN_HEADING_SCALE = 1.3;
const MAX_SIZE_DEVIATION = 0.12;

/** What each property adds to a score whose unit is a doubling of the type size. */
const WEIGHTS = {
	legalForm: 1.2,
	subject: 1.7,
	trade: 0.5,
	aboveContactDetails: 0.5,
	capitalized: 0.2,
	documentType: -0.9,
	streetName: -0.6,
	addressee: -1.2,
	besideAmount: -1.2,
	singleShortWord: -0.5,
	endsWithNumber: -0.5,
	belowContactDetails: -0.2,
	eachSegmentAbove: -0.07,
};

const TRADE_PATTERN = createWordPattern(`
	agenc[ey] airlines? airways assurances? bakery bank banque boulangerie cabinet cafe cent(er|re)
	clini(c|que) college company council ecole energ(y|ie) enterprises? garage groupe? hardware
	hos?pital hotel institute? insurance mairie (super)?mar(ket|che) mutuelle pharmac(y|ie)
	restaurants? school services? shop stores? telecom trading universit[ey]`);
const STREET_PATTERN = createWordPattern(`
	allee ave avenue bd blvd boulevard chemin close court drive floor impasse lane place quai rd road
	route rue square st street way`);
/** Addresses, postcodes, and telephone and registration numbers. */
const CONTACT_PATTERNS = [
	/@|\d{5}|\d[\d ()./-]{7}|\d,|^(no|lot|unit|suite|level)\W+\d/,
	new RegExp(`\\d.*${STREET_PATTERN.source}`),
	createWordPattern("tel fax phone e-?mail www https? com vat gst tva siret cedex box"),
];
const ADDRESSEE_PATTERN =
	/^(dear|hello|bonjour|chere?|mrs?|ms|mme|m\.|madame|monsieur|page|thank|merci|(bill|ship|sold) to)(?![a-z])/;
const ADDRESSEE_LABEL_PATTERN =
	/^((bill|invoice|ship|sold|deliver)(ed|ped|d)? to|(facture|livre|adresse)r? a|client|customer|destinataire)\W*$/;
const STREET_NAME_PATTERN = new RegExp(
	`^[d ,]*${STREET_PATTERN.source}|${STREET_PATTERN.source}W*$`,
);
/** Words that say what kind of document this is, but not which one. */
const DOCUMENT_TYPE_PATTERN = createWordPattern(
	`a.emporter bienvenue bill caisse cardholder carte.bancaire cash cb client commande comptant copy
	customer de devis (dine|eat).in duplicat[ae] facture invoice merchant official order original quote
	receipt recu releve republique.francaise sales? sans.contact simplified statement sur.place table
	take.?(away|out) tax ticket welcome your votre`,
	"g",
);

function getMedian(values: number[]): number {
	return values.sort((first, second) => first - second)[Math.floor(values.length / 2)];
}

/** Uses both dimensions, because a word's height also depends on its ascenders and descenders. */
function getTypeSize(words: TextLine): number {
	return getMedian(
		words.map(({ text, width, height }) => Math.sqrt((height * width) / text.length)),
	);
}

function hasContactDetails(key: string): boolean {
	return CONTACT_PATTERNS.some((pattern) => pattern.test(key));
}

/** False for a bare number. */
function isContactLine(key: string): boolean {
	return hasContactDetails(key) && /[a-z].* /.test(key);
}

function isCandidate({ text, key }: Segment): boolean {
	const title = formatTitle(text);
	if (title === "" || title.split(" ").length > MAX_TITLE_WORD_COUNT) return false;
	if (LEGAL_FORM_PATTERN.test(text) || SUBJECT_PATTERN.test(text)) return true;
	if (/:|\d[.,]\d\d/.test(key) || findDates(foldText(text)).length > 0) return false;
	return !hasContactDetails(getSearchKey(title)) && !ADDRESSEE_PATTERN.test(key);
}

/** Returns the segments that are above or below `segment`, and `segment` itself. */
function getColumn(segment: Segment, header: Segment[]): Segment[] {
	return header.filter(({ left, right }) => left <= segment.right && right >= segment.left);
}

function isAmountBeside({ top, bottom }: Segment, other: Segment): boolean {
	const middle = (top + bottom) / 2;
	return (
		other.top < middle && other.bottom > middle && /^\W?[\d ,]*\d[.,]\d\d\D{0,4}$/.test(other.key)
	);
}

/** An issuer's name comes before its contact details, and what follows them is mostly address. */
function scorePosition(segment: Segment, header: Segment[]): number {
	const column = getColumn(segment, header);
	const index = column.indexOf(segment);
	const rank = header.indexOf(segment);
	const rankScore = rank * WEIGHTS.eachSegmentAbove;
	const previousKey = column[index - 1]?.key ?? "";
	// A company below the letterhead's address is the customer.
	const isSecondCompany =
		LEGAL_FORM_PATTERN.test(segment.text) &&
		header.slice(0, rank).some(({ key }) => isContactLine(key) && STREET_PATTERN.test(key));
	if (isSecondCompany || ADDRESSEE_LABEL_PATTERN.test(previousKey))
		return rankScore + WEIGHTS.addressee;
	if (header.some((other) => isAmountBeside(segment, other)))
		return rankScore + WEIGHTS.besideAmount;
	if (isContactLine(previousKey)) return rankScore + WEIGHTS.belowContactDetails;
	const precedesContact = column
		.slice(index + 1, index + 3)
		.some(({ key }) => hasContactDetails(key));
	return rankScore + (precedesContact ? WEIGHTS.aboveContactDetails : 0);
}

function scoreWording({ text, key }: Segment): number {
	const words = text.match(/\p{L}{4,}/gu) ?? [];
	const features = {
		legalForm: LEGAL_FORM_PATTERN.test(text),
		subject: SUBJECT_PATTERN.test(text),
		streetName: STREET_NAME_PATTERN.test(key),
		trade: TRADE_PATTERN.test(key),
		capitalized: words.every((word) => !/^\p{Ll}/u.test(word)),
		documentType: !/\p{L}{2}/u.test(key.replace(DOCUMENT_TYPE_PATTERN, "")),
		endsWithNumber: / \d{1,3}\W*$/.test(key),
		singleShortWord: formatTitle(text).length <= 4,
	};
	const names = Object.keys(features) as (keyof typeof features)[];
	return names.reduce((score, name) => score + (features[name] ? WEIGHTS[name] : 0), 0);
}

/** Appends the second line of a large heading. */
function completeHeading(segment: Segment, header: Segment[], bodySize: number): string {
	const column = getColumn(segment, header);
	const next = column.at(column.indexOf(segment) + 1);
	const size = getTypeSize(segment.words);
	const isContinued =
		next !== undefined &&
		size >= MIN_HEADING_SCALE * bodySize &&
		Math.abs(getTypeSize(next.words) / size - 1) <= MAX_SIZE_DEVIATION &&
		next.top - segment.bottom < segment.bottom - segment.top &&
		segment.words.length + next.words.length <= MAX_TITLE_WORD_COUNT &&
		isCandidate(next);
	return isContinued ? `${segment.text} ${next.text}` : segment.text;
}

/** Returns the issuer or the title, by size, position and wording. Null when no line stands out. */
export function findTitle(segments: Segment[]): string | null {
	const bodySize = getTypeSize(segments.flatMap(({ words }) => words));
	const header = segments.filter(({ text }) => text.length >= 3).slice(0, HEADER_SEGMENT_COUNT);
	const [best] = header
		.filter(isCandidate)
		.map((segment) => {
			// The limit keeps a logo or a handwritten note from winning by its size alone.
			const sizeScore = Math.min(1, Math.log2(getTypeSize(segment.words) / bodySize));
			return { segment, score: sizeScore + scorePosition(segment, header) + scoreWording(segment) };
		})
		.filter(({ score }) => score >= MIN_SCORE)
		.sort((first, second) => second.score - first.score);
	return best ? formatTitle(completeHeading(best.segment, header, bodySize)) || null : null;
}
