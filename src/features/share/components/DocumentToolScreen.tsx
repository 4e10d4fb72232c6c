import type { ComponentType, ReactElement } from "react";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import type { OpenedDocument } from "@/services/pdf/openDocuments";
import type { PdfWorkspace } from "@/services/pdf/PdfWorkspace";
import { useWorkspace } from "../hooks/jobs";
import { useOpenedDocuments } from "../hooks/pageChanges";
import { OpeningState } from "./OpeningState";

export interface DocumentToolProps {
	workspace: PdfWorkspace;
	document: OpenedDocument;
}

interface DocumentToolScreenProps {
	title: string;
	documentId: string;
	/** Mounted when the document has opened. */
	Tool: ComponentType<DocumentToolProps>;
}

export function DocumentToolScreen({
	title,
	documentId,
	Tool,
}: DocumentToolScreenProps): ReactElement {
	const workspace = useWorkspace();
	const opening = useOpenedDocuments(workspace, [documentId]);
	const document = opening.query.data?.[0];
	return (
		<Screen>
			<Header title={title} />
			{document ? (
				<Tool workspace={workspace} document={document} />
			) : (
				<OpeningState opening={opening} />
			)}
		</Screen>
	);
}
