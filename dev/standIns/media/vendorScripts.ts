// Metro cannot bundle these ES modules, so the browser loads them from the vendor directory.
import { preloadAfterLaunch } from "../../preloadAfterLaunch";

export const PDFJS_URL = `${location.origin}/vendor/pdfjs-dist`;

function memoizeLoader<Result>(load: () => Promise<Result>): () => Promise<Result> {
	let result: Promise<Result> | undefined;
	return () => {
		result ??= load();
		return result;
	};
}

/** Downloads a script after launch without running it. Returns a getter for its object URL. */
function preloadScript(url: string): () => Promise<string> {
	const getObjectUrl = memoizeLoader(async () =>
		URL.createObjectURL(await (await fetch(url)).blob()),
	);
	preloadAfterLaunch(getObjectUrl);
	return getObjectUrl;
}

function importScript<Module>(url: string): Promise<Module> {
	return import(/* @metro-ignore */ url);
}

const getHeicDecoderUrl = preloadScript("/vendor/heic-to/dist/heic-to.js");
const getPdfjsUrl = preloadScript(`${PDFJS_URL}/legacy/build/pdf.min.mjs`);
const getPdfjsWorkerUrl = preloadScript(`${PDFJS_URL}/legacy/build/pdf.worker.min.mjs`);

export async function loadHeicDecoder(): Promise<typeof import("heic-to")> {
	return importScript(await getHeicDecoderUrl());
}

export const loadPdfjs = memoizeLoader(async () => {
	const pdfjs = await importScript<typeof import("pdfjs-dist")>(await getPdfjsUrl());
	// Without a port, it would take the worker that the app's copy of pdf.js registers globally.
	const port = new Worker(await getPdfjsWorkerUrl(), { type: "module" });
	return { getDocument: pdfjs.getDocument, worker: pdfjs.PDFWorker.create({ port }) };
});
