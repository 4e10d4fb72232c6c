import type { SkCanvas } from "@shopify/react-native-skia";
import { type Size, scaleSize } from "@/utils/size";
import { drawPage } from "./drawPage";
import { encodePage, OUTPUT_SETTINGS } from "./pageEncoding";
import type { PageLayout } from "./pageLayout";
import { A4, estimateCardSize, MILLIMETERS_PER_INCH } from "./paperFormats";
import { drawStretched } from "./resampling";
import { SkiaScope } from "./SkiaScope";
import type { PageEdit, PageOutput, RenderedPage, SkiaApi } from "./types";

export interface CardSide {
	photoBytes: Uint8Array;
	edit: PageEdit;
}

/** Cards have finer print than sheets, and the blank rest of the page takes few bytes. */
const CARD_OUTPUTS: Partial<Record<PageOutput, PageOutput>> = {
	small: "standard",
	standard: "high",
	source: "high",
};

/** In millimeters: half of the page, less a margin that printers need. */
const MAX_SIDE_SIZE: Size = { width: A4.width - 10, height: A4.height / 2 - 10 };

/** A long ticket is scaled down, so that it is neither cut off nor drawn over the other side. */
function getSideSize({ fullSize }: PageLayout, pixelsPerMillimeter: number): Size {
	const size = estimateCardSize(fullSize);
	const scale = Math.min(1, MAX_SIDE_SIZE.width / size.width, MAX_SIDE_SIZE.height / size.height);
	return scaleSize(size, scale * pixelsPerMillimeter);
}

/** Draws `side` at true size, centered on the canvas's origin. */
async function drawCardSide(
	api: SkiaApi,
	canvas: SkCanvas,
	{ photoBytes, edit }: CardSide,
	pixelsPerMillimeter: number,
): Promise<void> {
	const scope = new SkiaScope(api);
	try {
		const { image, layout } = await drawPage(scope, photoBytes, edit, {
			getScale: (side) =>
				Math.min(1, getSideSize(side, pixelsPerMillimeter).width / side.fullSize.width),
			isCard: true,
		});
		const size = getSideSize(layout, pixelsPerMillimeter);
		canvas.translate(-Math.round(size.width / 2), -Math.round(size.height / 2));
		drawStretched(scope, canvas, image, size, api.BlendMode.Src);
	} finally {
		scope.releaseAll();
	}
}

/** Renders one or two `sides` of a card at true size, one in each half of an A4 page. */
export async function renderCardPage(
	api: SkiaApi,
	sides: CardSide[],
	output: PageOutput,
): Promise<RenderedPage> {
	const { dpi, jpegQuality } = OUTPUT_SETTINGS[CARD_OUTPUTS[output] ?? output];
	const pixelsPerMillimeter = dpi / MILLIMETERS_PER_INCH;
	const { width, height } = scaleSize(A4, pixelsPerMillimeter);
	const scope = new SkiaScope(api);
	try {
		const surface = scope.createSurface({ width, height });
		const canvas = surface.getCanvas();
		canvas.clear(api.Skia.Color("white"));
		for (const [index, side] of sides.entries()) {
			canvas.save();
			canvas.translate(Math.round(width / 2), Math.round(((index + 0.5) * height) / 2));
			await drawCardSide(api, canvas, side, pixelsPerMillimeter);
			canvas.restore();
		}
		return encodePage(api, scope.finishSurface(surface), jpegQuality, A4);
	} finally {
		scope.releaseAll();
	}
}
