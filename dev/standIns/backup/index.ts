import { isOnline, subscribeToConnection } from "@/device/backup/network";
import { sendRequest } from "@/device/backup/sendRequest";
import { setKeepAwake } from "@/device/backup/setKeepAwake";
import type { BackupDevice } from "@/device/backup/types";
import { preloadAfterLaunch } from "../../preloadAfterLaunch";
import { readUrlOptions } from "../../urlOptions";
import { downloadFile, uploadFile } from "./fileTransfers";
import { openAuthSession } from "./openAuthSession";

preloadAfterLaunch(() => import("@/services/backup/archive"));

export function createBackupDevice(): BackupDevice {
	const { backupPort } = readUrlOptions();
	return {
		backupServerUrl: backupPort ? `http://127.0.0.1:${backupPort}` : null,
		authReturnUrl: `${window.location.origin}/drive-connected.html`,
		deviceName: "Browser",
		httpClient: { sendRequest, uploadFile, downloadFile },
		openAuthSession,
		isOnline,
		subscribeToConnection,
		setKeepAwake,
	};
}
