import ShieldAlert from "lucide-react-native/icons/shield-alert";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, StyleSheet, View } from "react-native";
import { CurrentCodeForm } from "@/components/lock/CurrentCodeForm";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadingState } from "@/components/ui/PendingState";
import { Screen } from "@/components/ui/Screen";
import { useRetryLaunch } from "@/hooks/launch";
import { useLockActions } from "@/hooks/lock";
import { useHardwareBack } from "@/hooks/ui/useHardwareBack";
import type { LockStatus } from "@/services/lock/LockService";
import { useSuppressKeyboard } from "../hooks/useSuppressKeyboard";
import { ResetForm } from "./ResetForm";

function RetryButton(): ReactElement {
	const { t } = useTranslation();
	const retry = useRetryLaunch();
	return (
		<Button label={t("common.retry")} isBusy={retry.isPending} onPress={() => retry.mutate()} />
	);
}

function LockedContent({ isCodeReadable }: { isCodeReadable: boolean }): ReactElement {
	const { t } = useTranslation();
	const lock = useLockActions();
	const [isResetOpen, setIsResetOpen] = useState(false);
	const openReset = (): void => setIsResetOpen(true);
	useSuppressKeyboard(!isResetOpen);

	if (isResetOpen) return <ResetForm onClose={() => setIsResetOpen(false)} />;
	if (!isCodeReadable) {
		return (
			<EmptyState
				Icon={ShieldAlert}
				title={t("lock.unreadable.title")}
				message={t("lock.unreadable.message")}
			>
				<RetryButton />
				<Button label={t("lock.reset.title")} variant="link" onPress={openReset} />
			</EmptyState>
		);
	}
	return (
		<CurrentCodeForm
			title={t("lock.enterCode")}
			isStandalone
			onSubmit={(code) => lock.unlockApp(code)}
			action={<Button label={t("lock.forgotCode")} variant="link" onPress={openReset} />}
		/>
	);
}

/** The opaque layer above hidden content. It is blank while an unlocked app is in the background. */
export function LockCover({ status }: { status: LockStatus }): ReactElement {
	const { t } = useTranslation();
	useHardwareBack(() => BackHandler.exitApp());

	return (
		<View style={StyleSheet.absoluteFill}>
			<Screen>
				{(status === "locked" || status === "codeUnreadable") && (
					<LockedContent isCodeReadable={status === "locked"} />
				)}
				{status === "resetting" && (
					<EmptyState Icon={Trash} title={t("lock.reset.running")}>
						<LoadingState />
					</EmptyState>
				)}
				{status === "resetFailed" && (
					<EmptyState
						Icon={ShieldAlert}
						title={t("lock.reset.failedTitle")}
						message={t("lock.reset.failedMessage")}
					>
						<RetryButton />
					</EmptyState>
				)}
			</Screen>
		</View>
	);
}
