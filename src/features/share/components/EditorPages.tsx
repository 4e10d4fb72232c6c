import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Pointer from "lucide-react-native/icons/pointer";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { listMoveMenuItems } from "@/components/pages/moveMenuItems";
import { LinkButton } from "@/components/ui/LinkButton";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { MAX_CHROME_FONT_SCALE, Text } from "@/components/ui/Text";
import { ToolbarButton } from "@/components/ui/Toolbar";
import { useOverlay } from "@/hooks/ui/useOverlay";
import { SPACING } from "@/theme/tokens";
import type { EditorPage, PageEditor } from "../hooks/useEditedPages";
import { EditorGrid } from "./EditorGrid";

/** The tools for the selected page are above the grid, where the Undo toast cannot cover them. */
export function EditorPages({ editor }: { editor: PageEditor }): ReactElement {
	const { t } = useTranslation();
	const [overlay, openOverlay] = useOverlay();
	const { pages, lastScannedId } = editor;
	const [selection, setSelection] = useState({ id: pages[0]?.id, lastScannedId });
	const [isChoosingPosition, setIsChoosingPosition] = useState(false);
	// A page that was scanned after the last selection takes it over.
	const selectedId = selection.lastScannedId === lastScannedId ? selection.id : lastScannedId;
	const selectedIndex = Math.max(
		0,
		pages.findIndex(({ id }) => id === selectedId),
	);
	const selectedPage = pages[selectedIndex];
	const number = selectedIndex + 1;

	function pressPage({ id }: EditorPage, index: number): void {
		if (isChoosingPosition) editor.movePage(selectedPage, index);
		else setSelection({ id, lastScannedId });
		setIsChoosingPosition(false);
	}

	function openMoveMenu(): void {
		const movePage = (targetIndex: number): void => editor.movePage(selectedPage, targetIndex);
		openOverlay(MenuSheet, {
			title: t("scan.pageNumber", { number }),
			items: [
				...listMoveMenuItems(selectedIndex, pages.length, movePage),
				{ label: t("pdf.edit.moveTo"), Icon: Pointer, onPress: () => setIsChoosingPosition(true) },
			],
		});
	}

	function removePage(): void {
		const { id } = pages[selectedIndex + 1] ?? pages[selectedIndex - 1];
		setSelection({ id, lastScannedId });
		editor.removePage(selectedPage, selectedIndex);
	}

	return (
		<>
			{isChoosingPosition ? (
				<View style={styles.tools}>
					<Text
						aria-live="polite"
						maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
						style={styles.hint}
					>
						{t("pdf.edit.moveToHint", { number })}
					</Text>
					<LinkButton label={t("common.cancel")} onPress={() => setIsChoosingPosition(false)} />
				</View>
			) : (
				<View role="toolbar" style={styles.tools}>
					<ToolbarButton
						label={t("pdf.edit.rotate")}
						Icon={RotateCw}
						isRepeatable
						disabled={pages.length === 0}
						onPress={() => editor.rotatePage(selectedPage)}
					/>
					<ToolbarButton
						label={t("common.move")}
						Icon={ArrowLeftRight}
						disabled={pages.length < 2}
						onPress={openMoveMenu}
					/>
					<ToolbarButton
						label={t("pdf.edit.remove")}
						Icon={Trash}
						tone="error"
						disabled={pages.length < 2}
						onPress={removePage}
					/>
				</View>
			)}
			<EditorGrid
				pages={pages}
				selectedIndex={selectedIndex}
				onPressPage={pressPage}
				onMovePage={editor.movePage}
			/>
			{overlay}
		</>
	);
}

const styles = StyleSheet.create({
	tools: {
		minHeight: 60,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
	},
	hint: { flex: 1 },
});
