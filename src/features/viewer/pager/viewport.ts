import type { SharedValue } from "react-native-reanimated";
import type { Size } from "@/utils/size";

/** The unzoomed size of a page on the screen, and its zoom limit. */
export interface PageLayout extends Size {
	maxScale: number;
}

/** A page's zoom, and the position of its top left corner in the frame. */
export interface Viewport {
	scale: number;
	x: number;
	y: number;
}

export interface PagerValues {
	pageIndex: SharedValue<number>;
	/** The horizontal position in pages. It is fractional while the pages slide. */
	position: SharedValue<number>;
	/** The viewport of the current page. */
	viewport: Record<keyof Viewport, SharedValue<number>>;
	/** A page keeps its viewport while it slides out. */
	previousPage: SharedValue<{ index: number; viewport: Viewport }>;
}

export const INITIAL_VIEWPORT: Viewport = { scale: 1, x: 0, y: 0 };

/** The limits of a page's position along one axis. A page that fits in the frame is centered. */
export function getOffsetRange(pageLength: number, frameLength: number): [number, number] {
	"worklet";
	const freeLength = frameLength - pageLength;
	return freeLength >= 0 ? [freeLength / 2, freeLength / 2] : [freeLength, 0];
}

export function clampViewport({ scale, x, y }: Viewport, page: Size, frame: Size): Viewport {
	"worklet";
	const [minX, maxX] = getOffsetRange(page.width * scale, frame.width);
	const [minY, maxY] = getOffsetRange(page.height * scale, frame.height);
	return { scale, x: Math.min(maxX, Math.max(minX, x)), y: Math.min(maxY, Math.max(minY, y)) };
}

export function getPageViewport(
	values: PagerValues,
	index: number,
	page: Size,
	frame: Size,
): Viewport {
	"worklet";
	const { scale, x, y } = values.viewport;
	const previousPage = values.previousPage.get();
	let viewport = index === previousPage.index ? previousPage.viewport : INITIAL_VIEWPORT;
	if (index === values.pageIndex.get()) viewport = { scale: scale.get(), x: x.get(), y: y.get() };
	return clampViewport(viewport, page, frame);
}

/** Changes the scale, and keeps the point of the page that is at `focus` in its position. */
export function zoomViewport(
	viewport: Viewport,
	scale: number,
	focus: { x: number; y: number },
): Viewport {
	"worklet";
	const ratio = scale / viewport.scale;
	return {
		scale,
		x: focus.x - (focus.x - viewport.x) * ratio,
		y: focus.y - (focus.y - viewport.y) * ratio,
	};
}
