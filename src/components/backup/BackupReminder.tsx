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

/** A component of its own, so that Home reads the coverage only when it may show. */
function OverdueLine(props: { action: ReminderAction; onDismiss(): void }): ReactElement | null {
	const { t } = useTranslation();
	const coverage = useBackupCoverage();
	if (!coverage?.isOverdue) return null;
	const count = coverage.unprotectedCount;
	const message = count
		? t("backup.status.unprotected", { count })
		: t("backup.status.changedDetail");
	return <ReminderLine message={message} {...props} />;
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
	if (dismissedReminders.includes("unprotected")) return null;
	return <OverdueLine action={action} onDismiss={() => dismissReminder("unprotected")} />;
}
