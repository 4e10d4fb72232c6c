import { readBlob } from "./opfs";

/** Returns the image at `path` in a format that the browser decodes. */
export function readImageBlob(path: string): Promise<Blob> {
	return readBlob(path);
}
