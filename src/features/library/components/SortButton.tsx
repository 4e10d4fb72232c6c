import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { usePreference } from "@/hooks/preferences";
import { useOverlay } from "@/hooks/ui/useOverlay";
import type { DocumentSort } from "@/services/library/types";

const SORT_OPTIONS: DocumentSort[] = [
	{ field: "date", direction: "descending" },
	{ field: "date", direction: "ascending" },
	{ field: "documentDate", direction: "descending" },
	{ field: "documentDate", direction: "ascending" },
	{ field: "name", direction: "ascending" },
	{ field: "name", direction: "descending" },
];

export function SortButton(): ReactElement {
	const { t } = useTranslation();
	const [overlay, openOverlay] = useOverlay();
	const [sort, setSort] = usePreference("documentSort");
	const title = t("library.sort.title");

	function openMenu(): void {
		const items = SORT_OPTIONS.map(({ field, direction }) => ({
			label: t(`library.sort.${field}.${direction}`),
			isSelected: field === sort.field && direction === sort.direction,
			onPress: () => setSort({ field, direction }),
		}));
		openOverlay(MenuSheet, { title, items });
	}

	return (
		<>
			<IconButton label={title} Icon={ArrowDownUp} onPress={openMenu} />
			{overlay}
		</>
	);
}
