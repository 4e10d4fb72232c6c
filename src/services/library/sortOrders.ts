import type { DocumentSort } from "./types";

type SortExpressions = Record<DocumentSort["field"], string[]>;

export const NAME_SORT: DocumentSort = { field: "name", direction: "ascending" };

// Each matches an index that starts with `parentId`.
const DOCUMENT_EXPRESSIONS: SortExpressions = {
	name: ["sortKey", "rowid"],
	date: ["updatedAt", "rowid"],
	documentDate: ["documentDate", "createdAt", "rowid"],
};

function selectLatest(column: string, emptyFolderValue: string): string {
	return `(SELECT coalesce(max(${column}), ${emptyFolderValue})
		FROM documents WHERE parentId = folders.id)`;
}

const FOLDER_EXPRESSIONS: SortExpressions = {
	name: ["sortKey", "nameKey"],
	date: [selectLatest("updatedAt", "folders.createdAt"), "rowid"],
	documentDate: [
		selectLatest("documentDate", "date(folders.createdAt / 1000, 'unixepoch', 'localtime')"),
		"createdAt",
	],
};

function formatOrder(expressions: SortExpressions, { field, direction }: DocumentSort): string {
	const keyword = direction === "ascending" ? "ASC" : "DESC";
	return expressions[field].map((expression) => `${expression} ${keyword}`).join();
}

/** Returns the terms of an ORDER BY clause on `documents`. */
export function getDocumentOrder(sort: DocumentSort): string {
	return formatOrder(DOCUMENT_EXPRESSIONS, sort);
}

/** Returns the terms of an ORDER BY clause on `folders`. */
export function getFolderOrder(sort: DocumentSort): string {
	return formatOrder(FOLDER_EXPRESSIONS, sort);
}
