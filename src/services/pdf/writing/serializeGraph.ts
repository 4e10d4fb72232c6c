import {
	PDFArray,
	type PDFContext,
	PDFDict,
	PDFInvalidObject,
	PDFName,
	PDFNull,
	PDFNumber,
	type PDFObject,
	PDFRef,
	PDFStream,
} from "leafkeep-libraries/pdf";
import { AppError } from "@/utils/AppError";
import { ImageFileStream } from "../images/ImageFileStream";
import type { PdfTask } from "../PdfTask";
import { type Chunk, getChunksSize } from "./chunks";
import type { ObjectGraph } from "./ObjectGraph";

const BINARY_COMMENT = Uint8Array.of(0x25, 0x81, 0x81, 0x81, 0x81, 0x0a);

export interface SerializedPdf {
	chunks: Chunk[];
	sizeBytes: number;
	streams: PDFStream[];
}

function escapeNonAscii(token: string): string {
	return token.replace(/\\?([\x80-\xff])|\\./g, (match, character?: string) =>
		character ? `\\${character.charCodeAt(0).toString(8)}` : match,
	);
}

/** Numbers the indirect objects in the order of their first reference. */
class ObjectFormatter {
	readonly queue: { object: PDFObject; context: PDFContext }[] = [];
	private readonly objectNumbers = new Map<PDFObject, number>();

	constructor(private readonly graph: ObjectGraph) {}

	formatEntries(dict: PDFDict, omittedKey?: PDFName): string {
		let text = "";
		dict.asMap().forEach((value, key) => {
			if (key !== omittedKey) text += `${key.asString()} ${this.formatValue(value, dict.context)}`;
		});
		return text;
	}

	formatObject(object: PDFObject, context: PDFContext): string {
		if (object instanceof PDFDict) return `<<${this.formatEntries(object)}>>`;
		if (object instanceof PDFArray) {
			const items = object.asArray().map((item) => this.formatValue(item, context));
			return `[${items.join(" ")}]`;
		}
		if (object instanceof PDFRef) return this.formatValue(object, context);
		if (object instanceof PDFInvalidObject) {
			throw new AppError("pdf.errors.malformedPage", "A page refers to an unparsable object");
		}
		return escapeNonAscii(object.toString());
	}

	private formatValue(value: PDFObject, context: PDFContext): string {
		if (value instanceof PDFNumber || value instanceof PDFName) return value.toString();
		const isReference = value instanceof PDFRef;
		const target = isReference ? (context.lookup(value) ?? PDFNull) : value;
		const object = this.graph.resolveObject(target);
		const isIndirect = isReference || object instanceof PDFStream || this.graph.isIndirect(object);
		if (!isIndirect || object === PDFNull) return this.formatObject(object, context);
		const objectNumber = this.objectNumbers.get(object) ?? this.queue.push({ object, context });
		this.objectNumbers.set(object, objectNumber);
		return `${objectNumber} 0 R`;
	}
}

/**
 * Returns the file of all objects that the trailer reaches, without reading or copying the contents
 * of any stream. The library's writer copies them byte by byte into one buffer.
 */
export async function serializeGraph(graph: ObjectGraph, task: PdfTask): Promise<SerializedPdf> {
	const pdf: SerializedPdf = { chunks: [], sizeBytes: 0, streams: [] };
	function appendChunks(chunks: Chunk[]): void {
		for (const chunk of chunks) pdf.chunks.push(chunk);
		pdf.sizeBytes += getChunksSize(chunks);
	}

	const formatter = new ObjectFormatter(graph);
	const trailerEntries = formatter.formatEntries(graph.trailer);
	const xrefRows = ["0000000000 65535 f \n"];
	appendChunks([`%PDF-${graph.version}\n`, BINARY_COMMENT]);
	for (const { object, context } of formatter.queue) {
		const header = `${xrefRows.length} 0 obj\n`;
		xrefRows.push(`${String(pdf.sizeBytes).padStart(10, "0")} 00000 n \n`);
		if (object instanceof PDFStream) {
			const contents = object instanceof ImageFileStream ? object.chunks : [object.getContents()];
			const entries = formatter.formatEntries(object.dict, PDFName.Length);
			const prefix = `${header}<<${entries}/Length ${getChunksSize(contents)}>>\nstream\n`;
			appendChunks([prefix, ...contents, "\nendstream\nendobj\n"]);
			pdf.streams.push(object);
		} else {
			appendChunks([`${header}${formatter.formatObject(object, context)}\nendobj\n`]);
		}
		if (task.isCheckpointDue) await task.runCheckpoint();
	}
	appendChunks([
		`xref\n0 ${xrefRows.length}\n${xrefRows.join("")}`,
		`trailer\n<<${trailerEntries}/Size ${xrefRows.length}>>\nstartxref\n${pdf.sizeBytes}\n%%EOF\n`,
	]);
	return pdf;
}
