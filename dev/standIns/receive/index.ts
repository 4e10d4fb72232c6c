import type { ReceiveDevice } from "@/device/receive/types";

/** Files that are dropped on the window arrive like files from another app. */
export const receiveDevice: ReceiveDevice = {
	subscribeToReceivedFiles(copyFiles, onError) {
		function deliverFiles(event: DragEvent): void {
			event.preventDefault();
			const files = Array.from(event.dataTransfer?.files ?? [], (file) => ({
				uri: URL.createObjectURL(file),
				name: file.name,
				sizeBytes: file.size,
			}));
			copyFiles(files).catch(onError);
		}

		const controller = new AbortController();
		const { signal } = controller;
		window.addEventListener("dragover", (event) => event.preventDefault(), { signal });
		window.addEventListener("drop", deliverFiles, { signal });
		return () => controller.abort();
	},
	// A browser makes no copies.
	deleteReceivedFiles: async () => {},
};
