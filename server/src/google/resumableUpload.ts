import { ApiError, hasErrorCode } from "../errors";
import { ChunkBuffer } from "./chunkBuffer";
import { type DriveClient, JSON_HEADERS, RESUME_INCOMPLETE_STATUS, readJson } from "./driveClient";
import { TransientDriveError } from "./driveErrors";
import { type DriveFile, driveFileSchema, FILE_FIELDS, type FileMetadata } from "./driveFiles";

interface Upload {
	metadata: FileMetadata;
	sizeBytes: number;
	content: AsyncIterator<Buffer>;
}

interface UploadSession {
	drive: DriveClient;
	url: string;
	sizeBytes: number;
}

interface UploadProgress {
	storedBytes: number;
	/** Present once the upload is complete. */
	file?: DriveFile;
}

async function startSession(drive: DriveClient, upload: Upload): Promise<UploadSession> {
	const { metadata, sizeBytes } = upload;
	const response = await drive.retryWithBackoff(() =>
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
	);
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
): Promise<UploadProgress> {
	const headers = { "content-range": `bytes ${byteRange}/${sizeBytes}` };
	const response = await drive.sendRequest({ method: "PUT", url, headers, body });
	if (response.statusCode !== RESUME_INCOMPLETE_STATUS) {
		return { storedBytes: sizeBytes, file: await readJson(response, driveFileSchema) };
	}
	await response.body.dump();
	const lastByteIndex = /^bytes=0-(\d+)$/.exec(String(response.headers.range))?.[1];
	return { storedBytes: lastByteIndex === undefined ? 0 : Number(lastByteIndex) + 1 };
}

/** Resolves once Drive has stored at least one byte of `chunk`. */
function sendChunk(session: UploadSession, chunk: Buffer, offset: number): Promise<UploadProgress> {
	const endOffset = offset + chunk.length;
	const hasAdvanced = ({ storedBytes }: UploadProgress) =>
		storedBytes > offset && storedBytes <= endOffset;

	return session.drive.retryWithBackoff(async (attemptNumber) => {
		if (attemptNumber > 1) {
			// Drive may have stored some or all of the failed request.
			const progress = await putRange(session, "*");
			if (hasAdvanced(progress)) return progress;
		}
		const progress = await putRange(session, `${offset}-${endOffset - 1}`, chunk);
		if (hasAdvanced(progress)) return progress;
		const message = `Drive holds ${progress.storedBytes} bytes after a chunk at offset ${offset}.`;
		throw new TransientDriveError("drive_unavailable", message);
	});
}

/** Streams `upload.content` to Drive. The file exists only once its last byte is stored. */
export async function uploadFile(drive: DriveClient, upload: Upload): Promise<DriveFile> {
	try {
		const session = await startSession(drive, upload);
		const chunks = new ChunkBuffer(upload.content, upload.sizeBytes);
		while (true) {
			const { file, storedBytes } = await sendChunk(
				session,
				await chunks.readChunk(),
				chunks.offset,
			);
			if (file) return file;
			chunks.acknowledgeBytes(storedBytes);
		}
	} catch (error) {
		if (!hasErrorCode(error, "not_found")) throw error;
		// The server keeps no earlier chunk, so only the phone can restart the upload.
		throw new ApiError("drive_unavailable", "Drive ended the upload session.", { cause: error });
	}
}
