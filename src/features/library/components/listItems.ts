import { endOfMonth } from "date-fns/endOfMonth";
import { parseISO } from "date-fns/parseISO";
import { getDocumentMonth } from "@/components/library/documentDetails";
import type { SortedDocumentList } from "@/hooks/documents";
import type { DateField } from "@/services/library/documentFilters";
import type { Document, FolderSummary } from "@/services/library/types";

export type ListItem =
	| { type: "heading"; id: "folders" | "documents" }
	/** The id is the month, as yyyy-MM. */
	| { type: "month"; id: string }
	| { type: "folder"; id: string; folder: FolderSummary }
	| { type: "document"; id: string; document: Document }
	| { type: "tiles"; id: string; documents: Document[] };

type MonthPredicate = (document: Document) => boolean;

/** Formatting the date of each of thousands of documents would block the scrolling. */
function createMonthPredicate(month: string, dateField: DateField): MonthPredicate {
	if (dateField === "documentDate") return ({ documentDate }) => documentDate.startsWith(month);
	const startTime = parseISO(month).getTime();
	const endTime = endOfMonth(startTime).getTime();
	return ({ updatedAt }) => updatedAt >= startTime && updatedAt <= endTime;
}

function appendTile(items: ListItem[], document: Document, columnCount: number): void {
	const row = items[items.length - 1];
	if (row.type === "tiles" && row.documents.length < columnCount) row.documents.push(document);
	else items.push({ type: "tiles", id: `tiles ${document.id}`, documents: [document] });
}

/** The folders, then the documents, which in a date order have a heading for each month. */
export function getListItems(
	folders: FolderSummary[],
	{ documents, sort }: SortedDocumentList,
	gridColumnCount?: number,
): ListItem[] {
	const items: ListItem[] = folders.length > 0 ? [{ type: "heading", id: "folders" }] : [];
	for (const folder of folders) items.push({ type: "folder", id: folder.id, folder });
	if (documents.length > 0) items.push({ type: "heading", id: "documents" });
	let isInMonth: MonthPredicate | undefined;
	for (const document of documents) {
		if (sort.field !== "name" && !isInMonth?.(document)) {
			const month = getDocumentMonth(document, sort.field);
			items.push({ type: "month", id: month });
			isInMonth = createMonthPredicate(month, sort.field);
		}
		if (gridColumnCount) appendTile(items, document, gridColumnCount);
		else items.push({ type: "document", id: document.id, document });
	}
	return items;
}
