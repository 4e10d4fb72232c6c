import { Portal, PortalHost } from "@rn-primitives/portal";
import {
	createContext,
	type PropsWithChildren,
	type ReactElement,
	type ReactNode,
	use,
	useEffect,
	useId,
	useState,
} from "react";
import { StyleSheet } from "react-native";
import { useIsContentHidden } from "@/hooks/ui/useIsContentHidden";
import { useIsScreenCovered } from "@/hooks/ui/useIsScreenCovered";
import { ColorSchemeContext } from "@/theme/colorScheme";
import { InertView } from "./InertView";

interface OverlayStack {
	hostName: string;
	overlayIds: string[];
	setOverlayIds(update: (overlayIds: string[]) => string[]): void;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

interface OverlayHostProps extends PropsWithChildren {
	/** Drawn above the sheets and dialogs, and always accessible. */
	foreground?: ReactNode;
}

/** Draws the sheets and dialogs of its descendants above them. Only the top layer is accessible. */
export function OverlayHost({ children, foreground }: OverlayHostProps): ReactElement {
	const hostName = useId();
	const [overlayIds, setOverlayIds] = useState<string[]>([]);
	return (
		<OverlayStackContext value={{ hostName, overlayIds, setOverlayIds }}>
			<InertView isInert={overlayIds.length > 0} style={styles.content}>
				{children}
			</InertView>
			<PortalHost name={hostName} />
			{foreground}
		</OverlayStackContext>
	);
}

export function useIsOverlayOpen(): boolean {
	return Boolean(use(OverlayStackContext)?.overlayIds.length);
}

function OverlayPortal({ children }: PropsWithChildren): ReactElement {
	const stack = use(OverlayStackContext);
	if (!stack) throw new Error("Overlay must be rendered inside an OverlayHost");
	const { hostName, overlayIds, setOverlayIds } = stack;
	const id = useId();
	const colorScheme = use(ColorSchemeContext);
	// A dialog takes the focus and speaks its title when it mounts, so it must not mount under the lock.
	const isHidden = useIsContentHidden();
	const [hasBeenVisible, setHasBeenVisible] = useState(!isHidden);
	if (!isHidden && !hasBeenVisible) setHasBeenVisible(true);

	useEffect(() => {
		setOverlayIds((ids) => [...ids, id]);
		return () => setOverlayIds((ids) => ids.filter((overlayId) => overlayId !== id));
	}, [id, setOverlayIds]);

	const isCovered = overlayIds.slice(0, -1).includes(id);
	return (
		<Portal name={id} hostName={hostName}>
			<InertView key={id} isInert={isCovered} style={StyleSheet.absoluteFill}>
				<ColorSchemeContext value={colorScheme}>{hasBeenVisible && children}</ColorSchemeContext>
			</InertView>
		</Portal>
	);
}

/**
 * Renders `children` in the nearest `OverlayHost`, outside the navigation context. Renders nothing
 * while another screen, such as that of a received file, covers the caller's screen.
 */
export function Overlay({ children }: PropsWithChildren): ReactElement | null {
	return useIsScreenCovered() ? null : <OverlayPortal>{children}</OverlayPortal>;
}

const styles = StyleSheet.create({
	content: { flex: 1 },
});
