import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_CHROME_FONT_SCALE, Text } from "@/components/ui/Text";
import { getSizeBytes, isReadyToSave } from "@/services/scan/draftPages";
import type { DraftPage } from "@/services/scan/types";
import { formatBytes } from "@/utils/format";
import { getPagesWarning } from "./pageWarnings";

/** The number and size of the pages, and below them a problem or else a hint. */
export function PagesSummary({ pages }: { pages: DraftPage[] }): ReactElement {
	const { t } = useTranslation();
	const pageCount = t("common.pageCount", { count: pages.length });
	const size = pages.every(isReadyToSave)
		? formatBytes(getSizeBytes(pages))
		: t("scan.pages.preparing");
	const warning = getPagesWarning(pages);
	const hint = t(pages.length > 1 ? "scan.pages.reorderHint" : "scan.pages.editHint");
	return (
		<View style={styles.summary}>
			<Text variant="caption" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} tone="muted">
				{pages.length > 0 ? `${pageCount} · ${size}` : t("scan.pages.empty")}
			</Text>
			{pages.length > 0 && (
				<Text
					aria-live="polite"
					variant="caption"
					maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
					tone={warning ? "warning" : "muted"}
				>
					{warning ?? hint}
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	summary: { flex: 1 },
});
