import type { CoreDevice } from "@/device/core/types";
import type { MediaDevice, PickedFile } from "@/device/media/types";
import { FILE_EXTENSIONS } from "@/services/library/mimeTypes";
import type { ServiceContext } from "@/services/types";
import { ImportBatch } from "./ImportBatch";
import type { ImportSource } from "./types";

const IMPORT_DIRECTORY = "cache/import";

// Android's providers label a file without a known extension as application/octet-stream.
const PICKER_MIME_TYPES = [
	...Object.keys(FILE_EXTENSIONS),
	"image/heif",
	"application/octet-stream",
];

/** Brings files from the phone's pickers into the library, byte for byte. */
export class ImportService {
	private readonly ownBatchIds = new Set<string>();

	constructor(private readonly context: ServiceContext<CoreDevice & MediaDevice>) {}

	/** Resolves to an empty array when the user cancels. */
	pickFiles(source: ImportSource): Promise<PickedFile[]> {
		const { device } = this.context;
		return source === "photos"
			? device.pickPhotos()
			: device.pickDocuments({ mimeTypes: PICKER_MIME_TYPES, allowMultiple: true });
	}

	createBatch(files: PickedFile[]): ImportBatch {
		const batchId = this.context.device.createUuid();
		this.ownBatchIds.add(batchId);
		return new ImportBatch(this.context, `${IMPORT_DIRECTORY}/${batchId}`, files);
	}

	/** Deletes the batches that an earlier run left in the cache. */
	async cleanUpAfterLaunch(): Promise<void> {
		const { fileSystem } = this.context.device;
		for (const batchId of await fileSystem.listDirectory(IMPORT_DIRECTORY)) {
			if (this.ownBatchIds.has(batchId)) continue;
			await fileSystem.deleteDirectory(`${IMPORT_DIRECTORY}/${batchId}`);
		}
	}
}
