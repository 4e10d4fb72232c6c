import { File } from "expo-file-system";
import { getCMapArchiveUri } from "./getCMapArchiveUri";
import { patchStructuredClone } from "./patchStructuredClone";
import { portableAdapters } from "./portableAdapters";
import { recognizeText } from "./recognizeText";
import type { TextDevice } from "./types";

patchStructuredClone();

export const textDevice: TextDevice = {
	...portableAdapters,
	recognizeText,
	readCMapArchive: async () => new File(await getCMapArchiveUri()).bytes(),
};
