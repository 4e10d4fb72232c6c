import { Inflate } from "fflate";
import { AppError } from "@/utils/AppError";
import { assertIntact } from "../archive/errors";
import type { WriteChunk } from "../archive/fileStreams";

/** Returns a function that takes deflated chunks and passes at most `sizeBytes` to `writeChunk`. */
export function createInflater(sizeBytes: number, writeChunk: WriteChunk): WriteChunk {
	const pendingChunks: Uint8Array[] = [];
	const inflater = new Inflate((chunk) => pendingChunks.push(chunk));
	let outputBytes = 0;
	return async (deflatedChunk) => {
		try {
			inflater.push(deflatedChunk);
		} catch (cause) {
			throw new AppError("archive.errors.damaged", "An entry has invalid Deflate data", { cause });
		}
		for (const chunk of pendingChunks.splice(0)) {
			outputBytes += chunk.length;
			assertIntact(outputBytes <= sizeBytes, "An entry inflates past its sizeBytes");
			await writeChunk(chunk);
		}
	};
}
