import { Mutex } from "async-mutex";
import type { ServiceContext } from "@/services/types";
import { hideToast } from "@/utils/toastStore";
import { CODE_ENABLED_KEY } from "./CodeRepository";
import type { LockService } from "./LockService";

const RESET_PENDING_KEY = "resetPending";

interface ResetParticipant {
	/** Stops running work and drops in-memory state. The library may be closed. */
	stopForReset(): Promise<void>;
}

/** Deletes all user data. A new reset and an interrupted one both run in `prepareLaunch`. */
export class ResetService {
	private readonly mutex = new Mutex();

	constructor(
		private readonly context: ServiceContext,
		private readonly lock: LockService,
		private readonly participants: ResetParticipant[],
	) {}

	/** Commits to a reset: from here on, no code opens the app. */
	requestReset(): void {
		this.context.device.keyValueStore.set(RESET_PENDING_KEY, "true");
		this.lock.state.setState({ status: "resetting" });
	}

	/** Runs a pending reset, then determines the lock status. Call it before the library opens. */
	prepareLaunch(): Promise<void> {
		return this.mutex.runExclusive(async () => {
			// A retry from the recovery screen must not ask for the code again.
			if (this.lock.state.getState().status === "unlocked") return;
			const isResetPending = this.hasSetting(RESET_PENDING_KEY);
			try {
				if (isResetPending) await this.runReset();
				else if (await this.isFreshInstall()) await this.deleteSecrets();
			} catch (error) {
				this.lock.state.setState({ status: isResetPending ? "resetFailed" : "codeUnreadable" });
				throw error;
			}
			await this.lock.loadStatus();
		});
	}

	private hasSetting(key: string): boolean {
		return this.context.device.keyValueStore.getString(key) !== undefined;
	}

	// The first launch writes the flag after it has deleted the secrets of an earlier installation,
	// which the iOS keychain retains. Other settings can be written before that.
	private async isFreshInstall(): Promise<boolean> {
		return !this.hasSetting(CODE_ENABLED_KEY) && !(await this.context.library.hasStoredData());
	}

	private async runReset(): Promise<void> {
		this.lock.state.setState({ status: "resetting" });
		for (const participant of this.participants) await participant.stopForReset();
		await this.context.library.deleteAllData();
		// The key-value store keeps its files in `settings` open.
		await this.emptyDirectory("data", ["settings", "database"]);
		// After a loss of settings, the library finds no generation that follows a missing file.
		await this.emptyDirectory("data/database");
		// iOS owns `Snapshots` and refuses to delete it.
		await this.emptyDirectory("cache", ["Snapshots"]);
		await this.context.device.clearMediaCaches();
		this.deleteSettings();
		await this.deleteSecrets();
		// A toast that waits for the unlock can contain a document name.
		hideToast();
		this.context.device.keyValueStore.remove(RESET_PENDING_KEY);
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
		this.lock.attempts.clearAttempts();
		for (const key of device.keyValueStore.getAllKeys()) {
			if (key !== RESET_PENDING_KEY && key !== CODE_ENABLED_KEY) device.keyValueStore.remove(key);
		}
	}

	private async deleteSecrets(): Promise<void> {
		// The token goes first: without the code, it would let anyone restore the documents.
		await this.context.device.secretStore.deleteSecret("backupToken");
		await this.lock.removeCodeForReset();
	}
}
