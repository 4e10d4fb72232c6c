import { concatBytes } from "@noble/hashes/utils.js";
import type { WriteChunk } from "../archive/fileStreams";

// The records are those of PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.3.
const SIGNATURES = {
	localHeader: 0x04034b50,
	directoryHeader: 0x02014b50,
	zip64End: 0x06064b50,
	zip64Locator: 0x07064b50,
	end: 0x06054b50,
};
export const METHODS = { store: 0, deflate: 8 };
const ZIP64_FIELD_ID = 1;
/** In a count, a size or an offset, these mean that a ZIP64 record holds the value. */
const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;
const VERSION = 20;
const ZIP64_VERSION = 45;
const UTF8_FLAG = 0x800;
const HEADERS_PER_CHUNK = 500;

type Field = [byteCount: number, value: number];

export interface ZipEntry {
	name: string;
	/** Below 4 GB. */
	sizeBytes: number;
	crc32: number;
	/** Undefined for a stored entry. */
	deflatedBytes?: number;
}

function encodeLittleEndian(...fields: Field[]): Uint8Array {
	const bytes: number[] = [];
	for (const [byteCount, value] of fields) {
		for (let index = 0; index < byteCount; index++) bytes.push((value / 256 ** index) & 0xff);
	}
	return new Uint8Array(bytes);
}

function encodeDosTimestamp(date: Date): Uint8Array {
	const year = Math.max(date.getFullYear() - 1980, 0);
	return encodeLittleEndian(
		[2, (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1)],
		[2, (year << 9) | ((date.getMonth() + 1) << 5) | date.getDate()],
	);
}

/** Writes entries whose CRC-32 is known, and keeps about 100 bytes of memory for each. */
export class ZipWriter {
	sizeBytes = 0;
	private entryCount = 0;
	private readonly timestamp = encodeDosTimestamp(new Date());
	private readonly directoryChunks: Uint8Array[] = [];
	private directoryHeaders: Uint8Array[] = [];

	constructor(private readonly writeChunk: WriteChunk) {}

	/** The caller then passes the stored or deflated content to `writeBytes`. */
	async startEntry(entry: ZipEntry): Promise<void> {
		const name = new TextEncoder().encode(entry.name);
		const offset = this.sizeBytes;
		const isZip64 = offset >= MAX_UINT32;
		const method = entry.deflatedBytes === undefined ? METHODS.store : METHODS.deflate;
		const commonFields = concatBytes(
			encodeLittleEndian([2, isZip64 ? ZIP64_VERSION : VERSION], [2, UTF8_FLAG], [2, method]),
			this.timestamp,
			encodeLittleEndian(
				[4, entry.crc32],
				[4, entry.deflatedBytes ?? entry.sizeBytes],
				[4, entry.sizeBytes],
				[2, name.length],
			),
		);
		const extraField = isZip64
			? encodeLittleEndian([2, ZIP64_FIELD_ID], [2, 8], [8, offset])
			: new Uint8Array();
		this.addDirectoryHeader(
			encodeLittleEndian([4, SIGNATURES.directoryHeader], [2, ZIP64_VERSION]),
			commonFields,
			// The ten zero bytes are the comment length, the disk number and the attributes.
			encodeLittleEndian([2, extraField.length], [10, 0], [4, Math.min(offset, MAX_UINT32)]),
			name,
			extraField,
		);
		const signature = encodeLittleEndian([4, SIGNATURES.localHeader]);
		await this.writeBytes(concatBytes(signature, commonFields, encodeLittleEndian([2, 0]), name));
	}

	async writeBytes(bytes: Uint8Array): Promise<void> {
		await this.writeChunk(bytes);
		this.sizeBytes += bytes.length;
	}

	/** Writes the central directory. */
	async close(): Promise<void> {
		const offset = this.sizeBytes;
		for (const chunk of this.directoryChunks) await this.writeBytes(chunk);
		await this.writeBytes(concatBytes(...this.directoryHeaders));
		const length = this.sizeBytes - offset;
		if (offset >= MAX_UINT32 || this.entryCount >= MAX_UINT16) {
			await this.writeZip64End(offset, length);
		}
		const entryCount = Math.min(this.entryCount, MAX_UINT16);
		await this.writeBytes(
			encodeLittleEndian(
				[4, SIGNATURES.end],
				[4, 0],
				[2, entryCount],
				[2, entryCount],
				[4, length],
				[4, Math.min(offset, MAX_UINT32)],
				[2, 0],
			),
		);
	}

	private addDirectoryHeader(...parts: Uint8Array[]): void {
		this.directoryHeaders.push(concatBytes(...parts));
		if (++this.entryCount % HEADERS_PER_CHUNK > 0) return;
		this.directoryChunks.push(concatBytes(...this.directoryHeaders));
		this.directoryHeaders = [];
	}

	private writeZip64End(directoryOffset: number, directoryLength: number): Promise<void> {
		const body = encodeLittleEndian(
			[2, ZIP64_VERSION],
			[2, ZIP64_VERSION],
			[8, 0],
			[8, this.entryCount],
			[8, this.entryCount],
			[8, directoryLength],
			[8, directoryOffset],
		);
		return this.writeBytes(
			concatBytes(
				encodeLittleEndian([4, SIGNATURES.zip64End], [8, body.length]),
				body,
				encodeLittleEndian([4, SIGNATURES.zip64Locator], [4, 0], [8, this.sizeBytes], [4, 1]),
			),
		);
	}
}
