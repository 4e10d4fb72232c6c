import { formatISO } from "date-fns/formatISO";
import { z } from "zod/v3";

/** A calendar day as `yyyy-MM-dd`. */
export const DOCUMENT_DATE_SCHEMA = z.string().date();

/** Returns the local calendar day of `time` as `yyyy-MM-dd`. */
export function formatDocumentDate(time: number | Date): string {
	return formatISO(time, { representation: "date" });
}
