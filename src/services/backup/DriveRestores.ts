import { AppError, hasErrorCode } from "@/utils/AppError";
import type { BackupSummary } from "./apiContract";
import { isDamageError } from "./archive/errors";
import type { ArchiveSource, RestoreReceipt } from "./archive/types";
import { NEVER_ABORTED } from "./cancellation";
import { getArchiveKey, getChainId, listSources } from "./chains";
import type { DriveCatalog } from "./DriveCatalog";
import type { DriveRequests } from "./DriveRequests";
import { DOWNLOAD_DIRECTORY, DriveSource } from "./DriveSource";
import type { JobControls } from "./JobRunner";
import { trackStatus } from "./trackStatus";
import { isResumable } from "./transferStore";
import type { BackupDependencies } from "./types";

type Restore<Result> = (sources: ArchiveSource[], controls: JobControls) => Promise<Result>;

/** Any other failure may come from the downloaded bytes, so the next attempt must not reuse them. */
function isTransferError(error: unknown): boolean {
	return error instanceof AppError && error.code.startsWith("backup.errors.");
}

/** Gives restores their archives from Drive, and records what they restored. */
export class DriveRestores {
	private hasOpenedSources = false;

	constructor(
		private readonly dependencies: BackupDependencies,
		private readonly requests: DriveRequests,
		private readonly catalog: DriveCatalog,
	) {}

	async runComparison<Result extends Pick<RestoreReceipt, "damagedSourceIds">>(
		backup: BackupSummary,
		compare: (sources: ArchiveSource[]) => Promise<Result>,
		signal = NEVER_ABORTED,
	): Promise<Result> {
		const result = await this.readSources(backup, signal, compare);
		await this.markDamaged(result.damagedSourceIds);
		return result;
	}

	/** Runs `restore` as a job. After a failed transfer or a kill, the next one reuses its downloads. */
	runRestore<Result extends RestoreReceipt>(
		backup: BackupSummary,
		restore: Restore<Result>,
	): Promise<Result> {
		const { jobs, status, reportError } = this.dependencies;
		return jobs.runJob("restore", async (controls) => {
			const result = await trackStatus(status, "restore", controls.signal, () =>
				this.runWithDownloads(backup, restore, controls),
			);
			// The library has changed, so a failure from here on is not a failed restore.
			await this.recordRestore(backup, result).catch(reportError);
			return result;
		});
	}

	async deleteDownloads(): Promise<void> {
		const { device, transfers } = this.dependencies;
		transfers.setState({ downloadStartedAt: null });
		await device.fileSystem.deleteDirectory(DOWNLOAD_DIRECTORY);
	}

	async cleanUpAfterLaunch(): Promise<void> {
		const { downloadStartedAt } = this.dependencies.transfers.getState();
		if (!this.hasOpenedSources && !isResumable(downloadStartedAt)) await this.deleteDownloads();
	}

	/** Calls `read` with the archives of `backup`, oldest first. A failure corrects the catalog. */
	private async readSources<Result>(
		backup: BackupSummary,
		signal: AbortSignal,
		read: (sources: ArchiveSource[]) => Promise<Result>,
	): Promise<Result> {
		const { requests, catalog, dependencies } = this;
		this.hasOpenedSources = true;
		const backups = catalog.state.getState().backups ?? (await catalog.listBackups(signal));
		const context = { device: dependencies.device, requests, signal };
		try {
			return await read(await DriveSource.openAll(context, listSources(backup, backups)));
		} catch (error) {
			// Only damage in the full archive ends a read.
			if (isDamageError(error)) await this.markDamaged([getChainId(backup)]);
			if (hasErrorCode(error, "backup.errors.backupNotFound")) {
				await catalog.listBackups(signal).catch(() => undefined);
			}
			throw error;
		}
	}

	private async runWithDownloads<Result>(
		backup: BackupSummary,
		restore: Restore<Result>,
		controls: JobControls,
	): Promise<Result> {
		let shouldKeepDownloads = false;
		try {
			this.dependencies.transfers.setState({ downloadStartedAt: Date.now() });
			return await this.readSources(backup, controls.signal, (sources) =>
				restore(sources, controls),
			);
		} catch (error) {
			shouldKeepDownloads = isTransferError(error) && !controls.signal.aborted;
			throw error;
		} finally {
			// The next launch repeats a deletion that fails.
			if (!shouldKeepDownloads) await this.deleteDownloads().catch(() => undefined);
		}
	}

	private async recordRestore(backup: BackupSummary, receipt: RestoreReceipt): Promise<void> {
		const { index, status } = this.dependencies;
		const { filePaths, revision, damagedSourceIds } = receipt;
		status.setState({ restoreOffer: null });
		await index.addRecord({
			origin: "restore",
			archiveKey: getArchiveKey(backup),
			revision,
			filePaths,
		});
		await this.catalog.reconcileIndex();
		await this.markDamaged(damagedSourceIds);
	}

	/** Makes their installation send the files again. The next read repeats a request that fails. */
	private async markDamaged(ids: string[]): Promise<void> {
		await Promise.allSettled(ids.map((id) => this.catalog.setFlags(id, { isDamaged: true })));
	}
}
