import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SelectionMark } from "@/components/library/SelectionMark";
import { MAX_CHROME_FONT_SCALE, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { type MonthFilter, useListMonthIds, useMonthIds } from "@/hooks/documents";
import type { Selection } from "@/hooks/ui/useSelection";
import { SPACING, TOUCH_SIZE } from "@/theme/tokens";
import { formatMonth } from "@/utils/format";

function getCheckedState(ids: string[], selectedIds: ReadonlySet<string>): boolean | "mixed" {
	const selectedCount = ids.filter((id) => selectedIds.has(id)).length;
	if (selectedCount === 0) return false;
	return selectedCount === ids.length || "mixed";
}

/** A press selects or deselects all documents of the month, loaded or not. */
export function MonthHeading({
	selection: { selectedIds, toggleGroup },
	...filter
}: MonthFilter & { selection: Selection }): ReactElement {
	const { t } = useTranslation();
	const listMonthIds = useListMonthIds();
	const ids = useMonthIds(filter, { isEnabled: selectedIds !== null });
	const checkedState = selectedIds ? getCheckedState(ids, selectedIds) : undefined;
	return (
		<Touchable
			role={selectedIds ? "checkbox" : "button"}
			aria-checked={checkedState}
			accessibilityHint={t("library.list.selectMonth")}
			isRepeatable={selectedIds !== null}
			onPress={() => toggleGroup(() => listMonthIds(filter))}
			style={styles.heading}
		>
			<Text
				variant="label"
				tone="muted"
				maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
				style={styles.title}
			>
				{formatMonth(filter.month)}
			</Text>
			<SelectionMark isSelected={checkedState ?? false} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	heading: {
		minHeight: TOUCH_SIZE,
		flexDirection: "row",
		alignItems: "center",
		paddingHorizontal: SPACING.lg,
	},
	title: { flex: 1 },
});
