import type { LibraryDatabase } from "../library/LibraryDatabase";
import { JSON_VALUES } from "../library/sql";
import type { TextSource } from "./types";

/** The next unread page of a library file. */
export interface PendingPage extends TextSource {
	sha256: string;
	pageIndex: number;
	pageCount: number;
	attemptCount: number;
}

export interface ReadingProgress {
	/** Includes `failedCount`. */
	readCount: number;
	failedCount: number;
	totalCount: number;
}

function filterBy(column: string, values: string[] | "all"): [string, string[]] {
	if (values === "all") return ["TRUE", []];
	return [`${column} IN ${JSON_VALUES}`, [JSON.stringify(values)]];
}

/** The pages that remain to be read. It is in the database, so it survives a kill. */
export class ReadingQueue {
	constructor(private readonly database: LibraryDatabase) {}

	/** Adds the files that are neither read nor queued. The newest documents come first. */
	async enqueueFiles(column: "documents.id" | "sha256", values: string[] | "all"): Promise<void> {
		const [condition, parameters] = filterBy(column, values);
		await this.database.runQuery((connection) =>
			connection.execute(
				`INSERT OR IGNORE INTO textFiles (sha256, priority, pageCount)
				SELECT sha256, updatedAt, iif(kind = 'pdf', max(pageCount, 1), 1)
				FROM documents JOIN pages ON pages.documentId = documents.id
					JOIN files ON files.documentId = documents.id AND path = filePath
				WHERE ${condition}`,
				parameters,
			),
		);
	}

	findNextPage(hashes: string[] | "all"): Promise<PendingPage | undefined> {
		const [condition, parameters] = filterBy("textFiles.sha256", hashes);
		return this.database.runQuery(async (connection) => {
			const [page] = await connection.execute<PendingPage>(
				`SELECT sha256, readPageCount AS pageIndex, pageCount, attemptCount, mimeType,
					? || '/' || path AS path
				FROM textFiles CROSS JOIN files USING (sha256)
					JOIN pages ON pages.documentId = files.documentId AND filePath = path
				WHERE readPageCount < pageCount AND ${condition} ORDER BY priority DESC LIMIT 1`,
				[this.database.directory, ...parameters],
			);
			return page;
		});
	}

	/** Called before the attempt, so that a page that ends the process is counted too. */
	async recordAttempt(sha256: string): Promise<void> {
		await this.database.runQuery((connection) =>
			connection.execute("UPDATE textFiles SET attemptCount = attemptCount + 1 WHERE sha256 = ?", [
				sha256,
			]),
		);
	}

	async skipRemainingPages(sha256: string): Promise<void> {
		await this.database.runQuery((connection) =>
			connection.execute("UPDATE textFiles SET pageCount = readPageCount WHERE sha256 = ?", [
				sha256,
			]),
		);
	}

	async getProgress(hashes: string[] | "all"): Promise<ReadingProgress> {
		const [condition, parameters] = filterBy("sha256", hashes);
		const [progress] = await this.database.runQuery((connection) =>
			connection.execute<ReadingProgress>(
				`SELECT total(readPageCount) AS readCount, total(failedPageCount) AS failedCount,
					total(pageCount) AS totalCount
				FROM textFiles WHERE ${condition}`,
				parameters,
			),
		);
		return progress;
	}
}
