import type { z } from "zod/v3";
import type { ApiErrorCode } from "@/services/backup/apiContract";

/** `message` is sent to the client. The message and the `cause` of a 5xx error are logged. */
export class ApiError extends Error {
	readonly code: ApiErrorCode;

	constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
		super(message, options);
		this.name = "ApiError";
		this.code = code;
	}
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
	return error instanceof ApiError && error.code === code;
}

/** A rejection handler that turns `not_found` into undefined. */
export function ignoreNotFound(error: unknown): undefined {
	if (!hasErrorCode(error, "not_found")) throw error;
}

export function formatIssues(error: z.ZodError): string {
	return error.issues.map(({ path, message }) => [...path, message].join(": ")).join("; ");
}

/** Validates a part of a request. Throws `invalid_request`. */
export function parseRequest<Schema extends z.ZodTypeAny>(
	schema: Schema,
	input: unknown,
): z.output<Schema> {
	const result = schema.safeParse(input);
	if (!result.success) throw new ApiError("invalid_request", formatIssues(result.error));
	return result.data;
}
