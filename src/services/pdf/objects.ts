// Accessors that return nothing for an entry of an unexpected type, where the library's would throw.
import {
	PDFArray,
	PDFDict,
	PDFHexString,
	PDFName,
	PDFNumber,
	type PDFObject,
	PDFString,
} from "leafkeep-libraries/pdf";

// `PDFName.of` runs a regular expression on each call.
const namesByKey = new Map<string, PDFName>();

export function getName(key: string): PDFName {
	const name = namesByKey.get(key) ?? PDFName.of(key);
	namesByKey.set(key, name);
	return name;
}

export function getEntry(dict: PDFDict | undefined, key: string): PDFObject | undefined {
	return dict?.context.lookup(dict.get(getName(key)));
}

export function getDictEntry(dict: PDFDict | undefined, key: string): PDFDict | undefined {
	const value = getEntry(dict, key);
	return value instanceof PDFDict ? value : undefined;
}

export function getNumberEntry(dict: PDFDict | undefined, key: string): number | undefined {
	const value = getEntry(dict, key);
	return value instanceof PDFNumber ? value.asNumber() : undefined;
}

export function hasNameEntry(dict: PDFDict | undefined, key: string, name: string): boolean {
	return getEntry(dict, key) === getName(name);
}

/** Returns the resolved items of an array entry. Any other value counts as an array of one. */
export function listItems(dict: PDFDict | undefined, key: string): PDFObject[] {
	const value = getEntry(dict, key);
	if (!dict || !value) return [];
	if (!(value instanceof PDFArray)) return [value];
	return value.asArray().flatMap((item) => dict.context.lookup(item) ?? []);
}

export function listDicts(dict: PDFDict | undefined, key: string): PDFDict[] {
	return listItems(dict, key).filter((item) => item instanceof PDFDict);
}

export function listNumbers(dict: PDFDict | undefined, key: string): number[] {
	return listItems(dict, key).flatMap((item) => (item instanceof PDFNumber ? item.asNumber() : []));
}

/** Sets each entry, or deletes it when its value is undefined. */
export function setEntries(dict: PDFDict, entries: Record<string, PDFObject | undefined>): void {
	for (const [key, value] of Object.entries(entries)) {
		if (value) dict.set(getName(key), value);
		else dict.delete(getName(key));
	}
}

/** Copies those of `keys` that `target` lacks. Both must belong to the same file. */
export function inheritEntries(target: PDFDict, source: PDFDict | undefined, keys: string[]): void {
	for (const name of keys.map(getName)) {
		const value = source?.get(name);
		if (value && !target.has(name)) target.set(name, value);
	}
}

export function isPdfString(value: unknown): value is PDFString | PDFHexString {
	return value instanceof PDFString || value instanceof PDFHexString;
}

/** Returns one character for each of at most 64 KB of bytes. */
export function decodeLatin1(bytes: Uint8Array): string {
	return Reflect.apply(String.fromCharCode, undefined, bytes);
}
