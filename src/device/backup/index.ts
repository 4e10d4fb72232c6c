import { modelName } from "expo-device";
import { openAuthSessionAsync } from "expo-web-browser";
import { APP_RETURN_URL } from "@/utils/urls";
import { downloadFile, uploadFile } from "./fileTransfers";
import { isOnline, subscribeToConnection } from "./network";
import { sendRequest } from "./sendRequest";
import { setKeepAwake } from "./setKeepAwake";
import type { BackupDevice } from "./types";

export const backupDevice: BackupDevice = {
	backupServerUrl: process.env.EXPO_PUBLIC_BACKUP_SERVER_URL || null,
	authReturnUrl: APP_RETURN_URL,
	deviceName: modelName,
	httpClient: { sendRequest, uploadFile, downloadFile },
	async openAuthSession(url) {
		const result = await openAuthSessionAsync(url, APP_RETURN_URL);
		return result.type === "success" ? result.url : null;
	},
	isOnline,
	subscribeToConnection,
	setKeepAwake,
};
