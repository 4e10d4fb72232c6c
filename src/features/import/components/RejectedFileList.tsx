import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ItemName } from "@/components/library/ItemName";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { RejectedFile } from "@/services/import/types";
import { useColors } from "@/theme/colorScheme";
import { ICON_SIZE, SPACING } from "@/theme/tokens";
import { getErrorMessage } from "@/utils/getErrorMessage";

export function RejectedFileList({ files }: { files: RejectedFile[] }): ReactElement | null {
	const { t } = useTranslation();
	const colors = useColors();
	if (files.length === 0) return null;
	return (
		<View role="alert">
			<Section title={t("importing.rejected", { count: files.length })}>
				{files.map(({ id, fileName, error }) => (
					<View key={id} accessible style={styles.row}>
						<CircleAlert size={ICON_SIZE.regular} color={colors.error} />
						<View style={styles.text}>
							<ItemName name={fileName} />
							<Text variant="caption" tone="error">
								{getErrorMessage(error)}
							</Text>
						</View>
					</View>
				))}
			</Section>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.sm },
	text: { flex: 1 },
});
