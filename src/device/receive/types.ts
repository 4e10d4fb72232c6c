import type { PickedFile } from "@/device/media/types";

/** A file from another app. Its name and size are that app's claims. */
export interface ReceivedFile extends PickedFile {
	/** Whether `uri` can refer to this app's private storage, which the sender may not read. */
	isOwnFile?: boolean;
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
