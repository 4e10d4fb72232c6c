/**
 * The HTTP API of the backup server. The app and the server both import this module.
 *
 * Routes marked "Authenticated" take `Authorization: Bearer <token>`. A failed request has the
 * body `errorResponseSchema` and the status that `API_ERROR_STATUS` gives for its code.
 */
import { z } from "zod/v3";

/** The number of backups that the list returns by default. Older ones are due for pruning. */
export const RETAINED_BACKUP_COUNT = 3;
export const MAX_ARCHIVE_BYTES = 15 * 1024 ** 3;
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
	/** Authenticated. GET: `listResponseSchema` with the latest three, or all with `?all=true`. */
	list: "/backup/list",
	/**
	 * Authenticated; see `getBackupPath`. GET: the archive, with `Content-Length`. DELETE: 204.
	 * Both fail with `not_found` unless `id` is one of this account's backups.
	 */
	backup: "/backup/:id",
} as const;

export function getBackupPath(id: string): string {
	return API_ROUTES.backup.replace(":id", encodeURIComponent(id));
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
	 * unticked. `connect_failed`: the attempt expired, or Google or the server failed.
	 */
	z.object({ error: z.enum(["consent_denied", "drive_scope_denied", "connect_failed"]) }),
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

export const uploadHeadersSchema = z.object({
	/** The file name in Drive: `docs-backup-<timestamp>.zip`. */
	"x-backup-name": z.string().regex(/^docs-backup-[\w.:+-]{1,64}\.zip$/),
	/** The size of the archive in bytes. */
	"x-backup-size": decimalSchema.pipe(z.number().positive()),
	/** The MD5 of the archive in lowercase hex. It is the one checksum that Drive always reports. */
	"x-backup-md5": z.string().regex(/^[0-9a-f]{32}$/),
	"x-backup-document-count": decimalSchema,
});
export type UploadHeaders = z.input<typeof uploadHeadersSchema>;

const backupSummarySchema = z.object({
	id: z.string(),
	/** ISO 8601, by Drive's clock. */
	createdAt: z.string().datetime(),
	sizeBytes: z.number().int(),
	documentCount: z.number().int(),
});
export type BackupSummary = z.infer<typeof backupSummarySchema>;

/** Backups are ordered newest first, here and in `uploadResponseSchema`. */
export const listResponseSchema = z.object({ backups: z.array(backupSummarySchema) });
export type ListResponse = z.infer<typeof listResponseSchema>;

export const uploadResponseSchema = z.object({
	/** The verified new backup. */
	backup: backupSummarySchema,
	/** The latest three, which remain after pruning. */
	retained: z.array(backupSummarySchema),
	/** Every backup beyond the latest three. The app prunes each with DELETE, or spares it. */
	prunable: z.array(backupSummarySchema),
});
export type UploadResponse = z.infer<typeof uploadResponseSchema>;
