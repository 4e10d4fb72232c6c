import type { BlendMode, SkColor, SkImage, SkPaint, SkShader } from "@shopify/react-native-skia";
import type { Size } from "@/utils/size";
import { getRectangleCorners } from "../geometry";
import { GRAY_MIX, IDENTITY_MIX, setColorMatrix } from "./colorMatrix";
import { measureLevels } from "./levels";
import { createPaperMap, type PaperMap } from "./paper/paperMap";
import { createWarpShader, drawStretched } from "./resampling";
import { getImageSize, type SkiaScope } from "./SkiaScope";
import type { PageLook } from "./types";

interface FlatPage {
	shader: SkShader;
	size: Size;
	/** A small copy of what `shader` draws, from which the light is estimated. */
	sample: SkImage;
}

type CleanLook = Exclude<PageLook, "original">;

/** A ramp, because a threshold would drop faint strokes and make letters jagged. */
const BLACK_WHITE_RAMP = { gain: 1.5, offset: -0.44 };
const BLACK_WHITE_MIN_BLACK = 0.55;
/** In black and white, filled areas above this fraction of the paper's brightness turn white. */
const BLACK_WHITE_FILL_LEVEL = 0.85;
/** The black level of pictures and filled areas, which is low to keep their dark tones. */
const PICTURE_BLACK = 0.07;
/** A higher black level would oversaturate coloured paper. */
const COLORED_PAPER_BLACK = 0.2;

function createGray(level: number): SkColor {
	return Float32Array.of(level, level, level, 1);
}

function keepsPaperColor(paperMap: PaperMap, look: CleanLook): boolean {
	return look === "color" && paperMap.isColored;
}

/** Draws the page as the camera would have seen it blank. */
function drawBlankPage(scope: SkiaScope, paperMap: PaperMap, look: CleanLook): SkImage {
	const { Lighten, Modulate, Src } = scope.api.BlendMode;
	const size = getImageSize(paperMap.background);
	const blankPage = scope.drawImage(size, (canvas) => {
		drawStretched(scope, canvas, paperMap.coveredPaper, size, Src);
		if (look === "blackWhite") canvas.drawColor(createGray(BLACK_WHITE_FILL_LEVEL), Modulate);
		// A divisor that is nowhere darker than the background cannot overexpose a stroke.
		canvas.drawImage(paperMap.background, 0, 0, scope.createPaint(Lighten));
	});
	return keepsPaperColor(paperMap, look) ? removeHue(scope, blankPage) : blankPage;
}

/** Sets each pixel to its largest channel. Dividing by the result changes no hue. */
function removeHue(scope: SkiaScope, image: SkImage): SkImage {
	return scope.drawImage(getImageSize(image), (canvas) => {
		for (const channel of IDENTITY_MIX) {
			const paint = scope.createPaint(scope.api.BlendMode.Lighten);
			setColorMatrix(scope, paint, { mix: [channel, channel, channel] });
			canvas.drawImage(image, 0, 0, paint);
		}
	});
}

/** Colour dodge computes `page / (1 - source)`, so the source is `1 - white * blankPage`. */
function drawDodgeSource(scope: SkiaScope, blankPage: SkImage, white: number): SkImage {
	const paint = scope.createPaint(scope.api.BlendMode.Src);
	setColorMatrix(scope, paint, { gain: -white, offset: 1 });
	return scope.drawImage(getImageSize(blankPage), (canvas) =>
		canvas.drawImage(blankPage, 0, 0, paint),
	);
}

/** Colour burn computes `1 - (1 - page) / source`, so the source is 1 minus the black level. */
function drawBurnSource(scope: SkiaScope, paperMask: SkImage, black: number): SkImage {
	const paint = scope.createPaint(scope.api.BlendMode.Src);
	setColorMatrix(scope, paint, { gain: PICTURE_BLACK - black, offset: 1 - PICTURE_BLACK });
	return scope.drawImage(getImageSize(paperMask), (canvas) =>
		canvas.drawImage(paperMask, 0, 0, paint),
	);
}

function adjustBlackLevel(black: number, paperMap: PaperMap, look: CleanLook): number {
	if (look === "blackWhite") return Math.max(black, BLACK_WHITE_MIN_BLACK);
	return keepsPaperColor(paperMap, look) ? COLORED_PAPER_BLACK : black;
}

/** Returns a shader of `page` with white paper and stronger strokes. */
function cleanPage(
	scope: SkiaScope,
	page: FlatPage,
	paperMap: PaperMap,
	look: CleanLook,
): SkShader {
	const { ColorBurn, ColorDodge } = scope.api.BlendMode;
	const blendImage = (mode: BlendMode, shader: SkShader, image: SkImage) => {
		const corners = getRectangleCorners(getImageSize(image));
		const source = createWarpShader(scope, image, corners, page.size);
		return scope.trackObject(scope.api.Skia.Shader.MakeBlend(mode, shader, source));
	};
	const levels = measureLevels(
		scope.readPixels(page.sample),
		scope.readPixels(paperMap.background),
	);
	const dodgeSource = drawDodgeSource(scope, drawBlankPage(scope, paperMap, look), levels.white);
	const burnSource = drawBurnSource(
		scope,
		paperMap.mask,
		adjustBlackLevel(levels.black, paperMap, look),
	);
	return blendImage(ColorBurn, blendImage(ColorDodge, page.shader, dodgeSource), burnSource);
}

/** Sets the shader and colour filter of `paint` so that one pass draws `page` in `look`. */
export function applyLook(scope: SkiaScope, paint: SkPaint, page: FlatPage, look: CleanLook): void {
	const paperMap = createPaperMap(scope, page.sample);
	if (paperMap) paint.setShader(cleanPage(scope, page, paperMap, look));
	if (look === "color") return;
	// Without paper there is no white level, and the ramp could turn the whole page black.
	const ramp = look === "blackWhite" && paperMap ? BLACK_WHITE_RAMP : {};
	setColorMatrix(scope, paint, { mix: GRAY_MIX, ...ramp });
}
