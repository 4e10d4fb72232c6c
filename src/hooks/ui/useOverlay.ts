import {
	type ComponentType,
	createElement,
	type ReactElement,
	useCallback,
	useRef,
	useState,
} from "react";

export interface OverlayProps {
	onClose(): void;
}

export type OpenOverlay = <Props extends OverlayProps>(
	Component: ComponentType<Props>,
	props: Omit<Props, "onClose">,
) => void;

/** Holds one sheet or dialog at a time. The caller renders the returned element. */
export function useOverlay(): [ReactElement | null, OpenOverlay] {
	const [overlay, setOverlay] = useState<ReactElement | null>(null);
	const openCount = useRef(0);

	const openOverlay = useCallback<OpenOverlay>((Component, props) => {
		const key = String(++openCount.current);
		// A late close must not remove an overlay that has replaced this one.
		const onClose = (): void => setOverlay((current) => (current?.key === key ? null : current));
		setOverlay(createElement(Component as ComponentType<OverlayProps>, { ...props, key, onClose }));
	}, []);

	return [overlay, openOverlay];
}
