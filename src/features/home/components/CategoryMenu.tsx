import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import Palette from "lucide-react-native/icons/palette";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type MenuItem, MenuSheet } from "@/components/ui/MenuSheet";
import type { OpenOverlay, OverlayProps } from "@/hooks/ui/useOverlay";
import type { CategorySummary } from "@/services/library/types";
import { DeleteCategoryDialog, EditCategoryDialog } from "./CategoryDialogs";
import { ReorderCategoriesSheet } from "./ReorderCategoriesSheet";

interface CategoryMenuProps extends OverlayProps {
	category: CategorySummary;
	openOverlay: OpenOverlay;
}

export function CategoryMenu({ category, openOverlay, onClose }: CategoryMenuProps): ReactElement {
	const { t } = useTranslation();

	function editField(initialField: "name" | "icon"): void {
		openOverlay(EditCategoryDialog, { category, initialField });
	}

	const items: MenuItem[] = [
		{ label: t("common.rename"), Icon: Pencil, onPress: () => editField("name") },
		{ label: t("library.category.changeIcon"), Icon: Palette, onPress: () => editField("icon") },
		{
			label: t("library.category.reorder"),
			Icon: ArrowDownUp,
			onPress: () => openOverlay(ReorderCategoriesSheet, {}),
		},
		{
			label: t("common.delete"),
			Icon: Trash,
			isDestructive: true,
			onPress: () => openOverlay(DeleteCategoryDialog, { category }),
		},
	];
	return <MenuSheet title={category.name} items={items} onClose={onClose} />;
}
