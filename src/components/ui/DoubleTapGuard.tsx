import { type ReactElement, useEffect } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { createStore, useStore } from "zustand";

const DOUBLE_TAP_INTERVAL_MS = 450;
// Covers the drift of a finger between two taps, but not the center of an adjacent control.
const RADIUS = 28;

export interface Tap {
	x: number;
	y: number;
	time: number;
}

const tapStore = createStore<{ tap: Tap | null }>(() => ({ tap: null }));

/** Returns null for a press without a position: one from a keyboard or a screen reader. */
export function getTap(event: GestureResponderEvent | undefined): Tap | null {
	if (!event?.nativeEvent.pageX) return null;
	return { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, time: performance.now() };
}

/** Blocks touches around `tap`, unless it is too old to be the start of a double tap. */
export function blockSecondTap(tap: Tap | null): void {
	if (tap && performance.now() - tap.time < DOUBLE_TAP_INTERVAL_MS) tapStore.setState({ tap });
}

/**
 * An invisible view that receives the second tap of a double tap. It must be the last child of the
 * root view, so that it covers every screen, overlay and the lock.
 */
export function DoubleTapGuard(): ReactElement | null {
	const tap = useStore(tapStore, (state) => state.tap);

	useEffect(() => {
		if (!tap) return;
		// Starts after the commit, because a slow render also delays the delivery of the second tap.
		const timer = setTimeout(() => tapStore.setState({ tap: null }), DOUBLE_TAP_INTERVAL_MS);
		return () => clearTimeout(timer);
	}, [tap]);

	if (!tap) return null;
	return (
		<View
			collapsable={false}
			style={[styles.guard, { left: tap.x - RADIUS, top: tap.y - RADIUS }]}
		/>
	);
}

const styles = StyleSheet.create({
	guard: { position: "absolute", width: 2 * RADIUS, height: 2 * RADIUS, pointerEvents: "auto" },
});
