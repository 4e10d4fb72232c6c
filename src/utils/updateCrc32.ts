import { buf as updateBytewise } from "crc-32";

const WORD_BYTES = 4;
const BLOCK_BYTES = 4 * WORD_BYTES;

let tables: [low: Int32Array, high: Int32Array] | undefined;

/** Maps 16 bits of the CRC register, from `shift` upward, to their value one word later. */
function createTable(shift: number): Int32Array {
	const table = new Int32Array(1 << 16);
	for (let bit = 1; bit < table.length; bit <<= 1) {
		const value = ~updateBytewise(new Uint8Array(WORD_BYTES), ~(bit << shift));
		for (let index = 0; index < bit; index++) table[bit + index] = table[index] ^ value;
	}
	return table;
}

/**
 * Returns the unsigned CRC-32 of `bytes`, continued from `previousCrc32`. An interpreter pays for
 * each array access, so this reads little-endian words and needs two lookups for four bytes.
 */
export function updateCrc32(bytes: Uint8Array, previousCrc32 = 0): number {
	const tailOffset = bytes.length - (bytes.length % BLOCK_BYTES);
	const { buffer, byteOffset } = bytes.byteOffset % WORD_BYTES ? new Uint8Array(bytes) : bytes;
	const wordCount = tailOffset / WORD_BYTES;
	const words = new Int32Array(buffer, byteOffset, wordCount);
	tables ??= [createTable(0), createTable(16)];
	const [low, high] = tables;
	let register = ~previousCrc32;
	for (let index = 0; index < wordCount; index += 4) {
		register ^= words[index];
		register = low[register & 0xffff] ^ high[register >>> 16] ^ words[index + 1];
		register = low[register & 0xffff] ^ high[register >>> 16] ^ words[index + 2];
		register = low[register & 0xffff] ^ high[register >>> 16] ^ words[index + 3];
		register = low[register & 0xffff] ^ high[register >>> 16];
	}
	return updateBytewise(bytes.subarray(tailOffset), ~register) >>> 0;
}
