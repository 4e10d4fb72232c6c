import { endOfMonth } from "date-fns/endOfMonth";
import { startOfMonth } from "date-fns/startOfMonth";
import type { SqlValue } from "@/device/core/types";
import type { LibraryDatabase } from "./LibraryDatabase";
import { getParentId } from "./locations";
import { getSearchTerms } from "./searchTerms";
import { countRows, selectRows, selectValues } from "./sql";
import type {
	Document,
	DocumentList,
	DocumentLocation,
	DocumentSort,
	DocumentWithPages,
	Page,
	StoredFile,
} from "./types";

// Bounds the cost of `listRecentLocations` in a large library.
const RECENT_DOCUMENT_COUNT = 200;

function getSearchCondition(terms: string[]): string {
	return ["TRUE", ...terms.map(() => "instr(searchKey, ?)")].join(" AND ");
}

/** Reads documents. Every path in a result is a `FileSystem` path. */
export class DocumentQueries {
	constructor(private readonly database: LibraryDatabase) {}

	/** Returns the first `limit` documents that are directly in `location`. */
	listDocuments(
		location: DocumentLocation,
		sort: DocumentSort,
		limit: number,
	): Promise<DocumentList> {
		const column = sort.field === "name" ? "sortKey" : "updatedAt";
		const direction = sort.direction === "ascending" ? "ASC" : "DESC";
		const order = `${column} ${direction}, rowid ${direction}`;
		return this.selectDocuments("parentId = ?", [getParentId(location)], order, limit);
	}

	listDocumentIds(location: DocumentLocation): Promise<string[]> {
		return this.selectIds("parentId = ?", [getParentId(location)]);
	}

	/** Returns the ids of the documents that have the location and modification month of `document`. */
	listSameMonthIds(document: Document): Promise<string[]> {
		return this.selectIds("parentId = ? AND updatedAt BETWEEN ? AND ?", [
			getParentId(document),
			startOfMonth(document.updatedAt).getTime(),
			endOfMonth(document.updatedAt).getTime(),
		]);
	}

	/** Returns the locations of the most recently modified documents, the most recent first. */
	listRecentLocations(limit: number): Promise<DocumentLocation[]> {
		return this.database.runQuery((connection) =>
			selectValues(
				connection,
				"json_object('categoryId', categoryId, 'folderId', folderId)",
				`(SELECT categoryId, folderId, updatedAt FROM documents ORDER BY updatedAt DESC LIMIT ?)
				GROUP BY categoryId, folderId ORDER BY max(updatedAt) DESC LIMIT ?`,
				[RECENT_DOCUMENT_COUNT, limit],
			),
		);
	}

	/** Returns the `limit` most recent documents whose name contains every word of `query`. */
	searchDocuments(query: string, limit: number): Promise<DocumentList> {
		const terms = getSearchTerms(query);
		const order = "updatedAt DESC, searchKey DESC";
		return this.selectDocuments(getSearchCondition(terms), terms, order, limit);
	}

	searchDocumentIds(query: string): Promise<string[]> {
		const terms = getSearchTerms(query);
		return this.selectIds(getSearchCondition(terms), terms);
	}

	getDocument(id: string): Promise<DocumentWithPages | null> {
		return this.database.runQuery(async (connection) => {
			const [document] = await selectRows<Document>(connection, "documents", "WHERE id = ?", [id]);
			if (!document) return null;
			const clauses = `WHERE documentId = ? ORDER BY "index"`;
			const pages = await selectRows<Page>(connection, "pages", clauses, [id]);
			return {
				...this.resolveThumbnailPath(document),
				pages: pages.map((page) => ({ ...page, filePath: this.resolvePath(page.filePath) })),
			};
		});
	}

	/** Returns the recorded size and checksums of each file of the document. */
	listStoredFiles(documentId: string): Promise<StoredFile[]> {
		return this.database.runQuery(async (connection) => {
			const clauses = "WHERE documentId = ?";
			const files = await selectRows<StoredFile>(connection, "files", clauses, [documentId]);
			return files.map((file) => ({ ...file, path: this.resolvePath(file.path) }));
		});
	}

	private selectIds(condition: string, parameters: SqlValue[]): Promise<string[]> {
		return this.database.runQuery((connection) =>
			selectValues(connection, "id", `documents WHERE ${condition}`, parameters),
		);
	}

	private selectDocuments(
		condition: string,
		parameters: SqlValue[],
		order: string,
		limit: number,
	): Promise<DocumentList> {
		return this.database.runQuery(async (connection) => {
			const clauses = `WHERE ${condition} ORDER BY ${order} LIMIT ?`;
			const [rows, totalCount] = await Promise.all([
				selectRows<Document>(connection, "documents", clauses, [...parameters, limit]),
				countRows(connection, "documents", condition, parameters),
			]);
			return { documents: rows.map((row) => this.resolveThumbnailPath(row)), totalCount };
		});
	}

	private resolveThumbnailPath(document: Document): Document {
		const { thumbnailPath } = document;
		return { ...document, thumbnailPath: thumbnailPath && this.resolvePath(thumbnailPath) };
	}

	private resolvePath(relativePath: string): string {
		return `${this.database.directory}/${relativePath}`;
	}
}
