import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import { useColors } from "@/theme/colorScheme";
import type { ColorName } from "@/theme/palettes";
import { ICON_SIZE } from "@/theme/tokens";
import { Field, type FieldProps, useFieldStyles } from "./Field";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SelectFieldProps extends FieldProps {
	value: string | undefined;
	placeholder: string;
	Icon?: LucideIcon;
	tint?: ColorName;
	disabled?: boolean;
	onPress(): void;
}

/** Shows a chosen value. The caller opens a picker in `onPress`. */
export function SelectField({
	value,
	placeholder,
	Icon,
	tint = "muted",
	disabled,
	onPress,
	...fieldProps
}: SelectFieldProps): ReactElement {
	const colors = useColors();
	const hasLargeText = useHasLargeText();
	const fieldStyles = useFieldStyles();
	return (
		<Field {...fieldProps}>
			<Touchable
				aria-label={fieldProps.label}
				accessibilityValue={{ text: value ?? placeholder }}
				disabled={disabled}
				onPress={onPress}
				style={[fieldStyles.control, fieldProps.errorMessage !== undefined && fieldStyles.invalid]}
			>
				{Icon && !hasLargeText && <Icon size={ICON_SIZE.small} color={colors[tint]} />}
				<Text
					tone={value === undefined ? "muted" : "text"}
					numberOfLines={hasLargeText ? 3 : 1}
					style={fieldStyles.value}
				>
					{value ?? placeholder}
				</Text>
				<ChevronDown size={ICON_SIZE.small} color={colors.muted} />
			</Touchable>
		</Field>
	);
}
