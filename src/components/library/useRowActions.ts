import { StackActions, useNavigation } from "@react-navigation/native";
import { t } from "i18next";
import Calendar from "lucide-react-native/icons/calendar";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FolderInput from "lucide-react-native/icons/folder-input";
import Pencil from "lucide-react-native/icons/pencil";
import Share2 from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import { type MenuItem, MenuSheet } from "@/components/ui/MenuSheet";
import { useListMonthIds, useSetDocumentDate } from "@/hooks/documents";
import { useShareDocuments } from "@/hooks/shares";
import type { OpenOverlay } from "@/hooks/ui/useOverlay";
import type { Selection } from "@/hooks/ui/useSelection";
import type { DateField } from "@/services/library/documentFilters";
import type { Document, FolderSummary } from "@/services/library/types";
import { formatDay, formatMonth } from "@/utils/format";
import { showToast } from "@/utils/toastStore";
import { DocumentDateDialog } from "./DocumentDateDialog";
import { DeleteDocumentsDialog, RenameDocumentDialog } from "./DocumentDialogs";
import { getDocumentMonth } from "./documentDetails";
import { DeleteFolderDialog, RenameFolderDialog } from "./FolderDialogs";
import type { RowActions } from "./itemActions";
import { MoveSheet } from "./MoveSheet";

/** The menu rows for what a swipe offers. */
function getSwipeMenuItems<Item>(
	{ renameItem, deleteItem }: Pick<RowActions<Item>, "renameItem" | "deleteItem">,
	item: Item,
): MenuItem[] {
	return [
		{ label: t("common.rename"), Icon: Pencil, onPress: () => renameItem(item) },
		{
			label: t("common.delete"),
			Icon: Trash,
			isDestructive: true,
			onPress: () => deleteItem(item),
		},
	];
}

export function useFolderRowActions(openOverlay: OpenOverlay): RowActions<FolderSummary> {
	const navigation = useNavigation();
	const swipeActions = {
		renameItem: (folder: FolderSummary) => openOverlay(RenameFolderDialog, { folder }),
		deleteItem: (folder: FolderSummary) => openOverlay(DeleteFolderDialog, { folder }),
	};
	return {
		...swipeActions,
		openItem: ({ id, categoryId }) => {
			// The second tap of a double tap would push the folder again.
			if (!navigation.isFocused()) return;
			navigation.dispatch(StackActions.push("Location", { categoryId, folderId: id }));
		},
		openMenu: (folder) =>
			openOverlay(MenuSheet, {
				title: folder.name,
				items: getSwipeMenuItems(swipeActions, folder),
			}),
	};
}

/** With `monthField`, the menu can select the documents that share the month of that date. */
export function useDocumentRowActions(
	openOverlay: OpenOverlay,
	{ toggleId, toggleGroup }: Selection,
	{ monthField }: { monthField?: DateField } = {},
): RowActions<Document> {
	const navigation = useNavigation();
	const shareDocuments = useShareDocuments();
	const listMonthIds = useListMonthIds();
	const { mutate: setDocumentDate } = useSetDocumentDate();
	const swipeActions = {
		renameItem: (document: Document) => openOverlay(RenameDocumentDialog, { document }),
		deleteItem: ({ id, name }: Document) =>
			openOverlay(DeleteDocumentsDialog, { documentIds: [id], name }),
	};

	/** Most orders show the modified date, so the row itself may not change. */
	function changeDate(id: string, documentDate: string): void {
		const message = t("library.list.dateChanged", { date: formatDay(documentDate) });
		setDocumentDate({ id, documentDate }, { onSuccess: () => showToast(message) });
	}

	function getMonthMenuItem(document: Document, dateField: DateField): MenuItem {
		const month = getDocumentMonth(document, dateField);
		return {
			label: t("library.list.selectMonth"),
			detail: formatMonth(month),
			Icon: CalendarCheck,
			onPress: () => toggleGroup(() => listMonthIds({ location: document, dateField, month })),
		};
	}

	function openMenu(document: Document): void {
		const { id, name } = document;
		const items: MenuItem[] = [
			{ label: t("library.list.select"), Icon: CircleCheck, onPress: () => toggleId(id) },
			...(monthField ? [getMonthMenuItem(document, monthField)] : []),
			{ label: t("common.share"), Icon: Share2, onPress: () => shareDocuments([id]) },
			{
				label: t("common.move"),
				Icon: FolderInput,
				onPress: () =>
					openOverlay(MoveSheet, { documentIds: [id], name, currentLocation: document }),
			},
			{
				label: t("library.list.changeDate"),
				Icon: Calendar,
				onPress: () =>
					openOverlay(DocumentDateDialog, {
						value: document.documentDate,
						onChange: (documentDate) => changeDate(id, documentDate),
					}),
			},
			...getSwipeMenuItems(swipeActions, document),
		];
		openOverlay(MenuSheet, { title: name, items });
	}

	return {
		...swipeActions,
		openItem: ({ id }) => navigation.navigate("Viewer", { documentId: id }),
		toggleSelection: ({ id }) => toggleId(id),
		openMenu,
	};
}
