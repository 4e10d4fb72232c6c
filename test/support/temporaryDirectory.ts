import { mkdtempSync } from "node:fs";
import os from "node:os";
import path from "node:path";

export function createTemporaryDirectory() {
	return mkdtempSync(path.join(os.tmpdir(), "leafkeep-"));
}
