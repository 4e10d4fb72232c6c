import type { TextDevice } from "@/device/text/types";

/** Finds no text. A test that needs some replaces `recognizeText`, as `startRecognizer` does. */
export function createTextDevice(): TextDevice {
	return {
		recognizeText: async () => [],
		getRegionCode: () => "GB",
		copyToClipboard: () => Promise.reject(new Error("The Node device has no clipboard")),
	};
}
