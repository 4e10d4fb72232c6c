import { Mutex } from "async-mutex";
import type { TextLine } from "@/device/text/types";
import { CACHE_DIRECTORIES } from "../cacheDirectories";
import { assertFreeSpace } from "../library/freeSpace";
import type { ServiceContext } from "../types";
import { PageReader, type PageReading, type ReaderDevice } from "./PageReader";
import { decodePageText } from "./pageText";
import type { PendingPage, ReadingQueue } from "./ReadingQueue";
import { raceAbort } from "./raceAbort";
import type { TextSource } from "./types";

const MAX_ATTEMPTS = 3;
const PAGE_TIMEOUT_MS = 120_000;
// About 5 MB.
const MAX_CACHED_PAGES = 1000;
const URGENT_PRIORITY = 1;

class PageTimeoutError extends Error {}

function getCacheKey(sha256: string, pageIndex: number): string {
	return `${sha256} ${pageIndex}`;
}

/** Reads one page at a time. A page that the user waits for goes ahead of the others. */
export class QueueReader {
	private readonly pageReader: PageReader;
	private readonly mutex = new Mutex();
	/** Pages of files that are not in the library yet. A discarded file leaves no text on disk. */
	private readonly cachedPages = new Map<string, PageReading>();
	private controller = new AbortController();

	constructor(
		private readonly context: ServiceContext<ReaderDevice>,
		private readonly queue: ReadingQueue,
	) {
		this.pageReader = new PageReader(context.device);
	}

	/** Makes one attempt at the next page of the files with `hashes`. False when none is left. */
	readNextPage(hashes: string[] | "all"): Promise<boolean> {
		const { signal } = this.controller;
		const readPage = async (): Promise<boolean> => {
			const page = signal.aborted ? undefined : await this.queue.findNextPage(hashes);
			if (page) await this.attemptPage(page, signal);
			else this.pageReader.closePdf();
			return page !== undefined;
		};
		return this.mutex.runExclusive(readPage, hashes === "all" ? 0 : URGENT_PRIORITY);
	}

	/** Reads a file that need not be in the library. Null after an abort. */
	readFirstPage(source: TextSource, callerSignal?: AbortSignal): Promise<TextLine[] | null> {
		const { signal } = this.controller;
		const { device, library } = this.context;
		return this.mutex.runExclusive(async () => {
			if (signal.aborted || callerSignal?.aborted) return null;
			const sha256 = await device.fileSystem.hashFile(source.path, "sha256");
			const storedLines = await library.texts.getPageLines(sha256);
			if (storedLines) return storedLines;
			const reading =
				this.cachedPages.get(getCacheKey(sha256, 0)) ??
				(await this.readWithTimeout(source, 0, signal).finally(() => this.pageReader.closePdf()));
			if (!reading) return null;
			this.cachePage(sha256, 0, reading);
			return decodePageText(reading);
		}, URGENT_PRIORITY);
	}

	/** The queue stores `reading` in place of reading that page. */
	cachePage(sha256: string, pageIndex: number, reading: PageReading): void {
		this.cachedPages.set(getCacheKey(sha256, pageIndex), reading);
		const [oldestKey] = this.cachedPages.keys();
		if (this.cachedPages.size > MAX_CACHED_PAGES) this.cachedPages.delete(oldestKey);
	}

	/** Deletes the page images that a kill left behind. */
	deleteTemporaryFiles(): Promise<void> {
		const { fileSystem } = this.context.device;
		return this.mutex.runExclusive(() => fileSystem.deleteDirectory(CACHE_DIRECTORIES.text));
	}

	/** Abandons the running and the waiting pages, and forgets the cached ones. */
	async stopReading(): Promise<void> {
		this.controller.abort();
		this.controller = new AbortController();
		await this.mutex.waitForUnlock();
		this.cachedPages.clear();
		this.pageReader.closePdf();
	}

	private async attemptPage(page: PendingPage, signal: AbortSignal): Promise<void> {
		const { library, device, reportError } = this.context;
		const { sha256, pageIndex, pageCount, attemptCount } = page;
		// The last attempt ended the process or timed out, as each later page of a PDF might.
		if (attemptCount >= MAX_ATTEMPTS) return this.failPages(page, pageCount - pageIndex);

		const cacheKey = getCacheKey(sha256, pageIndex);
		let reading = this.cachedPages.get(cacheKey) ?? null;
		this.cachedPages.delete(cacheKey);
		if (!reading) {
			// A full disk is not the page's fault, so it costs no attempt.
			await assertFreeSpace(device.fileSystem);
			await this.queue.recordAttempt(sha256);
			reading = await this.readWithTimeout(page, pageIndex, signal).catch(async (error) => {
				this.pageReader.closePdf();
				if (attemptCount + 1 < MAX_ATTEMPTS) return null;
				reportError(error);
				if (!(error instanceof PageTimeoutError)) await this.failPages(page, 1);
				return null;
			});
		}
		if (reading?.pageCount === 0) {
			await this.queue.skipRemainingPages(sha256);
			library.texts.notifyListeners();
		} else if (reading) {
			await library.texts.appendPages([{ ...reading, sha256, pageIndex }]);
		}
	}

	/** Stores `count` pages without text, starting with `page`. */
	private failPages({ sha256, pageIndex, pageCount }: PendingPage, count: number): Promise<void> {
		const failedPage = { sha256, pageCount, text: "", boxes: "", hasFailed: true };
		return this.context.library.texts.appendPages(
			Array.from({ length: count }, (_, offset) => ({
				...failedPage,
				pageIndex: pageIndex + offset,
			})),
		);
	}

	/** Resolves to null when `signal` aborts. */
	private readWithTimeout(
		source: TextSource,
		pageIndex: number,
		signal: AbortSignal,
	): Promise<PageReading | null> {
		let timer: ReturnType<typeof setTimeout>;
		const timeout = new Promise<never>((_resolve, reject) => {
			timer = setTimeout(
				() => reject(new PageTimeoutError("PAGE_TIMEOUT_MS elapsed")),
				PAGE_TIMEOUT_MS,
			);
		});
		const reading = Promise.race([this.pageReader.readPage(source, pageIndex), timeout]);
		return raceAbort(reading, signal).finally(() => clearTimeout(timer));
	}
}
