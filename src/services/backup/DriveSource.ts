import type { Bytes, CoreDevice } from "@/device/core/types";
import { assertFreeSpace } from "@/services/library/freeSpace";
import { AppError } from "@/utils/AppError";
import { MEGABYTE } from "@/utils/limits";
import { mapConcurrently } from "@/utils/mapConcurrently";
import type { BackupSummary } from "./apiContract";
import { assertArchiveSpace } from "./archive/space";
import type { ArchiveSource, ByteRange } from "./archive/types";
import { getEnd, mergeRanges, splitRange, subtractRanges, sumLengths } from "./byteRanges";
import type { DriveRequests } from "./DriveRequests";

// Not in the cache, which Android evicts when a large download makes free space low.
export const DOWNLOAD_DIRECTORY = "data/backupDownloads";

// An interruption repeats at most the product of these two.
const BLOCK_BYTES = 2 * MEGABYTE;
const MAX_CONCURRENT_REQUESTS = 3;
/** Fewer bytes than this cost less than another request. */
const MIN_REQUEST_BYTES = 64 * 1024;
const PIECE_NAME_PATTERN = /^(\d+)-(\d+)-/;

/** A downloaded range, which lies within one block. */
interface Piece extends ByteRange {
	path: string;
}

interface SourceContext {
	device: Pick<CoreDevice, "fileSystem" | "createUuid">;
	requests: DriveRequests;
	signal: AbortSignal;
}

/** Reads an archive in Drive by range. What it downloads stays on disk for a later attempt. */
export class DriveSource implements ArchiveSource {
	readonly id: string;
	readonly sizeBytes: number;
	private readonly directory: string;
	private readonly piecesByBlock: Piece[][] = [];

	private constructor(
		private readonly context: SourceContext,
		backup: BackupSummary,
	) {
		this.id = backup.id;
		this.sizeBytes = backup.sizeBytes;
		this.directory = `${DOWNLOAD_DIRECTORY}/${backup.id}`;
	}

	static openAll(context: SourceContext, backups: BackupSummary[]): Promise<DriveSource[]> {
		return mapConcurrently(backups, async (backup) => {
			const source = new DriveSource(context, backup);
			for (const name of await context.device.fileSystem.listDirectory(source.directory)) {
				source.addPiece(name);
			}
			return source;
		});
	}

	async readRange(offset: number, length: number): Promise<Bytes> {
		if (this.findMissingRanges({ offset, length }).length > 0) {
			const paddedLength = Math.min(Math.max(length, MIN_REQUEST_BYTES), this.sizeBytes - offset);
			await this.downloadRanges(this.findMissingRanges({ offset, length: paddedLength }));
		}
		const firstPart = await this.readFromPiece(offset, length);
		if (firstPart.length === length) return firstPart;

		const bytes = new Uint8Array(length);
		bytes.set(firstPart);
		for (let position = firstPart.length; position < length;) {
			const part = await this.readFromPiece(offset + position, length - position);
			bytes.set(part, position);
			position += part.length;
		}
		return bytes;
	}

	async prefetch(ranges: ByteRange[], onProgress: (addedBytes: number) => void): Promise<void> {
		// The files of an encrypted archive share segments, so their ranges overlap.
		const distinctRanges = mergeRanges(ranges, 0);
		const missingRanges = mergeRanges(distinctRanges, MIN_REQUEST_BYTES).flatMap((range) =>
			this.findMissingRanges(range),
		);
		const requestedBytes = sumLengths(distinctRanges);
		const missingBytes = sumLengths(missingRanges);
		// The downloaded ranges and their unpacked files exist side by side.
		await assertArchiveSpace(this.context.device.fileSystem, missingBytes + requestedBytes);

		// The gaps between `ranges` are downloaded too, but the caller's total lacks them.
		let unreportedBytes = requestedBytes;
		function reportProgress(addedBytes: number): void {
			const reportedBytes = Math.min(addedBytes, unreportedBytes);
			unreportedBytes -= reportedBytes;
			onProgress(reportedBytes);
		}
		reportProgress(Math.max(0, requestedBytes - missingBytes));
		await this.downloadRanges(missingRanges, reportProgress);
	}

	private getPieces(offset: number): Piece[] {
		const blockIndex = Math.floor(offset / BLOCK_BYTES);
		this.piecesByBlock[blockIndex] ??= [];
		return this.piecesByBlock[blockIndex];
	}

	private addPiece(name: string): void {
		const match = PIECE_NAME_PATTERN.exec(name);
		if (!match) return;
		const offset = Number(match[1]);
		this.getPieces(offset).push({
			offset,
			length: Number(match[2]),
			path: `${this.directory}/${name}`,
		});
	}

	private findMissingRanges({ offset, length }: ByteRange): ByteRange[] {
		const range = { offset, length: Math.min(length, this.sizeBytes - offset) };
		return splitRange(range, BLOCK_BYTES).flatMap((part) =>
			subtractRanges(part, this.getPieces(part.offset)),
		);
	}

	/** Returns fewer than `length` bytes at the end of the piece. */
	private async readFromPiece(offset: number, length: number): Promise<Bytes> {
		if (length === 0) return new Uint8Array();
		const piece = this.getPieces(offset).find(
			(range) => range.offset <= offset && offset < getEnd(range),
		);
		const bytes =
			piece &&
			(await this.context.device.fileSystem.readRange(
				piece.path,
				offset - piece.offset,
				Math.min(length, getEnd(piece) - offset),
			));
		if (bytes?.length) return bytes;
		throw new AppError("archive.errors.storageFailed", `No downloaded file holds offset ${offset}`);
	}

	private async downloadRanges(
		ranges: ByteRange[],
		onProgress?: (addedBytes: number) => void,
	): Promise<void> {
		const { fileSystem } = this.context.device;
		await fileSystem.createDirectory(this.directory);
		try {
			await mapConcurrently(
				ranges,
				(range) => this.downloadPiece(range, onProgress),
				MAX_CONCURRENT_REQUESTS,
			);
		} catch (error) {
			// The platforms report a full disk like a broken connection.
			await assertFreeSpace(fileSystem);
			throw error;
		}
	}

	/** The file gets the name of a piece only when it is complete. */
	private async downloadPiece(
		range: ByteRange,
		onProgress?: (addedBytes: number) => void,
	): Promise<void> {
		const { device, requests, signal } = this.context;
		const name = `${range.offset}-${range.length}-${device.createUuid()}`;
		const path = `${this.directory}/partial-${name}`;
		let reportedBytes = 0;
		function reportProgress(receivedBytes: number): void {
			onProgress?.(receivedBytes - reportedBytes);
			reportedBytes = receivedBytes;
		}

		await requests.downloadRange(
			{ id: this.id, range, path },
			{ signal, onProgress: reportProgress },
		);
		const sizeBytes = await device.fileSystem.getFileSize(path);
		if (sizeBytes !== range.length) {
			throw new AppError(
				"backup.errors.serverError",
				`Received ${sizeBytes} of ${range.length} bytes`,
			);
		}
		await device.fileSystem.moveFile(path, `${this.directory}/${name}`);
		this.addPiece(name);
		reportProgress(range.length);
	}
}
