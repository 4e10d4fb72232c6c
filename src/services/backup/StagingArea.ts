import { Mutex } from "async-mutex";
import type { CoreDevice } from "@/device/core/types";

// Not in the cache, which Android evicts when a large archive makes free space low.
export const STAGING_DIRECTORY = "data/backupStaging";

/** Holds the one archive that is being uploaded or restored. */
export class StagingArea {
	private readonly mutex = new Mutex();
	private isReserved = false;

	constructor(private readonly device: Pick<CoreDevice, "fileSystem" | "createUuid">) {}

	/** Deletes the previous archive and returns the path for the next one. */
	reservePath(): Promise<string> {
		const { fileSystem, createUuid } = this.device;
		this.isReserved = true;
		return this.mutex.runExclusive(async () => {
			await fileSystem.deleteDirectory(STAGING_DIRECTORY);
			await fileSystem.createDirectory(STAGING_DIRECTORY);
			return `${STAGING_DIRECTORY}/${createUuid()}.zip`;
		});
	}

	/** Deletes the archive. The next job or launch repeats a deletion that fails. */
	releasePath(): Promise<void> {
		this.isReserved = false;
		return this.deleteUnreservedFiles().catch(() => undefined);
	}

	async runWithPath<Result>(task: (archivePath: string) => Promise<Result>): Promise<Result> {
		try {
			return await task(await this.reservePath());
		} finally {
			await this.releasePath();
		}
	}

	deleteUnreservedFiles(): Promise<void> {
		return this.mutex.runExclusive(async () => {
			if (!this.isReserved) await this.device.fileSystem.deleteDirectory(STAGING_DIRECTORY);
		});
	}
}
