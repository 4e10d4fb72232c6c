import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { ADD_BUTTON_CLEARANCE, AddButton } from "@/components/library/AddButton";
import { CategoryPickerSheet } from "@/components/library/CategoryPickerSheet";
import { NewCategoryDialog } from "@/components/library/NewCategoryDialog";
import { ScanImportButtons } from "@/components/library/ScanImportButtons";
import { Button } from "@/components/ui/Button";
import { PendingState } from "@/components/ui/PendingState";
import { PromptCard } from "@/components/ui/PromptCard";
import { Screen } from "@/components/ui/Screen";
import { useCategories, useLibraryTotals } from "@/hooks/categories";
import { useOverlay } from "@/hooks/ui/useOverlay";
import type { ScreenProps } from "@/navigation/routes";
import type { CategorySummary } from "@/services/library/types";
import { SPACING } from "@/theme/tokens";
import { CategoryGrid } from "./components/CategoryGrid";
import { CategoryMenu } from "./components/CategoryMenu";
import { DraftCards } from "./components/DraftCards";
import { HomeHeader } from "./components/HomeHeader";

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactElement {
	const { t } = useTranslation();
	const [overlay, openOverlay] = useOverlay();
	const categories = useCategories();
	const isLibraryEmpty = useLibraryTotals()?.documentCount === 0;

	function openCategoryMenu(category: CategorySummary): void {
		openOverlay(CategoryMenu, { category, openOverlay });
	}

	function openCategoryPicker(): void {
		openOverlay(CategoryPickerSheet, {
			title: t("library.home.editCategories"),
			onSelect: openCategoryMenu,
			onCreate: () => openOverlay(NewCategoryDialog, {}),
		});
	}

	return (
		<Screen>
			<HomeHeader />
			{categories.data ? (
				<ScrollView contentContainerStyle={styles.content}>
					<DraftCards />
					{isLibraryEmpty && (
						<PromptCard title={t("library.home.hint")} detail={t("library.home.hintDetail")}>
							<ScanImportButtons />
							<Button
								label={t("library.home.restore")}
								variant="link"
								onPress={() => navigation.navigate("Restore")}
								style={styles.restoreLink}
							/>
						</PromptCard>
					)}
					<CategoryGrid
						categories={categories.data}
						onPress={({ id }) =>
							navigation.navigate("Location", { categoryId: id, folderId: null })
						}
						onLongPress={openCategoryMenu}
					/>
					<Button
						label={t("library.home.editCategories")}
						variant="link"
						onPress={openCategoryPicker}
						style={styles.editLink}
					/>
				</ScrollView>
			) : (
				<PendingState query={categories} />
			)}
			<AddButton />
			{overlay}
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: {
		gap: SPACING.md,
		paddingHorizontal: SPACING.lg,
		paddingTop: SPACING.sm,
		paddingBottom: ADD_BUTTON_CLEARANCE,
	},
	restoreLink: { marginVertical: -12 },
	editLink: { alignSelf: "center" },
});
