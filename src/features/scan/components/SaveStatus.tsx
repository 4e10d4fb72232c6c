import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { MAX_CHROME_FONT_SCALE, MaxFontScaleContext, Text } from "@/components/ui/Text";
import { listFullImages } from "@/services/scan/draftPages";
import type { Draft } from "@/services/scan/types";
import { formatBytes } from "@/utils/format";
import { PhotoBatchProgress } from "./PhotoBatchProgress";

export interface SaveState {
	isSaving: boolean;
	/** The storage to free, after a save that lacked it. */
	missingBytes: number | null;
}

function StorageError({ missingBytes }: { missingBytes: number }): ReactElement {
	const { t } = useTranslation();
	const title = t("library.errors.notEnoughStorage");
	const advice = t("scan.storage.advice", { size: formatBytes(missingBytes) });
	useEffect(
		() => AccessibilityInfo.announceForAccessibility(`${title} ${advice}`),
		[title, advice],
	);
	return (
		<View>
			<Text role="alert" variant="label" tone="error">
				{title}
			</Text>
			<Text variant="caption">{advice}</Text>
		</View>
	);
}

/** What a save is waiting for, or why it failed. */
export function SaveStatus({
	draft,
	isSaving,
	missingBytes,
}: SaveState & { draft: Draft }): ReactElement {
	const { t } = useTranslation();
	const fraction = listFullImages(draft.pages).length / draft.pages.length;
	return (
		<MaxFontScaleContext value={MAX_CHROME_FONT_SCALE}>
			<PhotoBatchProgress draftId={draft.id} />
			{isSaving && fraction < 1 && (
				<ProgressBar label={t("scan.save.preparing")} fraction={fraction} />
			)}
			{missingBytes !== null && <StorageError missingBytes={missingBytes} />}
		</MaxFontScaleContext>
	);
}
