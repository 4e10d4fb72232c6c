import type { Dispatcher } from "undici";
import { z } from "zod/v3";
import { ApiError } from "../errors";

/** A failure that Drive's documentation says to retry with exponential backoff. */
export class TransientDriveError extends ApiError {}

const RATE_LIMIT_REASONS = ["rateLimitExceeded", "userRateLimitExceeded"];
const DAILY_LIMIT_REASONS = ["dailyLimitExceeded", "downloadQuotaExceeded"];

const errorBodySchema = z.object({
	error: z.object({ errors: z.array(z.object({ reason: z.string() })).nonempty() }),
});

/** Drive answers 403 for quota and rate limits too, so the reason decides and not the status. */
export async function readDriveError(response: Dispatcher.ResponseData): Promise<ApiError> {
	const { statusCode } = response;
	// Google's load balancers answer some failures with HTML.
	const body = await response.body.json().catch(() => undefined);
	const reason = errorBodySchema.safeParse(body).data?.error.errors[0].reason ?? "no reason";
	const message = `Drive answered ${statusCode} (${reason}).`;

	if (statusCode === 401 || reason === "insufficientPermissions") {
		return new ApiError("reconnect_required", message);
	}
	if (statusCode === 404 || reason === "appNotAuthorizedToFile") {
		return new ApiError("not_found", message);
	}
	if (reason === "domainPolicy") return new ApiError("blocked_by_admin", message);
	if (reason === "storageQuotaExceeded") return new ApiError("drive_full", message);
	if (DAILY_LIMIT_REASONS.includes(reason)) return new ApiError("rate_limited", message);
	if (statusCode === 429 || RATE_LIMIT_REASONS.includes(reason)) {
		return new TransientDriveError("rate_limited", message);
	}
	if (statusCode === 408 || statusCode >= 500) {
		return new TransientDriveError("drive_unavailable", message);
	}
	return new ApiError("drive_unavailable", message);
}

export function throwConnectionError(cause: unknown): never {
	throw new TransientDriveError("drive_unavailable", "The connection to Drive failed.", { cause });
}
