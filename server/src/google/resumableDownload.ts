import { ApiError } from "../errors";
import type { DriveClient } from "./driveClient";
import { throwConnectionError } from "./driveErrors";
import { getFilePath } from "./driveFiles";

/** Resolves once the first bytes from `offset` have arrived, so each success is progress. */
async function openRange(drive: DriveClient, id: string, offset: number) {
	const { statusCode, body } = await drive.sendRequest({
		method: "GET",
		url: getFilePath(id),
		query: { alt: "media" },
		headers: { range: `bytes=${offset}-` },
	});
	const chunks: AsyncIterator<Buffer> = body.iterator();
	const firstRead = await chunks.next().catch(throwConnectionError);
	if (firstRead.done || (offset > 0 && statusCode !== 206)) {
		await chunks.return?.();
		throw new ApiError("drive_unavailable", `Drive did not send the range at offset ${offset}.`);
	}
	return { chunks, firstRead };
}

/** Yields the file's content, and resumes at the next byte when the connection to Drive breaks. */
export async function* downloadFile(
	drive: DriveClient,
	id: string,
	sizeBytes: number,
): AsyncGenerator<Buffer> {
	let offset = 0;
	while (offset < sizeBytes) {
		const { chunks, firstRead } = await drive.retryWithBackoff(() => openRange(drive, id, offset));
		let read: IteratorResult<Buffer> | undefined = firstRead;
		try {
			while (read && !read.done) {
				offset += read.value.length;
				yield read.value;
				// A failed read ends this range, and the outer loop requests the remainder.
				read = await chunks.next().catch(() => undefined);
			}
		} finally {
			await chunks.return?.();
		}
	}
}
