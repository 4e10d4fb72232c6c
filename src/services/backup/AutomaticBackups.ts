import { createStore } from "zustand/vanilla";
import type { ConnectionType } from "@/device/backup/types";
import type { LockState } from "@/services/lock/LockService";
import { AppError } from "@/utils/AppError";
import { isCancellation } from "./cancellation";
import type { DriveBackups } from "./DriveBackups";
import type { BackupDependencies } from "./types";

/** Changes that follow each other within this time go into one archive. */
export const AUTOMATIC_BACKUP_DELAY_MS = 4000;
/** Without changes, Drive is checked this often for backups that have disappeared. */
const LIST_INTERVAL_MS = 24 * 60 * 60 * 1000;

interface LockStateSource {
	getState(): Pick<LockState, "status" | "isInForeground">;
	subscribe(listener: () => void): void;
}

/**
 * Starts a backup shortly after a change. Each library revision gets one attempt, so a failure is
 * repeated only after another change, or when backups become possible again.
 */
export class AutomaticBackups {
	readonly state = createStore(() => ({ isWaitingForWifi: false }));
	private connectionType: ConnectionType = "none";
	private isPossible = false;
	private attemptedRevision: number | null = null;
	private timerId = 0;

	constructor(
		private readonly dependencies: BackupDependencies,
		private readonly drive: DriveBackups,
	) {}

	/** Call it once. A backup starts only while the app is unlocked and in the foreground. */
	startScheduling(lockState: LockStateSource): void {
		const { device, encryption, jobs, library, settings, status, reportError } = this.dependencies;
		const updateConditions = (): void => this.updateConditions(lockState);
		for (const store of [lockState, settings, status]) store.subscribe(updateConditions);
		device.subscribeToConnection((connectionType) => {
			this.connectionType = connectionType;
			updateConditions();
		});
		library.subscribe(({ resources }) => {
			if (resources.some((resource) => resource !== "files")) this.scheduleBackup();
		});
		jobs.state.subscribe(({ job }) => job === null && this.scheduleBackup());
		encryption.state.subscribe(() => {
			jobs.suspendAutomaticBackup();
			// Another key calls for a new full archive, also without a change of the library.
			status.setState({ lastListedAt: null });
			this.scheduleNewAttempt();
		});
		status.subscribe(({ lastBackupStatus, lastOperation }, previous) => {
			const hasStarted = lastBackupStatus === "running" && previous.lastBackupStatus !== "running";
			// "Back up now" is this revision's attempt, so cancelling it starts no other.
			if (hasStarted && lastOperation === "backup") this.claimRevision().catch(reportError);
		});
	}

	/** Schedules a backup also when the current revision has had its attempt. */
	scheduleNewAttempt(): void {
		this.attemptedRevision = null;
		this.scheduleBackup();
	}

	private updateConditions(lockState: LockStateSource): void {
		const { jobs, settings, status } = this.dependencies;
		const { isAutomatic, allowsMobileData } = settings.getState();
		const { backupAccountEmail, isReconnectRequired, restoreOffer } = status.getState();
		const { status: lockStatus, isInForeground } = lockState.getState();
		const isWaitingForWifi =
			isAutomatic === true && this.connectionType === "metered" && !allowsMobileData;
		const isAllowed = isAutomatic === true && this.connectionType !== "none" && !isWaitingForWifi;
		const wasPossible = this.isPossible;
		this.isPossible =
			isAllowed &&
			lockStatus === "unlocked" &&
			isInForeground &&
			backupAccountEmail !== null &&
			!isReconnectRequired &&
			(restoreOffer === null || restoreOffer === "unlisted");

		this.state.setState({ isWaitingForWifi });
		if (!isAllowed) jobs.suspendAutomaticBackup();
		if (this.isPossible && !wasPossible) this.scheduleNewAttempt();
	}

	private scheduleBackup(): void {
		if (!this.isPossible) return;
		const timerId = ++this.timerId;
		this.dependencies.device.startTimer(
			() => timerId === this.timerId && this.attemptBackup(),
			AUTOMATIC_BACKUP_DELAY_MS,
		);
	}

	private async attemptBackup(): Promise<void> {
		const { jobs, status, reportError } = this.dependencies;
		try {
			if (!this.canStart() || !(await this.claimRevision())) return;
			if (!(await this.hasWaitingChanges())) return;
			if (status.getState().restoreOffer === "unlisted") await this.drive.catalog.listBackups();
			if (this.canStart()) await this.drive.backUpChanges();
			else this.attemptedRevision = null;
		} catch (error) {
			if (jobs.isSuspended && isCancellation(error)) this.attemptedRevision = null;
			// The status shows an expected failure.
			if (!(error instanceof AppError)) reportError(error);
		}
	}

	private canStart(): boolean {
		const { jobs, library } = this.dependencies;
		return this.isPossible && !library.isProvisional && jobs.state.getState().job === null;
	}

	/** Returns false when the library's revision has had its attempt. */
	private async claimRevision(): Promise<boolean> {
		const revision = await this.dependencies.library.snapshots.getRevision();
		const isNew = revision !== this.attemptedRevision;
		this.attemptedRevision = revision;
		return isNew;
	}

	private async hasWaitingChanges(): Promise<boolean> {
		const { coverage, status, transfers } = this.dependencies;
		const { documentCount, notInDriveCount, hasChangesSinceDrive } = await coverage.getCoverage();
		const { incompleteDocumentCount, lastListedAt, lastError, lastOperation } = status.getState();
		if (documentCount === 0) return false;
		return (
			hasChangesSinceDrive ||
			notInDriveCount !== incompleteDocumentCount ||
			transfers.getState().pendingUpload !== null ||
			(lastError !== null && lastOperation === "backup") ||
			Math.abs(Date.now() - (lastListedAt ?? 0)) > LIST_INTERVAL_MS
		);
	}
}
