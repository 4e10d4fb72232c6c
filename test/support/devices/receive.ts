import type { ReceiveDevice, ReceivedFile } from "@/device/receive/types";

interface NodeReceiveDevice extends ReceiveDevice {
	/** Shares `files` from another app, and resolves when the app has copied them. */
	sendFiles(files: ReceivedFile[]): Promise<void>;
}

export function createReceiveDevice(): NodeReceiveDevice {
	let listener: NodeReceiveDevice["sendFiles"] | null = null;
	return {
		subscribeToReceivedFiles(copyFiles) {
			listener = copyFiles;
			return () => {
				listener = null;
			};
		},
		sendFiles: async (files) => listener?.(files),
		deleteReceivedFiles: async () => {},
	};
}
