export const MEGABYTE = 1024 * 1024;

/** Saving is refused when less than this is free. */
export const MIN_FREE_BYTES = 20 * MEGABYTE;
export const MAX_IMPORT_BYTES = 50 * MEGABYTE;
export const MAX_SCAN_PAGE_COUNT = 100;

/** Maximum name lengths in grapheme clusters. */
export const MAX_NAME_LENGTH = { category: 40, folder: 40, document: 80 } as const;
