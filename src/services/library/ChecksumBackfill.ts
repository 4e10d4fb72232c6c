import { Mutex } from "async-mutex";
import type { FileSystem } from "@/device/core/types";
import { updateCrc32 } from "@/utils/updateCrc32";
import type { LibraryDatabase } from "./LibraryDatabase";
import { selectRows } from "./sql";
import type { StoredFile } from "./types";

// About 5 ms of interpreted JavaScript.
const SLICE_BYTES = 256 * 1024;

/** Awaited before each slice. It yields the thread, and may throw to stop the computation. */
type BeforeSlice = () => Promise<void>;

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

	/** Records the CRC-32 of each file that lacks one. A damaged file keeps a null value. */
	async fillMissingChecksums(beforeSlice: BeforeSlice): Promise<void> {
		const { files, directory } = await this.database.runQuery(async (connection) => ({
			files: await selectRows<StoredFile>(connection, "files", "WHERE crc32 IS NULL"),
			directory: this.database.directory,
		}));
		for (const file of files) {
			const path = `${directory}/${file.path}`;
			// A damaged file may be repaired later, and must not keep the CRC-32 of its damage.
			const sha256 = await this.fileSystem.hashFile(path, "sha256").catch(() => null);
			if (sha256 !== file.sha256) continue;
			const crc32 = await this.computeCrc32(path, file.sizeBytes, beforeSlice);
			if (crc32 !== null) await this.recordChecksums([{ ...file, crc32 }]);
		}
	}

	async recordChecksums(files: StoredFile[]): Promise<void> {
		await this.database.runInternalTransaction((connection) =>
			connection.execute(
				`UPDATE files SET crc32 = value ->> 'crc32' FROM json_each(?)
				WHERE files.path = value ->> 'path' AND sha256 = value ->> 'sha256'`,
				[JSON.stringify(files)],
			),
		);
	}

	/** Returns null when the file at the `FileSystem` path `path` is unreadable or too short. */
	async computeCrc32(
		path: string,
		sizeBytes: number,
		beforeSlice: BeforeSlice,
	): Promise<number | null> {
		let crc32 = 0;
		for (let offset = 0; offset < sizeBytes; offset += SLICE_BYTES) {
			await beforeSlice();
			const length = Math.min(SLICE_BYTES, sizeBytes - offset);
			const bytes = await this.fileSystem.readRange(path, offset, length).catch(() => null);
			if (bytes?.length !== length) return null;
			crc32 = updateCrc32(bytes, crc32);
		}
		return crc32;
	}
}
