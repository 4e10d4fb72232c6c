import { useNavigation } from "@react-navigation/native";
import Crop from "lucide-react-native/icons/crop";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { listMoveMenuItems } from "@/components/pages/moveMenuItems";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { useDraftEditor, useRemovePage } from "@/hooks/drafts";
import { useOverlay } from "@/hooks/ui/useOverlay";
import type { Draft, DraftPage } from "@/services/scan/types";

interface PageActions {
	/** The caller renders this element. */
	overlay: ReactElement | null;
	editPage(page: DraftPage): void;
	openMenu(page: DraftPage): void;
}

export function usePageActions(draft: Draft): PageActions {
	const { id: draftId, pages } = draft;
	const { t } = useTranslation();
	const navigation = useNavigation();
	const editor = useDraftEditor();
	const removePage = useRemovePage();
	const [overlay, openOverlay] = useOverlay();

	function editPage(page: DraftPage): void {
		navigation.navigate("EditPage", { draftId, pageId: page.id });
	}

	function openMenu(page: DraftPage): void {
		const index = pages.findIndex(({ id }) => id === page.id);
		openOverlay(MenuSheet, {
			title: t("scan.pageNumber", { number: index + 1 }),
			items: [
				{
					label: t("scan.pages.edit"),
					detail: t("scan.pages.editDetail"),
					Icon: Crop,
					onPress: () => editPage(page),
				},
				...listMoveMenuItems(index, pages.length, (targetIndex) =>
					editor.movePage(draftId, page.id, targetIndex),
				),
				{
					label: t("scan.pages.remove"),
					Icon: Trash,
					isDestructive: true,
					onPress: () => removePage(draft, index),
				},
			],
		});
	}

	return { overlay, editPage, openMenu };
}
