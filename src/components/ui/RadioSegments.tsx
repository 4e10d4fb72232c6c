import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING, TOUCH_SIZE } from "@/theme/tokens";
import { MAX_CHROME_FONT_SCALE, Text } from "./Text";
import { Touchable } from "./Touchable";

interface RadioSegmentsProps<Value extends string> {
	/** The accessible name of the group. */
	label: string;
	/** The label of each value. */
	options: Record<Value, string>;
	value: Value;
	onChange(value: Value): void;
}

export function RadioSegments<Value extends string>({
	label,
	options,
	value,
	onChange,
}: RadioSegmentsProps<Value>): ReactElement {
	const styles = useStyles();
	return (
		<View role="radiogroup" aria-label={label} style={styles.track}>
			{(Object.keys(options) as Value[]).map((option) => (
				<Touchable
					key={option}
					role="radio"
					aria-checked={option === value}
					onPress={() => onChange(option)}
					style={[styles.segment, option === value && styles.selectedSegment]}
				>
					<Text
						variant="label"
						tone="muted"
						style={option === value && styles.selectedLabel}
						isCentered
						maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
					>
						{options[option]}
					</Text>
				</Touchable>
			))}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	track: {
		flexDirection: "row",
		flexWrap: "wrap",
		marginTop: SPACING.xs,
		borderRadius: RADIUS.control,
		backgroundColor: colors.panel,
	},
	segment: {
		flexGrow: 1,
		minWidth: "18%",
		minHeight: TOUCH_SIZE,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: SPACING.xs,
		borderWidth: SPACING.xs,
		borderColor: colors.panel,
		borderRadius: RADIUS.control,
	},
	selectedSegment: { backgroundColor: colors.text },
	selectedLabel: { color: colors.page },
}));
