import type { Preferences } from "@/services/preferencesStore";
import type { PageLook } from "@/services/scan/imaging/types";

export const SCAN_MODES: Preferences["scanMode"][] = ["page", "stack", "card"];
export const PAGE_LOOKS: PageLook[] = ["color", "gray", "blackWhite", "original"];

/** Returns the `options` of a picker, in the order of `values`. */
export function createOptions<Value extends string, Option>(
	values: Value[],
	getOption: (value: NoInfer<Value>) => Option,
): Record<Value, Option> {
	const entries = values.map((value) => [value, getOption(value)]);
	return Object.fromEntries(entries);
}
