import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useHardwareBack } from "@/hooks/ui/useHardwareBack";
import { Overlay } from "./OverlayHost";

interface ModalLayerProps extends PropsWithChildren {
	/** The accessible name. */
	label: string;
	onClose(): void;
}

/** Covers the whole screen. Android's Back and a screen reader's escape gesture close it. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactElement {
	useHardwareBack(onClose);
	return (
		<Overlay>
			<View
				role="dialog"
				aria-modal
				aria-label={label}
				onAccessibilityEscape={onClose}
				style={styles.layer}
			>
				{children}
			</View>
		</Overlay>
	);
}

const styles = StyleSheet.create({
	layer: { flex: 1 },
});
