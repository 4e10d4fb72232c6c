import { scaleSize } from "@/utils/size";
import { encodePage, OUTPUT_SETTINGS } from "./pageEncoding";
import { A4, estimateCardSize, MILLIMETERS_PER_INCH } from "./paperFormats";
import { drawPage } from "./renderPage";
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

/** Renders one or two `sides` of a card at true size, one in each half of an A4 page. */
export async function renderCardPage(
	api: SkiaApi,
	sides: CardSide[],
	output: PageOutput,
): Promise<RenderedPage> {
	const { dpi, jpegQuality } = OUTPUT_SETTINGS[CARD_OUTPUTS[output] ?? output];
	const pixelsPerMillimeter = dpi / MILLIMETERS_PER_INCH;
	const pageSize = scaleSize(A4, pixelsPerMillimeter);
	const scope = new SkiaScope(api);
	try {
		const surface = scope.createSurface(pageSize);
		const canvas = surface.getCanvas();
		canvas.clear(api.Skia.Color("white"));
		for (const [index, { photoBytes, edit }] of sides.entries()) {
			const { image, layout } = await drawPage(scope, photoBytes, edit, ({ fullSize }) =>
				Math.min(1, (estimateCardSize(fullSize).width * pixelsPerMillimeter) / fullSize.width),
			);
			const cardSize = scaleSize(estimateCardSize(layout.fullSize), pixelsPerMillimeter);
			const centerY = ((index + 0.5) * pageSize.height) / 2;
			canvas.save();
			canvas.translate(
				Math.round((pageSize.width - cardSize.width) / 2),
				Math.round(centerY - cardSize.height / 2),
			);
			drawStretched(scope, canvas, image, cardSize, api.BlendMode.Src);
			canvas.restore();
		}
		return encodePage(api, scope.finishSurface(surface), jpegQuality, A4);
	} finally {
		scope.releaseAll();
	}
}
