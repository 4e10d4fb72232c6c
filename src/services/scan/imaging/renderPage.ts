import { getPageLayout } from "./pageLayout";
import { getInverseHomography } from "./perspective";
import { decodePhoto } from "./photoImage";
import { SkiaScope } from "./SkiaScope";
import type { PageEdit, PageOutput, RenderedPage, SkiaApi } from "./types";

const A4_SQUARE_INCHES = (210 / 25.4) * (297 / 25.4);

const OUTPUT_SETTINGS: Record<PageOutput, { dpi: number; jpegQuality: number }> = {
	thumbnail: { dpi: 33, jpegQuality: 80 },
	preview: { dpi: 100, jpegQuality: 85 },
	small: { dpi: 150, jpegQuality: 55 },
	standard: { dpi: 200, jpegQuality: 65 },
	high: { dpi: 300, jpegQuality: 85 },
};

/** Flattens, rotates and cleans the page in `photoBytes`, and encodes it for `output`. */
export async function renderPage(
	api: SkiaApi,
	photoBytes: Uint8Array,
	edit: PageEdit,
	output: PageOutput,
): Promise<RenderedPage> {
	const { Skia, FilterMode, MipmapMode, ImageFormat } = api;
	const { dpi, jpegQuality } = OUTPUT_SETTINGS[output];
	const scope = new SkiaScope(api);
	try {
		const photo = decodePhoto(scope, photoBytes);
		const photoSize = { width: photo.width(), height: photo.height() };
		const { width, height, corners } = getPageLayout(photoSize, edit, A4_SQUARE_INCHES * dpi ** 2);
		const page = scope.drawImage({ width, height }, (canvas) => {
			canvas.clear(Skia.Color("white"));
			canvas.scale(width, height);
			canvas.concat(getInverseHomography(corners));
			canvas.drawImageOptions(photo, 0, 0, FilterMode.Linear, MipmapMode.None);
		});
		return { bytes: page.encodeToBytes(ImageFormat.JPEG, jpegQuality), width, height };
	} finally {
		scope.releaseAll();
	}
}
