import type { Worker } from "tesseract.js";
import { getCMapArchiveUri } from "@/device/text/getCMapArchiveUri";
import { portableAdapters } from "@/device/text/portableAdapters";
import type { TextDevice } from "@/device/text/types";
import { createTextSettingsStore } from "@/services/text/textSettingsStore";
import { preloadAfterLaunch } from "../../preloadAfterLaunch";
import { coreDevice } from "../core";
import { readBlob } from "../core/opfs";

const VENDOR_URL = `${location.origin}/vendor`;
const LOCAL_PATHS = {
	workerPath: `${VENDOR_URL}/tesseract.js/dist/worker.min.js`,
	corePath: `${VENDOR_URL}/tesseract.js-core/tesseract-core-simd-lstm.wasm.js`,
	langPath: `${VENDOR_URL}/tessdata`,
};

let worker: Promise<Worker> | undefined;

function getWorker(): Promise<Worker> {
	worker ??= import("./tesseract").then(({ startTesseract }) => startTesseract(LOCAL_PATHS));
	return worker;
}

if (createTextSettingsStore(coreDevice.keyValueStore).getState().isEnabled) {
	preloadAfterLaunch(getWorker);
	preloadAfterLaunch(() => import("@/services/text/openPdfText"));
	preloadAfterLaunch(() => import("@/services/text/suggestions/createSuggestion"));
}

export const textDevice: TextDevice = {
	...portableAdapters,
	readCMapArchive: async () => (await fetch(await getCMapArchiveUri())).bytes(),
	async recognizeText(path) {
		const { recognizeImage } = await import("./tesseract");
		return recognizeImage(await getWorker(), await readBlob(path));
	},
};
