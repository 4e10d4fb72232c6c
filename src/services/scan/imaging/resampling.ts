import type { BlendMode, SkCanvas, SkImage, SkShader } from "@shopify/react-native-skia";
import type { Size } from "@/utils/size";
import { scaleSize } from "@/utils/size";
import type { Quad } from "../geometry";
import { getFlatteningMatrix } from "./perspective";
import { getImageSize, type SkiaScope } from "./SkiaScope";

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
