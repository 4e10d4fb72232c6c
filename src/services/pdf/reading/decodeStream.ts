import { concatBytes } from "@noble/hashes/utils.js";
import { decodePDFRawStream, type PDFRawStream } from "leafkeep-libraries/pdf";
import type { PdfTask } from "../PdfTask";

const PART_BYTES = 64 * 1024;
/** The decoder keeps all of its output in memory. */
export const MAX_DECODED_BYTES = 100 * 1024 * 1024;

/** Passes the decoded contents to `onPart` in parts of `partBytes`. The last may be shorter. */
export async function decodeStream(
	stream: PDFRawStream,
	partBytes: number,
	task: PdfTask,
	onPart: (bytes: Uint8Array) => void,
): Promise<void> {
	const decoder = decodePDFRawStream(stream);
	for (let decodedBytes = 0; decodedBytes <= MAX_DECODED_BYTES; decodedBytes += partBytes) {
		const part = decoder.getBytes(partBytes);
		if (part.length === 0) return;
		onPart(new Uint8Array(part));
		if (task.isCheckpointDue) await task.runCheckpoint();
	}
	throw new Error("The decoded stream exceeds MAX_DECODED_BYTES");
}

export async function readDecodedBytes(stream: PDFRawStream, task: PdfTask): Promise<Uint8Array> {
	const parts: Uint8Array[] = [];
	await decodeStream(stream, PART_BYTES, task, (part) => parts.push(part));
	return concatBytes(...parts);
}
