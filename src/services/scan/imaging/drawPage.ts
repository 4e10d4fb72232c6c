import type { SkCanvas, SkImage } from "@shopify/react-native-skia";
import { type Size, scaleSize } from "@/utils/size";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";
import { getBounds, type Quad, scaleQuad } from "../geometry";
import { drawBlocks } from "./drawBlocks";
import { createCleanStyle, createPlainStyle, type PageStyle } from "./looks";
import { BLOCK_SIZE } from "./marks/blockGrid";
import { getPageLayout, getPageScale, type PageLayout } from "./pageLayout";
import { hasCardShape, type PaperClues } from "./paperFormats";
import { getFlatteningMatrix, invertMatrix } from "./perspective";
import { decodePhoto, openPhoto } from "./photoImage";
import { createWarpShader, drawFlattened } from "./resampling";
import { getImageSize, type SkiaScope } from "./SkiaScope";
import type { PageEdit } from "./types";

interface PageOptions {
	/** Returns the page's scale relative to `layout.fullSize`. */
	getScale(layout: PageLayout): number;
	/** Whether the user said that the page is a card. */
	isCard?: boolean;
	/** Whether the paper is analyzed in the original look too, which does not need that itself. */
	needsClues?: boolean;
}

interface DrawnPage {
	image: SkImage;
	photoSize: Size;
	layout: PageLayout;
	clues?: PaperClues;
}

/** The resolution of the copy in which the light and the marks are measured. */
const SAMPLE_DPI = 66;
/** Bilinear sampling skips pixels below this scale. */
const MIN_BILINEAR_SCALE = 0.5;
/** The resolution of a downscaled photo relative to the page, which keeps the page sharp. */
const OVERSAMPLING = 1.3;

/** Raster surfaces ignore mipmaps under a perspective matrix, so downscaling precedes the warp. */
function getPhotoScale(pageScale: number): number {
	return pageScale < MIN_BILINEAR_SCALE ? pageScale * OVERSAMPLING : 1;
}

export function getSampleSize(layout: PageLayout): Size {
	const blockCounts = scaleSize(layout.fullSize, getPageScale(layout, SAMPLE_DPI / BLOCK_SIZE));
	return scaleSize(blockCounts, BLOCK_SIZE);
}

/** Leaves the parts of the page that lie outside the photo blank. */
function clipToPhoto(
	scope: SkiaScope,
	canvas: SkCanvas,
	photo: Size,
	corners: Quad,
	page: Size,
): void {
	const { x, y, width, height } = getBounds(corners);
	if (x > -1 && y > -1 && x + width < photo.width + 1 && y + height < photo.height + 1) return;
	const matrix = getFlatteningMatrix(corners, page);
	canvas.concat(matrix);
	canvas.clipRect({ x: 0, y: 0, ...photo }, scope.api.ClipOp.Intersect, false);
	canvas.concat(invertMatrix(matrix));
}

/** Flattens, rotates and cleans the page in `photoBytes`. */
export async function drawPage(
	scope: SkiaScope,
	photoBytes: Uint8Array,
	edit: PageEdit,
	options: PageOptions,
): Promise<DrawnPage> {
	const photo = openPhoto(scope, photoBytes);
	const photoSize = getImageSize(photo);
	const layout = getPageLayout(photoSize, edit);
	const pageScale = options.getScale(layout);
	const size = scaleSize(layout.fullSize, pageScale);
	const analyzesPaper = edit.look !== "original" || options.needsClues;
	const sampleScale = analyzesPaper ? getPageScale(layout, SAMPLE_DPI) : 0;
	const source = decodePhoto(scope, photo, getPhotoScale(Math.max(pageScale, sampleScale)));
	await yieldToEventLoop();

	const corners = scaleQuad(layout.corners, photoSize, getImageSize(source));
	const shader = createWarpShader(scope, source, corners, size);
	const createStyle = async (): Promise<PageStyle> => {
		if (!analyzesPaper) return createPlainStyle(scope, shader, edit.look);
		const sample = drawFlattened(scope, source, corners, getSampleSize(layout));
		const isCard = options.isCard ?? hasCardShape(size);
		const isCropped = edit.corners !== null;
		return createCleanStyle(scope, { shader, size, sample, isCropped, isCard }, edit.look);
	};
	const style = await createStyle();
	await yieldToEventLoop();

	const surface = scope.createSurface(size);
	const canvas = surface.getCanvas();
	canvas.clear(style.blankColor);
	clipToPhoto(scope, canvas, getImageSize(source), corners, size);
	await drawBlocks(scope, canvas, style, size);
	return { image: scope.finishSurface(surface), photoSize, layout, clues: style.clues };
}
