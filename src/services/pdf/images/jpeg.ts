import type { PDFContext } from "leafkeep-libraries/pdf";
import type { FileSystem } from "@/device/core/types";
import { decodeLatin1 } from "../objects";
import { getFileChunk } from "../writing/chunks";
import { ImageFileStream } from "./ImageFileStream";

const TYPICAL_MAX_HEADER_BYTES = 16 * 1024;
const MARKERS = { fill: 0xff, exif: 0xe1, adobe: 0xee, startOfScan: 0xda };
/** Baseline, extended and progressive. PDF readers decode no other kind of JPEG. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const ORIENTATION_TAG = 0x0112;
const COLOR_SPACES: Record<number, string> = { 1: "DeviceGray", 3: "DeviceRGB", 4: "DeviceCMYK" };

interface Segment {
	marker: number;
	payload: Uint8Array;
}

/** Returns the segments before the image data, or null when `bytes` ends before that. */
function listSegments(bytes: Uint8Array): Segment[] | null {
	const segments: Segment[] = [];
	for (let offset = 2; offset + 4 <= bytes.length;) {
		const marker = bytes[offset + 1];
		if (bytes[offset] !== MARKERS.fill || marker === MARKERS.fill) {
			offset++;
			continue;
		}
		if (marker === MARKERS.startOfScan) return segments;
		const end = offset + 2 + ((bytes[offset + 2] << 8) | bytes[offset + 3]);
		segments.push({ marker, payload: bytes.subarray(offset + 4, end) });
		offset = end;
	}
	return null;
}

function createView(bytes: Uint8Array): DataView {
	return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function readOrientation(segments: Segment[]): number {
	const exif = segments.find(
		({ marker, payload }) =>
			marker === MARKERS.exif && decodeLatin1(payload.subarray(0, 4)) === "Exif",
	);
	if (!exif || exif.payload.length < 14) return 1;
	const tiff = createView(exif.payload.subarray(6));
	const isLittleEndian = tiff.getUint8(0) === "I".charCodeAt(0);
	const directoryOffset = tiff.getUint32(4, isLittleEndian);
	for (let index = 0; directoryOffset + 2 + (index + 1) * 12 <= tiff.byteLength; index++) {
		if (index >= tiff.getUint16(directoryOffset, isLittleEndian)) break;
		const entryOffset = directoryOffset + 2 + index * 12;
		if (tiff.getUint16(entryOffset, isLittleEndian) !== ORIENTATION_TAG) continue;
		const orientation = tiff.getUint16(entryOffset + 8, isLittleEndian);
		if (orientation >= 1 && orientation <= 8) return orientation;
	}
	return 1;
}

/** Returns a copy that image decoders show as PDF readers do: without an Exif orientation. */
export function clearExif(jpegBytes: Uint8Array): Uint8Array {
	const copy = new Uint8Array(jpegBytes);
	for (const { marker, payload } of listSegments(copy) ?? []) {
		if (marker === MARKERS.exif) payload.fill(0);
	}
	return copy;
}

/** Reads only the header of the file. Returns null for a kind of JPEG that a PDF cannot contain. */
export async function embedJpeg(
	context: PDFContext,
	fileSystem: FileSystem,
	path: string,
): Promise<{ image: ImageFileStream; header: Uint8Array } | null> {
	const header = await fileSystem.readRange(path, 0, TYPICAL_MAX_HEADER_BYTES);
	// A large colour profile or preview moves the image data beyond the header.
	const segments = listSegments(header) ?? listSegments(await fileSystem.readFile(path)) ?? [];
	const frameSegment = segments.find(({ marker }) => FRAME_MARKERS.includes(marker));
	if (!frameSegment) return null;

	const frame = createView(frameSegment.payload);
	const size = { width: frame.getUint16(3), height: frame.getUint16(1) };
	const componentCount = frame.getUint8(5);
	const isInverted =
		componentCount === 4 && segments.some(({ marker }) => marker === MARKERS.adobe);
	const dict = context.obj({
		Type: "XObject",
		Subtype: "Image",
		Filter: "DCTDecode",
		Width: size.width,
		Height: size.height,
		ColorSpace: COLOR_SPACES[componentCount],
		BitsPerComponent: frame.getUint8(0),
		Decode: isInverted ? [1, 0, 1, 0, 1, 0, 1, 0] : undefined,
	});
	const chunks = [await getFileChunk(fileSystem, path)];
	const image = new ImageFileStream(dict, path, chunks, size, readOrientation(segments));
	return { image, header };
}
