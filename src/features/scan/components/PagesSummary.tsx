import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "@/components/ui/Text";
import { getSizeBytes, isReadyToSave } from "@/services/scan/draftPages";
import type { DraftPage } from "@/services/scan/types";
import { SPACING } from "@/theme/tokens";
import { formatBytes } from "@/utils/format";

/** The number and size of the pages, or the reason why they cannot be saved. */
export function PagesSummary({ pages }: { pages: DraftPage[] }): ReactElement {
	const { t } = useTranslation();
	const failedIndex = pages.findIndex((page) => page.hasFailed);

	function getSummary(): string {
		if (pages.length === 0) return t("scan.pages.empty");
		if (failedIndex >= 0) return t("scan.errors.pageFailed", { number: failedIndex + 1 });
		const parts = [
			t("common.pageCount", { count: pages.length }),
			pages.every(isReadyToSave) ? formatBytes(getSizeBytes(pages)) : t("scan.pages.preparing"),
		];
		if (pages.length > 1) parts.push(t("scan.pages.reorderHint"));
		return parts.join(" · ");
	}

	return (
		<Text variant="caption" tone={failedIndex >= 0 ? "error" : "muted"} style={styles.summary}>
			{getSummary()}
		</Text>
	);
}

const styles = StyleSheet.create({
	summary: { paddingHorizontal: SPACING.lg },
});
