import { useCallback, useState } from "react";
import { useHardwareBack } from "./useHardwareBack";

export interface Selection {
	/** Null outside selection mode. */
	selectedIds: ReadonlySet<string> | null;
	toggleId(id: string): void;
	selectIds(ids: string[]): void;
	endSelection(): void;
}

export function useSelection(): Selection {
	const [selectedIds, setSelectedIds] = useState<Set<string> | null>(null);
	const endSelection = (): void => setSelectedIds(null);
	useHardwareBack(endSelection, selectedIds !== null);

	const toggleId = useCallback((id: string) => {
		setSelectedIds((currentIds) => {
			const ids = new Set(currentIds);
			if (!ids.delete(id)) ids.add(id);
			return ids;
		});
	}, []);

	const selectIds = useCallback((ids: string[]) => setSelectedIds(new Set(ids)), []);

	return { selectedIds, toggleId, selectIds, endSelection };
}
