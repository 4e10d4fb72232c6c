import { decodePDFRawStream, type PDFRawStream } from "@cantoo/pdf-lib";
import type { PdfTask } from "../PdfTask";

/** Passes the decoded contents to `onPart` in parts of `partBytes`. The last may be shorter. */
export async function decodeStream(
	stream: PDFRawStream,
	partBytes: number,
	task: PdfTask,
	onPart: (bytes: Uint8Array) => unknown,
): Promise<void> {
	const decoder = decodePDFRawStream(stream);
	for (
		let part = decoder.getBytes(partBytes);
		part.length > 0;
		part = decoder.getBytes(partBytes)
	) {
		await onPart(new Uint8Array(part));
		await task.runCheckpoint();
	}
}
