import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { RadioSegments } from "@/components/ui/RadioSegments";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { useShowLocation } from "@/hooks/folders";
import { cutIntoParts, sortIndexes } from "@/services/pdf/pageRanges";
import { getPartName } from "../derivedNames";
import { useSplitDocument } from "../hooks/pageChanges";
import type { DocumentToolProps } from "./DocumentToolScreen";
import { GridControls } from "./GridControls";
import { JobDialog } from "./JobProgress";
import { Note } from "./Note";
import { PageChecklist } from "./PageChecklist";

type SplitMode = "cuts" | "pages";

const NO_CHECKS: Record<SplitMode, ReadonlySet<number>> = { cuts: new Set(), pages: new Set() };

export function SplitForm({ workspace, document }: DocumentToolProps): ReactElement {
	const { t } = useTranslation();
	const showLocation = useShowLocation();
	const splitting = useSplitDocument(workspace);
	const [mode, setMode] = useState<SplitMode>("cuts");
	const [checksByMode, setChecksByMode] = useState(NO_CHECKS);
	const [deletesOriginal, setDeletesOriginal] = useState(false);
	const checkedIndexes = checksByMode[mode];
	const canDeleteOriginal = mode === "cuts" && !document.isSigned;

	function startSplit(): void {
		const pageLists =
			mode === "cuts"
				? cutIntoParts(document.pageCount, checkedIndexes)
				: [sortIndexes(checkedIndexes)];
		const request = {
			documentId: document.id,
			parts: pageLists.map((pageIndexes) => ({
				name: getPartName(document.name, pageIndexes),
				pageIndexes,
			})),
			deletesOriginal: canDeleteOriginal && deletesOriginal,
		};
		splitting.start(request, () => showLocation(document));
	}

	const count = checkedIndexes.size + (mode === "cuts" ? 1 : 0);
	return (
		<>
			<GridControls>
				<RadioSegments<SplitMode>
					label={t("pdf.split.mode")}
					options={{ cuts: t("pdf.split.cuts.label"), pages: t("pdf.split.pages.label") }}
					value={mode}
					onChange={setMode}
				/>
			</GridControls>
			<PageChecklist
				previews={document.previews}
				mode={mode}
				checkedIndexes={checkedIndexes}
				onChange={(indexes) => setChecksByMode({ ...checksByMode, [mode]: indexes })}
			/>
			<GridControls>
				{document.needsPassword && <Note message={t("pdf.notes.noPassword")} />}
				{document.isSigned && <Note message={t("pdf.notes.noSignature")} />}
				{canDeleteOriginal && (
					<SwitchRow
						label={t("pdf.split.deleteOriginal")}
						detail={t("pdf.split.deleteOriginalDetail")}
						Icon={Trash}
						value={deletesOriginal}
						onChange={setDeletesOriginal}
					/>
				)}
				<Text aria-live="polite" variant="caption" tone="muted" isCentered>
					{checkedIndexes.size === 0
						? t(`pdf.split.${mode}.hint`)
						: t(`pdf.split.${mode}.summary`, { count })}
				</Text>
				<Button
					label={t(`pdf.split.${mode}.action`)}
					disabled={checkedIndexes.size === 0}
					onPress={startSplit}
				/>
			</GridControls>
			<JobDialog title={t(`pdf.split.${mode}.running`)} job={splitting} />
		</>
	);
}
