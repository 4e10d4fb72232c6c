import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDeleteDocuments, useRenameDocument } from "@/hooks/documents";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import type { Document } from "@/services/library/types";
import { DeleteDialog } from "./DeleteDialog";
import { NameDialog } from "./NameDialog";

export interface DocumentsActionProps extends OverlayProps {
	documentIds: string[];
	/** Shown in the title instead of the count. */
	name?: string;
	/** Called after the change is committed. */
	onCompleted?(): void;
}

export function RenameDocumentDialog({
	document,
	onClose,
}: OverlayProps & { document: Document }): ReactElement {
	const { t } = useTranslation();
	const renaming = useRenameDocument(document.id);
	return (
		<NameDialog
			title={t("library.rename.document")}
			kind="document"
			initialName={document.name}
			submitLabel={t("common.save")}
			submission={renaming}
			onSubmit={(name) => renaming.mutate(name, { onSuccess: onClose })}
			onClose={onClose}
		/>
	);
}

export function DeleteDocumentsDialog({
	documentIds,
	name,
	onCompleted,
	onClose,
}: DocumentsActionProps): ReactElement {
	const { t } = useTranslation();
	const deletion = useDeleteDocuments(documentIds, onCompleted);
	const title = name
		? t("library.delete.titleNamed", { name })
		: t("library.delete.title", { count: documentIds.length });
	return <DeleteDialog title={title} deletion={deletion} onClose={onClose} />;
}
