import { Mutex } from "async-mutex";
import { buf as updateCrc32 } from "crc-32";
import type { FileSystem } from "@/device/core/types";
import { sumSizes } from "@/utils/sumSizes";
import type { LibraryDatabase } from "./LibraryDatabase";
import { selectRows } from "./sql";
import type { StoredFile } from "./types";

// About 5 ms of interpreted JavaScript.
const SLICE_BYTES = 128 * 1024;

/** Awaited before each slice. It yields the thread, and may throw to stop the backfill. */
type BeforeSlice = (processedBytes: number, totalBytes: number) => Promise<void>;

/** Computes the CRC-32 values that zip entries need. Saving skips them because they are slow. */
export class ChecksumBackfill {
	private readonly idleRunMutex = new Mutex();

	constructor(
		private readonly database: LibraryDatabase,
		private readonly fileSystem: FileSystem,
		private readonly waitForIdle: () => Promise<void>,
	) {}

	/** Starts a backfill that runs in idle time. The next backfill repeats one that fails. */
	scheduleBackfill(): void {
		// At most one run waits behind the current one.
		this.idleRunMutex.cancel();
		this.idleRunMutex
			.runExclusive(async () => {
				await this.waitForIdle();
				await this.fillMissingChecksums(this.waitForIdle);
			})
			.catch(() => undefined);
	}

	/** Records the CRC-32 of each file that lacks one. An unreadable file keeps a null value. */
	async fillMissingChecksums(beforeSlice: BeforeSlice): Promise<void> {
		const { files, directory } = await this.database.runQuery(async (connection) => ({
			files: await selectRows<StoredFile>(connection, "files", "WHERE crc32 IS NULL"),
			directory: this.database.directory,
		}));
		const totalBytes = sumSizes(files);
		let processedBytes = 0;
		for (const { path, sizeBytes } of files) {
			const crc32 = await this.computeCrc32(`${directory}/${path}`, sizeBytes, (offset) =>
				beforeSlice(processedBytes + offset, totalBytes),
			);
			processedBytes += sizeBytes;
			if (crc32 === null) continue;
			await this.database.runInternalTransaction((connection) =>
				connection.execute("UPDATE files SET crc32 = ? WHERE path = ?", [crc32, path]),
			);
		}
	}

	private async computeCrc32(
		path: string,
		sizeBytes: number,
		beforeSlice: (offset: number) => Promise<void>,
	): Promise<number | null> {
		let crc32 = 0;
		for (let offset = 0; offset < sizeBytes; offset += SLICE_BYTES) {
			await beforeSlice(offset);
			const length = Math.min(SLICE_BYTES, sizeBytes - offset);
			const bytes = await this.fileSystem.readRange(path, offset, length).catch(() => null);
			if (bytes?.length !== length) return null;
			crc32 = updateCrc32(bytes, crc32);
		}
		return crc32 >>> 0;
	}
}
