import type { SkColor, SkImage, SkPaint, SkShader } from "@shopify/react-native-skia";
import type { Size } from "@/utils/size";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";
import { getRectangleCorners } from "../geometry";
import { GRAY_MIX, IDENTITY_MIX, setColorMatrix } from "./colorMatrix";
import { getContentLevels } from "./contentLevels";
import { Content, type ContentGrid, mapContent } from "./marks/contentMap";
import { analyzePaper } from "./paper/analyzePaper";
import { drawBlankPage, drawDodgeSource, reduceSample } from "./paper/paperImages";
import { isPassportPortrait } from "./paper/pictures";
import { getPaperRatios } from "./paper/tint";
import type { PaperClues } from "./paperFormats";
import { createWarpShader } from "./resampling";
import { getImageSize, type SkiaScope } from "./SkiaScope";
import type { PageLook } from "./types";

export interface FlatPage {
	shader: SkShader;
	size: Size;
	/** A small copy of what `shader` draws, in whole blocks. */
	sample: SkImage;
	isCropped: boolean;
	isCard: boolean;
}

/** How to draw a page. Blank blocks are not drawn, which saves most of the time. */
export interface PageStyle {
	grid: ContentGrid;
	paints: Map<Content, SkPaint>;
	blankColor: SkColor;
	clues?: PaperClues;
}

/** Rendering can yield to the event loop after each row of the grid. */
const PLAIN_ROW_COUNT = 64;
const WHITE: SkColor = Float32Array.of(1, 1, 1, 1);

/** Draws all of `shader` as it is, or in gray for the looks without color. */
export function createPlainStyle(scope: SkiaScope, shader: SkShader, look: PageLook): PageStyle {
	const paint = scope.createShaderPaint(shader);
	if (look === "gray" || look === "blackWhite") setColorMatrix(scope, paint, { mix: GRAY_MIX });
	const contents = new Uint8Array(PLAIN_ROW_COUNT).fill(Content.Picture);
	return {
		grid: { width: 1, height: PLAIN_ROW_COUNT, contents },
		paints: new Map([[Content.Picture, paint]]),
		blankColor: WHITE,
	};
}

/** Evens out the light on `flatPage` and strengthens its strokes, unless it shows no paper. */
export async function createCleanStyle(
	scope: SkiaScope,
	flatPage: FlatPage,
	look: PageLook,
): Promise<PageStyle> {
	const { Skia, BlendMode } = scope.api;
	const { shader, size, sample, isCropped, isCard } = flatPage;
	const { page, background, cells } = reduceSample(scope, sample);
	const paper = analyzePaper(cells, isCard);
	if (!paper) return createPlainStyle(scope, shader, look);
	await yieldToEventLoop();

	const { tint } = paper;
	const keptTint = look === "color" ? tint : null;
	const blankPage = drawBlankPage(scope, background, paper);
	const contentMap = mapContent({
		sample: scope.readPixels(sample),
		page: scope.readPixels(page),
		blankPage: scope.readPixels(blankPage),
		paper,
		isCropped,
		keepsPaper: keptTint !== null,
	});
	const clues = {
		printHeight: contentMap.printHeight,
		isTinted: tint !== null,
		hasPassportPortrait: paper.pictures.some((picture) => isPassportPortrait(picture, paper)),
	};
	if (look === "original") return { ...createPlainStyle(scope, shader, look), clues };

	const dodgeSource = drawDodgeSource(scope, blankPage, tint);
	const light = createWarpShader(scope, dodgeSource, getRectangleCorners(getImageSize(page)), size);
	const evenPage = scope.trackObject(Skia.Shader.MakeBlend(BlendMode.ColorDodge, shader, light));
	const mix = look === "color" ? IDENTITY_MIX : GRAY_MIX;
	const paints = new Map<Content, SkPaint>();
	for (const [content, { black, white }] of getContentLevels(contentMap.levels, tint, look)) {
		const paint = scope.createShaderPaint(evenPage);
		const gain = 1 / (white - black);
		setColorMatrix(scope, paint, { mix, gain, offset: -black * gain });
		paints.set(content, paint);
	}
	return {
		grid: contentMap,
		paints,
		blankColor: keptTint ? Float32Array.of(...getPaperRatios(keptTint), 1) : WHITE,
		clues,
	};
}
