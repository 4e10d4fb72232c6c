import { AbortController, AbortSignal } from "abort-controller/dist/abort-controller";
import { installAbortSignalPatch } from "expo/src/winter/AbortSignal";
import { MISSING_METHODS, MISSING_STATIC_MEMBERS, PHONE_GLOBALS } from "../../support/phoneRuntime";

/** The fakes and CanvasKit need these. */
const RETAINED_GLOBALS = ["Buffer", "WebAssembly", "CanvasKit", "SharedArrayBuffer"];

/** Deletes what Node has and a phone lacks, so that a library that depends on it fails here too. */
export function deleteMissingFeatures() {
	Object.assign(globalThis, { AbortController, AbortSignal: installAbortSignalPatch(AbortSignal) });
	const classNames = Object.getOwnPropertyNames(globalThis).filter((name) =>
		/^[A-Z][a-z]/.test(name),
	);
	for (const name of [...classNames, "crypto"]) {
		if (!PHONE_GLOBALS.has(name) && !RETAINED_GLOBALS.includes(name)) delete globalThis[name];
	}
	for (const [owner, name] of [...MISSING_STATIC_MEMBERS].map((member) => member.split("."))) {
		if (owner !== "process") Reflect.deleteProperty(globalThis[owner], name);
	}
	// The app installs a polyfill.
	delete Intl.PluralRules;
	for (const { prototype } of [Array, Intl.DateTimeFormat, Map, Set, String]) {
		for (const name of MISSING_METHODS) delete prototype[name];
	}
}
