import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions, View } from "react-native";
import { MAX_FONT_SCALE, Text } from "@/components/ui/Text";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import { splitByMatches } from "@/services/library/searchTerms";
import { shortenMiddle } from "@/utils/shortenMiddle";

const LINE_HEIGHTS = { body: 24, label: 20, caption: 18 };
// A shorter name is not measured, and shortening stops here.
const MIN_SHORTENED_LENGTH = 12;

interface ItemNameProps {
	name: string;
	variant?: keyof typeof LINE_HEIGHTS;
	/** The parts of the name that match it are highlighted. */
	searchText?: string;
}

function highlightMatches(name: string, searchText: string): ReactNode {
	return splitByMatches(name, searchText).map(({ text, startIndex, isMatch }) =>
		isMatch ? (
			<Text key={startIndex} variant="strong" tone="link">
				{text}
			</Text>
		) : (
			text
		),
	);
}

/**
 * A name that loses its middle when it needs too many lines, because similar names tend to differ
 * at the end. Android's own `ellipsizeMode="middle"` works for one line only.
 */
export function ItemName({ name, variant = "body", searchText }: ItemNameProps): ReactElement {
	const viewRef = useRef<View>(null);
	const measuredWidth = useRef(0);
	const [resizeCount, setResizeCount] = useState(0);
	const { fontScale } = useWindowDimensions();
	const maxLineCount = useHasLargeText() ? 3 : 2;
	const lineHeight = LINE_HEIGHTS[variant] * Math.min(fontScale, MAX_FONT_SCALE);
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
			<Text variant={variant}>{searchText ? highlightMatches(text, searchText) : text}</Text>
		</View>
	);
}
