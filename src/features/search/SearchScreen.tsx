import { FlashList, type FlashListRef } from "@shopify/flash-list";
import Search from "lucide-react-native/icons/search";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { SelectionHeader, SelectionToolbar } from "@/components/library/SelectionControls";
import { useDocumentRowActions } from "@/components/library/useRowActions";
import { EmptyState } from "@/components/ui/EmptyState";
import { PendingState } from "@/components/ui/PendingState";
import { Screen } from "@/components/ui/Screen";
import { useDescribeLocation } from "@/hooks/folders";
import { useOverlay } from "@/hooks/ui/useOverlay";
import { useSelection } from "@/hooks/ui/useSelection";
import type { ScreenProps } from "@/navigation/routes";
import { ResultRow } from "./components/ResultRow";
import { createResultItems, type ResultItem } from "./components/resultItems";
import { SearchField } from "./components/SearchField";
import { ApproximateNote, UnreadPagesNote } from "./components/SearchNotes";
import { useSearchResults } from "./hooks/useSearchResults";

// Each keystroke renders every mounted row again, so few are mounted beyond the visible ones.
const DRAW_DISTANCE = 60;

export function SearchScreen({ route }: ScreenProps<"Search">): ReactElement {
	const { t } = useTranslation();
	const scope = route.params?.location;
	const [inputText, setInputText] = useState("");
	const [isExpanded, setIsExpanded] = useState(false);
	const { results, pendingQuery, loadMoreNames, loadMoreText, listAllIds } = useSearchResults(
		inputText.trim(),
		scope,
	);
	const listRef = useRef<FlashListRef<ResultItem>>(null);
	const [overlay, openOverlay] = useOverlay();
	const selection = useSelection();
	const isSelecting = selection.selectedIds !== null;
	const actions = useDocumentRowActions(openOverlay, selection);
	const describeLocation = useDescribeLocation();

	const [firstHeading, ...items] = results ? createResultItems(results, isExpanded, t) : [];
	const nameCount = results?.names.totalCount ?? 0;
	const hasNoExactMatch = nameCount === 0 && Boolean(results?.text?.similarNames);
	const emptyTitle = results?.searchText
		? t("library.search.noMatch", { query: results.searchText })
		: t("library.list.empty");

	const renderRow = ({ item }: { item: ResultItem }): ReactElement => (
		<ResultRow
			item={item}
			selection={selection}
			actions={actions}
			getPath={(document) => describeLocation(document).path}
			onShowAll={() => setIsExpanded(true)}
		/>
	);

	function changeInputText(text: string): void {
		setInputText(text);
		setIsExpanded(false);
		listRef.current?.scrollToTop();
	}

	/** The names are not the last section, so the end of the list does not tell when they run out. */
	function handleScroll(): void {
		const lastVisibleIndex = listRef.current?.computeVisibleIndices().endIndex ?? 0;
		const loadedCount = results?.names.documents.length ?? 0;
		if (items[loadedCount - 1]?.type === "name" && lastVisibleIndex > loadedCount / 2)
			loadMoreNames();
	}

	function renderResults(): ReactElement {
		if (pendingQuery) return <PendingState query={pendingQuery} />;
		if (hasNoExactMatch && items.length === 0)
			return <EmptyState Icon={Search} title={emptyTitle} />;
		return (
			<FlashList
				ref={listRef}
				data={items}
				renderItem={renderRow}
				keyExtractor={(item) => item.key}
				getItemType={(item) => item.type}
				ListHeaderComponent={hasNoExactMatch ? ApproximateNote : null}
				drawDistance={DRAW_DISTANCE}
				onScroll={handleScroll}
				onEndReached={loadMoreText}
				onEndReachedThreshold={1}
				maintainVisibleContentPosition={{ disabled: true }}
				keyboardShouldPersistTaps="handled"
				onScrollBeginDrag={Keyboard.dismiss}
			/>
		);
	}

	return (
		<KeyboardAvoidingView behavior="padding" style={styles.fill}>
			<Screen toolbar={isSelecting && <SelectionToolbar selection={selection} />}>
				{isSelecting ? (
					<SelectionHeader
						selection={selection}
						totalCount={nameCount + (results?.text?.totalCount ?? 0)}
						listAllIds={listAllIds}
					/>
				) : (
					<SearchField value={inputText} scope={scope} onChangeText={changeInputText} />
				)}
				{/* Outside the list, whose rows are recycled, so that a tap survives new results. */}
				{firstHeading && renderRow({ item: firstHeading })}
				{renderResults()}
				<UnreadPagesNote />
				{overlay}
			</Screen>
		</KeyboardAvoidingView>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
});
