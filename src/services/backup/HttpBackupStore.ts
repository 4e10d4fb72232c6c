import type { BackupDevice, HttpRequest, HttpResponse } from "@/device/backup/types";
import type { CoreDevice } from "@/device/core/types";
import { AppError, hasErrorCode } from "@/utils/AppError";
import { getApiUrl, getAuthorizationHeader, parseResponse, requireSuccess } from "./apiClient";
import {
	API_ROUTES,
	ARCHIVE_CONTENT_TYPE,
	type BackupFlags,
	type BackupSummary,
	getBackupPath,
	getUploadPath,
	listResponseSchema,
	UPLOAD_CHUNK_BYTES,
	type UploadProgress,
	uploadProgressSchema,
} from "./apiContract";
import type {
	ArchiveDownload,
	ArchiveUpload,
	BackupStore,
	PruneMode,
	TransferOptions,
} from "./BackupStore";

/** Stores archives in the user's Drive, through the backup server. */
export class HttpBackupStore implements BackupStore {
	constructor(
		private readonly device: BackupDevice & Pick<CoreDevice, "secretStore" | "fileSystem">,
	) {}

	async upload(archive: ArchiveUpload, options: TransferOptions): Promise<BackupSummary> {
		const path = getUploadPath(archive.uploadId);
		const response = this.sendRequest("PUT", path, options.signal, archive.declaration);
		let progress = await parseResponse(uploadProgressSchema, response);
		while (!progress.backup) {
			options.onProgress(progress.storedBytes);
			progress = await this.sendChunk(archive, progress.storedBytes, options);
		}
		return progress.backup;
	}

	async cancelUpload(uploadId: string, signal: AbortSignal): Promise<void> {
		await requireSuccess(this.sendRequest("DELETE", getUploadPath(uploadId), signal));
	}

	async list(signal: AbortSignal): Promise<BackupSummary[]> {
		const response = this.sendRequest("GET", `${API_ROUTES.list}?all=true&changes=true`, signal);
		return (await parseResponse(listResponseSchema, response)).backups;
	}

	async download({ id, range, path }: ArchiveDownload, options: TransferOptions): Promise<void> {
		const request = await this.createRequest(getBackupPath(id), {
			range: `bytes=${range.offset}-${range.offset + range.length - 1}`,
		});
		await requireSuccess(this.device.httpClient.downloadFile({ ...request, ...options, path }));
	}

	async setFlags(id: string, flags: BackupFlags, signal: AbortSignal): Promise<void> {
		await requireSuccess(this.sendRequest("PATCH", getBackupPath(id), signal, flags));
	}

	async prune(id: string, mode: PruneMode, signal: AbortSignal): Promise<void> {
		const path = `${getBackupPath(id)}?trash=${mode === "trash"}`;
		await requireSuccess(this.sendRequest("DELETE", path, signal)).catch((error) => {
			if (!hasErrorCode(error, "backup.errors.backupNotFound")) throw error;
		});
	}

	/** Only the upload of a whole file reports progress. Returns a file that holds just the chunk. */
	private async prepareChunkFile(
		{ path, declaration }: ArchiveUpload,
		offset: number,
	): Promise<string> {
		if (offset === 0 && declaration.sizeBytes <= UPLOAD_CHUNK_BYTES) return path;
		const { fileSystem } = this.device;
		const chunkPath = `${path}.chunk`;
		await fileSystem.writeFile(
			chunkPath,
			await fileSystem.readRange(path, offset, UPLOAD_CHUNK_BYTES),
		);
		return chunkPath;
	}

	private async sendChunk(
		archive: ArchiveUpload,
		offset: number,
		{ signal, onProgress }: TransferOptions,
	): Promise<UploadProgress> {
		const path = await this.prepareChunkFile(archive, offset);
		const request = await this.createRequest(
			`${getUploadPath(archive.uploadId)}?offset=${offset}`,
			{
				"content-type": ARCHIVE_CONTENT_TYPE,
			},
		);
		const response = this.device.httpClient.uploadFile({
			...request,
			path,
			signal,
			onProgress: (sentBytes) => onProgress(offset + sentBytes),
		});
		return parseResponse(uploadProgressSchema, response);
	}

	private async sendRequest(
		method: HttpRequest["method"],
		path: string,
		signal: AbortSignal,
		json?: object,
	): Promise<HttpResponse> {
		const request = await this.createRequest(path, json && { "content-type": "application/json" });
		const body = json && JSON.stringify(json);
		return this.device.httpClient.sendRequest({ ...request, method, body, signal });
	}

	private async createRequest(
		path: string,
		headers?: HttpRequest["headers"],
	): Promise<Pick<HttpRequest, "url" | "headers">> {
		const token = await this.device.secretStore.getSecret("backupToken");
		if (!token) throw new AppError("backup.errors.reconnectRequired", "backupToken is missing");
		return {
			url: getApiUrl(this.device, path),
			headers: { ...headers, ...getAuthorizationHeader(token) },
		};
	}
}
