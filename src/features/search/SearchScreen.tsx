import { FlashList, type FlashListRef } from "@shopify/flash-list";
import Search from "lucide-react-native/icons/search";
import { type ReactElement, useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { DocumentRow } from "@/components/library/DocumentRow";
import { ListHeading } from "@/components/library/ListHeading";
import { SelectionHeader, SelectionToolbar } from "@/components/library/SelectionControls";
import { useDocumentRowActions } from "@/components/library/useRowActions";
import { BackButton } from "@/components/ui/BackButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { PendingState } from "@/components/ui/PendingState";
import { Screen } from "@/components/ui/Screen";
import { TextInput } from "@/components/ui/TextInput";
import { useSearchResults } from "@/hooks/documents";
import { useOverlay } from "@/hooks/ui/useOverlay";
import { useSelection } from "@/hooks/ui/useSelection";
import { useDescribeLocation } from "@/hooks/useDescribeLocation";
import { useServices } from "@/hooks/useServices";
import type { Document } from "@/services/library/types";
import { ICON_BUTTON_MARGIN, SPACING } from "@/theme/tokens";

// Keeps the number of SQL conditions far below SQLite's expression depth limit.
const MAX_SEARCH_LENGTH = 400;
// Each keystroke renders every mounted row again, so few are mounted beyond the visible ones.
const DRAW_DISTANCE = 60;

export function SearchScreen(): ReactElement {
	const { t } = useTranslation();
	const [inputText, setInputText] = useState("");
	const { query, loadMore } = useSearchResults(inputText.trim());
	const listRef = useRef<FlashListRef<Document>>(null);
	const [overlay, openOverlay] = useOverlay();
	const { queries } = useServices().library;
	const selection = useSelection();
	const isSelecting = selection.selectedIds !== null;
	const actions = useDocumentRowActions(openOverlay, selection, { canSelectMonth: false });
	const describeLocation = useDescribeLocation();

	// A stable callback keeps a keystroke from rendering the rows before its results arrive.
	const searchText = query.data?.searchText;
	const renderRow = useCallback(
		({ item }: { item: Document }) => (
			<DocumentRow
				document={item}
				actions={actions}
				isSelected={selection.selectedIds?.has(item.id)}
				searchText={searchText}
				path={describeLocation(item).path}
			/>
		),
		[actions, selection.selectedIds, searchText, describeLocation],
	);

	function changeInputText(text: string): void {
		setInputText(text);
		listRef.current?.scrollToTop();
	}

	function renderSearchField(): ReactElement {
		return (
			<View style={styles.header}>
				<BackButton />
				<View style={styles.fill}>
					<TextInput
						label={t("library.search.label")}
						placeholder={t("library.search.placeholder")}
						Icon={Search}
						value={inputText}
						onChangeText={changeInputText}
						maxLength={MAX_SEARCH_LENGTH}
						autoFocus={inputText === ""}
						autoCapitalize="none"
						autoCorrect={false}
						returnKeyType="search"
					/>
				</View>
			</View>
		);
	}

	function renderResults(): ReactElement {
		if (!query.data) return <PendingState query={query} />;
		const { documents, totalCount } = query.data;
		if (totalCount === 0) {
			const title = searchText
				? t("library.search.noMatch", { query: searchText })
				: t("library.list.empty");
			return <EmptyState Icon={Search} title={title} />;
		}
		return (
			<>
				<ListHeading
					title={
						searchText
							? t("common.documentCount", { count: totalCount })
							: t("library.search.recent")
					}
					selection={selection}
				/>
				<FlashList
					ref={listRef}
					data={documents}
					renderItem={renderRow}
					keyExtractor={(document) => document.id}
					drawDistance={DRAW_DISTANCE}
					onEndReached={loadMore}
					onEndReachedThreshold={2}
					maintainVisibleContentPosition={{ disabled: true }}
					keyboardShouldPersistTaps="handled"
					onScrollBeginDrag={Keyboard.dismiss}
				/>
			</>
		);
	}

	return (
		<KeyboardAvoidingView behavior="padding" style={styles.fill}>
			<Screen toolbar={isSelecting && <SelectionToolbar selection={selection} />}>
				{isSelecting ? (
					<SelectionHeader
						selection={selection}
						totalCount={query.data?.totalCount ?? 0}
						listAllIds={() => queries.searchDocumentIds(inputText)}
					/>
				) : (
					renderSearchField()
				)}
				{renderResults()}
				{overlay}
			</Screen>
		</KeyboardAvoidingView>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.xs,
		paddingLeft: ICON_BUTTON_MARGIN,
		paddingRight: SPACING.lg,
		paddingVertical: SPACING.sm,
	},
});
