import { parseISO } from "date-fns/parseISO";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { useIsContentHidden } from "@/hooks/ui/useIsContentHidden";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import { useDevice } from "@/hooks/useDevice";
import { formatDocumentDate } from "@/services/library/documentDates";
import { SPACING } from "@/theme/tokens";

export interface DocumentDateProps {
	/** In the format yyyy-MM-dd. Undefined stands for today. */
	value: string | undefined;
	onChange(documentDate: string): void;
}

export function DocumentDateDialog({
	value,
	onChange,
	onClose,
}: DocumentDateProps & OverlayProps): ReactElement | null {
	const { t, i18n } = useTranslation();
	const { DatePicker, isDatePickerModal } = useDevice();
	const isHidden = useIsContentHidden();
	const [date, setDate] = useState(() => (value ? parseISO(value) : new Date()));
	const pickerProps = { value: date, locale: i18n.language, onDismiss: onClose };

	function confirmDate(chosenDate: Date): void {
		onClose();
		onChange(formatDocumentDate(chosenDate));
	}

	if (isDatePickerModal) {
		// The lock screen cannot cover a system dialog.
		return isHidden ? null : <DatePicker {...pickerProps} onChange={confirmDate} />;
	}
	return (
		<ConfirmDialog
			title={t("library.fields.documentDate")}
			confirmLabel={t("common.ok")}
			onConfirm={() => confirmDate(date)}
			onClose={onClose}
		>
			<View style={styles.picker}>
				<DatePicker {...pickerProps} onChange={setDate} />
			</View>
		</ConfirmDialog>
	);
}

const styles = StyleSheet.create({
	// On a small phone, the calendar needs the dialog's padding too.
	picker: { alignItems: "center", marginHorizontal: -SPACING.lg },
});
