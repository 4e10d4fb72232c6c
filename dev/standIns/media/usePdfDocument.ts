import type { PDFDocumentProxy } from "pdfjs-dist";
import { useEffect, useState } from "react";
import { openPdf } from "./pdfDocuments";

interface PdfState {
	pdf?: PDFDocumentProxy;
	error?: unknown;
}

const openDocuments = new Map<string, { loading: Promise<PdfState>; referenceCount: number }>();

/** Opens a PDF once for all mounted components that show it. */
export function usePdfDocument(path: string, password?: string): PdfState {
	const [state, setState] = useState<PdfState>({});
	useEffect(() => {
		const key = JSON.stringify([path, password]);
		const entry = openDocuments.get(key) ?? {
			loading: openPdf(path, password).then<PdfState, PdfState>(
				(pdf) => ({ pdf }),
				(error) => ({ error }),
			),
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
