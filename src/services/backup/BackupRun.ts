import { hasErrorCode } from "@/utils/AppError";
import type { BackupSummary } from "./apiContract";
import { getArchiveKey, listIntactBackups, listOwnChains, listSources } from "./chains";
import type { DriveCatalog } from "./DriveCatalog";
import type { BaseChain, DriveUploader } from "./DriveUploader";
import { isFullArchiveDue } from "./fullArchivePolicy";
import type { JobControls } from "./JobRunner";
import type { PendingUpload } from "./transferStore";
import type { BackupDependencies } from "./types";

interface RunDependencies extends BackupDependencies {
	catalog: DriveCatalog;
	uploader: DriveUploader;
}

/** A change archive can succeed where a full one fails with these. */
function isSizeError(error: unknown): boolean {
	return (
		hasErrorCode(error, "archive.errors.notEnoughStorage") ||
		hasErrorCode(error, "backup.errors.tooLarge")
	);
}

/** One attempt to bring Drive up to date. It decides which archives to upload. */
export class BackupRun {
	/** The archives that this run added to Drive, oldest first. */
	readonly uploadedBackups: BackupSummary[] = [];

	constructor(
		private readonly dependencies: RunDependencies,
		private readonly controls: JobControls,
	) {}

	/** With `needsFullArchive`, only a full archive counts as up to date. */
	async updateDrive({ needsFullArchive }: { needsFullArchive: boolean }): Promise<void> {
		// An unreachable server or a refused token must show before minutes of packing.
		await this.dependencies.catalog.listBackups(this.controls.signal);
		await this.resumePendingUpload();
		// What changed since an interrupted full archive was packed follows it as a change archive.
		const hasFullArchive = this.uploadedBackups.some(({ baseId }) => !baseId);
		if (needsFullArchive && !hasFullArchive) await this.uploadFullArchive();
		else await this.uploadChanges();
	}

	/** Discards the pending upload, unless it is an earlier attempt's backup that Drive has listed. */
	cancelUpload(): Promise<void> {
		const { uploader } = this.dependencies;
		return this.findCompletedUpload() ? uploader.releaseArchive() : uploader.discardPendingUpload();
	}

	private get backups(): BackupSummary[] {
		return listIntactBackups(this.dependencies.catalog.state.getState().backups ?? []);
	}

	private get keyId(): string | null {
		return this.dependencies.encryption.state.getState().keyId;
	}

	/** Drive holds the pending upload when the answer to its last chunk was lost. */
	private findCompletedUpload(): BackupSummary | undefined {
		const { catalog, transfers } = this.dependencies;
		const pendingId = transfers.getState().pendingUpload?.uploadId;
		return catalog.state
			.getState()
			.backups?.find(({ uploadId }) => uploadId && uploadId === pendingId);
	}

	private async resumePendingUpload(): Promise<void> {
		const { uploader } = this.dependencies;
		const completedBackup = this.findCompletedUpload();
		if (completedBackup) {
			this.uploadedBackups.push(completedBackup);
			return uploader.releaseArchive();
		}
		const upload = await uploader.findPendingUpload();
		const baseId = upload?.declaration.baseId;
		const hasBase = !baseId || this.backups.some(({ id }) => id === baseId);
		if (upload && hasBase && upload.keyId === this.keyId) await this.sendArchive(upload);
		else await uploader.discardPendingUpload();
	}

	private async uploadFullArchive(): Promise<void> {
		const lackingBytes = await this.findLackingBytes(this.backups.filter(({ baseId }) => !baseId));
		if (lackingBytes !== 0) await this.packAndSend(null, lackingBytes);
	}

	private async uploadChanges(): Promise<void> {
		const lackingBytes = await this.findLackingBytes(this.backups);
		if (lackingBytes === 0) return;
		const base = await this.findBaseChain();
		if (!base) return this.packAndSend(null, lackingBytes);

		const addedBytes = await this.dependencies.index.getUnstoredBytes(
			base.points.map(getArchiveKey),
		);
		if (!isFullArchiveDue(base, addedBytes)) return this.packAndSend(base, lackingBytes);
		await this.packAndSend(null, lackingBytes).catch((error) => {
			if (!isSizeError(error)) throw error;
			return this.packAndSend(base, lackingBytes);
		});
	}

	/**
	 * Finds among `points` a backup of the library's current revision, and returns the size of the
	 * files that it lacks. Returns null when there is none. Another installation's backup does not
	 * count, because that installation may prune it.
	 */
	private async findLackingBytes(points: BackupSummary[]): Promise<number | null> {
		const { index, library, settings } = this.dependencies;
		const revision = await library.snapshots.getRevision();
		const records = (await index.listRecords()).filter((record) => record.revision === revision);
		for (const point of points) {
			const record = records.find(({ archiveKey }) => archiveKey === getArchiveKey(point));
			if (!record) continue;
			if (record.origin === "upload" && record.keyId === this.keyId) {
				return index.getUnstoredBytes(listSources(point, this.backups).map(getArchiveKey));
			}
			const isForeign =
				point.installationId && point.installationId !== settings.getState().installationId;
			const isPlainFullArchive = !point.baseId && !point.isEncrypted;
			if (record.origin === "restore" && !isForeign && isPlainFullArchive && !this.keyId) return 0;
		}
		return null;
	}

	private async findBaseChain(): Promise<BaseChain | null> {
		const { index, settings } = this.dependencies;
		const [chain] = listOwnChains(this.backups, settings.getState().installationId);
		const baseline = chain && (await index.findBaseline(getArchiveKey(chain.full), this.keyId));
		return baseline ? { ...chain, baseline } : null;
	}

	/** Sends nothing when the new archive lacks `previousLackingBytes` too, as damaged files cause. */
	private async packAndSend(
		base: BaseChain | null,
		previousLackingBytes: number | null,
	): Promise<void> {
		const { index, review, uploader } = this.dependencies;
		const { upload, omissions } = await uploader.packArchive(base, this.controls);
		const keys = [upload.uploadId, ...(base?.points.map(getArchiveKey) ?? [])];
		if (
			previousLackingBytes !== null &&
			(await index.getUnstoredBytes(keys)) >= previousLackingBytes
		) {
			return uploader.discardPendingUpload();
		}
		await this.sendArchive(upload);
		review.setState({ omissions });
	}

	private async sendArchive(upload: PendingUpload): Promise<void> {
		const { catalog, uploader } = this.dependencies;
		const backup = await uploader.sendArchive(upload, this.controls);
		this.uploadedBackups.push(backup);
		await uploader.releaseArchive();
		await catalog.addBackup(backup);
	}
}
