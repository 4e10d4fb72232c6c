import { subtle } from "node:crypto";
import type { AesKey, Bytes } from "@/device/core/types";

const name = "AES-GCM";

export async function importNodeAesKey(keyBytes: Bytes): Promise<AesKey> {
	const key = await subtle.importKey("raw", keyBytes, name, false, ["encrypt", "decrypt"]);
	return {
		encrypt: async (iv, plaintext) =>
			new Uint8Array(await subtle.encrypt({ name, iv }, key, plaintext)),
		decrypt: async (iv, ciphertext) =>
			new Uint8Array(await subtle.decrypt({ name, iv }, key, ciphertext)),
	};
}
