import type { CoreDevice } from "@/device/core/types";
import type { MediaDevice, SharedFile } from "@/device/media/types";
import { detectFullDisk } from "@/services/library/freeSpace";
import type { ServiceContext } from "@/services/types";
import { ShareCache } from "./ShareCache";

interface GeneratedFile {
	/** The name that the recipient sees. It must be a valid file name. */
	fileName: string;
	mimeType: string;
	/** Writes the content to `path`, whose directory exists. */
	writeFile(path: string): Promise<unknown>;
}

/** Hands files to other apps through the share sheet. */
export class ShareService {
	private readonly cache: ShareCache;

	constructor(private readonly context: ServiceContext<CoreDevice & MediaDevice>) {
		this.cache = new ShareCache(context.device);
	}

	shareFile({ fileName, mimeType, writeFile }: GeneratedFile): Promise<void> {
		return this.stageAndShare(async (directory) => {
			const path = `${directory}/${fileName}`;
			await writeFile(path);
			return [{ path, mimeType }];
		});
	}

	cleanUpAfterLaunch(): Promise<void> {
		return this.cache.sweepEarlierRuns();
	}

	private async stageAndShare(
		writeFiles: (directory: string) => Promise<SharedFile[]>,
	): Promise<void> {
		const { device } = this.context;
		const directory = await detectFullDisk(device.fileSystem, () => this.cache.createDirectory());
		try {
			const files = await detectFullDisk(device.fileSystem, () => writeFiles(directory));
			await device.openShareSheet(files);
		} catch (error) {
			await this.cache.deleteDirectory(directory);
			throw error;
		}
		this.cache.scheduleDeletion(directory);
	}
}
