import { createStore } from "zustand/vanilla";

export interface ToastAction {
	label: string;
	onPress(): void;
}

export interface Toast {
	message: string;
	/** A progress toast stays until it is replaced or hidden. */
	tone: "success" | "error" | "progress";
	action?: ToastAction;
}

export interface UndoOffer {
	onUndo(): void;
	/** Called instead of `onUndo` when the offer ends unused. */
	onExpire?(): void;
}

interface ToastState {
	toast: Toast | null;
	/** Separate from `toast`, so that another message does not shorten the offer. */
	undoToast: (UndoOffer & { message: string }) | null;
}

export const toastStore = createStore<ToastState>(() => ({ toast: null, undoToast: null }));

export function showToast(
	message: string,
	tone: Toast["tone"] = "success",
	action?: ToastAction,
): void {
	toastStore.setState({ toast: { message, tone, action } });
}

export function hideToast(): void {
	toastStore.setState({ toast: null });
}

function takeUndoOffer(): UndoOffer | null {
	const { undoToast } = toastStore.getState();
	toastStore.setState({ undoToast: null });
	return undoToast;
}

export function acceptUndoOffer(): void {
	takeUndoOffer()?.onUndo();
}

export function endUndoOffer(): void {
	takeUndoOffer()?.onExpire?.();
}

/** Ends the previous offer, because only the latest change can be undone exactly. */
export function showUndoToast(message: string, offer: UndoOffer): void {
	endUndoOffer();
	toastStore.setState({ toast: null, undoToast: { ...offer, message } });
}

/** Removes both toasts without calling the offer. */
export function discardToasts(): void {
	toastStore.setState(toastStore.getInitialState());
}
