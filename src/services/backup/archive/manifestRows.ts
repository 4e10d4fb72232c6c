import { z } from "zod/v3";
import { DOCUMENT_DATE_SCHEMA, formatDocumentDate } from "@/services/library/documentDates";
import type { LibraryTables } from "@/services/library/LibrarySnapshots";
import { FILE_EXTENSIONS, type MimeType } from "@/services/library/mimeTypes";
import { STORED_NAME_SCHEMAS } from "@/services/library/names";
import { PREDEFINED_KEYS } from "@/services/library/predefinedCategories";
import { FILES_PREFIX } from "./format";
import { countSchema, formatDateTime, idSchema, parseDateTime, parseValue } from "./manifestSchema";

// One path segment, so that no file can be written outside the library directory.
const pathSchema = z.string().regex(new RegExp(`^${FILES_PREFIX}[\\w-]{1,64}\\.\\w{1,8}$`));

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
	thumbnailPath: pathSchema.nullable(),
	// Absent from the archives of release 1.0.0.
	documentDate: DOCUMENT_DATE_SCHEMA.optional(),
	createdAt: z.string(),
	updatedAt: z.string(),
});

const pageSchema = z.object({
	id: idSchema,
	documentId: idSchema,
	index: countSchema,
	filePath: pathSchema,
	mimeType: z.enum(Object.keys(FILE_EXTENSIONS) as [MimeType, ...MimeType[]]),
	width: countSchema,
	height: countSchema,
});

const fileSchema = z.object({
	path: pathSchema,
	documentId: idSchema,
	sizeBytes: countSchema,
	sha256: z.string().regex(/^[0-9a-f]{64}$/),
	crc32: countSchema,
});

export type TableName = keyof LibraryTables;

interface RowCodec<Row> {
	/** Validates a manifest row and returns the library row. */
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
		parseRow(value) {
			const row = parseValue(pageSchema, value);
			return { ...row, filePath: removePrefix(row.filePath) };
		},
		formatRow: (row) => ({ ...row, filePath: FILES_PREFIX + row.filePath }),
	},
	files: {
		parseRow(value) {
			const row = parseValue(fileSchema, value);
			return { ...row, path: removePrefix(row.path) };
		},
		// A CRC-32 is unknown only while the manifest is measured, before any file is read.
		formatRow: (row) => ({
			...row,
			path: FILES_PREFIX + row.path,
			crc32: row.crc32 ?? LONGEST_CRC32,
		}),
	},
};
