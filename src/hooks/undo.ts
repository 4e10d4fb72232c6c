import { useMutation } from "@tanstack/react-query";
import { showUndoToast } from "@/utils/toastStore";

interface UndoHandle {
	undo(): Promise<void>;
	finalize(): void;
}

/** Returns a function that reports a committed change in a toast with Undo. */
export function useOfferUndo(): (message: string, change: UndoHandle) => void {
	const { mutate: undoChange } = useMutation({ mutationFn: (change: UndoHandle) => change.undo() });
	return (message, change) =>
		showUndoToast(message, { onUndo: () => undoChange(change), onExpire: () => change.finalize() });
}
