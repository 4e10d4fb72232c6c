import { useForm, useStore } from "@tanstack/react-form";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DestinationFields } from "@/components/library/DestinationFields";
import { DOCUMENT_FORM_SCHEMA } from "@/components/library/documentFormSchema";
import { NameField } from "@/components/library/NameField";
import { Button } from "@/components/ui/Button";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { MAX_CHROME_FONT_SCALE, Text } from "@/components/ui/Text";
import { useShowLocation } from "@/hooks/folders";
import { useLeaveConfirmation } from "@/hooks/ui/useLeaveConfirmation";
import type { DocumentLocation } from "@/services/library/types";
import { countPages, isCombinedAsPdf } from "@/services/pdf/combineDocuments";
import type { OpenedDocument } from "@/services/pdf/openDocuments";
import type { PdfWorkspace } from "@/services/pdf/PdfWorkspace";
import { formatBytes } from "@/utils/format";
import { sumSizes } from "@/utils/sumSizes";
import { appendToName } from "../derivedNames";
import { useCombineDocuments } from "../hooks/pageChanges";
import { DiscardChangesDialog } from "./DiscardChangesDialog";
import { DocumentOrder } from "./DocumentOrder";
import { JobDialog } from "./JobProgress";
import { Note } from "./Note";

interface CombineFormProps {
	workspace: PdfWorkspace;
	initialDocuments: OpenedDocument[];
}

export function CombineForm({ workspace, initialDocuments }: CombineFormProps): ReactElement {
	const { t } = useTranslation();
	const showLocation = useShowLocation({ resetsLists: true });
	const combining = useCombineDocuments(workspace);
	const [documents, setDocuments] = useState(initialDocuments);
	const [deletesOriginals, setDeletesOriginals] = useState(false);
	const [{ name: firstName, categoryId, folderId }] = initialDocuments;
	const form = useForm({
		defaultValues: {
			name: appendToName(firstName, t("pdf.combine.nameSuffix")),
			location: { categoryId, folderId } as DocumentLocation | null,
		},
		validators: { onSubmit: DOCUMENT_FORM_SCHEMA },
		onSubmit({ value }) {
			const { name, location } = DOCUMENT_FORM_SCHEMA.parse(value);
			const documentIds = documents.map(({ id }) => id);
			const request = { documentIds, name, location, deletesOriginals };
			combining.start(request, () => {
				allowLeaving();
				showLocation(location);
			});
		},
	});
	const isFormChanged = useStore(form.store, (state) => !state.isDefaultValue);
	const { prompt, allowLeaving } = useLeaveConfirmation(
		isFormChanged || documents !== initialDocuments,
	);

	const footer = (
		<>
			<Text variant="caption" tone="muted" isCentered maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
				{t(isCombinedAsPdf(documents) ? "pdf.combine.pdfSummary" : "pdf.combine.imagesSummary", {
					count: countPages(documents),
					size: formatBytes(sumSizes(documents)),
				})}
			</Text>
			<Button label={t("pdf.combine.title")} onPress={() => form.handleSubmit()} />
		</>
	);
	return (
		<>
			<ScrollContent footer={footer}>
				{documents.some(({ needsPassword }) => needsPassword) && (
					<Note message={t("pdf.notes.noPassword")} />
				)}
				{documents.some(({ isSigned }) => isSigned) && (
					<Note message={t("pdf.notes.noSignature")} />
				)}
				<DocumentOrder documents={documents} onChange={setDocuments} />
				<form.Field name="name">
					{(field) => <NameField kind="document" field={field} />}
				</form.Field>
				<form.Field name="location">
					{({ state, handleChange }) => (
						<DestinationFields
							value={state.value}
							hasError={!state.meta.isValid}
							onChange={handleChange}
						/>
					)}
				</form.Field>
				<Section>
					<SwitchRow
						label={t("pdf.combine.deleteOriginals")}
						detail={t("pdf.combine.deleteOriginalsDetail")}
						Icon={Trash}
						value={deletesOriginals}
						onChange={setDeletesOriginals}
					/>
				</Section>
			</ScrollContent>
			<JobDialog title={t("pdf.combine.running")} job={combining} />
			{prompt && !combining.isRunning && <DiscardChangesDialog {...prompt} />}
		</>
	);
}
