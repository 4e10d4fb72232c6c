import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import { clamp, useSharedValue, withDecay } from "react-native-reanimated";
import type { Size } from "@/utils/size";
import type { PagerState } from "./usePagerState";
import { getOffsetRange, type PageLayout, zoomViewport } from "./viewport";

// A release is projected this far along its velocity, so that a short flick turns the page.
const PROJECTION_SECONDS = 0.2;
const MIN_SWIPE_DISTANCE = 100;

/** Returns -1, 0 or 1. A flick against the direction of the drag cancels the swipe. */
function getPageStep(dragDistance: number, velocity: number): number {
	"worklet";
	const direction = Math.sign(dragDistance);
	const projectedDistance = direction * (dragDistance + velocity * PROJECTION_SECONDS);
	return projectedDistance < MIN_SWIPE_DISTANCE ? 0 : -direction;
}

/** Swipes between pages, pans a zoomed or long page, and zooms by pinch or double tap. */
export function usePagerGesture(
	{ values, getViewport, setViewport, selectPage }: PagerState,
	pages: PageLayout[],
	frame: Size,
): ComposedGesture {
	const { pageIndex, position } = values;
	const { x, y } = values.viewport;
	const touchOrigin = useSharedValue({ x: 0, y: 0 });
	const isSwiping = useSharedValue(false);

	const pan = Gesture.Pan()
		.averageTouches(true)
		.onBegin(({ absoluteX, absoluteY }) => {
			touchOrigin.set({ x: absoluteX, y: absoluteY });
			// Stops a page that is still scrolling.
			setViewport(getViewport(pageIndex.get()));
		})
		.onStart(({ absoluteX, absoluteY, numberOfPointers }) => {
			const distanceX = absoluteX - touchOrigin.get().x;
			const isHorizontal = Math.abs(distanceX) > Math.abs(absoluteY - touchOrigin.get().y);
			const viewport = getViewport(pageIndex.get());
			const pageWidth = pages[pageIndex.get()].width * viewport.scale;
			const [minX, maxX] = getOffsetRange(pageWidth, frame.width);
			const isAtEdge = Math.abs(viewport.x - (distanceX > 0 ? maxX : minX)) < 1;
			isSwiping.set(numberOfPointers === 1 && isHorizontal && isAtEdge);
		})
		.onChange(({ changeX, changeY }) => {
			if (isSwiping.get()) {
				position.set(clamp(position.get() - changeX / frame.width, 0, pages.length - 1));
				return;
			}
			const viewport = getViewport(pageIndex.get());
			setViewport({ scale: viewport.scale, x: viewport.x + changeX, y: viewport.y + changeY });
		})
		.onEnd(({ absoluteX, velocityX, velocityY }) => {
			if (isSwiping.get()) {
				const step = getPageStep(absoluteX - touchOrigin.get().x, velocityX);
				selectPage(pageIndex.get() + step, true);
				return;
			}
			const { width, height } = pages[pageIndex.get()];
			const { scale } = getViewport(pageIndex.get());
			x.set(withDecay({ velocity: velocityX, clamp: getOffsetRange(width * scale, frame.width) }));
			y.set(
				withDecay({ velocity: velocityY, clamp: getOffsetRange(height * scale, frame.height) }),
			);
		});

	const pinch = Gesture.Pinch()
		.onStart(() => {
			isSwiping.set(false);
			selectPage(pageIndex.get(), true);
		})
		.onChange(({ scaleChange, focalX, focalY }) => {
			const viewport = getViewport(pageIndex.get());
			const scale = clamp(viewport.scale * scaleChange, 1, pages[pageIndex.get()].maxScale);
			setViewport(zoomViewport(viewport, scale, { x: focalX, y: focalY }));
		});

	const doubleTap = Gesture.Tap()
		.numberOfTaps(2)
		.onStart((focus) => {
			const viewport = getViewport(pageIndex.get());
			const scale = viewport.scale > 1 ? 1 : (1 + pages[pageIndex.get()].maxScale) / 2;
			setViewport(zoomViewport(viewport, scale, focus), true);
		});

	return Gesture.Race(Gesture.Simultaneous(pan, pinch), doubleTap);
}
