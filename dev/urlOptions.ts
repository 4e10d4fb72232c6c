import type { NamedDocument } from "./seed/addNamedDocuments";

interface UrlOptions {
	/** `?seed=N` fills an empty library with N generated documents. */
	seedDocumentCount: number | null;
	/** `?seedPages=N` gives each of them N distinct pages with generated text. */
	seedPageCount: number | undefined;
	/** `?randomSeed=N` varies the generated documents. */
	randomSeed: number;
	/** `?documents=[{"path":"Business/Lease"}]` adds those scans to an empty library. */
	namedDocuments: NamedDocument[];
	/** `?free=MB` overrides the free storage. */
	freeMegabytes: number | null;
	/** `?backupPort=N` selects another local server; 0 is a build without a server. */
	backupPort: number;
	/** `?camera=samples` shows sample papers; `?camera=denied` denies the permission. */
	camera: string | null;
}

export function readUrlOptions(): UrlOptions {
	const parameters = new URLSearchParams(window.location.search);
	const getNumber = (name: string): number | null =>
		parameters.has(name) ? Number(parameters.get(name)) : null;
	return {
		seedDocumentCount: getNumber("seed"),
		seedPageCount: getNumber("seedPages") ?? undefined,
		randomSeed: getNumber("randomSeed") ?? 1,
		namedDocuments: JSON.parse(parameters.get("documents") ?? "[]"),
		freeMegabytes: getNumber("free"),
		backupPort: getNumber("backupPort") ?? 8787,
		camera: parameters.get("camera"),
	};
}
