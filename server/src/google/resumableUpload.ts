import { ApiError, hasErrorCode, ignoreNotFound } from "../errors";
import { ChunkBuffer } from "./chunkBuffer";
import { type DriveClient, JSON_HEADERS, RESUME_INCOMPLETE_STATUS, readJson } from "./driveClient";
import { TransientDriveError } from "./driveErrors";
import { type DriveFile, driveFileSchema, FILE_FIELDS, type FileMetadata } from "./driveFiles";

export interface UploadSession {
	drive: DriveClient;
	url: string;
	sizeBytes: number;
}

export interface SessionProgress {
	storedBytes: number;
	/** Present once the upload is complete. */
	file?: DriveFile;
}

/** Drive answers 404 for an expired session, and for a folder that was deleted meanwhile. */
function throwSessionError(error: unknown): never {
	if (!hasErrorCode(error, "not_found")) throw error;
	throw new ApiError("drive_unavailable", "Drive ended the upload session.", { cause: error });
}

export async function startSession(
	drive: DriveClient,
	metadata: FileMetadata,
	sizeBytes: number,
): Promise<UploadSession> {
	const response = await drive
		.retryWithBackoff(() =>
			drive.sendRequest({
				method: "POST",
				url: "/upload/drive/v3/files",
				query: { uploadType: "resumable", fields: FILE_FIELDS },
				headers: {
					...JSON_HEADERS,
					"x-upload-content-type": metadata.mimeType,
					"x-upload-content-length": String(sizeBytes),
				},
				body: JSON.stringify(metadata),
			}),
		)
		.catch(throwSessionError);
	await response.body.dump();
	const url = response.headers.location;
	if (typeof url !== "string") throw new ApiError("drive_unavailable", "Drive sent no Location.");
	return { drive, url, sizeBytes };
}

/** A `byteRange` of `*` with no `body` asks for the progress. */
async function putRange(
	{ drive, url, sizeBytes }: UploadSession,
	byteRange: string,
	body?: Buffer,
): Promise<SessionProgress> {
	const headers = { "content-range": `bytes ${byteRange}/${sizeBytes}` };
	const response = await drive.sendRequest({ method: "PUT", url, headers, body });
	if (response.statusCode !== RESUME_INCOMPLETE_STATUS) {
		return { storedBytes: sizeBytes, file: await readJson(response, driveFileSchema) };
	}
	await response.body.dump();
	const lastByteIndex = /^bytes=0-(\d+)$/.exec(String(response.headers.range))?.[1];
	return { storedBytes: lastByteIndex === undefined ? 0 : Number(lastByteIndex) + 1 };
}

/** Returns undefined when the session has expired. */
export function queryProgress(session: UploadSession): Promise<SessionProgress | undefined> {
	return session.drive.retryWithBackoff(() => putRange(session, "*")).catch(ignoreNotFound);
}

/** Resolves once Drive has stored at least one byte of `chunk`. */
export function sendChunk(
	session: UploadSession,
	chunk: Buffer,
	offset: number,
): Promise<SessionProgress> {
	const endOffset = offset + chunk.length;
	const hasAdvanced = ({ storedBytes }: SessionProgress) =>
		storedBytes > offset && storedBytes <= endOffset;

	return session.drive
		.retryWithBackoff(async (attemptNumber) => {
			if (attemptNumber > 1) {
				// Drive may have stored some or all of the failed request.
				const progress = await putRange(session, "*");
				if (hasAdvanced(progress)) return progress;
			}
			const progress = await putRange(session, `${offset}-${endOffset - 1}`, chunk);
			if (hasAdvanced(progress)) return progress;
			const message = `Drive holds ${progress.storedBytes} bytes after a chunk at offset ${offset}.`;
			throw new TransientDriveError("drive_unavailable", message);
		})
		.catch(throwSessionError);
}

/** Streams all of `content` to Drive. The file exists only once its last byte is stored. */
export async function sendContent(
	session: UploadSession,
	content: AsyncIterator<Buffer>,
): Promise<DriveFile> {
	const chunks = new ChunkBuffer(content, session.sizeBytes);
	while (true) {
		const { file, storedBytes } = await sendChunk(session, await chunks.readChunk(), chunks.offset);
		if (file) return file;
		chunks.acknowledgeBytes(storedBytes);
	}
}
