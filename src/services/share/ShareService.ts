import { Mutex } from "async-mutex";
import type { CoreDevice } from "@/device/core/types";
import type {
	MediaDevice,
	SharedFile,
	ShareOutcome,
	ShareSheetOptions,
} from "@/device/media/types";
import { detectFullDisk } from "@/services/library/freeSpace";
import type { ServiceContext } from "@/services/types";
import { AppError } from "@/utils/AppError";
import { DocumentStager } from "./DocumentStager";
import { ShareCache } from "./ShareCache";

// Android passes the URIs of a share in one transaction, whose size is limited to about 1 MB.
export const MAX_SHARED_DOCUMENT_COUNT = 500;

interface ShareCallbacks {
	/** Called before each document is prepared. */
	onProgress?(preparedCount: number): void;
	/** The share sheet opens when this has resolved. */
	onPrepared?(): Promise<void>;
}

interface GeneratedFile {
	/** The name that the recipient sees. It must be a valid file name. */
	fileName: string;
	mimeType: string;
	/** Writes the content to `path`, whose directory exists. */
	writeFile(path: string): Promise<unknown>;
}

function assertNotReset(resetSignal: AbortSignal): void {
	if (resetSignal.aborted) throw new Error("A reset started during the share");
}

/** Hands files to other apps through the share sheet. */
export class ShareService {
	private readonly cache: ShareCache;
	private readonly stagingMutex = new Mutex();
	private resetController = new AbortController();

	constructor(private readonly context: ServiceContext<CoreDevice & MediaDevice>) {
		this.cache = new ShareCache(context.device);
	}

	/**
	 * Opens one share sheet with a file for each intact document. Afterwards, rejects with an
	 * `AppError` when a document was left out because it is damaged.
	 */
	async shareDocuments(documentIds: string[], callbacks: ShareCallbacks = {}): Promise<void> {
		if (documentIds.length > MAX_SHARED_DOCUMENT_COUNT) {
			throw new AppError(
				"sharing.errors.tooMany",
				`${documentIds.length} documentIds exceed MAX_SHARED_DOCUMENT_COUNT`,
				{ values: { maxCount: MAX_SHARED_DOCUMENT_COUNT } },
			);
		}
		const stager = new DocumentStager(this.context);
		const { files } = this.context.library;
		const resetSignal = this.resetController.signal;

		async function stageDocuments(directory: string): Promise<void> {
			for (const [index, documentId] of documentIds.entries()) {
				callbacks.onProgress?.(index);
				await stager.stageDocument(documentId, directory);
				assertNotReset(resetSignal);
			}
		}

		await this.shareStagedFiles(async (directory) => {
			await this.stagingMutex.runExclusive(() =>
				files.runWithLease(() => stageDocuments(directory)),
			);
			if (stager.files.length === 0) {
				stager.assertNoneDamaged();
				throw new AppError("library.errors.documentNotFound", "None of documentIds exists");
			}
			await callbacks.onPrepared?.();
			return stager.files;
		});
		// The error names a document, which must not show after a reset.
		if (!resetSignal.aborted) stager.assertNoneDamaged();
	}

	shareFile({ fileName, mimeType, writeFile }: GeneratedFile): Promise<ShareOutcome> {
		return this.shareStagedFiles(
			async (directory) => {
				const path = `${directory}/${fileName}`;
				await writeFile(path);
				return [{ path, mimeType }];
			},
			{ needsOutcome: true },
		);
	}

	cleanUpAfterLaunch(): Promise<void> {
		return this.cache.sweepStaleDirectories();
	}

	/** Resolves when no share reads a document or writes a file any more. */
	stopForReset(): Promise<void> {
		this.resetController.abort();
		this.resetController = new AbortController();
		return this.stagingMutex.waitForUnlock();
	}

	private async shareStagedFiles(
		writeFiles: (directory: string) => Promise<SharedFile[]>,
		options?: ShareSheetOptions,
	): Promise<ShareOutcome> {
		const { device } = this.context;
		const directory = await detectFullDisk(device.fileSystem, () => this.cache.createDirectory());
		try {
			const files = await detectFullDisk(device.fileSystem, () => writeFiles(directory));
			const outcome = await device.openShareSheet(files, options);
			this.cache.scheduleDeletion(directory);
			return outcome;
		} catch (error) {
			await this.cache.deleteDirectory(directory);
			throw error;
		}
	}
}
