import { getDocumentAsync } from "expo-document-picker";
import type { DocumentPickerOptions, PickedFile } from "./types";

export async function pickDocuments(options: DocumentPickerOptions): Promise<PickedFile[]> {
	const { assets } = await getDocumentAsync({
		type: options.mimeTypes,
		multiple: options.allowMultiple,
		// The picker would copy files of any size, and reject all of them when one is unreadable.
		copyToCacheDirectory: false,
		base64: false,
	});
	return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, sizeBytes: size ?? null }));
}
