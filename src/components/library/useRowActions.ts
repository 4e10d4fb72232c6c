import { StackActions, useNavigation } from "@react-navigation/native";
import { t } from "i18next";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FolderInput from "lucide-react-native/icons/folder-input";
import Pencil from "lucide-react-native/icons/pencil";
import Share2 from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import { useMemo } from "react";
import { type MenuItem, MenuSheet } from "@/components/ui/MenuSheet";
import type { OpenOverlay } from "@/hooks/useOverlay";
import { useShareDocuments } from "@/hooks/useShareDocuments";
import type { Document, FolderSummary } from "@/services/library/types";
import { DeleteDocumentsDialog, RenameDocumentDialog } from "./DocumentDialogs";
import { DeleteFolderDialog, RenameFolderDialog } from "./FolderDialogs";
import type { RowActions } from "./ListRow";
import { MoveSheet } from "./MoveSheet";

/** The menu rows for what a swipe offers. */
function getSwipeMenuItems<Item>(actions: RowActions<Item>, item: Item): MenuItem[] {
	return [
		{ label: t("common.rename"), Icon: Pencil, onPress: () => actions.renameItem(item) },
		{
			label: t("common.delete"),
			Icon: Trash,
			isDestructive: true,
			onPress: () => actions.deleteItem(item),
		},
	];
}

export function useFolderRowActions(openOverlay: OpenOverlay): RowActions<FolderSummary> {
	const navigation = useNavigation();
	const actions: RowActions<FolderSummary> = {
		openItem: ({ id, categoryId }) =>
			navigation.dispatch(StackActions.push("Location", { categoryId, folderId: id })),
		renameItem: (folder) => openOverlay(RenameFolderDialog, { folder }),
		deleteItem: (folder) => openOverlay(DeleteFolderDialog, { folder }),
		openMenu: (folder) =>
			openOverlay(MenuSheet, { title: folder.name, items: getSwipeMenuItems(actions, folder) }),
	};
	return actions;
}

/** Rows can be selected when `toggleId` is given. */
export function useDocumentRowActions(
	openOverlay: OpenOverlay,
	toggleId?: (id: string) => void,
): RowActions<Document> {
	const navigation = useNavigation();
	const shareDocuments = useShareDocuments();

	return useMemo(() => {
		function openMenu(document: Document): void {
			const { id, name } = document;
			const items: MenuItem[] = [
				{ label: t("common.share"), Icon: Share2, onPress: () => shareDocuments([id]) },
				{
					label: t("common.move"),
					Icon: FolderInput,
					onPress: () =>
						openOverlay(MoveSheet, { documentIds: [id], name, currentLocation: document }),
				},
				...getSwipeMenuItems(actions, document),
			];
			if (toggleId)
				items.unshift({
					label: t("library.list.select"),
					Icon: CircleCheck,
					onPress: () => toggleId(id),
				});
			openOverlay(MenuSheet, { title: name, items });
		}

		const actions: RowActions<Document> = {
			openItem: ({ id }) => navigation.navigate("Viewer", { documentId: id }),
			renameItem: (document) => openOverlay(RenameDocumentDialog, { document }),
			deleteItem: ({ id, name }) => openOverlay(DeleteDocumentsDialog, { documentIds: [id], name }),
			toggleSelection: toggleId && (({ id }) => toggleId(id)),
			openMenu,
		};
		return actions;
	}, [navigation, openOverlay, shareDocuments, toggleId]);
}
