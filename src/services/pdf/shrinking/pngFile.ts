// Wraps the samples of a PDF image in a PNG file, which the phone then decodes and scales natively.

import { concatBytes, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import CRC32 from "crc-32";
import { Zlib } from "fflate";
import type { PDFRawStream } from "leafkeep-libraries/pdf";
import type { Size } from "@/utils/size";
import type { PdfTask } from "../PdfTask";
import { decodeStream } from "../reading/decodeStream";

const PNG_SIGNATURE = hexToBytes("89504e470d0a1a0a");
const MAX_PAYLOAD_BYTES = 128 * 1024;
const NO_FILTER = Uint8Array.of(0);

interface ScanlineFormat {
	rowBytes: number;
	height: number;
	/** Whether each row already starts with its PNG filter type. */
	hasPngScanlines: boolean;
}

interface PngContent extends Size {
	bitDepth: number;
	colorType: number;
	palette: Uint8Array | undefined;
	/** The parts of a zlib stream of scanlines. */
	data: Uint8Array[];
}

function encodeUint32(value: number): Uint8Array {
	return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function encodeChunk(type: string, payload: Uint8Array): Uint8Array[] {
	const checksum = CRC32.buf(payload, CRC32.str(type));
	return [encodeUint32(payload.length), utf8ToBytes(type), payload, encodeUint32(checksum)];
}

/** Decodes `stream` into a zlib stream of scanlines, without compression. */
export async function storeScanlines(
	stream: PDFRawStream,
	{ rowBytes, height, hasPngScanlines }: ScanlineFormat,
	task: PdfTask,
): Promise<Uint8Array[]> {
	const parts: Uint8Array[] = [];
	const encoder = new Zlib({ level: 0 }, (part) => parts.push(part));
	let rowCount = 0;
	await decodeStream(stream, rowBytes + Number(hasPngScanlines), task, (row) => {
		if (++rowCount <= height) encoder.push(hasPngScanlines ? row : concatBytes(NO_FILTER, row));
	});
	if (rowCount < height) throw new Error(`The image has ${rowCount} of ${height} rows`);
	encoder.push(new Uint8Array(0), true);
	return parts;
}

export async function createPngChunks(png: PngContent, task: PdfTask): Promise<Uint8Array[]> {
	const format = Uint8Array.of(png.bitDepth, png.colorType, 0, 0, 0);
	const header = concatBytes(encodeUint32(png.width), encodeUint32(png.height), format);
	const chunks = [PNG_SIGNATURE, ...encodeChunk("IHDR", header)];
	if (png.palette) chunks.push(...encodeChunk("PLTE", png.palette));
	for (const part of png.data) {
		for (let offset = 0; offset < part.length; offset += MAX_PAYLOAD_BYTES) {
			chunks.push(...encodeChunk("IDAT", part.subarray(offset, offset + MAX_PAYLOAD_BYTES)));
			await task.runCheckpoint();
		}
	}
	return [...chunks, ...encodeChunk("IEND", new Uint8Array(0))];
}
