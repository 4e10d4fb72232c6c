import type { SkImage } from "@shopify/react-native-skia";
import { type Size, scaleSize } from "@/utils/size";
import { getPointAt } from "../detection/lineGeometry";
import type { PrintLine } from "../detection/print/printLines";
import { WINDOW_HEIGHT, WINDOW_WIDTH } from "../detection/print/printModel";
import type { PrintSample } from "../detection/print/readPrint";
import { type Point, type Quad, scaleQuad } from "../geometry";
import { getPageLayout, getPageScale } from "./pageLayout";
import { getFlatteningMatrix, invertMatrix, transformPoint } from "./perspective";
import { drawFlattened, drawTiles, type Tile } from "./resampling";
import { getImageSize, type SkiaScope } from "./SkiaScope";

/** The resolution of an A4 page with as many pixels. The lines of small print stay apart. */
const SAMPLE_DPI = 70;
/** In thicknesses of a line. It includes ascenders and descenders. */
const STRIP_HEIGHT = 1.75;

function getWindowCount({ length, thickness }: PrintLine, maxCount: number): number {
	const windowLength = (WINDOW_WIDTH / WINDOW_HEIGHT) * STRIP_HEIGHT * thickness;
	return Math.min(maxCount, Math.floor(length / windowLength));
}

/** Returns the tile that puts the middle of `line` in row `index` of an image of strips. */
function createStrip(
	line: PrintLine,
	index: number,
	maxCount: number,
	getPhotoPoint: (point: Point) => Point,
): Tile {
	const scale = (STRIP_HEIGHT * line.thickness) / WINDOW_HEIGHT;
	const width = getWindowCount(line, maxCount) * WINDOW_WIDTH;
	const centerY = (index + 0.5) * WINDOW_HEIGHT;
	return {
		bounds: { x: 0, y: index * WINDOW_HEIGHT, width, height: WINDOW_HEIGHT },
		getSource: ({ x, y }) =>
			getPhotoPoint(getPointAt(line.axis, (x - width / 2) * scale, (y - centerY) * scale)),
	};
}

/** Samples the part of `photo` inside `corners`, which are in a copy of `copySize`, or all of it. */
export function samplePrint(
	scope: SkiaScope,
	photo: SkImage,
	corners: Quad | null = null,
	copySize: Size = getImageSize(photo),
): PrintSample {
	const photoSize = getImageSize(photo);
	const photoCorners = corners && scaleQuad(corners, copySize, photoSize);
	const layout = getPageLayout(photoSize, { corners: photoCorners, rotation: 0 });
	const size = scaleSize(layout.fullSize, getPageScale(layout, SAMPLE_DPI));
	const matrix = invertMatrix(getFlatteningMatrix(layout.corners, size));
	const getPhotoPoint = (point: Point): Point => transformPoint(matrix, point);
	return {
		pixels: scope.readPixels(drawFlattened(scope, photo, layout.corners, size)),
		readStrips(lines, windowCount) {
			const tiles = lines.map((line, row) => createStrip(line, row, windowCount, getPhotoPoint));
			const stripsSize = {
				width: windowCount * WINDOW_WIDTH,
				height: lines.length * WINDOW_HEIGHT,
			};
			return scope.readPixels(drawTiles(scope, photo, stripsSize, tiles));
		},
	};
}
