import type { TFunction } from "i18next";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DeleteDialog } from "@/components/library/DeleteDialog";
import { IconPicker } from "@/components/library/IconPicker";
import { NameDialog } from "@/components/library/NameDialog";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { useDeleteCategory, useUpdateCategory } from "@/hooks/categories";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import type { CategorySummary } from "@/services/library/types";

interface CategoryDialogProps extends OverlayProps {
	category: CategorySummary;
}

export function EditCategoryDialog({
	category,
	initialField,
	onClose,
}: CategoryDialogProps & { initialField: "name" | "icon" }): ReactElement {
	const { t } = useTranslation();
	const update = useUpdateCategory(category.id);
	const [icon, setIcon] = useState(category.icon);
	return (
		<NameDialog
			title={t(initialField === "name" ? "library.category.rename" : "library.category.changeIcon")}
			kind="category"
			initialName={category.name}
			autoFocus={initialField === "name"}
			submitLabel={t("common.save")}
			submission={update}
			onSubmit={(name) => update.mutate({ name, icon }, { onSuccess: onClose })}
			onClose={onClose}
		>
			<IconPicker value={icon} onChange={setIcon} />
		</NameDialog>
	);
}

function describeContents({ folderCount, documentCount }: CategorySummary, t: TFunction): string {
	if (folderCount === 0) return t("library.delete.contents", { count: documentCount });
	if (documentCount === 0) return t("library.delete.emptyFolders", { count: folderCount });
	return t("library.delete.foldersAndDocuments", {
		folders: t("library.list.folderCount", { count: folderCount }),
		documents: t("common.documentCount", { count: documentCount }),
	});
}

export function DeleteCategoryDialog({ category, onClose }: CategoryDialogProps): ReactElement {
	const { t } = useTranslation();
	const deletion = useDeleteCategory(category);
	const { name, predefinedKey, documentCount } = category;

	if (predefinedKey && documentCount > 0) {
		return (
			<Dialog
				title={t("library.category.cannotDelete", { name })}
				message={t("library.errors.predefinedCategoryInUse")}
				buttons={<Button label={t("common.ok")} onPress={onClose} />}
				onClose={onClose}
			/>
		);
	}
	return (
		<DeleteDialog
			title={t("library.delete.titleNamed", { name })}
			contentsMessage={describeContents(category, t)}
			deletion={deletion}
			onClose={onClose}
		/>
	);
}
