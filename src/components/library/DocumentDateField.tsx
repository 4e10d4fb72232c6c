import Calendar from "lucide-react-native/icons/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { SelectField } from "@/components/ui/SelectField";
import { useOverlay } from "@/hooks/ui/useOverlay";
import { formatDay } from "@/utils/format";
import { DocumentDateDialog, type DocumentDateProps } from "./DocumentDateDialog";

export function DocumentDateField({ value, onChange }: DocumentDateProps): ReactElement {
	const { t } = useTranslation();
	const [overlay, openOverlay] = useOverlay();

	function openPicker(): void {
		Keyboard.dismiss();
		openOverlay(DocumentDateDialog, { value, onChange });
	}

	return (
		<>
			<SelectField
				label={t("library.fields.documentDate")}
				value={value && formatDay(value)}
				placeholder={t("library.fields.today")}
				Icon={Calendar}
				onPress={openPicker}
			/>
			{overlay}
		</>
	);
}
