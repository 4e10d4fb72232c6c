import DatabaseZap from "lucide-react-native/icons/database-zap";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { EmptyState } from "@/components/ui/EmptyState";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useRetryLaunch } from "@/hooks/launch";
import { SPACING } from "@/theme/tokens";
import { hasErrorCode } from "@/utils/AppError";
import { getErrorMessage } from "@/utils/getErrorMessage";
import { usePrepareRestore, useRecoverDocuments } from "./hooks/recovery";

function RetryButton({ variant }: { variant: "primary" | "secondary" }): ReactElement {
	const { t } = useTranslation();
	const retry = useRetryLaunch();
	return (
		<Button
			label={t("common.retry")}
			variant={variant}
			isBusy={retry.isPending}
			onPress={() => retry.mutate()}
		/>
	);
}

function RecoveryActions(): ReactElement {
	const { t } = useTranslation();
	const [isConfirming, setIsConfirming] = useState(false);
	const [fraction, setFraction] = useState(0);
	const recovery = useRecoverDocuments(setFraction);
	const restore = usePrepareRestore();

	function confirmRestore(): void {
		setIsConfirming(false);
		restore.mutate();
	}

	if (recovery.isPending)
		return <ProgressBar label={t("library.recovery.recovering")} fraction={fraction} />;
	return (
		<>
			<Button label={t("library.recovery.recover")} onPress={() => recovery.mutate()} />
			<Text variant="caption" tone="muted" isCentered style={styles.detail}>
				{t("library.recovery.recoverDetail")}
			</Text>
			<ButtonRow>
				<RetryButton variant="secondary" />
				<Button
					label={t("common.restore")}
					variant="secondary"
					isBusy={restore.isPending}
					onPress={() => setIsConfirming(true)}
				/>
			</ButtonRow>
			{isConfirming && (
				<ConfirmDialog
					title={t("library.recovery.confirmTitle")}
					message={t("library.recovery.confirmMessage")}
					confirmLabel={t("library.recovery.confirm")}
					onConfirm={confirmRestore}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</>
	);
}

export function RecoveryScreen({ error }: { error: Error }): ReactElement {
	const { t } = useTranslation();
	return (
		<Screen>
			<EmptyState
				Icon={DatabaseZap}
				title={t("library.recovery.title")}
				message={getErrorMessage(error)}
			>
				{hasErrorCode(error, "library.errors.databaseUnavailable") ? (
					<RecoveryActions />
				) : (
					<RetryButton variant="primary" />
				)}
			</EmptyState>
		</Screen>
	);
}

const styles = StyleSheet.create({ detail: { marginBottom: SPACING.md } });
