import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Text } from "@/components/ui/Text";
import type { PagePreview } from "@/services/pdf/openDocuments";
import type { PdfWorkspace } from "@/services/pdf/PdfWorkspace";
import { useOpenedDocuments } from "../hooks/pageChanges";
import { GridControls } from "./GridControls";
import { OpeningState } from "./OpeningState";
import { PageChecklist } from "./PageChecklist";

export interface PageSelection {
	pages: PagePreview[];
	/** Among the pages of all documents. */
	indexes: ReadonlySet<number>;
	totalCount: number;
}

interface SharedPagesPickerProps {
	workspace: PdfWorkspace;
	documentIds: string[];
	/** Undefined, here and in `onSubmit`, for all pages. */
	initialSelection: PageSelection | undefined;
	onSubmit(selection: PageSelection | undefined): void;
}

export function SharedPagesPicker({
	workspace,
	documentIds,
	initialSelection,
	onSubmit,
}: SharedPagesPickerProps): ReactElement {
	const { t } = useTranslation();
	const opening = useOpenedDocuments(workspace, documentIds);
	const [checkedIndexes, setCheckedIndexes] = useState(initialSelection?.indexes);
	if (!opening.query.data) return <OpeningState opening={opening} />;

	const previews = opening.query.data.flatMap((document) => document.previews);
	const indexes = checkedIndexes ?? new Set(previews.keys());
	const totalCount = previews.length;
	const areAllChecked = indexes.size === totalCount;

	function submitSelection(): void {
		const pages = previews.filter((_, index) => indexes.has(index));
		onSubmit(areAllChecked ? undefined : { pages, indexes, totalCount });
	}

	return (
		<>
			<PageChecklist
				previews={previews}
				mode="pages"
				checkedIndexes={indexes}
				onChange={setCheckedIndexes}
			/>
			<GridControls>
				<Text aria-live="polite" variant="caption" tone="muted" isCentered>
					{t("sharing.shareAs.somePages", { count: indexes.size, totalCount })}
				</Text>
				<ButtonRow isMainActionLast>
					<Button
						label={t(areAllChecked ? "sharing.shareAs.deselectAll" : "sharing.shareAs.selectAll")}
						variant="secondary"
						onPress={() => setCheckedIndexes(areAllChecked ? new Set() : undefined)}
					/>
					<Button
						label={t("common.done")}
						disabled={indexes.size === 0}
						onPress={submitSelection}
					/>
				</ButtonRow>
			</GridControls>
		</>
	);
}
