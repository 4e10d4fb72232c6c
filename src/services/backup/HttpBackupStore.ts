import type { BackupDevice } from "@/device/backup/types";
import type { CoreDevice } from "@/device/core/types";
import { AppError, hasErrorCode } from "@/utils/AppError";
import { getApiUrl, getAuthorizationHeader, parseResponse, requireSuccess } from "./apiClient";
import {
	API_ROUTES,
	ARCHIVE_CONTENT_TYPE,
	type BackupSummary,
	getBackupPath,
	listResponseSchema,
	MAX_ARCHIVE_BYTES,
	type UploadHeaders,
	type UploadResponse,
	uploadResponseSchema,
} from "./apiContract";
import type { ArchiveUpload, BackupStore, TransferOptions } from "./BackupStore";

/** Stores archives in the user's Drive, through the backup server. */
export class HttpBackupStore implements BackupStore {
	constructor(private readonly device: BackupDevice & Pick<CoreDevice, "secretStore">) {}

	async upload(archive: ArchiveUpload, options: TransferOptions): Promise<UploadResponse> {
		// A native client would read the server's refusal only after sending the whole archive.
		if (archive.sizeBytes > MAX_ARCHIVE_BYTES) {
			const message = `sizeBytes ${archive.sizeBytes} is over MAX_ARCHIVE_BYTES`;
			throw new AppError("backup.errors.tooLarge", message);
		}
		const { url, headers } = await this.createRequest(API_ROUTES.upload);
		const archiveHeaders: UploadHeaders = {
			"x-backup-name": archive.name,
			"x-backup-size": String(archive.sizeBytes),
			"x-backup-md5": archive.md5,
			"x-backup-document-count": String(archive.documentCount),
		};
		const response = this.device.httpClient.uploadFile({
			...options,
			url,
			path: archive.path,
			headers: { ...headers, ...archiveHeaders, "content-type": ARCHIVE_CONTENT_TYPE },
		});
		return parseResponse(uploadResponseSchema, response);
	}

	async list(signal: AbortSignal): Promise<BackupSummary[]> {
		const request = await this.createRequest(`${API_ROUTES.list}?all=true`);
		const response = this.device.httpClient.sendRequest({ ...request, method: "GET", signal });
		return (await parseResponse(listResponseSchema, response)).backups;
	}

	async download(id: string, targetPath: string, options: TransferOptions): Promise<void> {
		const request = await this.createRequest(getBackupPath(id));
		await requireSuccess(
			this.device.httpClient.downloadFile({ ...request, ...options, path: targetPath }),
		);
	}

	async prune(id: string, signal: AbortSignal): Promise<void> {
		const request = await this.createRequest(getBackupPath(id));
		const response = this.device.httpClient.sendRequest({ ...request, method: "DELETE", signal });
		await requireSuccess(response).catch((error) => {
			if (!hasErrorCode(error, "backup.errors.backupNotFound")) throw error;
		});
	}

	private async createRequest(
		path: string,
	): Promise<{ url: string; headers: Record<string, string> }> {
		const token = await this.device.secretStore.getSecret("backupToken");
		if (!token) throw new AppError("backup.errors.reconnectRequired", "backupToken is missing");
		return { url: getApiUrl(this.device, path), headers: getAuthorizationHeader(token) };
	}
}
