import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipField } from "@/components/ui/ChipField";
import { useCategories, useCreateCategory, useRestorePredefinedCategory } from "@/hooks/categories";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import { PREDEFINED_ICONS, PREDEFINED_KEYS } from "@/services/library/predefinedCategories";
import type { Category, DocumentLocation } from "@/services/library/types";
import { CATEGORY_ICON_NAMES, getCategoryAppearance } from "./categoryIcons";
import { IconPicker } from "./IconPicker";
import { NameDialog } from "./NameDialog";

interface NewCategoryDialogProps extends OverlayProps {
	onCreated?(location: DocumentLocation): void;
}

export function NewCategoryDialog({ onCreated, onClose }: NewCategoryDialogProps): ReactElement {
	const { t } = useTranslation();
	const creation = useCreateCategory();
	const restoration = useRestorePredefinedCategory();
	const [icon, setIcon] = useState<string>(CATEGORY_ICON_NAMES[0]);
	const existingKeys = useCategories().data?.map((category) => category.predefinedKey);
	const deletedKeys = PREDEFINED_KEYS.filter((key) => existingKeys && !existingKeys.includes(key));

	function reportCreated(category: Category): void {
		onCreated?.({ categoryId: category.id, folderId: null });
		onClose();
	}

	return (
		<NameDialog
			title={t("library.add.newCategory")}
			kind="category"
			submitLabel={t("common.create")}
			submission={creation}
			onSubmit={(name) => creation.mutate({ name, icon }, { onSuccess: reportCreated })}
			onClose={onClose}
		>
			<IconPicker value={icon} onChange={setIcon} />
			{deletedKeys.length > 0 && (
				<ChipField label={t("library.category.bringBack")}>
					{deletedKeys.map((key) => (
						<Chip
							key={key}
							label={t(`library.predefined.${key}`)}
							aria-label={t("library.category.bringBackNamed", {
								name: t(`library.predefined.${key}`),
							})}
							{...getCategoryAppearance(PREDEFINED_ICONS[key])}
							onPress={() => restoration.mutate(key, { onSuccess: reportCreated })}
						/>
					))}
				</ChipField>
			)}
		</NameDialog>
	);
}
