import { useNavigation } from "@react-navigation/native";
import FolderInput from "lucide-react-native/icons/folder-input";
import Info from "lucide-react-native/icons/info";
import Pencil from "lucide-react-native/icons/pencil";
import Share2 from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DeleteDocumentsDialog, RenameDocumentDialog } from "@/components/library/DocumentDialogs";
import { MoveSheet } from "@/components/library/MoveSheet";
import { Toolbar, ToolbarButton } from "@/components/ui/Toolbar";
import { useOverlay } from "@/hooks/useOverlay";
import { useShareDocuments } from "@/hooks/useShareDocuments";
import type { DocumentWithPages } from "@/services/library/types";
import { InfoSheet } from "./InfoSheet";

export function ViewerToolbar({ document }: { document: DocumentWithPages }): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [overlay, openOverlay] = useOverlay();
	const shareDocuments = useShareDocuments();
	const actionProps = { documentIds: [document.id], name: document.name };
	return (
		<Toolbar>
			<ToolbarButton
				label={t("common.share")}
				Icon={Share2}
				onPress={() => shareDocuments([document.id])}
			/>
			<ToolbarButton
				label={t("common.move")}
				Icon={FolderInput}
				onPress={() => openOverlay(MoveSheet, { ...actionProps, currentLocation: document })}
			/>
			<ToolbarButton
				label={t("common.rename")}
				Icon={Pencil}
				onPress={() => openOverlay(RenameDocumentDialog, { document })}
			/>
			<ToolbarButton
				label={t("common.delete")}
				Icon={Trash}
				tone="error"
				onPress={() =>
					openOverlay(DeleteDocumentsDialog, {
						...actionProps,
						onCompleted: () => navigation.goBack(),
					})
				}
			/>
			<ToolbarButton
				label={t("viewer.info.title")}
				Icon={Info}
				onPress={() => openOverlay(InfoSheet, { document })}
			/>
			{overlay}
		</Toolbar>
	);
}
