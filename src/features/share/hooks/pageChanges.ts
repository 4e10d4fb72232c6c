import { t } from "i18next";
import { useOfferUndo } from "@/hooks/undo";
import {
	type CombineRequest,
	combineDocuments,
	openForCombining,
} from "@/services/pdf/combineDocuments";
import { type EditedPage, editPdf } from "@/services/pdf/editPdf";
import { type OpenedDocument, openDocuments } from "@/services/pdf/openDocuments";
import type { PdfWorkspace } from "@/services/pdf/PdfWorkspace";
import { type SplitRequest, splitDocument } from "@/services/pdf/splitDocument";
import { appendToName } from "../derivedNames";
import { type JobMutation, type JobQuery, useJobMutation, useJobQuery } from "./jobs";

export function useOpenedDocuments(
	workspace: PdfWorkspace,
	ids: string[],
): JobQuery<OpenedDocument[]> {
	return useJobQuery(workspace, ids, (job) => openDocuments(job, ids));
}

export function useDocumentsToCombine(
	workspace: PdfWorkspace,
	ids: string[],
): JobQuery<OpenedDocument[]> {
	return useJobQuery(workspace, ids, (job) => openForCombining(job, ids));
}

export function useCombineDocuments(workspace: PdfWorkspace): JobMutation<CombineRequest> {
	const offerUndo = useOfferUndo();
	return useJobMutation(async (request, options) => {
		const change = await workspace.runJob((job) => combineDocuments(job, request), options);
		offerUndo(t("pdf.combine.done", { count: request.documentIds.length }), change);
	});
}

export function useSplitDocument(workspace: PdfWorkspace): JobMutation<SplitRequest> {
	const offerUndo = useOfferUndo();
	return useJobMutation(async (request, options) => {
		const change = await workspace.runJob((job) => splitDocument(job, request), options);
		const { parts } = request;
		const message =
			parts.length === 1
				? t("pdf.split.copied", { count: parts[0].pageIndexes.length })
				: t("pdf.split.done", { count: parts.length });
		offerUndo(message, change);
	});
}

/** The variable of the mutation resolves to the new pages, when the scanned ones are rendered. */
export function useSavePdfEdit(
	workspace: PdfWorkspace,
	{ id: documentId, name, updatedAt, isSigned }: OpenedDocument,
): JobMutation<(signal?: AbortSignal) => Promise<EditedPage[]>> {
	const offerUndo = useOfferUndo();
	return useJobMutation(async (listEditedPages, options) => {
		const pages = await listEditedPages(options.signal);
		const copyName = appendToName(name, t("pdf.edit.copySuffix"));
		const request = { documentId, updatedAt, pages, copyName };
		const change = await workspace.runJob((job) => editPdf(job, request), options);
		offerUndo(t(isSigned ? "pdf.edit.savedAsCopy" : "common.saved"), change);
	});
}
