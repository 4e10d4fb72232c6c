import { pbkdf2 } from "@noble/hashes/pbkdf2.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import { z } from "zod/v3";
import type { CoreDevice } from "@/device/core/types";

export const MIN_CODE_LENGTH = 4;
export const MAX_CODE_LENGTH = 6;

const SALT_BYTE_COUNT = 16;
// Limited by the time that an unlock may take in an interpreter.
const ITERATION_COUNT = 2000;
// A corrupt count must not block the JavaScript thread indefinitely.
const MAX_ITERATION_COUNT = 100_000;

const codeSchema = z.string().regex(/^\d+$/).min(MIN_CODE_LENGTH).max(MAX_CODE_LENGTH);

const codeHashSchema = z.object({
	algorithm: z.literal("pbkdf2-sha256"),
	iterationCount: z.number().int().min(1).max(MAX_ITERATION_COUNT),
	salt: z.string().regex(/^([0-9a-f]{2})+$/),
	digest: z.string().regex(/^[0-9a-f]{64}$/),
	codeLength: z.number().int().min(MIN_CODE_LENGTH).max(MAX_CODE_LENGTH),
});

export type CodeHash = z.infer<typeof codeHashSchema>;

function deriveDigest(code: string, salt: string, iterationCount: number): string {
	return bytesToHex(pbkdf2(sha256, code, hexToBytes(salt), { c: iterationCount }));
}

/** Throws when `code` is not 4 to 6 ASCII digits. */
export function createCodeHash(
	code: string,
	getRandomBytes: CoreDevice["getRandomBytes"],
): CodeHash {
	const salt = bytesToHex(getRandomBytes(SALT_BYTE_COUNT));
	return {
		algorithm: "pbkdf2-sha256",
		iterationCount: ITERATION_COUNT,
		salt,
		digest: deriveDigest(codeSchema.parse(code), salt, ITERATION_COUNT),
		codeLength: code.length,
	};
}

/** Throws when `json` is not a serialized `CodeHash`. */
export function parseCodeHash(json: string): CodeHash {
	return codeHashSchema.parse(JSON.parse(json));
}

export function matchesCodeHash(code: string, { salt, iterationCount, digest }: CodeHash): boolean {
	return deriveDigest(code, salt, iterationCount) === digest;
}
