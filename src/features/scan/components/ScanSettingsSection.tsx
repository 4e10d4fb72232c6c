import Gauge from "lucide-react-native/icons/gauge";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceRow } from "@/components/ui/ChoiceRow";
import { Section } from "@/components/ui/Section";
import { usePreference } from "@/hooks/preferences";
import { useServices } from "@/hooks/useServices";
import type { Preferences } from "@/services/preferencesStore";

export function ScanSettingsSection(): ReactElement {
	const { t } = useTranslation();
	const { systemScanner } = useServices().device;
	const [scanner, setScanner] = usePreference("scanner");
	const [quality, setQuality] = usePreference("pageQuality");

	function describeOption(option: Preferences["scanner" | "pageQuality"]) {
		return {
			label: t(`scan.settings.${option}.label`),
			detail: t(`scan.settings.${option}.detail`),
		};
	}

	return (
		<Section title={t("scan.settings.title")}>
			{systemScanner && (
				<ChoiceRow
					label={t("scan.settings.scanner")}
					Icon={ScanLine}
					options={{ system: describeOption("system"), builtIn: describeOption("builtIn") }}
					value={scanner}
					onChange={setScanner}
				/>
			)}
			<ChoiceRow
				label={t("scan.settings.quality")}
				Icon={Gauge}
				options={{
					small: describeOption("small"),
					standard: describeOption("standard"),
					high: describeOption("high"),
				}}
				value={quality}
				onChange={setQuality}
			/>
		</Section>
	);
}
