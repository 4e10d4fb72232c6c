import type { ReactElement } from "react";
import { Platform } from "react-native";
import { PdfUtil, PdfView } from "react-native-pdf-light";
import type { Size } from "@/utils/size";
import { getAbsolutePath } from "../core/paths";
import type { PdfPagePreviewProps } from "./types";

// Up to API level 27, one locked file makes Android's PdfRenderer fail for every later file.
const IS_RENDERER_USABLE = Platform.OS !== "android" || Platform.Version >= 28;

// iOS rejects with ENOENT when it cannot parse the file. Android names the Java exception, which is
// a SecurityException for a locked file.
function isDamagedFileError({ code, name }: Error & { code?: string }): boolean {
	return code === "ENOENT" || name === "java.io.IOException";
}

export async function countPdfPages(path: string): Promise<number | null> {
	if (!IS_RENDERER_USABLE) return null;
	return PdfUtil.getPageCount(getAbsolutePath(path)).then(
		// iOS can report 0 pages for a locked file.
		(pageCount) => pageCount || null,
		(error) => {
			if (isDamagedFileError(error)) throw error;
			return null;
		},
	);
}

/** Null when the system cannot read the file. */
export async function listPdfPageSizes(path: string): Promise<Size[] | null> {
	// On iOS, `getPageSizes` crashes for a file in which it finds no page.
	const pageCount = await countPdfPages(path).catch(() => null);
	return pageCount ? PdfUtil.getPageSizes(getAbsolutePath(path)).catch(() => null) : null;
}

export function PdfPagePreview({
	path,
	pageIndex,
	size,
}: PdfPagePreviewProps): ReactElement | null {
	if (!IS_RENDERER_USABLE) return null;
	return (
		<PdfView source={getAbsolutePath(path)} page={pageIndex} resizeMode="contain" style={size} />
	);
}
