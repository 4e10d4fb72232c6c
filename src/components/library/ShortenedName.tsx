import { type ReactElement, useLayoutEffect, useRef, useState } from "react";
import { type LayoutChangeEvent, View } from "react-native";
import { shortenMiddle } from "@/utils/shortenMiddle";

// A shorter name is not measured, and shortening stops here.
const MIN_SHORTENED_LENGTH = 12;

interface ShortenedNameProps {
	name: string;
	lineHeight: number;
	maxLineCount: number;
	children(text: string): ReactElement;
}

/**
 * A name that loses its middle when it needs too many lines, because similar names tend to differ
 * at the end. Android's own `ellipsizeMode="middle"` works for one line only.
 */
export function ShortenedName({
	name,
	lineHeight,
	maxLineCount,
	children,
}: ShortenedNameProps): ReactElement {
	const viewRef = useRef<View>(null);
	const measuredWidth = useRef(0);
	const [resizeCount, setResizeCount] = useState(0);
	const layoutKey = `${resizeCount} ${lineHeight} ${name}`;
	const [shortening, setShortening] = useState({ layoutKey, keptFraction: 1 });
	const keptFraction = shortening.layoutKey === layoutKey ? shortening.keptFraction : 1;
	const text = shortenMiddle(name, keptFraction);

	useLayoutEffect(() => {
		if (name.length * keptFraction <= MIN_SHORTENED_LENGTH) return;
		viewRef.current?.measure((_x, _y, width, height) => {
			measuredWidth.current = width;
			const lineCount = Math.round(height / lineHeight);
			if (lineCount <= maxLineCount) return;
			// The last line may be almost empty.
			const factor = Math.min(0.9, maxLineCount / (lineCount - 1));
			setShortening({ layoutKey, keptFraction: keptFraction * factor });
		});
	}, [name, layoutKey, lineHeight, maxLineCount, keptFraction]);

	function detectResize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
		if (Math.abs(layout.width - measuredWidth.current) > 1) setResizeCount(resizeCount + 1);
	}

	return (
		<View ref={viewRef} onLayout={name.length > MIN_SHORTENED_LENGTH ? detectResize : undefined}>
			{children(text)}
		</View>
	);
}
