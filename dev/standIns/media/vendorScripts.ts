// Metro cannot bundle these ES modules, so the browser loads them from the vendor directory.
import type { getDocument, PDFWorker } from "pdfjs-dist";
import { preloadAfterLaunch } from "../../preloadAfterLaunch";

export const PDFJS_URL = `${location.origin}/vendor/pdfjs-dist`;

interface Pdfjs {
	getDocument: typeof getDocument;
	worker: PDFWorker;
}

/** Downloads a script after launch without running it. The getter then returns its object URL. */
function preloadScript(serverUrl: string): () => string {
	let url = serverUrl;
	preloadAfterLaunch(async () => {
		url = URL.createObjectURL(await (await fetch(serverUrl)).blob());
	});
	return () => url;
}

function importScript<Module>(url: string): Promise<Module> {
	return import(/* @metro-ignore */ url);
}

const getHeicDecoderUrl = preloadScript("/vendor/heic-to/dist/heic-to.js");
const getPdfjsUrl = preloadScript(`${PDFJS_URL}/legacy/build/pdf.min.mjs`);
const getPdfjsWorkerUrl = preloadScript(`${PDFJS_URL}/legacy/build/pdf.worker.min.mjs`);

export function loadHeicDecoder(): Promise<typeof import("heic-to")> {
	return importScript(getHeicDecoderUrl());
}

async function startPdfjs(): Promise<Pdfjs> {
	const pdfjs = await importScript<typeof import("pdfjs-dist")>(getPdfjsUrl());
	// Without a port, it would take the worker that the app's copy of pdf.js registers globally.
	const port = new Worker(getPdfjsWorkerUrl(), { type: "module" });
	return { getDocument: pdfjs.getDocument, worker: pdfjs.PDFWorker.create({ port }) };
}

let pdfjsPromise: Promise<Pdfjs> | undefined;

export function loadPdfjs(): Promise<Pdfjs> {
	pdfjsPromise ??= startPdfjs();
	return pdfjsPromise;
}
