import Contrast from "lucide-react-native/icons/contrast";
import Gauge from "lucide-react-native/icons/gauge";
import Layers from "lucide-react-native/icons/layers";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceRow } from "@/components/ui/ChoiceRow";
import { Section } from "@/components/ui/Section";
import { usePreference } from "@/hooks/preferences";
import { useDevice } from "@/hooks/useDevice";
import type { Preferences } from "@/services/preferencesStore";
import { createOptions, PAGE_LOOKS, SCAN_MODES } from "./scanOptions";

export function ScanSettingsSection(): ReactElement {
	const { t } = useTranslation();
	const { systemScanner } = useDevice();
	const [scanner, setScanner] = usePreference("scanner");
	const [mode, setMode] = usePreference("scanMode");
	const [look, setLook] = usePreference("pageLook");
	const [quality, setQuality] = usePreference("pageQuality");

	function describeOption(option: Preferences["scanner" | "scanMode" | "pageQuality"]): {
		label: string;
		detail: string;
	} {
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
				label={t("scan.settings.mode")}
				Icon={Layers}
				options={createOptions(SCAN_MODES, describeOption)}
				value={mode}
				onChange={setMode}
			/>
			<ChoiceRow
				label={t("scan.settings.look")}
				Icon={Contrast}
				options={createOptions(PAGE_LOOKS, (option) => ({ label: t(`scan.looks.${option}`) }))}
				value={look}
				onChange={setLook}
			/>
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
