import { setStringAsync } from "expo-clipboard";
import { getLocales } from "expo-localization";
import type { TextDevice } from "./types";

/** The adapters that need no code for a particular platform. */
export const portableAdapters: Pick<TextDevice, "getRegionCode" | "copyToClipboard"> = {
	getRegionCode: () => getLocales()[0].regionCode,
	async copyToClipboard(text) {
		if (!(await setStringAsync(text))) throw new Error("The clipboard refused the text");
	},
};
