/** The file types that the library stores. */
export const FILE_EXTENSIONS = {
	"application/pdf": "pdf",
	"image/jpeg": "jpg",
	"image/png": "png",
	"image/heic": "heic",
	"image/webp": "webp",
} as const;

export type MimeType = keyof typeof FILE_EXTENSIONS;

export const MIME_TYPES = Object.keys(FILE_EXTENSIONS) as [MimeType, ...MimeType[]];

/** Returns the type of a file that the library named, or undefined for any other file. */
export function getStoredMimeType(fileName: string): MimeType | undefined {
	return MIME_TYPES.find((mimeType) => fileName.endsWith(`.${FILE_EXTENSIONS[mimeType]}`));
}
