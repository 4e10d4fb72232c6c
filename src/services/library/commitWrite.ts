import type { SqlConnection } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import { groupBy } from "@/utils/groupBy";
import { sumSizes } from "@/utils/sumSizes";
import { describeChange } from "./changes";
import { formatDocumentDate } from "./documentDates";
import {
	deleteDocumentRows,
	filterDocumentRows,
	insertDocumentRows,
	readDocumentRowsByIds,
} from "./documentRows";
import { insertMissingRows } from "./insertMissingRows";
import { assertLocationExists, findUniqueDocumentName } from "./locations";
import { insertRows } from "./sql";
import { addNameColumns } from "./textKeys";
import type { Document, DocumentChanges, DocumentRows, NewDocument, StoredFile } from "./types";
import type { UndoableChange } from "./UndoOffers";
import type { WritePlan } from "./WritePlan";

type ContentColumns = Pick<
	Document,
	"id" | "pageCount" | "sizeBytes" | "thumbnailPath" | "updatedAt"
>;

/** Deletes the pages and files of a document, and updates the columns that describe them. */
async function resetContent(connection: SqlConnection, columns: ContentColumns): Promise<void> {
	const { id, pageCount, sizeBytes, thumbnailPath, updatedAt } = columns;
	const updatedRows = await connection.execute(
		`UPDATE documents SET pageCount = ?, sizeBytes = ?, thumbnailPath = ?, updatedAt = ?
		WHERE id = ? RETURNING id`,
		[pageCount, sizeBytes, thumbnailPath, updatedAt, id],
	);
	if (updatedRows.length === 0) {
		throw new AppError("library.errors.documentNotFound", `No document has id ${id}`);
	}
	await connection.execute("DELETE FROM pages WHERE documentId = ?", [id]);
	await connection.execute("DELETE FROM files WHERE documentId = ?", [id]);
}

async function insertDocument(
	connection: SqlConnection,
	{ location, name, source, kind, documentDate }: NewDocument,
	columns: ContentColumns,
): Promise<Document> {
	await assertLocationExists(connection, location);
	const document = {
		...columns,
		categoryId: location.categoryId,
		folderId: location.folderId,
		name: await findUniqueDocumentName(connection, location, name),
		source,
		kind,
		documentDate: documentDate ?? formatDocumentDate(columns.updatedAt),
		createdAt: columns.updatedAt,
	};
	await insertRows(connection, "documents", [addNameColumns(document)]);
	return document;
}

async function revertWrite(
	connection: SqlConnection,
	{ additions, replacements }: Required<DocumentChanges>,
	previousRows: DocumentRows,
): Promise<void> {
	const replacedIds = new Set(replacements.map(({ id }) => id));
	const replacedRows = filterDocumentRows(previousRows, (id) => replacedIds.has(id));
	await deleteDocumentRows(
		connection,
		additions.map(({ id }) => id),
	);
	for (const document of replacedRows.documents) await resetContent(connection, document);
	await insertDocumentRows(connection, { ...replacedRows, documents: [] });
	await insertMissingRows(connection, { ...previousRows, categories: [], folders: [] });
}

/** The documents that give up their pages. */
export function listReleasedIds({ replacements, deletedIds }: Required<DocumentChanges>): string[] {
	return [...replacements.map(({ id }) => id), ...deletedIds];
}

/** Writes the rows of `changes`, whose new files `copiedFiles` are on disk. */
export async function commitWrite(
	connection: SqlConnection,
	changes: Required<DocumentChanges>,
	plan: WritePlan,
	copiedFiles: StoredFile[],
): Promise<UndoableChange> {
	const previousRows = await readDocumentRowsByIds(connection, listReleasedIds(changes));
	const releasedPaths = new Set(previousRows.files.map(({ path }) => path));
	if (plan.keptFiles.some(({ path }) => !releasedPaths.has(path))) {
		throw new AppError("library.errors.documentNotFound", "The document of a kept page is deleted");
	}

	const files = [...plan.keptFiles, ...copiedFiles];
	const filesByDocumentId = groupBy(files, (file) => file.documentId);
	const now = Date.now();
	function getContentColumns(id: string, pageCount: number, updatedAt: number): ContentColumns {
		const thumbnailPath = plan.thumbnailPaths.get(id) ?? null;
		const pageFiles = filesByDocumentId.get(id)?.filter(({ path }) => path !== thumbnailPath);
		return { id, pageCount, sizeBytes: sumSizes(pageFiles ?? []), thumbnailPath, updatedAt };
	}

	if (changes.deletedIds.length > 0) await deleteDocumentRows(connection, changes.deletedIds);
	for (const { id, pages, pageCount = pages.length } of changes.replacements) {
		await resetContent(connection, getContentColumns(id, pageCount, now));
	}
	const addedDocuments: Document[] = [];
	for (const [index, addition] of changes.additions.entries()) {
		// Distinct timestamps keep the order of the additions through an undo and a restore.
		const columns = getContentColumns(addition.id, addition.pageCount, now + index);
		addedDocuments.push(await insertDocument(connection, addition, columns));
	}
	await insertDocumentRows(connection, { documents: [], pages: plan.pages, files });

	return {
		change: describeChange(["documents", "pages"], [...addedDocuments, ...previousRows.documents]),
		revert: (undoConnection) => revertWrite(undoConnection, changes, previousRows),
	};
}
