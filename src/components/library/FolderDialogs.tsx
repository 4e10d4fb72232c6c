import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import { useServices } from "@/hooks/useServices";
import type { DocumentLocation, FolderSummary } from "@/services/library/types";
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
	const { library } = useServices();

	async function createFolder(name: string): Promise<void> {
		const folder = await library.folders.createFolder(categoryId, name);
		onCreated?.({ categoryId, folderId: folder.id });
	}

	return (
		<NameDialog
			title={t("library.add.newFolder")}
			kind="folder"
			submitLabel={t("common.create")}
			onSubmit={createFolder}
			onClose={onClose}
		/>
	);
}

export function RenameFolderDialog({ folder, onClose }: FolderDialogProps): ReactElement {
	const { t } = useTranslation();
	const { library } = useServices();
	return (
		<NameDialog
			title={t("library.rename.folder")}
			kind="folder"
			initialName={folder.name}
			submitLabel={t("common.save")}
			onSubmit={(name) => library.folders.renameFolder(folder, name)}
			onClose={onClose}
		/>
	);
}

export function DeleteFolderDialog({ folder, onClose }: FolderDialogProps): ReactElement {
	const { t } = useTranslation();
	const { library } = useServices();
	return (
		<DeleteDialog
			title={t("library.delete.titleNamed", { name: folder.name })}
			message={t("library.delete.contents", { count: folder.documentCount })}
			onDelete={() => library.folders.deleteFolder(folder.id)}
			onClose={onClose}
		/>
	);
}
