import { getSearchTerms } from "../../library/searchTerms";
import { getSearchKey } from "../../library/textKeys";
import type { Category, DocumentLocation, Folder } from "../../library/types";
import { findSimilarWord } from "./misspellings";

/**
 * Returns the folders, then the categories, inside `scope` whose name has every typed word. With
 * `isApproximate`, a long word may have a wrong letter.
 */
export function findLocations(
	searchText: string,
	{ categories, folders }: { categories: Category[]; folders: Folder[] },
	{ scope, isApproximate }: { scope?: DocumentLocation; isApproximate?: boolean } = {},
): DocumentLocation[] {
	const terms = getSearchTerms(searchText);
	if (terms.length === 0 || scope?.folderId) return [];

	function isMatch({ name }: Category | Folder): boolean {
		const searchKey = getSearchKey(name);
		return terms.every((term) =>
			isApproximate ? findSimilarWord(searchKey, term) : searchKey.includes(term),
		);
	}
	const folderLocations = folders
		.filter((folder) => (!scope || folder.categoryId === scope.categoryId) && isMatch(folder))
		.map(({ id, categoryId }) => ({ categoryId, folderId: id }));
	const matchingCategories = scope ? [] : categories.filter(isMatch);
	return [
		...folderLocations,
		...matchingCategories.map(({ id }) => ({ categoryId: id, folderId: null })),
	];
}
