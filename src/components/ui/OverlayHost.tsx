import { Portal, PortalHost } from "@rn-primitives/portal";
import {
	createContext,
	type PropsWithChildren,
	type ReactElement,
	use,
	useEffect,
	useId,
	useState,
} from "react";
import { StyleSheet } from "react-native";
import { useIsContentHidden } from "@/hooks/ui/useIsContentHidden";
import { ColorSchemeContext } from "@/theme/colorScheme";
import { InertView } from "./InertView";

interface OverlayStack {
	hostName: string;
	overlayIds: string[];
	setOverlayIds(update: (overlayIds: string[]) => string[]): void;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

/** Draws the sheets and dialogs of its descendants above them. Only the top layer is accessible. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
	const hostName = useId();
	const [overlayIds, setOverlayIds] = useState<string[]>([]);
	return (
		<OverlayStackContext value={{ hostName, overlayIds, setOverlayIds }}>
			<InertView isInert={overlayIds.length > 0} style={styles.content}>
				{children}
			</InertView>
			<PortalHost name={hostName} />
		</OverlayStackContext>
	);
}

/** Renders `children` in the nearest `OverlayHost`, outside the navigation context. */
export function Overlay({ children }: PropsWithChildren): ReactElement {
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

const styles = StyleSheet.create({
	content: { flex: 1 },
});
