import { z } from "zod/v3";
import { DOCUMENT_DATE_SCHEMA, formatDocumentDate } from "../documentDates";
import { MIME_TYPES } from "../mimeTypes";
import { STORED_NAME_SCHEMAS } from "../names";
import { PREDEFINED_KEYS } from "../predefinedCategories";

// Damage inside a page gives SQLite no error, but wrong values. Such a row counts as lost.

export type RowSchema<Row> = z.ZodType<Row, z.ZodTypeDef, unknown>;

const id = z.string().uuid();
const count = z.number().int().min(0);
const time = count.max(Date.UTC(9999));
const path = z.string().regex(/^[\w-]+\.\w+$/);

export const ROW_SCHEMAS = {
	library: z.object({ id }),
	// A pending file is left out, because the commit of its row may have been lost.
	deletedFile: z.object({ path, documentId: id }),
	category: z.object({
		id,
		name: STORED_NAME_SCHEMAS.category,
		icon: z.string(),
		predefinedKey: z.enum(PREDEFINED_KEYS).nullable(),
		hasCustomName: z.coerce.boolean(),
		sortOrder: count,
		createdAt: time,
	}),
	folder: z.object({ id, categoryId: id, name: STORED_NAME_SCHEMAS.folder, createdAt: time }),
	document: z
		.object({
			id,
			categoryId: id,
			folderId: id.nullable(),
			name: STORED_NAME_SCHEMAS.document,
			source: z.enum(["scan", "import"]),
			kind: z.enum(["pdf", "images"]),
			pageCount: count,
			sizeBytes: count,
			thumbnailPath: path.nullable(),
			documentDate: DOCUMENT_DATE_SCHEMA.optional(),
			createdAt: time,
			updatedAt: time,
		})
		.transform((row) => ({ documentDate: formatDocumentDate(row.createdAt), ...row })),
	page: z.object({
		id,
		documentId: id,
		index: count,
		filePath: path,
		mimeType: z.enum(MIME_TYPES),
		width: count,
		height: count,
	}),
	file: z.object({
		path,
		documentId: id,
		sizeBytes: count,
		sha256: z.string().regex(/^[0-9a-f]{64}$/),
		crc32: count.nullable(),
	}),
};
