import { useState } from "react";
import type { PdfError } from "@/device/media/types";
import { useSetPdfPageCount } from "@/hooks/documents";
import type { Document } from "@/services/library/types";

export interface PdfLoading {
	/** Undefined until the PDF is open. */
	pageCount?: number;
	password?: string;
	error?: PdfError;
	reportLoad(pageCount: number): void;
	reportError(error: PdfError): void;
	submitPassword(password: string): void;
}

export function usePdfLoading(document: Document): PdfLoading {
	const [state, setState] = useState<Pick<PdfLoading, "pageCount" | "password" | "error">>({});
	const { mutate: recordPageCount } = useSetPdfPageCount(document.id);
	return {
		...state,
		reportLoad(pageCount) {
			setState(({ password }) => ({ password, pageCount }));
			if (pageCount !== document.pageCount) recordPageCount(pageCount);
		},
		reportError: (error) => setState(({ password }) => ({ password, error })),
		submitPassword: (password) => setState({ password }),
	};
}
