import { z } from "zod/v3";
import { AppError } from "@/utils/AppError";
import { ALGORITHM, TAG_BYTES } from "../encryption/segments";
import { assertIntact } from "./errors";
import { MANIFEST_NAME } from "./format";

export const ID_PATTERN = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
export const idSchema = z.string().regex(ID_PATTERN);
export const countSchema = z.number().int().min(0).max(Number.MAX_SAFE_INTEGER);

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
	createdAt: z.string(),
	categories: tableSchema,
	folders: tableSchema,
	documents: tableSchema,
	pages: tableSchema,
	files: tableSchema,
	omissions: tableSchema.default(() => []),
});

type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

/** Rejects the archive as damaged when `value` does not match `schema`. */
export function parseValue<Output>(schema: Schema<Output>, value: unknown): Output {
	const result = schema.safeParse(value);
	if (result.success) return result.data;
	const [{ code, path }] = result.error.issues;
	throw new AppError("archive.errors.damaged", `${MANIFEST_NAME}: ${code} at "${path.join(".")}"`);
}

export function parseDateTime(text: string): number {
	const timestamp = Date.parse(text);
	assertIntact(!Number.isNaN(timestamp), `${MANIFEST_NAME} has an invalid time`);
	return timestamp;
}

export function formatDateTime(timestamp: number): string {
	return new Date(timestamp).toISOString();
}
