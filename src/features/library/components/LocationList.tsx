import { FlashList } from "@shopify/flash-list";
import FolderIcon from "lucide-react-native/icons/folder";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ADD_BUTTON_CLEARANCE } from "@/components/library/AddButton";
import { DocumentRow } from "@/components/library/DocumentRow";
import { ListHeading } from "@/components/library/ListHeading";
import { ListRow } from "@/components/library/ListRow";
import { useDocumentRowActions, useFolderRowActions } from "@/components/library/useRowActions";
import { IconBadge } from "@/components/ui/IconBadge";
import { InertView } from "@/components/ui/InertView";
import { useOverlay } from "@/hooks/ui/useOverlay";
import type { Selection } from "@/hooks/ui/useSelection";
import type { Document, FolderSummary } from "@/services/library/types";
import type { ColorName } from "@/theme/palettes";

type ListItem =
	| { type: "heading"; id: "folders" | "documents" }
	| { type: "folder"; id: string; folder: FolderSummary }
	| { type: "document"; id: string; document: Document };

interface LocationListProps {
	folders: FolderSummary[];
	documents: Document[];
	/** Includes the documents that are not loaded yet. */
	documentCount: number;
	folderTint: ColorName;
	selection: Selection;
	onEndReached(): void;
}

function getListItems(folders: FolderSummary[], documents: Document[]): ListItem[] {
	const documentItems = documents.map(
		(document): ListItem => ({ type: "document", id: document.id, document }),
	);
	const items: ListItem[] = folders.length > 0 ? [{ type: "heading", id: "folders" }] : [];
	for (const folder of folders) items.push({ type: "folder", id: folder.id, folder });
	if (documents.length > 0) items.push({ type: "heading", id: "documents" });
	return items.concat(documentItems);
}

/** The folders of a location, then its documents. */
export function LocationList({
	folders,
	documents,
	documentCount,
	folderTint,
	selection,
	onEndReached,
}: LocationListProps): ReactElement {
	const { t } = useTranslation();
	const { selectedIds } = selection;
	const [overlay, openOverlay] = useOverlay();
	const folderActions = useFolderRowActions(openOverlay);
	const documentActions = useDocumentRowActions(openOverlay, selection, { canSelectMonth: true });
	const items = useMemo(() => getListItems(folders, documents), [folders, documents]);

	function renderItem({ item }: { item: ListItem }): ReactElement {
		switch (item.type) {
			case "heading":
				return item.id === "folders" ? (
					<ListHeading title={t("library.list.folders")} />
				) : (
					<ListHeading
						title={t("common.documentCount", { count: documentCount })}
						selection={selection}
					/>
				);
			case "folder":
				return (
					<InertView isInert={selectedIds !== null} style={selectedIds && styles.unselectable}>
						<ListRow
							item={item.folder}
							details={[t("common.documentCount", { count: item.folder.documentCount })]}
							leading={<IconBadge Icon={FolderIcon} tint={folderTint} size={44} />}
							actions={folderActions}
						/>
					</InertView>
				);
			case "document":
				return (
					<DocumentRow
						document={item.document}
						actions={documentActions}
						isSelected={selectedIds?.has(item.id)}
					/>
				);
		}
	}

	return (
		<>
			<FlashList
				data={items}
				renderItem={renderItem}
				keyExtractor={(item) => item.id}
				getItemType={(item) => item.type}
				onEndReached={onEndReached}
				onEndReachedThreshold={2}
				// The default would keep a newly saved first row above the visible area.
				maintainVisibleContentPosition={{ disabled: true }}
				contentContainerStyle={styles.content}
			/>
			{overlay}
		</>
	);
}

const styles = StyleSheet.create({
	content: { paddingBottom: ADD_BUTTON_CLEARANCE },
	unselectable: { opacity: 0.4, pointerEvents: "none" },
});
