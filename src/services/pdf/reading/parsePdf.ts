import {
	PDFBool,
	PDFContext,
	PDFDict,
	type PDFObject,
	PDFRawStream,
	PDFRef,
} from "leafkeep-libraries/pdf";
import {
	decodeLatin1,
	getDictEntry,
	getEntry,
	getName,
	getNumberEntry,
	hasNameEntry,
	inheritEntries,
	isPdfString,
	listDicts,
	listItems,
} from "../objects";
import type { PdfTask } from "../PdfTask";
import { readDecodedBytes } from "./decodeStream";
import { decryptObjects } from "./decryptObjects";
import { type FileBody, FileParser } from "./FileParser";
import { findFileKey } from "./findFileKey";
import { readDestinations } from "./nameTrees";
import { TokenParser } from "./TokenParser";
import type { SourcePdf, SourcePdfPage } from "./types";

const INHERITED_PAGE_KEYS = ["Resources", "MediaBox", "CropBox", "Rotate"];
const MAX_LINE_BREAK_BYTES = 2;

function trimStream(stream: PDFRawStream): void {
	if (!(stream.dict.get(getName("Length")) instanceof PDFRef)) return;
	const length = getNumberEntry(stream.dict, "Length") ?? stream.contents.length;
	if (stream.contents.length - length > MAX_LINE_BREAK_BYTES) return;
	stream.updateContents(stream.contents.subarray(0, length));
}

async function unpackObjectStream(stream: PDFRawStream, task: PdfTask): Promise<void> {
	const { dict } = stream;
	const parser = new TokenParser(await readDecodedBytes(stream, task), dict.context);
	const firstOffset = getNumberEntry(dict, "First") ?? 0;
	const entries = Array.from({ length: getNumberEntry(dict, "N") ?? 0 }, () => ({
		objectNumber: parser.parseInteger(),
		offset: firstOffset + parser.parseInteger(),
	}));
	for (const { objectNumber, offset } of entries) {
		dict.context.assign(PDFRef.of(objectNumber), parser.parseObjectAt(offset));
		if (task.isCheckpointDue) await task.runCheckpoint();
	}
}

/** Repeats the assignments in file order, because an update can move an object into a stream. */
async function assignObjects({ context, objects }: FileBody, task: PdfTask): Promise<void> {
	for (const [ref, object] of objects) {
		context.assign(ref, object);
		if (object instanceof PDFRawStream && hasNameEntry(object.dict, "Type", "ObjStm")) {
			await unpackObjectStream(object, task);
		}
		if (task.isCheckpointDue) await task.runCheckpoint();
	}
}

async function readPageTree(
	catalog: PDFDict,
	task: PdfTask,
): Promise<Pick<SourcePdf, "pages" | "structure">> {
	const pages: SourcePdfPage[] = [];
	const structure = new Set<PDFObject>([catalog]);

	async function visitNode(node: PDFDict, parent?: PDFDict): Promise<void> {
		const dict = node.clone();
		inheritEntries(dict, parent, INHERITED_PAGE_KEYS);
		const isVisited = structure.has(node);
		structure.add(node);
		if (hasNameEntry(node, "Type", "Page") || !getEntry(node, "Kids")) {
			const annotations = listDicts(node, "Annots");
			for (const annotation of annotations) structure.add(annotation);
			pages.push({ node, dict, annotations });
			await task.runCheckpoint();
		} else if (!isVisited) {
			for (const child of listItems(node, "Kids")) {
				if (!(child instanceof PDFDict)) throw new Error("A page tree node is not a dictionary");
				await visitNode(child, dict);
			}
		}
	}

	for (const root of listDicts(catalog, "Pages")) await visitNode(root);
	if (pages.length === 0) throw new Error("The page tree has no pages");
	return { pages, structure };
}

function listSignatures(catalog: PDFDict, pages: SourcePdfPage[]): PDFDict[] {
	const fields = new Set([
		...listDicts(getDictEntry(catalog, "AcroForm"), "Fields"),
		...pages.flatMap((page) => page.annotations),
	]);
	const signatures: PDFDict[] = [];
	for (const field of fields) {
		for (const child of listDicts(field, "Kids")) fields.add(child);
		const value = getDictEntry(field, "V");
		if (value && getEntry(value, "ByteRange")) signatures.push(value);
	}
	return signatures;
}

/** Returns null when the file needs another `password`. Throws when it is malformed. */
export async function parsePdf(
	bytes: Uint8Array,
	password: string,
	task: PdfTask,
): Promise<SourcePdf | null> {
	const body = await new FileParser(bytes, PDFContext.create()).parseBody(task);
	const { context, objects } = body;
	for (const [ref, object] of objects) context.assign(ref, object);
	for (const [, object] of objects) if (object instanceof PDFRawStream) trimStream(object);

	const trailer = context.obj({});
	for (const section of body.trailers.reverse()) {
		inheritEntries(trailer, section, ["Root", "Info", "Encrypt", "ID"]);
	}
	const encryption = getDictEntry(trailer, "Encrypt");
	if (encryption) {
		const fileId = listItems(trailer, "ID").find(isPdfString)?.asBytes() ?? new Uint8Array(0);
		const fileKey = await findFileKey(encryption, fileId, password, task);
		if (!fileKey) return null;
		await decryptObjects(objects, encryption, fileKey, task);
	}
	await assignObjects(body, task);

	const catalog = getDictEntry(trailer, "Root");
	if (!catalog) throw new Error("The trailer has no Root dictionary");
	if (getEntry(catalog, "NeedsRendering") === PDFBool.True) {
		throw new Error("The pages of a dynamic XFA form are placeholders");
	}
	const { pages, structure } = await readPageTree(catalog, task);
	const signatures = listSignatures(catalog, pages);
	for (const signature of signatures) structure.add(signature);
	return {
		catalog,
		info: getDictEntry(trailer, "Info"),
		pages,
		structure,
		destinations: await readDestinations(catalog, task),
		isVersion2: decodeLatin1(bytes.subarray(0, 2048)).includes("%PDF-2."),
		isSigned: signatures.length > 0,
		needsPassword: encryption !== undefined && password !== "",
	};
}
