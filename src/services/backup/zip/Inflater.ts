import { assertIntact } from "../archive/errors";
import { BitReader, createHuffmanTable, type HuffmanTable } from "./BitReader";

// Deflate is RFC 1951. Deflate64, which Windows Explorer uses for a zip of over 2 GB and fflate
// cannot read, has a 64 KB window, two more distance codes and another meaning for length code 285.

const WINDOW_BYTES = 64 * 1024;
const MAX_MATCH_BYTES = 3 + 0xffff;
const STEP_OUTPUT_BYTES = 16 * 1024;
/** Exceeds a stored block, and the symbols of one step. */
export const MAX_STEP_INPUT_BYTES = 128 * 1024;
const END_OF_BLOCK = 256;
const LAST_LENGTH_SYMBOL = 285;
const BLOCK_TYPES = { stored: 0, fixed: 1, dynamic: 2 };
const CODE_LENGTH_ORDER = [16, 17, 18, 0, 8, 7, 9, 6, 10, 5, 11, 4, 12, 3, 13, 2, 14, 1, 15];

interface BlockTables {
	literals: HuffmanTable;
	distances: HuffmanTable;
}

function repeatValue(value: number, count: number): number[] {
	return Array(count).fill(value);
}

const FIXED_TABLES: BlockTables = {
	literals: createHuffmanTable(repeatValue(8, 288).fill(9, 144, 256).fill(7, 256, 280)),
	distances: createHuffmanTable(repeatValue(5, 32)),
};

function readDynamicTables(input: BitReader): BlockTables {
	const literalCount = 257 + input.readBits(5);
	const distanceCount = 1 + input.readBits(5);
	const headerLengths = repeatValue(0, CODE_LENGTH_ORDER.length);
	for (const symbol of CODE_LENGTH_ORDER.slice(0, 4 + input.readBits(4))) {
		headerLengths[symbol] = input.readBits(3);
	}
	const headerTable = createHuffmanTable(headerLengths);
	const lengths: number[] = [];
	while (lengths.length < literalCount + distanceCount) {
		const symbol = input.readSymbol(headerTable);
		const previousLength = lengths[lengths.length - 1] ?? 0;
		if (symbol < 16) lengths.push(symbol);
		else if (symbol === 16) lengths.push(...repeatValue(previousLength, 3 + input.readBits(2)));
		else if (symbol === 17) lengths.push(...repeatValue(0, 3 + input.readBits(3)));
		else lengths.push(...repeatValue(0, 11 + input.readBits(7)));
	}
	assertIntact(lengths.length === literalCount + distanceCount, "A block has surplus code lengths");
	return {
		literals: createHuffmanTable(lengths.slice(0, literalCount)),
		distances: createHuffmanTable(lengths.slice(literalCount)),
	};
}

function readLength(input: BitReader, symbol: number, isDeflate64: boolean): number {
	assertIntact(symbol <= LAST_LENGTH_SYMBOL, "A block has a reserved length symbol");
	if (symbol === LAST_LENGTH_SYMBOL) return isDeflate64 ? 3 + input.readBits(16) : 258;
	const code = symbol - END_OF_BLOCK - 1;
	if (code < 8) return 3 + code;
	const extraBitCount = (code >> 2) - 1;
	return 3 + ((4 + (code & 3)) << extraBitCount) + input.readBits(extraBitCount);
}

function readDistance(input: BitReader, table: HuffmanTable): number {
	const code = input.readSymbol(table);
	if (code < 4) return 1 + code;
	const extraBitCount = (code >> 1) - 1;
	return 1 + ((2 + (code & 1)) << extraBitCount) + input.readBits(extraBitCount);
}

/** Decompresses in steps of bounded time and output. The caller verifies the result's checksum. */
export class Inflater {
	readonly input = new BitReader();
	private readonly output = new Uint8Array(WINDOW_BYTES + STEP_OUTPUT_BYTES + MAX_MATCH_BYTES);
	private outputLength = 0;
	/** Null between two blocks. */
	private tables: BlockTables | null = null;
	private isLastBlock = false;

	constructor(private readonly isDeflate64: boolean) {}

	get isFinished(): boolean {
		return this.isLastBlock && this.tables === null;
	}

	/** Returns the next output. `input` must hold `MAX_STEP_INPUT_BYTES`, or the rest of the data. */
	runStep(): Uint8Array {
		if (this.outputLength > WINDOW_BYTES) {
			this.output.copyWithin(0, this.outputLength - WINDOW_BYTES, this.outputLength);
			this.outputLength = WINDOW_BYTES;
		}
		const start = this.outputLength;
		if (this.tables) this.decodeSymbols(this.tables, start + STEP_OUTPUT_BYTES);
		else this.startBlock();
		assertIntact(this.input.remainingBytes >= 0, "The compressed data ends before its last block");
		return this.output.slice(start, this.outputLength);
	}

	private startBlock(): void {
		this.isLastBlock = this.input.readBits(1) === 1;
		const blockType = this.input.readBits(2);
		assertIntact(blockType <= BLOCK_TYPES.dynamic, "A block has the reserved type");
		if (blockType === BLOCK_TYPES.stored) this.copyStoredBlock();
		else if (blockType === BLOCK_TYPES.fixed) this.tables = FIXED_TABLES;
		else this.tables = readDynamicTables(this.input);
	}

	private copyStoredBlock(): void {
		// The last two bytes are the complement of the length.
		const header = this.input.readBytes(4);
		const content = this.input.readBytes(header[0] | (header[1] << 8));
		this.output.set(content, this.outputLength);
		this.outputLength += content.length;
	}

	private decodeSymbols({ literals, distances }: BlockTables, endLength: number): void {
		const { input, output } = this;
		while (this.tables && this.outputLength < endLength) {
			const symbol = input.readSymbol(literals);
			if (symbol < END_OF_BLOCK) {
				output[this.outputLength++] = symbol;
			} else if (symbol === END_OF_BLOCK) {
				this.tables = null;
			} else {
				this.copyMatch(readLength(input, symbol, this.isDeflate64), readDistance(input, distances));
			}
		}
	}

	/** A match that is longer than its distance repeats the bytes that it has just written. */
	private copyMatch(length: number, distance: number): void {
		const start = this.outputLength - distance;
		assertIntact(start >= 0, "A match starts before the first byte");
		const endLength = this.outputLength + length;
		while (this.outputLength < endLength) {
			const byteCount = Math.min(this.outputLength - start, endLength - this.outputLength);
			this.output.copyWithin(this.outputLength, start, start + byteCount);
			this.outputLength += byteCount;
		}
	}
}
