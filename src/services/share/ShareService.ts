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
import { hasPagesOf, ShareCache } from "./ShareCache";
import type { StagedFile } from "./types";

interface GeneratedFile {
	/** The name that the recipient sees. It must be a valid file name. */
	fileName: string;
	mimeType: string;
	/** Writes the content to `path`, whose directory exists. */
	writeFile(path: string): Promise<unknown>;
}

type StageFiles = (directory: string) => Promise<StagedFile[]>;

/** Hands files to other apps through the share sheet, and deletes them afterwards. */
export class ShareService {
	private readonly cache: ShareCache;

	constructor(private readonly context: ServiceContext<CoreDevice & MediaDevice>) {
		this.cache = new ShareCache(context);
		context.library.subscribe(({ purgedDocumentIds }) => {
			this.cache.deleteCopies(new Set(purgedDocumentIds)).catch(context.reportError);
		});
	}

	shareFile({ fileName, mimeType, writeFile }: GeneratedFile): Promise<ShareOutcome> {
		async function stageFile(directory: string): Promise<StagedFile[]> {
			const path = `${directory}/${fileName}`;
			await writeFile(path);
			return [{ path, mimeType, documentIds: [] }];
		}
		return this.shareStagedFiles(stageFile, { needsOutcome: true });
	}

	/** Opens one share sheet with the files that `stageFiles` writes into a new directory. */
	async shareStagedFiles(
		stageFiles: StageFiles,
		options?: ShareSheetOptions,
	): Promise<ShareOutcome> {
		const { device } = this.context;
		const directory = await detectFullDisk(device.fileSystem, () => this.cache.createDirectory());
		try {
			const files = await detectFullDisk(device.fileSystem, () =>
				this.fillDirectory(directory, stageFiles),
			);
			const outcome = await device.openShareSheet(files, options);
			// Android also reports a dismissal for some targets that go on to read the files.
			this.cache.scheduleDeletion(directory);
			return outcome;
		} catch (error) {
			await this.cache.deleteDirectory(directory);
			throw error;
		}
	}

	cleanUpAfterLaunch(): Promise<void> {
		return this.cache.sweepStaleDirectories();
	}

	/** Leaves out the documents that are deleted for good while their files are written. */
	private async fillDirectory(directory: string, stageFiles: StageFiles): Promise<SharedFile[]> {
		const purgedIds = new Set<string>();
		const unsubscribe = this.context.library.subscribe(({ purgedDocumentIds }) => {
			for (const id of purgedDocumentIds) purgedIds.add(id);
		});
		try {
			const stagedFiles = await stageFiles(directory);
			await this.cache.writeIndex(directory, stagedFiles);
			await this.cache.deleteCopies(purgedIds);
			const files = stagedFiles.filter((file) => !hasPagesOf(file, purgedIds));
			if (files.length > 0) return files.map(({ path, mimeType }) => ({ path, mimeType }));
			throw new AppError("library.errors.documentNotFound", "All documents were deleted");
		} finally {
			unsubscribe();
		}
	}
}
