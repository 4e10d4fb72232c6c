import { File } from "expo-file-system";
import { getFileUri } from "../core/paths";
import type { FileTransfer, HttpResponse } from "./types";

// A failed download has its status only in the message: "HTTP 401" on Android, and
// "server returned HTTP 401" on iOS.
const DOWNLOAD_STATUS_PATTERN = /\bHTTP (\d{3})\b/;

// The default background session of iOS would continue after the app is closed.
const SESSION_TYPE = "foreground";

export function uploadFile(transfer: FileTransfer): Promise<HttpResponse> {
	const { url, path, headers, signal, onProgress } = transfer;
	return new File(getFileUri(path)).upload(url, {
		headers,
		signal,
		sessionType: SESSION_TYPE,
		onProgress: ({ bytesSent }) => onProgress(bytesSent),
	});
}

export async function downloadFile(transfer: FileTransfer): Promise<{ status: number }> {
	const { url, path, headers, signal, onProgress } = transfer;
	const task = File.createDownloadTask(url, new File(getFileUri(path)), {
		headers,
		signal,
		sessionType: SESSION_TYPE,
		onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
	});
	try {
		await task.downloadAsync();
		return { status: 200 };
	} catch (error) {
		const statusMatch = DOWNLOAD_STATUS_PATTERN.exec(String(error));
		if (!statusMatch) throw error;
		return { status: Number(statusMatch[1]) };
	}
}
