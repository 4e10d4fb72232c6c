import { useEffect, useRef } from "react";
import type { DragMoveParams } from "react-native-sortables";

const MENU_DELAY_MS = 350;
/** A finger that moves less than this is held still. */
export const MIN_DRAG_DISTANCE = 10;

interface Hold {
	menuTimer: ReturnType<typeof setTimeout>;
	origin?: DragMoveParams["touchData"];
}

interface TileHold {
	startHold(event: { key: string }): void;
	trackHold(event: DragMoveParams): void;
	cancelMenu(): void;
	endHold(): void;
	/** Lifting the finger after a hold or a drag must not press the tile. */
	isHolding(): boolean;
}

/**
 * A long press lifts a tile. Held still, it then opens its menu; moved, it is dragged, and a menu
 * that has opened closes again.
 */
export function useTileHold(openMenu: (key: string) => void, closeMenu: () => void): TileHold {
	const isHeld = useRef(false);
	// Null once the tile has been moved.
	const stillHold = useRef<Hold | null>(null);
	useEffect(() => () => clearTimeout(stillHold.current?.menuTimer), []);

	function cancelMenu(): void {
		clearTimeout(stillHold.current?.menuTimer);
		stillHold.current = null;
		closeMenu();
	}

	return {
		startHold: ({ key }) => {
			isHeld.current = true;
			stillHold.current = { menuTimer: setTimeout(() => openMenu(key), MENU_DELAY_MS) };
		},
		trackHold: ({ touchData }) => {
			if (!stillHold.current) return;
			const { menuTimer, origin = touchData } = stillHold.current;
			stillHold.current = { menuTimer, origin };
			const distanceX = touchData.absoluteX - origin.absoluteX;
			const distanceY = touchData.absoluteY - origin.absoluteY;
			if (Math.hypot(distanceX, distanceY) >= MIN_DRAG_DISTANCE) cancelMenu();
		},
		cancelMenu,
		endHold: () => {
			isHeld.current = false;
		},
		isHolding: () => isHeld.current,
	};
}
