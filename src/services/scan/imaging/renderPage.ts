import { drawPage } from "./drawPage";
import { encodePage, OUTPUT_SETTINGS } from "./pageEncoding";
import { getPageScale } from "./pageLayout";
import { estimatePaperSize, findRecordedPaperSize, getNearestPaperSize } from "./paperFormats";
import { SkiaScope } from "./SkiaScope";
import type { OutputSettings, PageEdit, PageOutput, RenderedPage, SkiaApi } from "./types";

/** Below this resolution, strong compression makes small print illegible and saves little. */
const LOW_RESOLUTION = { dpi: 140, minJpegQuality: 80 };

function getJpegQuality(output: PageOutput | OutputSettings, fullDpi: number): number {
	if (typeof output !== "string") return output.jpegQuality;
	const minQuality = fullDpi < LOW_RESOLUTION.dpi ? LOW_RESOLUTION.minJpegQuality : 0;
	return Math.max(minQuality, OUTPUT_SETTINGS[output].jpegQuality);
}

/**
 * Flattens, rotates and cleans the page in `photoBytes`, and encodes it for `output`.
 * Rejects with `UnreadablePhotoError` if `photoBytes` is not an image.
 */
export async function renderPage(
	api: SkiaApi,
	photoBytes: Uint8Array,
	edit: PageEdit,
	output: PageOutput | OutputSettings,
): Promise<RenderedPage> {
	const { dpi } = typeof output === "string" ? OUTPUT_SETTINGS[output] : output;
	const scope = new SkiaScope(api);
	try {
		const { image, photoSize, layout, clues } = await drawPage(scope, photoBytes, edit, {
			getScale: (pageLayout) => getPageScale(pageLayout, dpi),
			needsClues: edit.corners !== null && output !== "thumbnail",
		});
		// The arbitrary density of a camera's photo could match the size of a crop by chance.
		const savedPaperSize = findRecordedPaperSize(photoSize, photoBytes);
		const paperSize = savedPaperSize
			? getNearestPaperSize(layout.fullSize, savedPaperSize.width / photoSize.width)
			: estimatePaperSize(layout.fullSize, clues);
		return encodePage(api, image, getJpegQuality(output, layout.fullDpi), paperSize);
	} finally {
		scope.releaseAll();
	}
}
