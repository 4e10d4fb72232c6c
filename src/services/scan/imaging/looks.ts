import type { SkImage, SkPaint, SkShader } from "@shopify/react-native-skia";
import { getRectangleCorners, type Size } from "../geometry";
import { type Levels, measureLevels } from "./levels";
import { createPaperMap } from "./paper/paperMap";
import { createWarpShader } from "./resampling";
import { getImageSize, type SkiaScope } from "./SkiaScope";
import type { PageLook } from "./types";

/** For each output channel, the weights of the input's red, green and blue. */
type ChannelMix = number[][];

const LUMA = [0.3, 0.59, 0.11];
const GRAY_MIX = [LUMA, LUMA, LUMA];
const COLOR_MIX = [
	[1, 0, 0],
	[0, 1, 0],
	[0, 0, 1],
];
const FULL_RANGE: Levels = { black: 0, white: 1 };

function setColorMatrix(scope: SkiaScope, paint: SkPaint, mix: ChannelMix, levels: Levels): void {
	const gain = 1 / (levels.white - levels.black);
	const colorRows = mix.flatMap((weights) => [
		...weights.map((weight) => weight * gain),
		0,
		-levels.black * gain,
	]);
	const alphaRow = [0, 0, 0, 1, 0];
	paint.setColorFilter(
		scope.track(scope.api.Skia.ColorFilter.MakeMatrix([...colorRows, ...alphaRow])),
	);
}

/** A steep ramp, because a threshold would drop faint strokes and make letters jagged. */
function getBlackWhiteLevels({ black, white }: Levels): Levels {
	const range = white - black;
	return { black: black + 0.6 * range, white: white - 0.04 * range };
}

/** Sets each pixel to its largest channel. Dividing by the result changes no hue. */
function removeHue(scope: SkiaScope, image: SkImage): SkImage {
	return scope.drawImage(getImageSize(image), (canvas) => {
		for (const channel of COLOR_MIX) {
			const paint = scope.createPaint(scope.api.BlendMode.Lighten);
			setColorMatrix(scope, paint, [channel, channel, channel], FULL_RANGE);
			canvas.drawImage(image, 0, 0, paint);
		}
	});
}

/** Skia has no division blend mode, but colour dodge computes destination / (1 - source). */
function divideShader(scope: SkiaScope, shader: SkShader, divisor: SkImage, size: Size): SkShader {
	const { Skia, BlendMode } = scope.api;
	const divisorSize = getImageSize(divisor);
	const inverted = scope.drawImage(divisorSize, (canvas) => {
		canvas.drawImage(divisor, 0, 0);
		canvas.drawColor(Skia.Color("white"), BlendMode.Difference);
	});
	const source = createWarpShader(scope, inverted, getRectangleCorners(divisorSize), size);
	return scope.track(Skia.Shader.MakeBlend(BlendMode.ColorDodge, shader, source));
}

export interface FlatPage {
	shader: SkShader;
	size: Size;
	/** A small copy of what `shader` draws, from which the light is estimated. */
	sample: SkImage;
}

/** Sets the shader and colour filter of `paint` so that one pass draws `page` in `look`. */
export function applyLook(
	scope: SkiaScope,
	paint: SkPaint,
	page: FlatPage,
	look: Exclude<PageLook, "original">,
): void {
	const paperMap = createPaperMap(scope, page.sample);
	let levels = FULL_RANGE;
	if (paperMap) {
		const keepsPaperColor = look === "color" && paperMap.isColored;
		const divisor = keepsPaperColor ? removeHue(scope, paperMap.image) : paperMap.image;
		paint.setShader(divideShader(scope, page.shader, divisor, page.size));
		levels = measureLevels(scope.readPixels(page.sample), scope.readPixels(paperMap.image));
	}
	const mix = look === "color" ? COLOR_MIX : GRAY_MIX;
	setColorMatrix(scope, paint, mix, look === "blackWhite" ? getBlackWhiteLevels(levels) : levels);
}
