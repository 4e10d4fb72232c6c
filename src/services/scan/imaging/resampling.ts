import type { BlendMode, SkCanvas, SkImage, SkRect, SkShader } from "@shopify/react-native-skia";
import type { Size } from "@/utils/size";
import { scaleSize } from "@/utils/size";
import type { Point, Quad } from "../geometry";
import { getFlatteningMatrix, invertMatrix, type Matrix, transformPoint } from "./perspective";
import { getImageSize, type SkiaScope } from "./SkiaScope";

export interface Tile {
	bounds: SkRect;
	/** Returns the point of the source image that belongs at `point` of the result. */
	getSource(point: Point): Point;
}

/** In pixels. Perspective bends a tile of this size by a fraction of a pixel. */
const TILE_SIZE = 48;

/** Draws `image` over a rectangle of `size` at the origin. Downscaling averages areas. */
export function drawStretched(
	scope: SkiaScope,
	canvas: SkCanvas,
	image: SkImage,
	size: Size,
	blendMode: BlendMode,
): void {
	const { FilterMode, MipmapMode } = scope.api;
	const paint = scope.createPaint(blendMode);
	canvas.save();
	canvas.scale(size.width / image.width(), size.height / image.height());
	canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest, paint);
	canvas.restore();
}

export function scaleImage(scope: SkiaScope, image: SkImage, scale: number): SkImage {
	const size = scaleSize(getImageSize(image), scale);
	return scope.drawImage(size, (canvas) => {
		drawStretched(scope, canvas, image, size, scope.api.BlendMode.Src);
	});
}

/** Creates a shader that shows the part of `image` inside `corners` as a rectangle of `size`. */
export function createWarpShader(
	scope: SkiaScope,
	image: SkImage,
	corners: Quad,
	size: Size,
): SkShader {
	const { Skia, FilterMode, MipmapMode, TileMode } = scope.api;
	const matrix = scope.trackObject(Skia.Matrix(getFlatteningMatrix(corners, size)));
	return scope.trackObject(
		image.makeShaderOptions(
			TileMode.Clamp,
			TileMode.Clamp,
			FilterMode.Linear,
			MipmapMode.None,
			matrix,
		),
	);
}

/** Returns the affine matrix that maps the image to the canvas as `tile` does at its center. */
function getTileMatrix({ bounds, getSource }: Tile): Matrix {
	const x = bounds.x + bounds.width / 2;
	const y = bounds.y + bounds.height / 2;
	const center = getSource({ x, y });
	const right = getSource({ x: x + 1, y });
	const below = getSource({ x, y: y + 1 });
	const rows = (["x", "y"] as const).flatMap((axis) => {
		const horizontal = right[axis] - center[axis];
		const vertical = below[axis] - center[axis];
		return [horizontal, vertical, center[axis] - horizontal * x - vertical * y];
	});
	return invertMatrix([...rows, 0, 0, 1]);
}

/** Assembles an image of `size` from parts of `image`. Downscaling averages areas. */
export function drawTiles(scope: SkiaScope, image: SkImage, size: Size, tiles: Tile[]): SkImage {
	const { ClipOp, FilterMode, MipmapMode, TileMode } = scope.api;
	const { Clamp } = TileMode;
	const shader = image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.Nearest);
	const paint = scope.createShaderPaint(scope.trackObject(shader));
	return scope.drawImage(size, (canvas) => {
		for (const tile of tiles) {
			canvas.save();
			canvas.clipRect(tile.bounds, ClipOp.Intersect, false);
			canvas.concat(getTileMatrix(tile));
			canvas.drawPaint(paint);
			canvas.restore();
		}
	});
}

/**
 * Returns the part of `image` inside `corners` as a rectangle of `size`, however much smaller.
 * It draws affine tiles, because raster surfaces ignore mipmaps under a perspective matrix.
 */
export function drawFlattened(
	scope: SkiaScope,
	image: SkImage,
	corners: Quad,
	size: Size,
): SkImage {
	const matrix = invertMatrix(getFlatteningMatrix(corners, size));
	const getSource = (point: Point): Point => transformPoint(matrix, point);
	const tiles: Tile[] = [];
	for (let y = 0; y < size.height; y += TILE_SIZE) {
		for (let x = 0; x < size.width; x += TILE_SIZE) {
			tiles.push({ bounds: { x, y, width: TILE_SIZE, height: TILE_SIZE }, getSource });
		}
	}
	return drawTiles(scope, image, size, tiles);
}
