import { createStore } from "zustand/vanilla";

export interface UndoOffer {
	onUndo(): void;
	/** Called instead of `onUndo` when the offer ends unused. */
	onExpire?(): void;
}

export interface Toast {
	message: string;
	/** A progress toast stays until it is replaced or hidden. */
	tone: "success" | "error" | "progress";
	undo?: UndoOffer;
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast["tone"] = "success"): void {
	toastStore.setState({ toast: { message, tone } });
}

export function showUndoToast(message: string, undo: UndoOffer): void {
	toastStore.setState({ toast: { message, tone: "success", undo } });
}

export function hideToast(): void {
	toastStore.setState({ toast: null });
}
