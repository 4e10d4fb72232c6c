import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { LoadingState } from "@/components/ui/PendingState";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useDiscardImport } from "@/hooks/imports";
import { useGoBack } from "@/hooks/ui/useGoBack";
import { useLeaveConfirmation } from "@/hooks/ui/useLeaveConfirmation";
import type { ScreenProps } from "@/navigation/routes";
import type { RejectedFile } from "@/services/import/types";
import { ImportForm } from "./components/ImportForm";
import { LeaveImportDialog } from "./components/LeaveImportDialog";
import { RejectedFileList } from "./components/RejectedFileList";
import { type ImportProgress, useImportBatch } from "./hooks/useImportBatch";

function PreparationProgress({
	batchId,
	fileCount,
	copiedCount,
	preparedCount,
}: ImportProgress & { batchId: string }): ReactElement {
	const { t } = useTranslation();
	const { prompt } = useLeaveConfirmation(true);
	const isCopying = preparedCount === 0 && copiedCount < fileCount;
	const finishedCount = isCopying ? copiedCount : preparedCount;
	const label = t(isCopying ? "importing.copying" : "importing.reading", {
		position: Math.min(finishedCount + 1, fileCount),
		total: fileCount,
	});
	return (
		<>
			<Header title={t("importing.title")} />
			<ScrollContent
				footer={fileCount > 0 && <ProgressBar label={label} fraction={finishedCount / fileCount} />}
			>
				<LoadingState />
			</ScrollContent>
			{prompt && <LeaveImportDialog batchId={batchId} {...prompt} />}
		</>
	);
}

/** Explains why no file of the batch can be saved. */
function RejectedBatch({
	batchId,
	files,
}: {
	batchId: string;
	files: RejectedFile[];
}): ReactElement {
	const { t } = useTranslation();
	const goBack = useGoBack();
	const discardImport = useDiscardImport();
	useEffect(() => discardImport(batchId), [discardImport, batchId]);
	return (
		<>
			<Header title={t("importing.title")} />
			<ScrollContent footer={<Button label={t("common.close")} onPress={goBack} />}>
				<RejectedFileList files={files} />
			</ScrollContent>
		</>
	);
}

function ImportContent({ batchId }: { batchId: string }): ReactElement {
	const { origin, progress, result } = useImportBatch(batchId);
	if (!result) return <PreparationProgress batchId={batchId} {...progress} />;
	if (result.entries.length === 0)
		return <RejectedBatch batchId={batchId} files={result.rejectedFiles} />;
	return <ImportForm {...result} batchId={batchId} origin={origin} />;
}

export function ImportScreen({ route }: ScreenProps<"Import">): ReactElement {
	return (
		<Screen>
			<ImportContent batchId={route.params.batchId} />
		</Screen>
	);
}
