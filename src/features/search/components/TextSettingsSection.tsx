import ScanText from "lucide-react-native/icons/scan-text";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { useIsReadingEnabled, useReadingProgress, useSetReadingEnabled } from "@/hooks/texts";
import type { ReadingProgress } from "@/services/text/ReadingQueue";
import { SPACING } from "@/theme/tokens";

function ReadingStatus({ readCount, failedCount, totalCount }: ReadingProgress): ReactElement {
	const { t } = useTranslation();
	if (readCount < totalCount) {
		const label = t("text.settings.progress", { readCount, totalCount });
		return <ProgressBar label={label} fraction={readCount / totalCount} />;
	}
	return (
		<Text variant="caption" tone="muted">
			{t("text.settings.done", { count: readCount - failedCount })}
			{failedCount > 0 && ` ${t("text.settings.failed", { count: failedCount })}`}
		</Text>
	);
}

export function TextSettingsSection(): ReactElement {
	const { t } = useTranslation();
	const isEnabled = useIsReadingEnabled();
	const { mutate: setEnabled, isPending } = useSetReadingEnabled();
	const progress = useReadingProgress();
	const [isConfirming, setIsConfirming] = useState(false);
	const closeDialog = (): void => setIsConfirming(false);
	return (
		<Section title={t("text.settings.title")}>
			<SwitchRow
				label={t("text.settings.label")}
				detail={t("text.settings.detail")}
				Icon={ScanText}
				value={isEnabled}
				onChange={(value) => (value ? setEnabled(true) : setIsConfirming(true))}
			/>
			{isEnabled && progress && progress.totalCount > 0 && (
				<View style={styles.status}>
					<ReadingStatus {...progress} />
				</View>
			)}
			{isConfirming && (
				<ConfirmDialog
					title={t("text.settings.confirmTitle")}
					message={t("text.settings.confirmMessage")}
					confirmLabel={t("text.settings.confirm")}
					isDestructive
					isBusy={isPending}
					onConfirm={() => setEnabled(false, { onSettled: closeDialog })}
					onClose={closeDialog}
				/>
			)}
		</Section>
	);
}

const styles = StyleSheet.create({
	status: { paddingBottom: SPACING.sm },
});
