import FileX from "lucide-react-native/icons/file-x";
import Layers from "lucide-react-native/icons/layers";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { PendingState } from "@/components/ui/PendingState";
import { Screen } from "@/components/ui/Screen";
import { useDocument } from "@/hooks/documents";
import type { ScreenProps } from "@/navigation/routes";
import { ImagePages } from "./components/ImagePages";
import { PdfPages } from "./components/PdfPages";
import { ViewerToolbar } from "./components/ViewerToolbar";
import { useEditPages } from "./hooks/useEditPages";

export function ViewerScreen({ route }: ScreenProps<"Viewer">): ReactElement {
	const { t } = useTranslation();
	const editPages = useEditPages();
	const query = useDocument(route.params.documentId);
	const document = query.data;

	if (!document) {
		return (
			<Screen>
				<Header title="" />
				{document === null ? (
					<EmptyState Icon={FileX} title={t("library.errors.documentNotFound")} />
				) : (
					<PendingState query={query} />
				)}
			</Screen>
		);
	}

	// Editing a document gives all of its pages new files, and the pager then starts again.
	const pagesKey = document.pages[0].filePath;
	return (
		<Screen toolbar={<ViewerToolbar document={document} />}>
			<Header
				title={document.name}
				trailing={
					document.source === "scan" && (
						<IconButton
							label={t("viewer.editPages")}
							Icon={Layers}
							onPress={() => editPages(document.id)}
						/>
					)
				}
			/>
			{document.kind === "pdf" ? (
				<PdfPages key={pagesKey} document={document} />
			) : (
				<ImagePages key={pagesKey} pages={document.pages} />
			)}
		</Screen>
	);
}
