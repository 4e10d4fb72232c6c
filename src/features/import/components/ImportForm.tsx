import { useForm } from "@tanstack/react-form";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DestinationFields } from "@/components/library/DestinationFields";
import { DocumentDateField } from "@/components/library/DocumentDateField";
import { NameField } from "@/components/library/NameField";
import { SuggestionButton } from "@/components/text/SuggestionButton";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { LoadingState } from "@/components/ui/PendingState";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { useDefaultDestination, useIsDestinationPending } from "@/hooks/folders";
import { omitChosenFields, useSuggestions } from "@/hooks/suggestions";
import { useLeaveConfirmation } from "@/hooks/ui/useLeaveConfirmation";
import type { PreparedImport } from "@/services/import/types";
import { NAME_SCHEMAS } from "@/services/library/names";
import type { DocumentLocation } from "@/services/library/types";
import type { Suggestion } from "@/services/text/types";
import { showToast } from "@/utils/toastStore";
import { useCloseImport } from "../hooks/useCloseImport";
import { useImportEntries } from "../hooks/useImportEntries";
import { EntryCard } from "./EntryCard";
import { EntrySummary } from "./EntrySummary";
import { LeaveImportDialog } from "./LeaveImportDialog";
import { RejectedFileList } from "./RejectedFileList";

interface ImportFormProps extends PreparedImport {
	batchId: string;
	origin: DocumentLocation | null;
}

/** Names and files at least one entry. */
export function ImportForm({
	batchId,
	entries: initialEntries,
	rejectedFiles,
	origin,
}: ImportFormProps): ReactElement {
	const { t } = useTranslation();
	const closeImport = useCloseImport();
	const { prompt, allowLeaving } = useLeaveConfirmation(true);
	const { entries, isSaving, savingIndex, removeEntry, updateEntry, saveEntries } =
		useImportEntries(batchId, initialEntries);
	const defaultDestination = useDefaultDestination(origin);
	const isDestinationPending = useIsDestinationPending();
	const [chosenDestination, setChosenDestination] = useState<DocumentLocation>();
	const [wasSubmitted, setWasSubmitted] = useState(false);
	const commonDestination = chosenDestination ?? defaultDestination;
	const suggestions = useSuggestions(
		entries.map(({ page }) => ({ path: page.sourcePath, mimeType: page.mimeType })),
	);
	const [firstEntry] = entries;

	function submitNames(names: Record<string, string>): void {
		setWasSubmitted(true);
		const destination = entries.every((entry) => entry.ownDestination)
			? firstEntry.ownDestination
			: commonDestination;
		if (!destination) return;
		saveEntries(
			{ names, commonDestination: destination },
			{
				onSuccess() {
					allowLeaving();
					closeImport(destination);
				},
			},
		);
	}

	const form = useForm({
		defaultValues: {
			names: Object.fromEntries(initialEntries.map(({ id, defaultName }) => [id, defaultName])),
		},
		onSubmit: ({ value }) => submitNames(value.names),
		// In a long list, the field with the error may be scrolled out of view.
		onSubmitInvalid: () => entries.length > 1 && showToast(t("importing.checkNames"), "error"),
	});

	function applySuggestion(id: string, { name, documentDate, location }: Suggestion): void {
		if (name) form.setFieldValue(`names.${id}`, name);
		if (documentDate) updateEntry(id, { documentDate });
		if (location) updateEntry(id, { ownDestination: location });
	}

	function renderNameField(index: number, accessibleName: string): ReactElement {
		const { id, ownDestination, documentDate } = entries[index];
		const choices = { location: ownDestination ?? chosenDestination, documentDate };
		const suggestion = omitChosenFields(suggestions[index].suggestion, choices);
		return (
			<>
				<form.Field name={`names.${id}`} validators={{ onSubmit: NAME_SCHEMAS.document }}>
					{(field) => <NameField kind="document" field={field} aria-label={accessibleName} />}
				</form.Field>
				<SuggestionButton
					state={{ ...suggestions[index], suggestion }}
					onApply={(suggestion) => applySuggestion(id, suggestion)}
				/>
			</>
		);
	}

	function renderSingleEntry(): ReactElement {
		const destination = firstEntry.ownDestination ?? commonDestination;
		return (
			<>
				<Section>
					<EntrySummary entry={firstEntry} />
				</Section>
				{renderNameField(0, t("library.fields.name"))}
				<DestinationFields
					value={destination}
					hasError={wasSubmitted && !destination}
					onChange={(location) => updateEntry(firstEntry.id, { ownDestination: location })}
				/>
				<DocumentDateField
					value={firstEntry.documentDate}
					onChange={(documentDate) => updateEntry(firstEntry.id, { documentDate })}
				/>
			</>
		);
	}

	function renderEntryCards(): ReactElement {
		// Each saved entry changes the categories' counts, which would render every card again.
		if (isSaving) return <LoadingState />;
		return (
			<>
				<DestinationFields
					value={commonDestination}
					hasError={wasSubmitted && !commonDestination}
					onChange={setChosenDestination}
				/>
				{entries.map((entry, index) => (
					<EntryCard
						key={entry.id}
						entry={entry}
						commonDestination={commonDestination}
						onChange={(choices) => updateEntry(entry.id, choices)}
						onRemove={() => {
							form.resetField(`names.${entry.id}`);
							removeEntry(entry.id);
						}}
					>
						{renderNameField(index, t("importing.nameOf", { fileName: entry.fileName }))}
					</EntryCard>
				))}
			</>
		);
	}

	const footer = isSaving ? (
		<ProgressBar
			label={t("importing.saving", { position: savingIndex + 1, total: entries.length })}
			fraction={savingIndex / entries.length}
		/>
	) : (
		<Button
			label={t("common.save")}
			disabled={isDestinationPending}
			onPress={() => form.handleSubmit()}
		/>
	);
	return (
		<>
			<Header title={t("importing.saveTitle", { count: entries.length })} />
			<ScrollContent footer={footer}>
				<RejectedFileList files={rejectedFiles} />

				{entries.length === 1 ? renderSingleEntry() : renderEntryCards()}
			</ScrollContent>
			{prompt && !isSaving && <LeaveImportDialog batchId={batchId} {...prompt} />}
		</>
	);
}
