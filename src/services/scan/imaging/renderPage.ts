import type { SkImage, SkPaint, SkShader } from "@shopify/react-native-skia";
import type { Size } from "@/utils/size";
import { scaleSize } from "@/utils/size";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";
import { scaleQuad } from "../geometry";
import { applyLook } from "./looks";
import { getPageLayout, getPageScale } from "./pageLayout";
import { decodePhoto, openPhoto } from "./photoImage";
import { createWarpShader, scaleImage } from "./resampling";
import { getImageSize, SkiaScope } from "./SkiaScope";
import type { PageEdit, PageOutput, RenderedPage, SkiaApi } from "./types";

const OUTPUT_SETTINGS: Record<PageOutput, { dpi: number; jpegQuality: number }> = {
	thumbnail: { dpi: 33, jpegQuality: 80 },
	preview: { dpi: 100, jpegQuality: 85 },
	small: { dpi: 150, jpegQuality: 45 },
	standard: { dpi: 200, jpegQuality: 55 },
	high: { dpi: 300, jpegQuality: 85 },
};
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

function getJpegQuality(output: PageOutput, fullDpi: number): number {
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

/**
 * Flattens, rotates and cleans the page in `photoBytes`, and encodes it for `output`.
 * Rejects with `UnreadablePhotoError` if `photoBytes` is not an image.
 */
export async function renderPage(
	api: SkiaApi,
	photoBytes: Uint8Array,
	edit: PageEdit,
	output: PageOutput,
): Promise<RenderedPage> {
	const { dpi } = OUTPUT_SETTINGS[output];
	const scope = new SkiaScope(api);
	try {
		const photo = openPhoto(scope, photoBytes);
		const photoSize = getImageSize(photo);
		const layout = getPageLayout(photoSize, edit);
		const flattenImage = (image: SkImage, scale: number) => {
			const size = scaleSize(layout.fullSize, scale);
			const corners = scaleQuad(layout.corners, photoSize, getImageSize(image));
			return { shader: createWarpShader(scope, image, corners, size), size };
		};
		const sourceScale = getPhotoScale(getPageScale(layout, Math.max(dpi, SAMPLE_DPI)));
		const source = decodePhoto(scope, photo, sourceScale);
		await yieldToEventLoop();

		const page = flattenImage(source, getPageScale(layout, dpi));
		const paint = createShaderPaint(scope, page.shader);
		if (edit.look !== "original") {
			const sampleScale = getPageScale(layout, SAMPLE_DPI);
			const smallSource = scaleImage(scope, source, sampleScale / sourceScale);
			const { shader, size } = flattenImage(smallSource, sampleScale);
			const sample = await drawInBands(scope, createShaderPaint(scope, shader), size);
			applyLook(scope, paint, { ...page, sample }, edit.look);
			await yieldToEventLoop();
		}

		const image = await drawInBands(scope, paint, page.size);
		// The native encoder returns null on failure, despite its type.
		const bytes = image.encodeToBytes(api.ImageFormat.JPEG, getJpegQuality(output, layout.fullDpi));
		if (!bytes) throw new Error(`Cannot encode a ${page.size.width}x${page.size.height} JPEG`);
		return { bytes, ...page.size };
	} finally {
		scope.releaseAll();
	}
}
