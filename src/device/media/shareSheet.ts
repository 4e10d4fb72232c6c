import { shareAsync } from "expo-sharing";
import Share from "react-native-share";
import { getFileUri } from "../core/paths";
import type { SharedFile, ShareOutcome, ShareSheetOptions } from "./types";

export async function openShareSheet(
	files: SharedFile[],
	{ needsOutcome = false }: ShareSheetOptions = {},
): Promise<ShareOutcome> {
	const urls = files.map(({ path }) => getFileUri(path));
	const [{ mimeType }] = files;
	// expo-sharing takes one file, and resolves alike after a share and a dismissal.
	if (files.length === 1 && !needsOutcome) {
		await shareAsync(urls[0], { mimeType });
		return "unknown";
	}
	// react-native-share derives the common type of several files from their extensions.
	const content = files.length === 1 ? { url: urls[0], type: mimeType } : { urls };
	const { success } = await Share.open({ ...content, failOnCancel: false });
	return success ? "handedOver" : "dismissed";
}
