import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import type { TextBox } from "@/device/text/types";
import { createThemedStyles } from "@/theme/colorScheme";
import type { Find } from "../hooks/useFind";

// A recognized box touches the letters. This share of its height is added above and below.
const PADDING = 0.2;

function getPosition({ x, y, width, height }: TextBox): ViewStyle {
	return {
		left: `${100 * x}%`,
		top: `${100 * (y - PADDING * height)}%`,
		width: `${100 * width}%`,
		height: `${100 * (1 + 2 * PADDING) * height}%`,
	};
}

/** Marks the matches of one page. Its parent must have the size of that page. */
export function PageHighlights({
	find,
	pageIndex,
}: {
	find: Find;
	pageIndex: number;
}): ReactElement {
	const styles = useStyles();
	const currentMatch = find.matches.at(find.currentIndex);
	const matches = find.matches.filter((match) => match.pageIndex === pageIndex);
	return (
		<View style={[StyleSheet.absoluteFill, styles.overlay]}>
			{matches.flatMap((match) =>
				match.boxes.map((box) => (
					<View
						key={`${box.x} ${box.y}`}
						testID="highlight"
						style={[styles.highlight, match === currentMatch && styles.current, getPosition(box)]}
					/>
				)),
			)}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	overlay: { pointerEvents: "none" },
	highlight: { position: "absolute", borderRadius: 2, backgroundColor: colors.highlight },
	current: { backgroundColor: colors.currentHighlight },
}));
