import { assertIntact } from "../archive/errors";
import type { TaskMonitor } from "../archive/TaskMonitor";
import type { ByteRange } from "../archive/types";
import { MAX_UINT16, MAX_UINT32, SIGNATURES, ZIP64_FIELD_ID } from "./zipFormat";

const END_BYTES = 22;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_BYTES = 56;
const HEADER_BYTES = 46;
const ENCRYPTED_FLAG = 1;
const ENTRIES_PER_CHECKPOINT = 200;

/** The end records and the longest comment that can follow them. */
export const MAX_TAIL_BYTES = ZIP64_END_BYTES + ZIP64_LOCATOR_BYTES + END_BYTES + MAX_UINT16;

export interface DirectoryEntry {
	/** One character for each byte. The names in a manifest are ASCII. */
	name: string;
	/** Of the local header. */
	offset: number;
	sizeBytes: number;
	compressedBytes: number;
	crc32: number;
	/** Null when the entry needs a password. */
	method: number | null;
}

interface DirectoryLocation extends ByteRange {
	/** The size of any data before the zip, which the declared offsets leave out. */
	prefixBytes: number;
}

export function createView(bytes: Uint8Array): DataView {
	return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function readUint64(view: DataView, offset: number): number {
	return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function parseEndRecords(tail: DataView, endIndex: number, tailOffset: number): DirectoryLocation {
	const zip64Index = endIndex - ZIP64_LOCATOR_BYTES - ZIP64_END_BYTES;
	const isZip64 = zip64Index >= 0 && tail.getUint32(zip64Index, true) === SIGNATURES.zip64End;
	const [length, declaredOffset] = isZip64
		? [readUint64(tail, zip64Index + 40), readUint64(tail, zip64Index + 48)]
		: [tail.getUint32(endIndex + 12, true), tail.getUint32(endIndex + 16, true)];
	const offset = tailOffset + (isZip64 ? zip64Index : endIndex) - length;
	return { offset, length, prefixBytes: offset - declaredOffset };
}

/** `tail` is the end of the file from `tailOffset`. Returns null when it has no end record. */
export function locateDirectory(tail: Uint8Array, tailOffset: number): DirectoryLocation | null {
	const view = createView(tail);
	for (let index = tail.length - END_BYTES; index >= 0; index--) {
		if (view.getUint32(index, true) !== SIGNATURES.end) continue;
		const location = parseEndRecords(view, index, tailOffset);
		// The signature can also occur by chance, in a comment or in the record's own fields.
		if (location.prefixBytes >= 0) return location;
	}
	return null;
}

/** Replaces each saturated value of `entry` with the next value of the ZIP64 extra field. */
function applyZip64Field(entry: DirectoryEntry, extraFields: DataView): void {
	let index = 0;
	while (index + 4 <= extraFields.byteLength) {
		if (extraFields.getUint16(index, true) === ZIP64_FIELD_ID) break;
		index += 4 + extraFields.getUint16(index + 2, true);
	}
	index += 4;
	for (const key of ["sizeBytes", "compressedBytes", "offset"] as const) {
		if (entry[key] !== MAX_UINT32) continue;
		assertIntact(index + 8 <= extraFields.byteLength, `The ZIP64 field of an entry lacks ${key}`);
		entry[key] = readUint64(extraFields, index);
		index += 8;
	}
}

/** Returns the files that `directory` lists. Some tools let the declared count overflow. */
export async function parseDirectory(
	directory: Uint8Array,
	prefixBytes: number,
	monitor: TaskMonitor,
): Promise<DirectoryEntry[]> {
	const view = createView(directory);
	const entries: DirectoryEntry[] = [];
	for (let index = 0, headerCount = 0; index < directory.length; headerCount++) {
		if (headerCount % ENTRIES_PER_CHECKPOINT === 0) await monitor.runCheckpoint();
		const nameIndex = index + HEADER_BYTES;
		assertIntact(
			nameIndex <= directory.length && view.getUint32(index, true) === SIGNATURES.directoryHeader,
			"The central directory has an invalid header",
		);
		const extraIndex = nameIndex + view.getUint16(index + 28, true);
		const commentIndex = extraIndex + view.getUint16(index + 30, true);
		const nameBytes = directory.subarray(nameIndex, extraIndex);
		const isEncrypted = (view.getUint16(index + 8, true) & ENCRYPTED_FLAG) !== 0;
		const entry: DirectoryEntry = {
			// Windows PowerShell separates path segments with backslashes.
			name: Reflect.apply(String.fromCharCode, null, nameBytes).replaceAll("\\", "/"),
			offset: view.getUint32(index + 42, true),
			sizeBytes: view.getUint32(index + 24, true),
			compressedBytes: view.getUint32(index + 20, true),
			crc32: view.getUint32(index + 16, true),
			method: isEncrypted ? null : view.getUint16(index + 10, true),
		};
		if (Math.max(entry.offset, entry.sizeBytes, entry.compressedBytes) === MAX_UINT32) {
			applyZip64Field(entry, createView(directory.subarray(extraIndex, commentIndex)));
		}
		entry.offset += prefixBytes;
		if (!entry.name.endsWith("/")) entries.push(entry);
		index = commentIndex + view.getUint16(index + 32, true);
	}
	return entries;
}
