import { getSearchTerms } from "../../library/searchTerms";
import { getSearchKey } from "../../library/textKeys";
import type { Category, DocumentLocation, Folder } from "../../library/types";

/** Returns the folders, then the categories, inside `scope` whose name has every typed word. */
export function findLocations(
	searchText: string,
	{ categories, folders }: { categories: Category[]; folders: Folder[] },
	scope?: DocumentLocation,
): DocumentLocation[] {
	const terms = getSearchTerms(searchText);
	if (terms.length === 0 || scope?.folderId) return [];

	function isMatch({ name }: Category | Folder): boolean {
		const searchKey = getSearchKey(name);
		return terms.every((term) => searchKey.includes(term));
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
