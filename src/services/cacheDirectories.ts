/** The directories in which services put copies of documents. A reset must delete each of them. */
export const CACHE_DIRECTORIES = {
	share: "cache/share",
	pdf: "cache/pdf",
	text: "cache/text",
} as const;
