import { lightFormat } from "date-fns/lightFormat";
import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";
import { z } from "zod/v3";
import { AppError, type ErrorCode } from "@/utils/AppError";
import { MAX_NAME_LENGTH } from "@/utils/limits";
import { getNameKey } from "./textKeys";

export type NameKind = keyof typeof MAX_NAME_LENGTH;

// Length of " (9999999)", the longest suffix that `getCandidateKeyPrefix` allows for.
const MAX_SUFFIX_LENGTH = 10;

// U+2800, the blank Braille pattern, draws nothing but has none of these properties.
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

export function hasVisibleCharacter(text: string): boolean {
	return VISIBLE_CHARACTER_PATTERN.test(text);
}

/** Trims `text` and replaces control characters and unpaired surrogates with a space. */
export function normalizeName(text: string): string {
	return text.replace(/[\p{Cc}\p{Cs}]+/gu, " ").trim();
}

/** For example "Scan 2027-01-07 10.41". */
export function createTimestampName(prefix: string, time = Date.now()): string {
	return `${prefix} ${lightFormat(time, "yyyy-MM-dd HH.mm")}`;
}

export function truncateName(name: string, maxLength: number): string {
	if (name.length <= maxLength) return name;
	return [...splitGraphemes(name)].slice(0, maxLength).join("").trimEnd();
}

type NameSchema = z.ZodType<string, z.ZodTypeDef, string>;

function createStoredNameSchema(kind: NameKind): NameSchema {
	return z
		.string()
		.transform(normalizeName)
		.refine((name) => name !== "", "library.errors.nameEmpty" satisfies ErrorCode)
		.refine(
			(name) => countGraphemes(name) <= MAX_NAME_LENGTH[kind],
			"library.errors.nameTooLong" satisfies ErrorCode,
		);
}

/** The rules for names in a database or an archive. Release 1.0.0 stored invisible names. */
export const STORED_NAME_SCHEMAS = {
	category: createStoredNameSchema("category"),
	folder: createStoredNameSchema("folder"),
	document: createStoredNameSchema("document"),
};

function createNameSchema(kind: NameKind): NameSchema {
	const message: ErrorCode = "library.errors.nameEmpty";
	return STORED_NAME_SCHEMAS[kind].refine(hasVisibleCharacter, message);
}

/** The rules for new names, shared by forms and services. Each message is an `ErrorCode`. */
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

/** Returns a prefix of the name key of every name that `reserveName` can return for `name`. */
export function getCandidateKeyPrefix(name: string): string {
	return getNameKey(truncateName(name, MAX_NAME_LENGTH.document - MAX_SUFFIX_LENGTH));
}

/** Hands out unique names in constant amortized time. */
export class NameRegistry {
	/** The lowest copy number that may be free, for each digit count and stem. */
	private readonly nextCopyNumbers = new Map<string, number>();

	constructor(private readonly usedKeys = new Set<string>()) {}

	/**
	 * Reserves and returns the first of `name`, `name (2)`, `name (3)`, ... that is free. `name` is
	 * truncated where the suffix would exceed the length limit.
	 */
	reserveName(name: string): string {
		const nameKey = getNameKey(name);
		if (this.reserveKey(nameKey)) return name;
		for (let digitCount = 1; ; digitCount++) {
			const stem = truncateName(name, MAX_NAME_LENGTH.document - " ()".length - digitCount);
			const suffix = this.reserveSuffix(stem === name ? nameKey : getNameKey(stem), digitCount);
			if (suffix) return stem + suffix;
		}
	}

	/** Reserves `nameKey`, and returns whether it was free. */
	reserveKey(nameKey: string): boolean {
		if (this.usedKeys.has(nameKey)) return false;
		this.usedKeys.add(nameKey);
		return true;
	}

	private reserveSuffix(stemKey: string, digitCount: number): string | null {
		const counterKey = `${digitCount} ${stemKey}`;
		const firstNumber = this.nextCopyNumbers.get(counterKey) ?? Math.max(2, 10 ** (digitCount - 1));
		for (let copyNumber = firstNumber; copyNumber < 10 ** digitCount; copyNumber++) {
			this.nextCopyNumbers.set(counterKey, copyNumber + 1);
			const suffix = ` (${copyNumber})`;
			if (this.reserveKey(stemKey + suffix)) return suffix;
		}
		return null;
	}
}
