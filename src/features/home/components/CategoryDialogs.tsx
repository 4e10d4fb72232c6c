import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DeleteDialog } from "@/components/library/DeleteDialog";
import { IconPicker } from "@/components/library/IconPicker";
import { NameDialog } from "@/components/library/NameDialog";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { useUpdateCategory } from "@/hooks/categories";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import { useServices } from "@/hooks/useServices";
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

export function DeleteCategoryDialog({ category, onClose }: CategoryDialogProps): ReactElement {
	const { t } = useTranslation();
	const { library } = useServices();
	const { id, name, predefinedKey, documentCount } = category;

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
			message={t("library.delete.contents", { count: documentCount })}
			onDelete={() => library.categories.deleteCategory(id)}
			onClose={onClose}
		/>
	);
}
