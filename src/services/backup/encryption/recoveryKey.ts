import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { bech32m } from "@scure/base";
import type { Bytes } from "@/device/core/types";
import { AppError } from "@/utils/AppError";

export const RECOVERY_KEY_BYTES = 16;
// Bech32m includes a prefix in its checksum. It is not shown.
const PREFIX = "leafkeep";
const KEY_ID_BYTES = 8;
const AES_KEY_BYTES = 32;

// The Bech32 alphabet omits these four characters, because they resemble others.
const LOOKALIKES: Record<string, string> = { o: "0", i: "l", "1": "l", b: "8" };

export interface RecoveryKey {
	/** Identifies the key in archives without revealing it. */
	id: string;
	/** Eight groups of four characters. The last six characters are the checksum. */
	text: string;
	bytes: Uint8Array;
}

export function createRecoveryKey(bytes: Uint8Array): RecoveryKey {
	const characters = bech32m.encode(PREFIX, bech32m.toWords(bytes)).slice(PREFIX.length + 1);
	return {
		id: bytesToHex(hkdf(sha256, bytes, undefined, utf8ToBytes("leafkeep key id"), KEY_ID_BYTES)),
		text: characters.toUpperCase().replace(/.{4}(?!$)/g, "$&-"),
		bytes,
	};
}

/** Ignores case, spaces and dashes. Throws an `AppError` when the checksum does not match. */
export function parseRecoveryKey(text: string): RecoveryKey {
	const characters = text
		.normalize("NFKC")
		.toLowerCase()
		.replace(/[^a-z0-9]/g, "")
		.replace(/[oi1b]/g, (character) => LOOKALIKES[character]);
	const decoded = bech32m.decodeUnsafe(`${PREFIX}1${characters}`);
	const bytes = decoded ? bech32m.fromWordsUnsafe(decoded.words) : undefined;
	if (bytes?.length === RECOVERY_KEY_BYTES) return createRecoveryKey(bytes);
	throw new AppError("archive.errors.keyMistyped", "The recovery key has an invalid checksum");
}

/** Each archive has a random `salt`, and therefore an AES key of its own. */
export function deriveArchiveKey({ bytes }: RecoveryKey, salt: Uint8Array): Bytes {
	const info = utf8ToBytes("leafkeep archive key");
	return new Uint8Array(hkdf(sha256, bytes, salt, info, AES_KEY_BYTES));
}

/** Returns the id of the key that `error` asks for, or null when it is another error. */
export function getRequiredKeyId(error: unknown): string | null {
	const isKeyRequired = error instanceof AppError && error.code === "archive.errors.keyRequired";
	return isKeyRequired ? String(error.values?.keyId) : null;
}
