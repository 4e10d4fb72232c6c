import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Document } from "@/services/library/types";
import { formatRelativeDate } from "@/utils/format";
import { DocumentThumbnail } from "./DocumentThumbnail";
import { ListRow, type RowActions } from "./ListRow";

interface DocumentRowProps {
	document: Document;
	actions: RowActions<Document>;
	isSelected?: boolean;
	searchText?: string;
	/** Shown instead of the page count and the date. */
	path?: string;
}

export const DocumentRow = memo(function DocumentRow({
	document,
	path,
	...rowProps
}: DocumentRowProps): ReactElement {
	const { t } = useTranslation();
	const { pageCount, updatedAt, thumbnailPath } = document;
	const pageCountText =
		pageCount > 0 ? t("common.pageCount", { count: pageCount }) : t("library.list.uncountedPdf");
	const allDetails = [pageCountText, path ?? formatRelativeDate(updatedAt)];
	return (
		<ListRow
			item={document}
			details={path === undefined ? allDetails : [path]}
			spokenDetails={allDetails}
			leading={<DocumentThumbnail path={thumbnailPath} />}
			{...rowProps}
		/>
	);
});
