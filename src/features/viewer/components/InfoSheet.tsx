import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DocumentDateField } from "@/components/library/DocumentDateField";
import { formatFileType } from "@/components/library/formatFileType";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useSetDocumentDate } from "@/hooks/documents";
import { useDescribeLocation } from "@/hooks/folders";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import type { DocumentWithPages } from "@/services/library/types";
import { SPACING } from "@/theme/tokens";
import { formatBytes, formatDateTime } from "@/utils/format";

function InfoRow({ label, value }: { label: string; value: string }): ReactElement {
	return (
		<View accessible style={styles.row}>
			<Text tone="muted">{label}</Text>
			<Text style={styles.value}>{value}</Text>
		</View>
	);
}

export function InfoSheet({
	document,
	onClose,
}: OverlayProps & { document: DocumentWithPages }): ReactElement {
	const { t } = useTranslation();
	const { path } = useDescribeLocation()(document);
	const { mutate: setDocumentDate } = useSetDocumentDate();
	const { name, source, pageCount, sizeBytes, createdAt, updatedAt } = document;
	const [{ mimeType, width, height }] = document.pages;
	const isImported = source === "import";
	return (
		<Sheet title={t("viewer.info.title")} onClose={onClose}>
			<InfoRow label={t("library.fields.name")} value={name} />
			<InfoRow label={t("viewer.info.location")} value={path} />
			<InfoRow label={t("viewer.info.source")} value={t(`viewer.info.sources.${source}`)} />
			{isImported && <InfoRow label={t("viewer.info.type")} value={formatFileType(mimeType)} />}
			{isImported && width > 0 && (
				<InfoRow label={t("viewer.info.dimensions")} value={`${width} × ${height}`} />
			)}
			{pageCount > 0 && <InfoRow label={t("viewer.info.pages")} value={String(pageCount)} />}
			<InfoRow label={t("viewer.info.size")} value={formatBytes(sizeBytes)} />
			<InfoRow label={t("viewer.info.created")} value={formatDateTime(createdAt)} />
			<InfoRow label={t("viewer.info.modified")} value={formatDateTime(updatedAt)} />
			<View style={styles.dateField}>
				<DocumentDateField
					value={document.documentDate}
					onChange={(documentDate) => setDocumentDate({ id: document.id, documentDate })}
				/>
			</View>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		columnGap: SPACING.md,
		paddingVertical: SPACING.sm,
	},
	dateField: { marginTop: SPACING.md },
	value: { flexShrink: 1 },
});
