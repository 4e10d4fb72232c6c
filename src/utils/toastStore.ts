import { createStore } from "zustand/vanilla";

export interface Toast {
	message: string;
	/** A progress toast stays until it is replaced or hidden. */
	tone: "success" | "error" | "progress";
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast["tone"] = "success"): void {
	toastStore.setState({ toast: { message, tone } });
}

export function hideToast(): void {
	toastStore.setState({ toast: null });
}
