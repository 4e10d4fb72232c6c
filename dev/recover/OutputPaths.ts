import sanitizeFilename from "sanitize-filename";
import truncateUtf8 from "truncate-utf8-bytes";
import type { FileSystem } from "@/device/core/types";
import { getNameKey } from "@/services/library/textKeys";

// File systems allow 255 bytes, which must also hold a copy number, a page number and an extension.
const MAX_STEM_BYTES = 220;

/** Windows refuses names such as "CON" and "Acme Inc.", and a leading dot hides a file elsewhere. */
function sanitizeName(name: string): string {
	const stem = truncateUtf8(name, MAX_STEM_BYTES)
		.replace(/^\.|[. ]$/g, "_")
		.replace(/^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i, "$1_");
	return sanitizeFilename(stem, { replacement: "-" });
}

/** Hands out paths that neither exist nor differ from another only in case. */
export class OutputPaths {
	private readonly usedKeysByDirectory = new Map<string, Set<string>>();

	constructor(private readonly fileSystem: FileSystem) {}

	/** Creates the directory for a category and a folder. */
	async createDirectory(names: string[]): Promise<string> {
		const directory = names.map(sanitizeName).join("/");
		await this.fileSystem.createDirectory(directory);
		return directory;
	}

	/** Returns one path for each of `suffixes`, all with the same stem. Create directories first. */
	async reservePaths(directory: string, name: string, suffixes: string[]): Promise<string[]> {
		const directoryKey = getNameKey(directory);
		const usedKeys =
			this.usedKeysByDirectory.get(directoryKey) ??
			new Set((await this.fileSystem.listDirectory(directory)).map(getNameKey));
		this.usedKeysByDirectory.set(directoryKey, usedKeys);
		for (let copyNumber = 1; ; copyNumber++) {
			const stem = sanitizeName(name) + (copyNumber > 1 ? ` (${copyNumber})` : "");
			const keys = suffixes.map((suffix) => getNameKey(stem + suffix));
			if (keys.some((key) => usedKeys.has(key))) continue;
			for (const key of keys) usedKeys.add(key);
			return suffixes.map((suffix) => `${directory}/${stem}${suffix}`);
		}
	}
}
