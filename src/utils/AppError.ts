import type { ParseKeys } from "i18next";

/** The translation key of the message that the user sees. */
export type ErrorCode = Extract<ParseKeys, `${string}.errors.${string}`>;

interface AppErrorOptions extends ErrorOptions {
	/** Interpolation values for the translated message. */
	values?: Record<string, string | number>;
}

/** An expected failure. `code` selects the user's message; `message` is for developers. */
export class AppError extends Error {
	readonly code: ErrorCode;
	readonly values: AppErrorOptions["values"];

	constructor(code: ErrorCode, message: string, options: AppErrorOptions = {}) {
		super(message, options);
		this.name = "AppError";
		this.code = code;
		this.values = options.values;
	}
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
	return error instanceof AppError && error.code === code;
}
