import { createCipheriv, createDecipheriv, createHash, randomBytes } from "node:crypto";

const CIPHER = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** 256 random bits, for bearer tokens, one-time codes and `state`. */
export function generateSecret(): string {
	return randomBytes(32).toString("base64url");
}

/** SHA-256 in base64url, which is also PKCE's S256 transformation. */
export function hashSecret(secret: string): string {
	return createHash("sha256").update(secret).digest("base64url");
}

/** Returns the nonce, the ciphertext and the tag. Decryption needs the same `associatedData`. */
export function encryptText(key: Buffer, plaintext: string, associatedData: string): Buffer {
	const nonce = randomBytes(NONCE_BYTES);
	const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(associatedData));
	return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

export function decryptText(key: Buffer, encrypted: Buffer, associatedData: string): string {
	const nonce = encrypted.subarray(0, NONCE_BYTES);
	const ciphertext = encrypted.subarray(NONCE_BYTES, -TAG_BYTES);
	const decipher = createDecipheriv(CIPHER, key, nonce, { authTagLength: TAG_BYTES })
		.setAAD(Buffer.from(associatedData))
		.setAuthTag(encrypted.subarray(-TAG_BYTES));
	return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
