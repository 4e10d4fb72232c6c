import { t } from "i18next";
import { AppError } from "./AppError";

/** Returns the text that the user sees for `error`, in the current language. */
export function getErrorMessage(error: unknown): string {
	return error instanceof AppError
		? t(error.code, { ...error.values })
		: t("common.errors.unexpected");
}
