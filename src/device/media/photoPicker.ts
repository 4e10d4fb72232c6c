import {
	launchImageLibraryAsync,
	UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import type { PickedFile } from "./types";

export async function pickPhotos(): Promise<PickedFile[]> {
	const { assets } = await launchImageLibraryAsync({
		mediaTypes: "images",
		allowsMultipleSelection: true,
		orderedSelection: true,
		// With these two options, both platforms copy the file instead of encoding it again.
		quality: 1,
		preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
	});
	return (assets ?? []).map(({ uri, fileName, fileSize }) => ({
		uri,
		name: fileName ?? "",
		sizeBytes: fileSize ?? null,
	}));
}
