import { useForm } from "@tanstack/react-form";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DestinationFields } from "@/components/library/DestinationFields";
import { NameField } from "@/components/library/NameField";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Header } from "@/components/ui/Header";
import { LoadingState } from "@/components/ui/PendingState";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { useLeaveConfirmation } from "@/hooks/ui/useLeaveConfirmation";
import { useDefaultDestination } from "@/hooks/useDefaultDestination";
import { useShowLocation } from "@/hooks/useShowLocation";
import type { ImportBatch } from "@/services/import/ImportBatch";
import type { PreparedImport } from "@/services/import/types";
import { NAME_SCHEMAS } from "@/services/library/names";
import type { DocumentLocation } from "@/services/library/types";
import { showToast } from "@/utils/toastStore";
import { useImportEntries } from "../hooks/useImportEntries";
import { EntryCard } from "./EntryCard";
import { EntrySummary } from "./EntrySummary";
import { RejectedFileList } from "./RejectedFileList";

interface ImportFormProps extends PreparedImport {
	batch: ImportBatch;
	origin: DocumentLocation | null;
}

/** Names and files at least one entry. */
export function ImportForm({
	batch,
	entries: initialEntries,
	rejectedFiles,
	origin,
}: ImportFormProps): ReactElement {
	const { t } = useTranslation();
	const showLocation = useShowLocation();
	const { prompt, allowLeaving } = useLeaveConfirmation(true);
	const { entries, isSaving, savingIndex, removeEntry, setOwnDestination, saveEntries } =
		useImportEntries(batch, initialEntries);
	const defaultDestination = useDefaultDestination(origin);
	const [chosenDestination, setChosenDestination] = useState<DocumentLocation>();
	const [wasSubmitted, setWasSubmitted] = useState(false);
	const commonDestination = chosenDestination ?? defaultDestination;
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
					showLocation(destination);
					showToast(t("common.saved"));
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

	function renderNameField(id: string, accessibleName: string): ReactElement {
		return (
			<form.Field name={`names.${id}`} validators={{ onSubmit: NAME_SCHEMAS.document }}>
				{(field) => <NameField kind="document" field={field} aria-label={accessibleName} />}
			</form.Field>
		);
	}

	function renderSingleEntry(): ReactElement {
		const destination = firstEntry.ownDestination ?? commonDestination;
		return (
			<>
				<Section>
					<EntrySummary entry={firstEntry} />
				</Section>
				{renderNameField(firstEntry.id, t("library.fields.name"))}
				<DestinationFields
					value={destination}
					hasError={wasSubmitted && !destination}
					onChange={(location) => setOwnDestination(firstEntry.id, location)}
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
				{entries.map((entry) => (
					<EntryCard
						key={entry.id}
						entry={entry}
						commonDestination={commonDestination}
						ownDestination={entry.ownDestination}
						onDestinationChange={(location) => setOwnDestination(entry.id, location)}
						onRemove={() => {
							form.resetField(`names.${entry.id}`);
							removeEntry(entry.id);
						}}
					>
						{renderNameField(entry.id, t("importing.nameOf", { fileName: entry.fileName }))}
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
		<Button label={t("common.save")} onPress={() => form.handleSubmit()} />
	);
	return (
		<>
			<Header title={t("importing.saveTitle", { count: entries.length })} />
			<ScrollContent footer={footer}>
				<RejectedFileList files={rejectedFiles} />

				{entries.length === 1 ? renderSingleEntry() : renderEntryCards()}
			</ScrollContent>
			{prompt && !isSaving && (
				<ConfirmDialog
					{...prompt}
					title={t("importing.leave.title")}
					message={t("importing.leave.message")}
					confirmLabel={t("importing.leave.confirm")}
				/>
			)}
		</>
	);
}
