import type { Bytes } from "@/device/core/types";

// The STREAM construction, as in the age format: the plaintext is cut into segments, and the nonce
// of each holds its index and whether it is the last.

export const ALGORITHM = "AES-256-GCM";
export const SEGMENT_BYTES = 128 * 1024;
export const TAG_BYTES = 16;
export const ENCRYPTED_SEGMENT_BYTES = SEGMENT_BYTES + TAG_BYTES;
const NONCE_BYTES = 12;

export function createNonce(segmentIndex: number, isLastSegment: boolean): Bytes {
	const nonce = new Uint8Array(NONCE_BYTES);
	new DataView(nonce.buffer).setUint32(NONCE_BYTES - 5, segmentIndex);
	nonce[NONCE_BYTES - 1] = Number(isLastSegment);
	return nonce;
}
