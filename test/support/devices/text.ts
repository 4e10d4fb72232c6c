import { readFile } from "node:fs/promises";
import type { TextDevice } from "@/device/text/types";

/** Finds no text. A test that needs some replaces `recognizeText`, as `startRecognizer` does. */
export function createTextDevice(): TextDevice {
	return {
		recognizeText: async () => [],
		readCMapArchive: () => readFile("assets/cmaps.zip"),
		getRegionCode: () => "GB",
		copyToClipboard: () => Promise.reject(new Error("The Node device has no clipboard")),
	};
}
