import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DocumentThumbnail } from "@/components/library/DocumentThumbnail";
import { ItemName } from "@/components/library/ItemName";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import type { OpenedDocument } from "@/services/pdf/openDocuments";
import { SPACING } from "@/theme/tokens";

/** The list is inside a form, so it cannot be virtualized. */
const ROWS_PER_BATCH = 20;

interface DocumentOrderProps {
	documents: OpenedDocument[];
	onChange(documents: OpenedDocument[]): void;
}

export function DocumentOrder({ documents, onChange }: DocumentOrderProps): ReactElement {
	const { t } = useTranslation();
	const hasLargeText = useHasLargeText();
	const [rowCount, setRowCount] = useState(ROWS_PER_BATCH);

	function swapWithNext(index: number): void {
		const reordered = [...documents];
		reordered.splice(index, 2, documents[index + 1], documents[index]);
		onChange(reordered);
	}

	return (
		<Section title={t("pdf.combine.order")}>
			{documents.slice(0, rowCount).map(({ id, name, thumbnailPath, pageCount }, index) => (
				<View key={id} style={styles.row}>
					{!hasLargeText && <DocumentThumbnail path={thumbnailPath} />}
					<View style={[styles.text, !hasLargeText && styles.indented]}>
						<ItemName name={name} variant={hasLargeText ? "caption" : "body"} />
						<Text variant="caption" tone="muted">
							{t("common.pageCount", { count: pageCount })}
						</Text>
					</View>
					<IconButton
						label={t("pdf.combine.moveUp", { name })}
						Icon={ArrowUp}
						disabled={index === 0}
						onPress={() => swapWithNext(index - 1)}
					/>
					<IconButton
						label={t("pdf.combine.moveDown", { name })}
						Icon={ArrowDown}
						disabled={index === documents.length - 1}
						onPress={() => swapWithNext(index)}
					/>
				</View>
			))}
			{documents.length > rowCount && (
				<Button
					label={t("pdf.combine.showMore", { count: documents.length - rowCount })}
					variant="link"
					onPress={() => setRowCount(rowCount + ROWS_PER_BATCH)}
				/>
			)}
			{documents.length > 2 && (
				<Button
					label={t("pdf.combine.reverse")}
					variant="link"
					onPress={() => onChange([...documents].reverse())}
				/>
			)}
		</Section>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		marginRight: -SPACING.sm,
		paddingVertical: SPACING.xs,
	},
	text: { flex: 1 },
	indented: { marginLeft: SPACING.md },
});
