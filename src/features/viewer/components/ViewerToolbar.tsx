import FolderInput from "lucide-react-native/icons/folder-input";
import Info from "lucide-react-native/icons/info";
import Pencil from "lucide-react-native/icons/pencil";
import Share2 from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DeleteDocumentsDialog, RenameDocumentDialog } from "@/components/library/DocumentDialogs";
import { MoveSheet } from "@/components/library/MoveSheet";
import { Toolbar, ToolbarButton } from "@/components/ui/Toolbar";
import { useShareDocuments } from "@/hooks/shares";
import { useGoBack } from "@/hooks/ui/useGoBack";
import type { DocumentWithPages } from "@/services/library/types";
import { InfoSheet } from "./InfoSheet";

export function ViewerToolbar({ document }: { document: DocumentWithPages }): ReactElement {
	const { t } = useTranslation();
	const goBack = useGoBack();
	const shareDocuments = useShareDocuments();
	// `useOverlay` would keep the `document` of the tap, which can predate the last move or rename.
	const [overlayName, setOverlayName] = useState<"move" | "rename" | "delete" | "info" | null>(
		null,
	);
	// A late close must not remove an overlay that has replaced this one.
	const onClose = (): void =>
		setOverlayName((current) => (current === overlayName ? null : current));
	const actionProps = { documentIds: [document.id], name: document.name, onClose };
	return (
		<Toolbar>
			<ToolbarButton
				label={t("common.share")}
				Icon={Share2}
				tone="link"
				onPress={() => shareDocuments([document.id])}
			/>
			<ToolbarButton
				label={t("common.move")}
				Icon={FolderInput}
				onPress={() => setOverlayName("move")}
			/>
			<ToolbarButton
				label={t("common.rename")}
				Icon={Pencil}
				onPress={() => setOverlayName("rename")}
			/>
			<ToolbarButton
				label={t("common.delete")}
				Icon={Trash}
				tone="error"
				onPress={() => setOverlayName("delete")}
			/>
			<ToolbarButton
				label={t("viewer.info.title")}
				Icon={Info}
				onPress={() => setOverlayName("info")}
			/>
			{overlayName === "move" && <MoveSheet {...actionProps} currentLocation={document} />}
			{overlayName === "rename" && <RenameDocumentDialog document={document} onClose={onClose} />}
			{overlayName === "delete" && <DeleteDocumentsDialog {...actionProps} onCompleted={goBack} />}
			{overlayName === "info" && <InfoSheet document={document} onClose={onClose} />}
		</Toolbar>
	);
}
