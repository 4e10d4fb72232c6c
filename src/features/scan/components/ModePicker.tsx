import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RadioSegments } from "@/components/ui/RadioSegments";
import { usePreference } from "@/hooks/preferences";

/** Selects how the next pages are captured, in this scan and in later ones. */
export function ModePicker(): ReactElement {
	const { t } = useTranslation();
	const [mode, setMode] = usePreference("scanMode");
	return (
		<RadioSegments
			label={t("scan.settings.mode")}
			options={{
				page: t("scan.settings.page.label"),
				stack: t("scan.settings.stack.label"),
				card: t("scan.settings.card.label"),
			}}
			value={mode}
			onChange={setMode}
		/>
	);
}
