import { t } from "i18next";
import type { ReactElement, ReactNode } from "react";
import type { DateField } from "@/services/library/documentFilters";
import type { Document } from "@/services/library/types";
import { DocumentThumbnail } from "./DocumentThumbnail";
import { describeDocument } from "./documentDetails";
import type { RowActions } from "./itemActions";
import { ListRow } from "./ListRow";

export interface DocumentItemProps {
	document: Document;
	actions: RowActions<Document>;
	/** Undefined outside selection mode. */
	isSelected?: boolean;
	/** The date that is shown. */
	dateField?: DateField;
}

interface DocumentRowProps extends DocumentItemProps {
	searchText?: string;
	/** Shown instead of the page count. */
	path?: string;
	/** Shown below the details. */
	snippet?: ReactNode;
	/** The text of `snippet`, which ends the accessible name. */
	spokenSnippet?: string;
	/** Replaces `actions.openItem`. */
	onOpen?(): void;
}

export function DocumentRow({
	document,
	actions,
	dateField = "documentDate",
	path,
	spokenSnippet,
	onOpen,
	...rowProps
}: DocumentRowProps): ReactElement {
	// `useTranslation` is costly for each row, and a screen is mounted again in a new language.
	const { pages, date } = describeDocument(document, dateField, t);
	return (
		<ListRow
			item={document}
			actions={onOpen ? { ...actions, openItem: onOpen } : actions}
			details={[path ?? pages, date]}
			spokenDetails={[pages, path, date, spokenSnippet].filter((part) => part !== undefined)}
			leading={<DocumentThumbnail path={document.thumbnailPath} />}
			{...rowProps}
		/>
	);
}
