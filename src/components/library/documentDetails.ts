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

/** A component passes its own `t`, so that its memoized result follows the language. */
export function describeDocument(
	{ pageCount, updatedAt, documentDate }: Document,
	dateField: DateField,
	t: TFunction,
): { pages: string; date: string } {
	return {
		pages:
			pageCount > 0 ? t("common.pageCount", { count: pageCount }) : t("library.list.uncountedPdf"),
		date: dateField === "date" ? formatRelativeDate(updatedAt) : formatDay(documentDate),
	};
}
