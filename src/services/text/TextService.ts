import { Mutex } from "async-mutex";
import type { CoreDevice } from "@/device/core/types";
import type { TextLine } from "@/device/text/types";
import { AppError } from "@/utils/AppError";
import type { LibraryChange } from "../library/changes";
import type { LockService } from "../lock/LockService";
import type { ServiceContext } from "../types";
import { BackgroundReading, type SchedulingDevice } from "./BackgroundReading";
import { deleteAllTexts, deleteUnusedTexts } from "./deleteTexts";
import type { ReaderDevice } from "./PageReader";
import { QueueReader } from "./QueueReader";
import { ReadingQueue } from "./ReadingQueue";
import { raceAbort } from "./raceAbort";
import { createTextSettingsStore, type TextSettingsStore } from "./textSettingsStore";
import type { Suggestion, TextSource } from "./types";

type TextContext = ServiceContext<
	ReaderDevice & SchedulingDevice & Pick<CoreDevice, "keyValueStore">
>;

export interface ReadOptions {
	signal?: AbortSignal;
	/** Counts only the pages that were unread. Not called when there are none. */
	onProgress?(readCount: number, totalCount: number): void;
}

/** Keeps the stored text in step with the library: reads new pages and deletes unused text. */
export class TextService {
	readonly settings: TextSettingsStore;
	readonly queue: ReadingQueue;
	readonly background: BackgroundReading;
	private readonly reader: QueueReader;
	private readonly deletionMutex = new Mutex();
	/** Null until the library has opened, and during a reset. */
	private controller: AbortController | null = null;

	constructor(
		private readonly context: TextContext,
		lock: Pick<LockService, "state">,
	) {
		const { device, library } = context;
		this.settings = createTextSettingsStore(device.keyValueStore);
		this.queue = new ReadingQueue(library.database);
		this.reader = new QueueReader(context, this.queue);
		library.texts.acceptsText = this.isEnabled();
		library.subscribe((change) => this.handleLibraryChange(change));
		this.background = new BackgroundReading(device, lock.state, () => this.readNextPage("all"));
	}

	start(): void {
		this.controller ??= new AbortController();
	}

	async cleanUpAfterLaunch(): Promise<void> {
		this.scheduleDeletion();
		this.scheduleDocuments("all");
		this.reader.deleteTemporaryFiles().catch(this.context.reportError);
	}

	async stopForReset(): Promise<void> {
		this.controller?.abort();
		this.controller = null;
		await this.reader.stopReading();
		await this.waitForBackgroundWork();
		this.applySetting(true);
	}

	/** Switching reading off deletes all text. */
	async setEnabled(isEnabled: boolean): Promise<void> {
		this.applySetting(isEnabled);
		if (isEnabled) return this.scheduleDocuments("all");
		const { library } = this.context;
		await this.reader.stopReading();
		await deleteAllTexts(library.database);
		// Reading may have been switched on again meanwhile.
		this.scheduleDocuments("all");
		library.texts.notifyListeners();
	}

	/**
	 * Reads the unread pages of the library files with `hashes` now. Resolves at once when `signal`
	 * aborts, and leaves a page without text when it cannot be read.
	 */
	async readFiles(hashes: string[], options: ReadOptions = {}): Promise<void> {
		if (!this.isEnabled()) return;
		const reading = this.readQueuedFiles(hashes, options);
		await raceAbort(reading, options.signal).catch((error) => this.reportFailure(error));
	}

	async readDocument(documentId: string, options?: ReadOptions): Promise<void> {
		const files = await this.context.library.queries.listStoredFiles(documentId);
		await this.readFiles(
			files.map(({ sha256 }) => sha256),
			options,
		);
	}

	/** Reads a file that need not be in the library. Null when switched off or aborted. */
	async readFirstPage(source: TextSource, signal?: AbortSignal): Promise<TextLine[] | null> {
		return this.isEnabled() ? raceAbort(this.reader.readFirstPage(source, signal), signal) : null;
	}

	/** Null when the first page is not read, or gives no clear answer. */
	async suggestDetails(source: TextSource, signal?: AbortSignal): Promise<Suggestion | null> {
		const { device, library } = this.context;
		const lines = await this.readFirstPage(source, signal);
		if (!lines) return null;
		const { createSuggestion } = await import("./suggestions/createSuggestion");
		return createSuggestion(library, lines, device.getRegionCode());
	}

	/** Page i of the file with `targetSha256`, which is about to be saved, is `sources[i]`. */
	async reusePageTexts(
		targetSha256: string,
		sources: ({ sha256: string; pageIndex: number } | null)[],
	): Promise<void> {
		const { texts } = this.context.library;
		for (const [pageIndex, source] of sources.entries()) {
			const page = source && (await texts.getPageText(source.sha256, source.pageIndex));
			if (!page?.text) continue;
			const reading = { ...page, pageCount: sources.length };
			this.reader.cachePage(targetSha256, pageIndex, reading);
		}
	}

	/** Resolves when the scheduled deletions have ended and the queue is empty or paused. */
	async waitForBackgroundWork(): Promise<void> {
		await this.deletionMutex.waitForUnlock();
		await this.background.waitForReading();
	}

	private isEnabled(): boolean {
		return this.settings.getState().isEnabled;
	}

	private applySetting(isEnabled: boolean): void {
		this.settings.setState({ isEnabled });
		this.context.library.texts.acceptsText = isEnabled;
	}

	private async readQueuedFiles(
		hashes: string[],
		{ signal, onProgress }: ReadOptions,
	): Promise<void> {
		// The whole library is queued only some time after the launch.
		await this.queue.enqueueFiles("sha256", hashes);
		let progress = await this.queue.getProgress(hashes);
		const initialCount = progress.readCount;
		while (progress.readCount < progress.totalCount && !signal?.aborted) {
			onProgress?.(progress.readCount - initialCount, progress.totalCount - initialCount);
			if (!(await this.readNextPage(hashes))) return;
			progress = await this.queue.getProgress(hashes);
		}
	}

	private handleLibraryChange({ resources, documentIds }: LibraryChange): void {
		if (resources.includes("pages")) this.scheduleDocuments(documentIds);
		if (resources.includes("files")) this.scheduleDeletion();
	}

	private scheduleDocuments(documentIds: string[] | "all"): void {
		if (!this.controller || !this.isEnabled()) return;
		// The database runs tasks in order, so each later query of the queue finds these files.
		this.queue
			.enqueueFiles("documents.id", documentIds)
			.catch((error) => this.reportFailure(error));
		this.background.scheduleReading();
	}

	private scheduleDeletion(): void {
		if (!this.controller) return;
		const { signal } = this.controller;
		const { database, texts } = this.context.library;
		this.deletionMutex
			.runExclusive(async () => {
				if (this.isEnabled()) await deleteUnusedTexts(database, signal);
				else await deleteAllTexts(database);
				texts.notifyListeners();
			})
			.catch((error) => this.reportFailure(error));
	}

	private async readNextPage(hashes: string[] | "all"): Promise<boolean> {
		if (!this.controller || !this.isEnabled()) return false;
		return this.reader.readNextPage(hashes).catch((error) => {
			this.reportFailure(error);
			return false;
		});
	}

	/** An `AppError` here is a full disk or a closed library. The next launch repeats the work. */
	private reportFailure(error: unknown): void {
		if (!(error instanceof AppError)) this.context.reportError(error);
	}
}
