import { Mutex } from "async-mutex";
import i18next from "i18next";
import { createStore } from "zustand/vanilla";
import type { RecoveryResult } from "@/services/library/recovery/LibraryRecovery";
import type { LockService } from "@/services/lock/LockService";
import type { ResetService } from "@/services/lock/ResetService";
import type { MonitoringService } from "@/services/monitoring/MonitoringService";
import type { LifecycleParticipant, ServiceContext } from "@/services/types";

// Leaves the database queue and the JavaScript thread to the first screen.
const CLEANUP_DELAY_MS = 1000;

export interface LaunchState {
	/** While "restoring", a provisional library is open for a restore, and no service has started. */
	status: "opening" | "open" | "failed" | "restoring";
	/** The cause, while `status` is "failed". */
	error: Error | null;
}

interface LauncherDependencies extends ServiceContext {
	lock: LockService;
	reset: ResetService;
	monitoring: MonitoringService;
}

/** Takes the app from the start of its process, or from a reset, to an open library. */
export class Launcher {
	readonly state = createStore<LaunchState>(() => ({ status: "opening", error: null }));
	// Keeps a reset apart from a launch and from each step of the cleanup.
	private readonly mutex = new Mutex();

	constructor(
		private readonly dependencies: LauncherDependencies,
		private readonly participants: LifecycleParticipant[],
	) {
		dependencies.library.database.corruption.subscribe(({ error }) => {
			if (error) this.failLaunch(error);
		});
	}

	/** Starts what runs until the process ends, then launches. Call it once. */
	startApp(): Promise<void> {
		const { device, lock, monitoring, reportError } = this.dependencies;
		lock.startAutoLock();
		monitoring.startReporting();
		i18next.on("languageChanged", () => this.translateCategories());
		// Any later, this could delete a file that a picker has just returned.
		device.clearMediaCaches().catch(reportError);
		// iOS can drop the exclusion during file operations, so it is set at each launch.
		device.fileSystem
			.createDirectory("data")
			.then(() => device.excludeFromSystemBackup("data"))
			.catch(reportError);
		return this.runLaunch();
	}

	/** Runs a pending reset, loads the lock and opens the library. A failure goes to `state`. */
	runLaunch(): Promise<void> {
		const { library } = this.dependencies;
		return this.mutex.runExclusive(async () => {
			try {
				await this.prepareLock();
				if (this.isOpen()) return;
				const hasRestored = this.state.getState().status === "restoring" && !library.isProvisional;
				if (!hasRestored) await library.open();
				await this.startServices();
			} catch (error) {
				this.failLaunch(error as Error);
			}
		});
	}

	/** Opens a provisional library. The next `runLaunch` keeps it only if a restore has committed. */
	prepareRestore(): Promise<void> {
		return this.mutex.runExclusive(async () => {
			if (this.state.getState().status !== "failed") return;
			await this.dependencies.library.openNewGeneration();
			this.state.setState({ status: "restoring", error: null });
		});
	}

	/** Rebuilds the library that failed and opens it. Resolves to null when none has failed. */
	recoverDocuments(onProgress?: (fraction: number) => void): Promise<RecoveryResult | null> {
		const { library } = this.dependencies;
		return this.mutex.runExclusive(async () => {
			if (this.state.getState().status !== "failed") return null;
			await library.openNewGeneration();
			const result = await library.recovery.rebuildLibrary(onProgress);
			await this.startServices();
			return result;
		});
	}

	/** Resolves when the running launch, if any, has ended. */
	waitForLaunch(): Promise<void> {
		return this.mutex.waitForUnlock();
	}

	/** Deletes all data and launches again. From this call on, no code opens the app. */
	async resetApp(): Promise<void> {
		const { lock, reset } = this.dependencies;
		reset.requestReset();
		lock.denyAccess("resetting");
		await this.runLaunch();
	}

	/** Removes what an earlier run left behind, in idle time. */
	async cleanUpAfterLaunch(): Promise<void> {
		const { device, reportError } = this.dependencies;
		for (const participant of this.participants) {
			await device.waitForIdle();
			await this.mutex.runExclusive(async () => {
				if (this.isOpen()) await participant.cleanUpAfterLaunch?.().catch(reportError);
			});
		}
	}

	private async startServices(): Promise<void> {
		const { device, library } = this.dependencies;
		for (const participant of this.participants) await participant.start?.();
		const hasFailedBefore = this.state.getState().status !== "opening";
		this.state.setState({ status: "open", error: null });
		// What was read from the previous database is stale.
		if (hasFailedBefore) library.database.notifyListeners();
		this.translateCategories();
		device.startTimer(() => this.cleanUpAfterLaunch(), CLEANUP_DELAY_MS);
	}

	private failLaunch(error: Error): void {
		if (error === this.state.getState().error) return;
		this.dependencies.reportError(error);
		this.state.setState({ status: "failed", error });
	}

	private isOpen(): boolean {
		return this.state.getState().status === "open";
	}

	private async prepareLock(): Promise<void> {
		const { lock, reset } = this.dependencies;
		// A retry from the recovery screen must not ask for the code again.
		if (lock.state.getState().status === "unlocked") return;
		try {
			if (reset.isResetPending()) await this.runReset();
			else await reset.deleteSecretsOfEarlierInstall();
		} catch (error) {
			lock.denyAccess(reset.isResetPending() ? "resetFailed" : "codeUnreadable");
			throw error;
		}
		await lock.loadStatus();
	}

	private async runReset(): Promise<void> {
		const { lock, reset } = this.dependencies;
		lock.denyAccess("resetting");
		this.state.setState(this.state.getInitialState());
		for (const participant of this.participants) await participant.stopForReset?.();
		await reset.deleteAllData();
	}

	private translateCategories(): void {
		const { library, reportError } = this.dependencies;
		if (this.isOpen()) library.categories.translatePredefinedNames().catch(reportError);
	}
}
