import type { TFunction } from "i18next";
import { formatDocumentDate } from "@/services/library/documentDates";
import type { DateField } from "@/services/library/documentFilters";
import type { Document } from "@/services/library/types";
import { formatDay, formatRelativeDate } from "@/utils/format";

/** Returns the month of one of the document's dates as yyyy-MM. */
export function getDocumentMonth(document: Document, dateField: DateField): string {
	const day = dateField === "date" ? formatDocumentDate(document.updatedAt) : document.documentDate;
	return day.slice(0, "yyyy-MM".length);
}

// A component passes its own `t` to these, so that its memoized result follows the language.

export function formatPageCount({ pageCount: count }: Document, t: TFunction): string {
	return count > 0 ? t("common.pageCount", { count }) : t("library.list.uncountedPdf");
}

export function describeDocument(
	document: Document,
	dateField: DateField,
	t: TFunction,
): { pages: string; date: string } {
	const { updatedAt, documentDate } = document;
	return {
		pages: formatPageCount(document, t),
		date: dateField === "date" ? formatRelativeDate(updatedAt) : formatDay(documentDate),
	};
}
