import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView } from "react-native";
import { createThemedStyles, useColors } from "@/theme/colorScheme";
import type { ColorName } from "@/theme/palettes";
import { ICON_SIZE, RADIUS, SPACING, TOUCH_SIZE } from "@/theme/tokens";
import { Field } from "./Field";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "children" | "style"> {
	label: string;
	Icon: LucideIcon;
	tint: ColorName;
}

export function Chip({ label, Icon, tint, ...touchableProps }: ChipProps): ReactElement {
	const colors = useColors();
	const styles = useStyles();
	return (
		<Touchable style={styles.chip} {...touchableProps}>
			<Icon size={ICON_SIZE.small} color={colors[tint]} />
			<Text numberOfLines={1} style={styles.label}>
				{label}
			</Text>
		</Touchable>
	);
}

/** A labelled row of `Chip` suggestions that scrolls sideways. */
export function ChipField({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
	const styles = useStyles();
	return (
		<Field label={label}>
			<ScrollView
				horizontal
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
				style={styles.scroller}
				contentContainerStyle={styles.chips}
			>
				{children}
			</ScrollView>
		</Field>
	);
}

const useStyles = createThemedStyles((colors) => ({
	// Extends over the padding of the screen or dialog, so that chips scroll to its edge.
	scroller: { marginHorizontal: -SPACING.lg },
	chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
	chip: {
		minHeight: TOUCH_SIZE,
		maxWidth: 240,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.md,
		borderRadius: RADIUS.control,
		backgroundColor: colors.control,
	},
	label: { flexShrink: 1 },
}));
