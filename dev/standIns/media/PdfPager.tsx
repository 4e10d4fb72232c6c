import type { PDFDocumentProxy } from "pdfjs-dist";
import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";
import { LoadingState } from "@/components/ui/PendingState";
import type { PdfPagePreviewProps, PdfPagerProps } from "@/device/media/types";
import { ZoomPager } from "@/features/viewer/pager/ZoomPager";
import { RADIUS } from "@/theme/tokens";
import type { Size } from "@/utils/size";
import { isPasswordError, renderPdfPage } from "./pdfDocuments";
import { usePdfDocument } from "./usePdfDocument";

// Keeps text legible when the page is zoomed.
const PIXELS_PER_POINT = 2 * Math.min(2, devicePixelRatio);

interface PdfCanvasProps extends Size {
	pdf: PDFDocumentProxy;
	pageIndex: number;
	borderRadius?: number;
}

function PdfCanvas({ pdf, pageIndex, width, height, borderRadius }: PdfCanvasProps): ReactElement {
	const frameRef = useRef<HTMLDivElement>(null);
	useEffect(() => {
		let isCurrent = true;
		const bounds = { width: width * PIXELS_PER_POINT, height: height * PIXELS_PER_POINT };
		renderPdfPage(pdf, pageIndex, bounds).then(
			(canvas) => {
				canvas.style.width = `${canvas.width / PIXELS_PER_POINT}px`;
				if (isCurrent) frameRef.current?.replaceChildren(canvas);
			},
			(error) => isCurrent && console.warn(error),
		);
		return () => {
			isCurrent = false;
		};
	}, [pdf, pageIndex, width, height]);
	return <div ref={frameRef} style={{ display: "flex", overflow: "hidden", borderRadius }} />;
}

export function PdfPagePreview({
	path,
	pageIndex,
	size,
}: PdfPagePreviewProps): ReactElement | null {
	const { pdf } = usePdfDocument(path);
	return pdf ? <PdfCanvas pdf={pdf} pageIndex={pageIndex} {...size} /> : null;
}

export function PdfPager({
	path,
	password,
	pageRequest,
	onLoad,
	onPageChange,
	onError,
}: PdfPagerProps): ReactElement {
	const { pdf, pageSizes = [], error } = usePdfDocument(path, password);
	const reportLoad = useEffectEvent(onLoad);
	const reportError = useEffectEvent(onError);
	useEffect(() => {
		if (pdf) reportLoad(pdf.numPages);
		if (error) reportError(isPasswordError(error) ? "passwordRequired" : "unreadable");
	}, [pdf, error]);

	if (!pdf) return <LoadingState />;
	return (
		<ZoomPager
			pageSizes={pageSizes}
			pageRequest={pageRequest}
			renderPage={(pageIndex, { width, height }) => (
				<PdfCanvas
					pdf={pdf}
					pageIndex={pageIndex}
					borderRadius={RADIUS.page}
					width={width}
					height={height}
				/>
			)}
			onPageChange={onPageChange}
		/>
	);
}
