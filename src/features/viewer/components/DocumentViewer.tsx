import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import type { PageRequest } from "@/device/media/types";
import { useEditPdfPages } from "@/hooks/pageTools";
import { useDevice } from "@/hooks/useDevice";
import type { DocumentWithPages } from "@/services/library/types";
import type { Size } from "@/utils/size";
import { FindBar } from "../find/FindBar";
import { PageHighlights } from "../find/PageHighlights";
import { useCopyText } from "../hooks/useCopyText";
import { useEditPages } from "../hooks/useEditPages";
import { useFind } from "../hooks/useFind";
import { useIsPageDamaged } from "../hooks/useIsPageDamaged";
import { usePdfLoading } from "../hooks/usePdfLoading";
import { ZoomPager } from "../pager/ZoomPager";
import { AllPages } from "./AllPages";
import { DamageWarning } from "./DamageWarning";
import { ImagePage } from "./ImagePage";
import { PageFooter } from "./PageFooter";
import { PdfErrorState } from "./PdfErrorState";
import { ViewerMenu } from "./ViewerMenu";
import { ViewerToolbar } from "./ViewerToolbar";

interface DocumentViewerProps {
	/** Its pages must not change while this is mounted. */
	document: DocumentWithPages;
	initialPageIndex: number;
	findText?: string;
}

export function DocumentViewer({
	document,
	initialPageIndex,
	findText,
}: DocumentViewerProps): ReactElement {
	const { t } = useTranslation();
	const { FileImage, PdfPager, PdfPagePreview } = useDevice();
	const { pages } = document;
	const isPdf = document.kind === "pdf";
	const [pageRequest, setPageRequest] = useState<PageRequest>({ pageIndex: initialPageIndex });
	const [currentIndex, setCurrentIndex] = useState(initialPageIndex);
	const [isGridOpen, setIsGridOpen] = useState(false);
	const pdf = usePdfLoading(document);
	const isDamaged = useIsPageDamaged(pages[isPdf ? 0 : currentIndex]);
	const editImagePages = useEditPages();
	const editPdfPages = useEditPdfPages();
	const editPages = isPdf ? editPdfPages : editImagePages;

	function showPage(pageIndex: number, position?: number): void {
		setPageRequest({ pageIndex, position });
	}

	const find = useFind(document, { text: findText, pageIndex: initialPageIndex }, showPage);
	const copyText = useCopyText();

	function renderPreview(pageIndex: number, size: Size): ReactNode {
		if (isPdf) {
			const isReadable = pdf.pageCount !== undefined && pdf.password === undefined;
			return (
				isReadable && <PdfPagePreview path={pages[0].filePath} pageIndex={pageIndex} size={size} />
			);
		}
		return (
			<FileImage
				path={pages[pageIndex].filePath}
				contentPosition="top"
				enforceEarlyResizing
				priority="low"
				style={size}
			/>
		);
	}

	function renderImagePage(pageIndex: number, size: Size): ReactNode {
		return (
			<>
				<ImagePage page={pages[pageIndex]} size={size} />
				<PageHighlights find={find} pageIndex={pageIndex} />
			</>
		);
	}

	const pageCount = pdf.pageCount ?? document.pageCount;
	const pageListProps = { pageCount, currentIndex, renderPreview, onSelect: showPage };
	const menu = (
		<ViewerMenu
			document={document}
			arePagesShown={!pdf.error}
			onFind={find.open}
			onCopyText={() => copyText(document)}
			onShowAllPages={() => setIsGridOpen(true)}
		/>
	);
	const pager = isPdf ? (
		<PdfPager
			path={pages[0].filePath}
			password={pdf.password}
			pageRequest={pageRequest}
			onLoad={pdf.reportLoad}
			onPageChange={setCurrentIndex}
			onError={pdf.reportError}
		/>
	) : (
		<ZoomPager
			pageSizes={pages}
			pageRequest={pageRequest}
			renderPage={renderImagePage}
			onPageChange={setCurrentIndex}
		/>
	);
	return (
		<Screen toolbar={<ViewerToolbar document={document} />}>
			{find.isOpen ? <FindBar find={find} /> : <Header title={document.name} trailing={menu} />}
			{pdf.error ? (
				<PdfErrorState pdf={pdf} isDamaged={isDamaged} />
			) : (
				<>
					{isDamaged && (
						<DamageWarning message={t(isPdf ? "viewer.damagedFile" : "viewer.damagedPage")} />
					)}
					{pager}
					<PageFooter {...pageListProps} onEditPages={() => editPages(document.id)} />
				</>
			)}
			{isGridOpen && <AllPages {...pageListProps} onClose={() => setIsGridOpen(false)} />}
		</Screen>
	);
}
