import { getSearchKey } from "../../library/textKeys";

/** A company's legal form in the countries that write English or French, and what follows it. */
export const LEGAL_FORM_PATTERN =
	/[\s,]+(ltd|limited|llc|llp|inc|corp|plc|pty|pte|pvt|sdn|bhd|gmbh|sarl|sas|sasu|eurl|s\.a|ltée)(?![a-z]).{0,24}$/i;
export const SUBJECT_PATTERN = /^(subject|re|objet) ?: ?/i;
/** A greeting, or a French legal form that precedes the name. */
const PREFIX_PATTERN =
	/^(welcome to|bienvenue (chez|au|à|a|dans votre)|thank(s| you) for \S+ (at|with)|sarl|sasu?|eurl)\s+/i;
const INITIALS_PATTERN = /^[A-Z]{1,2} ?& ?[A-Z]$/;
const TRAILING_NUMBER_PATTERN = /\s*\(?\S*\d{4}\S*\).*$|\s+\S*\d{5}.*$/;
const MINOR_WORD_PATTERN = /^(a|à|an|and|au|aux|de|des|du|en|et|for|in|la|le|les|of|on|the|to)$/;

/** False for the stray marks that a logo, a rule or handwriting is read as. */
function isPlausibleWord(word: string): boolean {
	return /^\(?[\p{L}\d][\p{L}\p{M}\d&'’./-]*[\p{L}\p{M}\d.][),!]?$/u.test(word);
}

/** Converts a word in capitals to title case, unless it looks like initials. */
function formatWord(word: string, index: number): string {
	const lowerCase = word.toLowerCase();
	if (word !== word.toUpperCase() || /\d\p{L}|\p{L}[\d&]/u.test(word)) return word;
	if (index > 0 && MINOR_WORD_PATTERN.test(lowerCase)) return lowerCase;
	const vowelPattern = word.length > 3 ? /[aeiouy]/ : /^.[aeiouy]./;
	if (!vowelPattern.test(getSearchKey(word)) && !MINOR_WORD_PATTERN.test(lowerCase)) return word;
	return lowerCase.replace(/(?:^[dl]['’]|^|[(./-])\p{L}/gu, (start) => start.toUpperCase());
}

/** Returns `text` as a person would write it in a name, or "" when it is not made of words. */
export function formatTitle(text: string): string {
	if (INITIALS_PATTERN.test(text)) return text;
	const words = text
		.replace(LEGAL_FORM_PATTERN, "")
		.replace(TRAILING_NUMBER_PATTERN, "")
		.replace(SUBJECT_PATTERN, "")
		.replace(PREFIX_PATTERN, "")
		.split(" ");
	// A name can start with an initial.
	const isPlausible = words.map(
		(word, index) => isPlausibleWord(word) || (index === 0 && /^[A-Z]$/.test(word)),
	);
	const titleWords = words.slice(isPlausible.indexOf(true), isPlausible.lastIndexOf(true) + 1);
	const title = titleWords.map(formatWord).join(" ").replace(/[,!]$/, "");
	if (LEGAL_FORM_PATTERN.test(text)) return title;
	const longWords = titleWords.filter(
		(word) => isPlausibleWord(word) && /(\p{L}.*){3}/u.test(word),
	);
	return longWords.join(" ").length * 2 > title.length ? title : "";
}
