import type { z } from "zod/v3";
import type { BackupDevice, HttpResponse } from "@/device/backup/types";
import { AppError, type ErrorCode } from "@/utils/AppError";
import { API_ERROR_STATUS } from "./apiContract";

// A reverse proxy in front of the server can send it.
const FORBIDDEN_STATUS = 403;

const ERROR_CODES_BY_STATUS: Record<number, ErrorCode> = {
	[API_ERROR_STATUS.reconnect_required]: "backup.errors.reconnectRequired",
	[FORBIDDEN_STATUS]: "backup.errors.reconnectRequired",
	[API_ERROR_STATUS.not_found]: "backup.errors.backupNotFound",
	[API_ERROR_STATUS.invalid_connect_code]: "backup.errors.connectFailed",
	[API_ERROR_STATUS.archive_too_large]: "backup.errors.tooLarge",
	[API_ERROR_STATUS.archive_mismatch]: "backup.errors.uploadDamaged",
	[API_ERROR_STATUS.blocked_by_admin]: "backup.errors.blockedByAdmin",
	[API_ERROR_STATUS.rate_limited]: "backup.errors.rateLimited",
	[API_ERROR_STATUS.drive_unavailable]: "backup.errors.driveUnavailable",
	[API_ERROR_STATUS.drive_full]: "backup.errors.driveFull",
};

export function getApiUrl({ backupServerUrl }: BackupDevice, path: string): string {
	if (!backupServerUrl) throw new AppError("backup.errors.notSetUp", "backupServerUrl is null");
	return backupServerUrl.replace(/\/$/, "") + path;
}

export function getAuthorizationHeader(token: string): Record<string, string> {
	return { authorization: `Bearer ${token}` };
}

export async function assertOnline(device: BackupDevice): Promise<void> {
	if (await device.isOnline()) return;
	throw new AppError("backup.errors.noConnection", "The device is offline");
}

/** Converts a connection failure or an error status to an `AppError`. */
export async function requireSuccess<Response extends { status: number; body?: string }>(
	request: Promise<Response>,
): Promise<Response> {
	const response = await request.catch((cause) => {
		if (cause instanceof AppError) throw cause;
		// An error with a `cause` goes to the crash reports, and a broken connection is no fault.
		throw new AppError("backup.errors.noConnection", "The connection failed");
	});
	if (response.status < 300) return response;
	// A reverse proxy also answers 502, with a page of its own, when the server is down.
	const isProxyFailure =
		response.status === API_ERROR_STATUS.drive_unavailable &&
		response.body?.includes("drive_unavailable") === false;
	const code =
		(!isProxyFailure && ERROR_CODES_BY_STATUS[response.status]) || "backup.errors.serverError";
	throw new AppError(code, `The server responded with status ${response.status}`);
}

/** Returns the JSON body of a successful response. */
export async function parseResponse<Body>(
	schema: z.ZodType<Body>,
	request: Promise<HttpResponse>,
): Promise<Body> {
	const { body } = await requireSuccess(request);
	try {
		return schema.parse(JSON.parse(body));
	} catch (cause) {
		throw new AppError("backup.errors.serverError", "The response body is malformed", { cause });
	}
}
