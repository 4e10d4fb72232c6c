import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { LoadingState } from "@/components/ui/PendingState";
import { Screen } from "@/components/ui/Screen";
import { useRunningJobKind } from "@/hooks/backups";
import { useHardwareBack } from "@/hooks/ui/useHardwareBack";
import { useOverlay } from "@/hooks/ui/useOverlay";
import { useSelection } from "@/hooks/ui/useSelection";
import type { ScreenProps } from "@/navigation/routes";
import { isCancellation } from "@/services/backup/cancellation";
import {
	hasGaps,
	listDiscardedDocuments,
	listMissingDocuments,
} from "@/services/backup/restore/selectors";
import type { Comparison } from "@/services/backup/restore/types";
import { RunningJobState } from "./components/RunningJobState";
import { ComparisonOverview } from "./components/restore/ComparisonOverview";
import { DocumentChooser } from "./components/restore/DocumentChooser";
import { IncompleteRestore } from "./components/restore/IncompleteRestore";
import { OpeningFailure } from "./components/restore/OpeningFailure";
import { ReplaceDialog } from "./components/restore/ReplaceDialog";
import { RestoreFailure } from "./components/restore/RestoreFailure";
import {
	type SafetyBackupOutcome,
	useComparison,
	useRestoreBackup,
	useSafetyBackup,
} from "./hooks/restores";

/** Shows how a backup differs from the library, and offers the three ways to restore it. */
export function CompareBackupScreen({
	navigation,
	route,
}: ScreenProps<"CompareBackup">): ReactElement {
	const { backup } = route.params;
	const { t } = useTranslation();
	const query = useComparison(backup);
	const restore = useRestoreBackup(backup);
	const safetyBackup = useSafetyBackup();
	const runningJobKind = useRunningJobKind();
	const selection = useSelection();
	const [overlay, openOverlay] = useOverlay();
	const isChoosing = selection.selectedIds !== null && !runningJobKind;
	useHardwareBack(selection.endSelection, isChoosing);

	function confirmReplace(comparison: Comparison, backupOutcome: SafetyBackupOutcome): void {
		openOverlay(ReplaceDialog, {
			discardedDocuments: listDiscardedDocuments(comparison),
			backupOutcome,
			onBackUp: () =>
				safetyBackup.mutate(undefined, {
					onSuccess: (outcome) => confirmReplace(comparison, outcome),
				}),
			onConfirm: () => restore.mutate({ mode: "replace", stateKey: comparison.stateKey }),
		});
	}

	function renderContent(): ReactElement {
		if (runningJobKind) return <RunningJobState kind={runningJobKind} />;
		if (restore.data && hasGaps(restore.data)) {
			return <IncompleteRestore gaps={restore.data} onDone={() => navigation.popToTop()} />;
		}
		if (query.error && !query.isFetching)
			return <OpeningFailure error={query.error} onRetry={query.refetch} />;
		const comparison = query.data;
		if (!comparison || query.isFetching || restore.isPending || restore.data)
			return <LoadingState />;

		const notice = restore.error && !isCancellation(restore.error) && (
			<RestoreFailure error={restore.error} />
		);
		return isChoosing ? (
			<DocumentChooser
				documents={listMissingDocuments(comparison)}
				selection={selection}
				notice={notice}
				onConfirm={(documentIds) =>
					restore.mutate({ mode: "add", documentIds }, { onSuccess: selection.endSelection })
				}
			/>
		) : (
			<ComparisonOverview
				backup={backup}
				comparison={comparison}
				notice={notice}
				onAddMissing={() => restore.mutate({ mode: "add" })}
				onChoose={selection.startSelection}
				onReplace={() => confirmReplace(comparison, null)}
			/>
		);
	}

	return (
		<Screen>
			{isChoosing ? (
				<Header
					title={t("archive.compare.choose")}
					leading={
						<IconButton
							label={t("library.list.cancelSelection")}
							Icon={X}
							onPress={selection.endSelection}
						/>
					}
				/>
			) : (
				<Header title={t("archive.compare.title")} />
			)}
			{renderContent()}
			{overlay}
		</Screen>
	);
}
