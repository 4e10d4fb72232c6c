import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type MenuItem, MenuSheet } from "@/components/ui/MenuSheet";
import { useCategories } from "@/hooks/categories";
import type { OverlayProps } from "@/hooks/ui/useOverlay";
import type { CategorySummary } from "@/services/library/types";
import { getCategoryAppearance } from "./categoryIcons";

interface CategoryPickerSheetProps extends OverlayProps {
	title: string;
	selectedId?: string;
	onSelect(category: CategorySummary): void;
	onCreate(): void;
}

export function CategoryPickerSheet({
	selectedId,
	onSelect,
	onCreate,
	...sheetProps
}: CategoryPickerSheetProps): ReactElement {
	const { t } = useTranslation();
	const { data: categories = [] } = useCategories();
	const items: MenuItem[] = [
		...categories.map((category) => ({
			id: category.id,
			label: category.name,
			...getCategoryAppearance(category.icon),
			isSelected: category.id === selectedId,
			onPress: () => onSelect(category),
		})),
		{
			label: t("library.add.newCategory"),
			Icon: Plus,
			tint: "text",
			onPress: onCreate,
		},
	];
	return <MenuSheet items={items} {...sheetProps} />;
}
