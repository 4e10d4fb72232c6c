import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getCategoryAppearance } from "@/components/library/categoryIcons";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useCategories, useLibraryTotals } from "@/hooks/categories";
import { useColors } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";
import { formatBytes } from "@/utils/format";
import { useStorageUsage } from "../hooks/useStorageUsage";

export function StorageSection(): ReactElement | null {
	const { t } = useTranslation();
	const colors = useColors();
	const totals = useLibraryTotals();
	const { data: categories = [] } = useCategories();
	const usage = useStorageUsage();
	if (!totals || !usage) return null;

	const parts = [
		...categories.map((category) => ({
			...category,
			tint: colors[getCategoryAppearance(category.icon).tint],
		})),
		{
			id: "unsaved",
			name: t("settings.unsavedStorage"),
			sizeBytes: usage.unsavedBytes,
			tint: colors.primary,
		},
		{
			id: "overhead",
			name: t("settings.otherStorage"),
			sizeBytes: usage.libraryBytes - totals.sizeBytes,
			tint: colors.outline,
		},
	].filter(({ sizeBytes }) => sizeBytes > 0);
	return (
		<Section title={t("settings.storageUsed")}>
			<View role="group" aria-label={t("settings.storageUsed")} style={styles.content}>
				<View style={styles.nameAndValue}>
					<Text variant="strong">{formatBytes(usage.libraryBytes + usage.unsavedBytes)}</Text>
					<Text variant="caption" tone="muted">
						{t("common.documentCount", { count: totals.documentCount })}
					</Text>
				</View>

				<View style={styles.bar}>
					{parts.map(({ id, sizeBytes, tint }) => (
						<View
							key={id}
							style={[styles.segment, { flexGrow: sizeBytes, backgroundColor: tint }]}
						/>
					))}
				</View>
				{parts.map(({ id, name, sizeBytes, tint }) => (
					<View key={id} accessible style={styles.line}>
						<View style={[styles.dot, { backgroundColor: tint }]} />
						<View style={[styles.nameAndValue, styles.part]}>
							<Text variant="caption" style={styles.name}>
								{name}
							</Text>
							<Text variant="caption" tone="muted">
								{formatBytes(sizeBytes)}
							</Text>
						</View>
					</View>
				))}
			</View>
		</Section>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.sm, paddingVertical: SPACING.sm },
	nameAndValue: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: SPACING.sm,
	},
	line: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	part: { flex: 1 },
	name: { flexShrink: 1 },
	bar: { height: 8, flexDirection: "row", gap: 2, overflow: "hidden", borderRadius: RADIUS.circle },
	segment: { minWidth: 2 },
	dot: { width: 8, height: 8, borderRadius: RADIUS.circle },
});
