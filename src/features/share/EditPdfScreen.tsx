import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/navigation/routes";
import { OpeningState } from "./components/OpeningState";
import { PdfEditor } from "./components/PdfEditor";
import { useWorkspace } from "./hooks/jobs";
import { useOpenedDocuments } from "./hooks/pageChanges";

export function EditPdfScreen({ route }: ScreenProps<"EditPdf">): ReactElement {
	const { t } = useTranslation();
	const workspace = useWorkspace();
	const opening = useOpenedDocuments(workspace, [route.params.documentId]);
	const documents = opening.query.data;
	return (
		<Screen>
			<Header title={t("pdf.edit.title")} />
			{documents ? (
				<PdfEditor workspace={workspace} document={documents[0]} />
			) : (
				<OpeningState opening={opening} />
			)}
		</Screen>
	);
}
