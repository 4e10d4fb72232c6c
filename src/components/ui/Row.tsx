import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import { useColors } from "@/theme/colorScheme";
import { ICON_SIZE, SPACING } from "@/theme/tokens";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface RowProps extends Omit<TouchableProps, "children"> {
	label: string;
	detail?: string;
	Icon?: LucideIcon;
	/** Takes the position of `Icon`. */
	leading?: ReactNode;
	trailing?: ReactNode;
	hasChevron?: boolean;
	isSelected?: boolean;
	isDestructive?: boolean;
}

/** A pressable row of a menu, a picker or a settings card. */
export function Row({
	label,
	detail,
	Icon,
	leading,
	trailing,
	hasChevron,
	isSelected,
	isDestructive,
	style,
	...touchableProps
}: RowProps): ReactElement {
	const colors = useColors();
	const hasLargeText = useHasLargeText();
	const tone = isDestructive ? "error" : "text";
	return (
		<Touchable
			aria-label={label}
			accessibilityHint={detail}
			accessibilityState={{ selected: isSelected }}
			style={[styles.row, style]}
			{...touchableProps}
		>
			{leading}
			{Icon && !hasLargeText && (
				<Icon size={ICON_SIZE.regular} color={hasChevron ? colors.muted : colors[tone]} />
			)}
			<View style={styles.text}>
				<Text tone={tone}>{label}</Text>
				{detail !== undefined && (
					<Text variant="caption" tone="muted">
						{detail}
					</Text>
				)}
			</View>
			{trailing}
			{isSelected && <Check size={ICON_SIZE.small} color={colors.link} />}
			{hasChevron && <ChevronRight size={ICON_SIZE.small} color={colors.muted} />}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: {
		minHeight: 52,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
	},
	text: { flex: 1, paddingVertical: SPACING.sm },
});
