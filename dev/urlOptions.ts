import type { NamedDocument } from "./seed/addNamedDocuments";

const parameters = new URLSearchParams(window.location.search);

function getNumber(name: string): number | null {
	return parameters.has(name) ? Number(parameters.get(name)) : null;
}

export const URL_OPTIONS = {
	/** `?seed=N` fills an empty library with N generated documents. */
	seedDocumentCount: getNumber("seed"),
	/** `?seedPages=N` gives each of them N distinct pages with generated text. */
	seedPageCount: getNumber("seedPages") ?? undefined,
	/** `?randomSeed=N` varies the generated documents. */
	randomSeed: getNumber("randomSeed") ?? 1,
	/** `?documents=[{"path":"Business/Lease"}]` adds those scans to an empty library. */
	namedDocuments: JSON.parse(parameters.get("documents") ?? "[]") as NamedDocument[],
	/** `?free=MB` overrides the free storage. */
	freeMegabytes: getNumber("free"),
	/** `?backupPort=N` selects another local server; 0 is a build without a server. */
	backupPort: getNumber("backupPort") ?? 8787,
	/** `?camera=samples` shows sample papers; `?camera=denied` denies the permission. */
	camera: parameters.get("camera"),
};
