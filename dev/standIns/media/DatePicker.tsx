import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { t } from "i18next";
import { type ReactElement, use } from "react";
import type { DatePickerProps } from "@/device/media/types";
import { ColorSchemeContext } from "@/theme/colorScheme";
import { FONTS, RADIUS, SPACING } from "@/theme/tokens";

const INPUT_STYLE = {
	padding: SPACING.md,
	border: "1px solid",
	borderRadius: RADIUS.control,
	font: `16px ${FONTS.regular}`,
};

export function DatePicker({ value, onChange }: DatePickerProps): ReactElement {
	const colorScheme = use(ColorSchemeContext);
	return (
		<input
			type="date"
			required
			min="1900-01-01"
			max="9999-12-31"
			aria-label={t("library.fields.documentDate")}
			defaultValue={lightFormat(value, "yyyy-MM-dd")}
			onChange={({ target }) => target.validity.valid && onChange(parseISO(target.value))}
			style={{ ...INPUT_STYLE, colorScheme }}
		/>
	);
}
