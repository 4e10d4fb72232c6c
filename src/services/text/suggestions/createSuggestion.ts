// Loaded on first use, with the date parser.
import type { TextLine } from "@/device/text/types";
import { MAX_NAME_LENGTH } from "@/utils/limits";
import type { Library } from "../../library/Library";
import { truncateName } from "../../library/names";
import type { DocumentLocation } from "../../library/types";
import type { Suggestion } from "../types";
import { findTypicalCategory } from "./categoryKeywords";
import { findDocumentDate } from "./findDocumentDate";
import { findSimilarLocation } from "./findSimilarLocation";
import { findTitle } from "./findTitle";
import { splitSegments } from "./segments";

const MAX_TITLE_LENGTH = MAX_NAME_LENGTH.document - " yyyy-MM-dd".length;

async function findLocation(
	library: Library,
	text: string,
	title: string | null,
): Promise<DocumentLocation | null> {
	const similarLocation = await library.database.runQuery((connection) =>
		findSimilarLocation(connection, text, title),
	);
	const typicalKey = findTypicalCategory(text);
	if (similarLocation || !typicalKey) return similarLocation;
	const categories = await library.categories.listCategories();
	const category = categories.find(({ predefinedKey }) => predefinedKey === typicalKey);
	return category ? { categoryId: category.id, folderId: null } : null;
}

/** Suggests a name, a date and a location for the document whose first page has `lines`. */
export async function createSuggestion(
	library: Library,
	lines: TextLine[],
	regionCode: string | null,
): Promise<Suggestion | null> {
	const segments = splitSegments(lines);
	const title = findTitle(segments);
	const documentDate = findDocumentDate(segments, regionCode);
	const location = await findLocation(library, segments.map(({ key }) => key).join("\n"), title);
	if (!title && !documentDate && !location) return null;
	const name = title && `${truncateName(title, MAX_TITLE_LENGTH)} ${documentDate ?? ""}`.trim();
	return { name, documentDate, location };
}
