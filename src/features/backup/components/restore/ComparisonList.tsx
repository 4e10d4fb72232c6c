import { t } from "i18next";
import { type ReactElement, type ReactNode, useState } from "react";
import { ListHeading } from "@/components/library/ListHeading";
import { Button } from "@/components/ui/Button";
import type { ComparedDocument, Comparison } from "@/services/backup/restore/types";
import { ActionList } from "./ActionList";
import { describeDifference, describeDocument, describeOmission } from "./describeComparison";
import { NameRow, type NameRowProps } from "./NameRow";

// A longer section would hide those that follow it.
const COLLAPSED_ROW_COUNT = 20;

type SectionName = "onlyInBackup" | "onlyOnPhone" | "different" | "lacking";

interface ListSection {
	name: SectionName;
	rowCount: number;
	/** Called only for visible rows. */
	getRow(index: number): NameRowProps;
}

interface ListItem {
	type: "heading" | "row" | "showAll";
	section: ListSection;
	index: number;
}

function createSection<Item>(
	name: SectionName,
	items: Item[],
	getRow: (item: Item) => NameRowProps,
): ListSection {
	return { name, rowCount: items.length, getRow: (index) => getRow(items[index]) };
}

function getDocumentRow(document: ComparedDocument): NameRowProps {
	return { name: document.name, detail: describeDocument(document) };
}

function listItems(comparison: Comparison, expandedNames: SectionName[]): ListItem[] {
	const sections = [
		createSection("onlyInBackup", comparison.onlyInBackup, getDocumentRow),
		createSection("onlyOnPhone", comparison.onlyOnPhone, getDocumentRow),
		createSection("different", comparison.different, (difference) => ({
			name: difference.inBackup.name,
			detail: describeDifference(difference),
		})),
		createSection("lacking", comparison.omissions, (omission) => ({
			name: omission.documentName,
			detail: describeOmission(omission),
		})),
	].filter(({ rowCount }) => rowCount > 0);

	return sections.flatMap((section) => {
		const isExpanded = section === sections.at(-1) || expandedNames.includes(section.name);
		const shownCount = isExpanded
			? section.rowCount
			: Math.min(section.rowCount, COLLAPSED_ROW_COUNT);
		const items: ListItem[] = [{ type: "heading", section, index: 0 }];
		for (let index = 0; index < shownCount; index++) items.push({ type: "row", section, index });
		if (shownCount < section.rowCount) items.push({ type: "showAll", section, index: 0 });
		return items;
	});
}

interface ComparisonListProps {
	comparison: Comparison;
	header: ReactNode;
	actions: ReactNode;
}

export function ComparisonList({ comparison, ...layoutProps }: ComparisonListProps): ReactElement {
	const [expandedNames, setExpandedNames] = useState<SectionName[]>([]);

	function renderItem({ item: { type, section, index } }: { item: ListItem }): ReactElement {
		const count = section.rowCount;
		if (type === "row") return <NameRow {...section.getRow(index)} />;
		if (type === "heading") {
			return <ListHeading title={t(`archive.compare.${section.name}`, { count })} />;
		}
		return (
			<Button
				label={t("archive.compare.showAll", { count })}
				variant="link"
				onPress={() => setExpandedNames([...expandedNames, section.name])}
			/>
		);
	}

	return (
		<ActionList
			{...layoutProps}
			data={listItems(comparison, expandedNames)}
			keyExtractor={({ type, section, index }) => `${section.name} ${type} ${index}`}
			getItemType={({ type }) => type}
			renderItem={renderItem}
		/>
	);
}
