import { useMutation } from "@tanstack/react-query";
import FolderInput from "lucide-react-native/icons/folder-input";
import ListChecks from "lucide-react-native/icons/list-checks";
import ListX from "lucide-react-native/icons/list-x";
import Share2 from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { Toolbar, ToolbarButton } from "@/components/ui/Toolbar";
import { useShareDocuments } from "@/hooks/shares";
import { useOverlay } from "@/hooks/ui/useOverlay";
import type { Selection } from "@/hooks/ui/useSelection";
import type { DocumentLocation } from "@/services/library/types";
import { DeleteDocumentsDialog } from "./DocumentDialogs";
import { MoveSheet } from "./MoveSheet";

interface SelectionHeaderProps {
	selection: Selection;
	totalCount: number;
	/** Reads the database, because a list holds only the rows that the user has scrolled to. */
	listAllIds(): Promise<string[]>;
}

interface SelectionToolbarProps {
	selection: Selection;
	/** Undefined when the documents can be in different locations. */
	location?: DocumentLocation;
}

export function SelectionHeader({
	selection,
	totalCount,
	listAllIds,
}: SelectionHeaderProps): ReactElement {
	const { t } = useTranslation();
	const count = selection.selectedIds?.size ?? 0;
	const selectAll = useMutation({ mutationFn: listAllIds, onSuccess: selection.selectIds });
	return (
		<Header
			title={t("library.list.selectedCount", { count })}
			leading={
				<IconButton
					label={t("library.list.cancelSelection")}
					Icon={X}
					onPress={selection.endSelection}
				/>
			}
			trailing={
				count < totalCount ? (
					<IconButton
						label={t("library.list.selectAll")}
						Icon={ListChecks}
						onPress={() => selectAll.mutate()}
					/>
				) : (
					<IconButton
						label={t("library.list.deselectAll")}
						Icon={ListX}
						onPress={() => selection.selectIds([])}
					/>
				)
			}
		/>
	);
}

export function SelectionToolbar({ selection, location }: SelectionToolbarProps): ReactElement {
	const { t } = useTranslation();
	const [overlay, openOverlay] = useOverlay();
	const shareDocuments = useShareDocuments();
	const documentIds = [...(selection.selectedIds ?? [])];
	const actionProps = { documentIds, onCompleted: selection.endSelection };
	const isEmpty = documentIds.length === 0;
	return (
		<Toolbar>
			<ToolbarButton
				label={t("common.move")}
				Icon={FolderInput}
				disabled={isEmpty}
				onPress={() => openOverlay(MoveSheet, { ...actionProps, currentLocation: location })}
			/>
			<ToolbarButton
				label={t("common.share")}
				Icon={Share2}
				disabled={isEmpty}
				onPress={() => shareDocuments(documentIds)}
			/>
			<ToolbarButton
				label={t("common.delete")}
				Icon={Trash}
				tone="error"
				disabled={isEmpty}
				onPress={() => openOverlay(DeleteDocumentsDialog, actionProps)}
			/>
			{overlay}
		</Toolbar>
	);
}
