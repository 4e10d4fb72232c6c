/**
 * pdf.js passes its messages through `structuredClone`. Expo's version throws on null options, which
 * pdf.js then waits on forever. It also ignores `transfer`, and would spread a 50 MB file into an
 * array of numbers. A sender gives up what it transfers, so that needs no copy.
 */
export function patchStructuredClone(): void {
	const clone = globalThis.structuredClone;
	globalThis.structuredClone = (value, options) => (options?.transfer ? value : clone(value));
}
