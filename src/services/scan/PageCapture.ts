import type { PickedFile } from "@/device/media/types";
import type { ViewfinderHandle } from "@/device/scan/types";
import { AppError } from "@/utils/AppError";
import type { DraftRepository } from "./DraftRepository";
import { DraftSignals } from "./DraftSignals";
import { type DraftFileRole, PHOTO_CONVERSION } from "./draftFiles";
import type { PageAppender } from "./PageAppender";
import { listMissingNames, PhotoBatches } from "./PhotoBatches";
import type { AddedPages, DraftPage, ScanContext } from "./types";

/** Adds pages from the camera, the system scanner and the photo picker to drafts. */
export class PageCapture {
	readonly photoBatches: PhotoBatches;
	private readonly signals = new DraftSignals();

	constructor(
		private readonly context: ScanContext,
		private readonly drafts: DraftRepository,
		private readonly appender: PageAppender,
	) {
		this.photoBatches = new PhotoBatches(context.device.keyValueStore);
	}

	async addCameraPhoto(draftId: string, viewfinder: ViewfinderHandle): Promise<AddedPages> {
		const signal = this.signals.getSignal(draftId);
		const uri = await viewfinder.takePhoto().catch((cause) => {
			throw new AppError("scan.errors.photoFailed", "The camera returned no photo", { cause });
		});
		return this.addCapturedFiles(draftId, "photo", [uri], signal);
	}

	/** Opens the system scanner. The promise may never settle. */
	async addScannerPages(draftId: string): Promise<AddedPages> {
		const signal = this.signals.getSignal(draftId);
		const maxPageCount = this.getScannerPageLimit(draftId);
		const uris = await this.context.device.systemScanner?.scanPages(maxPageCount).catch((cause) => {
			throw new AppError("scan.errors.scannerFailed", "The system scanner failed", { cause });
		});
		return this.addCapturedFiles(draftId, "systemScanner", uris ?? [], signal);
	}

	async addPickedPhotos(draftId: string): Promise<AddedPages> {
		const { device } = this.context;
		const signal = this.signals.getSignal(draftId);
		const files = await device.pickPhotos();
		try {
			return await this.addPhotoBatch(draftId, files, signal);
		} finally {
			await device.releasePickedFiles(files);
		}
	}

	/** Moves the pages that the system scanner wrote for an earlier process into a new draft. */
	async recoverScannerPages(): Promise<void> {
		const { systemScanner, createUuid } = this.context.device;
		const draftId = createUuid();
		const signal = this.signals.getSignal(draftId);
		const uris = await systemScanner?.listOutputFiles();
		await this.addCapturedFiles(draftId, "systemScanner", uris ?? [], signal);
	}

	/** Makes each capture that has started for the draft drop its remaining sources. */
	cancelCaptures(draftId: string): void {
		this.signals.abortDraft(draftId);
	}

	cancelForReset(): void {
		this.signals.abortAllDrafts();
		this.photoBatches.deleteAllBatches();
	}

	private getScannerPageLimit(draftId: string): number | null {
		const cardSideCount = this.drafts.getDraft(draftId)?.pages.at(-1)?.isAwaitingBack ? 1 : 2;
		const limits = { page: 1, stack: null, card: cardSideCount };
		return limits[this.context.preferences.getState().scanMode];
	}

	private async addPhotoBatch(
		draftId: string,
		files: PickedFile[],
		signal: AbortSignal,
	): Promise<AddedPages> {
		const id = this.context.device.createUuid();
		const names = files.map((file, index) => file.name || `#${index + 1}`);
		const outcomes: boolean[] = [];
		const saveProgress = (): void => {
			if (signal.aborted || names.length === 0) return;
			this.photoBatches.saveBatch({
				id,
				draftId,
				names,
				outcomes: [...outcomes],
				isInterrupted: false,
			});
		};

		try {
			saveProgress();
			const result = await this.appender.appendPhotos(draftId, {
				origin: "photo",
				signal,
				uris: files.map((file) => file.uri),
				storePhoto: (uri) => this.convertPhoto(uri),
				onProcessed(_uri, outcome) {
					outcomes.push(outcome === "added");
					saveProgress();
				},
			});
			return { ...result, missingNames: listMissingNames({ names, outcomes }) };
		} finally {
			this.photoBatches.deleteBatch(id);
		}
	}

	private addCapturedFiles(
		draftId: string,
		origin: DraftPage["origin"],
		uris: string[],
		signal: AbortSignal,
	): Promise<AddedPages> {
		const { device } = this.context;
		return this.appender.appendPhotos(draftId, {
			origin,
			uris,
			signal,
			storePhoto: (uri) => this.copyPhoto(uri, origin),
			// The cleanup at the next launch handles a file that was not added or not deleted.
			onProcessed: (uri, outcome) =>
				outcome !== "failed" && device.deleteCapturedFile(uri).catch(() => undefined),
		});
	}

	private copyPhoto(uri: string, role: DraftFileRole): Promise<string> {
		return this.drafts.createFile(role, async (path) => {
			await this.context.device.fileSystem.copyExternalFile(uri, path);
			return path;
		});
	}

	/** A picked photo may be HEIC, which Skia cannot decode, or too large to render. */
	private async convertPhoto(uri: string): Promise<string> {
		const sourcePath = await this.copyPhoto(uri, "derived");
		try {
			return await this.drafts.createFile("photo", async (targetPath) => {
				await this.context.device.convertImage({ ...PHOTO_CONVERSION, sourcePath, targetPath });
				return targetPath;
			});
		} catch (cause) {
			if (cause instanceof AppError) throw cause;
			throw new AppError("scan.errors.unreadablePhoto", "Cannot convert the photo", { cause });
		} finally {
			this.drafts.deleteUnreferencedFiles([sourcePath]);
		}
	}
}
