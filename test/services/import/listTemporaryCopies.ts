import { readdirSync } from "node:fs";
import path from "node:path";

/** Returns the files in the cache and in the inbox. */
export function listTemporaryCopies({ rootDirectory }) {
	return readdirSync(rootDirectory, { recursive: true, withFileTypes: true })
		.filter((entry) => entry.isFile())
		.map((entry) => path.relative(rootDirectory, path.join(entry.parentPath, entry.name)))
		.filter((filePath) => /^(cache|data.inbox)/.test(filePath));
}
