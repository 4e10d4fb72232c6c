import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import i18next, { t } from "i18next";

const DATE_OPTIONS = {
	time: { hour: "numeric", minute: "2-digit" },
	dayAndMonth: { day: "numeric", month: "short" },
	date: { day: "numeric", month: "short", year: "numeric" },
	// `Date.parse` reads a date without a time as UTC, so these do not depend on the time zone.
	isoDate: { day: "numeric", month: "short", year: "numeric", timeZone: "UTC" },
	isoMonth: { month: "long", year: "numeric", timeZone: "UTC" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing a formatter costs milliseconds on Hermes, and each list row needs one.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();

function formatTimestamp(timestamp: number, style: keyof typeof DATE_OPTIONS): string {
	const cacheKey = `${i18next.language} ${style}`;
	const formatter =
		dateFormatters.get(cacheKey) ?? new Intl.DateTimeFormat(i18next.language, DATE_OPTIONS[style]);
	dateFormatters.set(cacheKey, formatter);
	return formatter.format(timestamp);
}

/** For example "Today, 10:41", "4 Jan" or "18 Dec 2026". */
export function formatRelativeDate(timestamp: number): string {
	if (isToday(timestamp)) return t("common.today", { time: formatTimestamp(timestamp, "time") });
	if (isYesterday(timestamp)) {
		return t("common.yesterday", { time: formatTimestamp(timestamp, "time") });
	}
	return formatTimestamp(timestamp, isThisYear(timestamp) ? "dayAndMonth" : "date");
}

/** Formats a yyyy-MM-dd date, for example as "18 Dec 2026". */
export function formatDay(isoDate: string): string {
	return formatTimestamp(Date.parse(isoDate), "isoDate");
}

/** Formats a yyyy-MM month, for example as "December 2026". */
export function formatMonth(isoMonth: string): string {
	const text = formatTimestamp(Date.parse(`${isoMonth}-01`), "isoMonth");
	return text[0].toUpperCase() + text.slice(1);
}

export function formatDateTime(timestamp: number): string {
	return `${formatTimestamp(timestamp, "date")}, ${formatTimestamp(timestamp, "time")}`;
}

export function formatBytes(byteCount: number): string {
	const kilobytes = Math.ceil(byteCount / 1024);
	if (kilobytes < 1000) return t("common.sizes.kilobytes", { value: kilobytes });
	const megabytes = Number((kilobytes / 1024).toFixed(1));
	if (megabytes < 1000) return t("common.sizes.megabytes", { value: megabytes });
	return t("common.sizes.gigabytes", { value: Number((megabytes / 1024).toFixed(2)) });
}
