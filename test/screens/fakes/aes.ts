// The native AES module of expo-crypto.

import assert from "node:assert/strict";
import { createCipheriv, createDecipheriv } from "node:crypto";

const TAG_BYTES = 16;

class EncryptionKey {
	constructor(readonly keyBytes: Uint8Array) {}

	static async import(keyBytes: Uint8Array) {
		assert.equal(keyBytes.length, 32);
		return new EncryptionKey(keyBytes);
	}
}

class SealedData {
	constructor(
		readonly nonce: Uint8Array,
		readonly taggedCiphertext: Uint8Array,
	) {}

	static fromParts(nonce: Uint8Array, taggedCiphertext: Uint8Array) {
		assert(taggedCiphertext.length >= TAG_BYTES);
		return new SealedData(nonce, taggedCiphertext);
	}

	async ciphertext({ includeTag = false } = {}) {
		return new Uint8Array(this.taggedCiphertext.subarray(0, includeTag ? undefined : -TAG_BYTES));
	}
}

export const ExpoCryptoAES = {
	EncryptionKey,
	SealedData,
	async encryptAsync(plaintext: Uint8Array, key: EncryptionKey, options: { nonce: string }) {
		const nonce = Buffer.from(options.nonce, "base64");
		assert.equal(nonce.length, 12);
		const cipher = createCipheriv("aes-256-gcm", key.keyBytes, nonce);
		const parts = [cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
		return new SealedData(nonce, Buffer.concat(parts));
	},
	async decryptAsync({ nonce, taggedCiphertext }: SealedData, key: EncryptionKey) {
		const decipher = createDecipheriv("aes-256-gcm", key.keyBytes, nonce);
		decipher.setAuthTag(taggedCiphertext.subarray(-TAG_BYTES));
		const parts = [decipher.update(taggedCiphertext.subarray(0, -TAG_BYTES)), decipher.final()];
		// An Android provider may size the output buffer for the tag too.
		return new Uint8Array(Buffer.concat(parts, taggedCiphertext.length));
	},
};
