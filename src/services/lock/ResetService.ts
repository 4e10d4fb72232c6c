import { CACHE_DIRECTORIES } from "@/services/cacheDirectories";
import type { ServiceContext } from "@/services/types";
import { discardToasts } from "@/utils/toastStore";
import { CODE_ENABLED_KEY } from "./CodeRepository";
import type { LockService } from "./LockService";

const RESET_PENDING_KEY = "resetPending";

/** Deletes all user data. The `Launcher` runs a new reset and an interrupted one alike. */
export class ResetService {
	constructor(
		private readonly context: ServiceContext,
		private readonly lock: LockService,
	) {}

	/** Records the request, so that a reset that is interrupted runs again at the next launch. */
	requestReset(): void {
		this.context.device.keyValueStore.set(RESET_PENDING_KEY, "true");
	}

	isResetPending(): boolean {
		return this.hasSetting(RESET_PENDING_KEY);
	}

	/** The iOS keychain retains its entries after an uninstall. Does nothing after a first launch. */
	async deleteSecretsOfEarlierInstall(): Promise<void> {
		// The first launch writes this flag afterwards. Other settings can be written before.
		if (this.hasSetting(CODE_ENABLED_KEY) || (await this.context.library.hasStoredData())) return;
		await this.deleteSecrets();
	}

	/** All services must have stopped. */
	async deleteAllData(): Promise<void> {
		await this.context.library.deleteAllData();
		// The key-value store keeps its files in `settings` open.
		await this.emptyDirectory("data", ["settings", "database"]);
		// After a loss of settings, the library finds no generation that follows a missing file.
		await this.emptyDirectory("data/database");
		await this.emptyCache();
		this.deleteSettings();
		await this.deleteSecrets();
		// A toast that waits for the unlock can contain a document name.
		discardToasts();
		this.context.device.keyValueStore.remove(RESET_PENDING_KEY);
	}

	private hasSetting(key: string): boolean {
		return this.context.device.keyValueStore.getString(key) !== undefined;
	}

	private async emptyCache(): Promise<void> {
		const { fileSystem, clearMediaCaches } = this.context.device;
		await clearMediaCaches();
		for (const path of Object.values(CACHE_DIRECTORIES)) await fileSystem.deleteDirectory(path);
		for (const name of await fileSystem.listDirectory("cache")) {
			// iOS keeps directories of its own here, and refuses to delete some of them.
			await fileSystem.deleteDirectory(`cache/${name}`).catch(() => undefined);
		}
	}

	private async emptyDirectory(path: string, excludedNames: string[] = []): Promise<void> {
		const { fileSystem } = this.context.device;
		for (const name of await fileSystem.listDirectory(path)) {
			if (!excludedNames.includes(name)) await fileSystem.deleteDirectory(`${path}/${name}`);
		}
	}

	private deleteSettings(): void {
		const { device, preferences } = this.context;
		preferences.setState(preferences.getInitialState());
		for (const key of device.keyValueStore.getAllKeys()) {
			if (key !== RESET_PENDING_KEY && key !== CODE_ENABLED_KEY) device.keyValueStore.remove(key);
		}
	}

	private async deleteSecrets(): Promise<void> {
		// The code goes last: without it, the other secrets would let anyone restore the documents.
		await this.context.device.secretStore.deleteSecret("backupToken");
		await this.context.device.secretStore.deleteSecret("recoveryKeys");
		await this.lock.removeCodeForReset();
	}
}
