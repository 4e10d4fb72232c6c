import {
	CharCodes,
	type PDFContext,
	PDFDict,
	PDFNull,
	type PDFObject,
	PDFRawStream,
	PDFRef,
} from "leafkeep-libraries/pdf";
import { decodeLatin1, hasNameEntry } from "../objects";
import type { PdfTask } from "../PdfTask";
import { TokenParser } from "./TokenParser";

const LOOKAHEAD_BYTES = 40;
const OBJECT_HEADER_PATTERN = /^(?:endobj\s*)?(\d+)\s+(\d+)\s*obj\s*(endobj)?/;
const XREF_TABLE_PATTERN = /^xref\s+\d+\s+\d+\s+\d{10}/;
const REVISION_END_PATTERN = /^(trailer|startxref)/;
const KEYWORD_START_PATTERN = /\d|trailer|startxref|xref|%/;

export interface FileBody {
	context: PDFContext;
	/** A later object supersedes an earlier one with the same reference. */
	objects: [PDFRef, PDFObject][];
	trailers: PDFDict[];
}

/**
 * Parses the top-level objects of a file with the library's object parser. Its `parseDocument`
 * cannot be cancelled, and searches byte by byte through each stream whose length is a reference.
 */
export class FileParser extends TokenParser {
	private readonly body: FileBody = { context: this.context, objects: [], trailers: [] };
	/** The number of objects before the end of the last complete revision. */
	private committedCount = 0;

	async parseBody(task: PdfTask): Promise<FileBody> {
		let reportedOffset = 0;
		while (!this.bytes.done()) {
			this.parseNextElement();
			if (!task.isCheckpointDue && !this.bytes.done()) continue;
			await task.runCheckpoint(this.bytes.offset() - reportedOffset);
			reportedOffset = this.bytes.offset();
		}
		// Readers ignore an unfinished update, so its objects supersede no other.
		const { objects } = this.body;
		const uncommittedObjects = objects.splice(this.committedCount);
		return { ...this.body, objects: uncommittedObjects.concat(objects) };
	}

	/** The result includes the line break before `endstream`, because the length is not yet known. */
	protected override findEndOfStreamFallback(): number {
		const { data } = this;
		// An uncompressed attachment can contain the streams of another PDF.
		let depth = 1;
		let offset = this.bytes.offset();
		while (depth > 0) {
			offset = data.indexOf(CharCodes.m, offset) + 1;
			if (offset === 0) throw new Error("A stream has no endstream keyword");
			if (data[offset - 2] !== CharCodes.a) continue;
			const precedingText = this.readText(Math.max(0, offset - LOOKAHEAD_BYTES), offset);
			if (precedingText.endsWith("endstream")) depth--;
			else if (/>>\s*stream$/.test(precedingText)) depth++;
		}
		this.bytes.moveTo(offset);
		return offset - "endstream".length;
	}

	private readText(start: number, end = start + LOOKAHEAD_BYTES): string {
		return decodeLatin1(this.data.subarray(start, end));
	}

	private parseNextElement(): void {
		this.skipWhitespaceAndComments();
		const offset = this.bytes.offset();
		const text = this.readText(offset);
		if (REVISION_END_PATTERN.test(text)) this.committedCount = this.body.objects.length;
		const header = OBJECT_HEADER_PATTERN.exec(text);
		if (header) {
			const [headerText, objectNumber, generation, endKeyword] = header;
			this.bytes.moveTo(offset + headerText.length);
			const object = endKeyword ? PDFNull : this.parseObjectAt(this.bytes.offset());
			this.body.objects.push([PDFRef.of(Number(objectNumber), Number(generation)), object]);
			if (object instanceof PDFRawStream && hasNameEntry(object.dict, "Type", "XRef")) {
				this.body.trailers.push(object.dict);
			}
		} else if (text.startsWith("trailer")) {
			const trailer = this.parseObjectAt(offset + "trailer".length);
			if (trailer instanceof PDFDict) this.body.trailers.push(trailer);
		} else {
			this.bytes.moveTo(this.findNextElement(offset, text));
		}
	}

	private findNextElement(offset: number, text: string): number {
		if (XREF_TABLE_PATTERN.test(text)) {
			const trailerOffset = this.data.indexOf(CharCodes.t, offset);
			if (this.readText(trailerOffset).startsWith("trailer")) return trailerOffset;
		}
		const tokenLength = Math.max(1, text.search(/\D/));
		const keywordIndex = text.slice(tokenLength).search(KEYWORD_START_PATTERN);
		return offset + (keywordIndex < 0 ? LOOKAHEAD_BYTES / 2 : tokenLength + keywordIndex);
	}
}
