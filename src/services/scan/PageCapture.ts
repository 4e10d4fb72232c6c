import type { Mutex } from "async-mutex";
import type { ViewfinderHandle } from "@/device/scan/types";
import { AppError } from "@/utils/AppError";
import type { DraftRepository } from "./DraftRepository";
import type { DraftFileRole } from "./draftFiles";
import { createDraft, createPage, IDENTITY_EDIT, isDraftFull } from "./draftPages";
import type { AddedPages, DraftPage, ScanContext } from "./types";

/** Keeps a 12 MP photo at its size, and bounds the memory that rendering a larger one needs. */
const PICKED_PHOTO_CONVERSION = { maxSide: 4096, quality: 0.92 };

type ProgressListener = (fraction: number) => void;

interface PageSources {
	origin: DraftPage["origin"];
	uris: string[];
	/** Aborted by a reset that started after the capture did. */
	resetSignal: AbortSignal;
	/** Copies the image at `uri` into a draft file, and returns the path of that file. */
	storePhoto(uri: string): Promise<string>;
	/** Called when a draft holds the page of `uris[index]`, or a reset has dropped it. */
	onConsumed(index: number): unknown;
}

/** Adds pages from the camera, the system scanner and the photo picker to drafts. */
export class PageCapture {
	private resetController = new AbortController();

	constructor(
		private readonly context: ScanContext,
		private readonly drafts: DraftRepository,
		private readonly draftMutex: Mutex,
	) {}

	async addCameraPhoto(draftId: string, viewfinder: ViewfinderHandle): Promise<AddedPages> {
		const { signal } = this.resetController;
		const uri = await viewfinder.takePhoto().catch((cause) => {
			throw new AppError("scan.errors.photoFailed", "The camera returned no photo", { cause });
		});
		return this.addCapturedFiles(draftId, "photo", [uri], signal);
	}

	/** Opens the system scanner. The promise may never settle. */
	async addScannerPages(draftId: string): Promise<AddedPages> {
		const { signal } = this.resetController;
		const uris = await this.context.device.systemScanner?.scanPages().catch((cause) => {
			throw new AppError("scan.errors.scannerFailed", "The system scanner failed", { cause });
		});
		return this.addCapturedFiles(draftId, "systemScanner", uris ?? [], signal);
	}

	async addPickedPhotos(draftId: string, onProgress?: ProgressListener): Promise<AddedPages> {
		const { device } = this.context;
		const { signal } = this.resetController;
		const files = await device.pickPhotos();
		onProgress?.(0);
		try {
			return await this.addPages(draftId, {
				origin: "photo",
				resetSignal: signal,
				uris: files.map((file) => file.uri),
				storePhoto: (uri) => this.convertPhoto(uri),
				onConsumed: (index) => onProgress?.((index + 1) / files.length),
			});
		} finally {
			await device.releasePickedFiles(files);
		}
	}

	/** Moves the pages that the system scanner wrote for an earlier process into a new draft. */
	async recoverScannerPages(): Promise<void> {
		const { systemScanner, createUuid } = this.context.device;
		const { signal } = this.resetController;
		const uris = await systemScanner?.listOutputFiles();
		await this.addCapturedFiles(createUuid(), "systemScanner", uris ?? [], signal);
	}

	/** Makes each capture that has started drop its remaining sources, whenever they arrive. */
	cancelForReset(): void {
		this.resetController.abort();
		this.resetController = new AbortController();
	}

	private addCapturedFiles(
		draftId: string,
		origin: DraftPage["origin"],
		uris: string[],
		resetSignal: AbortSignal,
	): Promise<AddedPages> {
		const { device } = this.context;
		return this.addPages(draftId, {
			origin,
			uris,
			resetSignal,
			storePhoto: (uri) => this.copyPhoto(uri, origin),
			// The cleanup at the next launch handles a file whose deletion fails.
			onConsumed: (index) => device.deleteCapturedFile(uris[index]).catch(() => undefined),
		});
	}

	private addPages(draftId: string, sources: PageSources): Promise<AddedPages> {
		const { device, preferences } = this.context;
		const { origin, uris, resetSignal, storePhoto, onConsumed } = sources;
		return this.draftMutex.runExclusive(async () => {
			const result: AddedPages = { pageIds: [], overflowCount: 0, errors: [] };
			const edit = { ...IDENTITY_EDIT, look: preferences.getState().pageLook };
			let targetId = draftId;
			for (const [index, uri] of uris.entries()) {
				if (resetSignal.aborted) {
					await onConsumed(index);
					continue;
				}
				try {
					const photoPath = await storePhoto(uri);
					const page = createPage({ id: device.createUuid(), origin, photoPath, edit });
					targetId = this.appendPage(targetId, page);
					if (targetId === draftId) result.pageIds.push(page.id);
					else result.overflowCount++;
					await onConsumed(index);
				} catch (error) {
					result.errors.push(error);
				}
			}
			return result;
		});
	}

	/**
	 * Appends `page` to the draft, or to a new one if that draft is full, saved or discarded. Returns
	 * the id of the draft that received it.
	 */
	private appendPage(draftId: string, page: DraftPage): string {
		const draft = this.drafts.getDraft(draftId);
		if (draft && !isDraftFull(draft)) {
			this.drafts.changePages(draftId, (pages) => [...pages, page]);
			return draftId;
		}
		const nextDraft = createDraft(this.context.device.createUuid(), draft?.location ?? null);
		this.drafts.addDraft({ ...nextDraft, hasChanges: true, pages: [page] });
		return nextDraft.id;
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
				const conversion = { ...PICKED_PHOTO_CONVERSION, sourcePath, targetPath };
				await this.context.device.convertImage(conversion);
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
