import {
	AESEncryptionKey,
	AESSealedData,
	aesDecryptAsync,
	aesEncryptAsync,
	getRandomValues,
} from "expo-crypto";
import type { AesKey, Bytes } from "./types";

const TAG_BYTES = 16;

export function getRandomBytes(byteCount: number): Uint8Array {
	return getRandomValues(new Uint8Array(byteCount));
}

export async function importAesKey(keyBytes: Bytes): Promise<AesKey> {
	const key = await AESEncryptionKey.import(keyBytes);
	return {
		async encrypt(nonce, plaintext) {
			const sealedData = await aesEncryptAsync(plaintext, key, { nonce: { bytes: nonce } });
			return (await sealedData.ciphertext({ includeTag: true })) as Bytes;
		},
		async decrypt(nonce, ciphertext) {
			const plaintext = await aesDecryptAsync(AESSealedData.fromParts(nonce, ciphertext), key);
			// Android returns a buffer of `Cipher.getOutputSize` bytes, which is only an upper bound.
			return plaintext.subarray(0, ciphertext.length - TAG_BYTES) as Bytes;
		},
	};
}
