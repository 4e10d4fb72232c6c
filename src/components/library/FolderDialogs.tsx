import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCreateFolder, useDeleteFolder, useRenameFolder } from "@/hooks/folders";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import type { DocumentLocation, Folder, FolderSummary } from "@/services/library/types";
import { DeleteDialog } from "./DeleteDialog";
import { NameDialog } from "./NameDialog";

interface NewFolderDialogProps extends OverlayProps {
	categoryId: string;
	onCreated?(location: DocumentLocation): void;
}

interface FolderDialogProps extends OverlayProps {
	folder: FolderSummary;
}

export function NewFolderDialog({
	categoryId,
	onCreated,
	onClose,
}: NewFolderDialogProps): ReactElement {
	const { t } = useTranslation();
	const creation = useCreateFolder(categoryId);

	function reportCreated(folder: Folder): void {
		onCreated?.({ categoryId, folderId: folder.id });
		onClose();
	}

	return (
		<NameDialog
			title={t("library.add.newFolder")}
			kind="folder"
			submitLabel={t("common.create")}
			submission={creation}
			onSubmit={(name) => creation.mutate(name, { onSuccess: reportCreated })}
			onClose={onClose}
		/>
	);
}

export function RenameFolderDialog({ folder, onClose }: FolderDialogProps): ReactElement {
	const { t } = useTranslation();
	const renaming = useRenameFolder(folder);
	return (
		<NameDialog
			title={t("library.rename.folder")}
			kind="folder"
			initialName={folder.name}
			submitLabel={t("common.save")}
			submission={renaming}
			onSubmit={(name) => renaming.mutate(name, { onSuccess: onClose })}
			onClose={onClose}
		/>
	);
}

export function DeleteFolderDialog({ folder, onClose }: FolderDialogProps): ReactElement {
	const { t } = useTranslation();
	const deletion = useDeleteFolder(folder);
	return (
		<DeleteDialog
			title={t("library.delete.titleNamed", { name: folder.name })}
			contentsMessage={t("library.delete.contents", { count: folder.documentCount })}
			deletion={deletion}
			onClose={onClose}
		/>
	);
}
