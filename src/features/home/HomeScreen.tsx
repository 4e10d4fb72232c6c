import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { AutomaticBackupProgress } from "@/components/backup/AutomaticBackupProgress";
import { BackupReminder } from "@/components/backup/BackupReminder";
import { InboxCards } from "@/components/import/InboxCards";
import { ADD_BUTTON_CLEARANCE, AddButton } from "@/components/library/AddButton";
import { CategoryPickerSheet } from "@/components/library/CategoryPickerSheet";
import { ListHeading } from "@/components/library/ListHeading";
import { NewCategoryDialog } from "@/components/library/NewCategoryDialog";
import { ScanImportButtons } from "@/components/library/ScanImportButtons";
import { Button } from "@/components/ui/Button";
import { LinkButton } from "@/components/ui/LinkButton";
import { PendingState } from "@/components/ui/PendingState";
import { PromptCard } from "@/components/ui/PromptCard";
import { Screen } from "@/components/ui/Screen";
import { useCategories } from "@/hooks/categories";
import { useRecentDocuments } from "@/hooks/documents";
import { useOpenReceivedFiles } from "@/hooks/imports";
import { useOverlay } from "@/hooks/ui/useOverlay";
import type { ScreenProps } from "@/navigation/routes";
import { SPACING } from "@/theme/tokens";
import { CategoryGrid } from "./components/CategoryGrid";
import { CategoryMenu } from "./components/CategoryMenu";
import { DraftCards } from "./components/DraftCards";
import { HomeHeader } from "./components/HomeHeader";
import { RecentDocuments } from "./components/RecentDocuments";
import { ScanButton } from "./components/ScanButton";

const RECENT_DOCUMENT_COUNT = 8;

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactElement {
	const { t } = useTranslation();
	const [overlay, openOverlay] = useOverlay();
	const scrollRef = useAnimatedRef<Animated.ScrollView>();
	const categories = useCategories();
	const recentDocuments = useRecentDocuments(RECENT_DOCUMENT_COUNT);
	const hasDocuments = Boolean(recentDocuments.data?.length);
	const [menuCategoryId, setMenuCategoryId] = useState<string | null>(null);
	const menuCategory = categories.data?.find(({ id }) => id === menuCategoryId);
	const closeMenu = (): void => setMenuCategoryId(null);
	useOpenReceivedFiles();

	function openCategoryPicker(): void {
		openOverlay(CategoryPickerSheet, {
			title: t("library.home.editCategories"),
			onSelect: ({ id }) => setMenuCategoryId(id),
			onCreate: () => openOverlay(NewCategoryDialog, {}),
		});
	}

	return (
		<Screen>
			<HomeHeader />
			<AutomaticBackupProgress />
			{categories.data && recentDocuments.data ? (
				<Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
					<View style={styles.prompts}>
						<DraftCards />
						<InboxCards />
						<BackupReminder />
						{!hasDocuments && (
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
					</View>
					{hasDocuments && <RecentDocuments documents={recentDocuments.data} />}
					<ListHeading title={t("library.home.categories")}>
						<LinkButton
							label={t("library.home.edit")}
							aria-label={t("library.home.editCategories")}
							onPress={openCategoryPicker}
						/>
					</ListHeading>
					<CategoryGrid
						categories={categories.data}
						scrollRef={scrollRef}
						onPress={(categoryId) =>
							navigation.navigate("Location", { categoryId, folderId: null })
						}
						onOpenMenu={setMenuCategoryId}
						onCloseMenu={closeMenu}
					/>
				</Animated.ScrollView>
			) : (
				<PendingState query={categories.data ? recentDocuments : categories} />
			)}
			<AddButton mainAction={hasDocuments && <ScanButton />} />
			{menuCategory && (
				<CategoryMenu category={menuCategory} openOverlay={openOverlay} onClose={closeMenu} />
			)}
			{overlay}
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: { paddingBottom: ADD_BUTTON_CLEARANCE },
	prompts: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
	restoreLink: { marginVertical: -12 },
});
