import type { StoreApi } from "zustand/vanilla";
import type { CoreDevice, KeyValueStore } from "@/device/core/types";
import { createPersistedStore } from "@/services/createPersistedStore";

export type DismissibleReminder = "failure" | "unprotected";

export interface BackupSettings {
	/** Null until the user has been asked. */
	isAutomatic: boolean | null;
	allowsMobileData: boolean;
	/** Emptied by the next connection or backup. */
	dismissedReminders: DismissibleReminder[];
	/** Read it with `getInstallationId`. */
	installationId: string | null;
}

export type BackupSettingsStore = StoreApi<BackupSettings>;

export function createBackupSettingsStore(keyValueStore: KeyValueStore): BackupSettingsStore {
	return createPersistedStore<BackupSettings>(keyValueStore, "backupSettings", {
		isAutomatic: null,
		allowsMobileData: false,
		dismissedReminders: [],
		installationId: null,
	});
}

/** Creates the id at its first use. A reset starts a new installation. */
export function getInstallationId(dependencies: {
	settings: BackupSettingsStore;
	device: Pick<CoreDevice, "createUuid">;
}): string {
	const { settings, device } = dependencies;
	const storedId = settings.getState().installationId;
	if (storedId) return storedId;
	const installationId = device.createUuid();
	settings.setState({ installationId });
	return installationId;
}
