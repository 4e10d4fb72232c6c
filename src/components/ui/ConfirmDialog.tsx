import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { Dialog, type DialogProps } from "./Dialog";

interface ConfirmButtonsProps {
	confirmLabel: string;
	isDestructive?: boolean;
	isBusy?: boolean;
	onConfirm(): void;
	onClose(): void;
}

export function ConfirmButtons({
	confirmLabel,
	isDestructive,
	isBusy,
	onConfirm,
	onClose,
}: ConfirmButtonsProps): ReactElement {
	const { t } = useTranslation();
	return (
		<ButtonRow isMainActionLast>
			<Button label={t("common.cancel")} variant="secondary" onPress={() => onClose()} />
			<Button
				label={confirmLabel}
				variant={isDestructive ? "destructive" : "primary"}
				isBusy={isBusy}
				onPress={() => onConfirm()}
			/>
		</ButtonRow>
	);
}

export function ConfirmDialog({
	title,
	message,
	children,
	...buttonProps
}: Omit<DialogProps, "buttons"> & ConfirmButtonsProps): ReactElement {
	return (
		<Dialog
			title={title}
			message={message}
			buttons={<ConfirmButtons {...buttonProps} />}
			onClose={buttonProps.onClose}
		>
			{children}
		</Dialog>
	);
}
