import type { BlendMode, SkCanvas, SkImage, SkShader } from "@shopify/react-native-skia";
import type { Quad, Size } from "../geometry";
import { getFlatteningMatrix } from "./perspective";
import type { SkiaScope } from "./SkiaScope";

/** Draws `image` so that it covers a rectangle of `size` at the origin. */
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

/** Returns a copy of `image` at `scale`. Downscaling averages areas, so it does not alias. */
export function scaleImage(scope: SkiaScope, image: SkImage, scale: number): SkImage {
	const size = {
		width: Math.max(1, Math.round(image.width() * scale)),
		height: Math.max(1, Math.round(image.height() * scale)),
	};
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
	const matrix = scope.track(Skia.Matrix(getFlatteningMatrix(corners, size)));
	return scope.track(
		image.makeShaderOptions(
			TileMode.Clamp,
			TileMode.Clamp,
			FilterMode.Linear,
			MipmapMode.None,
			matrix,
		),
	);
}
