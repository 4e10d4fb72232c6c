import { type PropsWithChildren, type ReactElement, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { InertView } from "@/components/ui/InertView";
import { ContentHiddenContext } from "@/hooks/useIsContentHidden";
import { useServices } from "@/hooks/useServices";
import { isContentHidden } from "@/services/lock/LockService";
import { LockCover } from "./LockCover";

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
				style={[styles.content, isHidden && styles.hidden, status !== "unlocked" && styles.locked]}
			>
				<ContentHiddenContext value={isHidden}>{isContentMounted && children}</ContentHiddenContext>
			</InertView>
			{isHidden && <LockCover status={status} />}
		</>
	);
}

const styles = StyleSheet.create({
	content: { flex: 1 },
	// Keeps the layout, and with it scroll positions.
	hidden: { opacity: 0, pointerEvents: "none" },
	// On Android, a hardware keyboard can focus a transparent view, but not one without display.
	locked: { display: Platform.OS === "android" ? "none" : "flex" },
});
