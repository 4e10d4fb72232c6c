import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/navigation/routes";
import { OpeningState } from "./components/OpeningState";
import { SplitForm } from "./components/SplitForm";
import { useWorkspace } from "./hooks/jobs";
import { useOpenedDocuments } from "./hooks/pageChanges";

export function SplitScreen({ route }: ScreenProps<"Split">): ReactElement {
	const { t } = useTranslation();
	const workspace = useWorkspace();
	const opening = useOpenedDocuments(workspace, [route.params.documentId]);
	const documents = opening.query.data;
	return (
		<Screen>
			<Header title={t("pdf.split.title")} />
			{documents ? (
				<SplitForm workspace={workspace} document={documents[0]} />
			) : (
				<OpeningState opening={opening} />
			)}
		</Screen>
	);
}
