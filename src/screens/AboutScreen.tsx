import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";

export function AboutScreen(): ReactElement {
	const { t } = useTranslation();
	return (
		<Screen>
			<Header title={t("settings.about.title")} />
			<ScrollContent>
				<Section title={t("settings.about.privacyTitle")}>
					<Text>{t("settings.about.privacy")}</Text>
				</Section>
			</ScrollContent>
		</Screen>
	);
}
