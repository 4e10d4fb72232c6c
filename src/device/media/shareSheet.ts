import { shareAsync } from "expo-sharing";
import Share from "react-native-share";
import { getFileUri } from "../core/paths";
import type { SharedFile } from "./types";

export async function openShareSheet(files: SharedFile[]): Promise<void> {
	const urls = files.map(({ path }) => getFileUri(path));
	// expo-sharing takes one file. react-native-share derives the common type from the extensions.
	if (files.length === 1) await shareAsync(urls[0], { mimeType: files[0].mimeType });
	else await Share.open({ urls, failOnCancel: false });
}
