export const LIBRARIES_DIRECTORY = "data/libraries";

export function getLibraryDirectory(libraryId: string): string {
	return `${LIBRARIES_DIRECTORY}/${libraryId}`;
}
