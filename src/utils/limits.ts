export const MEGABYTE = 1024 * 1024;

/** Saving is refused when less than this is free. */
export const MIN_FREE_BYTES = 20 * MEGABYTE;
export const MAX_IMPORT_BYTES = 50 * MEGABYTE;
export const MAX_SCAN_PAGE_COUNT = 100;
/** Of the files that go into one new PDF. The PDFs among them are held in memory. */
export const MAX_PDF_BYTES = 100 * MEGABYTE;

export const THUMBNAIL_OPTIONS = { maxSide: 320, quality: 0.8 };

/** Maximum name lengths in grapheme clusters. */
export const MAX_NAME_LENGTH = { category: 40, folder: 40, document: 80 } as const;
