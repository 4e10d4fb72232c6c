import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { useShowLocation } from "@/hooks/folders";
import { useGoBack } from "@/hooks/ui/useGoBack";
import { useLeaveConfirmation } from "@/hooks/ui/useLeaveConfirmation";
import { endUndoOffer } from "@/utils/toastStore";
import { useSavePdfEdit } from "../hooks/pageChanges";
import { useEditedPages } from "../hooks/useEditedPages";
import { DiscardChangesDialog } from "./DiscardChangesDialog";
import type { DocumentToolProps } from "./DocumentToolScreen";
import { EditorPages } from "./EditorPages";
import { GridControls } from "./GridControls";
import { JobDialog } from "./JobProgress";
import { Note } from "./Note";

export function PdfEditor({ workspace, document }: DocumentToolProps): ReactElement {
	const { t } = useTranslation();
	const goBack = useGoBack();
	const showLocation = useShowLocation();
	const editor = useEditedPages(document.previews);
	const saving = useSavePdfEdit(workspace, document);
	const { prompt, allowLeaving } = useLeaveConfirmation(editor.hasChanges);

	function leaveAfterSave(): void {
		allowLeaving();
		editor.discardScannedPages();
		if (document.isSigned) showLocation(document);
		else goBack();
	}

	function discardChanges(): void {
		endUndoOffer();
		editor.discardScannedPages();
		prompt?.onConfirm();
	}

	return (
		<>
			<EditorPages editor={editor} />
			<GridControls>
				{document.isSigned && <Note message={t("pdf.notes.editedCopy")} />}
				{document.needsPassword && <Note message={t("pdf.notes.noPassword")} />}
				<ButtonRow isMainActionLast>
					<Button label={t("scan.addPage")} variant="secondary" onPress={editor.openScanner} />
					<Button
						label={t(document.isSigned ? "pdf.edit.saveCopy" : "common.save")}
						disabled={!editor.hasChanges || editor.pages.length === 0}
						onPress={() => saving.start(editor.listEditedPages, leaveAfterSave)}
					/>
				</ButtonRow>
			</GridControls>
			<JobDialog title={t("pdf.edit.running")} job={saving} />
			{prompt && !saving.isRunning && (
				<DiscardChangesDialog {...prompt} onConfirm={discardChanges} />
			)}
		</>
	);
}
