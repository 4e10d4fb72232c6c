// The standard security handler of ISO 32000-2, 7.6.4. The PDF library's own decryption cannot
// yield, and blocks for seconds on one password or one picture.

import { cbc } from "@noble/ciphers/aes.js";
import { equalBytes } from "@noble/ciphers/utils.js";
import { md5 } from "@noble/hashes/legacy.js";
import { sha256, sha384, sha512 } from "@noble/hashes/sha2.js";
import { concatBytes, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { PDFBool, type PDFDict, PDFHexString } from "leafkeep-libraries/pdf";
import { getEntry, getNumberEntry, isPdfString } from "../objects";
import type { PdfTask } from "../PdfTask";
import { createRc4Cipher } from "./rc4";

const PADDING = hexToBytes("28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a");
const NO_BYTES = new Uint8Array(0);
export const NO_PADDING = { disablePadding: true };

function getBytesEntry(encryption: PDFDict, key: string): Uint8Array {
	const value = getEntry(encryption, key);
	if (!isPdfString(value)) throw new Error(`The encryption dictionary has no ${key} string`);
	return value.asBytes();
}

export function isMetadataEncrypted(encryption: PDFDict): boolean {
	const version = getNumberEntry(encryption, "V") ?? 0;
	return version < 4 || getEntry(encryption, "EncryptMetadata") !== PDFBool.False;
}

/** Revisions 2 to 4: algorithms 2, 6 and 7. */
function findLegacyKey(
	encryption: PDFDict,
	revision: number,
	fileId: Uint8Array,
	password: Uint8Array,
): Uint8Array | undefined {
	const version = getNumberEntry(encryption, "V") ?? 0;
	const declaredBits = version < 2 ? 40 : (getNumberEntry(encryption, "Length") ?? 40);
	const keyLength = version === 4 ? 16 : declaredBits / 8;
	const [hashRoundCount, cipherRoundCount] = revision === 2 ? [0, 1] : [50, 20];
	const ownerEntry = getBytesEntry(encryption, "O").subarray(0, 32);
	const permissions = new Uint8Array(Int32Array.of(getNumberEntry(encryption, "P") ?? 0).buffer);
	const metadataFlag = isMetadataEncrypted(encryption) ? NO_BYTES : hexToBytes("ffffffff");

	function deriveKey(input: Uint8Array, rehashedLength: number): Uint8Array {
		let hash = md5(input);
		for (let round = 0; round < hashRoundCount; round++) hash = md5(hash.slice(0, rehashedLength));
		return hash.slice(0, keyLength);
	}

	function decryptEntry(entry: Uint8Array, key: Uint8Array): Uint8Array {
		const bytes = entry.slice();
		for (let round = cipherRoundCount - 1; round >= 0; round--) {
			createRc4Cipher(key.map((byte) => byte ^ round))(bytes);
		}
		return bytes;
	}

	const paddedPassword = concatBytes(password, PADDING).subarray(0, 32);
	const userEntry = getBytesEntry(encryption, "U").subarray(0, 16);
	const expected = revision === 2 ? PADDING.subarray(0, 16) : md5(concatBytes(PADDING, fileId));
	// The owner password decrypts the user password.
	return [paddedPassword, decryptEntry(ownerEntry, deriveKey(paddedPassword, 16))]
		.map((userPassword) => concatBytes(userPassword, ownerEntry, permissions, fileId, metadataFlag))
		.map((input) => deriveKey(input, keyLength))
		.find((key) => equalBytes(decryptEntry(userEntry, key), expected));
}

/** Revisions 5 and 6: algorithms 2.A and 2.B. */
async function findAes256Key(
	encryption: PDFDict,
	revision: number,
	password: Uint8Array,
	task: PdfTask,
): Promise<Uint8Array | undefined> {
	async function computeHash(salt: Uint8Array, suffix: Uint8Array): Promise<Uint8Array> {
		let hash = sha256(concatBytes(password, salt, suffix));
		let lastByte = 0;
		for (let round = 0; revision === 6 && (round < 64 || lastByte > round - 32); round++) {
			const input = concatBytes(...Array(64).fill(concatBytes(password, hash, suffix)));
			const encrypted = cbc(hash.slice(0, 16), hash.slice(16, 32), NO_PADDING).encrypt(input);
			const remainder = encrypted.subarray(0, 16).reduce((sum, byte) => sum + byte, 0) % 3;
			hash = [sha256, sha384, sha512][remainder](encrypted);
			lastByte = encrypted[encrypted.length - 1];
			await task.runCheckpoint();
		}
		return hash.slice(0, 32);
	}

	for (const role of ["U", "O"]) {
		const entry = getBytesEntry(encryption, role);
		const suffix = role === "O" ? getBytesEntry(encryption, "U").subarray(0, 48) : NO_BYTES;
		const hash = await computeHash(entry.subarray(32, 40), suffix);
		if (!equalBytes(hash, entry.subarray(0, 32))) continue;
		const wrappingKey = await computeHash(entry.subarray(40, 48), suffix);
		const wrappedKey = getBytesEntry(encryption, `${role}E`).slice(0, 32);
		return cbc(wrappingKey, new Uint8Array(16), NO_PADDING).decrypt(wrappedKey);
	}
	return undefined;
}

/** PDFDocEncoding is Latin-1 with other characters, such as € and œ, in place of the controls. */
function encodeLegacyPassword(password: string): Uint8Array {
	const allBytes = new Uint8Array(256).map((_, byte) => byte);
	const charactersByByte = PDFHexString.fromBytes(allBytes).decodeText();
	return Uint8Array.from(password.normalize(), (character) =>
		charactersByByte.includes(character)
			? charactersByByte.indexOf(character)
			: character.charCodeAt(0),
	);
}

/** Returns undefined when `password` is neither the user password nor the owner password. */
export async function findFileKey(
	encryption: PDFDict,
	fileId: Uint8Array,
	password: string,
	task: PdfTask,
): Promise<Uint8Array | undefined> {
	const revision = getNumberEntry(encryption, "R") ?? 0;
	const utf8Password = utf8ToBytes(password.normalize("NFKC")).subarray(0, 127);
	if (revision >= 5) return findAes256Key(encryption, revision, utf8Password, task);
	// The standard prescribes PDFDocEncoding, but some writers use UTF-8.
	const legacyPassword = encodeLegacyPassword(password);
	const key = findLegacyKey(encryption, revision, fileId, legacyPassword);
	if (key || equalBytes(legacyPassword, utf8Password)) return key;
	return findLegacyKey(encryption, revision, fileId, utf8Password);
}
