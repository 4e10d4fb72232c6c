// The results of these functions are stored in indexed columns. A change to any of them needs a
// migration that recomputes the column.

// Accents and vowel points. Vowel signs that distinguish words, as in Devanagari, are kept.
const ACCENT_PATTERN = /(?=\p{Mn})\p{Diacritic}|[\u0653-\u0655]|\u0640|\ufe0f/gu;

// Characters that have no Unicode decomposition but that users type in their plain form.
const PLAIN_FORMS: Record<string, string> = {
	æ: "ae",
	œ: "oe",
	ø: "o",
	ł: "l",
	đ: "d",
	ð: "d",
	ħ: "h",
	"‘": "'",
	"’": "'",
	"“": '"',
	"”": '"',
	"–": "-",
	"—": "-",
};
const PLAIN_FORM_PATTERN = new RegExp(`[${Object.keys(PLAIN_FORMS).join("")}]`, "g");

function foldCase(text: string): string {
	// The round trip through upper case expands ß to ss. Final sigma depends on its position.
	return text.toLowerCase().toUpperCase().toLowerCase().replace(/ς/g, "σ");
}

/** Two names are duplicates when their name keys are equal. */
export function getNameKey(name: string): string {
	return foldCase(name.normalize("NFD")).normalize("NFC");
}

/** Removes the differences of case, accents and character width that search ignores. */
export function getSearchKey(text: string): string {
	return foldCase(text.normalize("NFKD").replace(ACCENT_PATTERN, "")).replace(
		PLAIN_FORM_PATTERN,
		(character) => PLAIN_FORMS[character],
	);
}

/** Binary order of sort keys is natural order: each number is prefixed with its digit count. */
function getSortKey(searchKey: string): string {
	return searchKey.replace(
		/0*(\d+)/g,
		(_match, digits: string) => `${String(digits.length).padStart(3, "0")}${digits}`,
	);
}

interface NameColumns {
	name: string;
	nameKey: string;
	searchKey: string;
	sortKey: string;
}

export function getNameColumns(name: string): NameColumns {
	const searchKey = getSearchKey(name);
	return { name, nameKey: getNameKey(name), searchKey, sortKey: getSortKey(searchKey) };
}

export function addNameColumns<Row extends { name: string }>(row: Row): Row & NameColumns {
	return { ...row, ...getNameColumns(row.name) };
}
