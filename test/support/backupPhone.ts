import type { BackupDevice } from "@/device/backup/types";
import { BackupService } from "@/services/backup/BackupService";
import type { BackupStore } from "@/services/backup/BackupStore";
import { ShareService } from "@/services/share/ShareService";
import { createNodeDevice } from "./devices";
import type { NodeCoreDevice } from "./devices/core";
import { openContext } from "./library";

interface PhoneOptions extends Partial<BackupDevice> {
	/** Defaults to the HTTP store, which needs `backupServerUrl`. */
	store?: BackupStore;
}

export type Phone = Awaited<ReturnType<typeof launchPhone>>;

/** Opens the library and the backup service. A second call on one `core` simulates a relaunch. */
export async function launchPhone(
	core: NodeCoreDevice,
	{ store, ...overrides }: PhoneOptions = {},
) {
	const context = await openContext({ ...createNodeDevice(core), ...overrides });
	return { ...context, backup: new BackupService(context, new ShareService(context), store) };
}
