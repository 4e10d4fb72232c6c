import { t } from "i18next";
import { truncateName } from "@/services/library/names";
import { formatPageRanges } from "@/services/pdf/pageRanges";
import { MAX_NAME_LENGTH } from "@/utils/limits";

const MAX_RANGES_LENGTH = 20;

/** Returns "name (suffix)", with `name` shortened where the result would be too long. */
export function appendToName(name: string, suffix: string): string {
	const ending = ` (${suffix})`;
	return truncateName(name, MAX_NAME_LENGTH.document - ending.length) + ending;
}

/** For example "Lease (pages 1–3)". */
export function getPartName(name: string, pageIndexes: number[]): string {
	const ranges = formatPageRanges(pageIndexes);
	const count = pageIndexes.length;
	const suffix =
		ranges.length <= MAX_RANGES_LENGTH
			? t("pdf.split.partSuffix", { count, ranges })
			: t("common.pageCount", { count });
	return appendToName(name, suffix);
}
