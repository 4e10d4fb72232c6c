import type { SkCanvas, SkPathBuilder } from "@shopify/react-native-skia";
import type { Size } from "@/utils/size";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";
import type { PageStyle } from "./looks";
import type { Content, ContentGrid } from "./marks/contentMap";
import type { SkiaScope } from "./SkiaScope";

const PIXELS_PER_TASK = 500_000;

/** Adds the blocks of `content` in `row` to `builder`, and returns their area on a page of `size`. */
function addRowBlocks(
	builder: SkPathBuilder,
	grid: ContentGrid,
	row: number,
	content: Content,
	size: Size,
): number {
	const getX = (column: number): number => Math.round((column * size.width) / grid.width);
	const y = Math.round((row * size.height) / grid.height);
	const height = Math.round(((row + 1) * size.height) / grid.height) - y;
	const contents = grid.contents.subarray(row * grid.width, (row + 1) * grid.width);
	let pixelCount = 0;
	let start = contents.indexOf(content);
	while (start >= 0) {
		let end = start;
		while (contents[end] === content) end++;
		const x = getX(start);
		const width = getX(end) - x;
		builder.addRect({ x, y, width, height });
		pixelCount += width * height;
		start = contents.indexOf(content, end);
	}
	return pixelCount;
}

/**
 * Draws the blocks of each content with its paint, and yields to the event loop at times. They are
 * collected in paths, because each draw call sets up the paint's shaders again.
 */
export async function drawBlocks(
	scope: SkiaScope,
	canvas: SkCanvas,
	{ grid, paints }: PageStyle,
	size: Size,
): Promise<void> {
	const builder = scope.trackObject(scope.api.Skia.PathBuilder.Make());
	for (const [content, paint] of paints) {
		let pixelCount = 0;
		for (let row = 0; row < grid.height; row++) {
			pixelCount += addRowBlocks(builder, grid, row, content, size);
			const isLastRow = row === grid.height - 1;
			if (pixelCount >= PIXELS_PER_TASK || (isLastRow && pixelCount > 0)) {
				canvas.drawPath(scope.trackObject(builder.detach()), paint);
				pixelCount = 0;
				await yieldToEventLoop();
			}
		}
	}
}
