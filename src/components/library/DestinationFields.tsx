import FolderIcon from "lucide-react-native/icons/folder";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import FolderX from "lucide-react-native/icons/folder-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { SelectField } from "@/components/ui/SelectField";
import { useDescribeLocation, useFolders } from "@/hooks/folders";
import { useOverlay } from "@/hooks/ui/useOverlay";
import type { DocumentLocation } from "@/services/library/types";
import { CategoryPickerSheet } from "./CategoryPickerSheet";
import { getCategoryAppearance } from "./categoryIcons";
import { NewFolderDialog } from "./FolderDialogs";
import { NewCategoryDialog } from "./NewCategoryDialog";
import { RecentDestinations } from "./RecentDestinations";

interface DestinationFieldsProps {
	value: DocumentLocation | null;
	/** Shows that a category is required. */
	hasError?: boolean;
	onChange(location: DocumentLocation): void;
}

/** The Category and Folder pickers of a Save form. Each can also create a new entry. */
export function DestinationFields({
	value,
	hasError,
	onChange,
}: DestinationFieldsProps): ReactElement {
	const { t } = useTranslation();
	const [overlay, openOverlay] = useOverlay();
	const { category, folder } = useDescribeLocation()(value);
	const { data: folders = [] } = useFolders();

	function openCategoryPicker(): void {
		openOverlay(CategoryPickerSheet, {
			title: t("library.fields.chooseCategory"),
			selectedId: category?.id,
			onSelect: ({ id }) => id !== category?.id && onChange({ categoryId: id, folderId: null }),
			onCreate: () => openOverlay(NewCategoryDialog, { onCreated: onChange }),
		});
	}

	function openFolderPicker(categoryId: string): void {
		const choices = [
			{ id: null, name: t("library.fields.noFolder") },
			...folders.filter((choice) => choice.categoryId === categoryId),
		];
		openOverlay(MenuSheet, {
			title: t("library.fields.chooseFolder"),
			items: [
				...choices.map(({ id, name }) => ({
					id: id ?? categoryId,
					label: name,
					Icon: id ? FolderIcon : FolderX,
					isSelected: id === value?.folderId,
					onPress: () => onChange({ categoryId, folderId: id }),
				})),
				{
					label: t("library.add.newFolder"),
					Icon: FolderPlus,
					onPress: () => openOverlay(NewFolderDialog, { categoryId, onCreated: onChange }),
				},
			],
		});
	}

	return (
		<>
			<SelectField
				label={t("library.fields.category")}
				value={category?.name}
				placeholder={t("library.fields.chooseCategory")}
				errorMessage={hasError ? t("library.errors.categoryRequired") : undefined}
				onPress={openCategoryPicker}
				{...(category && getCategoryAppearance(category.icon))}
			/>
			<SelectField
				label={t("library.fields.folder")}
				isOptional
				value={folder?.name}
				placeholder={t("library.fields.noFolder")}
				Icon={FolderIcon}
				disabled={!category}
				onPress={() => category && openFolderPicker(category.id)}
			/>
			<RecentDestinations onSelect={onChange} />
			{overlay}
		</>
	);
}
