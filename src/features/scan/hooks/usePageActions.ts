import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowLeftToLine from "lucide-react-native/icons/arrow-left-to-line";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowRightToLine from "lucide-react-native/icons/arrow-right-to-line";
import Crop from "lucide-react-native/icons/crop";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DiscardDialog } from "@/components/scan/DiscardDialog";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { useOverlay } from "@/hooks/ui/useOverlay";
import { useServices } from "@/hooks/useServices";
import type { Draft, DraftPage } from "@/services/scan/types";

interface PageActions {
	/** The caller renders this element. */
	overlay: ReactElement | null;
	editPage(page: DraftPage): void;
	confirmRemoval(page: DraftPage): void;
	openMenu(page: DraftPage): void;
}

export function usePageActions({ id: draftId, pages }: Draft): PageActions {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { editor } = useServices().scan;
	const [overlay, openOverlay] = useOverlay();

	function editPage(page: DraftPage): void {
		navigation.navigate("EditPage", { draftId, pageId: page.id });
	}

	function confirmRemoval(page: DraftPage): void {
		openOverlay(DiscardDialog, {
			title: t("scan.pages.removeTitle", { number: pages.indexOf(page) + 1 }),
			confirmLabel: t("scan.pages.remove"),
			onConfirm: () => editor.removePage(draftId, page.id),
		});
	}

	function openMenu(page: DraftPage): void {
		const index = pages.indexOf(page);
		const moves = [
			{ label: t("scan.pages.moveEarlier"), Icon: ArrowLeft, targetIndex: index - 1 },
			{ label: t("scan.pages.moveLater"), Icon: ArrowRight, targetIndex: index + 1 },
			{ label: t("scan.pages.moveToStart"), Icon: ArrowLeftToLine, targetIndex: 0 },
			{ label: t("scan.pages.moveToEnd"), Icon: ArrowRightToLine, targetIndex: pages.length - 1 },
		].filter(({ targetIndex }) => targetIndex !== index && pages[targetIndex] !== undefined);

		openOverlay(MenuSheet, {
			title: t("scan.pageNumber", { number: index + 1 }),
			items: [
				{
					label: t("scan.pages.edit"),
					detail: t("scan.pages.editDetail"),
					Icon: Crop,
					onPress: () => editPage(page),
				},
				...moves.map(({ targetIndex, ...item }) => ({
					...item,
					onPress: () => editor.movePage(draftId, page.id, targetIndex),
				})),
				{
					label: t("scan.pages.remove"),
					Icon: Trash,
					isDestructive: true,
					onPress: () => confirmRemoval(page),
				},
			],
		});
	}

	return { overlay, editPage, confirmRemoval, openMenu };
}
