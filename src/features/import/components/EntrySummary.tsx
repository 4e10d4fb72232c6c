import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DocumentThumbnail } from "@/components/library/DocumentThumbnail";
import { formatFileType } from "@/components/library/formatFileType";
import { ItemName } from "@/components/library/ItemName";
import { Text } from "@/components/ui/Text";
import type { ImportEntry } from "@/services/import/types";
import { SPACING } from "@/theme/tokens";
import { formatBytes } from "@/utils/format";

/** The thumbnail and facts of a picked file, followed by the controls in `children`. */
export function EntrySummary({
	entry,
	children,
}: PropsWithChildren<{ entry: ImportEntry }>): ReactElement {
	const { t } = useTranslation();
	const { fileName, page, pageCount, sizeBytes, thumbnailPath } = entry;
	const details = [
		formatFileType(page.mimeType),
		pageCount > 0 && t("common.pageCount", { count: pageCount }),
		formatBytes(sizeBytes),
	];
	return (
		<View style={styles.row}>
			<DocumentThumbnail path={thumbnailPath} />
			<View style={styles.text}>
				<ItemName name={fileName} />
				<Text variant="caption" tone="muted">
					{details.filter(Boolean).join(" · ")}
				</Text>
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.sm },
	text: { flex: 1, marginLeft: SPACING.md },
});
