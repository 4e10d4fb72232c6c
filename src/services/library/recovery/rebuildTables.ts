import { t } from "i18next";
import { sumSizes } from "@/utils/sumSizes";
import { formatDocumentDate } from "../documentDates";
import type { CategoryRow, LibraryTables } from "../LibrarySnapshots";
import { createTimestampName } from "../names";
import { PREDEFINED_ICONS, PREDEFINED_KEYS } from "../predefinedCategories";
import type { Document, DocumentLocation, Folder } from "../types";
import type { FileGroup } from "./groupFiles";

type DocumentFields = Omit<Document, "id" | "kind" | "sizeBytes" | "thumbnailPath">;

/** Returns the rows of Other / Recovered, which `insertMissingRows` merges with existing ones. */
function createRecoveredFolder(createUuid: () => string): {
	category: CategoryRow;
	folder: Folder;
} {
	const createdAt = Date.now();
	const category: CategoryRow = {
		id: createUuid(),
		name: t("library.predefined.other"),
		icon: PREDEFINED_ICONS.other,
		predefinedKey: "other",
		hasCustomName: false,
		sortOrder: PREDEFINED_KEYS.length,
		createdAt,
	};
	const name = t("library.recovery.folderName");
	return { category, folder: { id: createUuid(), categoryId: category.id, name, createdAt } };
}

function describeUnknownDocument({ pages }: FileGroup, location: DocumentLocation): DocumentFields {
	const time = Math.floor(pages[0].modifiedAt);
	return {
		...location,
		name: createTimestampName(t("library.recovery.documentName"), time),
		source: pages.every(({ mimeType }) => mimeType === "image/jpeg") ? "scan" : "import",
		pageCount: 0,
		documentDate: formatDocumentDate(time),
		createdAt: time,
		updatedAt: time,
	};
}

/**
 * Returns a document for each group, with its salvaged name, location and dates where those exist.
 * The rest go to the Recovered folder. Of the salvaged locations, only those in use are returned.
 */
export function rebuildTables(
	salvaged: LibraryTables,
	groups: FileGroup[],
	usedDocumentIds: Set<string>,
	createUuid: () => string,
): { tables: LibraryTables; unfiledCount: number } {
	const recovered = createRecoveredFolder(createUuid);
	const recoveredLocation = { categoryId: recovered.category.id, folderId: recovered.folder.id };
	const categoryIds = new Set(salvaged.categories.map(({ id }) => id));
	const folders = salvaged.folders.map((folder) =>
		categoryIds.has(folder.categoryId) ? folder : { ...folder, categoryId: recovered.category.id },
	);
	const foldersById = new Map(folders.map((folder) => [folder.id, folder]));
	const documentsById = new Map(salvaged.documents.map((document) => [document.id, document]));

	function findLocation({ categoryId, folderId }: DocumentLocation): DocumentLocation {
		const folder = foldersById.get(folderId ?? "");
		if (folder) return { categoryId: folder.categoryId, folderId };
		return categoryIds.has(categoryId) ? { categoryId, folderId: null } : recoveredLocation;
	}

	const tables: LibraryTables = {
		categories: [],
		folders: [],
		documents: [],
		pages: [],
		files: [],
	};
	for (const group of groups) {
		const { pages, thumbnail } = group;
		const row = documentsById.get(group.id ?? "");
		const fields = row
			? { ...row, ...findLocation(row) }
			: describeUnknownDocument(group, recoveredLocation);
		// A document without its name gets a new id, so that a backup can still add the named one.
		const id = row && !usedDocumentIds.has(row.id) ? row.id : createUuid();
		usedDocumentIds.add(id);
		const isPdf = pages[0].mimeType === "application/pdf";
		tables.documents.push({
			...fields,
			id,
			kind: isPdf ? "pdf" : "images",
			pageCount: isPdf ? fields.pageCount : pages.length,
			sizeBytes: sumSizes(pages),
			thumbnailPath: thumbnail?.path ?? null,
		});
		for (const [index, { pageId, path, mimeType, width, height }] of pages.entries()) {
			const page = { documentId: id, index, filePath: path, mimeType, width, height };
			tables.pages.push({ ...page, id: (id === row?.id && pageId) || createUuid() });
		}
		for (const { path, sizeBytes, sha256, crc32 } of thumbnail ? [...pages, thumbnail] : pages) {
			tables.files.push({ path, documentId: id, sizeBytes, sha256, crc32 });
		}
	}

	const locationIds = new Set(tables.documents.flatMap((row) => [row.categoryId, row.folderId]));
	tables.categories = [...salvaged.categories, recovered.category].filter(({ id }) =>
		locationIds.has(id),
	);
	tables.folders = [...folders, recovered.folder].filter(({ id }) => locationIds.has(id));
	const unfiledDocuments = tables.documents.filter(
		({ folderId }) => folderId === recovered.folder.id,
	);
	return { tables, unfiledCount: unfiledDocuments.length };
}
