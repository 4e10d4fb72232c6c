import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { PendingState } from "@/components/ui/PendingState";
import { Screen } from "@/components/ui/Screen";
import { useDocument } from "@/hooks/documents";
import type { ScreenProps } from "@/navigation/routes";
import { DocumentViewer } from "./components/DocumentViewer";

export function ViewerScreen({ route }: ScreenProps<"Viewer">): ReactElement {
	const { t } = useTranslation();
	const { documentId, pageIndex = 0, findText } = route.params;
	const query = useDocument(documentId);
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

	return (
		<DocumentViewer
			key={document.pages.map(({ filePath }) => filePath).join()}
			document={document}
			initialPageIndex={pageIndex < document.pageCount ? pageIndex : 0}
			findText={findText}
		/>
	);
}
