import type { CoreDevice } from "@/device/core/types";
import type { MediaDevice, PickedFile } from "@/device/media/types";
import type { ReceiveDevice, ReceivedFile } from "@/device/receive/types";
import { FILE_EXTENSIONS } from "@/services/library/mimeTypes";
import type { DocumentLocation } from "@/services/library/types";
import type { ServiceContext } from "@/services/types";
import { normalizeFileName } from "./getDefaultName";
import { ImportBatch } from "./ImportBatch";
import { INBOX_DIRECTORY, Inbox, type InboxBatch } from "./Inbox";
import type { ImportSource } from "./types";

// Android's providers label a file without a known extension as application/octet-stream.
const PICKER_MIME_TYPES = [
	...Object.keys(FILE_EXTENSIONS),
	"image/heif",
	"application/octet-stream",
];

/** Brings files from the phone's pickers and from other apps into the library, byte for byte. */
export class ImportService {
	readonly inbox: Inbox;
	private readonly batchesById = new Map<string, ImportBatch>();
	private stopReceiving: (() => void) | null = null;

	constructor(private readonly context: ServiceContext<CoreDevice & MediaDevice & ReceiveDevice>) {
		this.inbox = new Inbox(context.device.keyValueStore);
	}

	/** Resumes the copies that an earlier run did not finish, and accepts files from other apps. */
	start(): void {
		const { device, reportError } = this.context;
		for (const { id } of this.inbox.listBatches()) {
			void this.getBatch(id).copyFiles("importing.errors.interrupted");
		}
		this.stopReceiving ??= device.subscribeToReceivedFiles(
			(files) => this.receiveFiles(files),
			reportError,
		);
	}

	/** Resolves to an empty array when the user cancels. */
	pickFiles(source: ImportSource): Promise<PickedFile[]> {
		const { device } = this.context;
		return source === "photos"
			? device.pickPhotos()
			: device.pickDocuments({ mimeTypes: PICKER_MIME_TYPES, allowMultiple: true });
	}

	/** Starts copying picked `files`. The caller opens the Import screen. */
	createBatch(files: PickedFile[], origin: DocumentLocation | null = null): ImportBatch {
		const batch = this.addBatch(files, { origin, wasOpened: true });
		void batch.copyFiles("importing.errors.unreadable");
		return batch;
	}

	getBatch(id: string): ImportBatch {
		const batch = this.batchesById.get(id) ?? new ImportBatch(this.context, this.inbox, id);
		this.batchesById.set(id, batch);
		return batch;
	}

	/** Deletes the copies that an earlier run had saved or discarded when it ended. */
	async cleanUpAfterLaunch(): Promise<void> {
		const { device, library } = this.context;
		for (const { id, files } of this.inbox.listBatches()) {
			const savedDocuments = await library.queries.listDocumentsByIds(files.map((file) => file.id));
			for (const document of savedDocuments) await this.getBatch(id).removeEntry(document.id);
		}
		for (const id of await device.fileSystem.listDirectory(INBOX_DIRECTORY)) {
			if (this.inbox.listFiles(id).length === 0) await this.getBatch(id).discardFiles();
		}
	}

	/** Resolves when no import writes a file any more. */
	async stopForReset(): Promise<void> {
		this.stopReceiving?.();
		this.stopReceiving = null;
		const ids = [...this.batchesById.keys(), ...this.inbox.listBatches().map(({ id }) => id)];
		await Promise.all(ids.map((id) => this.getBatch(id).discardFiles()));
		this.batchesById.clear();
		await this.context.device.deleteReceivedFiles();
	}

	private async receiveFiles(files: ReceivedFile[]): Promise<void> {
		// The system offers a file again for as long as its copy is unfinished.
		const pendingUris = [...this.batchesById.values()].flatMap((batch) => batch.listPendingUris());
		const newFiles = files.filter(({ uri }) => !pendingUris.includes(uri));
		if (newFiles.length === 0) return;
		const batch = this.addBatch(newFiles, { origin: null, wasOpened: false });
		await batch.copyFiles("importing.errors.unreadable");
	}

	private addBatch(
		files: ReceivedFile[],
		fields: Pick<InboxBatch, "origin" | "wasOpened">,
	): ImportBatch {
		const { createUuid } = this.context.device;
		const id = createUuid();
		const inboxFiles = files.map((file) => ({
			...file,
			id: createUuid(),
			name: normalizeFileName(file.name),
			isCopied: false,
		}));
		this.inbox.addBatch({ ...fields, id, files: inboxFiles });
		return this.getBatch(id);
	}
}
