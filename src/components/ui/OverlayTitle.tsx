import type { ReactElement } from "react";
import { MAX_CHROME_FONT_SCALE, Text } from "./Text";

const MAX_HEADING_LENGTH = 48;
const LONG_TITLE_PROPS = {
	variant: "strong",
	maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE,
} as const;

/** The title of a sheet or a dialog. One with a long name is smaller, and leaves the rest in view. */
export function OverlayTitle({ id, title }: { id?: string; title: string }): ReactElement {
	return (
		<Text
			id={id}
			role="heading"
			variant="heading"
			{...(title.length > MAX_HEADING_LENGTH && LONG_TITLE_PROPS)}
		>
			{title}
		</Text>
	);
}
