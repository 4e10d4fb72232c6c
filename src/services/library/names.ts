import { lightFormat } from "date-fns/lightFormat";
import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";
import { z } from "zod/v3";
import { AppError, type ErrorCode } from "@/utils/AppError";
import { MAX_NAME_LENGTH } from "@/utils/limits";
import { getNameKey } from "./textKeys";

export type NameKind = keyof typeof MAX_NAME_LENGTH;

// Length of " (9999999)", the longest suffix that `getCandidateKeyPrefix` allows for.
const MAX_SUFFIX_LENGTH = 10;

/** Trims `text` and replaces control characters and unpaired surrogates with a space. */
export function normalizeName(text: string): string {
	return text.replace(/[\p{Cc}\p{Cs}]+/gu, " ").trim();
}

/** For example "Scan 2027-01-07 10.41". */
export function createTimestampName(prefix: string): string {
	return `${prefix} ${lightFormat(Date.now(), "yyyy-MM-dd HH.mm")}`;
}

export function truncateName(name: string, maxLength: number): string {
	if (name.length <= maxLength) return name;
	return [...splitGraphemes(name)].slice(0, maxLength).join("").trimEnd();
}

function createNameSchema(kind: NameKind): z.ZodType<string, z.ZodTypeDef, string> {
	return z
		.string()
		.transform(normalizeName)
		.refine((name) => name !== "", "library.errors.nameEmpty" satisfies ErrorCode)
		.refine(
			(name) => countGraphemes(name) <= MAX_NAME_LENGTH[kind],
			"library.errors.nameTooLong" satisfies ErrorCode,
		);
}

/** The name rules, shared by forms and services. The message of each issue is an `ErrorCode`. */
export const NAME_SCHEMAS = {
	category: createNameSchema("category"),
	folder: createNameSchema("folder"),
	document: createNameSchema("document"),
};

/** Returns the normalized name, or throws an `AppError` when it is empty or too long. */
export function parseName(text: string, kind: NameKind): string {
	const result = NAME_SCHEMAS[kind].safeParse(text);
	if (result.success) return result.data;
	const maxLength = MAX_NAME_LENGTH[kind];
	throw new AppError(
		result.error.issues[0].message as ErrorCode,
		`A ${kind} name must have 1 to ${maxLength} grapheme clusters`,
		{ values: { maxLength } },
	);
}

/** Returns a prefix of the name key of every name that `reserveUniqueName` can return. */
export function getCandidateKeyPrefix(name: string): string {
	return getNameKey(truncateName(name, MAX_NAME_LENGTH.document - MAX_SUFFIX_LENGTH));
}

/**
 * Returns the first of `name`, `name (2)`, `name (3)`, ... whose key is not in `usedKeys`, and adds
 * that key to the set. `name` is truncated where the suffix would exceed the length limit.
 */
export function reserveUniqueName(name: string, usedKeys: Set<string>): string {
	let stem = name;
	let stemKey = getNameKey(name);
	let suffix = "";
	for (let copyNumber = 2; usedKeys.has(stemKey + suffix); copyNumber++) {
		const previousSuffixLength = suffix.length;
		suffix = ` (${copyNumber})`;
		if (suffix.length > previousSuffixLength) {
			stem = truncateName(name, MAX_NAME_LENGTH.document - suffix.length);
			stemKey = getNameKey(stem);
		}
	}
	usedKeys.add(stemKey + suffix);
	return stem + suffix;
}
