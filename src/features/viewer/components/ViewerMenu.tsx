import Copy from "lucide-react-native/icons/copy";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import FileOutput from "lucide-react-native/icons/file-output";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Scissors from "lucide-react-native/icons/scissors";
import TextSearch from "lucide-react-native/icons/text-search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { type MenuItem, MenuSheet } from "@/components/ui/MenuSheet";
import { useShareAs, useSplit } from "@/hooks/pageTools";
import { useOverlay } from "@/hooks/ui/useOverlay";
import type { DocumentWithPages } from "@/services/library/types";

interface ViewerMenuProps {
	document: DocumentWithPages;
	/** False while a PDF is locked or unreadable. */
	arePagesShown: boolean;
	onFind(): void;
	onCopyText(): void;
	onShowAllPages(): void;
}

/** The actions that are not in the toolbar. */
export function ViewerMenu({
	document,
	arePagesShown,
	onFind,
	onCopyText,
	onShowAllPages,
}: ViewerMenuProps): ReactElement {
	const { t } = useTranslation();
	const [overlay, openOverlay] = useOverlay();
	const openSplit = useSplit();
	const openShareAs = useShareAs();
	const title = t("viewer.menu.title");
	const items: MenuItem[] = [
		{ label: t("text.find.label"), Icon: TextSearch, disabled: !arePagesShown, onPress: onFind },
		{ label: t("text.copy.label"), Icon: Copy, disabled: !arePagesShown, onPress: onCopyText },
		{
			label: t("viewer.menu.allPages"),
			Icon: LayoutGrid,
			disabled: !arePagesShown,
			onPress: onShowAllPages,
		},
		{
			label: t("viewer.menu.split"),
			Icon: Scissors,
			disabled: document.pageCount === 1,
			onPress: () => openSplit(document.id),
		},
		{
			label: t("library.list.shareAs"),
			Icon: FileOutput,
			onPress: () => openShareAs([document.id]),
		},
	];
	return (
		<>
			<IconButton
				label={title}
				Icon={EllipsisVertical}
				onPress={() => openOverlay(MenuSheet, { title, isTitleHidden: true, items })}
			/>
			{overlay}
		</>
	);
}
