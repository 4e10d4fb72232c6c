import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useDraftActions, useRunningPhotoBatch } from "@/hooks/drafts";

/** Renders nothing unless picked photos are being added to the draft. */
export function PhotoBatchProgress({ draftId }: { draftId: string }): ReactElement | null {
	const { t } = useTranslation();
	const { cancelCaptures } = useDraftActions();
	const batch = useRunningPhotoBatch(draftId);
	if (!batch) return null;
	return (
		<Panel>
			<ProgressBar
				label={t("scan.photos.adding")}
				fraction={batch.outcomes.length / batch.names.length}
			/>
			<Button
				label={t("common.cancel")}
				variant="secondary"
				onPress={() => cancelCaptures(draftId)}
			/>
		</Panel>
	);
}
