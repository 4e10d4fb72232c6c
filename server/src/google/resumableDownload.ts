import { ApiError } from "../errors";
import type { DriveClient } from "./driveClient";
import { throwConnectionError } from "./driveErrors";
import { getFilePath } from "./driveFiles";

/** Resolves once the first bytes from `offset` have arrived, so each success is progress. */
async function openRange(drive: DriveClient, id: string, offset: number, endOffset: number) {
	const { statusCode, headers, body } = await drive.sendRequest({
		method: "GET",
		url: getFilePath(id),
		query: { alt: "media" },
		headers: { range: `bytes=${offset}-${endOffset - 1}` },
	});
	const chunks: AsyncIterator<Buffer> = body.iterator();
	const firstRead = await chunks.next().catch(throwConnectionError);
	// A range that covers the whole file may be answered with 200.
	const isRequestedRange =
		statusCode === 206 || (offset === 0 && Number(headers["content-length"]) === endOffset);
	if (firstRead.done || !isRequestedRange) {
		await chunks.return?.();
		throw new ApiError("drive_unavailable", `Drive did not send the range at offset ${offset}.`);
	}
	return { chunks, firstRead };
}

/** Yields the bytes before `endOffset`, and resumes when the connection to Drive breaks. */
export async function* downloadFile(
	drive: DriveClient,
	id: string,
	startOffset: number,
	endOffset: number,
): AsyncGenerator<Buffer> {
	let offset = startOffset;
	while (offset < endOffset) {
		const { chunks, firstRead } = await drive.retryWithBackoff(() =>
			openRange(drive, id, offset, endOffset),
		);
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
