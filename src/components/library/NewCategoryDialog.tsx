import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipField } from "@/components/ui/ChipField";
import { useCategories } from "@/hooks/documents";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import { useServices } from "@/hooks/useServices";
import {
	PREDEFINED_ICONS,
	PREDEFINED_KEYS,
	type PredefinedKey,
} from "@/services/library/predefinedCategories";
import type { Category, DocumentLocation } from "@/services/library/types";
import { CATEGORY_ICON_NAMES, getCategoryAppearance } from "./categoryIcons";
import { IconPicker } from "./IconPicker";
import { NameDialog } from "./NameDialog";

interface NewCategoryDialogProps extends OverlayProps {
	onCreated?(location: DocumentLocation): void;
}

export function NewCategoryDialog({ onCreated, onClose }: NewCategoryDialogProps): ReactElement {
	const { t } = useTranslation();
	const { categories } = useServices().library;
	const [icon, setIcon] = useState<string>(CATEGORY_ICON_NAMES[0]);
	const existingKeys = useCategories().data?.map((category) => category.predefinedKey);
	const deletedKeys = PREDEFINED_KEYS.filter((key) => existingKeys && !existingKeys.includes(key));

	function reportCreated(category: Category): void {
		onCreated?.({ categoryId: category.id, folderId: null });
	}

	const restoration = useMutation({
		mutationFn: (key: PredefinedKey) =>
			categories.restorePredefinedCategory(key).then(reportCreated),
		onSuccess: onClose,
	});

	return (
		<NameDialog
			title={t("library.add.newCategory")}
			kind="category"
			submitLabel={t("common.create")}
			onSubmit={(name) => categories.createCategory({ name, icon }).then(reportCreated)}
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
							onPress={() => restoration.mutate(key)}
						/>
					))}
				</ChipField>
			)}
		</NameDialog>
	);
}
