import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/navigation/routes";
import { CombineForm } from "./components/CombineForm";
import { OpeningState } from "./components/OpeningState";
import { useWorkspace } from "./hooks/jobs";
import { useDocumentsToCombine } from "./hooks/pageChanges";

export function CombineScreen({ route }: ScreenProps<"Combine">): ReactElement {
	const { t } = useTranslation();
	const workspace = useWorkspace();
	const opening = useDocumentsToCombine(workspace, route.params.documentIds);
	const documents = opening.query.data;
	return (
		<Screen>
			<Header title={t("pdf.combine.title")} />
			{documents ? (
				<CombineForm workspace={workspace} initialDocuments={documents} />
			) : (
				<OpeningState opening={opening} />
			)}
		</Screen>
	);
}
