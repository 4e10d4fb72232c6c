import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactElement, use } from "react";
import { Platform } from "react-native";
import { ColorSchemeContext, useColors } from "@/theme/colorScheme";
import type { DatePickerProps } from "./types";

export function DatePicker({ value, locale, onChange, onDismiss }: DatePickerProps): ReactElement {
	const colors = useColors();
	const colorScheme = use(ColorSchemeContext);
	return (
		<DateTimePicker
			mode="date"
			display={Platform.OS === "ios" ? "inline" : "default"}
			value={value}
			locale={locale}
			themeVariant={colorScheme}
			accentColor={colors.link}
			onValueChange={(_event, date) => onChange(date)}
			onDismiss={onDismiss}
		/>
	);
}
