import type { CoreDevice } from "@/device/core/types";
import type { MediaDevice } from "@/device/media/types";
import { CACHE_DIRECTORIES } from "@/services/cacheDirectories";
import type { ServiceContext } from "@/services/types";
import type { StagedFile } from "./types";

/** No shared file has this extension. */
const INDEX_FILE_NAME = "documents.json";

/** No platform reports when the recipient has read a file, so each share stays for this long. */
export const SHARE_RETENTION_MS = 10 * 60_000;

export function hasPagesOf(file: StagedFile, documentIds: Set<string>): boolean {
	return file.documentIds.some((id) => documentIds.has(id));
}

/** The temporary files of shares: one directory for each, named `<timestamp>_<uuid>`. */
export class ShareCache {
	private readonly ownDirectories = new Set<string>();

	constructor(private readonly context: ServiceContext<CoreDevice & MediaDevice>) {}

	async createDirectory(): Promise<string> {
		const { fileSystem, createUuid } = this.context.device;
		const directory = `${CACHE_DIRECTORIES.share}/${Date.now()}_${createUuid()}`;
		this.ownDirectories.add(directory);
		await fileSystem.createDirectory(directory);
		return directory;
	}

	/** Records the documents of `files` on disk, because the files can outlive the process. */
	async writeIndex(directory: string, files: StagedFile[]): Promise<void> {
		if (files.every(({ documentIds }) => documentIds.length === 0)) return;
		const bytes = new TextEncoder().encode(JSON.stringify(files));
		await this.context.device.fileSystem.writeFile(`${directory}/${INDEX_FILE_NAME}`, bytes);
	}

	/** Does not reject: `sweepStaleDirectories` repeats a failed deletion. */
	deleteDirectory(directory: string): Promise<void> {
		return this.context.device.fileSystem.deleteDirectory(directory).catch(() => undefined);
	}

	scheduleDeletion(directory: string, delayMs = SHARE_RETENTION_MS): void {
		this.context.device.startTimer(() => void this.deleteDirectory(directory), delayMs);
	}

	/** Deletes each file that has pages of one of the documents. */
	async deleteCopies(documentIds: Set<string>): Promise<void> {
		if (documentIds.size === 0) return;
		for (const directory of await this.listDirectories()) {
			for (const file of await this.readIndex(directory)) {
				if (!hasPagesOf(file, documentIds)) continue;
				await this.context.device.fileSystem.deleteFile(file.path);
			}
		}
	}

	/** Deletes the directories of earlier runs, each at the end of its retention. */
	async sweepStaleDirectories(): Promise<void> {
		for (const directory of await this.listDirectories()) {
			if (this.ownDirectories.has(directory)) continue;
			const createdAt = Number.parseInt(directory.slice(directory.lastIndexOf("/") + 1), 10);
			// The age would be negative after the clock was set backwards.
			const ageMs = Math.max(0, Date.now() - createdAt);
			if (ageMs < SHARE_RETENTION_MS) this.scheduleDeletion(directory, SHARE_RETENTION_MS - ageMs);
			else await this.deleteDirectory(directory);
		}
	}

	private async listDirectories(): Promise<string[]> {
		const names = await this.context.device.fileSystem.listDirectory(CACHE_DIRECTORIES.share);
		return names.map((name) => `${CACHE_DIRECTORIES.share}/${name}`);
	}

	/** A share of no document, and one that is still being written, has no index. */
	private readIndex(directory: string): Promise<StagedFile[]> {
		return this.context.device.fileSystem
			.readFile(`${directory}/${INDEX_FILE_NAME}`)
			.then((bytes) => JSON.parse(new TextDecoder().decode(bytes)))
			.catch(() => []);
	}
}
