import type { ComponentProps, ReactElement } from "react";
import { ConfirmDialog } from "./ConfirmDialog";

/** Confirms a destructive action that takes effect at once, and closes itself. */
export function DiscardDialog(props: ComponentProps<typeof ConfirmDialog>): ReactElement {
	function confirmAndClose(): void {
		props.onConfirm();
		props.onClose();
	}
	return <ConfirmDialog {...props} isDestructive onConfirm={confirmAndClose} />;
}
