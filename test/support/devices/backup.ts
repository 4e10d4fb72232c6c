import type { BackupDevice } from "@/device/backup/types";
import type { NodeCoreDevice } from "./core";

export function createBackupDevice(_core: NodeCoreDevice): BackupDevice {
	return {};
}
