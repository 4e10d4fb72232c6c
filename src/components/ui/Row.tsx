import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import { useColors } from "@/theme/colorScheme";
import type { ColorName } from "@/theme/palettes";
import { ICON_SIZE, SPACING } from "@/theme/tokens";
import { IconBadge } from "./IconBadge";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface RowProps extends Omit<TouchableProps, "children"> {
	label: string;
	detail?: string;
	Icon?: LucideIcon;
	/** Shows `Icon` in a badge of this color. */
	tint?: ColorName;
	/** Takes the position of `Icon`, and also shows with large text. */
	leading?: ReactNode;
	/** With large text, it is below the label, whose words need the whole width. */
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
	tint,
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

	function renderIcon(): ReactNode {
		if (!Icon) return null;
		if (tint) return <IconBadge Icon={Icon} tint={tint} />;
		return (
			<Icon size={ICON_SIZE.regular} color={hasChevron || trailing ? colors.muted : colors[tone]} />
		);
	}

	return (
		<Touchable
			aria-label={label}
			accessibilityHint={detail}
			accessibilityState={{ selected: isSelected }}
			style={[styles.row, style]}
			{...touchableProps}
		>
			{leading}
			{!hasLargeText && renderIcon()}
			<View style={styles.text}>
				<Text tone={tone}>{label}</Text>
				{detail !== undefined && (
					<Text variant="caption" tone="muted">
						{detail}
					</Text>
				)}
				{hasLargeText && trailing}
			</View>
			{!hasLargeText && trailing}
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
