import { isOnline } from "@/device/backup/isOnline";
import { sendRequest } from "@/device/backup/sendRequest";
import { setKeepAwake } from "@/device/backup/setKeepAwake";
import type { BackupDevice } from "@/device/backup/types";
import { preloadAfterLaunch } from "../../preloadAfterLaunch";
import { downloadFile, uploadFile } from "./fileTransfers";
import { openAuthSession } from "./openAuthSession";

/** `?backupPort=N` selects another local server. `?backupPort=0` is a build without a server. */
const serverPort = Number(new URLSearchParams(window.location.search).get("backupPort") ?? 8787);

preloadAfterLaunch(() => import("@/services/backup/archive"));

export const backupDevice: BackupDevice = {
	backupServerUrl: serverPort ? `http://127.0.0.1:${serverPort}` : null,
	authReturnUrl: `${window.location.origin}/drive-connected.html`,
	httpClient: { sendRequest, uploadFile, downloadFile },
	openAuthSession,
	isOnline,
	setKeepAwake,
};
