import FolderIcon from "lucide-react-native/icons/folder";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Row, type RowProps } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useCategories } from "@/hooks/categories";
import { useMoveDocuments } from "@/hooks/documents";
import { useFolders } from "@/hooks/folders";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import { useOverlay } from "@/hooks/ui/useOverlay";
import { getParentId } from "@/services/library/locations";
import type { DocumentLocation } from "@/services/library/types";
import { useColors } from "@/theme/colorScheme";
import { ICON_SIZE } from "@/theme/tokens";
import { CategoryPickerSheet } from "./CategoryPickerSheet";
import { getCategoryAppearance } from "./categoryIcons";
import type { DocumentsActionProps } from "./DocumentDialogs";
import { NewFolderDialog } from "./FolderDialogs";
import { NewCategoryDialog } from "./NewCategoryDialog";

interface MoveSheetProps extends DocumentsActionProps {
	currentLocation?: DocumentLocation;
}

export function MoveSheet({
	documentIds,
	name,
	currentLocation,
	onCompleted,
	onClose,
}: MoveSheetProps): ReactElement {
	const { t } = useTranslation();
	const hasLargeText = useHasLargeText();
	const colors = useColors();
	const [overlay, openOverlay] = useOverlay();
	const { data: categories = [] } = useCategories();
	const { data: folders = [] } = useFolders();
	const move = useMoveDocuments(documentIds, onCompleted);

	function moveDocuments(target: DocumentLocation): void {
		if (!move.isPending) move.mutate(target, { onSuccess: onClose });
	}

	function openNewFolderDialog(categoryId: string): void {
		openOverlay(NewFolderDialog, { categoryId, onCreated: moveDocuments });
	}

	function openParentPicker(): void {
		openOverlay(CategoryPickerSheet, {
			title: t("library.move.newFolderIn"),
			onSelect: ({ id }) => openNewFolderDialog(id),
			onCreate: () =>
				openOverlay(NewCategoryDialog, {
					onCreated: ({ categoryId }) => openNewFolderDialog(categoryId),
				}),
		});
	}

	function getTargetProps(target: DocumentLocation): Partial<RowProps> {
		if (!currentLocation || getParentId(target) !== getParentId(currentLocation))
			return { onPress: () => moveDocuments(target) };
		const marker = t("library.move.current");
		return {
			accessibilityHint: marker,
			trailing: (
				<Text variant="caption" tone="muted">
					{marker}
				</Text>
			),
			onPress: onClose,
		};
	}

	const title = name
		? t("library.move.titleNamed", { name })
		: t("library.move.title", { count: documentIds.length });
	return (
		overlay ?? (
			<Sheet title={title} onClose={onClose}>
				{categories.map(({ id: categoryId, name: categoryName, icon }) => (
					<Fragment key={categoryId}>
						<Row
							label={categoryName}
							{...getCategoryAppearance(icon)}
							{...getTargetProps({ categoryId, folderId: null })}
						/>
						{folders
							.filter((folder) => folder.categoryId === categoryId)
							.map((folder) => (
								<Row
									key={folder.id}
									label={folder.name}
									leading={<FolderIcon size={ICON_SIZE.small} color={colors.muted} />}
									style={!hasLargeText && styles.folderRow}
									{...getTargetProps({ categoryId, folderId: folder.id })}
								/>
							))}
					</Fragment>
				))}
				<Row
					label={t("library.add.newFolder")}
					Icon={FolderPlus}
					tint="text"
					onPress={openParentPicker}
				/>
			</Sheet>
		)
	);
}

const styles = StyleSheet.create({
	folderRow: { paddingLeft: 56 },
});
