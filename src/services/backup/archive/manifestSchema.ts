import { z } from "zod/v3";
import { DOCUMENT_DATE_SCHEMA, formatDocumentDate } from "@/services/library/documentDates";
import { FILE_EXTENSIONS, type MimeType } from "@/services/library/mimeTypes";
import { STORED_NAME_SCHEMAS } from "@/services/library/names";
import { PREDEFINED_KEYS } from "@/services/library/predefinedCategories";
import { AppError } from "@/utils/AppError";
import { ALGORITHM, TAG_BYTES } from "../encryption/segments";
import { FILES_PREFIX, MANIFEST_NAME } from "./format";

// The input of each row schema is a manifest row, and its output is a library row.

const idSchema = z.string().uuid();
const countSchema = z.number().int().min(0).max(Number.MAX_SAFE_INTEGER);

const dateTimeSchema = z
	.string()
	.transform((text) => Date.parse(text))
	.pipe(z.number());

// One path segment, so that no file can be written outside the library directory.
const pathSchema = z
	.string()
	.regex(new RegExp(`^${FILES_PREFIX}[\\w-]{1,64}\\.\\w{1,8}$`))
	.transform((path) => path.slice(FILES_PREFIX.length));

const categorySchema = z
	.object({
		id: idSchema,
		name: STORED_NAME_SCHEMAS.category,
		icon: z.string(),
		isPredefined: z.boolean(),
		predefinedKey: z.enum(PREDEFINED_KEYS).nullable(),
		hasCustomName: z.boolean(),
		sortOrder: countSchema,
		createdAt: dateTimeSchema,
	})
	.refine(({ isPredefined, predefinedKey }) => isPredefined === (predefinedKey !== null))
	.refine(({ isPredefined, hasCustomName }) => isPredefined || hasCustomName);

const folderSchema = z.object({
	id: idSchema,
	categoryId: idSchema,
	name: STORED_NAME_SCHEMAS.folder,
	createdAt: dateTimeSchema,
});

const documentSchema = z
	.object({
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
		createdAt: dateTimeSchema,
		updatedAt: dateTimeSchema,
	})
	.transform((row) => ({
		...row,
		documentDate: row.documentDate ?? formatDocumentDate(row.createdAt),
	}));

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

export const ROW_SCHEMAS = {
	categories: categorySchema,
	folders: folderSchema,
	documents: documentSchema,
	pages: pageSchema,
	files: fileSchema,
};

export const omissionSchema = z.object({
	documentId: z.string(),
	documentName: z.string(),
	omittedPageCount: countSchema,
	isWholeDocument: z.boolean(),
});

const encryptionSchema = z.object({
	algorithm: z.literal(ALGORITHM),
	keyId: z.string(),
	salt: z.string().regex(/^[0-9a-f]{64}$/),
	// The range of the ciphertext in the file.
	offset: countSchema,
	length: countSchema.min(TAG_BYTES),
});

export type Envelope = z.infer<typeof encryptionSchema>;

export const envelopeSchema = z.object({ encryption: encryptionSchema.optional() });

export const versionSchema = z.object({ schemaVersion: z.number().int() });

// Rows are parsed separately, so that a large table does not block the thread.
export const tableSchema = z.custom<unknown[]>(Array.isArray);

export const manifestSchema = z.object({
	schemaVersion: z.number().min(1),
	id: idSchema.optional(),
	baseId: idSchema.optional(),
	// They are only looked up, so an invalid one has no effect.
	removedDocumentIds: z.custom<string[]>(Array.isArray).optional(),
	createdAt: dateTimeSchema,
	categories: tableSchema,
	folders: tableSchema,
	documents: tableSchema,
	pages: tableSchema,
	files: tableSchema,
	omissions: tableSchema.default(() => []),
});

export type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

/** Rejects the archive as damaged when `value` does not match `schema`. */
export function parseValue<Output>(schema: Schema<Output>, value: unknown): Output {
	const result = schema.safeParse(value);
	if (result.success) return result.data;
	const [{ code, path }] = result.error.issues;
	throw new AppError("archive.errors.damaged", `${MANIFEST_NAME}: ${code} at "${path.join(".")}"`);
}
