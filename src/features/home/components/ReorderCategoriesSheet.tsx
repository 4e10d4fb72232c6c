import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getCategoryAppearance } from "@/components/library/categoryIcons";
import { Button } from "@/components/ui/Button";
import { IconBadge } from "@/components/ui/IconBadge";
import { IconButton } from "@/components/ui/IconButton";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useCategories, useReorderCategories } from "@/hooks/categories";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import { SPACING } from "@/theme/tokens";

export function ReorderCategoriesSheet({ onClose }: OverlayProps): ReactElement {
	const { t } = useTranslation();
	const hasLargeText = useHasLargeText();
	const { data: categories = [] } = useCategories();
	const reordering = useReorderCategories();

	function swapWithNext(index: number): void {
		const reordered = [...categories];
		reordered.splice(index, 2, categories[index + 1], categories[index]);
		reordering.mutate(reordered);
	}

	return (
		<Sheet title={t("library.category.reorder")} onClose={onClose}>
			{categories.map(({ id, name, icon }, index) => (
				<View key={id} style={styles.row}>
					{!hasLargeText && (
						<View style={styles.badge}>
							<IconBadge {...getCategoryAppearance(icon)} />
						</View>
					)}
					<Text style={styles.name}>{name}</Text>
					<IconButton
						label={t("library.category.moveUp", { name })}
						Icon={ArrowUp}
						disabled={index === 0}
						onPress={() => swapWithNext(index - 1)}
					/>
					<IconButton
						label={t("library.category.moveDown", { name })}
						Icon={ArrowDown}
						disabled={index === categories.length - 1}
						onPress={() => swapWithNext(index)}
					/>
				</View>
			))}
			<Button label={t("common.done")} onPress={onClose} style={styles.doneButton} />
		</Sheet>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", paddingVertical: 2 },
	badge: { marginRight: SPACING.md },
	name: { flex: 1 },
	doneButton: { marginTop: SPACING.md },
});
