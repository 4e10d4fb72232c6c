// What JavaScript can use on a phone.

function splitNames(names: string) {
	return names.trim().split(/\s+/);
}

const HERMES_GLOBALS = splitNames(`
	AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error
	EvalError Float32Array Float64Array Function HermesInternal Infinity Int16Array Int32Array
	Int8Array Intl JSON Map Math NaN Number Object Promise Proxy RangeError ReferenceError Reflect
	RegExp Set String Symbol SyntaxError TextEncoder TypeError URIError Uint16Array Uint32Array
	Uint8Array Uint8ClampedArray WeakMap WeakRef WeakSet arguments atob btoa decodeURI
	decodeURIComponent encodeURI encodeURIComponent escape eval isFinite isNaN parseFloat parseInt
	undefined unescape
`);
const REACT_NATIVE_GLOBALS = splitNames(`
	AbortController AbortSignal Blob CustomEvent ErrorUtils Event EventTarget File FileReader FormData
	HTMLElement Headers PerformanceObserver Request Response WebSocket XMLHttpRequest __DEV__
	cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval clearTimeout console exports
	module performance process queueMicrotask requestAnimationFrame requestIdleCallback require
	setImmediate setInterval setTimeout
`);
const EXPO_GLOBALS = splitNames(`
	DOMException ReadableStream TextDecoder TextDecoderStream TextEncoderStream TransformStream URL
	URLSearchParams WritableStream __METRO_GLOBAL_PREFIX__ expo fetch structuredClone
`);

export const PHONE_GLOBALS = new Set([...HERMES_GLOBALS, ...REACT_NATIVE_GLOBALS, ...EXPO_GLOBALS]);

/** These exist, but without most of the properties that they have in a browser. */
export const PARTIAL_GLOBALS = new Set(splitNames("global globalThis navigator self window"));

/** Members that Node and Chromium have, but that a phone lacks or only a recent Hermes has. */
export const MISSING_STATIC_MEMBERS = new Set(
	splitNames(`
		AbortSignal.abort Array.fromAsync Error.isError Intl.DisplayNames Intl.DurationFormat
		Intl.ListFormat Intl.Locale Intl.RelativeTimeFormat Intl.Segmenter Intl.supportedValuesOf
		JSON.rawJSON Map.groupBy Math.f16round Math.sumPrecise Object.groupBy Promise.try
		Promise.withResolvers RegExp.escape Symbol.asyncDispose Symbol.dispose Uint8Array.fromBase64
		Uint8Array.fromHex process.hrtime process.nextTick
	`),
);
export const MISSING_METHODS = new Set(
	splitNames(`
		difference formatRange formatRangeToParts getOrInsert getOrInsertComputed intersection
		isDisjointFrom isSubsetOf isSupersetOf isWellFormed setFromBase64 setFromHex
		symmetricDifference throwIfAborted toBase64 toHex toSorted toWellFormed transferToFixedLength
		union
	`),
);
export const MISSING_ITERATOR_HELPERS = new Set(
	splitNames("drop every filter find flatMap forEach map reduce some take toArray"),
);
