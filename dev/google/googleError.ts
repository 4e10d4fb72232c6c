/** `reason` is OAuth's `error` code, or Drive's `error.errors[].reason`. */
export class GoogleError extends Error {
	readonly statusCode: number;
	readonly reason: string;

	constructor(statusCode: number, reason: string, message = reason) {
		super(message);
		this.statusCode = statusCode;
		this.reason = reason;
	}
}

export function convertToGoogleError(error: Error): GoogleError {
	if (error instanceof GoogleError) return error;
	return error.name === "ZodError"
		? new GoogleError(400, "invalid_request", error.message)
		: new GoogleError(500, "internalError", error.message);
}
