import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Header } from "@/components/ui/Header";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useOverlay } from "@/hooks/ui/useOverlay";
import { SPACING } from "@/theme/tokens";
import { packages, paragraphs } from "./licenses.json";

export function LicensesScreen(): ReactElement {
	const { t } = useTranslation();
	const [overlay, openOverlay] = useOverlay();

	function openLicense({ name, license, paragraphIndexes }: (typeof packages)[number]): void {
		const text = [license, ...paragraphIndexes.map((index) => paragraphs[index])].join("\n\n");
		openOverlay(Sheet, { title: name, children: <Text variant="caption">{text}</Text> });
	}

	return (
		<Screen>
			<Header title={t("settings.about.licenses")} />
			<FlashList
				data={packages}
				keyExtractor={({ name }) => name}
				renderItem={({ item }) => (
					<Row
						label={item.name}
						detail={item.license}
						hasChevron
						onPress={() => openLicense(item)}
					/>
				)}
				contentContainerStyle={styles.content}
			/>
			{overlay}
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: SPACING.lg },
});
