import type { BackupDevice } from "./types";

export const backupDevice: BackupDevice = {};
