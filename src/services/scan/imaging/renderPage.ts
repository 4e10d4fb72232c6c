import type { SkImage, SkPaint, SkShader } from "@shopify/react-native-skia";
import type { Size } from "@/utils/size";
import { scaleSize } from "@/utils/size";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";
import { scaleQuad } from "../geometry";
import { applyLook } from "./looks";
import { encodePage, OUTPUT_SETTINGS } from "./pageEncoding";
import { getPageLayout, getPageScale, type PageLayout } from "./pageLayout";
import { estimatePaperSize, findRecordedPaperSize } from "./paperFormats";
import { decodePhoto, openPhoto } from "./photoImage";
import { createWarpShader, scaleImage } from "./resampling";
import { getImageSize, SkiaScope } from "./SkiaScope";
import type { OutputSettings, PageEdit, PageOutput, RenderedPage, SkiaApi } from "./types";

/** The resolution of the copy from which the light is estimated. */
const SAMPLE_DPI = 44;
/** Bilinear sampling skips pixels below this scale. */
const MIN_BILINEAR_SCALE = 0.5;
/** The resolution of a downscaled photo relative to the page, which keeps the page sharp. */
const OVERSAMPLING = 1.3;
/** Below this resolution, strong compression makes small print illegible and saves little. */
const LOW_RESOLUTION = { dpi: 140, minJpegQuality: 80 };
const BAND_PIXEL_COUNT = 500_000;

/** Raster surfaces ignore mipmaps under a perspective matrix, so downscaling precedes the warp. */
function getPhotoScale(pageScale: number): number {
	return pageScale < MIN_BILINEAR_SCALE ? pageScale * OVERSAMPLING : 1;
}

function getJpegQuality(output: PageOutput | OutputSettings, fullDpi: number): number {
	if (typeof output !== "string") return output.jpegQuality;
	const minQuality = fullDpi < LOW_RESOLUTION.dpi ? LOW_RESOLUTION.minJpegQuality : 0;
	return Math.max(minQuality, OUTPUT_SETTINGS[output].jpegQuality);
}

function createShaderPaint(scope: SkiaScope, shader: SkShader): SkPaint {
	const paint = scope.createPaint(scope.api.BlendMode.Src);
	paint.setShader(shader);
	return paint;
}

/** Fills an image of `size` with `paint`, yielding after each horizontal band. */
async function drawInBands(scope: SkiaScope, paint: SkPaint, size: Size): Promise<SkImage> {
	const surface = scope.createSurface(size);
	const canvas = surface.getCanvas();
	const bandHeight = Math.ceil(BAND_PIXEL_COUNT / size.width);
	for (let y = 0; y < size.height; y += bandHeight) {
		canvas.drawRect({ x: 0, y, width: size.width, height: bandHeight }, paint);
		await yieldToEventLoop();
	}
	return scope.finishSurface(surface);
}

/** Flattens, rotates and cleans the page in `photoBytes`, at the scale that `getScale` returns. */
export async function drawPage(
	scope: SkiaScope,
	photoBytes: Uint8Array,
	edit: PageEdit,
	getScale: (layout: PageLayout) => number,
): Promise<{ image: SkImage; layout: PageLayout }> {
	const photo = openPhoto(scope, photoBytes);
	const photoSize = getImageSize(photo);
	const layout = getPageLayout(photoSize, edit);
	const flattenImage = (image: SkImage, scale: number) => {
		const size = scaleSize(layout.fullSize, scale);
		const corners = scaleQuad(layout.corners, photoSize, getImageSize(image));
		return { shader: createWarpShader(scope, image, corners, size), size };
	};
	const sampleScale = getPageScale(layout, SAMPLE_DPI);
	const sourceScale = getPhotoScale(Math.max(getScale(layout), sampleScale));
	const source = decodePhoto(scope, photo, sourceScale);
	await yieldToEventLoop();

	const page = flattenImage(source, getScale(layout));
	const paint = createShaderPaint(scope, page.shader);
	if (edit.look !== "original") {
		const smallSource = scaleImage(scope, source, sampleScale / sourceScale);
		const { shader, size } = flattenImage(smallSource, sampleScale);
		const sample = await drawInBands(scope, createShaderPaint(scope, shader), size);
		applyLook(scope, paint, { ...page, sample }, edit.look);
		await yieldToEventLoop();
	}
	return { image: await drawInBands(scope, paint, page.size), layout };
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
		const { image, layout } = await drawPage(scope, photoBytes, edit, (pageLayout) =>
			getPageScale(pageLayout, dpi),
		);
		const paperSize =
			findRecordedPaperSize(layout.fullSize, photoBytes) ?? estimatePaperSize(layout.fullSize);
		return encodePage(api, image, getJpegQuality(output, layout.fullDpi), paperSize);
	} finally {
		scope.releaseAll();
	}
}
