import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useServices } from "@/hooks/useServices";
import type { ImportEntry } from "@/services/import/types";
import type { DocumentLocation } from "@/services/library/types";

export interface EntryChoices {
	/** Overrides the common destination. */
	ownDestination?: DocumentLocation;
	documentDate?: string;
}

export type UnsavedEntry = ImportEntry & EntryChoices;

interface SaveRequest {
	/** By entry id. */
	names: Record<string, string>;
	commonDestination: DocumentLocation;
}

interface ImportEntries {
	entries: UnsavedEntry[];
	isSaving: boolean;
	/** The index of the entry being saved. */
	savingIndex: number;
	removeEntry(id: string): void;
	updateEntry(id: string, choices: EntryChoices): void;
	/** After a failure, `entries` holds the entries that were not saved. */
	saveEntries(request: SaveRequest, callbacks: { onSuccess(): void }): void;
}

export function useImportEntries(batchId: string, initialEntries: ImportEntry[]): ImportEntries {
	const { importer, reportError } = useServices();
	const batch = importer.getBatch(batchId);
	const [entries, setEntries] = useState<UnsavedEntry[]>(initialEntries);
	const [savingIndex, setSavingIndex] = useState(0);

	const save = useMutation({
		async mutationFn({ names, commonDestination }: SaveRequest) {
			const failures: { entry: UnsavedEntry; error: unknown }[] = [];
			for (const [index, entry] of entries.entries()) {
				setSavingIndex(index);
				await batch
					.saveEntry(entry, {
						name: names[entry.id],
						location: entry.ownDestination ?? commonDestination,
						documentDate: entry.documentDate,
					})
					.catch((error) => failures.push({ entry, error }));
			}
			// The rejected files are all that is left.
			if (failures.length === 0) return batch.discardFiles();
			setEntries(failures.map(({ entry }) => entry));
			throw failures[0].error;
		},
	});

	return {
		entries,
		isSaving: save.isPending,
		savingIndex,
		removeEntry(id) {
			setEntries((current) => current.filter((entry) => entry.id !== id));
			batch.removeEntry(id).catch(reportError);
		},
		updateEntry: (id, choices) =>
			setEntries((current) =>
				current.map((entry) => (entry.id === id ? { ...entry, ...choices } : entry)),
			),
		saveEntries: save.mutate,
	};
}
