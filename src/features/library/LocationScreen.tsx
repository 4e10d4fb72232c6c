import Files from "lucide-react-native/icons/files";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AddButton } from "@/components/library/AddButton";
import { getCategoryAppearance } from "@/components/library/categoryIcons";
import { ScanImportButtons } from "@/components/library/ScanImportButtons";
import { SelectionHeader, SelectionToolbar } from "@/components/library/SelectionControls";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { PendingState } from "@/components/ui/PendingState";
import { Screen } from "@/components/ui/Screen";
import { useLocationDocuments } from "@/hooks/documents";
import { useDescribeLocation, useFolders } from "@/hooks/folders";
import { usePreference } from "@/hooks/preferences";
import { useSelection } from "@/hooks/ui/useSelection";
import type { ScreenProps } from "@/navigation/routes";
import { LocationList } from "./components/LocationList";
import { SortButton } from "./components/SortButton";

/** Lists a category or a folder. */
export function LocationScreen({ route }: ScreenProps<"Location">): ReactElement {
	const { t } = useTranslation();
	const location = route.params;
	const { category, folder } = useDescribeLocation()(location);
	const [sort] = usePreference("documentSort");
	// A folder lists no folders, so it needs no read of its own.
	const allFolders = useFolders(location.folderId ? undefined : sort);
	const folders = allFolders.data?.filter(
		({ categoryId }) => !location.folderId && categoryId === location.categoryId,
	);
	const { query, loadMore, listAllIds } = useLocationDocuments(location, sort);
	const name = (folder ?? category)?.name ?? "";
	const selection = useSelection(query.data?.totalCount);
	const isSelecting = selection.selectedIds !== null;

	function renderContent(): ReactElement {
		if (!query.data || !folders) return <PendingState query={query.data ? allFolders : query} />;
		if (query.data.totalCount === 0 && folders.length === 0) {
			return (
				<EmptyState Icon={Files} title={t("library.list.empty")}>
					<ScanImportButtons location={location} />
				</EmptyState>
			);
		}
		return (
			<LocationList
				location={location}
				name={name}
				folders={folders}
				documentList={query.data}
				folderTint={getCategoryAppearance(category?.icon ?? "").tint}
				selection={selection}
				onEndReached={loadMore}
			/>
		);
	}

	return (
		<Screen toolbar={isSelecting && <SelectionToolbar selection={selection} location={location} />}>
			{isSelecting ? (
				<SelectionHeader
					selection={selection}
					listAllIds={listAllIds}
					totalCount={query.data?.totalCount ?? 0}
				/>
			) : (
				<Header title={name} trailing={<SortButton />} />
			)}
			{renderContent()}
			{!isSelecting && <AddButton location={location} />}
		</Screen>
	);
}
