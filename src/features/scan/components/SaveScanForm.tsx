import { useForm } from "@tanstack/react-form";
import Scissors from "lucide-react-native/icons/scissors";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DestinationFields } from "@/components/library/DestinationFields";
import { DocumentDateField } from "@/components/library/DocumentDateField";
import { DOCUMENT_FORM_SCHEMA } from "@/components/library/documentFormSchema";
import { NameField } from "@/components/library/NameField";
import { SuggestionButton } from "@/components/text/SuggestionButton";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { InertView } from "@/components/ui/InertView";
import { LinkButton } from "@/components/ui/LinkButton";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { type SaveRequest, useDraftEditor } from "@/hooks/drafts";
import { useDefaultDestination, useIsDestinationPending } from "@/hooks/folders";
import type { DocumentDetails, Draft } from "@/services/scan/types";
import type { Suggestion } from "@/services/text/types";
import { SPACING } from "@/theme/tokens";
import { useDraftSuggestions } from "../hooks/useDraftSuggestions";
import { FormPages } from "./FormPages";
import { type SaveState, SaveStatus } from "./SaveStatus";
import { SeparateDocuments } from "./separate/SeparateDocuments";

interface SaveScanFormProps {
	draft: Draft;
	saveState: SaveState;
	onAddPage(): void;
	onSubmit(request: SaveRequest): void;
}

/** Save document. The draft keeps each value that the user enters over a crash. */
export function SaveScanForm({
	draft,
	saveState,
	onAddPage,
	onSubmit,
}: SaveScanFormProps): ReactElement {
	const { id, pages, documentDate } = draft;
	const { t } = useTranslation();
	const editor = useDraftEditor();
	const [suggestionState] = useDraftSuggestions(draft, [pages.at(0)]);
	const [separateDefaults, setSeparateDefaults] = useState<DocumentDetails | null>(null);
	const isDestinationPending = useIsDestinationPending();
	const form = useForm({
		defaultValues: { name: draft.name, location: useDefaultDestination(draft.location) },
		validators: { onSubmit: DOCUMENT_FORM_SCHEMA },
		onSubmitMeta: { isSeparate: false },
		onSubmit({ value, meta }) {
			const details = { ...DOCUMENT_FORM_SCHEMA.parse(value), documentDate };
			if (meta.isSeparate) setSeparateDefaults(details);
			else onSubmit(details);
		},
	});

	function applySuggestion(suggestion: Suggestion): void {
		if (suggestion.name) form.setFieldValue("name", suggestion.name);
		if (suggestion.location) form.setFieldValue("location", suggestion.location);
		if (suggestion.documentDate) editor.setDetails(id, { documentDate: suggestion.documentDate });
	}

	if (separateDefaults) {
		return (
			<SeparateDocuments
				draft={draft}
				defaults={separateDefaults}
				saveState={saveState}
				onBack={() => setSeparateDefaults(null)}
				onSubmit={onSubmit}
			/>
		);
	}

	const footer = (
		<>
			<SaveStatus draft={draft} {...saveState} />
			<Button
				label={t("common.save")}
				isBusy={saveState.isSaving}
				disabled={pages.length === 0 || isDestinationPending}
				onPress={() => form.handleSubmit()}
			/>
		</>
	);
	return (
		<Screen>
			<Header title={t("scan.save.title")} />
			<ScrollContent footer={footer}>
				<InertView isInert={saveState.isSaving} style={styles.fields}>
					<FormPages draft={draft} onAddPage={onAddPage} />
					{pages.length > 1 && (
						<View style={styles.separateButton}>
							<LinkButton
								label={t("scan.separate.open")}
								Icon={Scissors}
								disabled={isDestinationPending}
								onPress={() => form.handleSubmit({ isSeparate: true })}
							/>
						</View>
					)}
					<View style={styles.name}>
						<form.Field
							name="name"
							listeners={{ onChange: ({ value }) => editor.setDetails(id, { name: value }) }}
						>
							{(field) => <NameField kind="document" field={field} />}
						</form.Field>
						<SuggestionButton state={suggestionState} onApply={applySuggestion} />
					</View>
					<form.Field
						name="location"
						listeners={{
							onChange: ({ value }) => value && editor.setDetails(id, { location: value }),
						}}
					>
						{({ state, handleChange }) => (
							<DestinationFields
								value={state.value}
								hasError={!state.meta.isValid}
								onChange={handleChange}
							/>
						)}
					</form.Field>
					<DocumentDateField
						value={documentDate}
						onChange={(date) => editor.setDetails(id, { documentDate: date })}
					/>
				</InertView>
			</ScrollContent>
		</Screen>
	);
}

const styles = StyleSheet.create({
	fields: { gap: SPACING.md },
	name: { gap: SPACING.sm },
	separateButton: { alignItems: "flex-start", marginVertical: -SPACING.sm },
});
