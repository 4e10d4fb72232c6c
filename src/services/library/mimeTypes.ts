/** The file types that the library stores. */
export const FILE_EXTENSIONS = {
	"application/pdf": "pdf",
	"image/jpeg": "jpg",
	"image/png": "png",
	"image/heic": "heic",
	"image/webp": "webp",
} as const;

export type MimeType = keyof typeof FILE_EXTENSIONS;
