import { Mutex } from "async-mutex";
import truncateUtf8 from "truncate-utf8-bytes";
import { hasErrorCode } from "@/utils/AppError";
import { MEGABYTE } from "@/utils/limits";
import {
	type ArchiveDeclaration,
	type BackupSummary,
	MAX_ARCHIVE_BYTES,
	MAX_DEVICE_NAME_BYTES,
} from "./apiContract";
import { getArchiveName, getChangeArchiveName } from "./archive/format";
import type { ArchiveSummary } from "./archive/types";
import { getInstallationId } from "./backupSettingsStore";
import { rejectOnAbort } from "./cancellation";
import { getArchiveKey, type OwnChain } from "./chains";
import type { DriveRequests } from "./DriveRequests";
import type { JobControls } from "./JobRunner";
import { packLibrary } from "./packLibrary";
import { isResumable, type PendingUpload } from "./transferStore";
import type { BackupDependencies } from "./types";

// Not in the cache, which Android evicts when a large archive makes free space low.
export const UPLOAD_DIRECTORY = "data/backupUpload";
/** With less free space, an archive that waits for its next attempt would stop the user scanning. */
const MIN_FREE_BYTES_TO_RETAIN = 100 * MEGABYTE;

/** The intact archives that a change archive builds on. */
export interface BaseChain extends OwnChain {
	baseline: string;
}

interface PackedArchive extends ArchiveSummary {
	upload: PendingUpload;
}

/** Packs one archive at a time, and keeps it on disk until Drive holds it. */
export class DriveUploader {
	/** Keeps the launch cleanup away from an archive that is being packed. */
	private readonly directoryMutex = new Mutex();

	constructor(
		private readonly dependencies: BackupDependencies,
		private readonly requests: DriveRequests,
	) {}

	/** Returns the upload that an earlier attempt left, unless its archive is gone or expired. */
	async findPendingUpload(): Promise<PendingUpload | null> {
		const { device, transfers } = this.dependencies;
		const { pendingUpload } = transfers.getState();
		if (!pendingUpload || !isResumable(pendingUpload.packedAt)) return null;
		const sizeBytes = await device.fileSystem.getFileSize(pendingUpload.path);
		return sizeBytes === pendingUpload.declaration.sizeBytes ? pendingUpload : null;
	}

	/** Packs a change archive on `base`, or without it a full one, as the new pending upload. */
	async packArchive(base: BaseChain | null, controls: JobControls): Promise<PackedArchive> {
		await this.discardPendingUpload();
		try {
			return await this.directoryMutex.runExclusive(() => this.writePendingUpload(base, controls));
		} catch (error) {
			await this.discardPendingUpload().catch(() => undefined);
			throw error;
		}
	}

	async sendArchive(
		upload: PendingUpload,
		{ signal, onProgress }: JobControls,
	): Promise<BackupSummary> {
		const totalBytes = upload.declaration.sizeBytes;
		const reportProgress = (processedBytes: number): void =>
			onProgress({ phase: "uploading", processedBytes, totalBytes });
		reportProgress(0);
		try {
			return await this.requests.uploadArchive(upload, { signal, onProgress: reportProgress });
		} catch (error) {
			const freeBytes = await this.dependencies.device.fileSystem.getFreeBytes();
			if (
				freeBytes < MIN_FREE_BYTES_TO_RETAIN ||
				hasErrorCode(error, "backup.errors.uploadDamaged")
			) {
				await this.discardPendingUpload();
			}
			throw error;
		}
	}

	/** Deletes the archive of an upload that Drive holds. */
	async releaseArchive(): Promise<void> {
		this.dependencies.transfers.setState({ pendingUpload: null });
		// The next backup or launch repeats a deletion that fails.
		await this.dependencies.device.fileSystem
			.deleteDirectory(UPLOAD_DIRECTORY)
			.catch(() => undefined);
	}

	/** Does not wait for the server, which deletes the backup if its last chunk has arrived. */
	async discardPendingUpload(): Promise<void> {
		const { index, transfers } = this.dependencies;
		const uploadId = transfers.getState().pendingUpload?.uploadId;
		await this.releaseArchive();
		if (!uploadId) return;
		// Without the server's answer Drive may hold the archive, so its record stays.
		this.requests
			.cancelUpload(uploadId)
			.then(() => index.deleteRecords([uploadId]))
			.catch(() => undefined);
	}

	cleanUpAfterLaunch(): Promise<void> {
		if (this.directoryMutex.isLocked()) return Promise.resolve();
		return this.directoryMutex.runExclusive(async () => {
			if (!(await this.findPendingUpload())) await this.releaseArchive();
		});
	}

	private async writePendingUpload(
		base: BaseChain | null,
		controls: JobControls,
	): Promise<PackedArchive> {
		const { device, index, transfers } = this.dependencies;
		const uploadId = device.createUuid();
		const path = `${UPLOAD_DIRECTORY}/${uploadId}.zip`;
		const summary = await packLibrary(this.dependencies, path, controls, {
			maxBytes: MAX_ARCHIVE_BYTES,
			isForDrive: true,
			base: base
				? {
						baseline: base.baseline,
						storedPaths: await index.listStoredPaths(base.points.map(getArchiveKey)),
					}
				: undefined,
		});
		controls.onProgress({ phase: "preparing", processedBytes: 0, totalBytes: 0 });
		const md5 = await rejectOnAbort(controls.signal, device.fileSystem.hashFile(path, "md5"));
		const declaration = this.declareArchive(summary, md5, base);
		const upload = { uploadId, path, declaration, packedAt: Date.now(), keyId: summary.keyId };
		// Recorded first, so that a list recognizes the backup when the server's answer is lost.
		await index.addRecord({ ...summary, origin: "upload", archiveKey: uploadId });
		transfers.setState({ pendingUpload: upload });
		return { ...summary, upload };
	}

	private declareArchive(
		summary: ArchiveSummary,
		md5: string,
		base: BaseChain | null,
	): ArchiveDeclaration {
		const { deviceName } = this.dependencies.device;
		const createdAt = new Date(summary.createdAt);
		return {
			name: base ? getChangeArchiveName(createdAt) : getArchiveName(createdAt),
			md5,
			sizeBytes: summary.sizeBytes,
			documentCount: summary.documentCount,
			incompleteDocumentCount: summary.omissions.length,
			isEncrypted: summary.isEncrypted,
			installationId: getInstallationId(this.dependencies),
			...(deviceName && { deviceName: truncateUtf8(deviceName, MAX_DEVICE_NAME_BYTES) }),
			...(base && { baseId: base.id, sourceCount: base.points.length + 1 }),
		};
	}
}
