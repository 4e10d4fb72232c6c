import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { MAX_FONT_SCALE, Text } from "@/components/ui/Text";
import { MAX_PHONE_WIDTH } from "@/hooks/ui/useColumnCount";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import { splitByMatches } from "@/services/library/searchTerms";
import { ShortenedName } from "./ShortenedName";

const LINE_HEIGHTS = { body: 24, label: 20, caption: 18 };
// The margins, the thumbnail and the menu button of a row.
const ROW_RESERVED_WIDTH = 150;
// In line heights.
const LATIN_LETTER_WIDTH = 0.4;
// Text of this many lines fits on two, wherever its words break.
const MAX_UNMEASURED_LINES = 1.25;
const WIDE_CHARACTER_PATTERN = /[\u2600-\uffff]/;

interface ItemNameProps {
	name: string;
	/** "body" is for a row of the window's width. */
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

export function ItemName({ name, variant = "body", searchText }: ItemNameProps): ReactElement {
	const { fontScale, width } = useWindowDimensions();
	const maxLineCount = useHasLargeText() ? 3 : 2;
	const lineHeight = LINE_HEIGHTS[variant] * Math.min(fontScale, MAX_FONT_SCALE);
	const lineWidth = Math.min(width, MAX_PHONE_WIDTH) - ROW_RESERVED_WIDTH;
	// Measuring a name takes a tenth of the time of its row.
	const isShort =
		variant === "body" &&
		name.length * LATIN_LETTER_WIDTH * lineHeight <= MAX_UNMEASURED_LINES * lineWidth &&
		!WIDE_CHARACTER_PATTERN.test(name);
	const renderText = (text: string): ReactElement => (
		<Text variant={variant}>{searchText ? highlightMatches(text, searchText) : text}</Text>
	);
	if (isShort) return renderText(name);
	return (
		<ShortenedName name={name} lineHeight={lineHeight} maxLineCount={maxLineCount}>
			{renderText}
		</ShortenedName>
	);
}
