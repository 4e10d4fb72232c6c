import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import type { ImportBatch } from "@/services/import/ImportBatch";
import type { ImportEntry } from "@/services/import/types";
import type { DocumentLocation } from "@/services/library/types";

interface UnsavedEntry extends ImportEntry {
	/** Overrides the common destination. */
	ownDestination?: DocumentLocation;
}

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
	setOwnDestination(id: string, ownDestination?: DocumentLocation): void;
	/** After a failure, `entries` holds the entries that were not saved. */
	saveEntries(request: SaveRequest, callbacks: { onSuccess(): void }): void;
}

export function useImportEntries(batch: ImportBatch, initialEntries: ImportEntry[]): ImportEntries {
	const [entries, setEntries] = useState<UnsavedEntry[]>(initialEntries);
	const [savingIndex, setSavingIndex] = useState(0);

	const save = useMutation({
		async mutationFn({ names, commonDestination }: SaveRequest) {
			const failures: { entry: UnsavedEntry; error: unknown }[] = [];
			for (const [index, entry] of entries.entries()) {
				setSavingIndex(index);
				await batch
					.saveEntry(entry, names[entry.id], entry.ownDestination ?? commonDestination)
					.catch((error) => failures.push({ entry, error }));
			}
			if (failures.length === 0) return;
			setEntries(failures.map(({ entry }) => entry));
			throw failures[0].error;
		},
	});

	return {
		entries,
		isSaving: save.isPending,
		savingIndex,
		removeEntry: (id) => setEntries((current) => current.filter((entry) => entry.id !== id)),
		setOwnDestination: (id, ownDestination) =>
			setEntries((current) =>
				current.map((entry) => (entry.id === id ? { ...entry, ownDestination } : entry)),
			),
		saveEntries: save.mutate,
	};
}
