import FileOutput from "lucide-react-native/icons/file-output";
import FolderInput from "lucide-react-native/icons/folder-input";
import Merge from "lucide-react-native/icons/merge";
import Share2 from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { LinkButton } from "@/components/ui/LinkButton";
import { MAX_CHROME_FONT_SCALE, MaxFontScaleContext, Text } from "@/components/ui/Text";
import { Toolbar, ToolbarButton } from "@/components/ui/Toolbar";
import { useTotalSize } from "@/hooks/documents";
import { useCombine, useShareAs } from "@/hooks/pageTools";
import { useShareDocuments } from "@/hooks/shares";
import { useHardwareBack } from "@/hooks/ui/useHardwareBack";
import { useOverlay } from "@/hooks/ui/useOverlay";
import type { Selection } from "@/hooks/ui/useSelection";
import type { DocumentLocation } from "@/services/library/types";
import { ICON_BUTTON_MARGIN, SPACING } from "@/theme/tokens";
import { formatBytes } from "@/utils/format";
import { DeleteDocumentsDialog } from "./DocumentDialogs";
import { MoveSheet } from "./MoveSheet";

interface SelectionHeaderProps {
	selection: Selection;
	totalCount: number;
	listAllIds(): Promise<string[]>;
}

interface SelectionToolbarProps {
	selection: Selection;
	/** Undefined when the documents can be in different locations. */
	location?: DocumentLocation;
}

export function SelectionHeader({
	selection,
	totalCount,
	listAllIds,
}: SelectionHeaderProps): ReactElement {
	const { t } = useTranslation();
	const documentIds = [...(selection.selectedIds ?? [])];
	const sizeBytes = useTotalSize(documentIds);
	useHardwareBack(selection.endSelection);
	return (
		<View style={styles.header}>
			<IconButton
				label={t("library.list.cancelSelection")}
				Icon={X}
				onPress={selection.endSelection}
			/>
			<View style={styles.summary}>
				<MaxFontScaleContext value={MAX_CHROME_FONT_SCALE}>
					<Text role="heading" aria-live="polite" variant="strong">
						{t("library.list.selectedCount", { count: documentIds.length })}
					</Text>
					<Text variant="caption" tone="muted">
						{formatBytes(sizeBytes)}
					</Text>
				</MaxFontScaleContext>
			</View>
			{documentIds.length < totalCount ? (
				<LinkButton
					label={t("library.list.selectAll")}
					onPress={() => selection.toggleGroup(listAllIds)}
				/>
			) : (
				<LinkButton label={t("library.list.deselectAll")} onPress={selection.startSelection} />
			)}
		</View>
	);
}

export function SelectionToolbar({ selection, location }: SelectionToolbarProps): ReactElement {
	const { t } = useTranslation();
	const [overlay, openOverlay] = useOverlay();
	const shareDocuments = useShareDocuments();
	const openShareAs = useShareAs();
	const openCombine = useCombine();
	const documentIds = [...(selection.selectedIds ?? [])];
	const actionProps = { documentIds, onCompleted: selection.endSelection };
	const isEmpty = documentIds.length === 0;

	return (
		<Toolbar>
			<ToolbarButton
				label={t("common.move")}
				Icon={FolderInput}
				disabled={isEmpty}
				onPress={() => openOverlay(MoveSheet, { ...actionProps, currentLocation: location })}
			/>
			<ToolbarButton
				label={t("library.list.combine")}
				Icon={Merge}
				disabled={documentIds.length < 2}
				onPress={() => openCombine(documentIds)}
			/>
			<ToolbarButton
				label={t("common.share")}
				Icon={Share2}
				tone="link"
				disabled={isEmpty}
				onPress={() => shareDocuments(documentIds)}
			/>
			<ToolbarButton
				label={t("library.list.shareAs")}
				Icon={FileOutput}
				disabled={isEmpty}
				onPress={() => openShareAs(documentIds)}
			/>
			<ToolbarButton
				label={t("common.delete")}
				Icon={Trash}
				tone="error"
				disabled={isEmpty}
				onPress={() => openOverlay(DeleteDocumentsDialog, actionProps)}
			/>
			{overlay}
		</Toolbar>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
		columnGap: SPACING.xs,
		paddingLeft: ICON_BUTTON_MARGIN,
		paddingRight: SPACING.lg,
		paddingVertical: SPACING.sm,
	},
	summary: { flexGrow: 1 },
});
