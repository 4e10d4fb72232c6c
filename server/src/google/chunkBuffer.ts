import { UPLOAD_CHUNK_BYTES } from "@/services/backup/apiContract";
import { ApiError } from "../errors";

/** Reads a source of known length in chunks, and keeps each byte until Drive has acknowledged it. */
export class ChunkBuffer {
	/** The position in the source of the first byte that is not acknowledged. */
	offset = 0;
	private readonly buffer: Buffer;
	private bufferedBytes = 0;
	/** The part of the source's last read that did not fit in `buffer`. */
	private overflow: Buffer = Buffer.alloc(0);

	constructor(
		private readonly source: AsyncIterator<Buffer>,
		private readonly totalBytes: number,
	) {
		this.buffer = Buffer.allocUnsafe(Math.min(UPLOAD_CHUNK_BYTES, totalBytes));
	}

	/**
	 * Returns the chunk at `offset`, valid until `acknowledgeBytes`. The last chunk is returned only
	 * after the source has ended at `totalBytes`, so an upload of another length never completes.
	 */
	async readChunk(): Promise<Buffer> {
		const chunk = this.buffer.subarray(0, this.totalBytes - this.offset);
		while (this.bufferedBytes < chunk.length) {
			if (!(await this.fillOverflow())) {
				throw new ApiError("archive_mismatch", `The body is under ${this.totalBytes} bytes.`);
			}
			const copiedBytes = this.overflow.copy(chunk, this.bufferedBytes);
			this.bufferedBytes += copiedBytes;
			this.overflow = this.overflow.subarray(copiedBytes);
		}
		const isLastChunk = this.offset + chunk.length === this.totalBytes;
		if (isLastChunk && (await this.fillOverflow())) {
			throw new ApiError("archive_mismatch", `The body is over ${this.totalBytes} bytes.`);
		}
		return chunk;
	}

	/** Discards the bytes before `nextOffset`, which lies within the last chunk or at its end. */
	acknowledgeBytes(nextOffset: number): void {
		const byteCount = nextOffset - this.offset;
		this.buffer.copyWithin(0, byteCount, this.bufferedBytes);
		this.bufferedBytes -= byteCount;
		this.offset = nextOffset;
	}

	/** Returns false when the source has no more bytes. */
	private async fillOverflow(): Promise<boolean> {
		if (this.overflow.length > 0) return true;
		const { done, value } = await this.source.next().catch(() => {
			throw new ApiError("archive_mismatch", "The connection closed before the end of the body.");
		});
		if (!done) this.overflow = value;
		return !done;
	}
}
