import type { SqlConnection } from "@/device/core/types";
import type { TextBox } from "@/device/text/types";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";
import type { Library } from "../../library/Library";
import { getSearchTerms } from "../../library/searchTerms";
import { countRows } from "../../library/sql";
import type { Document, DocumentList, DocumentLocation } from "../../library/types";
import { decodePageText } from "../pageText";
import { correctNameQuery, widenQuery } from "./misspellings";
import { findBestPages, type TextFilter } from "./pageMatches";
import { type IndexedPageText, listDocumentPages, readPageMatches } from "./textPages";
import { matchAnyClause, parseTextQuery, type TextQuery } from "./textQuery";
import { findWordMatches } from "./wordMatches";

/** The limit of the query that a keystroke starts. Its results fill about three screens. */
export const INITIAL_RESULT_LIMIT = 24;
// About 20 ms of interpreted JavaScript.
const PAGES_PER_TASK = 8;
const UNLIMITED_COUNT = 2 ** 30;

export interface TextMatch {
	document: Document;
	/** The document's best matching page, and its text. */
	pageIndex: number;
	text: string;
}

export interface SearchRequest {
	searchText: string;
	scope?: DocumentLocation;
	/** No name of a document, folder or category matches, so a wrong letter may be tolerated. */
	canApproximate: boolean;
}

export interface TextResults {
	filter: TextFilter;
	/** The best first. A document whose name matches is not among them. */
	textMatches: TextMatch[];
	/** Null when something matches exactly. Otherwise `filter` tolerates a wrong letter. */
	similarNames: DocumentList | null;
	/** Exact up to the limit, and above the limit when a higher one gives more results. */
	totalCount: number;
}

/** Adjacent matching words of one page. */
export interface FindMatch {
	pageIndex: number;
	boxes: TextBox[];
}

async function hasEveryWord(
	connection: SqlConnection,
	documentId: string,
	query: TextQuery,
): Promise<boolean> {
	for (const clause of query) {
		const parameters = [documentId, clause.word];
		if (await countRows(connection, "documents", "id = ? AND instr(searchKey, ?)", parameters))
			continue;
		if ((await listDocumentPages(connection, documentId, [clause])).length === 0) return false;
	}
	return true;
}

/** Returns the pages that have all words or, when the words share no page, those that have any. */
async function findDocumentPages(
	connection: SqlConnection,
	documentId: string,
	query: TextQuery,
): Promise<IndexedPageText[]> {
	const pages = await listDocumentPages(connection, documentId, query);
	if (pages.length > 0 || !(await hasEveryWord(connection, documentId, query))) return pages;
	return listDocumentPages(connection, documentId, matchAnyClause(query));
}

/** Finds documents by their text, and words within a document. */
export class SearchService {
	constructor(private readonly library: Library) {}

	/** Returns the first `limit` documents that are found by their text, and not by their name. */
	async searchText(request: SearchRequest, limit: number): Promise<TextResults> {
		const { searchText, scope, canApproximate } = request;
		const { database, queries } = this.library;
		const query = parseTextQuery(searchText);
		const exactResults = await this.findTextMatches({ query, nameQuery: searchText, scope }, limit);
		if (exactResults.totalCount > 0 || !canApproximate) return exactResults;

		const filter = await database.runQuery(async (connection) => ({
			query: (await widenQuery(connection, query)) ?? [],
			nameQuery: await correctNameQuery(connection, searchText, scope),
			scope,
		}));
		const isCorrected = filter.nameQuery !== getSearchTerms(searchText).join(" ");
		const similarNames = isCorrected
			? await queries.searchDocuments(filter.nameQuery, limit, scope)
			: { documents: [], totalCount: 0 };
		const results = await this.findTextMatches(filter, limit);
		return { ...results, similarNames, totalCount: results.totalCount + similarNames.totalCount };
	}

	/** Returns the ids of all documents that match by name or by text. */
	async listResultIds(filter: TextFilter): Promise<string[]> {
		const { queries, database } = this.library;
		const [nameIds, pages] = await Promise.all([
			queries.searchDocumentIds(filter.nameQuery, filter.scope),
			database.runQuery((connection) => findBestPages(connection, filter, UNLIMITED_COUNT)),
		]);
		return nameIds.concat(pages.map(([documentId]) => documentId));
	}

	/** Returns the matches in reading order, by the rules of `searchText`. */
	async findInDocument(
		documentId: string,
		searchText: string,
		signal?: AbortSignal,
	): Promise<FindMatch[]> {
		let query = parseTextQuery(searchText);
		const pages = await this.library.database.runQuery(async (connection) => {
			const exactPages = await findDocumentPages(connection, documentId, query);
			if (exactPages.length > 0) return exactPages;
			query = (await widenQuery(connection, query)) ?? [];
			return findDocumentPages(connection, documentId, query);
		});

		const matches: FindMatch[] = [];
		for (const [index, page] of pages.entries()) {
			if ((index + 1) % PAGES_PER_TASK === 0) await yieldToEventLoop();
			if (signal?.aborted) break;
			const words = decodePageText(page).flat();
			for (const { start, end } of findWordMatches(page.text, query)) {
				matches.push({ pageIndex: page.pageIndex, boxes: words.slice(start, end) });
			}
		}
		return matches;
	}

	/** Returns the text of the pages that have been read, with an empty line between pages. */
	async getDocumentText(documentId: string): Promise<string> {
		const pages = await this.library.database.runQuery((connection) =>
			listDocumentPages(connection, documentId),
		);
		return pages.flatMap(({ text }) => text || []).join("\n\n");
	}

	private async findTextMatches(filter: TextFilter, limit: number): Promise<TextResults> {
		const { queries, database } = this.library;
		const bestPages = await database.runQuery((connection) =>
			findBestPages(connection, filter, limit + 1),
		);
		const totalCount = bestPages.length;
		if (totalCount === 0) return { filter, textMatches: [], similarNames: null, totalCount };
		const pages = await database.runQuery((connection) =>
			readPageMatches(connection, bestPages.slice(0, limit)),
		);
		const pagesById = new Map(pages.map((page) => [page.documentId, page]));
		const documents = await queries.listDocumentsByIds([...pagesById.keys()]);
		const textMatches = documents.flatMap((document) => {
			const page = pagesById.get(document.id);
			return page ? [{ document, pageIndex: page.pageIndex, text: page.text }] : [];
		});
		return { filter, textMatches, similarNames: null, totalCount };
	}
}
