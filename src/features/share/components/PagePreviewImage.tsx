import type { ReactElement } from "react";
import { PageFrame } from "@/components/pages/PageFrame";
import { useDevice } from "@/hooks/useDevice";
import type { PagePreview } from "@/services/pdf/openDocuments";
import type { Size } from "@/utils/size";

interface PagePreviewImageProps {
	preview: PagePreview;
	size: Size;
}

export function PagePreviewImage({ preview, size }: PagePreviewImageProps): ReactElement {
	const { FileImage, PdfPagePreview } = useDevice();
	const { kind, path, pageIndex } = preview;
	return (
		<PageFrame size={size}>
			{kind === "pdf" ? (
				<PdfPagePreview path={path} pageIndex={pageIndex} size={size} />
			) : (
				<FileImage path={path} contentFit="contain" style={size} />
			)}
		</PageFrame>
	);
}
