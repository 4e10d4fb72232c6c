import type { SqlValue } from "@/device/core/types";
import { getParentId } from "./locations";
import { getSearchTerms } from "./searchTerms";
import type { DocumentLocation, DocumentSort } from "./types";

export type DateField = Exclude<DocumentSort["field"], "name">;

/** An SQL condition on the `documents` table, and its parameters. */
export interface DocumentFilter {
	condition: string;
	parameters: SqlValue[];
}

/** Matches the documents that are directly in `location`. */
export function getLocationFilter(location: DocumentLocation): DocumentFilter {
	return { condition: "parentId = ?", parameters: [getParentId(location)] };
}

/** Matches the documents of a folder, of a category with its folders, or of the whole library. */
export function getScopeFilter(scope?: DocumentLocation): DocumentFilter {
	if (!scope) return { condition: "TRUE", parameters: [] };
	if (scope.folderId) return getLocationFilter(scope);
	return { condition: "categoryId = ?", parameters: [scope.categoryId] };
}

/** Matches the documents in `scope` whose name contains every word of `query`. */
export function getNameFilter(query: string, scope?: DocumentLocation): DocumentFilter {
	const { condition, parameters } = getScopeFilter(scope);
	const terms = getSearchTerms(query);
	return {
		condition: [condition, ...terms.map(() => "instr(searchKey, ?)")].join(" AND "),
		parameters: [...parameters, ...terms],
	};
}

/** Matches the documents directly in `location` whose `field` is in the local `yyyy-MM` month. */
export function getMonthFilter(
	location: DocumentLocation,
	field: DateField,
	month: string,
): DocumentFilter {
	const parentId = getParentId(location);
	if (field === "documentDate") {
		return {
			condition: "parentId = ? AND documentDate BETWEEN ? AND ?",
			parameters: [parentId, `${month}-01`, `${month}-31`],
		};
	}
	const [year, monthNumber] = month.split("-").map(Number);
	const start = new Date(year, monthNumber - 1).getTime();
	const end = new Date(year, monthNumber).getTime();
	return {
		condition: "parentId = ? AND updatedAt >= ? AND updatedAt < ?",
		parameters: [parentId, start, end],
	};
}
