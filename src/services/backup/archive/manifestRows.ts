import { z } from "zod/v3";
import { DOCUMENT_DATE_SCHEMA, formatDocumentDate } from "@/services/library/documentDates";
import type { LibraryTables } from "@/services/library/LibrarySnapshots";
import { FILE_EXTENSIONS } from "@/services/library/mimeTypes";
import { STORED_NAME_SCHEMAS } from "@/services/library/names";
import { PREDEFINED_KEYS } from "@/services/library/predefinedCategories";
import type { Page, StoredFile } from "@/services/library/types";
import { assertIntact } from "./errors";
import { FILES_PREFIX, MANIFEST_NAME } from "./format";
import {
	countSchema,
	formatDateTime,
	ID_PATTERN,
	idSchema,
	parseDateTime,
	parseValue,
} from "./manifestSchema";

// One path segment, so that no file can be written outside the library directory.
const PATH_PATTERN = new RegExp(`^${FILES_PREFIX}[\\w-]{1,64}\\.\\w{1,8}$`);
const SHA256_PATTERN = /^[0-9a-f]{64}$/;
const MIME_TYPES = new Set<unknown>(Object.keys(FILE_EXTENSIONS));

const categorySchema = z
	.object({
		id: idSchema,
		name: STORED_NAME_SCHEMAS.category,
		icon: z.string(),
		isPredefined: z.boolean(),
		predefinedKey: z.enum(PREDEFINED_KEYS).nullable(),
		hasCustomName: z.boolean(),
		sortOrder: countSchema,
		createdAt: z.string(),
	})
	.refine(({ isPredefined, predefinedKey }) => isPredefined === (predefinedKey !== null))
	.refine(({ isPredefined, hasCustomName }) => isPredefined || hasCustomName);

const folderSchema = z.object({
	id: idSchema,
	categoryId: idSchema,
	name: STORED_NAME_SCHEMAS.folder,
	createdAt: z.string(),
});

const documentSchema = z.object({
	id: idSchema,
	categoryId: idSchema,
	folderId: idSchema.nullable(),
	name: STORED_NAME_SCHEMAS.document,
	source: z.enum(["scan", "import"]),
	kind: z.enum(["pdf", "images"]),
	pageCount: countSchema,
	sizeBytes: countSchema,
	thumbnailPath: z.string().regex(PATH_PATTERN).nullable(),
	// Absent from the archives of release 1.0.0.
	documentDate: DOCUMENT_DATE_SCHEMA.optional(),
	createdAt: z.string(),
	updatedAt: z.string(),
});

function isMatch(pattern: RegExp, value: unknown): boolean {
	return typeof value === "string" && pattern.test(value);
}

function isCount(value: number): boolean {
	return Number.isSafeInteger(value) && value >= 0;
}

// Most rows are pages and files, on which zod would take seconds in a large library.

function parsePage(value: unknown): Page {
	const { id, documentId, index, filePath, mimeType, width, height } = Object(value);
	assertIntact(
		isMatch(ID_PATTERN, id) &&
			isMatch(PATH_PATTERN, filePath) &&
			MIME_TYPES.has(mimeType) &&
			[index, width, height].every(isCount),
		`${MANIFEST_NAME} has an invalid row of pages`,
	);
	return { id, documentId, index, filePath: removePrefix(filePath), mimeType, width, height };
}

function parseFile(value: unknown): StoredFile {
	const { path, documentId, sizeBytes, sha256, crc32 } = Object(value);
	assertIntact(
		isMatch(PATH_PATTERN, path) &&
			isMatch(SHA256_PATTERN, sha256) &&
			[sizeBytes, crc32].every(isCount),
		`${MANIFEST_NAME} has an invalid row of files`,
	);
	return { path: removePrefix(path), documentId, sizeBytes, sha256, crc32 };
}

export type TableName = keyof LibraryTables;

interface RowCodec<Row> {
	/** Returns the library row. `assertConsistentTables` validates its references. */
	parseRow(value: unknown): Row;
	formatRow(row: Row): object;
}

const LONGEST_CRC32 = 0xffffffff;

function removePrefix(path: string): string {
	return path.slice(FILES_PREFIX.length);
}

// The conversions are not zod transforms, which take more time and memory than the validation.
export const ROW_CODECS: { [Name in TableName]: RowCodec<LibraryTables[Name][number]> } = {
	categories: {
		parseRow(value) {
			const row = parseValue(categorySchema, value);
			return { ...row, createdAt: parseDateTime(row.createdAt) };
		},
		formatRow: (row) => ({
			...row,
			isPredefined: row.predefinedKey !== null,
			createdAt: formatDateTime(row.createdAt),
		}),
	},
	folders: {
		parseRow(value) {
			const row = parseValue(folderSchema, value);
			return { ...row, createdAt: parseDateTime(row.createdAt) };
		},
		formatRow: (row) => ({ ...row, createdAt: formatDateTime(row.createdAt) }),
	},
	documents: {
		parseRow(value) {
			const row = parseValue(documentSchema, value);
			const createdAt = parseDateTime(row.createdAt);
			return {
				...row,
				thumbnailPath: row.thumbnailPath && removePrefix(row.thumbnailPath),
				documentDate: row.documentDate ?? formatDocumentDate(createdAt),
				createdAt,
				updatedAt: parseDateTime(row.updatedAt),
			};
		},
		formatRow: (row) => ({
			...row,
			thumbnailPath: row.thumbnailPath && FILES_PREFIX + row.thumbnailPath,
			createdAt: formatDateTime(row.createdAt),
			updatedAt: formatDateTime(row.updatedAt),
		}),
	},
	pages: {
		parseRow: parsePage,
		formatRow: (row) => ({ ...row, filePath: FILES_PREFIX + row.filePath }),
	},
	files: {
		parseRow: parseFile,
		// A CRC-32 is unknown only while the manifest is measured, before any file is read.
		formatRow: (row) => ({
			...row,
			path: FILES_PREFIX + row.path,
			crc32: row.crc32 ?? LONGEST_CRC32,
		}),
	},
};
