import type { PickedFile } from "@/device/media/types";

/** A file from another app. Its name and size are that app's claims. */
export interface ReceivedFile extends PickedFile {
	/**
	 * Why `uri` must not be read. `ownFile` means that it can refer to this app's private storage,
	 * to which the sender has no access.
	 */
	refusalReason?: "ownFile" | "webAddress";
}

export interface ReceiveDevice {
	/**
	 * Calls `copyFiles` for each share and "Open with", including the one that started the app. The
	 * files stay readable until it resolves. Returns the unsubscribe function.
	 */
	subscribeToReceivedFiles(
		copyFiles: (files: ReceivedFile[]) => Promise<void>,
		onError: (error: unknown) => void,
	): () => void;
	/** Deletes the system's copies of the files that have not been delivered. */
	deleteReceivedFiles(): Promise<void>;
}
