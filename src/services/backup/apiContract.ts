/**
 * The HTTP API of the backup server. The app and the server both import this module.
 *
 * Routes marked "Authenticated" take `Authorization: Bearer <token>`. A failed request has the
 * body `errorResponseSchema` and the status that `API_ERROR_STATUS` gives for its code.
 */
import { z } from "zod/v3";

/** The number of full archives that each installation keeps, and the default size of the list. */
export const RETAINED_BACKUP_COUNT = 3;
export const MAX_ARCHIVE_BYTES = 15 * 1024 ** 3;
/** The most that an interrupted upload repeats. Drive requires a multiple of 256 KiB. */
export const UPLOAD_CHUNK_BYTES = 4 * 1024 ** 2;
export const ARCHIVE_CONTENT_TYPE = "application/zip";

export const API_ROUTES = {
	/**
	 * GET, in the system browser, with the query `connectQuerySchema`. After Google's consent page
	 * the browser is redirected to `returnUrl` with the query `connectResultSchema`.
	 */
	connect: "/auth/connect",
	/**
	 * POST with the JSON body `sessionRequestSchema`: 201 with `sessionResponseSchema`.
	 * DELETE (authenticated, no body): 204. It ends this token only and leaves backups in Drive.
	 */
	session: "/auth/session",
	/**
	 * Authenticated. POST with the archive as the raw body, `Content-Type: application/zip` and the
	 * headers `uploadHeadersSchema`: 201 with `uploadResponseSchema` once Drive's size and MD5 match.
	 * The server deletes no earlier backup. A native client reads an error only after it has sent the
	 * whole body, so check `MAX_ARCHIVE_BYTES` and request the list before a large upload.
	 */
	upload: "/backup/upload",
	/**
	 * Authenticated; see `getUploadPath`. The client chooses the UUID.
	 * PUT with the JSON body `archiveDeclarationSchema` starts the upload unless it exists.
	 * POST with the query `chunkQuerySchema` and `Content-Type: application/zip` adds the raw body.
	 * Both answer `uploadProgressSchema`. DELETE: 204. It also deletes a just completed backup.
	 */
	resumableUpload: "/backup/uploads/:uploadId",
	/**
	 * Authenticated. GET: `listResponseSchema` with the latest three full archives, or all with
	 * `?all=true`. `&changes=true` adds the change archives.
	 */
	list: "/backup/list",
	/**
	 * Authenticated; see `getBackupPath`. GET: the archive, or with `Range: bytes=<first>-[<last>]`
	 * a part of it. PATCH with the JSON body `backupFlagsSchema`: 204. DELETE: 204, also for its
	 * change archives; permanent unless `?trash=true`.
	 * Each fails with `not_found` unless `id` is one of this account's backups.
	 */
	backup: "/backup/:id",
} as const;

export function getBackupPath(id: string): string {
	return API_ROUTES.backup.replace(":id", encodeURIComponent(id));
}

export function getUploadPath(uploadId: string): string {
	return API_ROUTES.resumableUpload.replace(":uploadId", uploadId);
}

/** Each code has its own status, so the status alone identifies the error of a failed download. */
export const API_ERROR_STATUS = {
	/** A parameter, header or body is malformed, or `returnUrl` is not in the allow list. */
	invalid_request: 400,
	/** The token or the Drive grant has ended. No other error uses 401, and none uses 403. */
	reconnect_required: 401,
	not_found: 404,
	/** The one-time code is unknown, expired or used, or `codeVerifier` does not match. */
	invalid_connect_code: 410,
	/** The declared size is over `MAX_ARCHIVE_BYTES`. */
	archive_too_large: 413,
	/** The uploaded bytes differ from the declared size or MD5. No backup was added. */
	archive_mismatch: 422,
	/** The administrator of the user's Google Workspace does not allow the app. */
	blocked_by_admin: 423,
	/** The rate limit of this server or of Drive was exceeded. */
	rate_limited: 429,
	internal_error: 500,
	/** Google is unreachable or failing. */
	drive_unavailable: 502,
	/** The server's database is unreachable. */
	service_unavailable: 503,
	drive_full: 507,
} as const;
export type ApiErrorCode = keyof typeof API_ERROR_STATUS;

export const errorResponseSchema = z.object({
	code: z.enum(Object.keys(API_ERROR_STATUS) as [ApiErrorCode, ...ApiErrorCode[]]),
	/** Technical English for developers. The app chooses its own text by `code`. */
	message: z.string(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export const connectQuerySchema = z.object({
	/** Must equal an entry of the server's `ALLOWED_RETURN_URLS`. */
	returnUrl: z.string(),
	/** PKCE S256: the unpadded base64url SHA-256 of `codeVerifier`. */
	codeChallenge: z.string().regex(/^[\w-]{43}$/),
});
export type ConnectQuery = z.infer<typeof connectQuerySchema>;

export const connectResultSchema = z.union([
	/** A one-time code for `sessionRequestSchema`, valid for five minutes. */
	z.object({ code: z.string() }),
	/**
	 * `consent_denied`: the user refused. `drive_scope_denied`: the user left the Drive box
	 * unticked. `blocked_by_admin`: as in `API_ERROR_STATUS`. `connect_failed`: the attempt expired,
	 * or Google or the server failed.
	 */
	z.object({
		error: z.enum(["consent_denied", "drive_scope_denied", "blocked_by_admin", "connect_failed"]),
	}),
]);
export type ConnectResult = z.infer<typeof connectResultSchema>;

export const sessionRequestSchema = z.object({
	code: z.string().min(1).max(128),
	codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const sessionResponseSchema = z.object({
	/** The bearer token of this phone. */
	token: z.string(),
	email: z.string(),
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

const decimalSchema = z
	.string()
	.regex(/^\d{1,15}$/)
	.transform(Number);

/** The file name in Drive, such as `docs-backup-<timestamp>.zip`. */
const archiveNameSchema = z.string().regex(/^docs-(backup|changes)-[\w.:+-]{1,64}\.zip$/);
/** In lowercase hex. MD5 is the one checksum that Drive always reports. */
const md5Schema = z.string().regex(/^[0-9a-f]{32}$/);
const countSchema = z.number().int().nonnegative().safe();
export const driveIdSchema = z.string().regex(/^[\w-]{1,100}$/);

export const uploadHeadersSchema = z.object({
	"x-backup-name": archiveNameSchema,
	/** The size of the archive in bytes. */
	"x-backup-size": decimalSchema.pipe(z.number().positive()),
	"x-backup-md5": md5Schema,
	"x-backup-document-count": decimalSchema,
});

/** Drive limits a property's key and value to 124 bytes together. */
export const MAX_DEVICE_NAME_BYTES = 100;

export const backupFlagsSchema = z.object({
	/** The user excluded the backup from pruning. */
	isKept: z.boolean().optional(),
	/** A restore found damage, so its installation sends the files again. */
	isDamaged: z.boolean().optional(),
});
export type BackupFlags = z.infer<typeof backupFlagsSchema>;

/** What is stored beside an archive. `POST /backup/upload` sets only the first two. */
const backupAttributesSchema = backupFlagsSchema.extend({
	sizeBytes: countSchema.positive(),
	documentCount: countSchema,
	/** The number of documents of which the backup lacks pages. */
	incompleteDocumentCount: countSchema.optional(),
	/** Only this installation prunes the backup. */
	installationId: z.string().uuid().optional(),
	deviceName: z
		.string()
		.refine((name) => new TextEncoder().encode(name).length <= MAX_DEVICE_NAME_BYTES)
		.optional(),
	/** For a change archive, the id of its full archive. */
	baseId: driveIdSchema.optional(),
	/** For a change archive, the number of archives that its restore reads, itself included. */
	sourceCount: countSchema.optional(),
	isEncrypted: z.boolean().optional(),
});

export const archiveDeclarationSchema = backupAttributesSchema.extend({
	name: archiveNameSchema,
	md5: md5Schema,
});
export type ArchiveDeclaration = z.infer<typeof archiveDeclarationSchema>;

export const backupSummarySchema = backupAttributesSchema.extend({
	id: z.string(),
	/** ISO 8601, by Drive's clock. */
	createdAt: z.string().datetime(),
	/** The id of the resumable upload that made it. */
	uploadId: z.string().optional(),
});
export type BackupSummary = z.infer<typeof backupSummarySchema>;

/** The chunk has `UPLOAD_CHUNK_BYTES`, or fewer when it ends the archive. */
export const chunkQuerySchema = z.object({ offset: decimalSchema });

export const uploadProgressSchema = z.object({
	/** The offset of the next chunk. */
	storedBytes: countSchema,
	/** Present once Drive holds the whole archive with the declared size and MD5. */
	backup: backupSummarySchema.optional(),
});
export type UploadProgress = z.infer<typeof uploadProgressSchema>;

/** Backups are ordered newest first, here and in `uploadResponseSchema`. */
export const listResponseSchema = z.object({ backups: z.array(backupSummarySchema) });
export type ListResponse = z.infer<typeof listResponseSchema>;

export const uploadResponseSchema = z.object({
	/** The verified new backup. */
	backup: backupSummarySchema,
	/** The latest three of the backups that have no `installationId`. */
	retained: z.array(backupSummarySchema),
	/** The older ones of those, unless kept. The client prunes each with DELETE, or spares it. */
	prunable: z.array(backupSummarySchema),
});
export type UploadResponse = z.infer<typeof uploadResponseSchema>;
