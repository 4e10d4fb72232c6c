import { useMutation } from "@tanstack/react-query";
import type { UndoHandle } from "@/services/library/types";
import { showUndoToast } from "@/utils/toastStore";

/** Returns a function that reports a committed change in a toast with Undo. */
export function useOfferUndo(): (message: string, change: UndoHandle) => void {
	const { mutate: undoChange } = useMutation({ mutationFn: (change: UndoHandle) => change.undo() });
	return (message, change) =>
		showUndoToast(message, { onUndo: () => undoChange(change), onExpire: () => change.finalize() });
}
