import Info from "lucide-react-native/icons/info";
import Languages from "lucide-react-native/icons/languages";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceRow } from "@/components/ui/ChoiceRow";
import { Header } from "@/components/ui/Header";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { BackupSettingsSection } from "@/features/backup/components/BackupSettingsSection";
import { PrivacySettingsSection } from "@/features/lock/components/PrivacySettingsSection";
import { ScanSettingsSection } from "@/features/scan/components/ScanSettingsSection";
import { usePreference } from "@/hooks/preferences";
import { LANGUAGE_OPTIONS } from "@/i18n/resources";
import type { ScreenProps } from "@/navigation/routes";
import { StorageSection } from "./components/StorageSection";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
	const { t } = useTranslation();
	const [language, setLanguage] = usePreference("language");
	return (
		<Screen>
			<Header title={t("settings.title")} />
			<ScrollContent>
				<PrivacySettingsSection />
				<BackupSettingsSection />
				<StorageSection />
				<ScanSettingsSection />
				<Section title={t("settings.general")}>
					<ChoiceRow
						label={t("settings.language")}
						Icon={Languages}
						options={{ system: { label: t("settings.systemLanguage") }, ...LANGUAGE_OPTIONS }}
						value={language}
						onChange={setLanguage}
					/>
					<Row
						label={t("settings.about.title")}
						Icon={Info}
						hasChevron
						onPress={() => navigation.navigate("About")}
					/>
				</Section>
			</ScrollContent>
		</Screen>
	);
}
