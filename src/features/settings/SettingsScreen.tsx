import { useNavigation } from "@react-navigation/native";
import Info from "lucide-react-native/icons/info";
import Languages from "lucide-react-native/icons/languages";
import SunMoon from "lucide-react-native/icons/sun-moon";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceRow } from "@/components/ui/ChoiceRow";
import { Header } from "@/components/ui/Header";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { usePreference } from "@/hooks/preferences";
import { LANGUAGE_OPTIONS } from "@/i18n/resources";

/** `children` are the sections that precede the general one. */
export function SettingsScreen({ children }: PropsWithChildren): ReactElement {
	const navigation = useNavigation();
	const [theme, setTheme] = usePreference("theme");
	const { t } = useTranslation();
	const [language, setLanguage] = usePreference("language");
	return (
		<Screen>
			<Header title={t("settings.title")} />
			<ScrollContent>
				{children}
				<Section title={t("settings.general")}>
					<ChoiceRow
						label={t("settings.theme")}
						Icon={SunMoon}
						options={{
							system: { label: t("settings.themes.system") },
							light: { label: t("settings.themes.light") },
							dark: { label: t("settings.themes.dark") },
						}}
						value={theme}
						onChange={setTheme}
					/>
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
