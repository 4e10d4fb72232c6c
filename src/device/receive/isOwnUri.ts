import Constants from "expo-constants";
import { Platform } from "react-native";

/** Whether reading `uri`, which another app has sent, could expose this app's private files. */
export function isOwnUri(uri: string): boolean {
	// iOS hands over copies that it has made with the sender's permissions.
	if (Platform.OS === "ios") return false;
	// An authority may start with a user id, as in `0@app.leafkeep.provider`.
	const authority = uri.match(/^content:\/\/(?:\d+@)?([\w.-]+)\//)?.[1];
	// Links and /proc give a private file any number of `file:` URIs.
	return !authority || authority.startsWith(`${Constants.expoConfig?.android?.package}.`);
}
