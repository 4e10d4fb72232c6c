import type { SqlConnection, SqlValue } from "@/device/core/types";
import {
	type DateField,
	type DocumentFilter,
	getLocationFilter,
	getMonthFilter,
	getNameFilter,
} from "./documentFilters";
import type { LibraryDatabase } from "./LibraryDatabase";
import { getDocumentOrder, NAME_SORT } from "./sortOrders";
import { countRows, JSON_VALUES, selectRows, selectValues } from "./sql";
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

// The order of the index `documentsForSearch`.
const RECENT_ORDER = "updatedAt DESC, searchKey DESC";

interface StorageUsage {
	fileBytes: number;
	databaseBytes: number;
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
		return this.selectDocuments(getLocationFilter(location), getDocumentOrder(sort), limit);
	}

	listDocumentIds(location: DocumentLocation, sort: DocumentSort = NAME_SORT): Promise<string[]> {
		return this.selectIds(getLocationFilter(location), getDocumentOrder(sort));
	}

	/** Returns the ids of the documents in `location` whose `field` is in the local `yyyy-MM` month. */
	listMonthIds(location: DocumentLocation, field: DateField, month: string): Promise<string[]> {
		const order = getDocumentOrder({ field, direction: "ascending" });
		return this.selectIds(getMonthFilter(location, field, month), order);
	}

	/** Returns the `limit` most recently modified documents, the most recent first. */
	listRecentDocuments(limit: number): Promise<Document[]> {
		return this.database.runQuery((connection) =>
			this.readDocuments(connection, `ORDER BY ${RECENT_ORDER} LIMIT ?`, [limit]),
		);
	}

	/** Returns the documents that exist, in the order of `ids`. */
	async listDocumentsByIds(ids: string[]): Promise<Document[]> {
		const documents = await this.database.runQuery((connection) =>
			this.readDocuments(connection, `WHERE id IN ${JSON_VALUES}`, [JSON.stringify(ids)]),
		);
		const documentsById = new Map(documents.map((document) => [document.id, document]));
		return ids.flatMap((id) => documentsById.get(id) ?? []);
	}

	/** Returns the total size of the page files of the documents. */
	async getTotalSize(ids: string[]): Promise<number> {
		const source = `documents WHERE id IN ${JSON_VALUES}`;
		const [sizeBytes] = await this.database.runQuery((connection) =>
			selectValues<number>(connection, "total(sizeBytes)", source, [JSON.stringify(ids)]),
		);
		return sizeBytes;
	}

	/** `fileBytes` counts pages, thumbnails and the sources that are kept until verification. */
	async getStorageUsage(): Promise<StorageUsage> {
		const [usage] = await this.database.runQuery((connection) =>
			connection.execute<StorageUsage>(
				`SELECT
					(SELECT total(sizeBytes) FROM files) +
					(SELECT total(retainedBytes) FROM unverifiedFiles JOIN files USING (path)) AS fileBytes,
					(page_count - freelist_count) * page_size AS databaseBytes
				FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
			),
		);
		return usage;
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
	searchDocuments(query: string, limit: number, scope?: DocumentLocation): Promise<DocumentList> {
		return this.selectDocuments(getNameFilter(query, scope), RECENT_ORDER, limit);
	}

	searchDocumentIds(query: string, scope?: DocumentLocation): Promise<string[]> {
		return this.selectIds(getNameFilter(query, scope), RECENT_ORDER);
	}

	getDocument(id: string): Promise<DocumentWithPages | null> {
		return this.database.runQuery(async (connection) => {
			const [document] = await this.readDocuments(connection, "WHERE id = ?", [id]);
			if (!document) return null;
			const clauses = `WHERE documentId = ? ORDER BY "index"`;
			const pages = await selectRows<Page>(connection, "pages", clauses, [id]);
			return {
				...document,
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

	private selectIds({ condition, parameters }: DocumentFilter, order: string): Promise<string[]> {
		return this.database.runQuery((connection) =>
			selectValues(connection, "id", `documents WHERE ${condition} ORDER BY ${order}`, parameters),
		);
	}

	private selectDocuments(
		{ condition, parameters }: DocumentFilter,
		order: string,
		limit: number,
	): Promise<DocumentList> {
		return this.database.runQuery(async (connection) => {
			const clauses = `WHERE ${condition} ORDER BY ${order} LIMIT ?`;
			const [documents, totalCount] = await Promise.all([
				this.readDocuments(connection, clauses, [...parameters, limit]),
				countRows(connection, "documents", condition, parameters),
			]);
			return { documents, totalCount };
		});
	}

	private async readDocuments(
		connection: SqlConnection,
		clauses: string,
		parameters: SqlValue[],
	): Promise<Document[]> {
		const documents = await selectRows<Document>(connection, "documents", clauses, parameters);
		return documents.map((document) => ({
			...document,
			thumbnailPath: document.thumbnailPath && this.resolvePath(document.thumbnailPath),
		}));
	}

	private resolvePath(relativePath: string): string {
		return `${this.database.directory}/${relativePath}`;
	}
}
