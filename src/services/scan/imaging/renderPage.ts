import type { SkImage, SkPaint, SkShader } from "@shopify/react-native-skia";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";
import { type Size, scaleQuad } from "../geometry";
import { applyLook } from "./looks";
import { getPageLayout } from "./pageLayout";
import { decodePhoto } from "./photoImage";
import { createWarpShader, scaleImage } from "./resampling";
import { getImageSize, SkiaScope } from "./SkiaScope";
import type { PageEdit, PageOutput, RenderedPage, SkiaApi } from "./types";

/** `dpi` is that of an A4 page. Other shapes get the same number of pixels. */
const OUTPUT_SETTINGS: Record<PageOutput, { dpi: number; jpegQuality: number }> = {
	thumbnail: { dpi: 33, jpegQuality: 80 },
	preview: { dpi: 100, jpegQuality: 85 },
	small: { dpi: 150, jpegQuality: 50 },
	standard: { dpi: 200, jpegQuality: 65 },
	high: { dpi: 300, jpegQuality: 85 },
};
const SAMPLE_DPI = 44;
const A4_SQUARE_INCHES = (210 / 25.4) * (297 / 25.4);
/** Bilinear sampling skips pixels below this scale. */
const MIN_BILINEAR_SCALE = 0.5;
/** The resolution of a downscaled photo relative to the page, which keeps the page sharp. */
const OVERSAMPLING = 1.3;
const BAND_PIXEL_COUNT = 500_000;

function flattenPhoto(
	scope: SkiaScope,
	photo: SkImage,
	edit: PageEdit,
	dpi: number,
): { shader: SkShader; size: Size } {
	const photoSize = getImageSize(photo);
	const { corners, scale, ...size } = getPageLayout(photoSize, edit, A4_SQUARE_INCHES * dpi ** 2);
	// Raster surfaces ignore mipmaps under a perspective matrix, so downscaling is its own step.
	const source =
		scale < MIN_BILINEAR_SCALE ? scaleImage(scope, photo, scale * OVERSAMPLING) : photo;
	const sourceCorners = scaleQuad(corners, photoSize, getImageSize(source));
	return { shader: createWarpShader(scope, source, sourceCorners, size), size };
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
	const { dpi, jpegQuality } = OUTPUT_SETTINGS[output];
	const scope = new SkiaScope(api);
	try {
		const photo = decodePhoto(scope, photoBytes);
		await yieldToEventLoop();
		const page = flattenPhoto(scope, photo, edit, dpi);
		const paint = createShaderPaint(scope, page.shader);
		if (edit.look !== "original") {
			const { shader, size } = flattenPhoto(scope, photo, edit, SAMPLE_DPI);
			const sample = await drawInBands(scope, createShaderPaint(scope, shader), size);
			applyLook(scope, paint, { ...page, sample }, edit.look);
			await yieldToEventLoop();
		}
		const image = await drawInBands(scope, paint, page.size);
		// The native encoder returns null on failure, despite its type.
		const bytes = image.encodeToBytes(api.ImageFormat.JPEG, jpegQuality);
		if (!bytes) throw new Error(`Cannot encode a ${page.size.width}x${page.size.height} JPEG`);
		return { bytes, ...page.size };
	} finally {
		scope.releaseAll();
	}
}
