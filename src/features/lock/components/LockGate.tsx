import { type PropsWithChildren, type ReactElement, useState } from "react";
import { type FocusEvent, type GestureResponderEvent, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { InertView } from "@/components/ui/InertView";
import { ContentHiddenContext } from "@/hooks/ui/useIsContentHidden";
import { useServices } from "@/hooks/useServices";
import { isContentHidden } from "@/services/lock/LockService";
import { LockCover } from "./LockCover";

// On Android, a hardware keyboard reaches transparent views, and Enter arrives as a click event.
const KEYBOARD_BLOCKING_PROPS = {
	onClickCapture: (event: GestureResponderEvent) => event.stopPropagation(),
	onFocus: (event: FocusEvent) => event.target.blur(),
};

/**
 * Mounts `children` at the first unlock. Later locks only hide them, so that work in progress
 * survives; a reset unmounts them.
 */
export function LockGate({ children }: PropsWithChildren): ReactElement {
	const { lock, device } = useServices();
	const { status, codeLength } = useStore(lock.state);
	const isHidden = useStore(lock.state, isContentHidden);
	const [isContentMounted, setIsContentMounted] = useState(false);
	if (status === "unlocked" && !isContentMounted) setIsContentMounted(true);
	if (status === "resetting" && isContentMounted) setIsContentMounted(false);

	return (
		<>
			{codeLength !== null && <device.AppSwitcherProtection />}
			<InertView
				isInert={isHidden}
				style={[styles.content, isHidden && styles.hidden]}
				{...(isHidden && KEYBOARD_BLOCKING_PROPS)}
			>
				<ContentHiddenContext value={isHidden}>{isContentMounted && children}</ContentHiddenContext>
			</InertView>
			{isHidden && <LockCover status={status} />}
		</>
	);
}

const styles = StyleSheet.create({
	content: { flex: 1 },
	// Keeps the layout. Without display, a list measures its rows as empty and mounts all of them.
	hidden: { opacity: 0, pointerEvents: "none" },
});
