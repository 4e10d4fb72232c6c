import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Dialog } from "@/components/ui/Dialog";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { type OverlayProps, useOverlay } from "@/hooks/ui/useOverlay";
import {
	useDisableEncryption,
	useEnableEncryption,
	useEncryptionState,
	useNewRecoveryKey,
} from "../hooks/encryption";
import { CheckboxRow } from "./CheckboxRow";
import { RecoveryKeyCard } from "./RecoveryKeyCard";

interface EncryptionSwitchProps {
	disabled?: boolean;
	onEnable?(): void;
}

function EnableDialog({ onEnable, onClose }: EncryptionSwitchProps & OverlayProps): ReactElement {
	const { t } = useTranslation();
	const recoveryKey = useNewRecoveryKey();
	const [isSaved, setIsSaved] = useState(false);
	const enable = useEnableEncryption();

	function handleSuccess(): void {
		onClose();
		onEnable?.();
	}

	return (
		<Dialog
			title={t("archive.encryption.saveTitle")}
			message={t("archive.encryption.warning")}
			buttons={
				<ButtonRow isMainActionLast>
					<Button label={t("common.cancel")} variant="secondary" onPress={() => onClose()} />
					<Button
						label={t("archive.encryption.turnOn")}
						disabled={!isSaved}
						isBusy={enable.isPending}
						onPress={() => enable.mutate(recoveryKey, { onSuccess: handleSuccess })}
					/>
				</ButtonRow>
			}
			onClose={onClose}
		>
			<RecoveryKeyCard keyText={recoveryKey.text} />
			<CheckboxRow
				label={t("archive.encryption.saved")}
				isChecked={isSaved}
				onPress={() => setIsSaved(!isSaved)}
			/>
		</Dialog>
	);
}

function DisableDialog({ onClose }: OverlayProps): ReactElement {
	const { t } = useTranslation();
	const disable = useDisableEncryption();
	return (
		<ConfirmDialog
			title={t("archive.encryption.turnOffTitle")}
			message={t("archive.encryption.turnOffMessage")}
			confirmLabel={t("archive.encryption.turnOff")}
			isDestructive
			isBusy={disable.isPending}
			onConfirm={() => disable.mutate(undefined, { onSuccess: () => onClose() })}
			onClose={onClose}
		/>
	);
}

export function EncryptionSwitch({ disabled, onEnable }: EncryptionSwitchProps): ReactElement {
	const { t } = useTranslation();
	const { isEnabled } = useEncryptionState();
	const [overlay, openOverlay] = useOverlay();
	return (
		<>
			<SwitchRow
				label={t("archive.encryption.switch")}
				detail={t(isEnabled ? "archive.encryption.onDetail" : "archive.encryption.offDetail")}
				Icon={LockKeyhole}
				value={isEnabled}
				disabled={disabled}
				onChange={(shouldEnable) =>
					shouldEnable ? openOverlay(EnableDialog, { onEnable }) : openOverlay(DisableDialog, {})
				}
			/>
			{overlay}
		</>
	);
}
