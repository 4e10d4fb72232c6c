import type { FileTransfer, HttpResponse } from "@/device/backup/types";
import { openWritable, readBlob } from "../core/opfs";

// `fetch` reports no upload progress.
export async function uploadFile(transfer: FileTransfer): Promise<HttpResponse> {
	const { url, path, headers, signal, onProgress } = transfer;
	const body = await readBlob(path);
	signal.throwIfAborted();
	return new Promise((resolve, reject) => {
		const request = new XMLHttpRequest();
		request.open("POST", url);
		for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
		request.upload.onprogress = (event) => onProgress(event.loaded);
		request.onload = () => resolve({ status: request.status, body: request.responseText });
		request.onerror = () => reject(new Error(`The upload to ${url} failed`));
		request.onabort = () => reject(signal.reason);
		signal.addEventListener("abort", () => request.abort());
		request.send(body);
	});
}

export async function downloadFile(transfer: FileTransfer): Promise<{ status: number }> {
	const { url, path, headers, signal, onProgress } = transfer;
	const { ok, status, body } = await fetch(url, { headers, signal });
	let receivedBytes = 0;
	const byteCounter = new TransformStream<Uint8Array>({
		transform(chunk, controller) {
			receivedBytes += chunk.length;
			onProgress(receivedBytes);
			controller.enqueue(chunk);
		},
	});
	if (ok) await body?.pipeThrough(byteCounter).pipeTo(await openWritable(path));
	return { status };
}
