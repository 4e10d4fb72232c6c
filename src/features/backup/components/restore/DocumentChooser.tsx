import Search from "lucide-react-native/icons/search";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { LinkButton } from "@/components/ui/LinkButton";
import { Text } from "@/components/ui/Text";
import { TextInput } from "@/components/ui/TextInput";
import type { Selection } from "@/hooks/ui/useSelection";
import type { ComparedDocument } from "@/services/backup/restore/types";
import { getSearchKey } from "@/services/library/textKeys";
import { CheckboxRow } from "../CheckboxRow";
import { ActionList } from "./ActionList";
import { describeDocument } from "./describeComparison";
import { useRowStyles } from "./NameRow";

// A shorter list fits on the screen.
const MIN_COUNT_FOR_SEARCH = 8;

interface DocumentChooserProps {
	documents: ComparedDocument[];
	selection: Selection;
	/** Precedes everything else. */
	notice: ReactNode;
	onConfirm(documentIds: string[]): void;
}

export function DocumentChooser({
	documents,
	selection,
	notice,
	onConfirm,
}: DocumentChooserProps): ReactElement {
	const { t } = useTranslation();
	const rowStyles = useRowStyles();
	const [searchText, setSearchText] = useState("");
	const words = getSearchKey(searchText).split(" ");
	const matches = documents.filter(({ searchKey }) =>
		words.every((word) => searchKey.includes(word)),
	);
	const selectedIds = [...(selection.selectedIds ?? [])];
	const isSelected = ({ id }: ComparedDocument): boolean => selection.selectedIds?.has(id) === true;

	return (
		<ActionList
			data={matches}
			keyExtractor={({ id }) => id}
			renderItem={({ item }) => (
				<CheckboxRow
					label={item.name}
					detail={describeDocument(item)}
					isChecked={isSelected(item)}
					onPress={() => selection.toggleId(item.id)}
					style={rowStyles.row}
				/>
			)}
			header={
				<>
					{notice}
					{documents.length >= MIN_COUNT_FOR_SEARCH && (
						<TextInput
							label={t("archive.choose.search")}
							placeholder={t("archive.choose.search")}
							Icon={Search}
							value={searchText}
							autoCorrect={false}
							returnKeyType="search"
							onChangeText={setSearchText}
						/>
					)}
					{matches.length === 0 ? (
						<Text tone="muted" isCentered>
							{t("archive.choose.noMatch")}
						</Text>
					) : (
						<LinkButton
							label={t(
								matches.every(isSelected) ? "library.list.deselectAll" : "library.list.selectAll",
							)}
							onPress={() => selection.toggleGroup(async () => matches.map(({ id }) => id))}
						/>
					)}
				</>
			}
			actions={
				<Button
					label={t("archive.choose.add", { count: selectedIds.length })}
					disabled={selectedIds.length === 0}
					onPress={() => onConfirm(selectedIds)}
				/>
			}
		/>
	);
}
