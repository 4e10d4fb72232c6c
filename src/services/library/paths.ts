export const LIBRARIES_DIRECTORY = "data/libraries";

export function getLibraryDirectory(libraryId: string): string {
	return `${LIBRARIES_DIRECTORY}/${libraryId}`;
}

export const SOURCES_DIRECTORY = "data/sources";

/** Where the source and the fallback of the stored file `path` are kept until it is verified. */
export function getRetainedPaths(path: string): { source: string; fallback: string } {
	return {
		source: `${SOURCES_DIRECTORY}/${path}`,
		fallback: `${SOURCES_DIRECTORY}/fallback-${path}`,
	};
}
