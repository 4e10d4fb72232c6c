import { FlashList } from "@shopify/flash-list";
import FolderIcon from "lucide-react-native/icons/folder";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ADD_BUTTON_CLEARANCE } from "@/components/library/AddButton";
import { DocumentRow } from "@/components/library/DocumentRow";
import { ListHeading } from "@/components/library/ListHeading";
import { ListRow } from "@/components/library/ListRow";
import { SearchButton } from "@/components/library/SearchButton";
import { useDocumentRowActions, useFolderRowActions } from "@/components/library/useRowActions";
import { IconBadge } from "@/components/ui/IconBadge";
import { InertView } from "@/components/ui/InertView";
import type { SortedDocumentList } from "@/hooks/documents";
import { usePreference } from "@/hooks/preferences";
import { useColumnCount } from "@/hooks/ui/useColumnCount";
import { useHasLargeText } from "@/hooks/ui/useHasLargeText";
import { useOverlay } from "@/hooks/ui/useOverlay";
import type { Selection } from "@/hooks/ui/useSelection";
import type { DocumentLocation, FolderSummary } from "@/services/library/types";
import type { ColorName } from "@/theme/palettes";
import { SPACING } from "@/theme/tokens";
import { DocumentTile } from "./DocumentTile";
import { LayoutButton } from "./LayoutButton";
import { getListItems, type ListItem } from "./listItems";
import { MonthHeading } from "./MonthHeading";

const MIN_TILE_WIDTHS = { regular: 104, largeText: 136 };
const TILE_MARGIN = 6;

interface LocationListProps {
	location: DocumentLocation;
	name: string;
	folders: FolderSummary[];
	documentList: SortedDocumentList;
	folderTint: ColorName;
	selection: Selection;
	onEndReached(): void;
}

/** The folders of a location, then its documents as rows or as a grid. */
export function LocationList({
	location,
	name,
	folders,
	documentList,
	folderTint,
	selection,
	onEndReached,
}: LocationListProps): ReactElement {
	const { t } = useTranslation();
	const { selectedIds } = selection;
	const { sort, totalCount } = documentList;
	const dateField = sort.field === "name" ? "date" : sort.field;
	const [overlay, openOverlay] = useOverlay();
	const folderActions = useFolderRowActions(openOverlay);
	const actions = useDocumentRowActions(openOverlay, selection, { monthField: dateField });
	const [layout] = usePreference("documentLayout");
	const minTileWidth = MIN_TILE_WIDTHS[useHasLargeText() ? "largeText" : "regular"];
	const [columnCount, updateColumnCount] = useColumnCount(minTileWidth);
	const items = getListItems(folders, documentList, layout === "grid" ? columnCount : undefined);

	function renderItem({ item }: { item: ListItem }): ReactElement {
		switch (item.type) {
			case "heading":
				return item.id === "folders" ? (
					<ListHeading title={t("library.list.folders")} />
				) : (
					<ListHeading
						title={t("common.documentCount", { count: totalCount })}
						selection={selection}
					>
						<LayoutButton />
					</ListHeading>
				);
			case "month":
				return (
					<MonthHeading
						location={location}
						dateField={dateField}
						month={item.id}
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
						dateField={dateField}
						actions={actions}
						isSelected={selectedIds?.has(item.id)}
					/>
				);
			case "tiles":
				return (
					<View style={styles.tiles}>
						{item.documents.map((document, columnIndex) => (
							// biome-ignore lint/suspicious/noArrayIndexKey: A recycled row reuses its tiles.
							<View key={columnIndex} style={[styles.tile, { width: `${100 / columnCount}%` }]}>
								<DocumentTile
									document={document}
									dateField={dateField}
									actions={actions}
									isSelected={selectedIds?.has(document.id)}
								/>
							</View>
						))}
					</View>
				);
		}
	}

	return (
		<View onLayout={updateColumnCount} style={styles.fill}>
			<FlashList
				// Another order starts at the top.
				key={`${sort.field} ${sort.direction}`}
				data={items}
				renderItem={renderItem}
				keyExtractor={(item) => item.id}
				getItemType={(item) => item.type}
				ListHeaderComponent={
					<SearchButton
						label={t("library.list.searchIn", { name })}
						location={location}
						disabled={selectedIds !== null}
					/>
				}
				onEndReached={onEndReached}
				onEndReachedThreshold={2}
				// The default would keep a newly saved first row above the visible area.
				maintainVisibleContentPosition={{ disabled: true }}
				contentContainerStyle={styles.content}
			/>
			{overlay}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	content: { paddingBottom: ADD_BUTTON_CLEARANCE },
	unselectable: { opacity: 0.4 },
	tiles: { flexDirection: "row", paddingHorizontal: SPACING.lg - TILE_MARGIN },
	tile: { paddingHorizontal: TILE_MARGIN, paddingBottom: SPACING.md },
});
