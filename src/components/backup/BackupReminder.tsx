import { useIsFocused, useNavigation } from "@react-navigation/native";
import { t } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { PromptCard } from "@/components/ui/PromptCard";
import {
	useBackUpToDrive,
	useBackupCoverage,
	useBackupSettings,
	useBackupStatus,
	useClearFailure,
	useConnectDrive,
	useDismissRestoreOffer,
	useIsAutomaticBackupRunning,
	useRunningJobKind,
} from "@/hooks/backups";
import type { Coverage } from "@/services/backup/BackupCoverage";
import type { DismissibleReminder } from "@/services/backup/backupSettingsStore";
import { type BackupStatus, hasFailedRestore } from "@/services/backup/backupStatusStore";
import { type ReminderAction, ReminderLine } from "./ReminderLine";

function describeFailure({
	lastError,
	lastOperation,
	isReconnectRequired,
}: BackupStatus): string | null {
	if (!lastError) return isReconnectRequired ? t("backup.errors.reconnectRequired") : null;
	return `${t(`backup.status.failed.${lastOperation}`)}. ${t(lastError.code, { ...lastError.values })}`;
}

function AutomaticBackupQuestion(): ReactElement {
	const { t } = useTranslation();
	const [, updateSettings] = useBackupSettings();
	return (
		<PromptCard
			title={t("backup.automatic.question")}
			detail={t("backup.automatic.questionDetail")}
		>
			<ButtonRow isMainActionLast>
				<Button
					label={t("backup.automatic.decline")}
					variant="secondary"
					onPress={() => updateSettings({ isAutomatic: false })}
				/>
				<Button
					label={t("backup.automatic.accept")}
					onPress={() => updateSettings({ isAutomatic: true })}
				/>
			</ButtonRow>
		</PromptCard>
	);
}

/** The step that is missing for a backup. */
function useBackupAction(): ReminderAction {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { backupAccountEmail, isReconnectRequired } = useBackupStatus();
	const connection = useConnectDrive();
	const backup = useBackUpToDrive({ showsStatus: false });
	const isAutomaticBackupRunning = useIsAutomaticBackupRunning();
	const isRunning = useRunningJobKind() === "backup" || isAutomaticBackupRunning;
	const startBackup = (): void => backup.mutate({});
	if (isRunning) {
		return { label: t("backup.automatic.running"), isBusy: true, onPress: startBackup };
	}
	if (!backupAccountEmail) {
		return { label: t("backup.reminder.setUp"), onPress: () => navigation.navigate("Settings") };
	}
	if (!isReconnectRequired) return { label: t("backup.backUpNow"), onPress: startBackup };
	return {
		label: t("backup.drive.reconnect"),
		isBusy: connection.isPending,
		onPress: () => connection.mutate({}, { onSuccess: (offer) => !offer && startBackup() }),
	};
}

function describeOverdue({ unprotectedCount: count }: Coverage): string {
	return count ? t("backup.status.unprotected", { count }) : t("backup.status.changedDetail");
}

/** Home's one line about backups. It shows only what needs the user. */
export function BackupReminder(): ReactElement | null {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isFocused = useIsFocused();
	const status = useBackupStatus();
	const { backupAccountEmail, restoreOffer } = status;
	const [{ isAutomatic, dismissedReminders }, updateSettings] = useBackupSettings();
	const dismissRestoreOffer = useDismissRestoreOffer();
	const clearFailure = useClearFailure();
	const action = useBackupAction();
	const isOverdueDismissed = dismissedReminders.includes("unprotected");
	// After Back, the last value shows at once. A line that came later would move Home under the finger.
	const coverage = useBackupCoverage({ isEnabled: isFocused && !isOverdueDismissed });

	function dismissReminder(reminder: DismissibleReminder): void {
		updateSettings({ dismissedReminders: [...dismissedReminders, reminder] });
	}

	if (backupAccountEmail && isAutomatic === null) return <AutomaticBackupQuestion />;
	if (!isFocused) return null;
	const failure = describeFailure(status);
	const restoreAction = {
		label: t("common.restore"),
		onPress: () => navigation.navigate("Restore"),
	};
	if (failure && hasFailedRestore(status)) {
		return <ReminderLine message={failure} action={restoreAction} onDismiss={clearFailure} />;
	}
	if (restoreOffer && restoreOffer !== "unlisted") {
		return (
			<ReminderLine
				message={t("backup.reminder.offer")}
				action={restoreAction}
				onDismiss={dismissRestoreOffer}
			/>
		);
	}
	if (failure && backupAccountEmail && !dismissedReminders.includes("failure")) {
		return (
			<ReminderLine
				message={failure}
				action={action}
				onDismiss={() => dismissReminder("failure")}
			/>
		);
	}
	if (isOverdueDismissed || !coverage?.isOverdue) return null;
	return (
		<ReminderLine
			message={describeOverdue(coverage)}
			action={action}
			onDismiss={() => dismissReminder("unprotected")}
		/>
	);
}
