import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RadioSegments } from "@/components/ui/RadioSegments";
import { usePreference } from "@/hooks/preferences";
import { createOptions, SCAN_MODES } from "./scanOptions";

/** Selects how the next pages are captured, in this scan and in later ones. */
export function ModePicker(): ReactElement {
	const { t } = useTranslation();
	const [mode, setMode] = usePreference("scanMode");
	return (
		<RadioSegments
			label={t("scan.settings.mode")}
			options={createOptions(SCAN_MODES, (option) => t(`scan.settings.${option}.label`))}
			value={mode}
			onChange={setMode}
		/>
	);
}
