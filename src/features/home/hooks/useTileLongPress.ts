import { useEffect, useRef } from "react";
import type { DragMoveParams } from "react-native-sortables";

const MENU_DELAY_MS = 350;
/** A finger that moves less than this is held still. */
export const MIN_DRAG_DISTANCE = 10;

interface StationaryPress {
	menuTimer: ReturnType<typeof setTimeout>;
	origin?: DragMoveParams["touchData"];
}

interface TileLongPress {
	startLongPress(event: { key: string }): void;
	trackMovement(event: DragMoveParams): void;
	cancelMenu(): void;
	endLongPress(): void;
	/** Lifting the finger after a long press or a drag must not press the tile. */
	isLongPressActive(): boolean;
}

/**
 * A long press lifts a tile. Held still, it then opens its menu; moved, it is dragged, and a menu
 * that has opened closes again.
 */
export function useTileLongPress(
	openMenu: (key: string) => void,
	closeMenu: () => void,
): TileLongPress {
	const isActive = useRef(false);
	// Null once the tile has been moved.
	const stationaryPress = useRef<StationaryPress | null>(null);
	useEffect(() => () => clearTimeout(stationaryPress.current?.menuTimer), []);

	function cancelMenu(): void {
		clearTimeout(stationaryPress.current?.menuTimer);
		stationaryPress.current = null;
		closeMenu();
	}

	return {
		startLongPress: ({ key }) => {
			isActive.current = true;
			stationaryPress.current = { menuTimer: setTimeout(() => openMenu(key), MENU_DELAY_MS) };
		},
		trackMovement: ({ touchData }) => {
			if (!stationaryPress.current) return;
			const { menuTimer, origin = touchData } = stationaryPress.current;
			stationaryPress.current = { menuTimer, origin };
			const distanceX = touchData.absoluteX - origin.absoluteX;
			const distanceY = touchData.absoluteY - origin.absoluteY;
			if (Math.hypot(distanceX, distanceY) >= MIN_DRAG_DISTANCE) cancelMenu();
		},
		cancelMenu,
		endLongPress: () => {
			isActive.current = false;
		},
		isLongPressActive: () => isActive.current,
	};
}
