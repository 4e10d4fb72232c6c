import { detectMimeType, HEADER_BYTE_COUNT } from "@/services/import/detectMimeType";
import { loadHeicDecoder } from "../media/vendorScripts";
import { readBlob } from "./opfs";

/** Returns the image at `path` in a format that the browser decodes. */
export async function readImageBlob(path: string): Promise<Blob> {
	const blob = await readBlob(path);
	const header = new Uint8Array(await blob.slice(0, HEADER_BYTE_COUNT).arrayBuffer());
	if (detectMimeType(header) !== "image/heic") return blob;
	const { heicTo } = await loadHeicDecoder();
	return heicTo({ blob, type: "image/jpeg", quality: 0.92 });
}
