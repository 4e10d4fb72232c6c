import { t } from "i18next";

/** Mail services and upload forms that state a limit may count this many bytes to the MB. */
export const DECIMAL_MEGABYTE = 1_000_000;

/** Rounds down, so that a size under a limit never shows as the limit itself. */
export function formatDecimalBytes(byteCount: number): string {
	const kilobytes = Math.max(1, Math.floor(byteCount / 1000));
	if (kilobytes < 1000) return t("common.sizes.kilobytes", { value: kilobytes });
	return t("common.sizes.megabytes", { value: Math.floor(kilobytes / 10) / 100 });
}
