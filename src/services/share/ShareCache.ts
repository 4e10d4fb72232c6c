import type { CoreDevice } from "@/device/core/types";
import type { MediaDevice } from "@/device/media/types";

const SHARE_DIRECTORY = "cache/share";

/** No platform reports when the recipient has read a file, so each share stays for this long. */
export const SHARE_RETENTION_MS = 10 * 60_000;

/** The temporary files of shares: one directory for each, named `<timestamp>_<uuid>`. */
export class ShareCache {
	private readonly ownDirectories = new Set<string>();

	constructor(private readonly device: CoreDevice & MediaDevice) {}

	async createDirectory(): Promise<string> {
		const directory = `${SHARE_DIRECTORY}/${Date.now()}_${this.device.createUuid()}`;
		this.ownDirectories.add(directory);
		await this.device.fileSystem.createDirectory(directory);
		return directory;
	}

	/** Does not reject: `sweepStaleDirectories` repeats a failed deletion. */
	deleteDirectory(directory: string): Promise<void> {
		return this.device.fileSystem.deleteDirectory(directory).catch(() => undefined);
	}

	scheduleDeletion(directory: string, delayMs = SHARE_RETENTION_MS): void {
		this.device.startTimer(() => void this.deleteDirectory(directory), delayMs);
	}

	/** Deletes the directories of earlier runs, each at the end of its retention. */
	async sweepStaleDirectories(): Promise<void> {
		for (const name of await this.device.fileSystem.listDirectory(SHARE_DIRECTORY)) {
			const directory = `${SHARE_DIRECTORY}/${name}`;
			if (this.ownDirectories.has(directory)) continue;
			// The age would be negative after the clock was set backwards.
			const ageMs = Math.max(0, Date.now() - Number.parseInt(name, 10));
			if (ageMs < SHARE_RETENTION_MS) this.scheduleDeletion(directory, SHARE_RETENTION_MS - ageMs);
			else await this.deleteDirectory(directory);
		}
	}
}
