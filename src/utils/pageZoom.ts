import { fitSize, type Size, scaleSize } from "./size";

// Above a phone's screenshot (2.2), below a till receipt.
const MIN_LONG_PAGE_RATIO = 2.5;
const MIN_ZOOM_LIMIT = 4;

export interface PdfLayout {
	/** Whether the pages fill the width and scroll vertically. Otherwise each is swiped whole. */
	isContinuous: boolean;
	maxScale: number;
}

function isLongPage({ width, height }: Size): boolean {
	return height > width * MIN_LONG_PAGE_RATIO;
}

/** The size of an unzoomed page: a long one has the frame's width, any other fits inside it. */
export function getDisplaySize(page: Size, frame: Size, sideMargin: number): Size {
	if (isLongPage(page)) return scaleSize(page, frame.width / page.width);
	const bounds = { width: frame.width - 2 * sideMargin, height: frame.height };
	return page.width > 0 ? fitSize(page, bounds) : bounds;
}

/** A page of any shape can be zoomed until it covers the frame twice each way. */
export function getMaxScale(displaySize: Size, frame: Size): number {
	const coverScale = Math.max(frame.width / displaySize.width, frame.height / displaySize.height);
	return Math.max(MIN_ZOOM_LIMIT, 2 * coverScale);
}

/** The native PDF view has one layout and one scale for all pages of a file. */
export function getPdfLayout(pageSizes: Size[]): PdfLayout {
	const pages = pageSizes.filter(({ width }) => width > 0);
	const isContinuous = pages.some(isLongPage);
	const largestSide = Math.max(
		...pages.map(({ width, height }) => (isContinuous ? width : Math.max(width, height))),
	);
	// The least is that of A4, so that loading an ordinary file does not change the layout.
	const widthRatio = Math.max(1.5, ...pages.map(({ width }) => largestSide / width));
	return { isContinuous, maxScale: MIN_ZOOM_LIMIT * widthRatio };
}
