import type { NewDocument, UndoHandle } from "@/services/library/types";
import { listUnsignedIds } from "./combineDocuments";
import {
	commitChanges,
	createImageContent,
	createPdfContent,
	type NewContent,
} from "./documentContent";
import { selectPages } from "./pageRanges";
import { listPages, readDocuments } from "./sources";
import type { PdfJob, SourceDocument } from "./types";

interface DocumentPart {
	name: string;
	pageIndexes: number[];
}

export interface SplitRequest {
	documentId: string;
	/** Each becomes a document beside the original. */
	parts: DocumentPart[];
	/** A digitally signed original always stays, because the parts lack its signature. */
	deletesOriginal: boolean;
}

async function createPartContent(
	job: PdfJob,
	document: SourceDocument,
	{ name, pageIndexes }: DocumentPart,
	keepsAttachments: boolean,
): Promise<NewContent> {
	if (document.kind === "images") {
		return createImageContent(job, selectPages(document.pages, pageIndexes));
	}
	const pages = selectPages(await listPages(job, document), pageIndexes);
	return createPdfContent(job, { title: name, pages, keepsAttachments });
}

export async function splitDocument(job: PdfJob, request: SplitRequest): Promise<UndoHandle> {
	const { documentId, parts, deletesOriginal } = request;
	const [document] = await readDocuments(job, [documentId]);
	const { source, documentDate, categoryId, folderId } = document;
	const additions: NewDocument[] = [];
	job.task.startPhase("writing", parts.length);
	const partJob = parts.length === 1 ? job : { ...job, task: job.task.createSubtask() };
	for (const part of parts) {
		const keepsAttachments = deletesOriginal && part === parts[0];
		additions.push({
			...(await createPartContent(partJob, document, part, keepsAttachments)),
			id: job.device.createUuid(),
			name: part.name,
			location: { categoryId, folderId },
			source,
			documentDate,
		});
		await job.task.runCheckpoint(1);
	}
	const deletedIds = deletesOriginal ? await listUnsignedIds(job, [document]) : [];
	return commitChanges(job, { additions, deletedIds });
}
