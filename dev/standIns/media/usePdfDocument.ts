import type { PDFDocumentProxy } from "pdfjs-dist";
import { useEffect, useState } from "react";
import type { Size } from "@/utils/size";
import { openPdf } from "./pdfDocuments";

interface PdfState {
	pdf?: PDFDocumentProxy;
	pageSizes?: Size[];
	error?: unknown;
}

async function loadPdf(path: string, password?: string): Promise<PdfState> {
	const pdf = await openPdf(path, password);
	const pages = await Promise.all(
		Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)),
	);
	return { pdf, pageSizes: pages.map((page) => page.getViewport({ scale: 1 })) };
}

const openDocuments = new Map<string, { loading: Promise<PdfState>; referenceCount: number }>();

/** Opens a PDF once for all mounted components that show it. */
export function usePdfDocument(path: string, password?: string): PdfState {
	const [state, setState] = useState<PdfState>({});
	useEffect(() => {
		const key = JSON.stringify([path, password]);
		const entry = openDocuments.get(key) ?? {
			loading: loadPdf(path, password).catch((error): PdfState => ({ error })),
			referenceCount: 0,
		};
		openDocuments.set(key, entry);
		entry.referenceCount++;
		let isCurrent = true;
		void entry.loading.then((loaded) => isCurrent && setState(loaded));
		return () => {
			isCurrent = false;
			if (--entry.referenceCount > 0) return;
			openDocuments.delete(key);
			void entry.loading.then(({ pdf }) => pdf?.destroy());
		};
	}, [path, password]);
	return state;
}
