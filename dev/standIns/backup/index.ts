import type { BackupDevice } from "@/device/backup/types";

export const backupDevice: BackupDevice = {};
