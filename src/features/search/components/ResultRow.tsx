import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DocumentRow } from "@/components/library/DocumentRow";
import type { RowActions } from "@/components/library/itemActions";
import { ListHeading } from "@/components/library/ListHeading";
import { LinkButton } from "@/components/ui/LinkButton";
import type { Selection } from "@/hooks/ui/useSelection";
import type { Document } from "@/services/library/types";
import { LocationRow } from "./LocationRow";
import type { ResultItem } from "./resultItems";
import { TextMatchRow } from "./TextMatchRow";

interface ResultRowProps {
	item: ResultItem;
	selection: Selection;
	actions: RowActions<Document>;
	getPath(document: Document): string;
	onShowAll(): void;
}

export function ResultRow({
	item,
	selection,
	actions,
	getPath,
	onShowAll,
}: ResultRowProps): ReactElement {
	const { t } = useTranslation();
	if (item.type === "heading") {
		return <ListHeading title={item.title} selection={item.canSelect ? selection : undefined} />;
	}
	if (item.type === "location") return <LocationRow location={item.location} />;
	if (item.type === "showAll") {
		const label = t("text.search.showAll", { totalCount: item.totalCount });
		return (
			<View style={styles.showAll}>
				<LinkButton label={label} onPress={onShowAll} />
			</View>
		);
	}

	const { document } = item.type === "name" ? item : item.match;
	const rowProps = {
		actions,
		path: getPath(document),
		isSelected: selection.selectedIds?.has(document.id),
	};
	return item.type === "name" ? (
		<DocumentRow {...rowProps} document={document} searchText={item.nameQuery} />
	) : (
		<TextMatchRow
			{...rowProps}
			match={item.match}
			query={item.query}
			searchText={item.searchText}
		/>
	);
}

const styles = StyleSheet.create({
	showAll: { alignItems: "center" },
});
