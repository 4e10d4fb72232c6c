import { openAuthSessionAsync } from "expo-web-browser";
import { APP_RETURN_URL } from "@/utils/urls";
import { downloadFile, uploadFile } from "./fileTransfers";
import { isOnline } from "./isOnline";
import { sendRequest } from "./sendRequest";
import { setKeepAwake } from "./setKeepAwake";
import type { BackupDevice } from "./types";

export const backupDevice: BackupDevice = {
	backupServerUrl: process.env.EXPO_PUBLIC_BACKUP_SERVER_URL || null,
	authReturnUrl: APP_RETURN_URL,
	httpClient: { sendRequest, uploadFile, downloadFile },
	async openAuthSession(url) {
		const result = await openAuthSessionAsync(url, APP_RETURN_URL);
		return result.type === "success" ? result.url : null;
	},
	isOnline,
	setKeepAwake,
};
