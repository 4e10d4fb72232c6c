import { concatBytes } from "@noble/hashes/utils.js";
import { assertIntact } from "../archive/errors";

/** Indexed by the next bits of the input. An element is `symbol << 4 | codeLength`, or 0. */
export type HuffmanTable = Uint16Array;

function reverseBits(value: number, bitCount: number): number {
	let reversed = 0;
	for (let bit = 0; bit < bitCount; bit++) reversed = (reversed << 1) | ((value >> bit) & 1);
	return reversed;
}

/** Assigns the canonical codes of RFC 1951, section 3.2.2. A length of 0 marks an unused symbol. */
export function createHuffmanTable(codeLengths: number[]): HuffmanTable {
	const maxLength = Math.max(...codeLengths);
	const table = new Uint16Array(1 << maxLength);
	for (let length = 1, code = 0; length <= maxLength; length++, code <<= 1) {
		for (let symbol = 0; symbol < codeLengths.length; symbol++) {
			if (codeLengths[symbol] !== length) continue;
			assertIntact(code < 1 << length, "A Huffman code is oversubscribed");
			for (let index = reverseBits(code++, length); index < table.length; index += 1 << length) {
				table[index] = (symbol << 4) | length;
			}
		}
	}
	return table;
}

/** Reads the least significant bit of each byte first, and zeros past the end of its input. */
export class BitReader {
	private bytes: Uint8Array = new Uint8Array();
	private bitOffset = 0;

	/** Negative after a read past the end. */
	get remainingBytes(): number {
		return this.bytes.length - Math.ceil(this.bitOffset / 8);
	}

	appendBytes(chunk: Uint8Array): void {
		this.bytes = concatBytes(this.bytes.subarray(this.bitOffset >> 3), chunk);
		this.bitOffset &= 7;
	}

	/** `bitCount` is at most 16. */
	readBits(bitCount: number): number {
		const value = this.peekBits() & ((1 << bitCount) - 1);
		this.bitOffset += bitCount;
		return value;
	}

	readSymbol(table: HuffmanTable): number {
		const element = table[this.peekBits() & (table.length - 1)];
		assertIntact(element !== 0, "The compressed data has an unassigned Huffman code");
		this.bitOffset += element & 15;
		return element >> 4;
	}

	/** Starts at the next byte boundary. */
	readBytes(byteCount: number): Uint8Array {
		const start = Math.ceil(this.bitOffset / 8);
		this.bitOffset = 8 * (start + byteCount);
		return this.bytes.subarray(start, start + byteCount);
	}

	/** The lowest 17 bits of the result are valid. */
	private peekBits(): number {
		const { bytes, bitOffset } = this;
		const index = bitOffset >> 3;
		return (bytes[index] | (bytes[index + 1] << 8) | (bytes[index + 2] << 16)) >> (bitOffset & 7);
	}
}
