import { type PropsWithChildren, type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { InertView } from "@/components/ui/InertView";
import { useLockState } from "@/hooks/lock";
import { ContentHiddenContext } from "@/hooks/ui/useIsContentHidden";
import { useDevice } from "@/hooks/useDevice";
import { isContentHidden } from "@/services/lock/LockService";
import { LockCover } from "./LockCover";

/**
 * Mounts `children` at the first unlock. Later locks only hide them, so that work in progress
 * survives; a reset unmounts them.
 */
export function LockGate({ children }: PropsWithChildren): ReactElement {
	const { AppSwitcherProtection } = useDevice();
	const lockState = useLockState();
	const { status, codeLength } = lockState;
	const isHidden = isContentHidden(lockState);
	const [isContentMounted, setIsContentMounted] = useState(false);
	if (status === "unlocked" && !isContentMounted) setIsContentMounted(true);
	if (status === "resetting" && isContentMounted) setIsContentMounted(false);

	return (
		<>
			{codeLength !== null && <AppSwitcherProtection />}
			<InertView isInert={isHidden} style={[styles.content, isHidden && styles.hidden]}>
				<ContentHiddenContext value={isHidden}>{isContentMounted && children}</ContentHiddenContext>
			</InertView>
			{isHidden && <LockCover status={status} />}
		</>
	);
}

const styles = StyleSheet.create({
	content: { flex: 1 },
	// Keeps the layout. Without display, a list measures its rows as empty and mounts all of them.
	hidden: { opacity: 0 },
});
