import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useDraftActions, useRunningPhotoBatch } from "@/hooks/drafts";
import { createThemedStyles } from "@/theme/colorScheme";
import { RADIUS, SPACING } from "@/theme/tokens";

/** Renders nothing unless picked photos are being added to the draft. */
export function PhotoBatchProgress({ draftId }: { draftId: string }): ReactElement | null {
	const { t } = useTranslation();
	const styles = useStyles();
	const { cancelCaptures } = useDraftActions();
	const batch = useRunningPhotoBatch(draftId);
	if (!batch) return null;
	return (
		<View style={styles.card}>
			<ProgressBar
				label={t("scan.photos.adding")}
				fraction={batch.outcomes.length / batch.names.length}
			/>
			<Button
				label={t("common.cancel")}
				variant="secondary"
				onPress={() => cancelCaptures(draftId)}
			/>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	card: {
		gap: SPACING.md,
		padding: SPACING.md,
		borderRadius: RADIUS.control,
		backgroundColor: colors.panel,
	},
}));
