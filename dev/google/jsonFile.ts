import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";

export function readJsonList<Item>(filePath: string): Item[] {
	return existsSync(filePath) ? JSON.parse(readFileSync(filePath, "utf8")) : [];
}

/** Replaces the file atomically. It is synchronous, so concurrent requests cannot interleave. */
export function writeJsonList(filePath: string, items: unknown[]): void {
	writeFileSync(`${filePath}.tmp`, JSON.stringify(items, null, "\t"));
	renameSync(`${filePath}.tmp`, filePath);
}
