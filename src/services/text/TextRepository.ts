import type { SqlConnection } from "@/device/core/types";
import type { TextLine } from "@/device/text/types";
import { TimeSlicer } from "@/utils/TimeSlicer";
import type { LibraryDatabase } from "../library/LibraryDatabase";
import { JSON_VALUES, selectValues } from "../library/sql";
import { decodePageText } from "./pageText";
import { getIndexColumns } from "./search/terms";
import type { FileText, PageText } from "./types";

// Bounds the time for which one transaction keeps the screens' queries waiting.
const PAGES_PER_TRANSACTION = 50;

/** One page of the file that has the hash `sha256` and `pageCount` pages. */
export interface FilePage extends PageText {
	sha256: string;
	pageIndex: number;
	pageCount: number;
	/** The page was given up on, and has no words. */
	hasFailed?: boolean;
}

type IndexedPage = FilePage & ReturnType<typeof getIndexColumns>;

/** Returns the pages that continue their queued file, in order. */
async function filterNextPages(
	connection: SqlConnection,
	pages: IndexedPage[],
): Promise<IndexedPage[]> {
	const nextIndexes = new Map(
		await selectValues<[string, number]>(
			connection,
			"json_array(sha256, readPageCount)",
			`textFiles WHERE sha256 IN ${JSON_VALUES}`,
			[JSON.stringify(pages.map(({ sha256 }) => sha256))],
		),
	);
	const nextPages: IndexedPage[] = [];
	for (const page of pages) {
		if (page.pageIndex !== nextIndexes.get(page.sha256)) continue;
		nextIndexes.set(page.sha256, page.pageIndex + 1);
		nextPages.push(page);
	}
	return nextPages;
}

/** One statement inserts all the text, because FTS5 writes an index segment for each statement. */
async function insertPages(connection: SqlConnection, pages: IndexedPage[]): Promise<void> {
	if (pages.length === 0) return;
	const listRows = (row: string): string => pages.map(() => row).join();
	const [lastId] = await selectValues<number>(connection, "coalesce(max(id), 0)", "textPages");
	await connection.execute(
		`UPDATE textFiles SET pageCount = totalCount, readPageCount = readPageCount + readCount,
			failedPageCount = failedPageCount + failedCount, attemptCount = 0
		FROM (
			SELECT column1 AS hash, max(column2) AS totalCount, sum(column3) AS failedCount,
				count(*) AS readCount
			FROM (VALUES ${listRows("(?, ?, ?)")}) GROUP BY hash
		) WHERE sha256 = hash`,
		pages.flatMap((page) => [page.sha256, page.pageCount, page.hasFailed ? 1 : 0]),
	);
	const rows = pages.map((page, index) => ({ ...page, id: lastId + 1 + index }));
	await connection.execute(
		`INSERT INTO textPages VALUES ${listRows("(?, ?, ?)")}`,
		rows.flatMap((row) => [row.id, row.sha256, row.pageIndex]),
	);
	await connection.execute(
		`INSERT INTO textContents VALUES ${listRows("(?, ?, ?, ?, ?)")}`,
		rows.flatMap((row) => [row.id, row.text, row.headingTerms, row.terms, row.boxes]),
	);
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
		const timeSlicer = new TimeSlicer(() => undefined);
		for (let offset = 0; offset < pages.length; offset += PAGES_PER_TRANSACTION) {
			const indexedPages: IndexedPage[] = [];
			for (const page of pages.slice(offset, offset + PAGES_PER_TRANSACTION)) {
				indexedPages.push({ ...page, ...getIndexColumns(page.text) });
				await timeSlicer.yieldIfElapsed();
			}
			await this.database.runInternalTransaction(async (connection) =>
				insertPages(connection, await filterNextPages(connection, indexedPages)),
			);
		}
		this.notifyListeners();
	}
}
