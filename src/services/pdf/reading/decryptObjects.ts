import { cbc } from "@noble/ciphers/aes.js";
import { md5 } from "@noble/hashes/legacy.js";
import { bytesToHex, concatBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import {
	PDFArray,
	PDFDict,
	PDFHexString,
	PDFName,
	type PDFObject,
	PDFRawStream,
	type PDFRef,
} from "leafkeep-libraries/pdf";
import {
	getDictEntry,
	getEntry,
	getName,
	getNumberEntry,
	hasNameEntry,
	isPdfString,
	listItems,
} from "../objects";
import type { PdfTask } from "../PdfTask";
import { isMetadataEncrypted, NO_PADDING } from "./findFileKey";
import { createRc4Cipher } from "./rc4";

const BLOCK_BYTES = 16;
const BYTES_PER_CHECKPOINT = 1024 * BLOCK_BYTES;
const CIPHER_METHODS = ["V2", "AESV2", "AESV3"] as const;

/** V2 is RC4. */
type CipherMethod = (typeof CIPHER_METHODS)[number];
type Decrypt = (bytes: Uint8Array, ref: PDFRef) => Promise<Uint8Array>;

function findCipherMethod(encryption: PDFDict, key: "StmF" | "StrF"): CipherMethod | undefined {
	if ((getNumberEntry(encryption, "V") ?? 0) < 4) return "V2";
	const filterName = getEntry(encryption, key);
	if (!(filterName instanceof PDFName)) return undefined;
	const filter = getDictEntry(getDictEntry(encryption, "CF"), filterName.decodeText());
	return CIPHER_METHODS.find((method) => hasNameEntry(filter, "CFM", method));
}

function getObjectKey(fileKey: Uint8Array, ref: PDFRef, method: CipherMethod): Uint8Array {
	if (method === "AESV3") return fileKey;
	const { objectNumber: number, generationNumber: generation } = ref;
	const refBytes = Uint8Array.of(number, number >> 8, number >> 16, generation, generation >> 8);
	const salt = utf8ToBytes(method === "AESV2" ? "sAlT" : "");
	return md5(concatBytes(fileKey, refBytes, salt)).slice(0, fileKey.length + refBytes.length);
}

async function decryptRc4(bytes: Uint8Array, key: Uint8Array, task: PdfTask): Promise<Uint8Array> {
	const decryptPart = createRc4Cipher(key);
	for (let offset = 0; offset < bytes.length; offset += BYTES_PER_CHECKPOINT) {
		decryptPart(bytes.subarray(offset, offset + BYTES_PER_CHECKPOINT));
		await task.runCheckpoint();
	}
	return bytes;
}

/** The first block of `bytes` is the initialization vector. */
async function decryptAes(bytes: Uint8Array, key: Uint8Array, task: PdfTask): Promise<Uint8Array> {
	const ciphertext = bytes.subarray(BLOCK_BYTES, bytes.length - (bytes.length % BLOCK_BYTES));
	const plaintext = new Uint8Array(ciphertext.length);
	for (let offset = 0; offset < ciphertext.length; offset += BYTES_PER_CHECKPOINT) {
		const cipher = cbc(key, bytes.slice(offset, offset + BLOCK_BYTES), NO_PADDING);
		plaintext.set(cipher.decrypt(ciphertext.slice(offset, offset + BYTES_PER_CHECKPOINT)), offset);
		await task.runCheckpoint();
	}
	const paddingLength = plaintext[plaintext.length - 1];
	return paddingLength <= BLOCK_BYTES
		? plaintext.subarray(0, plaintext.length - paddingLength)
		: plaintext;
}

async function decryptStrings(value: PDFObject, ref: PDFRef, decrypt: Decrypt): Promise<PDFObject> {
	if (isPdfString(value)) return PDFHexString.of(bytesToHex(await decrypt(value.asBytes(), ref)));
	if (value instanceof PDFRawStream) {
		await decryptStrings(value.dict, ref, decrypt);
	} else if (value instanceof PDFDict) {
		for (const [key, item] of value.entries()) {
			value.set(key, await decryptStrings(item, ref, decrypt));
		}
	} else if (value instanceof PDFArray) {
		for (const [index, item] of value.asArray().entries()) {
			value.set(index, await decryptStrings(item, ref, decrypt));
		}
	}
	return value;
}

function isStreamEncrypted({ dict }: PDFRawStream, encryption: PDFDict): boolean {
	if (hasNameEntry(dict, "Type", "Metadata")) return isMetadataEncrypted(encryption);
	const [parameters] = listItems(dict, "DecodeParms");
	const filterName = parameters instanceof PDFDict ? getEntry(parameters, "Name") : undefined;
	const hasIdentityFilter =
		listItems(dict, "Filter")[0] === getName("Crypt") &&
		(filterName ?? getName("Identity")) === getName("Identity");
	return !hasIdentityFilter && !hasNameEntry(dict, "Type", "XRef");
}

/** Decrypts the strings and streams of `objects` in place. */
export async function decryptObjects(
	objects: [PDFRef, PDFObject][],
	encryption: PDFDict,
	fileKey: Uint8Array,
	task: PdfTask,
): Promise<void> {
	function createDecryptor(method: CipherMethod | undefined): Decrypt {
		if (!method) return async (bytes) => bytes;
		const decrypt = method === "V2" ? decryptRc4 : decryptAes;
		return (bytes, ref) => decrypt(bytes, getObjectKey(fileKey, ref, method), task);
	}

	const decryptString = createDecryptor(findCipherMethod(encryption, "StrF"));
	const decryptStream = createDecryptor(findCipherMethod(encryption, "StmF"));
	for (const entry of objects) {
		const [ref, object] = entry;
		if (object instanceof PDFRawStream && isStreamEncrypted(object, encryption)) {
			object.updateContents(await decryptStream(object.contents, ref));
		}
		entry[1] = await decryptStrings(object, ref, decryptString);
		await task.runCheckpoint();
	}
}
