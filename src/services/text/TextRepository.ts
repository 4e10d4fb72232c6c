import type { SqlConnection } from "@/device/core/types";
import type { TextLine } from "@/device/text/types";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";
import type { LibraryDatabase } from "../library/LibraryDatabase";
import { JSON_VALUES, selectValues } from "../library/sql";
import { decodePageText } from "./pageText";
import { getIndexColumns } from "./search/terms";
import type { FileText, PageText } from "./types";

// Bounds the time for which one transaction keeps the screens' queries waiting.
const PAGES_PER_TRANSACTION = 50;
// About 20 ms of interpreted JavaScript.
const PAGES_PER_TASK = 8;

/** One page of the file that has the hash `sha256` and `pageCount` pages. */
export interface FilePage extends PageText {
	sha256: string;
	pageIndex: number;
	pageCount: number;
	/** The page was given up on, and has no words. */
	hasFailed?: boolean;
}

type IndexedPage = FilePage & ReturnType<typeof getIndexColumns>;

/** Does nothing unless `page` is the next unread page of a queued file. */
async function appendPage(connection: SqlConnection, page: IndexedPage): Promise<void> {
	const { sha256, pageIndex } = page;
	const updatedRows = await connection.execute(
		`UPDATE textFiles SET pageCount = ?, readPageCount = readPageCount + 1, attemptCount = 0,
			failedPageCount = failedPageCount + ?
		WHERE sha256 = ? AND readPageCount = ? RETURNING sha256`,
		[page.pageCount, page.hasFailed ? 1 : 0, sha256, pageIndex],
	);
	if (updatedRows.length === 0) return;
	await connection.execute("INSERT INTO textPages VALUES (NULL, ?, ?)", [sha256, pageIndex]);
	await connection.execute("INSERT INTO textContents VALUES (last_insert_rowid(), ?, ?, ?, ?)", [
		page.text,
		page.headingTerms,
		page.terms,
		page.boxes,
	]);
}

/** Stores the text of page files by their SHA-256. Text is derived, so it changes no revision. */
export class TextRepository {
	/** False while the user has reading switched off. */
	acceptsText = true;
	private readonly listeners = new Set<() => void>();

	constructor(private readonly database: LibraryDatabase) {}

	/** Calls `listener` after text was added or deleted. Returns the unsubscribe function. */
	subscribe(listener: () => void): () => void {
		this.listeners.add(listener);
		return () => this.listeners.delete(listener);
	}

	notifyListeners(): void {
		for (const listener of this.listeners) listener();
	}

	/** Returns null for a page that has not been read. */
	async getPageLines(sha256: string, pageIndex = 0): Promise<TextLine[] | null> {
		const page = await this.getPageText(sha256, pageIndex);
		return page && decodePageText(page);
	}

	async getPageText(sha256: string, pageIndex: number): Promise<PageText | null> {
		const [page] = await this.database.runQuery((connection) =>
			connection.execute<PageText>(
				`SELECT text, boxes FROM textPages JOIN textContents USING (id)
				WHERE sha256 = ? AND pageIndex = ?`,
				[sha256, pageIndex],
			),
		);
		return page ?? null;
	}

	/** Returns the hashes of the files whose pages have all been read. */
	listHashes(): Promise<string[]> {
		const source = `textFiles
			WHERE readPageCount >= pageCount AND readPageCount > failedPageCount`;
		return this.database.runQuery((connection) => selectValues(connection, "sha256", source));
	}

	/** Omits each hash that `listHashes` does not return. */
	exportTexts(hashes: string[]): Promise<FileText[]> {
		return this.database.runQuery((connection) =>
			selectValues(
				connection,
				`json_object('sha256', sha256, 'pages',
					json_group_array(json_object('text', text, 'boxes', boxes) ORDER BY pageIndex))`,
				`textFiles JOIN textPages USING (sha256) JOIN textContents USING (id)
				WHERE sha256 IN ${JSON_VALUES}
					AND readPageCount >= pageCount AND readPageCount > failedPageCount
				GROUP BY sha256`,
				[JSON.stringify(hashes)],
			),
		);
	}

	/** Ignores the pages that are already read, and each hash that no file of the library has. */
	async importTexts(texts: FileText[]): Promise<void> {
		if (!this.acceptsText) return;
		await this.database.runInternalTransaction((connection) =>
			connection.execute(
				`INSERT OR IGNORE INTO textFiles (sha256, priority, pageCount)
				SELECT sha256, 0, 1 FROM files WHERE sha256 IN ${JSON_VALUES}`,
				[JSON.stringify(texts.map((text) => text.sha256))],
			),
		);
		await this.appendPages(
			texts.flatMap(({ sha256, pages }) =>
				pages.map((page, pageIndex) => ({ ...page, sha256, pageIndex, pageCount: pages.length })),
			),
		);
	}

	async appendPages(pages: FilePage[]): Promise<void> {
		for (let offset = 0; offset < pages.length; offset += PAGES_PER_TRANSACTION) {
			const indexedPages: IndexedPage[] = [];
			for (const page of pages.slice(offset, offset + PAGES_PER_TRANSACTION)) {
				indexedPages.push({ ...page, ...getIndexColumns(page.text) });
				if (indexedPages.length % PAGES_PER_TASK === 0) await yieldToEventLoop();
			}
			await this.database.runInternalTransaction(async (connection) => {
				for (const page of indexedPages) await appendPage(connection, page);
			});
		}
		this.notifyListeners();
	}
}
