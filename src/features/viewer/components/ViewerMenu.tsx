import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { type MenuItem, MenuSheet } from "@/components/ui/MenuSheet";
import { useOverlay } from "@/hooks/ui/useOverlay";
import type { DocumentWithPages } from "@/services/library/types";

interface ViewerMenuProps {
	document: DocumentWithPages;
	/** False while a PDF is locked or unreadable. */
	arePagesShown: boolean;
	onShowAllPages(): void;
}

/** The actions that are not in the toolbar. */
export function ViewerMenu({ arePagesShown, onShowAllPages }: ViewerMenuProps): ReactElement {
	const { t } = useTranslation();
	const [overlay, openOverlay] = useOverlay();
	const title = t("viewer.menu.title");
	const items: MenuItem[] = [
		{
			label: t("viewer.menu.allPages"),
			Icon: LayoutGrid,
			disabled: !arePagesShown,
			onPress: onShowAllPages,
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
