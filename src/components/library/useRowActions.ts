import { StackActions, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FolderInput from "lucide-react-native/icons/folder-input";
import Pencil from "lucide-react-native/icons/pencil";
import Share2 from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import { useMemo } from "react";
import { type MenuItem, MenuSheet } from "@/components/ui/MenuSheet";
import { useShareDocuments } from "@/hooks/shares";
import type { OpenOverlay } from "@/hooks/ui/useOverlay";
import type { Selection } from "@/hooks/ui/useSelection";
import { useServices } from "@/hooks/useServices";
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
		openItem({ id, categoryId }) {
			// The second tap of a double tap would push the folder again.
			if (!navigation.isFocused()) return;
			navigation.dispatch(StackActions.push("Location", { categoryId, folderId: id }));
		},
		renameItem: (folder) => openOverlay(RenameFolderDialog, { folder }),
		deleteItem: (folder) => openOverlay(DeleteFolderDialog, { folder }),
		openMenu: (folder) =>
			openOverlay(MenuSheet, { title: folder.name, items: getSwipeMenuItems(actions, folder) }),
	};
	return actions;
}

export function useDocumentRowActions(
	openOverlay: OpenOverlay,
	{ toggleId, selectIds }: Selection,
	{ canSelectMonth }: { canSelectMonth: boolean },
): RowActions<Document> {
	const navigation = useNavigation();
	const shareDocuments = useShareDocuments();
	const { queries } = useServices().library;
	const { mutate: selectMonth } = useMutation({
		mutationFn: (document: Document) => queries.listSameMonthIds(document),
		onSuccess: selectIds,
	});

	return useMemo(() => {
		function openMenu(document: Document): void {
			const { id, name } = document;
			const monthItem: MenuItem = {
				label: t("library.list.selectMonth"),
				detail: t("library.list.month", { date: document.updatedAt }),
				Icon: CalendarCheck,
				onPress: () => selectMonth(document),
			};
			const items: MenuItem[] = [
				{ label: t("library.list.select"), Icon: CircleCheck, onPress: () => toggleId(id) },
				...(canSelectMonth ? [monthItem] : []),
				{ label: t("common.share"), Icon: Share2, onPress: () => shareDocuments([id]) },
				{
					label: t("common.move"),
					Icon: FolderInput,
					onPress: () =>
						openOverlay(MoveSheet, { documentIds: [id], name, currentLocation: document }),
				},
				...getSwipeMenuItems(actions, document),
			];
			openOverlay(MenuSheet, { title: name, items });
		}

		const actions: RowActions<Document> = {
			openItem: ({ id }) => navigation.navigate("Viewer", { documentId: id }),
			renameItem: (document) => openOverlay(RenameDocumentDialog, { document }),
			deleteItem: ({ id, name }) => openOverlay(DeleteDocumentsDialog, { documentIds: [id], name }),
			toggleSelection: ({ id }) => toggleId(id),
			openMenu,
		};
		return actions;
	}, [canSelectMonth, navigation, openOverlay, selectMonth, shareDocuments, toggleId]);
}
