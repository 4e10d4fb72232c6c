import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import { type ReactElement, use, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
	TextInput as NativeTextInput,
	type TextInputProps as NativeTextInputProps,
	View,
} from "react-native";
import { ColorSchemeContext, createThemedStyles, useColors } from "@/theme/colorScheme";
import { FONTS, ICON_SIZE, SPACING, TOUCH_SIZE } from "@/theme/tokens";
import { useFieldStyles } from "./Field";
import { IconButton } from "./IconButton";
import { MAX_FONT_SCALE } from "./Text";

export interface TextInputProps extends Omit<NativeTextInputProps, "onFocus" | "onBlur" | "style"> {
	/** The accessible name. */
	label: string;
	value: string;
	onChangeText(value: string): void;
	Icon?: LucideIcon;
	isInvalid?: boolean;
}

export function TextInput({ label, Icon, isInvalid, ...inputProps }: TextInputProps): ReactElement {
	const { t } = useTranslation();
	const colors = useColors();
	const styles = useStyles();
	const fieldStyles = useFieldStyles();
	const colorScheme = use(ColorSchemeContext);
	const inputRef = useRef<NativeTextInput>(null);
	const [isFocused, setIsFocused] = useState(false);

	function clearText(): void {
		inputProps.onChangeText("");
		inputRef.current?.focus();
	}

	return (
		<View
			style={[fieldStyles.control, isFocused && styles.focused, isInvalid && fieldStyles.invalid]}
		>
			{Icon && <Icon size={ICON_SIZE.small} color={colors.muted} />}
			<NativeTextInput
				ref={inputRef}
				aria-label={label}
				autoComplete="off"
				keyboardAppearance={colorScheme}
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				placeholderTextColor={colors.muted}
				cursorColor={colors.link}
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
				style={[styles.input, inputProps.multiline && styles.multiline]}
				{...inputProps}
			/>
			{inputProps.value !== "" && (
				<IconButton
					label={t("common.clear")}
					Icon={X}
					tone="muted"
					iconSize={ICON_SIZE.small}
					onPress={clearText}
					style={styles.clearButton}
				/>
			)}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	focused: { borderColor: colors.link },
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: TOUCH_SIZE,
		padding: 0,
		color: colors.text,
		fontFamily: FONTS.regular,
		fontSize: 16,
	},
	multiline: { paddingVertical: 14 },
	clearButton: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
}));
