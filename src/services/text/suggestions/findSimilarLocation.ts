import type { SqlConnection } from "@/device/core/types";
import { getParentId } from "../../library/locations";
import { selectValues } from "../../library/sql";
import type { DocumentLocation } from "../../library/types";
import { findTokens, foldText } from "../search/terms";

// These bound the time in a large library.
const MAX_TERM_COUNT = 80;
const MAX_PAGES_PER_TERM = 300;
const NEIGHBOR_COUNT = 7;
const DOCUMENTS_PER_PAGE = 3;

// An issuer shows in the title, and in this many terms each of the letterhead and the footer.
const MARGIN_TERM_COUNT = 8;
// The rest of the similarity, which is from 0 to 1, comes from the whole text.
const ISSUER_SHARE = 0.7;
const MIN_SIMILARITY = 0.45;
// A high power lets one close neighbor outvote several distant ones.
const VOTE_EXPONENT = 6;
const MIN_VOTE_SHARE = 0.6;

function listTerms(text: string): string[] {
	const values = findTokens(foldText(text)).map(({ value }) => value);
	// Long numbers, such as an account's, recur. Amounts and dates say nothing.
	return [...new Set(values.filter((value) => /^(\D{3,}|\d{5,})$/.test(value)))];
}

/** Returns the share of `terms` that each page has, in which a rare term counts for more. */
async function measureOverlap(
	connection: SqlConnection,
	terms: string[],
	{ isTitle = false } = {},
): Promise<Map<number, number>> {
	const [pageCount] = await selectValues<number>(connection, "count(*)", "textPages");
	const pageIdLists = await selectValues<number[]>(
		connection,
		`(SELECT json_group_array(id) FROM (
			SELECT rowid AS id FROM textIndex WHERE textIndex MATCH '"' || term.value || '"'
			ORDER BY rowid DESC LIMIT ${MAX_PAGES_PER_TERM}
		))`,
		"json_each(?) AS term",
		[JSON.stringify(terms)],
	);
	const weights = pageIdLists.map(({ length }) => {
		const rarity = length === MAX_PAGES_PER_TERM ? 1 : pageCount / (length + 1);
		// In a title, a term that no page has means a new issuer. Elsewhere it is often a misreading.
		return Math.log(1 + (length === 0 && !isTitle ? Math.cbrt(rarity) : rarity));
	});
	const totalWeight = weights.reduce((total, weight) => total + weight, 0);
	const overlaps = new Map<number, number>();
	pageIdLists.forEach((pageIds, index) => {
		const share = weights[index] / totalWeight;
		for (const pageId of pageIds) overlaps.set(pageId, (overlaps.get(pageId) ?? 0) + share);
	});
	return overlaps;
}

function listLocations(connection: SqlConnection, pageId: number): Promise<DocumentLocation[]> {
	return connection.execute(
		`SELECT categoryId, folderId
		FROM textPages JOIN files USING (sha256) JOIN documents ON documents.id = documentId
		WHERE textPages.id = ? LIMIT ${DOCUMENTS_PER_PAGE}`,
		[pageId],
	);
}

async function findNeighbors(
	connection: SqlConnection,
	text: string,
	title: string | null,
): Promise<{ pageId: number; similarity: number }[]> {
	const terms = listTerms(text);
	const marginTerms = terms.filter(
		(_term, index) => index < MARGIN_TERM_COUNT || index >= terms.length - MARGIN_TERM_COUNT,
	);
	const titleOverlaps = await measureOverlap(connection, listTerms(title ?? ""), { isTitle: true });
	const marginOverlaps = await measureOverlap(connection, marginTerms);
	const textOverlaps = await measureOverlap(connection, terms.slice(0, MAX_TERM_COUNT));
	return [...new Set([...titleOverlaps.keys(), ...marginOverlaps.keys()])]
		.map((pageId) => {
			const issuerOverlap = Math.max(
				titleOverlaps.get(pageId) ?? 0,
				marginOverlaps.get(pageId) ?? 0,
			);
			const textOverlap = textOverlaps.get(pageId) ?? 0;
			return {
				pageId,
				similarity: ISSUER_SHARE * issuerOverlap + (1 - ISSUER_SHARE) * textOverlap,
			};
		})
		.filter(({ similarity }) => similarity >= MIN_SIMILARITY)
		.sort((first, second) => second.similarity - first.similarity)
		.slice(0, NEIGHBOR_COUNT);
}

/** Returns where the pages that resemble `text` are filed. Null when they are few or disagree. */
export async function findSimilarLocation(
	connection: SqlConnection,
	text: string,
	title: string | null,
): Promise<DocumentLocation | null> {
	const neighbors = await findNeighbors(connection, text, title);
	const votes = new Map<string, { location: DocumentLocation; weight: number }>();
	let totalWeight = 0;
	for (const { pageId, similarity } of neighbors) {
		for (const location of await listLocations(connection, pageId)) {
			const vote = votes.get(getParentId(location)) ?? { location, weight: 0 };
			vote.weight += similarity ** VOTE_EXPONENT;
			totalWeight += similarity ** VOTE_EXPONENT;
			votes.set(getParentId(location), vote);
		}
	}
	const winner = [...votes.values()].find(({ weight }) => weight >= MIN_VOTE_SHARE * totalWeight);
	return winner?.location ?? null;
}
