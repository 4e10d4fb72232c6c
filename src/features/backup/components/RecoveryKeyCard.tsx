import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/theme/tokens";
import { useCopyRecoveryKey } from "../hooks/encryption";

export function RecoveryKeyCard({ keyText }: { keyText: string }): ReactElement {
	const { t } = useTranslation();
	const copy = useCopyRecoveryKey();
	const groups = keyText.split("-");
	const lines = [groups.slice(0, groups.length / 2), groups.slice(groups.length / 2)];
	return (
		<Section>
			<Text
				selectable
				isCentered
				// A screen reader would otherwise pronounce each group as a word.
				accessibilityLabel={groups.map((group) => [...group].join(" ")).join(", ")}
				style={styles.key}
			>
				{lines.map((line) => line.join("-")).join("\n")}
			</Text>
			<Button
				label={t("archive.encryption.copy")}
				variant="link"
				Icon={Copy}
				onPress={() => copy.mutate(keyText)}
			/>
		</Section>
	);
}

const styles = StyleSheet.create({
	key: {
		paddingTop: SPACING.sm,
		fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
		fontSize: 18,
		lineHeight: 28,
	},
});
