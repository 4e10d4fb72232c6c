// The native modules of expo-document-picker and expo-image-picker.
import { randomUUID } from "node:crypto";
import path from "node:path";
import { CONTENT_URI_PREFIX } from "./fileSystem";
import {
	createPhoneState,
	DIRECTORIES,
	defineSystemScreen,
	IS_IOS,
	writeOutputFile,
} from "./phone";

export interface TestFile {
	name: string;
	bytes: Buffer;
}

/** `files` are what the user selects in the next picker. Without files, the user cancels. */
export const picker = createPhoneState(() => ({ files: [] as TestFile[] }));

function definePicker(createAsset: (file: TestFile, options) => object) {
	return defineSystemScreen((options) => {
		const assets = picker.files.splice(0).map((file) => createAsset(file, options));
		return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
	});
}

export const ExpoDocumentPicker = {
	getDocumentAsync: definePicker(({ name, bytes }, { copyToCacheDirectory }) => {
		const id = randomUUID();
		if (copyToCacheDirectory) {
			return { name, uri: writeOutputFile(DIRECTORIES.cache, `DocumentPicker/${id}`, bytes) };
		}
		if (IS_IOS) {
			const uri = writeOutputFile(DIRECTORIES.temporary, `app.leafkeep-Inbox/${name}`, bytes);
			return { name, uri, size: bytes.length };
		}
		// An Android provider does not have to report a size.
		writeOutputFile(DIRECTORIES.provider, id, bytes);
		return { name, uri: CONTENT_URI_PREFIX + id, size: null };
	}),
};

export const ExponentImagePicker = {
	launchImageLibraryAsync: definePicker(({ name, bytes }) => {
		const relativePath = `ImagePicker/${randomUUID()}${path.extname(name)}`;
		const uri = writeOutputFile(DIRECTORIES.cache, relativePath, bytes);
		return { uri, fileName: name, fileSize: bytes.length };
	}),
};
